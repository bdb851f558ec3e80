import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import type { CaptureAdapters } from '@/core/device/captureAdapters';
import { SurveyorServicesContext } from '@/hooks/surveyor/useSurveyorServices';
import { useSurveyorServicesLifecycle } from '@/hooks/surveyor/useSurveyorServicesLifecycle';
import type { RouteDefinition } from '@/screens/routeDefinitions';
import type { SurveyorStackParams } from '@/screens/routes';
import { captureRoutes } from '@/screens/surveyor/captureRoutes';
import { CompleteSurveyScreen } from '@/screens/surveyor/completion/CompleteSurveyScreen';
import {
  StorageFailedScreen,
  StorageOpeningScreen,
} from '@/screens/surveyor/my-surveys/StorageScreens';
import { SurveyOverviewScreen } from '@/screens/surveyor/overview/SurveyOverviewScreen';

import { SurveyorTabs } from './SurveyorTabs';

const Stack = createNativeStackNavigator<SurveyorStackParams>();

function renderScreen<Name extends keyof SurveyorStackParams>(
  route: RouteDefinition<SurveyorStackParams, Name>,
): ReactElement {
  return <Stack.Screen key={route.name} name={route.name} component={route.component} />;
}

interface SurveyorNavigatorProps {
  adapters: CaptureAdapters;
}

function SurveyorStack({
  adapters,
  onRetry,
}: SurveyorNavigatorProps & { onRetry: () => void }): ReactElement {
  const state = useSurveyorServicesLifecycle(adapters);
  if (state.status === 'opening') {
    return <StorageOpeningScreen />;
  }
  if (state.status === 'failed') {
    return <StorageFailedScreen error={state.error} onRetry={onRetry} />;
  }
  return (
    <SurveyorServicesContext value={state.services}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SurveyorTabs" component={SurveyorTabs} />
        <Stack.Screen name="SurveyOverview" component={SurveyOverviewScreen} />
        <Stack.Screen name="CompleteSurvey" component={CompleteSurveyScreen} />
        {captureRoutes.map((route) => renderScreen(route))}
      </Stack.Navigator>
    </SurveyorServicesContext>
  );
}

export function SurveyorNavigator({ adapters }: SurveyorNavigatorProps): ReactElement {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <SurveyorStack
      key={attemptCount}
      adapters={adapters}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
