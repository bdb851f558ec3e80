import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { palette } from '@/theme/tokens';

/** Tells the enclosing Overlay, if there is one, whether another Overlay covers it. */
const SetCoveredContext = createContext<((isCovered: boolean) => void) | null>(null);

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for Escape, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  onBackdropPress?: () => void;
  isBackdropVisible?: boolean;
  children: ReactNode;
}

/** A full-window modal layer. Unlike Paper's Portal, it traps focus and keeps React context. */
export function Overlay({
  label,
  onClose,
  onBackdropPress,
  isBackdropVisible = true,
  children,
}: OverlayProps): ReactElement {
  const setParentCovered = use(SetCoveredContext);
  const [isCovered, setIsCovered] = useState(false);
  const isNested = setParentCovered !== null;

  useLayoutEffect(() => {
    setParentCovered?.(true);
    return () => setParentCovered?.(false);
  }, [setParentCovered]);

  // A KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  const content = (
    <SafeAreaProvider>
      <View
        style={[StyleSheet.absoluteFill, isBackdropVisible && styles.backdrop]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onBackdropPress}
      />
      <View collapsable={false} onAccessibilityEscape={onClose} style={styles.content}>
        <SetCoveredContext value={setIsCovered}>{children}</SetCoveredContext>
      </View>
    </SafeAreaProvider>
  );

  // When two nested Modals unmount together, UIKit can dismiss only the inner view controller.
  if (isNested && Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // react-native-web removes a covered Modal's dialog role, but leaves its content exposed.
      aria-hidden={Platform.OS === 'web' && isCovered}
      // iOS cannot present a modal while another one is animating out.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: palette.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
});
