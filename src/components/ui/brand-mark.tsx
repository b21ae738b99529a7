import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactNode } from 'react';

import { GradientCard } from './card';
import { Icon } from './icon';

/** The app's logo: a ticked logbook on the gradient. */
export function BrandMark({ size = 'regular' }: { size?: 'regular' | 'small' }): ReactNode {
  const isSmall = size === 'small';
  return (
    <GradientCard
      className={`items-center justify-center p-0 ${isSmall ? 'h-14 w-14' : 'h-[68px] w-[68px]'}`}
    >
      <Icon icon={BookCheck} tone="white" size={isSmall ? 28 : 34} />
    </GradientCard>
  );
}
