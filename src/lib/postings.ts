/** What the postings screens derive from dates, so that it is also current offline. */
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { DrpPosting, PostingStatus } from '@/lib/api/generated/api.schemas';

import { countDays, getToday } from './dates';

const DRP_MONTHS = 3;
const DRP_DAYS = 90;

export type DateSpan = Pick<DrpPosting, 'start_date' | 'end_date'>;

export interface DrpProgress {
  completedDays: number;
  plannedDays: number;
  requiredDays: number;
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
  const start = parseISO(firstDate);
  return Math.min(differenceInCalendarDays(addMonths(start, DRP_MONTHS), start), DRP_DAYS);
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
