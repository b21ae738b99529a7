import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressRing } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import type { ProgressSummary } from '@/lib/api/generated/api.schemas';
import { formatCount, formatNumber } from '@/lib/text';

interface ProgressSummaryCardProps {
  summary: ProgressSummary;
  note?: string;
}

export function ProgressSummaryCard({ summary, note }: ProgressSummaryCardProps): ReactNode {
  return (
    <Card className="flex-row items-center gap-3.5">
      <ProgressRing label="Overall progress" value={summary.achieved} max={summary.required} />
      <View className="flex-1">
        <Text variant="rowTitle">
          {formatNumber(summary.complete_item_count)} of {formatCount(summary.item_count, 'item')}{' '}
          complete
        </Text>
        {note ? <Text variant="secondary">{note}</Text> : null}
        <Text variant="secondary">Only verified entries count.</Text>
      </View>
    </Card>
  );
}
