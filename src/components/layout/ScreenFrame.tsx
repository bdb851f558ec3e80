import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Stack } from '@/components/ui/Stack';
import { useIsHeaderHidden } from '@/hooks/useIsHeaderHidden';
import { usePageTitle } from '@/hooks/usePageTitle';
import { palette, space } from '@/theme/tokens';

import { KeyboardSafeView } from './KeyboardSafeView';
import { OFFLINE_MESSAGE, OfflineBanner } from './OfflineBanner';
import { contentColumn } from './ScreenBody';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  /** Fixed below the body, and above the keyboard. */
  footer?: ReactNode;
  offlineMessage?: string;
  /** Usually a ScrollBody or a ListBody. */
  children: ReactNode;
}

export function ScreenFrame({
  footer,
  offlineMessage = OFFLINE_MESSAGE,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isHeaderHidden = useIsHeaderHidden();
  usePageTitle(headerProps.title);

  return (
    <KeyboardSafeView>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        {!isHeaderHidden && <ScreenHeader {...headerProps} />}
      </View>
      {!isHeaderHidden && <OfflineBanner message={offlineMessage} />}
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
  footer: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.divider },
  footerContent: { ...contentColumn, paddingVertical: space.md },
});
