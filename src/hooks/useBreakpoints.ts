import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@/theme/tokens';

interface Breakpoints {
  isPhone: boolean;
  hasSideRail: boolean;
  /** There is room for two columns beside the side rail. */
  isWide: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width } = useWindowDimensions();
  return {
    isPhone: width < breakpoints.tablet,
    hasSideRail: width >= breakpoints.sideRail,
    isWide: width >= breakpoints.wide,
  };
}
