import type { AdminRoute } from '@/screens/routeDefinitions';

import { DashboardScreen } from './DashboardScreen';

export const dashboardRoutes: AdminRoute[] = [
  {
    name: 'Dashboard',
    path: '',
    title: 'Dashboard',
    component: DashboardScreen,
    rail: { icon: 'view-dashboard' },
  },
];
