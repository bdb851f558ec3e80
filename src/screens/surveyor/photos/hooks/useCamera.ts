import { useEffect, useRef, useState } from 'react';

import type {
  PermissionStatus,
  ViewfinderHandle,
  ViewfinderProps,
} from '@/core/device/captureAdapters';
import { logError } from '@/core/logging/logError';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';

import type { CapturedImage } from '../capturedImage';
import { useCameraPermission } from './useCameraPermission';

const START_FAILURE = 'The camera could not start. Close it and try again, or use the library.';

interface CameraControls {
  permission: PermissionStatus | undefined;
  viewfinderProps: Omit<ViewfinderProps, 'isTorchOn'>;
  isReady: boolean;
  isBusy: boolean;
  failureMessage: string | null;
  takePhoto: () => void;
  pickPhoto: () => void;
}

export function useCamera(onCapture: (capturedImage: CapturedImage) => void): CameraControls {
  const { capture, storage } = useSurveyorServices();
  const { status: permission, requestPermission } = useCameraPermission();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  useEffect(() => {
    requestPermission().catch((error) => {
      logError('requestPermission', error);
      setFailureMessage(START_FAILURE);
    });
  }, [requestPermission]);

  async function readCamera(): Promise<CapturedImage | null> {
    const takenAt = storage.getCurrentTime();
    const image = await viewfinderRef.current?.takePicture();
    if (!image) {
      return null;
    }
    // Requested after the picture, because the first request's prompt would pause the camera.
    const coordinates = capture.getCoordinates().catch((error) => {
      logError('getCoordinates', error);
      return null;
    });
    return { image, takenAt, coordinates, captureSource: 'camera' };
  }

  async function readLibrary(): Promise<CapturedImage | null> {
    const image = await capture.pickLibraryImage();
    const takenAt = image?.takenAt ?? storage.getCurrentTime();
    return image && { image, takenAt, captureSource: 'library' };
  }

  async function captureImage(
    readImage: () => Promise<CapturedImage | null>,
    messageOnFailure: string,
  ): Promise<void> {
    setIsBusy(true);
    setFailureMessage(null);
    try {
      const capturedImage = await readImage();
      if (capturedImage) {
        onCapture(capturedImage);
      }
    } catch (error) {
      logError('captureImage', error);
      setFailureMessage(messageOnFailure);
    }
    setIsBusy(false);
  }

  return {
    permission,
    viewfinderProps: {
      ref: viewfinderRef,
      onReady: () => setHasStarted(true),
      onError: () => setFailureMessage(START_FAILURE),
    },
    isReady: hasStarted && permission === 'granted',
    isBusy,
    failureMessage,
    takePhoto: () => captureImage(readCamera, 'The photo could not be taken. Try again.'),
    pickPhoto: () => captureImage(readLibrary, 'That photo could not be opened. Try another.'),
  };
}
