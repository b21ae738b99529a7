import type { Competency, ProgressCount, ResidentProfile } from '@/lib/api/generated/api.schemas';
import { countMonths, getToday } from '@/lib/dates';
import { formatNumber } from '@/lib/text';

import { COUNT_NAMES, type CountName } from './labels';

/** Examples: "4/10", or "4" when nothing is required. */
export function formatProgress({ achieved, required }: ProgressCount): string {
  return required > 0
    ? `${formatNumber(achieved)}/${formatNumber(required)}`
    : formatNumber(achieved);
}

/** Example: "4/10 performed". */
export function describeCount(count: ProgressCount, name: CountName): string {
  return `${formatProgress(count)} ${name}`;
}

export function countPendingEntries({ counts }: Competency): number {
  return COUNT_NAMES.reduce((total, name) => total + counts[name].pending, 0);
}

/** Example: "5/5 observed, 4/10 performed". */
export function describeRequirements({ counts }: Competency): string {
  return COUNT_NAMES.filter((name) => counts[name].required > 0)
    .map((name) => describeCount(counts[name], name))
    .join(', ');
}

/** Example: "Month 17 of 36". */
export function describeCourseMonth({ admission_date, course_end_date }: ResidentProfile): string {
  const today = getToday();
  if (today > course_end_date) return 'Your course has ended';
  const month = Math.max(1, countMonths(admission_date, today));
  return `Month ${month} of ${countMonths(admission_date, course_end_date)}`;
}
