import type { ReactElement } from 'react';

import type { DampFindingRecord } from '@/api';
import { CaptionedText } from '@/components/table/CaptionedText';
import type { Column } from '@/components/table/columns';
import { Table } from '@/components/table/Table';
import { Card } from '@/components/ui/Card';
import { SeverityBadge } from '@/components/ui/DomainBadges';
import { formatCount, joinDetails } from '@/domain/formatting';
import { DAMP_CAUSE_LABELS } from '@/domain/labels';

import { EmptyCard } from './EmptyCard';
import { buildEvidenceColumns } from './evidenceColumns';
import { useReview } from '../../hooks/useReview';

function renderRoom({ room, severity, cause }: DampFindingRecord): ReactElement {
  const caption = severity === 'none' ? '' : `Cause: ${DAMP_CAUSE_LABELS[cause].toLowerCase()}`;
  return (
    <CaptionedText weight="medium" caption={caption}>
      {room}
    </CaptionedText>
  );
}

function formatReadings({ areaM2, humidityPct }: DampFindingRecord): string {
  return [areaM2 !== null && `${areaM2} m²`, humidityPct !== null && `${humidityPct}% humidity`]
    .filter(Boolean)
    .join('\n');
}

const COLUMNS: Column<DampFindingRecord>[] = [
  { title: 'Room', flex: 1.25, renderCell: renderRoom },
  {
    title: 'Severity',
    width: 76,
    renderCell: ({ severity }) => <SeverityBadge severity={severity} />,
  },
  { title: 'Readings', width: 92, renderCell: formatReadings },
];

export function RoomsCard(): ReactElement {
  const review = useReview();
  const { dampFindings } = review.survey;
  if (dampFindings.length === 0) {
    return <EmptyCard title="Rooms" />;
  }

  const severeCount = dampFindings.filter(({ severity }) => severity === 'severe').length;
  return (
    <Card
      isFlush
      title="Rooms"
      trailing={joinDetails(
        formatCount(dampFindings.length, 'room'),
        severeCount > 0 && `${severeCount} severe`,
      )}
    >
      <Table
        label="Rooms"
        columns={[...COLUMNS, ...buildEvidenceColumns(review, (room: DampFindingRecord) => room)]}
        items={dampFindings}
        getKey={({ id }) => id}
      />
    </Card>
  );
}
