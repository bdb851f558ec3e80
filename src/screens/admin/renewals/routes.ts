import type { AdminRoute } from '@/screens/routeDefinitions';

export const renewalRoutes: AdminRoute[] = [];
