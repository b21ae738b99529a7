import type { Month } from '@/lib/api/generated/api.schemas';
import { formatNumber } from '@/lib/text';

export function canSignOff(month: Month): boolean {
  return month.needs_my_sign_off && month.submitted_count === 0;
}

/** Examples: "5 unreviewed", "12 verified, 1 returned", "No entries". */
export function describeMonthEntries(month: Month): string {
  if (month.submitted_count > 0) return `${formatNumber(month.submitted_count)} unreviewed`;
  const counts = Object.entries({ verified: month.verified_count, returned: month.returned_count });
  const parts = counts
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${formatNumber(count)} ${label}`);
  return parts.join(', ') || 'No entries';
}
