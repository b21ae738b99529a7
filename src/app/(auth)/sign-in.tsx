import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { EMAIL_FIELD_PROPS, PASSWORD_FIELD_PROPS } from '@/components/auth/field-props';
import { PlainScreen } from '@/components/navigation/plain-screen';
import { Banner } from '@/components/ui/banner';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ControlledTextField } from '@/components/ui/controlled-fields';
import { FormError } from '@/components/ui/form-error';
import { Text } from '@/components/ui/text';
import { useApiForm } from '@/hooks/use-api-form';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { createSession } from '@/lib/api/generated/auth';
import { startSession } from '@/lib/session/session-actions';
import { useSessionStore } from '@/lib/session/session-store';
import { emailSchema } from '@/lib/validation';

const schema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export default function SignInScreen(): ReactNode {
  const isWide = useWideLayout();
  const hasSessionExpired = useSessionStore((state) => state.endReason === 'expired');
  const form = useApiForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (credentials) => startSession(await createSession(credentials)),
  });

  function openPasswordReset(): void {
    router.push({ pathname: '/set-password', params: { email: form.getValues('email') } });
  }

  return (
    <PlainScreen contentClassName={isWide ? 'justify-center' : undefined}>
      {!isWide && <View className="max-h-20 min-h-2 grow" />}
      <BrandMark />
      <View className="mb-5 mt-1">
        <Text role="heading" variant="display">
          Countersign
        </Text>
        <Text tone="muted" className="text-[15px]">
          Your residency logbook, verified as you go.
        </Text>
      </View>
      {hasSessionExpired && (
        <Banner message="Your session has ended. Sign in again; anything unsynced is still saved." />
      )}
      <Card className="gap-3 p-[18px]">
        <ControlledTextField
          control={form.control}
          name="email"
          {...EMAIL_FIELD_PROPS}
          onNext={() => form.setFocus('password')}
        />
        <View>
          <ControlledTextField
            control={form.control}
            name="password"
            {...PASSWORD_FIELD_PROPS}
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
          <Button
            variant="link"
            label="Forgot password?"
            className="self-end"
            onPress={openPasswordReset}
          />
          <Button label="Sign in" loading={form.isSubmitting} onPress={form.submit} />
        </View>
      </Card>
      <FormError form={form} />
      {!isWide && <View className="grow" />}
      <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
        <Text>New here?</Text>
        <Button variant="link" label="Create an account" onPress={() => router.push('/sign-up')} />
      </View>
    </PlainScreen>
  );
}
