import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AdminPage } from '@/components/layout/AdminPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView } from '@/components/ui/StateViews';
import type { AdminStackParams } from '@/screens/routes';

import { RateItemTable } from './components/RateItemTable';
import { RateSetTable } from './components/RateSetTable';
import { useRateSets } from './hooks/useRateSets';

export function RateSetListScreen({
  navigation,
}: NativeStackScreenProps<AdminStackParams, 'RateSetList'>): ReactElement {
  const query = useRateSets(1);
  const activeSet = query.data?.items.find((rateSet) => rateSet.active);

  function openImport(): void {
    navigation.navigate('RateImport');
  }

  return (
    <AdminPage
      title="Schedule of rates"
      subtitle={activeSet && `New surveys use ${activeSet.name}`}
      actions={<Button label="Import rates" icon="upload" onPress={openImport} />}
    >
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ totalCount }) =>
          totalCount === 0 ? (
            <Card>
              <EmptyView
                icon="cash-multiple"
                title="No rates yet"
                message="Surveyors cannot price repairs until you import and activate your licensed schedule of rates."
                action={{ label: 'Import your schedule', variant: 'outlined', onPress: openImport }}
              />
            </Card>
          ) : (
            <>
              <RateSetTable
                onOpen={(rateSetId) => navigation.navigate('RateSetDetail', { rateSetId })}
              />
              {activeSet ? (
                <>
                  <SectionHeading title="Active rates" trailing="Excluding VAT" />
                  <RateItemTable key={activeSet.id} rateSetId={activeSet.id} />
                </>
              ) : (
                <Notice tone="warning" title="No rate set is active.">
                  Open a set and activate it, so that surveyors can price repairs.
                </Notice>
              )}
            </>
          )
        }
      </QueryView>
    </AdminPage>
  );
}
