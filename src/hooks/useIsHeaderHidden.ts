import { useWindowDimensions } from 'react-native';

import { useKeyboardHeight } from './useKeyboardHeight';

// A header, the offline banner, one field and a footer, at a font scale of 1.
const MIN_VISIBLE_HEIGHT = 320;

/** True while the keyboard leaves too little height for a header, in landscape or with large text. */
export function useIsHeaderHidden(): boolean {
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();

  return keyboardHeight > 0 && height - keyboardHeight < MIN_VISIBLE_HEIGHT * fontScale;
}
