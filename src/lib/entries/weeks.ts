import type { CourseWeek } from '@/lib/api/generated/api.schemas';
import { formatCount } from '@/lib/text';

/** A week of leave stays flagged as missing. */
export function isMissingWeek({ status }: CourseWeek): boolean {
  return status === 'missing' || status === 'on_leave';
}

/** Example: "70 of 73 weeks logged". The current week counts once it has an entry. */
export function describeLoggedWeeks(weeks: readonly CourseWeek[]): string {
  const loggedCount = weeks.filter(({ status }) => status === 'logged').length;
  const dueCount = loggedCount + weeks.filter(isMissingWeek).length;
  return `${loggedCount} of ${formatCount(dueCount, 'week')} logged`;
}

export function describeWeek({ status, entry_count }: CourseWeek): string {
  const descriptions = {
    logged: `${formatCount(entry_count, 'entry', 'entries')} submitted`,
    missing: 'Missing week',
    on_leave: 'Missing week · On leave',
    open: 'Nothing submitted yet',
  };
  return descriptions[status];
}
