import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { SurveyorArea } from '@/navigation/surveyorArea';
import type { SessionStore } from '@/services/session/sessionStore';

import type { DevEnvironment } from './environment';
import { DevToolbar } from './toolbar/DevToolbar';
import { DatabaseLockNotice } from './toolbar/ToolbarMessages';

interface DevAppProps {
  environment: DevEnvironment;
  sessionStore: SessionStore;
  surveyorArea: SurveyorArea;
}

export function DevApp({ environment, sessionStore, surveyorArea }: DevAppProps): ReactElement {
  const { dependencies, preview } = environment;

  return (
    <SafeAreaProvider>
      <DevToolbar environment={environment} sessionStore={sessionStore} />
      {preview && <DatabaseLockNotice databaseLock={preview.databaseLock} />}
      <App dependencies={dependencies} sessionStore={sessionStore} surveyorArea={surveyorArea} />
    </SafeAreaProvider>
  );
}
