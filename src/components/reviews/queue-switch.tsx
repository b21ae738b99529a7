import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useThesisReviewQueue } from '@/hooks/use-thesis-items';
import type { ReviewQueueFilters } from '@/lib/reviews/filters';
import { formatNumber } from '@/lib/text';

interface QueueSwitchProps {
  segment: 'entries' | 'thesis';
  filters: ReviewQueueFilters;
}

/** Switches the Review tab between entries and thesis items, through its `segment` parameter. */
export function QueueSwitch({ segment, filters }: QueueSwitchProps): ReactNode {
  const { data: items = [], hasNextPage } = useThesisReviewQueue(filters.residentId);
  const countText = `${formatNumber(items.length)}${hasNextPage ? '+' : ''}`;
  return (
    <SegmentedControl
      label="Queue"
      options={[
        { value: 'entries', label: 'Entries' },
        { value: 'thesis', label: items.length > 0 ? `Thesis ${countText}` : 'Thesis' },
      ]}
      value={segment}
      onChange={(value) => router.setParams({ segment: value })}
    />
  );
}
