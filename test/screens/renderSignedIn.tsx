import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import type { NewSession } from '@/api';
import { AppProviders } from '@/components/providers/AppProviders';
import { SessionScope } from '@/components/providers/SessionScope';
import type { AppDependencies } from '@/core/dependencies';
import { useSessionState } from '@/hooks/useSessionStore';

import { createSignedInStore } from '../builders/sessions';

function SignedInScope({ children }: PropsWithChildren) {
  const state = useSessionState();
  return (
    state.status === 'active' && <SessionScope session={state.session}>{children}</SessionScope>
  );
}

/** Renders `element` inside the app's providers, for as long as `session` is active. */
export async function renderSignedIn(
  element: ReactElement,
  dependencies: AppDependencies,
  session: NewSession,
) {
  const sessionStore = await createSignedInStore(dependencies, session);
  render(
    <AppProviders dependencies={dependencies} sessionStore={sessionStore}>
      <SignedInScope>{element}</SignedInScope>
    </AppProviders>,
  );
  return sessionStore;
}
