import type { ReactElement } from 'react';

import type { NoAccessVisitRecord } from '@/api';
import { Card } from '@/components/ui/Card';
import { GroupHeader } from '@/components/ui/GroupHeader';
import { ListRow } from '@/components/ui/ListRow';
import { describeLinkedRecords } from '@/domain/findingSummaries';
import { formatCount, formatDate, joinDetails } from '@/domain/formatting';
import { NO_ACCESS_REASON_LABELS } from '@/domain/labels';

import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useSurveyorNavigation } from '../../records/hooks/useSurveyorNavigation';

export function EarlierVisits({ visits }: { visits: NoAccessVisitRecord[] }): ReactElement {
  const { survey } = useLoadedSurvey();
  const navigation = useSurveyorNavigation();
  return (
    <Card isFlush>
      <GroupHeader title={formatCount(visits.length, 'earlier visit')} />
      {visits.map(({ id, reason, recordedAt }) => (
        <ListRow
          key={id}
          title={NO_ACCESS_REASON_LABELS[reason]}
          subtitle={joinDetails(
            formatDate(recordedAt, 'dateTime'),
            describeLinkedRecords(survey, id),
          )}
          onPress={() => navigation.push('NoAccess', { surveyId: survey.id, noAccessVisitId: id })}
        />
      ))}
    </Card>
  );
}
