import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AuthScreen } from '@/components/auth/auth-screen';
import {
  EMAIL_FIELD_PROPS,
  MOBILE_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '@/components/auth/field-props';
import { Button } from '@/components/ui/button';
import { ControlledSegmentedField, ControlledTextField } from '@/components/ui/controlled-fields';
import { useApiForm } from '@/hooks/use-api-form';
import { SignUpRole } from '@/lib/api/generated/api.schemas';
import { startRegistration } from '@/lib/api/generated/auth';
import { createTitleSchema, emailSchema, newPasswordSchema } from '@/lib/validation';

const ROLE_OPTIONS = [
  { value: SignUpRole.resident, label: 'Resident' },
  { value: SignUpRole.faculty, label: 'Faculty' },
];

const schema = z.object({
  role: z.enum(SignUpRole),
  email: emailSchema,
  mobile: createTitleSchema('Enter your mobile number.'),
  password: newPasswordSchema,
});

export default function SignUpScreen(): ReactNode {
  const form = useApiForm({
    schema,
    defaultValues: { role: SignUpRole.resident, email: '', mobile: '', password: '' },
    onSubmit: async (values) => {
      const { registration_id: registrationId } = await startRegistration(values);
      router.push({ pathname: '/verify-code', params: { registrationId, email: values.email } });
    },
  });

  function openPasswordSetup(): void {
    router.push({ pathname: '/set-password', params: { email: form.getValues('email') } });
  }

  return (
    <AuthScreen
      title="Create your account"
      description="We’ll email you a code to confirm your address."
      form={form}
      submitLabel="Create account"
      links={
        <>
          <Button
            variant="link"
            label="Added by your college? Set your password"
            onPress={openPasswordSetup}
          />
          <Button variant="link" label="Privacy notice" onPress={() => router.push('/privacy')} />
        </>
      }
    >
      <ControlledSegmentedField
        control={form.control}
        name="role"
        label="I am joining as"
        options={ROLE_OPTIONS}
      />
      <ControlledTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        onNext={() => form.setFocus('mobile')}
      />
      <ControlledTextField
        control={form.control}
        name="mobile"
        {...MOBILE_FIELD_PROPS}
        onNext={() => form.setFocus('password')}
      />
      <ControlledTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD_PROPS}
        label="Password"
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </AuthScreen>
  );
}
