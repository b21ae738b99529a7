import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';
import {
  CONTENT_COLOR_NAMES,
  FILL_CLASS_NAMES,
  TINT_CLASS_NAMES,
  type ContentTone,
  type Tone,
} from '@/lib/theme/tones';

interface IconProps {
  icon: LucideIcon;
  tone?: ContentTone;
  size?: number;
}

/** A decorative Lucide icon in a theme colour. Screen readers skip it. */
export const Icon = memo(function Icon({
  icon: Glyph,
  tone = 'default',
  size = 20,
}: IconProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[CONTENT_COLOR_NAMES[tone]]} />
    </View>
  );
});

const TILE_SIZES = {
  small: { className: 'h-[30px] w-[30px] rounded-[10px]', iconSize: 16 },
  medium: { className: 'h-[38px] w-[38px] rounded-xl', iconSize: 19 },
  large: { className: 'h-14 w-14 rounded-card', iconSize: 26 },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof TILE_SIZES;
  solid?: boolean;
}

/** An icon on a tinted or solid rounded square. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 'medium',
  solid,
}: IconTileProps): ReactNode {
  const { className, iconSize } = TILE_SIZES[size];
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center',
        className,
        solid ? FILL_CLASS_NAMES[tone] : TINT_CLASS_NAMES[tone],
      )}
    >
      <Icon icon={icon} tone={solid ? 'inverse' : tone} size={iconSize} />
    </View>
  );
}
