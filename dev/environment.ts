import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppDependencies } from '@/core/dependencies';
import type { CaptureAdapters } from '@/core/device/captureAdapters';
import { nativeCaptureAdapters } from '@/core/device/native/nativeCaptureAdapters';
import { createNativeDependencies } from '@/core/device/native/nativeDependencies';

import { createDatabaseLock, type DatabaseLock } from './fakes/databaseLock';
import { createDeviceSettingsStore, type DeviceSettingsStore } from './fakes/deviceSettings';
import { createPreviewCaptureAdapters } from './fakes/previewCaptureAdapters';
import { createPreviewDependencies } from './fakes/previewDependencies';

export interface DevEnvironment {
  apiUrl: string;
  dependencies: AppDependencies;
  captureAdapters: CaptureAdapters;
  /** Present in a browser, where fakes replace the device. */
  preview?: { settingsStore: DeviceSettingsStore; databaseLock: DatabaseLock };
}

/** The API runs on the machine that served the bundle. */
function buildApiUrl(bundlerHostname: string): string {
  return `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

export function createDevEnvironment(): DevEnvironment {
  if (Platform.OS !== 'web') {
    const apiUrl = buildApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
    return {
      apiUrl,
      dependencies: createNativeDependencies(apiUrl),
      captureAdapters: nativeCaptureAdapters,
    };
  }

  // The end-to-end tests set this item, so that one export serves any API port.
  const apiUrl =
    window.sessionStorage.getItem('gable.dev.apiUrl') ?? buildApiUrl(window.location.hostname);
  const settingsStore = createDeviceSettingsStore();
  const databaseLock = createDatabaseLock();
  return {
    apiUrl,
    dependencies: createPreviewDependencies(apiUrl, settingsStore),
    captureAdapters: createPreviewCaptureAdapters(settingsStore, databaseLock),
    preview: { settingsStore, databaseLock },
  };
}
