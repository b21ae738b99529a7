import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { useHasOpenModal } from '@/hooks/use-modal-stack';
import { useThemeColors, useThemeName, useThemeShadows } from '@/hooks/use-theme';
import { FONT_FAMILIES } from '@/lib/theme/tokens';

import { Icon } from './icon';

const HEADER_CLEARANCE = 68;

// In a browser Reanimated supports only its predefined animations.
const ANIMATION = { enter: FadeInUp.duration(180), exit: FadeOut.duration(150) };

const ICONS = {
  success: <Icon icon={CircleCheck} tone="inverse" />,
  error: <Icon icon={CircleAlert} tone="inverse" />,
  info: <Icon icon={Info} tone="inverse" />,
};

const styles = StyleSheet.create({
  wrapper: { width: '100%', maxWidth: 460, pointerEvents: 'none' },
});

function ToastWrapper({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.wrapper}>{children}</View>;
}

/** Draws toasts below the screen's header. Taps pass through them. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const themeName = useThemeName();
  const colors = useThemeColors();
  const shadows = useThemeShadows();
  const textColor = colors['primary-foreground'];
  return (
    <Toaster
      theme={themeName}
      position="top-center"
      offset={insets.top + HEADER_CLEARANCE}
      duration={3000}
      visibleToasts={1}
      icons={ICONS}
      animation={ANIMATION}
      ToastWrapper={ToastWrapper}
      toastOptions={{
        style: { padding: 14, boxShadow: shadows.floating },
        success: { backgroundColor: colors.success },
        error: { backgroundColor: colors.destructive },
        info: { backgroundColor: colors.foreground },
        titleStyle: { color: textColor, fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
        descriptionStyle: { color: textColor, fontFamily: FONT_FAMILIES.medium },
      }}
    />
  );
}

/** Draws toasts unless a modal covers the root view. The topmost modal then draws them. */
export function RootToastHost(): ReactNode {
  return useHasOpenModal() ? null : <ToastHost />;
}
