import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsConnected } from '@/hooks/useIsConnected';
import { palette, space } from '@/theme/tokens';

export const OFFLINE_MESSAGE = 'Offline. Your work is saved on this phone.';

export function OfflineBanner({ message }: { message: string }): ReactElement | null {
  if (useIsConnected()) {
    return null;
  }
  return (
    <Row role="status" style={styles.banner}>
      <Icon name="wifi-off" size={18} color={palette.inverseText} />
      <Text weight="medium" tone="inverse" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: palette.text },
  message: { flex: 1 },
});
