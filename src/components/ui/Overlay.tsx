import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { palette } from '@/theme/tokens';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for Escape and Android's back button. */
  onClose: () => void;
  onBackdropPress?: () => void;
  children: ReactNode;
}

/** A full-window modal layer. Unlike Paper's Portal, it traps focus and keeps React context. */
export function Overlay({ label, onClose, onBackdropPress, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // iOS cannot present a modal while another one is animating out.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <View
          style={[StyleSheet.absoluteFill, styles.backdrop]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onBackdropPress}
        />
        {children}
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ backdrop: { backgroundColor: palette.backdrop } });
