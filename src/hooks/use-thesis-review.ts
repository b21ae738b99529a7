import { ApiError } from '@/lib/api/errors';
import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import { createFeedback } from '@/lib/api/generated/feedback';
import { acceptThesisItem, requestThesisRevision } from '@/lib/api/generated/thesis-items';
import { queryClient } from '@/lib/api/query-client';

import { useMutationIds } from './use-mutation-ids';

export type ReviewAction = 'comment' | 'revise' | 'accept';

function sendReview(
  { id, version, revision }: ThesisItem,
  action: ReviewAction,
  body: { comment: string; mutation_id: string },
): Promise<unknown> {
  if (action === 'accept') return acceptThesisItem(id, { ...body, revision });
  if (action === 'revise') return requestThesisRevision(id, { ...body, revision });
  return createFeedback({
    ...body,
    target_type: 'thesis_item',
    target_id: id,
    thesis_version: version,
  });
}

/** Returns the function that sends a review of `item`. A conflict reloads the item. */
export function useThesisReview(
  item: ThesisItem,
  action: ReviewAction,
): (comment: string) => Promise<void> {
  const getMutationId = useMutationIds();
  return async (comment) => {
    try {
      await sendReview(item, action, { comment, mutation_id: getMutationId(comment) });
    } catch (error) {
      if (error instanceof ApiError && error.status === 409) await queryClient.invalidateQueries();
      throw error;
    }
  };
}
