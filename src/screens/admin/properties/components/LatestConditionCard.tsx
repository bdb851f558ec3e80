import type { ReactElement } from 'react';

import type { LatestCondition, ReferenceData } from '@/api';
import type { Column } from '@/components/table/columns';
import { Table } from '@/components/table/Table';
import { Card } from '@/components/ui/Card';
import { GradeBadge } from '@/components/ui/DomainBadges';
import { QueryView } from '@/components/ui/QueryView';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { EmptyView } from '@/components/ui/StateViews';
import { formatDate } from '@/domain/formatting';
import { getElementLabel } from '@/domain/labels';
import { useReferenceData } from '@/hooks/useReferenceData';

function buildColumns(referenceData: ReferenceData): Column<LatestCondition>[] {
  return [
    {
      title: 'Element',
      flex: 1.5,
      renderCell: ({ element }) => getElementLabel(referenceData, element),
    },
    { title: 'Condition', renderCell: ({ grade }) => <GradeBadge grade={grade} /> },
    {
      title: 'Renewal',
      renderCell: ({ renewalYear, isEstimated }) =>
        isEstimated ? `${renewalYear} (estimated)` : renewalYear,
    },
    { title: 'Surveyed', renderCell: ({ completedAt }) => formatDate(completedAt) },
  ];
}

interface LatestConditionCardProps {
  conditions: LatestCondition[];
  onOpenSurvey: (surveyId: string) => void;
}

export function LatestConditionCard({
  conditions,
  onOpenSurvey,
}: LatestConditionCardProps): ReactElement {
  const referenceDataQuery = useReferenceData();

  return (
    <Card isFlush title="Latest condition">
      {conditions.length === 0 ? (
        <EmptyView
          icon="home-search-outline"
          title="No grades yet"
          message="Grades appear here when a stock condition survey is approved."
        />
      ) : (
        <QueryView query={referenceDataQuery} skeleton={<RowsSkeleton />}>
          {(referenceData) => (
            <Table
              label="Latest condition"
              columns={buildColumns(referenceData)}
              items={conditions}
              getKey={(condition) => condition.element}
              onRowPress={(condition) => onOpenSurvey(condition.surveyId)}
            />
          )}
        </QueryView>
      )}
    </Card>
  );
}
