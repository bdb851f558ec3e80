import { randomUUID } from 'node:crypto';

import type { NewSession, UserProfile } from '@/api';
import type { AppDependencies } from '@/core/dependencies';
import type { ActiveSession } from '@/services/session/activeSession';
import { createSessionStore, type SessionStore } from '@/services/session/sessionStore';

const CREATED_AT = '2026-03-02T09:00:00Z';

export function buildSession(user: Partial<UserProfile> = {}): NewSession {
  const { id = randomUUID(), orgId = randomUUID() } = user;
  return {
    token: `token-${id}`,
    organisation: { id: orgId, name: 'Test Housing', createdAt: CREATED_AT },
    user: {
      id,
      orgId,
      email: 'asha@example.org',
      displayName: 'Asha Patel',
      role: 'admin',
      active: true,
      createdAt: CREATED_AT,
      lastSyncedAt: null,
      ...user,
    },
  };
}

/** Returns a store that has restored `session` from storage. */
export async function createSignedInStore(dependencies: AppDependencies, session: NewSession) {
  await dependencies.sessionStorage.writeSession(JSON.stringify(session));
  const sessionStore = createSessionStore(dependencies);
  await sessionStore.restoreSession();
  return sessionStore;
}

export function getActiveSession(sessionStore: SessionStore): ActiveSession {
  const state = sessionStore.getState();
  if (state.status !== 'active') {
    throw new Error(`Expected status active, received ${state.status}`);
  }
  return state.session;
}
