import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SurveyorStackParams } from '@/screens/routes';

import { RepairList } from './components/RepairList';
import { SurveyScope } from '../records/components/SurveyScope';

export function RepairListScreen({
  route: { params },
}: NativeStackScreenProps<SurveyorStackParams, 'RepairList'>): ReactElement {
  return (
    <SurveyScope surveyId={params.surveyId} title="Repairs">
      <RepairList />
    </SurveyScope>
  );
}
