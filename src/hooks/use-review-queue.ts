import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import type { Entry, QueueSummary, ReviewItem } from '@/lib/api/generated/api.schemas';
import { getQueueSummary, getReviewItem, listReviewQueue } from '@/lib/api/generated/reviews';
import { getNextCursor, MAX_PAGE_SIZE } from '@/lib/api/pagination';
import { toQueueParams, type ReviewQueueFilters } from '@/lib/reviews/filters';

import { usePagedQuery } from './use-paged-query';

export function useReviewQueue(filters: ReviewQueueFilters): UseInfiniteQueryResult<ReviewItem[]> {
  const params = toQueueParams(filters);
  return usePagedQuery(['review-queue', params], (cursor) =>
    listReviewQueue({ ...params, cursor }),
  );
}

export function useQueueSummary(filters: ReviewQueueFilters = {}): UseQueryResult<QueueSummary> {
  const params = toQueueParams(filters);
  return useQuery({ queryKey: ['queue-summary', params], queryFn: () => getQueueSummary(params) });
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
  const entries: Entry[] = [];
  let cursor: string | undefined;
  do {
    const page = await listReviewQueue({
      ...toQueueParams(filters),
      page_size: MAX_PAGE_SIZE,
      cursor,
    });
    entries.push(...page.results.map((item) => item.entry));
    cursor = getNextCursor(page) ?? undefined;
  } while (cursor && entries.length < maxCount);
  return entries;
}
