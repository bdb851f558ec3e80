import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme/tokens';

export interface ChartSeries {
  label: string;
  color: string;
}

export function ChartLegend({ series }: { series: ChartSeries[] }): ReactElement {
  return (
    <Row wrap gap="md" style={styles.legend}>
      {series.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text tone="neutral">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1 },
  swatch: { width: space.md, height: space.md, borderRadius: 3 },
});
