import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Banner } from './banner';
import { Button } from './button';
import { ModalSurface } from './modal-surface';
import { Text } from './text';

interface ConfirmDialogProps {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  /** The reason that the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before an action that is hard to undo. The caller closes it after `onConfirm`. */
export function ConfirmDialog({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  loading,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  if (!open) return null;
  return (
    <ModalSurface
      label={title}
      position="center"
      maxWidth={420}
      onClose={() => {
        if (!loading) onCancel();
      }}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerClassName="gap-2.5 px-5 pb-2 pt-5"
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
        {children}
        {error ? <Banner tone="destructive" message={error} /> : null}
      </ScrollView>
      <View className="flex-row flex-wrap-reverse gap-2.5 px-5 pb-5 pt-3">
        <Button
          variant="secondary"
          label={cancelLabel}
          disabled={loading}
          onPress={() => onCancel()}
          className="max-w-full grow"
        />
        <Button
          variant={destructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          loading={loading}
          onPress={() => onConfirm()}
          className="max-w-full grow"
        />
      </View>
    </ModalSurface>
  );
}

/** Asks before unsaved input is dropped. */
export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'open' | 'onConfirm' | 'onCancel'>,
): ReactNode {
  return (
    <ConfirmDialog
      {...props}
      destructive
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
    />
  );
}
