import type { ReactElement } from 'react';

import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/StateViews';

import { HazardRow } from './HazardRow';
import { RecordList } from '../../records/components/RecordList';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useSurveyorNavigation } from '../../records/hooks/useSurveyorNavigation';

export function HazardList(): ReactElement {
  const { survey, isReadOnly } = useLoadedSurvey();
  const navigation = useSurveyorNavigation();
  return (
    <SurveyFrame
      survey={survey}
      title="Hazards"
      footer={
        <Button
          label="Add hazard"
          icon="plus"
          disabled={isReadOnly}
          onPress={() => navigation.navigate('HazardEditor', { surveyId: survey.id })}
        />
      }
    >
      <RecordList
        items={survey.hazards}
        renderRow={(hazard) => <HazardRow hazard={hazard} />}
        emptyView={
          <EmptyView
            icon="alert-outline"
            title="No hazards recorded"
            message={isReadOnly ? undefined : 'Add anything that could harm a resident.'}
          />
        }
      />
    </SurveyFrame>
  );
}
