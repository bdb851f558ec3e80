import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/theme/tokens';

const LARGE_FONT_SCALE = 1.5;

interface Breakpoints {
  isPhone: boolean;
  hasSideRail: boolean;
  /** There is room for two columns beside the side rail. */
  isWide: boolean;
  /** The system text size leaves no width for content beside a title. */
  hasLargeText: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width, fontScale } = useWindowDimensions();
  return {
    isPhone: width < breakpoints.tablet,
    hasSideRail: width >= breakpoints.sideRail,
    isWide: width >= breakpoints.wide,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
