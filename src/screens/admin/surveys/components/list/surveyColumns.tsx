import type { ReactElement, ReactNode } from 'react';

import type { SurveyListItem } from '@/api';
import type { Column } from '@/components/table/columns';
import { Badge } from '@/components/ui/Badge';
import { DueDateBadge, StatusBadge } from '@/components/ui/DomainBadges';
import { Row } from '@/components/ui/Stack';
import { formatDate, formatPence } from '@/domain/formatting';
import { SURVEY_TYPE_LABELS } from '@/domain/labels';
import { PropertyCell } from '@/screens/admin/components/PropertyCell';

import { isSurveyOpen } from '../../surveyStates';

function renderStatus(survey: SurveyListItem): ReactElement {
  return (
    <Row wrap gap="xs">
      <StatusBadge status={survey.status} isCancelled={survey.cancelledAt !== null} />
      {survey.property.deleted && <Badge label="Property deleted" />}
      {survey.noAccessCount > 0 && <Badge label={`No access × ${survey.noAccessCount}`} />}
      {survey.hasRejectedRecords && <Badge label="Held on a phone" tone="warning" />}
    </Row>
  );
}

function renderDueDate(survey: SurveyListItem): ReactNode {
  if (survey.dueDate === null) {
    return null;
  }
  return isSurveyOpen(survey) ? (
    <DueDateBadge dueDate={survey.dueDate} />
  ) : (
    formatDate(survey.dueDate)
  );
}

export const SURVEY_COLUMNS: Column<SurveyListItem>[] = [
  {
    title: 'Property',
    sortKey: 'address',
    flex: 1.5,
    renderCell: ({ property }) => <PropertyCell property={property} />,
  },
  {
    title: 'Type',
    sortKey: 'type',
    flex: 1.15,
    renderCell: ({ type }) => SURVEY_TYPE_LABELS[type],
  },
  { title: 'Status', sortKey: 'status', flex: 1.3, renderCell: renderStatus },
  { title: 'Surveyor', sortKey: 'surveyor', renderCell: ({ surveyorName }) => surveyorName },
  { title: 'Due', sortKey: 'dueDate', width: 132, renderCell: renderDueDate },
  {
    title: 'Completed',
    sortKey: 'completedAt',
    width: 100,
    isWideOnly: true,
    renderCell: ({ completedAt }) => completedAt && formatDate(completedAt),
  },
  {
    title: 'Repairs',
    sortKey: 'repairTotal',
    width: 100,
    align: 'right',
    isWideOnly: true,
    renderCell: ({ repairTotalPence }) => repairTotalPence > 0 && formatPence(repairTotalPence),
  },
];
