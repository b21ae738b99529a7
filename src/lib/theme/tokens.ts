/** The design tokens. Both tailwind.config.ts and the theme hooks read them from here. */

export type ThemeName = 'light' | 'dark';

export const MAX_CONTENT_WIDTH = 760;

export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
};

const BRAND_COLORS = { white: '#FFFFFF', navy: '#0C2C66', cobalt: '#145BCC', scrim: '#020812' };

const LIGHT_PALETTE = {
  background: '#E9EFF7',
  card: '#F7FAFE',
  input: '#DFE8F4',
  popover: '#FFFFFF',
  border: '#D2DDEC',
  foreground: '#0A1B36',
  'muted-foreground': '#4E5D76',
  primary: '#145BCC',
  'primary-foreground': '#FFFFFF',
  success: '#0B6E3E',
  warning: '#8F4C00',
  destructive: '#B52424',
  academic: '#6438C8',
};

type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  background: '#081627',
  card: '#10283F',
  input: '#0A1E33',
  popover: '#153450',
  border: '#21405E',
  foreground: '#E2ECF8',
  'muted-foreground': '#A3B8D0',
  primary: '#63AEFF',
  'primary-foreground': '#06162A',
  success: '#4AD6A0',
  warning: '#F8C14B',
  destructive: '#FF9191',
  academic: '#BBA6FF',
};

const TINT_OPACITY = 0.12;

/** Returns the red, green and blue channels (0–255) of a `#RRGGBB` colour. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** A tint is opaque, so that text on it has the same contrast on every surface. */
function mixTint(color: string, surfaceColor: string): string {
  const surfaceChannels = parseChannels(surfaceColor);
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(channel * TINT_OPACITY + (surfaceChannels[index] ?? 0) * (1 - TINT_OPACITY)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

function createColors(palette: Palette) {
  return {
    ...BRAND_COLORS,
    ...palette,
    'muted-tint': mixTint(palette['muted-foreground'], palette.card),
    'primary-tint': mixTint(palette.primary, palette.card),
    'success-tint': mixTint(palette.success, palette.card),
    'warning-tint': mixTint(palette.warning, palette.card),
    'destructive-tint': mixTint(palette.destructive, palette.card),
    'academic-tint': mixTint(palette.academic, palette.card),
  };
}

export const COLORS = { light: createColors(LIGHT_PALETTE), dark: createColors(DARK_PALETTE) };

export type ThemeColors = typeof COLORS.light;

/** Values for the `boxShadow` style. NativeWind turns shadow classes into Android elevation. */
export const SHADOWS = {
  light: {
    card: '5px 6px 14px rgba(150,174,208,0.38), -4px -4px 10px rgba(255,255,255,0.85)',
    inset: 'inset 2px 2px 5px rgba(150,174,208,0.4)',
    glow: '0px 8px 18px rgba(20,91,204,0.3)',
    floating: '0px 8px 24px rgba(10,27,54,0.18)',
  },
  dark: {
    card: '0px 6px 16px rgba(2,8,18,0.5)',
    inset: 'inset 2px 2px 5px rgba(2,8,18,0.35)',
    glow: '0px 8px 18px rgba(20,91,204,0.28)',
    floating: '0px 8px 24px rgba(2,8,18,0.6)',
  },
};

export type ThemeShadows = typeof SHADOWS.light;
