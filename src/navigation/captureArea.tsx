import type { CaptureAdapters } from '@/core/device/captureAdapters';
import { captureRoutes } from '@/screens/surveyor/captureRoutes';

import { mapRoutePaths } from './routePaths';
import type { SurveyorArea } from './surveyorArea';
import { SurveyorNavigator } from './SurveyorNavigator';

export function createCaptureArea(adapters: CaptureAdapters): SurveyorArea {
  return {
    Navigator: () => <SurveyorNavigator adapters={adapters} />,
    pathConfig: {
      // Back from a deep link then leads to My surveys.
      initialRouteName: 'SurveyorTabs',
      screens: {
        SurveyorTabs: { screens: { MySurveys: '', SyncStatus: 'sync', Account: 'account' } },
        SurveyOverview: ':surveyId',
        CompleteSurvey: ':surveyId/complete',
        ...mapRoutePaths(captureRoutes),
      },
    },
  };
}
