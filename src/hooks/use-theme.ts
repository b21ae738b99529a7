import { createContext, use } from 'react';

import {
  COLORS,
  SHADOWS,
  type ThemeColors,
  type ThemeName,
  type ThemeShadows,
} from '@/lib/theme/tokens';

export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

/** Returns the current colours, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return COLORS[useThemeName()];
}

/** Returns the current values for the `boxShadow` style. */
export function useThemeShadows(): ThemeShadows {
  return SHADOWS[useThemeName()];
}
