import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showSuccessToast } from '@/lib/toast';

interface RemovalDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  onSubmit: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a destructive request and shows why it was refused. It is open while mounted. */
export function RemovalDialog({
  successMessage,
  onSubmit,
  onClose,
  ...dialogProps
}: RemovalDialogProps): ReactNode {
  const mutation = useMutation({
    mutationFn: onSubmit,
    onSuccess: () => {
      showSuccessToast(successMessage);
      onClose();
    },
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      open
      destructive
      loading={mutation.isPending}
      error={mutation.error?.message}
      onConfirm={mutation.mutate}
      onCancel={onClose}
    />
  );
}
