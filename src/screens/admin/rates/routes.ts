import type { AdminRoute } from '@/screens/routeDefinitions';

import { RateImportScreen } from './RateImportScreen';
import { RateSetDetailScreen } from './RateSetDetailScreen';
import { RateSetListScreen } from './RateSetListScreen';

export const rateRoutes: AdminRoute[] = [
  {
    name: 'RateSetList',
    path: 'rates',
    title: 'Schedule of rates',
    component: RateSetListScreen,
    rail: { icon: 'cash-multiple' },
  },
  { name: 'RateImport', path: 'rates/import', title: 'Import rates', component: RateImportScreen },
  {
    name: 'RateSetDetail',
    path: 'rates/:rateSetId',
    title: 'Rate set',
    component: RateSetDetailScreen,
  },
];
