import type { PropsWithChildren, ReactElement } from 'react';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from '@/core/dependencies';
import { DependenciesContext } from '@/hooks/useDependencies';
import { SessionStoreContext } from '@/hooks/useSessionStore';
import type { SessionStore } from '@/services/session/sessionStore';
import { paperTheme } from '@/theme/paperTheme';

export interface AppProvidersProps {
  dependencies: AppDependencies;
  sessionStore: SessionStore;
}

export function AppProviders({
  dependencies,
  sessionStore,
  children,
}: PropsWithChildren<AppProvidersProps>): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <SessionStoreContext value={sessionStore}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <PaperProvider theme={paperTheme}>{children}</PaperProvider>
        </SafeAreaProvider>
      </SessionStoreContext>
    </DependenciesContext>
  );
}
