import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { TINT_CLASS_NAMES, type Tone } from '@/lib/theme/tones';

import { Icon } from './icon';
import { Text } from './text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

/** A status or short fact on a tinted pill. */
export function Badge({ label, tone = 'muted', icon, className }: BadgeProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1 rounded-full px-[9px] py-1',
        TINT_CLASS_NAMES[tone],
        className,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.4} className="shrink font-bold">
        {label}
      </Text>
    </View>
  );
}

export function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** A count on the corner of an icon. Draws nothing for zero. */
export function CountBadge({ count, className }: { count: number; className?: string }): ReactNode {
  if (count <= 0) return null;
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'h-[18px] min-w-[18px] items-center justify-center rounded-full bg-destructive px-1',
        className,
      )}
    >
      <Text
        tone="inverse"
        allowFontScaling={false}
        className="font-bold text-[11px] leading-[14px]"
      >
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
