import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '@/theme/tokens';

/** Ends above the keyboard. Edge-to-edge Android does not resize the window, so it pads too. */
export function KeyboardSafeView({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const containerRef = useRef<View>(null);
  const [windowOffset, setWindowOffset] = useState(0);

  return (
    <View
      ref={containerRef}
      role="main"
      onLayout={() =>
        containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
          setWindowOffset(pageY),
        )
      }
      style={[styles.container, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the padding that the children keep for the bottom inset.
        keyboardVerticalOffset={windowOffset - insets.bottom}
        style={styles.container}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, backgroundColor: palette.page } });
