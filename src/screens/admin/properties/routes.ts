import type { AdminRoute } from '@/screens/routeDefinitions';

export const propertyRoutes: AdminRoute[] = [];
