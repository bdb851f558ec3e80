import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SurveyorStackParams } from '@/screens/routes';

import { PhotoList } from './components/PhotoList';
import { SurveyScope } from '../records/components/SurveyScope';

export function PhotoListScreen({
  route: { params },
}: NativeStackScreenProps<SurveyorStackParams, 'PhotoList'>): ReactElement {
  return (
    <SurveyScope surveyId={params.surveyId} title="Photos">
      <PhotoList />
    </SurveyScope>
  );
}
