import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { useThemeStore } from '@/lib/theme/theme-store';
import { COLORS, type ThemeName } from '@/lib/theme/tokens';

/** Resolves the stored preference, applies it to the platform and returns the theme's name. */
export function useAppliedTheme(): ThemeName {
  const preference = useThemeStore((state) => state.preference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;

  useLayoutEffect(() => {
    if (Platform.OS === 'web') {
      // NativeWind's `colorScheme.set` has no effect until it has found its stylesheet.
      document.documentElement.classList.toggle('dark', themeName === 'dark');
    } else {
      Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    }
    void setBackgroundColorAsync(COLORS[themeName].background);
  }, [preference, themeName]);

  return themeName;
}
