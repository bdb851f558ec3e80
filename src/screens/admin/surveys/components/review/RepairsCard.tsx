import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RepairLineRecord } from '@/api';
import type { Column } from '@/components/table/columns';
import { Table } from '@/components/table/Table';
import { Card } from '@/components/ui/Card';
import { PriorityBadge } from '@/components/ui/DomainBadges';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TotalsTree } from '@/components/ui/TotalsTree';
import { formatPence } from '@/domain/formatting';
import { formatUnit } from '@/domain/labels';
import { space } from '@/theme/tokens';

import { EmptyCard } from './EmptyCard';
import { renderRecordPhotos } from './evidenceColumns';
import { RecordedCaption } from './RecordedCaption';
import { useReview } from '../../hooks/useReview';

/** The code moves above the description when the column is narrow. */
function RepairDescription({ line }: { line: RepairLineRecord }): ReactElement {
  const review = useReview();
  return (
    <Row wrap>
      <Text style={styles.code}>{line.code}</Text>
      <View style={styles.description}>
        <Text>{line.description}</Text>
        {line.notes !== '' && <Text variant="caption">{line.notes}</Text>}
        <RecordedCaption record={line} />
      </View>
      <View style={styles.photos}>{renderRecordPhotos(review, line)}</View>
    </Row>
  );
}

const COLUMNS: Column<RepairLineRecord>[] = [
  {
    title: 'Code and description',
    isPrimary: true,
    renderCell: (line) => <RepairDescription line={line} />,
  },
  {
    title: 'Priority',
    width: 84,
    renderCell: ({ priority }) => <PriorityBadge priority={priority} />,
  },
  {
    title: 'Quantity',
    width: 76,
    align: 'right',
    renderCell: ({ quantity, unit }) => `${quantity} ${formatUnit(unit)}`,
  },
  {
    title: 'Rate',
    width: 76,
    align: 'right',
    renderCell: ({ unitRatePence }) => formatPence(unitRatePence),
  },
  {
    title: 'Total',
    width: 96,
    align: 'right',
    renderCell: ({ lineTotalPence }) => <Text weight="bold">{formatPence(lineTotalPence)}</Text>,
  },
];

export function RepairsCard(): ReactElement {
  const { survey, rateSetName } = useReview();
  if (survey.repairLines.length === 0) {
    return <EmptyCard title="Repairs" />;
  }
  return (
    <Card isFlush title="Repairs" trailing={rateSetName}>
      <Table label="Repairs" columns={COLUMNS} items={survey.repairLines} getKey={({ id }) => id} />
      <View style={styles.totals}>
        <TotalsTree repairLines={survey.repairLines} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { minWidth: 64 },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  photos: { maxWidth: '100%' },
  totals: { padding: space.lg },
});
