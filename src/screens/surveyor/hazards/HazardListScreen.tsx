import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SurveyorStackParams } from '@/screens/routes';

import { HazardList } from './components/HazardList';
import { SurveyScope } from '../records/components/SurveyScope';

export function HazardListScreen({
  route: { params },
}: NativeStackScreenProps<SurveyorStackParams, 'HazardList'>): ReactElement {
  return (
    <SurveyScope surveyId={params.surveyId} title="Hazards">
      <HazardList />
    </SurveyScope>
  );
}
