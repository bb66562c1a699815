import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_MEDIUM_WIDTH = 600;
const MIN_WIDE_WIDTH = 905;
const MAX_REGULAR_FONT_SCALE = 1.3;

interface Layout {
  isNarrow: boolean;
  isMedium: boolean;
  isWide: boolean;
  isLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < MIN_REGULAR_WIDTH,
    isMedium: width >= MIN_MEDIUM_WIDTH,
    isWide: width >= MIN_WIDE_WIDTH,
    isLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
