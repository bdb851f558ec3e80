import type { AppDependencies } from '@/core/dependencies';
import { appLifecycle } from '@/core/device/appLifecycle';
import { createConnectivity } from '@/core/device/connectivity';
import { documentPicker } from '@/core/device/documentPicker';
import { createApiClient } from '@/core/transport/apiClient';

import { fileSharer } from './fileSharer';
import { secureSessionStorage } from './secureSessionStorage';

export function createNativeDependencies(apiUrl: string): AppDependencies {
  return {
    createApiClient: (token) => createApiClient({ apiUrl, token }),
    openSocket: (url) => new WebSocket(url),
    sessionStorage: secureSessionStorage,
    connectivity: createConnectivity(),
    appLifecycle,
    documentPicker,
    fileExporter: fileSharer,
  };
}
