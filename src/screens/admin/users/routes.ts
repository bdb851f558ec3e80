import type { AdminRoute } from '@/screens/routeDefinitions';

export const userRoutes: AdminRoute[] = [];
