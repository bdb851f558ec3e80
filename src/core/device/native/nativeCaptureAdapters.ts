import { Camera } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import type { CaptureAdapters } from '@/core/device/captureAdapters';
import { pickLibraryImage } from '@/core/device/photoLibrary';
import { openUserDatabase } from '@/core/device/userDatabase';
import { logError } from '@/core/logging/logError';

import { CameraViewfinder } from './CameraViewfinder';
import { createCoordinatesReader } from './location';
import { createPhotoFileStore } from './photoFileStore';

function acquireWakeLock(): () => void {
  // Each lock has its own tag, because the camera and the photo upload can overlap.
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch((error) =>
    logError('acquireWakeLock', error),
  );
  return () => {
    activation
      .then(() => deactivateKeepAwake(tag))
      .catch((error) => logError('releaseWakeLock', error));
  };
}

export const nativeCaptureAdapters: CaptureAdapters = {
  camera: {
    Viewfinder: CameraViewfinder,
    getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  },
  openDatabase: openUserDatabase,
  createPhotoFileStore,
  pickLibraryImage,
  getCoordinates: createCoordinatesReader(),
  getFreeByteCount: () => Paths.availableDiskSpace,
  acquireWakeLock,
  openSystemSettings: () => Linking.openSettings(),
  generateId: randomUUID,
};
