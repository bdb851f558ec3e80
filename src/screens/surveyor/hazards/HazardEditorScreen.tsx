import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SurveyorStackParams } from '@/screens/routes';

import { HazardEditor } from './components/HazardEditor';
import { SurveyScope } from '../records/components/SurveyScope';

export function HazardEditorScreen({
  route: { params },
}: NativeStackScreenProps<SurveyorStackParams, 'HazardEditor'>): ReactElement {
  return (
    <SurveyScope surveyId={params.surveyId} title="Hazard">
      <HazardEditor {...params} />
    </SurveyScope>
  );
}
