import type { ReactElement } from 'react';

import type { RepairLineRecord } from '@/api';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatPence, joinDetails } from '@/domain/formatting';
import { formatUnit, REPAIR_PRIORITY_LABELS } from '@/domain/labels';

export function LinkedRepairsCard({
  repairLines,
}: {
  repairLines: RepairLineRecord[];
}): ReactElement | null {
  if (repairLines.length === 0) {
    return null;
  }
  return (
    <Card title="Linked repairs" trailing="Excluding VAT" isFlush>
      {repairLines.map((line) => (
        <ListRow
          key={line.id}
          title={line.description}
          subtitle={joinDetails(
            line.code,
            REPAIR_PRIORITY_LABELS[line.priority],
            `${line.quantity} ${formatUnit(line.unit)}`,
            line.location,
          )}
          trailing={<Text weight="bold">{formatPence(line.lineTotalPence)}</Text>}
        />
      ))}
    </Card>
  );
}
