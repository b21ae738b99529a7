/** Predicts the entry that the server will return, for display until it does. */
import type { Account, Entry } from '@/lib/api/generated/api.schemas';
import { getWeekStart } from '@/lib/dates';

import {
  NEW_RECORD_REVISION,
  type EntryContent,
  type EntryItem,
  type EntrySave,
  type QueueItem,
} from './types';

export function getEntryContent(entry: EntryContent): EntryContent {
  return {
    type: entry.type,
    activity_date: entry.activity_date,
    title: entry.title,
    role: entry.role,
    competency_id: entry.competency_id,
    patient_ref: entry.patient_ref,
    notes: entry.notes,
    diagnosis: entry.diagnosis,
    supervision_level: entry.supervision_level,
    participation_type: entry.participation_type,
    citation: entry.citation,
    audience: entry.audience,
  };
}

export function isSameVersion(first: Entry, second: Entry): boolean {
  const serializeEntry = (entry: Entry): string =>
    JSON.stringify([
      getEntryContent(entry),
      entry.status,
      entry.attachment_name,
      entry.attachment_size,
    ]);
  return serializeEntry(first) === serializeEntry(second);
}

export function buildBlankEntry(
  id: string,
  resident: Pick<Account, 'id' | 'full_name'>,
  content: EntryContent,
): Entry {
  const now = new Date().toISOString();
  return {
    ...content,
    id,
    resident_id: resident.id,
    resident_name: resident.full_name,
    week_start: getWeekStart(content.activity_date),
    competency_title: null,
    attachment_name: null,
    attachment_content_type: null,
    attachment_size: null,
    status: 'draft',
    revision: NEW_RECORD_REVISION,
    submitted_at: null,
    withdrawn_at: null,
    score: null,
    verified_at: null,
    verified_by: null,
    verifier_name: '',
    verifier_designation: '',
    created_at: now,
    updated_at: now,
  };
}

/** Returns the status that `entry` has on the server until a queued submission is accepted. */
export function getUnsubmittedStatus(entry: Entry): 'draft' | 'returned' {
  return entry.submitted_at === null ? 'draft' : 'returned';
}

/** Returns the entries among `items`. One whose submission was rejected is editable again. */
export function getEntryItems(items: readonly QueueItem[]): EntryItem[] {
  return items
    .filter((item) => item.kind === 'entry')
    .map((item) =>
      item.rejection
        ? { ...item, record: { ...item.record, status: getUnsubmittedStatus(item.record) } }
        : item,
    );
}

/** Leaves `submitted_at` to the server, which is what getUnsubmittedStatus relies on. */
export function applyEntrySave(entry: Entry, save: EntrySave): Entry {
  const { content, competencyTitle, submit, attachment = 'keep' } = save;
  const file = typeof attachment === 'object' ? attachment : null;
  return {
    ...entry,
    ...content,
    ...(attachment !== 'keep' && {
      attachment_name: file && file.name,
      attachment_content_type: file && file.type,
      attachment_size: file && file.size,
    }),
    title: content.title || (competencyTitle ?? ''),
    competency_title: competencyTitle,
    week_start: getWeekStart(content.activity_date),
    status: submit ? 'submitted' : getUnsubmittedStatus(entry),
    updated_at: new Date().toISOString(),
  };
}
