import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/ui/brand-mark';
import { useWideLayout } from '@/hooks/use-wide-layout';

import { TabButtons } from './tab-buttons';

function SideRail(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="border-r border-border bg-card"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        alwaysBounceVertical={false}
        contentContainerClassName="items-center gap-5 px-2 py-5"
      >
        <BrandMark size="small" />
        <View role="tablist" aria-orientation="vertical" className="gap-1.5">
          <TabButtons buttonClassName="h-16 w-20 rounded-card" />
        </View>
      </ScrollView>
    </View>
  );
}

/** On a wide screen, puts the column of tabs beside `children`, pushed screens included. */
export function SideRailLayout({ children }: PropsWithChildren): ReactNode {
  const isWide = useWideLayout();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 flex-row">
      {isWide && <SideRail />}
      <View className="flex-1">
        <SafeAreaInsetsContext value={isWide ? { ...insets, left: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}
