import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from './Stack';
import { Text } from './Text';
import { TextSlot } from './TextSlot';

interface DetailRowProps {
  label: string;
  children: ReactNode;
}

export function DetailRow({ label, children }: DetailRowProps): ReactElement {
  return (
    <Row align="flex-start">
      <Text tone="neutral" style={styles.label}>
        {label}
      </Text>
      <Stack flex={1} gap="none" align="flex-start">
        <Stack gap="none" style={styles.value}>
          <TextSlot weight="medium">{children}</TextSlot>
        </Stack>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: '38%', maxWidth: 160 },
  value: { maxWidth: '100%' },
});
