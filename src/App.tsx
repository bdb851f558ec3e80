import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppProviders, type AppProvidersProps } from '@/components/providers/AppProviders';
import { RecoveryView } from '@/components/ui/StateViews';
import { logError } from '@/core/logging/logError';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { SurveyorArea } from '@/navigation/surveyorArea';

interface AppProps extends AppProvidersProps {
  surveyorArea: SurveyorArea;
}

export function App({ dependencies, sessionStore, surveyorArea }: AppProps): ReactElement {
  useEffect(() => {
    void sessionStore.restoreSession();
  }, [sessionStore]);

  return (
    <ErrorBoundary FallbackComponent={RecoveryView} onError={(error) => logError('render', error)}>
      <AppProviders dependencies={dependencies} sessionStore={sessionStore}>
        <StatusBar style="dark" />
        <RootNavigator surveyorArea={surveyorArea} />
      </AppProviders>
    </ErrorBoundary>
  );
}
