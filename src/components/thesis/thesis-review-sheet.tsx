import type { ReactNode } from 'react';
import { z } from 'zod';

import { Banner } from '@/components/ui/banner';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { FormSheet } from '@/components/ui/form-sheet';
import { useApiForm } from '@/hooks/use-api-form';
import { useThesisReview, type ReviewAction } from '@/hooks/use-thesis-review';
import type { ThesisItem } from '@/lib/api/generated/api.schemas';
import { showSuccessToast } from '@/lib/toast';
import { longTextSchema } from '@/lib/validation';

const REVIEW_FORMS = {
  comment: {
    title: 'Add a comment',
    fieldLabel: 'Your comment',
    commentSchema: longTextSchema.min(1, 'Write a comment.'),
    getSubmitLabel: (version: number) => `Comment on version ${version}`,
    successMessage: 'Comment sent',
  },
  revise: {
    title: 'Ask for a revision',
    fieldLabel: 'What needs to change',
    commentSchema: longTextSchema.min(1, 'Say what needs to change.'),
    getSubmitLabel: (version: number) => `Send back version ${version}`,
    successMessage: 'Revision requested',
  },
  accept: {
    title: 'Accept this item',
    fieldLabel: 'Your comment',
    commentSchema: longTextSchema,
    getSubmitLabel: (version: number) => `Accept version ${version}`,
    successMessage: 'Item accepted',
  },
};

interface ThesisReviewSheetProps {
  item: ThesisItem;
  action: ReviewAction;
  /** The latest version at the time that the reviewer opened the document. */
  openedVersion?: number;
  onClose: () => void;
}

export function ThesisReviewSheet({
  item,
  action,
  openedVersion = item.version,
  onClose,
}: ThesisReviewSheetProps): ReactNode {
  const { title, fieldLabel, commentSchema, getSubmitLabel, successMessage } = REVIEW_FORMS[action];
  const sendReview = useThesisReview(item, action);
  const form = useApiForm({
    schema: z.object({ comment: commentSchema }),
    defaultValues: { comment: '' },
    onSubmit: async ({ comment }) => {
      await sendReview(comment);
      showSuccessToast(successMessage, `${item.resident_name} has been notified.`);
      onClose();
    },
  });
  return (
    <FormSheet
      title={title}
      subtitle={item.title}
      form={form}
      submitLabel={getSubmitLabel(item.version)}
      onClose={onClose}
    >
      {openedVersion < item.version && (
        <Banner
          tone="warning"
          message={`You opened version ${openedVersion}. Version ${item.version} has arrived since.`}
        />
      )}
      <ControlledTextField
        control={form.control}
        name="comment"
        label={fieldLabel}
        optional={action === 'accept'}
        autoFocus={action !== 'accept'}
        multiline
      />
    </FormSheet>
  );
}
