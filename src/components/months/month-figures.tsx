import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FigureRow } from '@/components/entries/figure-row';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import type { MonthDetail } from '@/lib/api/generated/api.schemas';
import { formatNumber } from '@/lib/text';

export function MonthFigures({ detail }: { detail: MonthDetail }): ReactNode {
  const { verification: month, guide } = detail;
  const reviewedCount = month.verified_count + month.returned_count;
  const entryCount = reviewedCount + month.submitted_count;
  return (
    <Card className="gap-2.5">
      <RowContent
        title={month.resident_name}
        subtitle={guide ? `Guide: ${guide.full_name}` : 'No guide linked'}
        leading={<Avatar name={month.resident_name} />}
      />
      <View className="gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong">
            {entryCount > 0
              ? `${formatNumber(reviewedCount)} of ${formatNumber(entryCount)} reviewed`
              : 'No entries submitted'}
          </Text>
          {month.submitted_count > 0 && (
            <Text variant="secondary">{`${formatNumber(month.submitted_count)} left`}</Text>
          )}
        </View>
        <ProgressBar
          label="Reviewed entries"
          tone="success"
          value={reviewedCount}
          max={entryCount}
        />
      </View>
      <FigureRow figures={detail} />
    </Card>
  );
}
