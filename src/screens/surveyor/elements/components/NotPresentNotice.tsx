import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { filterByParent } from '@/domain/recordParents';

import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useSurveyorNavigation } from '../../records/hooks/useSurveyorNavigation';

interface NotPresentNoticeProps {
  elementKey: string;
  findingId: string;
}

export function NotPresentNotice({ elementKey, findingId }: NotPresentNoticeProps): ReactElement {
  const { survey, isReadOnly } = useLoadedSurvey();
  const navigation = useSurveyorNavigation();
  const hasHazard = filterByParent(survey.hazards, findingId).length > 0;
  if (elementKey !== 'smoke_alarms' || hasHazard || isReadOnly) {
    return <Notice>Marked as not present, so it needs no grade.</Notice>;
  }

  function openHazardEditor(): void {
    navigation.navigate('HazardEditor', {
      surveyId: survey.id,
      parentType: 'element',
      parentId: findingId,
      category: 'fire_and_explosions',
    });
  }

  return (
    <Notice tone="warning" action={{ label: 'Record a fire hazard', onPress: openHazardEditor }}>
      A home with no smoke alarm is a fire risk.
    </Notice>
  );
}
