import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useThemeShadows } from '@/hooks/use-theme';
import { mergeClassNames } from '@/lib/class-names';
import type { ContentTone } from '@/lib/theme/tones';

import { CountBadge } from './badge';
import { Icon } from './icon';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. Include `count` in it, because screen readers skip the badge. */
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain';
  tone?: ContentTone;
  count?: number;
  disabled?: boolean;
}

/** A 44-point button that shows only an icon, and a badge when `count` is above zero. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  tone,
  count = 0,
  disabled,
}: IconButtonProps): ReactNode {
  'use memo';
  const shadows = useThemeShadows();
  const isRaised = variant === 'raised';
  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        className={mergeClassNames(
          'h-11 w-11 items-center justify-center rounded-field active:opacity-60',
          isRaised && 'border border-border bg-card',
          disabled && 'opacity-45',
        )}
        style={isRaised ? { boxShadow: shadows.card } : undefined}
      >
        <Icon icon={icon} tone={tone} />
      </Pressable>
      <CountBadge count={count} className="pointer-events-none absolute -right-1 -top-1" />
    </View>
  );
}
