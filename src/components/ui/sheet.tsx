import { usePreventRemove } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useWideLayout, useWideLayoutLock } from '@/hooks/use-wide-layout';

import { DiscardDialog } from './confirm-dialog';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { ModalSurface } from './modal-surface';
import { Text } from './text';

const DIALOG_MAX_WIDTH = 480;
const NESTED_DISMISSAL_DELAY_MS = 100;

interface SheetProps {
  open: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Actions that stay below the body, above the keyboard. */
  footer?: ReactNode;
  /** Asks before closing, because the sheet holds unsaved input. */
  dirty?: boolean;
  /** Pass false when `children` scroll by themselves. They then get no padding. */
  scrollable?: boolean;
  children: ReactNode;
}

/** While mounted, blocks a browser's Back button and makes a reload ask first. */
function NavigationBlocker({ onBlock }: { onBlock: () => void }): null {
  usePreventRemove(true, onBlock);
  useWideLayoutLock(true);
  return null;
}

/** A bottom sheet on a phone and a centred dialog on a wide screen. */
export function Sheet({
  open,
  title,
  subtitle,
  onClose,
  footer,
  dirty,
  scrollable = true,
  children,
}: SheetProps): ReactNode {
  const isWide = useWideLayout();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  if (!open) return null;

  function requestClose(): void {
    if (dirty) setIsDiscardDialogOpen(true);
    else onClose();
  }

  function discardChanges(): void {
    setIsDiscardDialogOpen(false);
    // Of two nested modals that close together, iOS keeps the outer one, which blocks every tap.
    if (Platform.OS === 'ios') setTimeout(onClose, NESTED_DISMISSAL_DELAY_MS);
    else onClose();
  }

  return (
    <ModalSurface
      label={title}
      position={isWide ? 'center' : 'bottom'}
      maxWidth={isWide ? DIALOG_MAX_WIDTH : undefined}
      onClose={requestClose}
    >
      <View className="flex-row items-start gap-2 pb-1 pl-4 pr-2 pt-2.5">
        <View className="flex-1 pt-2.5">
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={4} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton variant="plain" icon={X} label="Close" onPress={requestClose} />
      </View>
      {scrollable ? (
        // ModalSurface already moves the panel above the keyboard.
        <FormScrollView
          enabled={false}
          alwaysBounceVertical={false}
          contentClassName="gap-3 px-4 pb-4 pt-2"
        >
          {children}
        </FormScrollView>
      ) : (
        children
      )}
      {footer ? <View className="gap-2.5 border-t border-border px-4 py-3">{footer}</View> : null}
      {dirty && <NavigationBlocker onBlock={requestClose} />}
      <DiscardDialog
        open={isDiscardDialogOpen}
        onConfirm={discardChanges}
        onCancel={() => setIsDiscardDialogOpen(false)}
      />
    </ModalSurface>
  );
}
