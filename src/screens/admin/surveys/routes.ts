import type { AdminRoute } from '@/screens/routeDefinitions';

import { SurveyListScreen } from './SurveyListScreen';
import { SurveyReviewScreen } from './SurveyReviewScreen';

export const surveyRoutes: AdminRoute[] = [
  {
    name: 'SurveyList',
    path: 'surveys',
    title: 'Surveys',
    component: SurveyListScreen,
    rail: { icon: 'clipboard-list' },
  },
  {
    name: 'SurveyReview',
    path: 'surveys/:surveyId',
    title: 'Survey',
    component: SurveyReviewScreen,
  },
];
