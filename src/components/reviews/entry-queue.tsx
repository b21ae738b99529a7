import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { SplitView } from '@/components/navigation/split-view';
import { useDetailSelection } from '@/components/navigation/use-detail-selection';
import { useQueueSummary } from '@/hooks/use-review-queue';
import { getReviewPath, type ReviewQueueFilters } from '@/lib/reviews/filters';

import { QueueList } from './queue-list';
import { ReviewScreen } from './review-screen';

const PLACEHOLDER = {
  icon: ListChecks,
  title: 'Choose an entry',
  message: 'After each decision the next one opens here.',
};

export function EntryQueue({ filters }: { filters: ReviewQueueFilters }): ReactNode {
  const { selectedId, openDetail, closeDetail } = useDetailSelection('openEntry', (entryId) =>
    getReviewPath(entryId, filters),
  );
  const entryCount = useQueueSummary(filters).data?.entry_count;
  return (
    <SplitView
      hasItems={Boolean(entryCount)}
      placeholder={PLACEHOLDER}
      list={<QueueList filters={filters} openEntryId={selectedId} onOpenEntry={openDetail} />}
      detail={
        selectedId && (
          <ReviewScreen
            entryId={selectedId}
            filters={filters}
            onOpenEntry={openDetail}
            onFinish={closeDetail}
          />
        )
      }
    />
  );
}
