import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SurveyorStackParams } from '@/screens/routes';

import { RepairEditor } from './components/RepairEditor';
import { SurveyScope } from '../records/components/SurveyScope';

export function RepairEditorScreen({
  route: { params },
}: NativeStackScreenProps<SurveyorStackParams, 'RepairEditor'>): ReactElement {
  return (
    <SurveyScope surveyId={params.surveyId} title="Repair">
      <RepairEditor {...params} />
    </SurveyScope>
  );
}
