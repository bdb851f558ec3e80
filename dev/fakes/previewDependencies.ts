import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

import type { AppDependencies } from '@/core/dependencies';
import {
  createBrowserDependencies,
  createWebSessionStorage,
} from '@/core/device/browser/browserDependencies';
import { createApiClient } from '@/core/transport/apiClient';

import type { DeviceSettingsStore } from './deviceSettings';

/** Rejects without calling `sendRequest` in airplane mode, and drops a response that arrives in it. */
export async function sendUnlessOffline<Result>(
  settingsStore: DeviceSettingsStore,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  function assertOnline(): void {
    if (settingsStore.getState().isAirplaneMode) {
      throw new AxiosError('isAirplaneMode is true', AxiosError.ERR_NETWORK);
    }
  }
  assertOnline();
  const result = await sendRequest();
  assertOnline();
  return result;
}

export function createPreviewDependencies(
  apiUrl: string,
  settingsStore: DeviceSettingsStore,
): AppDependencies {
  const { fileExporter, ...browserDependencies } = createBrowserDependencies(apiUrl);
  const adapter: AxiosAdapter = (config) =>
    sendUnlessOffline(settingsStore, () => getAdapter('xhr')(config));

  return {
    ...browserDependencies,
    createApiClient: (token) => createApiClient({ apiUrl, token, adapter }),
    // A token in sessionStorage lets two tabs hold two users.
    sessionStorage: createWebSessionStorage(window.sessionStorage, 'token'),
    // The app closes its socket, and opens none, while this reports false.
    connectivity: {
      subscribe(listener) {
        listener(!settingsStore.getState().isAirplaneMode);
        return settingsStore.subscribe(({ isAirplaneMode }) => listener(!isAirplaneMode));
      },
    },
    fileExporter: {
      ...fileExporter,
      exportRemoteCsv: (file) =>
        sendUnlessOffline(settingsStore, () => fileExporter.exportRemoteCsv(file)),
      exportReport: (report) =>
        sendUnlessOffline(settingsStore, () => fileExporter.exportReport(report)),
    },
  };
}
