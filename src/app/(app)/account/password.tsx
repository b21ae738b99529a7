import type { ReactNode } from 'react';
import { z } from 'zod';

import { NEW_PASSWORD_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { goBack } from '@/components/navigation/go-back';
import { StackScreen } from '@/components/navigation/stack-screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { FormError } from '@/components/ui/form-error';
import { useApiForm } from '@/hooks/use-api-form';
import { changePassword } from '@/lib/api/generated/auth';
import { startSession } from '@/lib/session/session-actions';
import { showSuccessToast } from '@/lib/toast';
import { newPasswordSchema } from '@/lib/validation';

const schema = z.object({
  current_password: z.string().min(1, 'Enter your current password.'),
  password: newPasswordSchema,
});

export default function ChangePasswordScreen(): ReactNode {
  const form = useApiForm({
    schema,
    defaultValues: { current_password: '', password: '' },
    onSubmit: async (values) => {
      await startSession(await changePassword(values));
      showSuccessToast('Password changed');
      goBack();
    },
  });

  return (
    <StackScreen
      title="Change password"
      footer={<Button label="Save password" loading={form.isSubmitting} onPress={form.submit} />}
    >
      <FormError form={form} />
      <ControlledTextField
        control={form.control}
        name="current_password"
        {...PASSWORD_FIELD_PROPS}
        label="Current password"
        onNext={() => form.setFocus('password')}
      />
      <ControlledTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Banner message="Your other devices will be signed out." />
    </StackScreen>
  );
}
