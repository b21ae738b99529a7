import { use, type ReactNode } from 'react';

import { FormScrollView } from '@/components/ui/form-scroll-view';
import { mergeClassNames } from '@/lib/class-names';

import { BodyInsetsContext } from './screen-frame';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

// Leaves room below the caret for the rest of the field and its error.
const CARET_CLEARANCE = 56;

export interface ScrollBodyProps {
  onRefresh?: RefreshHandler;
  contentClassName?: string;
  children: ReactNode;
}

/** The scrolling, keyboard-aware body of a screen. Children are 12 points apart. */
export function ScrollBody({ onRefresh, contentClassName, children }: ScrollBodyProps): ReactNode {
  const { paddingBottom, footerHeight } = use(BodyInsetsContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FormScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      contentClassName={mergeClassNames(
        'w-full max-w-content grow gap-3 self-center px-4 pt-1.5',
        contentClassName,
      )}
    >
      {children}
    </FormScrollView>
  );
}
