import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SessionState, SessionStore } from '@/services/session/sessionStore';

import { useRequiredContext } from './useRequiredContext';

export const SessionStoreContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext, 'SessionStoreContext');
}

export function useSessionState(): SessionState {
  return useStore(useSessionStore());
}
