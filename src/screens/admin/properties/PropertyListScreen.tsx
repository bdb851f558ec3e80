import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { listPropertiesOptions } from '@/api/@tanstack/react-query.gen';
import { zListPropertiesQuery } from '@/api/zod.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { useListParams } from '@/components/table/useListParams';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView, NoMatchView } from '@/components/ui/StateViews';
import { useApiClient } from '@/hooks/useActiveSession';
import { formatListCount } from '@/screens/admin/countText';
import { ExportCsvButton } from '@/screens/admin/exports/components/ExportCsvButton';
import type { AdminStackParams } from '@/screens/routes';

import { PropertyFilterBar } from './components/PropertyFilterBar';
import { PropertyFormDialog } from './components/PropertyFormDialog';
import { PropertyTable } from './components/PropertyTable';

const querySchema = zListPropertiesQuery.extend({
  sort: zListPropertiesQuery.shape.sort.default('reference'),
});

export function PropertyListScreen({
  navigation,
}: NativeStackScreenProps<AdminStackParams, 'PropertyList'>): ReactElement {
  const client = useApiClient();
  const list = useListParams(querySchema);
  const [isAdding, setIsAdding] = useState(false);
  const query = useQuery({
    ...listPropertiesOptions({ client, query: list.query }),
    placeholderData: keepPreviousData,
  });

  function openImport(): void {
    navigation.navigate('PropertyImport');
  }

  const fileActions = (
    <>
      <ExportCsvButton list="properties" filter={list.filters} />
      <Button label="Import CSV" icon="upload" variant="outlined" onPress={openImport} />
    </>
  );
  const emptyView = list.hasFilters ? (
    <NoMatchView searchText={list.search.value} onClear={list.clearFilters} />
  ) : (
    <EmptyView
      icon="home-city"
      title="No properties yet"
      message="Import a spreadsheet, or add properties one at a time."
      action={{ label: 'Import your stock list', variant: 'outlined', onPress: openImport }}
    />
  );

  return (
    <AdminPage
      title="Properties"
      subtitle={
        query.data && formatListCount(query.data.totalCount, list, 'property', 'properties')
      }
      secondaryActions={fileActions}
      actions={<Button label="Add property" icon="plus" onPress={() => setIsAdding(true)} />}
    >
      <PropertyFilterBar list={list} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {(page) => (
          <PropertyTable
            page={page}
            list={list}
            emptyView={emptyView}
            onOpen={(propertyId) => navigation.navigate('PropertyDetail', { propertyId })}
          />
        )}
      </QueryView>
      {isAdding && <PropertyFormDialog onClose={() => setIsAdding(false)} />}
    </AdminPage>
  );
}
