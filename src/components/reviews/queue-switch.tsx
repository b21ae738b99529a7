import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useThesisReviewCount } from '@/hooks/use-thesis-items';
import type { ReviewQueueFilters } from '@/lib/reviews/filters';

interface QueueSwitchProps {
  segment: 'entries' | 'thesis';
  filters: ReviewQueueFilters;
}

/** Switches the Review tab between entries and thesis items, through its `segment` parameter. */
export function QueueSwitch({ segment, filters }: QueueSwitchProps): ReactNode {
  const thesisCount = useThesisReviewCount(filters.residentId);
  return (
    <SegmentedControl
      label="Queue"
      options={[
        { value: 'entries', label: 'Entries' },
        { value: 'thesis', label: thesisCount ? `Thesis ${thesisCount}` : 'Thesis' },
      ]}
      value={segment}
      onChange={(value) => router.setParams({ segment: value })}
    />
  );
}
