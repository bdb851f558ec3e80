import { type CurrentSession, deleteSession, getSession, type LiveUpdate } from '@/api';
import type { AppDependencies } from '@/core/dependencies';
import { logError } from '@/core/logging/logError';
import { buildAuthHeaders } from '@/core/transport/apiClient';
import { classifyError, type RequestFailure } from '@/core/transport/requestFailure';

import type { SessionConnection } from './activeSession';
import { connectLiveUpdates } from './liveUpdates';

interface SessionConnectionOptions {
  dependencies: AppDependencies;
  token: string | null;
  onProfile(profile: Partial<CurrentSession>): void;
  /** `failure` is null after a voluntary sign-out. */
  onEnd(failure: RequestFailure | null): void;
}

interface OwnedSessionConnection extends SessionConnection {
  /** Closes the socket. Neither `onProfile` nor `onEnd` is called afterwards. */
  close(): void;
}

export function openSessionConnection(options: SessionConnectionOptions): OwnedSessionConnection {
  const { dependencies, token, onProfile, onEnd } = options;
  const { sessionStorage } = dependencies;
  const client = dependencies.createApiClient(token);
  const updateListeners = new Set<() => void>();
  let isClosed = false;
  let isSigningOut = false;

  function close(): void {
    isClosed = true;
    disconnectLiveUpdates();
  }

  function endSession(failure: RequestFailure | null): void {
    if (!isClosed) {
      close();
      onEnd(failure);
    }
  }

  function expireSession(failure: RequestFailure): void {
    if (!isClosed) {
      sessionStorage.deleteSession().catch((error) => logError('deleteSession', error));
      // A request that overlaps a voluntary sign-out also gets a 401.
      endSession(isSigningOut ? null : failure);
    }
  }

  async function signOut(): Promise<void> {
    if (token === null) {
      isSigningOut = true;
      // Only the server can clear an HttpOnly cookie, so a failure leaves the user signed in.
      await deleteSession({ client }).finally(() => {
        isSigningOut = false;
      });
    }
    await sessionStorage.deleteSession();
    endSession(null);
    if (token !== null) {
      deleteSession({ client }).catch((error) => logError('revokeToken', error));
    }
  }

  function reportProfile(profile: Partial<CurrentSession>): void {
    if (!isClosed) {
      onProfile(profile);
    }
  }

  function refreshProfile(): void {
    getSession({ client })
      .then(({ data }) => reportProfile(data))
      .catch((error) => logError('refreshProfile', error));
  }

  function handleUpdate(topic: LiveUpdate['topic']): void {
    if (topic === 'connected' || topic === 'users') {
      refreshProfile();
    }
    updateListeners.forEach((listener) => listener());
  }

  client.instance.interceptors.response.use(null, (error: unknown) => {
    const failure = classifyError(error);
    if (failure.kind === 'unauthorized') {
      expireSession(failure);
    } else if (failure.code === 'forbidden') {
      // The role changed, and no live update reported it.
      refreshProfile();
    }
    throw error;
  });

  const disconnectLiveUpdates = connectLiveUpdates({
    dependencies,
    url: `${client.getConfig().baseURL}/events`.replace(/^http/, 'ws'),
    token,
    onUpdate: handleUpdate,
    onUnauthenticated: refreshProfile,
  });

  return {
    client,
    authHeaders: buildAuthHeaders(token),
    subscribeToUpdates(listener) {
      updateListeners.add(listener);
      return () => updateListeners.delete(listener);
    },
    updateUser: (user) => reportProfile({ user }),
    expireSession,
    signOut,
    hasEnded: () => isClosed,
    close,
  };
}
