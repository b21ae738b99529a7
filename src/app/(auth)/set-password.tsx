import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AuthScreen } from '@/components/auth/auth-screen';
import { EMAIL_FIELD_PROPS } from '@/components/auth/field-props';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { useApiForm } from '@/hooks/use-api-form';
import { requestPasswordReset } from '@/lib/api/generated/auth';
import { emailSchema } from '@/lib/validation';

const schema = z.object({ email: emailSchema });

/** Resets a forgotten password, or sets the first password of an invited account. */
export default function SetPasswordScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useApiForm({
    schema,
    defaultValues: { email: params.email ?? '' },
    onSubmit: async ({ email }) => {
      await requestPasswordReset({ email });
      router.push({ pathname: '/new-password', params: { email } });
    },
  });

  return (
    <AuthScreen
      title="Set a new password"
      description="Forgot your password, or added by your college? We’ll email you a code."
      form={form}
      submitLabel="Send code"
    >
      <ControlledTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AuthScreen>
  );
}
