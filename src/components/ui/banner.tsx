import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { mergeClassNames } from '@/lib/class-names';
import { TINT_CLASS_NAMES, type Tone } from '@/lib/theme/tones';

import { Button, type Action } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  className?: string;
}

/** A tinted notice with an optional action. Screen readers announce a destructive one. */
export function Banner({
  message,
  tone = 'primary',
  icon,
  action,
  className,
}: BannerProps): ReactNode {
  const isAlert = tone === 'destructive';
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      className={mergeClassNames(
        'min-h-11 flex-row items-center gap-2.5 rounded-field px-3',
        TINT_CLASS_NAMES[tone],
        className,
      )}
    >
      <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} tone={tone} size={18} />
      <Text
        role={isAlert ? 'alert' : undefined}
        aria-live="polite"
        variant="label"
        tone={tone}
        className="flex-1 py-2.5 font-semibold"
      >
        {message}
      </Text>
      {action && (
        <Button {...action} variant="link" tone={tone} className="max-w-[40%] justify-end" />
      )}
    </View>
  );
}
