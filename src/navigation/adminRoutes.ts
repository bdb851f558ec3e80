import { AdminAccountScreen } from '@/screens/account/AdminAccountScreen';
import { dashboardRoutes } from '@/screens/admin/dashboard/routes';
import { hazardRoutes } from '@/screens/admin/hazards/routes';
import { propertyRoutes } from '@/screens/admin/properties/routes';
import { rateRoutes } from '@/screens/admin/rates/routes';
import { renewalRoutes } from '@/screens/admin/renewals/routes';
import { surveyRoutes } from '@/screens/admin/surveys/routes';
import { userRoutes } from '@/screens/admin/users/routes';
import type { AdminRoute } from '@/screens/routeDefinitions';

/** In rail order. */
export const ADMIN_AREAS: AdminRoute[][] = [
  dashboardRoutes,
  surveyRoutes,
  propertyRoutes,
  hazardRoutes,
  renewalRoutes,
  rateRoutes,
  userRoutes,
];

export const ADMIN_ROUTES: AdminRoute[] = [
  ...ADMIN_AREAS.flat(),
  { name: 'AdminAccount', path: 'account', title: 'Account', component: AdminAccountScreen },
];
