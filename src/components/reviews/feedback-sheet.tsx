import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FormError } from '@/components/ui/form-error';
import { Sheet } from '@/components/ui/sheet';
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
    <Sheet
      open
      title="Add feedback"
      subtitle={entry.title}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Button label="Send feedback" loading={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <FeedbackFields control={form.control} phrases={phrases} />
    </Sheet>
  );
}
