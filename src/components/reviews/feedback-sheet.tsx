import type { ReactNode } from 'react';

import { FormSheet } from '@/components/ui/form-sheet';
import { useApiForm } from '@/hooks/use-api-form';
import { useFeedbackPhrases, useReviewSender } from '@/hooks/use-reviews';
import type { Entry } from '@/lib/api/generated/api.schemas';
import { EMPTY_FEEDBACK } from '@/lib/reviews/feedback';
import { showSuccessToast } from '@/lib/toast';
import { feedbackSchema } from '@/lib/validation';

import { FeedbackFields } from './feedback-fields';

/** Adds feedback to `entry` without a decision. */
export function FeedbackSheet({
  entry,
  onClose,
}: {
  entry: Entry;
  onClose: () => void;
}): ReactNode {
  const phrases = useFeedbackPhrases(entry);
  const sendReview = useReviewSender();
  const form = useApiForm({
    schema: feedbackSchema,
    defaultValues: EMPTY_FEEDBACK,
    onSubmit: async (values) => {
      await sendReview({ entry, action: 'feedback', values });
      onClose();
      showSuccessToast('Feedback sent');
    },
  });
  return (
    <FormSheet
      title="Add feedback"
      subtitle={entry.title}
      form={form}
      submitLabel="Send feedback"
      onClose={onClose}
    >
      <FeedbackFields control={form.control} phrases={phrases} />
    </FormSheet>
  );
}
