import { useWindowDimensions } from 'react-native';

/** Above this system text size, dense rows stack their contents. */
export const MAX_COMPACT_FONT_SCALE = 1.2;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
