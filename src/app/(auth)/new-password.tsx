import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AuthScreen } from '@/components/auth/auth-screen';
import { CODE_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { ResendCodeButton } from '@/components/auth/resend-code-button';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { useApiForm } from '@/hooks/use-api-form';
import { requestPasswordReset, resetPassword } from '@/lib/api/generated/auth';
import { startSession } from '@/lib/session/session-actions';
import { showSuccessToast } from '@/lib/toast';
import { codeSchema, newPasswordSchema } from '@/lib/validation';

const schema = z.object({ code: codeSchema, password: newPasswordSchema });

/** The second step of a password reset: the emailed code and the new password. */
export default function NewPasswordScreen(): ReactNode {
  const { email } = useLocalSearchParams<{ email: string }>();
  const form = useApiForm({
    schema,
    defaultValues: { code: '', password: '' },
    onSubmit: async (values) => {
      await startSession(await resetPassword({ email, ...values }));
      showSuccessToast('Password set');
    },
  });

  if (!email) return <Redirect href="/set-password" />;
  return (
    <AuthScreen
      title="Check your email"
      description={`If ${email} has an account, we sent it a code. It expires in 10 minutes.`}
      form={form}
      submitLabel="Set password"

      links={<ResendCodeButton resendCode={() => requestPasswordReset({ email })} />}
    >
      <ControlledTextField
        control={form.control}
        name="code"
        {...CODE_FIELD_PROPS}
        onNext={() => form.setFocus('password')}
      />
      <ControlledTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </AuthScreen>
  );
}
