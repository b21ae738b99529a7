import '@/global.css';

import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppliedTheme } from '@/hooks/use-applied-theme';
import { ThemeNameContext } from '@/hooks/use-theme';
import { COLORS, FONT_FAMILIES, type ThemeName } from '@/lib/theme/tokens';

import { RootToastHost } from './toast-host';

const FONTS = {
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.semibold]: PlusJakartaSans_600SemiBold,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILIES.extrabold]: PlusJakartaSans_800ExtraBold,
};

void SplashScreen.preventAutoHideAsync();

function createNavigationTheme(themeName: ThemeName): Theme {
  const { primary, background, card, border, foreground, destructive } = COLORS[themeName];
  return {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: { primary, background, card, border, text: foreground, notification: destructive },
  };
}

/** Loads the fonts and provides the theme, gestures, safe area, keyboard and toasts. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const themeName = useAppliedTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(themeName), [themeName]);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the app is still usable with the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeNameContext value={themeName}>
            <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
            <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
            <RootToastHost />
          </ThemeNameContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
