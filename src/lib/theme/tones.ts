import type { ThemeColors } from './tokens';

/** The meaning of a colour. Badges, banners, tiles and progress bars take one. */
export type Tone = 'muted' | 'primary' | 'success' | 'warning' | 'destructive' | 'academic';

/** The colour of text or an icon. `inverse` is for solid fills and `white` for the gradient. */
export type ContentTone = Tone | 'default' | 'inverse' | 'white' | 'navy';

export const CONTENT_COLOR_NAMES: Record<ContentTone, keyof ThemeColors> = {
  default: 'foreground',
  inverse: 'primary-foreground',
  white: 'white',
  navy: 'navy',
  muted: 'muted-foreground',
  primary: 'primary',
  success: 'success',
  warning: 'warning',
  destructive: 'destructive',
  academic: 'academic',
};

// Tailwind generates only the class names that appear in full in the source.
export const TEXT_CLASS_NAMES: Record<ContentTone, string> = {
  default: 'text-foreground',
  inverse: 'text-primary-foreground',
  white: 'text-white',
  navy: 'text-navy',
  muted: 'text-muted-foreground',
  primary: 'text-primary',
  success: 'text-success',
  warning: 'text-warning',
  destructive: 'text-destructive',
  academic: 'text-academic',
};

export const FILL_CLASS_NAMES: Record<Tone, string> = {
  muted: 'bg-muted-foreground',
  primary: 'bg-primary',
  success: 'bg-success',
  warning: 'bg-warning',
  destructive: 'bg-destructive',
  academic: 'bg-academic',
};

export const TINT_CLASS_NAMES: Record<Tone, string> = {
  muted: 'bg-muted-tint',
  primary: 'bg-primary-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  destructive: 'bg-destructive-tint',
  academic: 'bg-academic-tint',
};
