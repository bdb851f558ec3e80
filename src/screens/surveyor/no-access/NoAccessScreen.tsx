import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SurveyorStackParams } from '@/screens/routes';

import { NoAccessEditor } from './components/NoAccessEditor';
import { SurveyScope } from '../records/components/SurveyScope';

export function NoAccessScreen({
  route: { params },
}: NativeStackScreenProps<SurveyorStackParams, 'NoAccess'>): ReactElement {
  return (
    <SurveyScope surveyId={params.surveyId} title="No access">
      <NoAccessEditor visitId={params.noAccessVisitId} />
    </SurveyScope>
  );
}
