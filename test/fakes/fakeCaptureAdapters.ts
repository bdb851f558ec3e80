import { useEffect, useImperativeHandle } from 'react';

import type {
  CaptureAdapters,
  Coordinates,
  LibraryImage,
  PermissionStatus,
  ViewfinderProps,
} from '@/core/device/captureAdapters';

import { createFakeStorageAdapters } from './fakeStorageAdapters';
import type { TestNetwork } from '../device/testNetwork';

/** Every permission is granted. A test overrides a result with the jest.fn methods. */
export function createFakeCaptureAdapters(network: TestNetwork) {
  const takePicture = jest.fn(async () => ({
    uri: 'file:///cache/capture.jpg',
    width: 4000,
    height: 3000,
  }));
  const releaseWakeLock = jest.fn();

  function Viewfinder({ ref, onReady }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ takePicture }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return null;
  }

  const adapters = {
    ...createFakeStorageAdapters(network),
    camera: {
      Viewfinder,
      getPermission: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
      requestPermission: jest.fn(async (): Promise<PermissionStatus> => 'granted'),
    },
    pickLibraryImage: jest.fn(async (): Promise<LibraryImage | null> => null),
    getCoordinates: jest.fn(async (): Promise<Coordinates | null> => ({ lat: 53.8, lng: -1.5 })),
    getFreeByteCount: jest.fn(() => 32_000_000_000),
    acquireWakeLock: jest.fn(() => releaseWakeLock),
    openSystemSettings: jest.fn(async () => {}),
  } satisfies CaptureAdapters;

  return { ...adapters, takePicture, releaseWakeLock };
}
