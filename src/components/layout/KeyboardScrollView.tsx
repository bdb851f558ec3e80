import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput } from 'react-native';

import { space } from '@/theme/tokens';

// Leaves room for a field's error message.
const FIELD_CLEARANCE = space.xxxl;

export interface KeyboardScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolls its focused input back into view when the keyboard shrinks the viewport. */
export function KeyboardScrollView({
  ref,
  onScroll,
  onLayout,
  ...scrollProps
}: KeyboardScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const containsFocus = useRef(false);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  const revealFocusedInput = useCallback(() => {
    if (!Keyboard.isVisible() || !containsFocus.current) {
      return;
    }
    const viewport = scrollRef.current?.getNativeScrollRef();
    viewport?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_x, top, _width, height) => {
        const overflow = top + height + FIELD_CLEARANCE - (viewportTop + viewportHeight);
        if (overflow > 0) {
          scrollRef.current?.scrollTo({ y: scrollOffset.current + overflow });
        }
      });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollProps}
      ref={scrollRef}
      onFocus={(event) => {
        // A dialog's focus events would otherwise scroll the page behind it.
        event.stopPropagation();
        containsFocus.current = true;
        revealFocusedInput();
      }}
      onBlur={() => {
        containsFocus.current = false;
      }}
      onScroll={(event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={(event) => {
        revealFocusedInput();
        onLayout?.(event);
      }}
    />
  );
}
