import type { ReactNode } from 'react';
import { z } from 'zod';

import { EMAIL_FIELD_PROPS } from '@/components/auth/field-props';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { FormSheet } from '@/components/ui/form-sheet';
import { useApiForm } from '@/hooks/use-api-form';
import { inviteAdmin } from '@/lib/api/generated/people';
import { showSuccessToast } from '@/lib/toast';
import { createTitleSchema, emailSchema } from '@/lib/validation';

const schema = z.object({
  full_name: createTitleSchema('Enter their full name.'),
  email: emailSchema,
});

export function InviteAdminSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useApiForm({
    schema,
    defaultValues: { full_name: '', email: '' },
    onSubmit: async (values) => {
      const admin = await inviteAdmin(values);
      showSuccessToast('Invitation sent', admin.email);
      onClose();
    },
  });

  return (
    <FormSheet
      title="Invite an admin"
      subtitle="Admins manage people, departments and modules. They can’t read logbooks."
      form={form}
      submitLabel="Send invitation"
      onClose={onClose}
    >
      <ControlledTextField
        control={form.control}
        name="full_name"
        label="Full name"
        autoCapitalize="words"
        autoFocus
        onNext={() => form.setFocus('email')}
      />
      <ControlledTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
