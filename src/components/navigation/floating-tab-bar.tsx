import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors, useThemeName, useThemeShadows } from '@/hooks/use-theme';

import { TabButtons } from './tab-buttons';

const TAB_BAR_HEIGHT = 64;
const TAB_BAR_MARGIN = 10;

export const TAB_BAR_CLEARANCE = TAB_BAR_HEIGHT + TAB_BAR_MARGIN;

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
export const FloatingTabBar = memo(function FloatingTabBar(): ReactNode {
  const insets = useSafeAreaInsets();
  const themeName = useThemeName();
  const shadows = useThemeShadows();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) return null;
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
            <TabButtons buttonClassName="min-w-14 shrink grow rounded-[26px] px-1" />
          </View>
        </View>
      </View>
    </>
  );
});
