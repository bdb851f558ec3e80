import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePageTitle } from '@/hooks/usePageTitle';
import { palette, space } from '@/theme/tokens';

import { KeyboardSafeView } from './KeyboardSafeView';
import { OfflineBanner } from './OfflineBanner';
import { contentColumn } from './ScreenBody';

export interface ScreenFrameProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  trailing?: ReactNode;
  /** Fixed below the body, and above the keyboard. */
  footer?: ReactNode;
  offlineMessage?: string;
  /** Usually a ScrollBody or a ListBody. */
  children: ReactNode;
}

export function ScreenFrame({
  title,
  subtitle,
  onBack,
  trailing,
  footer,
  offlineMessage = 'Offline. Your work is saved on this phone.',
  children,
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  usePageTitle(title);

  return (
    <KeyboardSafeView>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Row gap="xs" style={[styles.headerRow, onBack && styles.headerRowWithBack]}>
          {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
          <View style={styles.fill}>
            <Text role="heading" aria-level={1} variant="title">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text tone="neutral" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {trailing}
        </Row>
      </View>
      <OfflineBanner message={offlineMessage} />
      <View style={styles.fill}>{children}</View>
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: insets.bottom }]}>
        {Boolean(footer) && (
          <Stack gap="sm" style={styles.footerContent}>
            {footer}
          </Stack>
        )}
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    backgroundColor: palette.surface,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  headerRow: { minHeight: 64, paddingHorizontal: space.lg, paddingVertical: space.sm },
  headerRowWithBack: { paddingLeft: space.xs },
  footer: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.divider },
  footerContent: { ...contentColumn, paddingVertical: space.md },
});
