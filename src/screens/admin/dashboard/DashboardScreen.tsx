import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { getPortfolioSummaryOptions } from '@/api/@tanstack/react-query.gen';
import { zGetPortfolioSummaryQuery } from '@/api/zod.gen';
import { AdminPage } from '@/components/layout/AdminPage';
import { useListParams } from '@/components/table/useListParams';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { useApiClient } from '@/hooks/useActiveSession';
import { SidePanelLayout } from '@/screens/admin/components/SidePanelLayout';
import { EmergencyBanner } from '@/screens/admin/hazards/components/EmergencyBanner';
import { SevereDampCard } from '@/screens/admin/hazards/components/SevereDampCard';
import { NewSurveyDialog } from '@/screens/admin/surveys/components/assignment/NewSurveyDialog';
import { RejectedWorkNotice } from '@/screens/admin/surveys/components/RejectedWorkNotice';

import { ConditionCard } from './components/ConditionCard';
import { CoverageLine } from './components/Coverage';
import { DashboardSkeleton } from './components/DashboardSkeleton';
import { MissingRatesNotice } from './components/MissingRatesNotice';
import { RepairValueCard } from './components/RepairValueCard';
import { SetupSteps } from './components/SetupSteps';
import { StatusCards } from './components/StatusCards';

export function DashboardScreen(): ReactElement {
  const client = useApiClient();
  const { query, setFilters } = useListParams(zGetPortfolioSummaryQuery);
  const summaryQuery = useQuery({
    ...getPortfolioSummaryOptions({ client, query }),
    placeholderData: keepPreviousData,
  });
  const [isCreatingSurvey, setIsCreatingSurvey] = useState(false);
  const openNewSurvey = () => setIsCreatingSurvey(true);

  return (
    <AdminPage
      title="Dashboard"
      subtitle={summaryQuery.data && <CoverageLine coverage={summaryQuery.data.coverage} />}
      actions={<Button label="New survey" icon="plus" onPress={openNewSurvey} />}
    >
      <EmergencyBanner />
      <RejectedWorkNotice />
      <QueryView query={summaryQuery} skeleton={<DashboardSkeleton />}>
        {({ setup, statusCounts, conditions, coverage, repairValue }) =>
          setup.hasSurvey ? (
            <>
              {!setup.hasActiveRateSet && <MissingRatesNotice />}
              <StatusCards statusCounts={statusCounts} coverage={coverage} />
              <SidePanelLayout
                panelSize="large"
                panel={
                  <>
                    <RepairValueCard
                      repairValue={repairValue}
                      period={query.period}
                      isStale={summaryQuery.isPlaceholderData}
                      onPeriodChange={(period) => setFilters({ period })}
                    />
                    <SevereDampCard />
                  </>
                }
              >
                <ConditionCard conditions={conditions} gradedCount={coverage.gradedCount} />
              </SidePanelLayout>
            </>
          ) : (
            <SetupSteps setup={setup} onNewSurvey={openNewSurvey} />
          )
        }
      </QueryView>
      {isCreatingSurvey && <NewSurveyDialog onClose={() => setIsCreatingSurvey(false)} />}
    </AdminPage>
  );
}
