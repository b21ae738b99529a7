import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type {
  BulkVerificationRequest,
  BulkVerificationResult,
  Entry,
  FeedbackPhrases,
} from '@/lib/api/generated/api.schemas';
import { bulkVerifyEntries, returnEntry, verifyEntry } from '@/lib/api/generated/entries';
import { createFeedback, getFeedbackPhrases } from '@/lib/api/generated/feedback';
import type { FeedbackValues } from '@/lib/reviews/feedback';
import { CLINICAL_PHRASES, SESSION_PHRASES } from '@/lib/reviews/phrases';

import { useMutationIds } from './use-mutation-ids';

export type Review = { entry: Entry } & (
  | { action: 'verify'; values: FeedbackValues & { score: number } }
  | { action: 'return' | 'feedback'; values: FeedbackValues }
);

/** Returns a function that sends a review. A retry after a lost response is applied once. */
export function useReviewSender(): (review: Review) => Promise<void> {
  const getMutationId = useMutationIds();
  return async ({ entry: { id, revision }, action, values }) => {
    const mutation_id = getMutationId(JSON.stringify([id, revision, action, values]));
    if (action === 'verify') {
      // `comment` belongs to the Return sheet, which the reviewer may have cancelled.
      await verifyEntry(id, { ...values, comment: '', revision, mutation_id });
    } else if (action === 'return') {
      await returnEntry(id, { ...values, revision, mutation_id });
    } else {
      await createFeedback({ ...values, target_type: 'entry', target_id: id, mutation_id });
    }
  };
}

export function useBulkVerification(): UseMutationResult<
  BulkVerificationResult,
  Error,
  BulkVerificationRequest
> {
  return useMutation({ mutationFn: (request) => bulkVerifyEntries(request) });
}

/** Returns the reviewer's recent phrases, followed by the standard ones for the type of `entry`. */
export function useFeedbackPhrases(entry: Entry | undefined): FeedbackPhrases {
  const { data: recentPhrases } = useQuery({
    queryKey: ['feedback-phrases'],
    queryFn: () => getFeedbackPhrases(),
    // Loaded once per screen, so that the chips keep their positions from one entry to the next.
    staleTime: 'static',
    gcTime: 0,
  });
  const standardPhrases = entry?.role ? CLINICAL_PHRASES : SESSION_PHRASES;
  if (!recentPhrases) return standardPhrases;
  return {
    strengths: [...recentPhrases.strengths, ...standardPhrases.strengths],
    improvements: [...recentPhrases.improvements, ...standardPhrases.improvements],
    comment: [...recentPhrases.comment, ...standardPhrases.comment],
  };
}
