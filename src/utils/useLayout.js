import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme.js';

const LARGE_FONT_SCALE = 1.2;

/** `isCompact` is true on a small phone, where fixed bars shrink. `isWide` is true where two columns fit. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isCompact: width < sizes.compactBelow.width || height < sizes.compactBelow.height,
    isWide: width >= sizes.twoColumnsFrom,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
