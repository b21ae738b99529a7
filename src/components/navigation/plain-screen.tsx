import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/class-names';

import { ScreenFrame, type ScreenControls } from './screen-frame';
import { ScrollBody, type ScrollBodyProps } from './scroll-body';

type PlainScreenProps = ScrollBodyProps & Pick<ScreenControls, 'footer'>;

/** A narrow, keyboard-aware screen without a header, such as sign-in. */
export function PlainScreen({
  footer,
  onRefresh,
  contentClassName,
  children,
}: PlainScreenProps): ReactNode {
  return (
    <ScreenFrame footer={footer}>
      <ScrollBody onRefresh={onRefresh}>
        <View
          className={mergeClassNames('w-full max-w-form grow gap-3 self-center', contentClassName)}
        >
          {children}
        </View>
      </ScrollBody>
    </ScreenFrame>
  );
}
