import type { AdminRoute } from '@/screens/routeDefinitions';

export const hazardRoutes: AdminRoute[] = [];
