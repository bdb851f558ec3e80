import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { listHazardCasesOptions } from '@/api/@tanstack/react-query.gen';
import { zListHazardCasesQuery } from '@/api/zod.gen';
import { buildOptions } from '@/components/forms/options';
import { FilterSelect } from '@/components/forms/SelectField';
import { AdminPage } from '@/components/layout/AdminPage';
import { DataTable } from '@/components/table/DataTable';
import { FilterBar } from '@/components/table/FilterBar';
import { useListParams } from '@/components/table/useListParams';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView, NoMatchView } from '@/components/ui/StateViews';
import { joinDetails } from '@/domain/formatting';
import { HAZARD_CASE_KIND_LABELS } from '@/domain/hazardCases';
import { useApiClient } from '@/hooks/useActiveSession';
import { formatListCount } from '@/screens/admin/countText';
import { ExportCsvButton } from '@/screens/admin/exports/components/ExportCsvButton';
import type { AdminStackParams } from '@/screens/routes';

import { buildHazardCaseColumns } from './components/hazardCaseColumns';

const STATE_OPTIONS = buildOptions({ open: 'Open cases', closed: 'Closed cases' });
const KIND_OPTIONS = buildOptions(HAZARD_CASE_KIND_LABELS);

function describeList(
  caseCount: number,
  { isClosed, hasFilters }: { isClosed: boolean; hasFilters: boolean },
): string {
  return joinDetails(
    formatListCount(caseCount, { hasFilters }, isClosed ? 'closed case' : 'open case'),
    caseCount > 1 && (isClosed ? 'latest first' : 'nearest target first'),
  );
}

export function HazardCaseListScreen({
  navigation,
}: NativeStackScreenProps<AdminStackParams, 'HazardCaseList'>): ReactElement {
  const client = useApiClient();
  const list = useListParams(zListHazardCasesQuery);
  const { closed: isClosed, kind, search } = list.query;
  const hasFilters = Boolean(kind || search);
  const query = useQuery({
    ...listHazardCasesOptions({ client, query: list.query }),
    placeholderData: keepPreviousData,
  });

  const emptyView = hasFilters ? (
    <NoMatchView
      searchText={search}
      onClear={() => list.setFilters({ kind: null, search: null })}
    />
  ) : (
    <EmptyView
      icon="shield-check-outline"
      tone={isClosed ? 'neutral' : 'success'}
      title={isClosed ? 'No closed cases' : 'No open cases'}
      message="A case opens as soon as a surveyor sends an emergency or significant hazard, or a room with severe damp."
    />
  );

  return (
    <AdminPage
      title="Hazards"
      subtitle={query.data && describeList(query.data.totalCount, { isClosed, hasFilters })}
      secondaryActions={<ExportCsvButton list="hazard-cases" filter={list.filters} />}
    >
      <FilterBar searchLabel="Search by address, postcode or reference" search={list.search}>
        <FilterSelect
          label="Open or closed"
          options={STATE_OPTIONS}
          value={isClosed ? 'closed' : 'open'}
          onChange={(state) => list.setFilters({ closed: state === 'closed' || null })}
        />
        <FilterSelect
          label="Kind"
          anyLabel="Any kind"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(selectedKind) => list.setFilters({ kind: selectedKind })}
        />
      </FilterBar>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ items, totalCount }) => (
          <DataTable
            label="Hazard cases"
            columns={buildHazardCaseColumns(isClosed)}
            items={items}
            getKey={({ id }) => id}
            onRowPress={({ id }) => navigation.navigate('HazardCaseDetail', { hazardCaseId: id })}
            totalCount={totalCount}
            paging={list.paging}
            emptyView={emptyView}
          />
        )}
      </QueryView>
    </AdminPage>
  );
}
