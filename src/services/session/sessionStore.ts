import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { type CurrentSession, type NewSession, requestCode, verifyCode } from '@/api';
import { zNewSession } from '@/api/zod.gen';
import type { AppDependencies } from '@/core/dependencies';
import { logError } from '@/core/logging/logError';

import type { ActiveSession } from './activeSession';
import { openSessionConnection } from './sessionConnection';

export type SessionState =
  | { status: 'restoring' | 'storageUnreadable' | 'absent' | 'signedOut' }
  | { status: 'expired'; reason: string }
  | { status: 'active'; session: ActiveSession };

export interface SessionStore extends StoreApi<SessionState> {
  /** Makes no request, so a stored session opens offline. */
  restoreSession(): Promise<void>;
  /** Leaves `storageUnreadable` for the sign-in screen, and deletes nothing. */
  skipRestore(): void;
  requestCode(email: string): Promise<void>;
  signIn(credentials: { email: string; code: string }): Promise<void>;
}

export function createSessionStore(dependencies: AppDependencies): SessionStore {
  const { sessionStorage } = dependencies;
  const anonymousClient = dependencies.createApiClient(null);
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  const replaceState = (state: SessionState): void => store.setState(state, true);

  function activateSession(initialSession: NewSession): void {
    let storedSession = initialSession;

    function publishSession(): void {
      const { user, organisation } = storedSession;
      replaceState({ status: 'active', session: { user, organisation, connection } });
    }

    function applyProfile(profile: Partial<CurrentSession>): void {
      const previousSession = storedSession;
      storedSession = replaceEqualDeep(previousSession, { ...previousSession, ...profile });
      if (storedSession === previousSession) {
        return;
      }
      sessionStorage
        .writeSession(JSON.stringify(storedSession))
        .catch((error) => logError('writeSession', error));
      const { id, role } = previousSession.user;
      if (storedSession.user.id === id && storedSession.user.role === role) {
        publishSession();
      } else {
        // Ending the connection purges the former role's data. The user differs when another
        // browser tab, which shares the cookie, has signed in.
        connection.close();
        activateSession(storedSession);
      }
    }

    const connection = openSessionConnection({
      dependencies,
      token: initialSession.token,
      onProfile: applyProfile,
      onEnd: (failure) =>
        replaceState(
          failure ? { status: 'expired', reason: failure.message } : { status: 'signedOut' },
        ),
    });
    publishSession();
  }

  async function restoreSession(): Promise<void> {
    try {
      const serializedSession = await sessionStorage.readSession();
      if (!['restoring', 'storageUnreadable'].includes(store.getState().status)) {
        return;
      }
      if (serializedSession === null) {
        replaceState({ status: 'absent' });
      } else {
        activateSession(zNewSession.parse(JSON.parse(serializedSession)));
      }
    } catch (error) {
      logError('restoreSession', error);
      if (store.getState().status === 'restoring') {
        replaceState({ status: 'storageUnreadable' });
      }
    }
  }

  return {
    ...store,
    restoreSession,
    skipRestore: () => replaceState({ status: 'absent' }),
    async requestCode(email) {
      await requestCode({ client: anonymousClient, body: { email } });
    },
    async signIn(credentials) {
      const body = { ...credentials, sessionTransport: sessionStorage.transport };
      const { data: newSession } = await verifyCode({ client: anonymousClient, body });
      await sessionStorage.writeSession(JSON.stringify(newSession));
      activateSession(newSession);
    },
  };
}
