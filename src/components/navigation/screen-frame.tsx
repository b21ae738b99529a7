import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWideLayout } from '@/hooks/use-wide-layout';

import { TabBarClearanceContext } from './layout-context';

// A browser has no status bar, whose inset separates a header from the top edge.
const MIN_TOP_PADDING = { phone: 4, wide: 12 };
const CONTENT_END_PADDING = 24;
const FLOATING_BUTTON_MARGIN = 14;
const FLOATING_BUTTON_CLEARANCE = 64;

/** The space that a screen's body leaves for the controls drawn over and below it. */
export const BodyInsetsContext = createContext({ paddingBottom: 0, footerHeight: 0 });

export interface ScreenControls {
  /** Actions that stay at the bottom, above the keyboard. Children are stacked in a column. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}

interface ScreenFrameProps extends ScreenControls {
  header?: ReactNode;
  children: ReactNode;
}

/** Lays out a screen's header, body, floating button and footer inside the safe area. */
export function ScreenFrame({
  header,
  footer,
  floatingButton,
  children,
}: ScreenFrameProps): ReactNode {
  'use memo';
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top, MIN_TOP_PADDING[useWideLayout() ? 'wide' : 'phone']);
  const bottomInset = insets.bottom + use(TabBarClearanceContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const bodyBottomInset = footer ? 0 : bottomInset;
  const bodyInsets = {
    paddingBottom:
      bodyBottomInset + CONTENT_END_PADDING + (floatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
    footerHeight: footer ? footerHeight : 0,
  };

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header}
      <View className="flex-1">
        <BodyInsetsContext value={bodyInsets}>{children}</BodyInsetsContext>
        {floatingButton ? (
          <View
            className="absolute w-full max-w-content items-end self-center px-4"
            pointerEvents="box-none"
            style={{ bottom: bodyBottomInset + FLOATING_BUTTON_MARGIN }}
          >
            {floatingButton}
          </View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="border-t border-border bg-background"
            style={{ paddingBottom: bottomInset }}
          >
            <View
              className="w-full max-w-content gap-2.5 self-center px-4 py-3"
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
