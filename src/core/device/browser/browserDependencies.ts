import type { AppDependencies } from '@/core/dependencies';
import { appLifecycle } from '@/core/device/appLifecycle';
import { createConnectivity } from '@/core/device/connectivity';
import { documentPicker } from '@/core/device/documentPicker';
import type { SessionStorage } from '@/core/device/sharedAdapters';
import { createApiClient } from '@/core/transport/apiClient';

import { fileDownloader } from './fileDownloader';

const SESSION_KEY = 'gable.session';

/** With the cookie transport, `storage` holds the user's profile and no token. */
export function createWebSessionStorage(
  storage: Storage,
  transport: SessionStorage['transport'],
): SessionStorage {
  return {
    transport,
    readSession: async () => storage.getItem(SESSION_KEY),
    writeSession: async (serializedSession) => storage.setItem(SESSION_KEY, serializedSession),
    deleteSession: async () => storage.removeItem(SESSION_KEY),
  };
}

export function createBrowserDependencies(apiUrl: string): AppDependencies {
  return {
    createApiClient: (token) => createApiClient({ apiUrl, token }),
    openSocket: (url) => new WebSocket(url),
    sessionStorage: createWebSessionStorage(window.localStorage, 'cookie'),
    connectivity: createConnectivity(),
    appLifecycle,
    documentPicker,
    fileExporter: fileDownloader,
  };
}
