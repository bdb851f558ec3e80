import {
  CommonActions,
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Activity, type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RecoveryView } from '@/components/ui/StateViews';
import { logError } from '@/core/logging/logError';
import type { RouteDefinition } from '@/screens/routeDefinitions';
import type { AdminStackParams } from '@/screens/routes';

import { AdminLayout } from './AdminLayout';
import { ADMIN_ROUTES } from './adminRoutes';

const MOUNTED_SCREEN_COUNT = 2;

const Stack = createNativeStackNavigator<AdminStackParams>();

/**
 * The stack grows with the browser's history. The previous screen keeps its state for Back, with
 * its effects and queries stopped, and older screens are unmounted.
 */
function ScreenBoundary({ children }: PropsWithChildren): ReactElement | null {
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  const isRecent = useNavigationState(({ routes }) =>
    routes.slice(-MOUNTED_SCREEN_COUNT).some(({ key }) => key === routeKey),
  );
  if (!isFocused && !isRecent) {
    return null;
  }
  return (
    <Activity mode={isFocused ? 'visible' : 'hidden'}>
      <ErrorBoundary
        FallbackComponent={RecoveryView}
        onError={(error) => logError('render', error)}
      >
        {children}
      </ErrorBoundary>
    </Activity>
  );
}

function renderScreen<Name extends keyof AdminStackParams>({
  name,
  title,
  component,
}: RouteDefinition<AdminStackParams, Name>): ReactElement {
  return <Stack.Screen key={name} name={name} component={component} options={{ title }} />;
}

export function AdminNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false }}
      layout={({ state, navigation, children }) => (
        <AdminLayout
          activeRouteName={state.routes[state.index]?.name}
          onNavigate={(name) => navigation.dispatch(CommonActions.navigate(name))}
        >
          {children}
        </AdminLayout>
      )}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {ADMIN_ROUTES.map((route) => renderScreen(route))}
    </Stack.Navigator>
  );
}
