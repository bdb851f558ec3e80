import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { KeyboardScrollView } from '@/components/layout/KeyboardScrollView';
import { useIsHeaderHidden } from '@/hooks/useIsHeaderHidden';
import { palette, radii, shadows, space } from '@/theme/tokens';

import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  actions: ReactNode;
  maxWidth?: number;
  children?: ReactNode;
}

/** Open while mounted. A backdrop press does not close it, so a stray tap loses no input. */
export function Dialog({
  title,
  subtitle,
  onClose,
  actions,
  maxWidth = 480,
  children,
}: DialogProps): ReactElement {
  const isHeaderHidden = useIsHeaderHidden();

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.viewport}>
          <View style={[styles.dialog, { maxWidth }]}>
            <View style={[styles.header, isHeaderHidden && styles.hidden]}>
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
              {subtitle !== undefined && <Text tone="neutral">{subtitle}</Text>}
            </View>
            <KeyboardScrollView style={styles.body} contentContainerStyle={styles.content}>
              {children}
            </KeyboardScrollView>
            <Row wrap justify="flex-end" style={styles.actions}>
              {actions}
            </Row>
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: shadows.overlay,
  },
  header: { padding: space.xl, paddingBottom: space.sm },
  hidden: { display: 'none' },
  body: { flexGrow: 0 },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.xs },
  actions: { padding: space.xl, paddingTop: space.lg },
});
