import type { ReactNode } from 'react';
import { z } from 'zod';

import { ControlledTextField } from '@/components/ui/controlled-fields';
import { useApiForm } from '@/hooks/use-api-form';
import { requestPasswordReset, resetPassword } from '@/lib/api/generated/auth';
import { startSession } from '@/lib/session/session-actions';
import { showSuccessToast } from '@/lib/toast';
import { codeSchema, newPasswordSchema } from '@/lib/validation';

import { AuthScreen } from './auth-screen';
import { CODE_FIELD_PROPS, NEW_PASSWORD_FIELD_PROPS } from './field-props';
import { ResendCodeButton } from './resend-code-button';

const schema = z.object({ code: codeSchema, password: newPasswordSchema });

interface NewPasswordStepProps {
  email: string;
  onBack: () => void;
}

export function NewPasswordStep({ email, onBack }: NewPasswordStepProps): ReactNode {
  const form = useApiForm({
    schema,
    defaultValues: { code: '', password: '' },
    onSubmit: async (values) => {
      await startSession(await resetPassword({ email, ...values }));
      showSuccessToast('Password set');
    },
  });

  return (
    <AuthScreen
      title="Check your email"
      description={`If ${email} has an account, we sent it a code. It expires in 10 minutes.`}
      form={form}
      submitLabel="Set password"
      onBack={onBack}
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
