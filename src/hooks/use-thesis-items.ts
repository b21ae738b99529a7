import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import type { Feedback, ThesisItem, ThesisItemDetail } from '@/lib/api/generated/api.schemas';
import { listFeedback } from '@/lib/api/generated/feedback';
import { getThesisItem, listThesisItems } from '@/lib/api/generated/thesis-items';
import { MAX_PAGE_SIZE } from '@/lib/api/pagination';

import { usePagedQuery } from './use-paged-query';
import { useScreenQuery } from './use-screen-query';

/** Every item of the signed-in resident, or of `residentId`. One page holds the most allowed. */
export function useThesisItems(residentId?: string): UseQueryResult<ThesisItem[]> {
  return useScreenQuery({
    queryKey: ['thesis-items', residentId],
    queryFn: () => listThesisItems({ resident_id: residentId, page_size: MAX_PAGE_SIZE }),
    select: (page) => page.results,
  });
}

export function useThesisItem(itemId: string): UseQueryResult<ThesisItemDetail> {
  return useQuery({
    queryKey: ['thesis-item', itemId],
    queryFn: () => getThesisItem(itemId),
    staleTime: 0,
  });
}

export function useThesisFeedback(item: ThesisItem): UseInfiniteQueryResult<Feedback[]> {
  return usePagedQuery(['thesis-item', item.id, 'feedback', item.decided_at], (cursor) =>
    listFeedback({ target_type: 'thesis_item', target_id: item.id, cursor }),
  );
}

export function useThesisReviewQueue(residentId?: string): UseInfiniteQueryResult<ThesisItem[]> {
  return usePagedQuery(['thesis-review-queue', residentId], (cursor) =>
    listThesisItems({
      awaiting_review: true,
      resident_id: residentId,
      page_size: MAX_PAGE_SIZE,
      cursor,
    }),
  );
}
