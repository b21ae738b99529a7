import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import {
  COLORS,
  FONT_FAMILIES,
  MAX_CONTENT_WIDTH,
  parseChannels,
  type ThemeColors,
} from './src/lib/theme/tokens';

function createVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--${name}`, parseChannels(color).join(' ')]),
  );
}

export default {
  content: { relative: true, files: ['./{src,dev}/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  safelist: ['dark'],
  // By default every element gets about 50 variables, which slows a browser's style calculation.
  experimental: { optimizeUniversalDefaults: true },
  // Android needs one font family per weight, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(COLORS.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      fontFamily: FONT_FAMILIES,
      borderRadius: { card: '18px', field: '14px' },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px`, form: '460px' },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createVariables(COLORS.light),
        '.dark:root': createVariables(COLORS.dark),
      });
    }),
  ],
} satisfies Config;
