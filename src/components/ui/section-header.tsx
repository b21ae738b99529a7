import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { Button, type Action } from './button';
import { Text } from './text';

interface HeadingProps {
  title: string;
  className?: string;
}

/** The title of a section, with an optional link at its end. */
export function SectionHeader({
  title,
  action,
  className,
}: HeadingProps & { action?: Action }): ReactNode {
  return (
    <View
      className={mergeClassNames('-mb-2.5 -mt-1.5 min-h-11 flex-row items-center gap-3', className)}
    >
      <Text role="heading" aria-level={2} variant="section" className="flex-1">
        {title}
      </Text>
      {action && <Button {...action} variant="link" className="max-w-[50%] justify-end" />}
    </View>
  );
}

/** The small uppercase label above a group of rows. */
export function GroupLabel({ title, className }: HeadingProps): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="caption"
      className={mergeClassNames('font-bold uppercase tracking-[0.5px]', className)}
    >
      {title}
    </Text>
  );
}
