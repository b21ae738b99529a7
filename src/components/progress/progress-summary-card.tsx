import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { RingSummary } from '@/components/ui/ring-summary';
import type { ProgressSummary } from '@/lib/api/generated/api.schemas';
import { formatCount, formatNumber } from '@/lib/text';

interface ProgressSummaryCardProps {
  summary: ProgressSummary;
  note?: string;
}

export function ProgressSummaryCard({ summary, note }: ProgressSummaryCardProps): ReactNode {
  const { achieved, required } = summary;
  const completeText = `${formatNumber(summary.complete_item_count)} of ${formatCount(summary.item_count, 'item')} complete`;
  return (
    <Card>
      <RingSummary
        label="Overall progress"
        value={achieved}
        max={required}
        title={`${formatNumber(achieved)} of ${formatCount(required, 'required entry', 'required entries')} verified`}
        description={note ? `${completeText}\n${note}` : completeText}
      />
    </Card>
  );
}
