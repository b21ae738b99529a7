import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import type { Entry, QueueSummary, ReviewItem } from '@/lib/api/generated/api.schemas';
import { getQueueSummary, getReviewItem, listReviewQueue } from '@/lib/api/generated/reviews';
import { fetchPages, MAX_PAGE_SIZE } from '@/lib/api/pagination';
import { BADGE_POLL_INTERVAL_MS, invalidateOnIncrease } from '@/lib/polling';
import { toQueueParams, type ReviewQueueFilters } from '@/lib/reviews/filters';

import { usePagedQuery } from './use-paged-query';
import { useScreenQuery } from './use-screen-query';

export function useReviewQueue(filters: ReviewQueueFilters): UseInfiniteQueryResult<ReviewItem[]> {
  const params = toQueueParams(filters);
  return usePagedQuery(['review-queue', params], (cursor) =>
    listReviewQueue({ ...params, cursor }),
  );
}

export function useQueueSummary(filters: ReviewQueueFilters = {}): UseQueryResult<QueueSummary> {
  const params = toQueueParams(filters);
  return useScreenQuery({
    queryKey: ['queue-summary', params],
    queryFn: async ({ client, queryKey }) => {
      const summary = await getQueueSummary(params);
      invalidateOnIncrease(
        client.getQueryData<QueueSummary>(queryKey)?.entry_count,
        summary.entry_count,
      );
      return summary;
    },
    refetchInterval: BADGE_POLL_INTERVAL_MS,
  });
}

export function useReviewItem(
  entryId: string,
  { enabled = true } = {},
): UseQueryResult<ReviewItem> {
  return useQuery({
    queryKey: ['review-item', entryId],
    queryFn: () => getReviewItem(entryId),
    enabled,
    gcTime: 0,
  });
}

/** Loads pages of the queue until it ends or `maxCount` entries are loaded. */
export async function fetchReviewQueueEntries(
  filters: ReviewQueueFilters,
  maxCount: number,
): Promise<Entry[]> {
  const reviewItems = await fetchPages(
    (cursor) => listReviewQueue({ ...toQueueParams(filters), page_size: MAX_PAGE_SIZE, cursor }),
    (items) => items.length >= maxCount,
  );
  return reviewItems.map((item) => item.entry);
}
