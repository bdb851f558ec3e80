import type { ReactElement } from 'react';

import type { HazardRecord } from '@/api';
import { UrgencyBadge } from '@/components/ui/DomainBadges';
import { ListRow } from '@/components/ui/ListRow';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeLinkedRecords } from '@/domain/findingSummaries';
import { joinDetails } from '@/domain/formatting';
import { getHazardLabel, HAZARD_LIKELIHOOD_LABELS } from '@/domain/labels';
import { isSurveyLevel } from '@/domain/recordParents';

import { findParentLabel } from '../../records/findingParents';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useSurveyorNavigation } from '../../records/hooks/useSurveyorNavigation';

export function HazardRow({ hazard }: { hazard: HazardRecord }): ReactElement {
  const { survey, referenceData } = useLoadedSurvey();
  const navigation = useSurveyorNavigation();
  const details = joinDetails(
    `${HAZARD_LIKELIHOOD_LABELS[hazard.likelihood]} likelihood`,
    !isSurveyLevel(survey, hazard) && findParentLabel(survey, referenceData, hazard.parentId),
    describeLinkedRecords(survey, hazard.id),
  );

  return (
    <ListRow
      title={getHazardLabel(referenceData, hazard.category)}
      subtitle={
        <Stack gap="xs">
          {hazard.description !== '' && <Text numberOfLines={2}>{hazard.description}</Text>}
          <Row wrap>
            <UrgencyBadge urgency={hazard.urgency} />
            <Text tone="neutral">{details}</Text>
          </Row>
        </Stack>
      }
      onPress={() =>
        navigation.navigate('HazardEditor', { surveyId: survey.id, hazardId: hazard.id })
      }
    />
  );
}
