import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SurveyorStackParams } from '@/screens/routes';

import { ElementList } from './components/ElementList';
import { SurveyScope } from '../records/components/SurveyScope';

export function ElementListScreen({
  route: { params },
}: NativeStackScreenProps<SurveyorStackParams, 'ElementList'>): ReactElement {
  return (
    <SurveyScope surveyId={params.surveyId} title="Elements">
      <ElementList key={params.elementKey} initialElementKey={params.elementKey} />
    </SurveyScope>
  );
}
