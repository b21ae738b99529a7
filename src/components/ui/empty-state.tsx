import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { TINT_CLASS_NAMES, type Tone } from '@/lib/theme/tones';

import { Button, type Action } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
  /** `plain` has no card, for use inside a sheet or another card. */
  variant?: 'card' | 'plain';
}

/** Says why there is no content and offers the next action. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'primary',
  variant = 'card',
}: EmptyStateProps): ReactNode {
  const Surface = variant === 'card' ? Card : View;
  const circleClassName = mergeClassNames('absolute rounded-full', TINT_CLASS_NAMES[tone]);
  return (
    <Surface className="items-center gap-3 px-6 py-7">
      <View className="h-[132px] w-[132px] items-center justify-center">
        <View className={mergeClassNames(circleClassName, 'h-full w-full opacity-50')} />
        <View className={mergeClassNames(circleClassName, 'h-[104px] w-[104px]')} />
        <Icon icon={icon} tone={tone} size={46} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="w-full max-w-sm text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="mt-2 w-full max-w-sm" />}
    </Surface>
  );
}
