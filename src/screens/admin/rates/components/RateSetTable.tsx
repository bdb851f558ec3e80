import { type ReactElement, useState } from 'react';

import type { RateSetSummary } from '@/api';
import type { Column } from '@/components/table/columns';
import { Pagination } from '@/components/table/Pagination';
import { Table } from '@/components/table/Table';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { formatDate, formatInteger } from '@/domain/formatting';

import { RateSetBadge } from './RateSetBadge';
import { RATE_SET_PAGE_SIZE, useRateSets } from '../hooks/useRateSets';

const COLUMNS: Column<RateSetSummary>[] = [
  { title: 'Name', flex: 2, renderCell: (rateSet) => rateSet.name },
  { title: 'Status', renderCell: (rateSet) => <RateSetBadge rateSet={rateSet} /> },
  { title: 'Imported', renderCell: (rateSet) => formatDate(rateSet.importedAt) },
  {
    title: 'Activated',
    isTableOnly: true,
    renderCell: ({ activatedAt }) => activatedAt && formatDate(activatedAt),
  },
  {
    title: 'Rates',
    width: 64,
    isTableOnly: true,
    align: 'right',
    renderCell: (rateSet) => formatInteger(rateSet.itemCount),
  },
];

export function RateSetTable({ onOpen }: { onOpen: (rateSetId: string) => void }): ReactElement {
  const [page, setPage] = useState(1);
  const query = useRateSets(page);

  return (
    <QueryView query={query} skeleton={<RowsSkeleton rowCount={2} />}>
      {({ items, totalCount }) => (
        <Card isFlush title="Rate sets">
          <Table
            label="Rate sets"
            columns={COLUMNS}
            items={items}
            getKey={(rateSet) => rateSet.id}
            onRowPress={(rateSet) => onOpen(rateSet.id)}
          />
          {items.length < totalCount && (
            <Pagination
              page={page}
              pageSize={RATE_SET_PAGE_SIZE}
              totalCount={totalCount}
              onPageChange={setPage}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}
