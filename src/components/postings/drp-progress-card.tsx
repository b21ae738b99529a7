import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { RingSummary } from '@/components/ui/ring-summary';
import { getDrpProgress, type DateSpan, type DrpProgress } from '@/lib/postings';
import { formatCount } from '@/lib/text';

function describeRemainder({ completedDays, plannedDays, requiredDays }: DrpProgress): string {
  const remainingDays = requiredDays - completedDays;
  if (remainingDays <= 0) return 'The three months are complete';
  const remainder = `${formatCount(remainingDays, 'day')} to go`;
  if (plannedDays === 0) return remainder;
  return `${remainder}, ${plannedDays < remainingDays ? plannedDays : 'all'} planned`;
}

/** Shows the days that `postings` count toward the programme's three months. */
export function DrpProgressCard({ postings }: { postings: DateSpan[] }): ReactNode {
  const progress = getDrpProgress(postings);
  const { completedDays, requiredDays } = progress;
  return (
    <Card>
      <RingSummary
        label="DRP days completed"
        value={completedDays}
        max={requiredDays}
        title={
          completedDays < requiredDays
            ? `${completedDays} of ${requiredDays} days`
            : formatCount(completedDays, 'day')
        }
        description={`District Residency Programme\n${describeRemainder(progress)}`}
      />
    </Card>
  );
}
