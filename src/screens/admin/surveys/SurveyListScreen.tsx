import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { listSurveysOptions } from '@/api/@tanstack/react-query.gen';
import { zListSurveysQuery } from '@/api/zod.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { DataTable } from '@/components/table/DataTable';
import { useListParams } from '@/components/table/useListParams';
import { useSelection } from '@/components/table/useSelection';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView, NoMatchView } from '@/components/ui/StateViews';
import { useApiClient } from '@/hooks/useActiveSession';
import { formatListCount } from '@/screens/admin/countText';
import { ExportCsvButton } from '@/screens/admin/exports/components/ExportCsvButton';
import type { AdminStackParams } from '@/screens/routes';

import { NewSurveyDialog } from './components/assignment/NewSurveyDialog';
import { BulkSurveyActions } from './components/list/BulkSurveyActions';
import { SURVEY_COLUMNS } from './components/list/surveyColumns';
import { SurveyFilterBar } from './components/list/SurveyFilterBar';

export function SurveyListScreen({
  navigation,
}: NativeStackScreenProps<AdminStackParams, 'SurveyList'>): ReactElement {
  const client = useApiClient();
  const list = useListParams(zListSurveysQuery);
  const selection = useSelection(list.filters);
  const [isCreating, setIsCreating] = useState(false);
  const query = useQuery({
    ...listSurveysOptions({ client, query: list.query }),
    placeholderData: keepPreviousData,
  });

  const emptyView = list.hasFilters ? (
    <NoMatchView searchText={list.search.value} onClear={list.clearFilters} />
  ) : (
    <EmptyView
      icon="clipboard-list"
      title="No surveys yet"
      message="Assign a survey and it appears on the surveyor’s phone."
      action={{
        label: 'Assign the first survey',
        variant: 'outlined',
        onPress: () => setIsCreating(true),
      }}
    />
  );

  return (
    <AdminPage
      title="Surveys"
      subtitle={query.data && formatListCount(query.data.totalCount, list, 'survey')}
      secondaryActions={<ExportCsvButton list="surveys" filter={list.filters} />}
      actions={<Button label="New survey" icon="plus" onPress={() => setIsCreating(true)} />}
    >
      <SurveyFilterBar search={list.search} filters={list.filters} onChange={list.setFilters} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ items, totalCount }) => (
          <DataTable
            label="Surveys"
            columns={SURVEY_COLUMNS}
            items={items}
            totalCount={totalCount}
            getKey={({ id }) => id}
            getRowName={({ property }) => property.address}
            onRowPress={({ id }) => navigation.navigate('SurveyReview', { surveyId: id })}
            sorting={list.sorting}
            paging={list.paging}
            selection={selection}
            bulkActions={
              <BulkSurveyActions
                selection={selection}
                filters={list.filters}
                totalCount={totalCount}
              />
            }
            emptyView={emptyView}
          />
        )}
      </QueryView>
      {isCreating && <NewSurveyDialog onClose={() => setIsCreating(false)} />}
    </AdminPage>
  );
}
