import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import type { QuarterAppraisals } from '@/lib/api/generated/api.schemas';
import { getSubmittedAppraisal } from '@/lib/appraisals/quarters';
import { formatNumber } from '@/lib/text';

export function QuarterProgress({ appraisals }: { appraisals: QuarterAppraisals }): ReactNode {
  const { quarter, results: rows } = appraisals;
  const submittedCount = rows.filter(getSubmittedAppraisal).length;
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="rowTitle">{quarter.display_name}</Text>
        <Text variant="secondary">{`${formatNumber(submittedCount)} of ${formatNumber(rows.length)} submitted`}</Text>
      </View>
      <ProgressBar
        label="Submitted appraisals"
        tone="success"
        value={submittedCount}
        max={rows.length}
      />
    </Card>
  );
}
