import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { create } from 'zustand';

import { useThemeColors, useThemeName, useThemeShadows } from '@/hooks/use-theme';
import { FONT_FAMILIES } from '@/lib/theme/tokens';

import { Icon } from './icon';

const HEADER_CLEARANCE = 68;

const ICONS = {
  success: <Icon icon={CircleCheck} tone="success" />,
  error: <Icon icon={CircleAlert} tone="destructive" />,
  info: <Icon icon={Info} tone="primary" />,
};

const styles = StyleSheet.create({
  wrapper: { width: '100%', maxWidth: 460, pointerEvents: 'none' },
});

// A modal covers the app's root view, so the most recently opened modal draws the toasts.
const useModalStore = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

function ToastWrapper({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.wrapper}>{children}</View>;
}

/** Draws toasts below the screen's header. Taps pass through them. */
export function ToastHost({ modalId }: { modalId?: string }): ReactNode {
  const isTopmost = useModalStore((state) => state.modalIds.at(-1) === modalId);
  const insets = useSafeAreaInsets();
  const themeName = useThemeName();
  const colors = useThemeColors();
  const shadows = useThemeShadows();
  if (!isTopmost) return null;

  return (
    <Toaster
      theme={themeName}
      position="top-center"
      offset={insets.top + HEADER_CLEARANCE}
      duration={3000}
      visibleToasts={1}
      icons={ICONS}
      ToastWrapper={ToastWrapper}
      toastOptions={{
        style: {
          backgroundColor: colors.popover,
          borderColor: colors.border,
          borderWidth: 1,
          padding: 14,
          boxShadow: shadows.floating,
        },
        titleStyle: {
          color: colors.foreground,
          fontFamily: FONT_FAMILIES.bold,
          fontWeight: 'normal',
        },
        descriptionStyle: { color: colors['muted-foreground'], fontFamily: FONT_FAMILIES.medium },
      }}
    />
  );
}

/** Moves the toasts into the surrounding modal while it is open. */
export function ModalToastHost(): ReactNode {
  const modalId = useId();

  useEffect(() => {
    useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => {
      useModalStore.setState(({ modalIds }) => ({
        modalIds: modalIds.filter((id) => id !== modalId),
      }));
    };
  }, [modalId]);

  return <ToastHost modalId={modalId} />;
}
