import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** Returns whether the system's text is so large that side-by-side content should be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
