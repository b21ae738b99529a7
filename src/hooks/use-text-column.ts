import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * Returns the style of a text column in a `flex-wrap` row. The row wraps when the column would get
 * less than `minWidth` times the font scale, so that large text does not break inside a word.
 */
export function useTextColumnStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexBasis: minWidth * Math.min(fontScale, 2), flexGrow: 1, flexShrink: 1 };
}
