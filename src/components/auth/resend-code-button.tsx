import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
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
  return (
    <Button
      variant="link"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      disabled={remainingSeconds > 0}
      loading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
