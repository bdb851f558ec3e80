import { Platform } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';

import { useBreakpoints } from './useBreakpoints';

interface ControlSize {
  height: number;
  textVariant: TextVariant;
}

const POINTER_SIZE: ControlSize = { height: 40, textVariant: 'body' };
const TOUCH_SIZE: ControlSize = { height: TOUCH_TARGET_SIZE, textVariant: 'bodyLarge' };

/** Controls are denser in a desktop browser than on a touch screen. */
export function useControlSize(): ControlSize {
  const { hasSideRail } = useBreakpoints();
  return Platform.OS === 'web' && hasSideRail ? POINTER_SIZE : TOUCH_SIZE;
}
