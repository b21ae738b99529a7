import { useIsFocused } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWideLayout } from '@/hooks/use-wide-layout';

import { TabBarClearanceContext } from './layout-context';
import { FloatingTabBar, SideRail, TAB_BAR_CLEARANCE, TabButton, type TabItem } from './tab-bar';

interface RoleTabsProps {
  tabs: readonly TabItem[];
}

function RoleTabBar({
  tabs,
  state,
  emitter,
  navigateToTab,
}: RoleTabsProps & BottomTabBarProps): ReactNode {
  const isWide = useWideLayout();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  const buttons = tabs.map((tab) => {
    const route = state.routes.find(({ name }) => name === tab.name);
    if (!route) return null;
    const isSelected = route === state.routes[state.index];
    const selectTab = (): void => {
      const event = emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected && !event.defaultPrevented) navigateToTab(route.key);
    };
    return <TabButton key={tab.name} tab={tab} selected={isSelected} onPress={selectTab} />;
  });

  if (isWide) return <SideRail>{buttons}</SideRail>;
  return isKeyboardVisible ? null : <FloatingTabBar>{buttons}</FloatingTabBar>;
}

function TabScene({ children }: PropsWithChildren): ReactNode {
  const isWide = useWideLayout();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  return (
    // The side rail already covers the left inset.
    <SafeAreaInsetsContext value={isWide ? { ...insets, left: 0 } : insets}>
      <TabBarClearanceContext value={isWide ? 0 : TAB_BAR_CLEARANCE}>
        {/* A browser keeps a covered tab's controls in the focus order unless they are invisible. */}
        <View className={isFocused ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>
      </TabBarClearanceContext>
    </SafeAreaInsetsContext>
  );
}

/** The tab layout of every role: a floating bar on a phone and a side rail on a wide screen. */
export function RoleTabs({ tabs }: RoleTabsProps): ReactNode {
  const isWide = useWideLayout();
  return (
    <Tabs
      // Android's Back goes to the first tab; a browser's goes to the previous page.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={(props) => <RoleTabBar {...props} tabs={tabs} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {tabs.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
