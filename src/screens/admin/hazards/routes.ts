import type { AdminRoute } from '@/screens/routeDefinitions';

import { HazardCaseDetailScreen } from './HazardCaseDetailScreen';
import { HazardCaseListScreen } from './HazardCaseListScreen';

export const hazardRoutes: AdminRoute[] = [
  {
    name: 'HazardCaseList',
    path: 'hazards',
    title: 'Hazards',
    component: HazardCaseListScreen,
    rail: { icon: 'alert' },
  },
  {
    name: 'HazardCaseDetail',
    path: 'hazards/:hazardCaseId',
    title: 'Hazard case',
    component: HazardCaseDetailScreen,
  },
];
