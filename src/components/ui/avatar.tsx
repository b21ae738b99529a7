import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';
import { TINT_CLASS_NAMES, type Tone } from '@/lib/theme/tones';

import { Text } from './text';

const HONORIFIC_PATTERN = /^(dr|prof|mr|mrs|ms)$/i;

function getInitials(name: string): string {
  const letters = name
    .split(/[\s.()]+/)
    .filter((word) => word !== '' && !HONORIFIC_PATTERN.test(word))
    .map((word) => Array.from(word)[0]);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: 'medium' | 'large';
}

/** The initials of a person's first and last name, without titles such as "Dr.". */
export function Avatar({ name, tone = 'primary', size = 'medium' }: AvatarProps): ReactNode {
  const isLarge = size === 'large';
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center rounded-full',
        isLarge ? 'h-16 w-16' : 'h-[38px] w-[38px]',
        TINT_CLASS_NAMES[tone],
      )}
    >
      <Text
        variant={isLarge ? 'title' : 'label'}
        tone={tone}
        allowFontScaling={false}
        className="font-extrabold"
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
