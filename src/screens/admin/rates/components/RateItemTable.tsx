import type { ReactElement } from 'react';

import type { RateItemSummary } from '@/api';
import type { Column } from '@/components/table/columns';
import { DataTable } from '@/components/table/DataTable';
import { FilterBar } from '@/components/table/FilterBar';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { NoMatchView } from '@/components/ui/StateViews';
import { formatPence } from '@/domain/formatting';
import { formatUnit } from '@/domain/labels';

import { useRateItems } from '../hooks/useRateItems';

export const RATE_DESCRIPTION_COLUMNS: Column<Omit<RateItemSummary, 'id'>>[] = [
  { title: 'Code', sortKey: 'code', renderCell: (item) => item.code },
  {
    title: 'Description',
    sortKey: 'description',
    flex: 3,
    isPrimary: true,
    renderCell: (item) => item.description,
  },
  { title: 'Unit', flex: 0.7, renderCell: (item) => formatUnit(item.unit) },
];

const COLUMNS: Column<RateItemSummary>[] = [
  ...RATE_DESCRIPTION_COLUMNS,
  {
    title: 'Rate',
    sortKey: 'ratePence',
    align: 'right',
    renderCell: (item) => formatPence(item.ratePence),
  },
];

export function RateItemTable({ rateSetId }: { rateSetId: string }): ReactElement {
  const { list, query } = useRateItems(rateSetId);

  return (
    <>
      <FilterBar searchLabel="Search by code or description" search={list.search} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ items, totalCount }) => (
          <DataTable
            label="Rates"
            columns={COLUMNS}
            items={items}
            totalCount={totalCount}
            getKey={(item) => item.id}
            sorting={list.sorting}
            paging={list.paging}
            emptyView={<NoMatchView searchText={list.search.value} onClear={list.clearFilters} />}
          />
        )}
      </QueryView>
    </>
  );
}
