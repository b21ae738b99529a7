import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type Control } from 'react-hook-form';

import type { Review } from '@/hooks/use-reviews';
import type { Entry } from '@/lib/api/generated/api.schemas';
import { getFeedbackDraft, setFeedbackDraft } from '@/lib/reviews/drafts';
import { EMPTY_FEEDBACK, hasFeedback, type FeedbackValues } from '@/lib/reviews/feedback';
import { feedbackSchema } from '@/lib/validation';

interface ReviewFormState {
  control: Control<FeedbackValues>;
  setScore: (score: number) => void;
  /** Calls `onSubmit`, or shows the error of the field that `action` needs. */
  submitAction: (action: Review['action']) => void;
}

/** The feedback form of one entry. Its values are kept as a draft. */
export function useReviewForm(
  entry: Entry,
  onSubmit: (review: Review) => Promise<void>,
): ReviewFormState {
  const { control, handleSubmit, setError, setValue, subscribe } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: getFeedbackDraft(entry.id) ?? EMPTY_FEEDBACK,
  });
  // A second tap can arrive before the next entry renders.
  const isSubmitting = useRef(false);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          setFeedbackDraft(entry.id, hasFeedback(values) ? { ...values } : undefined);
        },
      }),
    [subscribe, entry.id],
  );

  async function submitValues(action: Review['action'], values: FeedbackValues): Promise<void> {
    const { score } = values;
    if (action === 'verify') {
      if (score === null) return setError('score', { message: 'Choose a score from 1 to 5.' });
      return onSubmit({ entry, action, values: { ...values, score } });
    }
    if (action === 'return' && !values.comment) {
      return setError('comment', { message: 'Say what the resident should change.' });
    }
    if (!hasFeedback(values)) {
      return setError('score', { message: 'Give a score or write some feedback.' });
    }
    return onSubmit({ entry, action, values });
  }

  function submitAction(action: Review['action']): void {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    const submitForm = handleSubmit((values) => submitValues(action, values));
    void submitForm().finally(() => {
      isSubmitting.current = false;
    });
  }

  return {
    control,
    setScore: (score) => setValue('score', score, { shouldValidate: true }),
    submitAction,
  };
}
