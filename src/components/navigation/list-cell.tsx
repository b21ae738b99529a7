import type { ReactNode, Ref } from 'react';
import { View, type ViewInstance, type ViewProps } from 'react-native';

interface ListCellProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  ref: Ref<ViewInstance>;
  style: { top: number; width?: number };
}

/** A FlashList cell that a browser moves without laying it out or painting it again. */
export function ListCell({ ref, style, onLayout, children }: ListCellProps): ReactNode {
  const position = { width: style.width, transform: `translateY(${style.top}px)` };
  return (
    <View ref={ref} onLayout={onLayout} className="absolute" style={position}>
      {children}
    </View>
  );
}
