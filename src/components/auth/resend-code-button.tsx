import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCountdown } from '@/hooks/use-countdown';
import { showErrorToast, showSuccessToast } from '@/lib/toast';

const RESEND_DELAY_SECONDS = 60;

export function ResendCodeButton({ resendCode }: { resendCode: () => Promise<void> }): ReactNode {
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const mutation = useMutation({
    mutationFn: resendCode,
    onSuccess: () => {
      restart();
      showSuccessToast('New code sent');
    },
    onError: (error) => showErrorToast(error.message),
  });
  if (remainingSeconds > 0) {
    return (
      <Text tone="muted" className="py-3 text-center">
        Send a new code in {remainingSeconds} s
      </Text>
    );
  }
  return (
    <Button
      variant="link"
      label="Send a new code"
      loading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
