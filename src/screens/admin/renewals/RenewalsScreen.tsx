import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { Coverage } from '@/api';
import { getRenewalForecastOptions } from '@/api/@tanstack/react-query.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton, Skeleton } from '@/components/ui/Skeleton';
import { EmptyView } from '@/components/ui/StateViews';
import { formatCount, formatInteger } from '@/domain/formatting';
import { useApiClient } from '@/hooks/useActiveSession';
import { useAdminNavigation } from '@/screens/admin/hooks/useAdminNavigation';

import { ForecastView } from './components/ForecastView';
import { UnitCostsDialog } from './components/UnitCostsDialog';

function describeCoverage({ gradedCount, propertyCount }: Coverage): string | null {
  return gradedCount > 0
    ? `Covers ${formatInteger(gradedCount)} of ${formatCount(propertyCount, 'home')}`
    : null;
}

export function RenewalsScreen(): ReactElement {
  const client = useApiClient();
  const navigation = useAdminNavigation();
  const query = useQuery(getRenewalForecastOptions({ client }));
  const [isEditingCosts, setIsEditingCosts] = useState(false);
  const openUnitCosts = () => setIsEditingCosts(true);

  return (
    <AdminPage
      title="Renewals"
      subtitle={query.data && describeCoverage(query.data.coverage)}
      actions={
        <Button
          label="Unit costs"
          icon="currency-gbp"
          disabled={!query.data}
          onPress={openUnitCosts}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Card>
              <Skeleton width="30%" height={18} />
              <Skeleton height={240} />
            </Card>
            <RowsSkeleton />
          </>
        }
      >
        {(forecast) =>
          forecast.coverage.gradedCount > 0 ? (
            <ForecastView forecast={forecast} onEditCosts={openUnitCosts} />
          ) : (
            <Card>
              <EmptyView
                icon="chart-bar"
                title="No forecast yet"
                message="Renewals are forecast from approved stock condition surveys."
                action={{
                  label: 'View surveys',
                  variant: 'outlined',
                  onPress: () => navigation.navigate('SurveyList'),
                }}
              />
            </Card>
          )
        }
      </QueryView>
      {isEditingCosts && query.data && (
        <UnitCostsDialog elements={query.data.elements} onClose={() => setIsEditingCosts(false)} />
      )}
    </AdminPage>
  );
}
