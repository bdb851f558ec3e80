import { createContext } from 'react';

import type { Client } from '@/api/client';
import type { ActiveSession } from '@/services/session/activeSession';

import { useRequiredContext } from './useRequiredContext';

export const ActiveSessionContext = createContext<ActiveSession | null>(null);

export function useActiveSession(): ActiveSession {
  return useRequiredContext(ActiveSessionContext, 'ActiveSessionContext');
}

export function useApiClient(): Client {
  return useActiveSession().connection.client;
}
