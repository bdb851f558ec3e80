import type { ReactElement } from 'react';

import type { NoAccessVisitRecord } from '@/api';
import { Table } from '@/components/table/Table';
import { Card } from '@/components/ui/Card';
import { formatCount } from '@/domain/formatting';
import { NO_ACCESS_REASON_LABELS } from '@/domain/labels';

import { buildEvidenceColumns } from './evidenceColumns';
import { useReview } from '../../hooks/useReview';

export function NoAccessVisitsCard(): ReactElement | null {
  const review = useReview();
  const { noAccessVisits } = review.survey;
  if (noAccessVisits.length === 0) {
    return null;
  }
  return (
    <Card isFlush title="No-access visits" trailing={formatCount(noAccessVisits.length, 'attempt')}>
      <Table
        label="No-access visits"
        columns={[
          { title: 'Reason', renderCell: ({ reason }) => NO_ACCESS_REASON_LABELS[reason] },
          ...buildEvidenceColumns(review, (visit: NoAccessVisitRecord) => visit),
        ]}
        items={noAccessVisits}
        getKey={({ id }) => id}
      />
    </Card>
  );
}
