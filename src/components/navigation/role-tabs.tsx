import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useAccount } from '@/hooks/use-account';
import { useWideLayout } from '@/hooks/use-wide-layout';

import { FloatingTabBar, TAB_BAR_CLEARANCE } from './floating-tab-bar';
import { TabBarClearanceContext } from './layout-context';
import { ROLE_TABS } from './tabs';

/** The tabs of the user's role. On a wide screen the side rail replaces their floating bar. */
export function RoleTabs(): ReactNode {
  const tabs = ROLE_TABS[useAccount().role];
  const isWide = useWideLayout();
  return (
    <TabBarClearanceContext value={isWide ? 0 : TAB_BAR_CLEARANCE}>
      <Tabs
        // Android's Back goes to the first tab; a browser's goes to the previous page.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        tabBar={() => !isWide && <FloatingTabBar />}
        screenOptions={{ headerShown: false }}
      >
        {tabs.map(({ name, title }) => (
          <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
      </Tabs>
    </TabBarClearanceContext>
  );
}
