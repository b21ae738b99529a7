/** What the postings screens derive from dates, so that it is also current offline. */
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type {
  DrpPosting,
  PostingStatus,
  Rotation,
  RotationKind,
} from '@/lib/api/generated/api.schemas';

import { countDays, formatDate, getToday, shiftDate } from './dates';

const DRP_MONTHS = 3;
const DRP_DAYS = 90;

export type PeriodKind = 'drp' | RotationKind;
export type DateSpan = Pick<DrpPosting, 'start_date' | 'end_date'>;

export interface DrpProgress {
  completedDays: number;
  plannedDays: number;
  requiredDays: number;
}

export function getPeriodKind(period: DrpPosting | Rotation): PeriodKind {
  return 'kind' in period ? period.kind : 'drp';
}

/** Returns the last day of the span that begins on `startDate` and lasts `duration`. */
export function getEndDate(startDate: string, duration: Duration): string {
  return shiftDate(formatISO(add(parseISO(startDate), duration), { representation: 'date' }), -1);
}

/** Examples: "8 Jan 2027", "1 Oct – 31 Dec 2026", "1 Dec 2026 – 28 Feb 2027". */
export function formatDateSpan({ start_date, end_date }: DateSpan): string {
  if (start_date === end_date) return formatDate(end_date);
  const startText = formatDate(start_date).replace(` ${end_date.slice(0, 4)}`, '');
  return `${startText} – ${formatDate(end_date)}`;
}

export function getPostingStatus({ start_date, end_date }: DateSpan): PostingStatus {
  const today = getToday();
  if (today < start_date) return 'planned';
  return today <= end_date ? 'ongoing' : 'completed';
}

/** Counts the days of `span` up to and including today. */
export function countElapsedDays({ start_date, end_date }: DateSpan): number {
  const today = getToday();
  return today < start_date ? 0 : countDays(start_date, end_date < today ? end_date : today);
}

/** Three calendar months that include February can be as short as 89 days. */
function getRequiredDays(postings: readonly DateSpan[]): number {
  const [firstDate] = postings.map((posting) => posting.start_date).sort();
  if (!firstDate) return DRP_DAYS;
  return Math.min(countDays(firstDate, getEndDate(firstDate, { months: DRP_MONTHS })), DRP_DAYS);
}

export function getDrpProgress(postings: readonly DateSpan[]): DrpProgress {
  const progress = { completedDays: 0, plannedDays: 0, requiredDays: getRequiredDays(postings) };
  for (const posting of postings) {
    const elapsedDays = countElapsedDays(posting);
    progress.completedDays += elapsedDays;
    progress.plannedDays += countDays(posting.start_date, posting.end_date) - elapsedDays;
  }
  return progress;
}
