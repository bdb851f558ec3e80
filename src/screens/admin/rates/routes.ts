import type { AdminRoute } from '@/screens/routeDefinitions';

export const rateRoutes: AdminRoute[] = [];
