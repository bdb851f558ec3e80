import type { AdminRoute } from '@/screens/routeDefinitions';

export const dashboardRoutes: AdminRoute[] = [];
