import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTopmostModal } from '@/hooks/use-modal-stack';
import { mergeClassNames } from '@/lib/class-names';

import { RevealFieldContext } from './form-scroll-view';
import { ToastHost } from './toast-host';

const ENTER_ANIMATION = {
  animationName: {
    from: { transform: [{ translateY: 48 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface ModalSurfaceProps {
  label: string;
  position: 'bottom' | 'center';
  maxWidth?: number;
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop and panel of Sheet and ConfirmDialog. Back, Escape and the backdrop close it. */
export function ModalSurface({
  label,
  position,
  maxWidth,
  onClose,
  children,
}: ModalSurfaceProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isTopmost = useTopmostModal();
  const isAtBottom = position === 'bottom';

  // On a phone, an input behind the modal would keep the focus and reopen the keyboard.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  return (
    // The modal has no native transition, because iOS presents nothing else while one runs.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      // Only a browser leaves a covered modal in the accessibility tree.
      aria-hidden={Platform.OS === 'web' && !isTopmost}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <View className="absolute inset-0 bg-scrim/60" />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={{ flex: 1 }}
        >
          <View
            className={mergeClassNames(
              'flex-1 items-center',
              isAtBottom ? 'justify-end' : 'justify-center px-5',
            )}
            style={{
              paddingTop: insets.top + 16,
              paddingBottom: isAtBottom ? 0 : insets.bottom + 16,
            }}
          >
            <Animated.View
              style={{
                width: '100%',
                maxWidth,
                flexShrink: 1,
                zIndex: 1,
                ...(isMotionReduced ? {} : ENTER_ANIMATION),
              }}
            >
              <View
                onAccessibilityEscape={onClose}
                className={mergeClassNames(
                  'shrink overflow-hidden bg-popover',
                  isAtBottom ? 'rounded-t-3xl' : 'rounded-3xl',
                )}
                style={{ paddingBottom: isAtBottom ? insets.bottom : 0 }}
              >
                <RevealFieldContext value={null}>{children}</RevealFieldContext>
              </View>
            </Animated.View>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              className="absolute inset-0 web:cursor-default"
            />
          </View>
        </KeyboardAvoidingView>
        {isTopmost && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}
