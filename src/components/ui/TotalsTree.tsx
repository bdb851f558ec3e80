import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RepairLineRecord } from '@/api';
import { formatPence } from '@/domain/formatting';
import { REPAIR_PRIORITY_LABELS } from '@/domain/labels';
import { useControlSize } from '@/hooks/useControlSize';
import { space, tones } from '@/theme/tokens';

import { Row, Stack } from './Stack';
import { Text } from './Text';

type PricedLine = Pick<RepairLineRecord, 'priority' | 'lineTotalPence'>;

function formatTotal(lines: PricedLine[]): string {
  return formatPence(lines.reduce((total, line) => total + line.lineTotalPence, 0));
}

export function TotalsTree({ repairLines }: { repairLines: PricedLine[] }): ReactElement {
  const { textVariant } = useControlSize();
  const groups = Object.entries(REPAIR_PRIORITY_LABELS)
    .map(([priority, label]) => ({
      label,
      lines: repairLines.filter((line) => line.priority === priority),
    }))
    .filter(({ lines }) => lines.length > 0);

  return (
    <Stack gap="sm">
      {groups.map(({ label, lines }) => (
        <Row key={label} wrap justify="space-between">
          <Text variant={textVariant}>{`${label} · ${lines.length}`}</Text>
          <Text variant={textVariant}>{formatTotal(lines)}</Text>
        </Row>
      ))}
      <Row wrap justify="space-between" style={groups.length > 0 && styles.total}>
        <Text variant={textVariant} weight="medium">
          Total, excluding VAT
        </Text>
        <Text variant="heading" weight="bold" tone="success">
          {formatTotal(repairLines)}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  total: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: tones.success.chart },
});
