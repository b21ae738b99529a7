import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useReviewSender, type Review } from '@/hooks/use-reviews';
import { announceMessage } from '@/lib/accessibility';
import { toApiError } from '@/lib/api/errors';
import type { Entry } from '@/lib/api/generated/api.schemas';
import { queryClient } from '@/lib/api/query-client';
import { getFeedbackDraft, setFeedbackDraft } from '@/lib/reviews/drafts';
import type { ReviewQueueFilters } from '@/lib/reviews/filters';
import { playErrorHaptic, playSuccessHaptic, showErrorToast, showSuccessToast } from '@/lib/toast';

import { useQueuePosition, type QueuePosition } from './use-queue-position';

const SUCCESS_MESSAGES = {
  verify: 'Entry verified',
  return: 'Entry returned',
  feedback: 'Feedback sent',
};

export interface ReviewSessionOptions {
  entryId: string;
  filters: ReviewQueueFilters;
  onOpenEntry: (entryId: string) => void;
  /** Called when the last entry's review is saved. */
  onFinish: () => void;
}

export interface ReviewFailure {
  entry: Entry;
  message: string;
}

interface ReviewSession extends QueuePosition {
  savedCount: number;
  /** The open entry's failed review, or else the earliest other one. */
  failure: ReviewFailure | undefined;
  /** True while the review of the open entry is being saved. */
  isSaving: boolean;
  submitReview: (review: Review) => Promise<void>;
  openNextEntry: () => void;
}

/**
 * Steps through the queue. A review opens the next entry before the server answers. If it then
 * fails, its entry opens again with its draft, unless the reviewer has begun on another.
 */
export function useReviewSession({
  entryId,
  filters,
  onOpenEntry,
  onFinish,
}: ReviewSessionOptions): ReviewSession {
  const { mutateAsync: saveReview } = useMutation({ mutationFn: useReviewSender() });
  const [reviewedIds, setReviewedIds] = useState<string[]>([]);
  const [savingIds, setSavingIds] = useState<string[]>([]);
  const [failures, setFailures] = useState<ReviewFailure[]>([]);
  const position = useQueuePosition(entryId, filters, [...reviewedIds, ...savingIds]);

  const nextEntryId =
    position.nextEntryId ?? failures.find(({ entry }) => entry.id !== entryId)?.entry.id;

  // What the screen shows when a response arrives. Null after the screen has closed.
  const screenState = useRef<{ entryId: string; nextEntryId?: string } | null>(null);
  useEffect(() => {
    screenState.current = { entryId, nextEntryId };
    return () => {
      screenState.current = null;
    };
  }, [entryId, nextEntryId]);

  function openNextEntry(): void {
    setFailures((previous) => previous.filter(({ entry }) => entry.id !== entryId));
    if (nextEntryId) onOpenEntry(nextEntryId);
  }

  function handleSuccess({ entry, action }: Review): void {
    setFeedbackDraft(entry.id, undefined);
    setReviewedIds((ids) => [...ids, entry.id]);
    const screen = screenState.current;
    // A toast would cover the next entry's resident; the header's count acknowledges it instead.
    if (screen && screen.entryId !== entry.id) {
      announceMessage(SUCCESS_MESSAGES[action]);
      return playSuccessHaptic();
    }
    showSuccessToast(SUCCESS_MESSAGES[action]);
    if (screen?.nextEntryId) onOpenEntry(screen.nextEntryId);
    else if (screen) onFinish();
  }

  function handleFailure({ entry }: Review, message: string): void {
    void queryClient.invalidateQueries();
    const screen = screenState.current;
    if (!screen) return showErrorToast(`Not saved: ${entry.title}`, message);
    playErrorHaptic();
    setFailures((others) => [...others, { entry, message }]);
    if (screen.entryId === entry.id || !getFeedbackDraft(screen.entryId)) onOpenEntry(entry.id);
  }

  async function submitReview(review: Review): Promise<void> {
    const { id } = review.entry;
    if (savingIds.includes(id)) return;
    setSavingIds((ids) => [...ids, id]);
    openNextEntry();
    try {
      await saveReview(review);
      handleSuccess(review);
    } catch (error) {
      handleFailure(review, toApiError(error).message);
    }
    setSavingIds((ids) => ids.filter((savingId) => savingId !== id));
  }

  return {
    ...position,
    nextEntryId,
    savedCount: reviewedIds.length,
    failure: failures.find(({ entry }) => entry.id === entryId) ?? failures[0],
    isSaving: savingIds.includes(entryId),
    submitReview,
    openNextEntry,
  };
}
