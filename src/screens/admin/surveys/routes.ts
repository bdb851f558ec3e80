import type { AdminRoute } from '@/screens/routeDefinitions';

export const surveyRoutes: AdminRoute[] = [];
