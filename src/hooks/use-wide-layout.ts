import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 768;

/** Returns whether the window has room for the side rail and for a list beside its detail. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
