import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { SurveyorStackParams } from '@/screens/routes';

import { RoomList } from './components/RoomList';
import { SurveyScope } from '../records/components/SurveyScope';

export function RoomListScreen({
  route: { params },
}: NativeStackScreenProps<SurveyorStackParams, 'RoomList'>): ReactElement {
  return (
    <SurveyScope surveyId={params.surveyId} title="Rooms">
      <RoomList key={params.dampFindingId} initialRoomId={params.dampFindingId} />
    </SurveyScope>
  );
}
