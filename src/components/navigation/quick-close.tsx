import { useNavigation } from 'expo-router';
import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { runAfterNextFrame } from '@/lib/frames';
import { uncoveredScreenStore } from '@/lib/uncovered-screen';

interface NavigatorState {
  index?: number;
  routes: readonly { key?: string; state?: NavigatorState }[];
}

/** Returns the key of the screen that a navigator shows when its route `index` is active. */
function getScreenKey({ routes }: NavigatorState, index: number): string | undefined {
  const route = routes[index];
  return route?.state ? getScreenKey(route.state, route.state.index ?? 0) : route?.key;
}

/** Closes the screen. `navigateBack` removes it from the router's stack. */
export const QuickCloseContext = createContext((navigateBack: () => void) => navigateBack());

/**
 * Lets a pushed screen close without waiting for the router, whose renders take longer than those
 * of the screen below. A browser hides this one first; a phone has its native transition.
 */
export function QuickCloseScreen({ children }: PropsWithChildren): ReactNode {
  'use memo';
  const navigation = useNavigation();
  const [isHidden, setIsHidden] = useState(false);

  function closeScreen(navigateBack: () => void): void {
    const stack = navigation.getState();
    const routeKey = stack && getScreenKey(stack, stack.index - 1);
    if (Platform.OS !== 'web' || !routeKey) return navigateBack();
    setIsHidden(true);
    uncoveredScreenStore.setState({ routeKey });
    runAfterNextFrame(navigateBack);
  }

  return (
    // global.css keeps the screen below this id drawn.
    <View
      id="quick-close"
      className="flex-1 web:will-change-[opacity]"
      style={isHidden && { opacity: 0 }}
    >
      <QuickCloseContext value={closeScreen}>{children}</QuickCloseContext>
      {/* A tap on a hidden button would navigate a second time. */}
      {isHidden && <View className="absolute inset-0" />}
    </View>
  );
}
