import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressRing } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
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
    <Card className="flex-row items-center gap-4">
      <ProgressRing label="DRP days completed" value={completedDays} max={requiredDays} />
      <View className="flex-1">
        <Text variant="secondary">District Residency Programme</Text>
        <Text variant="heading">
          {completedDays < requiredDays
            ? `${completedDays} of ${requiredDays} days`
            : formatCount(completedDays, 'day')}
        </Text>
        <Text variant="secondary">{describeRemainder(progress)}</Text>
      </View>
    </Card>
  );
}
