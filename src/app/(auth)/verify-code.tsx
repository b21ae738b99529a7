import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AuthScreen } from '@/components/auth/auth-screen';
import { CODE_FIELD_PROPS } from '@/components/auth/field-props';
import { ResendCodeButton } from '@/components/auth/resend-code-button';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { useApiForm } from '@/hooks/use-api-form';
import { completeRegistration, resendRegistrationCode } from '@/lib/api/generated/auth';
import { startSession } from '@/lib/session/session-actions';
import { codeSchema } from '@/lib/validation';

const schema = z.object({ code: codeSchema });

export default function VerifyCodeScreen(): ReactNode {
  const { registrationId, email } = useLocalSearchParams<{
    registrationId: string;
    email: string;
  }>();
  const registration = { registration_id: registrationId };
  const form = useApiForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) =>
      startSession(await completeRegistration({ ...registration, code })),
  });

  if (!registrationId) return <Redirect href="/sign-up" />;
  return (
    <AuthScreen
      title="Check your email"
      description={`We sent a code to ${email}. It expires in 10 minutes.`}
      form={form}
      submitLabel="Confirm email"
      links={<ResendCodeButton resendCode={() => resendRegistrationCode(registration)} />}
    >
      <ControlledTextField
        control={form.control}
        name="code"
        {...CODE_FIELD_PROPS}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </AuthScreen>
  );
}
