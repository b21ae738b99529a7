import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { showSuccessToast } from '@/lib/toast';

import { ConfirmDialog } from './confirm-dialog';

interface RequestDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  successMessage: string;
  onSubmit: () => Promise<unknown>;
  /** Called after the request has succeeded and the dialog has closed. */
  onSuccess?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a request, sends it and shows why it failed. It is open while mounted. */
export function RequestDialog({
  successMessage,
  onSubmit,
  onSuccess,
  onClose,
  ...dialogProps
}: RequestDialogProps): ReactNode {
  const mutation = useMutation({
    mutationFn: onSubmit,
    onSuccess: () => {
      showSuccessToast(successMessage);
      onClose();
      onSuccess?.();
    },
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      open
      loading={mutation.isPending}
      error={mutation.error?.message}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    />
  );
}
