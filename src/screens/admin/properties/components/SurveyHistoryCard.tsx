import type { ReactElement } from 'react';

import type { PropertySurvey } from '@/api';
import type { Column } from '@/components/table/columns';
import { Table } from '@/components/table/Table';
import { Card } from '@/components/ui/Card';
import { StatusBadge } from '@/components/ui/DomainBadges';
import { EmptyView } from '@/components/ui/StateViews';
import { formatDate, formatPence } from '@/domain/formatting';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';

const COLUMNS: Column<PropertySurvey>[] = [
  { title: 'Type', renderCell: (survey) => SURVEY_TYPE_LABELS[survey.type] },
  {
    title: 'Status',
    renderCell: (survey) => (
      <StatusBadge status={survey.status} isCancelled={survey.cancelledAt !== null} />
    ),
  },
  { title: 'Surveyor', renderCell: (survey) => survey.surveyorName },
  { title: 'Due', isWideOnly: true, renderCell: ({ dueDate }) => dueDate && formatDate(dueDate) },
  { title: 'Completed', renderCell: ({ completedAt }) => completedAt && formatDate(completedAt) },
  {
    title: 'Repairs',
    align: 'right',
    renderCell: ({ repairTotalPence }) => repairTotalPence > 0 && formatPence(repairTotalPence),
  },
];

interface SurveyHistoryCardProps {
  surveys: PropertySurvey[];
  onOpenSurvey: (surveyId: string) => void;
}

export function SurveyHistoryCard({ surveys, onOpenSurvey }: SurveyHistoryCardProps): ReactElement {
  return (
    <Card isFlush title="Survey history">
      {surveys.length === 0 ? (
        <EmptyView icon="clipboard-text-outline" title="No surveys yet" />
      ) : (
        <Table
          label="Survey history"
          columns={COLUMNS}
          items={surveys}
          getKey={(survey) => survey.id}
          onRowPress={(survey) => onOpenSurvey(survey.id)}
        />
      )}
    </Card>
  );
}
