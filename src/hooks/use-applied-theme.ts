import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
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
      // In a browser NativeWind sets the `dark` class only for an explicit scheme.
      colorScheme.set(themeName);
    } else {
      Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
    }
    void setBackgroundColorAsync(COLORS[themeName].background);
  }, [preference, themeName]);

  return themeName;
}
