import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SessionScope } from '@/components/providers/SessionScope';
import { useSessionState } from '@/hooks/useSessionStore';
import { NotFoundScreen } from '@/screens/not-found/NotFoundScreen';
import type { RootStackParams } from '@/screens/routes';
import { SessionUnreadableScreen } from '@/screens/sign-in/SessionUnreadableScreen';
import { SignInScreen } from '@/screens/sign-in/SignInScreen';
import { navigationTheme } from '@/theme/navigationTheme';

import { AdminNavigator } from './AdminNavigator';
import { DashboardRefusedRedirect } from './DashboardRefusedRedirect';
import { createLinking } from './linking';
import type { SurveyorArea } from './surveyorArea';

const Stack = createNativeStackNavigator<RootStackParams>();

function formatDocumentTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · Gable` : 'Gable';
}

export function RootNavigator({
  surveyorArea,
}: {
  surveyorArea: SurveyorArea;
}): ReactElement | null {
  const sessionState = useSessionState();
  if (sessionState.status === 'restoring') {
    return null;
  }
  if (sessionState.status === 'storageUnreadable') {
    return <SessionUnreadableScreen />;
  }

  const session = sessionState.status === 'active' ? sessionState.session : null;
  const role = session?.user.role;

  return (
    // A new key drops every screen and cached query, and resolves the current address again.
    <SessionScope key={`${session?.user.id}:${role}`} session={session}>
      <NavigationContainer
        theme={navigationTheme}
        linking={createLinking(sessionState, surveyorArea)}
        documentTitle={{ formatter: formatDocumentTitle }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          {session === null && (
            <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
          )}
          {role === 'admin' && <Stack.Screen name="Admin" component={AdminNavigator} />}
          {role === 'surveyor' && (
            <>
              <Stack.Screen name="Surveyor" component={surveyorArea.Navigator} />
              <Stack.Screen name="DashboardRefused" component={DashboardRefusedRedirect} />
            </>
          )}
          {session !== null && (
            <Stack.Screen
              name="NotFound"
              component={NotFoundScreen}
              options={{ title: 'Page not found' }}
            />
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </SessionScope>
  );
}
