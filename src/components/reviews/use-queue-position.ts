import { useEffect } from 'react';

import { useQueueSummary, useReviewItem, useReviewQueue } from '@/hooks/use-review-queue';
import type { ReviewItem } from '@/lib/api/generated/api.schemas';
import type { QueryResult } from '@/lib/api/query-result';
import type { ReviewQueueFilters } from '@/lib/reviews/filters';

const PRELOAD_DISTANCE = 5;

export interface QueuePosition {
  itemQuery: QueryResult<ReviewItem>;
  /** The entry after this one or, at the end of the queue, the first one that was skipped. */
  nextEntryId: string | undefined;
  /** Counts from 1 and includes `reviewedIds`. Null if the entry is not in the loaded queue. */
  progress: { position: number; total: number } | null;
}

/** Locates `entryId` in the queue. `reviewedIds` count as done even while the queue lists them. */
export function useQueuePosition(
  entryId: string,
  filters: ReviewQueueFilters,
  reviewedIds: readonly string[],
): QueuePosition {
  const {
    data: items = [],
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = useReviewQueue(filters);
  const { data: summary } = useQueueSummary(filters);

  const doneIds = reviewedIds.filter((id) => id !== entryId);
  const openItems = items.filter(({ entry }) => !doneIds.includes(entry.id));
  const index = openItems.findIndex(({ entry }) => entry.id === entryId);
  const isQueued = index >= 0;
  const { data, error, fetchStatus, refetch } = useReviewItem(entryId, { enabled: !isQueued });

  const needsNextPage = hasNextPage && openItems.length - index <= PRELOAD_DISTANCE;
  useEffect(() => {
    if (needsNextPage && !isFetching && !isError) void fetchNextPage();
  }, [needsNextPage, isFetching, isError, fetchNextPage]);

  const nextItem = openItems.at(index + 1) ?? openItems.find(({ entry }) => entry.id !== entryId);
  const unloadedCount =
    hasNextPage && summary ? Math.max(summary.entry_count - items.length, 0) : 0;
  const total = doneIds.length + openItems.length + unloadedCount;
  return {
    itemQuery: { data: isQueued ? openItems[index] : data, error, fetchStatus, refetch },
    nextEntryId: nextItem?.entry.id,
    progress: isQueued ? { position: doneIds.length + index + 1, total } : null,
  };
}
