import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from '@/screens/routes';
import type { SessionState } from '@/services/session/sessionStore';

import { ADMIN_ROUTES } from './adminRoutes';
import {
  DASHBOARD_PATH,
  DASHBOARD_REFUSED_PATH,
  MY_SURVEYS_PATH,
  resolvePath,
  SIGN_IN_PATH,
} from './redirects';
import { mapRoutePaths } from './routePaths';
import type { SurveyorArea } from './surveyorArea';

export function createLinking(
  sessionState: SessionState,
  surveyorArea: SurveyorArea,
): LinkingOptions<RootStackParams> {
  return {
    prefixes: ['gable://'],
    config: {
      screens: {
        SignIn: SIGN_IN_PATH,
        Admin: { path: DASHBOARD_PATH, screens: mapRoutePaths(ADMIN_ROUTES) },
        Surveyor: { ...surveyorArea.pathConfig, path: MY_SURVEYS_PATH },
        DashboardRefused: DASHBOARD_REFUSED_PATH,
        NotFound: '*',
      },
    },
    // A development build is launched with such a URL, which names no screen.
    filter: (url) => !url.includes('://expo-development-client'),
    getStateFromPath: (path, config) => getStateFromPath(resolvePath(path, sessionState), config),
  };
}
