import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '@/components/navigation/go-back';
import { PlainScreen } from '@/components/navigation/plain-screen';
import { useDocumentTitle } from '@/components/navigation/use-document-title';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormError } from '@/components/ui/form-error';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { FormSubmission } from '@/hooks/use-api-form';
import { useWideLayout } from '@/hooks/use-wide-layout';

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  description: string;
  form: FormSubmission;
  submitLabel: string;
  /** Secondary actions below the card. */
  links?: ReactNode;
}

/** One step of sign-up or password reset: a heading, then `children` and a button in a card. */
export function AuthScreen({
  title,
  description,
  form,
  submitLabel,
  links,
  children,
}: AuthScreenProps): ReactNode {
  const isWide = useWideLayout();
  useDocumentTitle(title);
  return (
    <PlainScreen contentClassName={isWide ? 'justify-center' : undefined}>
      <View className="flex-row pt-1">
        <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />
      </View>
      <View className="my-2 gap-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="muted">{description}</Text>
      </View>
      <Card className="gap-3 p-[18px]">
        {children}
        <Button
          label={submitLabel}
          loading={form.isSubmitting}
          onPress={form.submit}
          className="mt-1.5"
        />
      </Card>
      <FormError form={form} />
      <View className="items-center">{links}</View>
    </PlainScreen>
  );
}
