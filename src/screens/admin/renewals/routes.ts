import type { AdminRoute } from '@/screens/routeDefinitions';

import { RenewalsScreen } from './RenewalsScreen';

export const renewalRoutes: AdminRoute[] = [
  {
    name: 'Renewals',
    path: 'renewals',
    title: 'Renewals',
    component: RenewalsScreen,
    rail: { icon: 'chart-bar' },
  },
];
