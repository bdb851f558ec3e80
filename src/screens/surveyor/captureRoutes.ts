import type { SurveyorRoute } from '@/screens/routeDefinitions';

export const captureRoutes: SurveyorRoute[] = [];
