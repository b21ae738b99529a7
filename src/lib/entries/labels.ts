import type {
  Entry,
  EntryRole,
  EntryType,
  ParticipationType,
  SupervisionLevel,
} from '@/lib/api/generated/api.schemas';
import { formatDay } from '@/lib/dates';

export const ENTRY_TYPE_LABELS: Record<EntryType, string> = {
  procedure: 'Procedure',
  diagnostic: 'Diagnostic task',
  case_presentation: 'Case presentation',
  journal_club: 'Journal club',
  seminar: 'Seminar',
  grand_rounds: 'Grand rounds',
  teaching: 'Teaching',
};

export const ENTRY_ROLE_LABELS: Record<EntryRole, string> = {
  observed: 'Observed',
  assisted: 'Assisted',
  performed: 'Performed',
};

export const SUPERVISION_LABELS: Record<SupervisionLevel, string> = {
  supervised: 'Supervised',
  independent: 'Independent',
};

export const PARTICIPATION_LABELS: Record<ParticipationType, string> = {
  presented: 'Presented',
  attended: 'Attended',
};

/** Examples: "Performed · Today", "Journal club · Thu 7 Jan". */
export function describeEntry(
  entry: Pick<Entry, 'role' | 'type' | 'activity_date'>,
  formatActivityDate = formatDay,
): string {
  const activity = entry.role ? ENTRY_ROLE_LABELS[entry.role] : ENTRY_TYPE_LABELS[entry.type];
  return `${activity} · ${formatActivityDate(entry.activity_date)}`;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
