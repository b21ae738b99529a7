import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge, formatBadgeCount } from '@/components/ui/badge';
import { BrandMark } from '@/components/ui/brand-mark';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useThemeColors, useThemeName, useThemeShadows } from '@/hooks/use-theme';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { mergeClassNames } from '@/lib/class-names';

const TAB_BAR_HEIGHT = 64;
const TAB_BAR_MARGIN = 10;

export const TAB_BAR_CLEARANCE = TAB_BAR_HEIGHT + TAB_BAR_MARGIN;

export interface TabItem {
  /** The route's file name within the tab layout's directory. */
  name: string;
  title: string;
  icon: LucideIcon;
  badge?: number;
}

interface TabButtonProps {
  tab: TabItem;
  selected: boolean;
  onPress: () => void;
}

/** One destination of the floating bar or the side rail. */
export function TabButton({
  tab: { title, icon, badge = 0 },
  selected,
  onPress,
}: TabButtonProps): ReactNode {
  const isWide = useWideLayout();
  const tone = selected ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={badge > 0 ? `${title}, ${formatBadgeCount(badge)} waiting` : title}
      aria-selected={selected}
      onPress={onPress}
      className={mergeClassNames(
        'items-center justify-center gap-0.5 active:opacity-60',
        isWide ? 'h-16 w-20 rounded-card' : 'min-w-14 shrink grow rounded-[26px] px-1',
        selected ? 'bg-primary-tint' : 'bg-transparent',
      )}
    >
      <Icon icon={icon} tone={tone} size={22} />
      <Text
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className="font-bold text-[11px] leading-[15px]"
      >
        {title}
      </Text>
      <CountBadge count={badge} className="absolute left-1/2 top-0.5 ml-1.5" />
    </Pressable>
  );
}

/** Fades the content out behind the bar, so that no cut-off text shows around and below it. */
function TabBarScrim(): ReactNode {
  const { background } = useThemeColors();
  const height = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE + TAB_BAR_MARGIN;
  return (
    <View className="absolute inset-x-0 bottom-0" style={{ height, pointerEvents: 'none' }}>
      <LinearGradient
        colors={[`${background}00`, background]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** The pill that floats over the bottom of a phone's screen. */
export function FloatingTabBar({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const themeName = useThemeName();
  const shadows = useThemeShadows();
  return (
    <>
      <TabBarScrim />
      <View
        className="absolute rounded-full"
        style={{
          left: insets.left + 14,
          right: insets.right + 14,
          bottom: insets.bottom + TAB_BAR_MARGIN,
          height: TAB_BAR_HEIGHT,
          boxShadow: shadows.floating,
        }}
      >
        <View className="flex-1 overflow-hidden rounded-full border border-border">
          {Platform.OS === 'ios' && (
            <BlurView tint={themeName} intensity={80} style={StyleSheet.absoluteFill} />
          )}
          {/* Only iOS blurs enough to hide the text behind the bar, so it is opaque elsewhere. */}
          <View role="tablist" className="ios:bg-card/90 flex-1 flex-row bg-card p-[5px]">
            {children}
          </View>
        </View>
      </View>
    </>
  );
}

/** The column of destinations at the left edge of a wide screen. */
export function SideRail({ children }: PropsWithChildren): ReactNode {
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
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
