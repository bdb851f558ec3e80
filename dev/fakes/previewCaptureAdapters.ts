import { randomUUID } from 'expo-crypto';

import type { CaptureAdapters, PermissionStatus } from '@/core/device/captureAdapters';
import { pickLibraryImage } from '@/core/device/photoLibrary';
import { openUserDatabase } from '@/core/device/userDatabase';

import type { DatabaseLock } from './databaseLock';
import type { DeviceSettingsStore } from './deviceSettings';
import { FakeViewfinder } from './FakeViewfinder';
import { createPreviewPhotoFileStore } from './previewPhotoFileStore';

const FAKE_COORDINATES = { lat: 53.8175, lng: -1.5371 };
const LOW_FREE_BYTE_COUNT = 120_000_000;
const NORMAL_FREE_BYTE_COUNT = 32_000_000_000;

export function createPreviewCaptureAdapters(
  settingsStore: DeviceSettingsStore,
  databaseLock: DatabaseLock,
): CaptureAdapters {
  const getSettings = settingsStore.getState;
  const getPermission = async (): Promise<PermissionStatus> =>
    getSettings().isCameraDenied ? 'denied' : 'granted';

  return {
    camera: { Viewfinder: FakeViewfinder, getPermission, requestPermission: getPermission },
    async openDatabase(userId) {
      await databaseLock.getState().acquireLock();
      return openUserDatabase(userId);
    },
    createPhotoFileStore: (userId) => createPreviewPhotoFileStore(userId, settingsStore),
    pickLibraryImage,
    getCoordinates: async () => (getSettings().isLocationDenied ? null : FAKE_COORDINATES),
    getFreeByteCount: () =>
      getSettings().isStorageLow ? LOW_FREE_BYTE_COUNT : NORMAL_FREE_BYTE_COUNT,
    acquireWakeLock: () => () => {},
    openSystemSettings: async () =>
      window.alert('A phone opens Settings here. In this preview, use the dev toolbar.'),
    generateId: randomUUID,
  };
}
