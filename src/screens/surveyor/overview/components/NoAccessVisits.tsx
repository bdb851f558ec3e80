import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SurveyDetail } from '@/api';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { formatCount, formatDate } from '@/domain/formatting';
import { NO_ACCESS_REASON_LABELS } from '@/domain/labels';

import { buildTarget } from '../captureTargets';

export function NoAccessVisits({ survey }: { survey: SurveyDetail }): ReactElement | null {
  const navigation = useNavigation();
  const visits = survey.noAccessVisits;
  if (visits.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="No-access visits" trailing={formatCount(visits.length, 'attempt')} />
      <Card isFlush>
        {visits.map(({ id, surveyId, reason, recordedAt }) => (
          <ListRow
            key={id}
            icon="door-closed"
            title={NO_ACCESS_REASON_LABELS[reason]}
            subtitle={formatDate(recordedAt, 'dateTime')}
            onPress={() =>
              navigation.dispatch(buildTarget('NoAccess', { surveyId, noAccessVisitId: id }))
            }
          />
        ))}
      </Card>
    </>
  );
}
