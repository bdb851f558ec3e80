import type { SurveyorRoute } from '@/screens/routeDefinitions';

import { RoomListScreen } from './damp/RoomListScreen';
import { ElementListScreen } from './elements/ElementListScreen';
import { HazardEditorScreen } from './hazards/HazardEditorScreen';
import { HazardListScreen } from './hazards/HazardListScreen';
import { NoAccessScreen } from './no-access/NoAccessScreen';
import { PhotoListScreen } from './photos/PhotoListScreen';
import { RepairEditorScreen } from './repairs/RepairEditorScreen';
import { RepairListScreen } from './repairs/RepairListScreen';

export const captureRoutes: SurveyorRoute[] = [
  {
    name: 'ElementList',
    path: ':surveyId/elements',
    title: 'Elements',
    component: ElementListScreen,
  },
  { name: 'RoomList', path: ':surveyId/rooms', title: 'Rooms', component: RoomListScreen },
  { name: 'RepairList', path: ':surveyId/repairs', title: 'Repairs', component: RepairListScreen },
  {
    name: 'RepairEditor',
    path: ':surveyId/repair',
    title: 'Repair',
    component: RepairEditorScreen,
  },
  { name: 'HazardList', path: ':surveyId/hazards', title: 'Hazards', component: HazardListScreen },
  {
    name: 'HazardEditor',
    path: ':surveyId/hazard',
    title: 'Hazard',
    component: HazardEditorScreen,
  },
  { name: 'PhotoList', path: ':surveyId/photos', title: 'Photos', component: PhotoListScreen },
  { name: 'NoAccess', path: ':surveyId/no-access', title: 'No access', component: NoAccessScreen },
];
