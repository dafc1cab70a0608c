import { useWindowDimensions } from 'react-native';
import { MAX_BAR_FONT_SCALE } from './typography';

/** Returns whether the font scale calls for stacked instead of side-by-side content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
}
