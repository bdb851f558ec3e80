import type { CaptureSource, PhotoParentType } from '@/api';
import { insertPhotoFile } from '@/core/database/photoFileTable';
import type { Coordinates, SourceImage } from '@/core/device/captureAdapters';
import { logError } from '@/core/logging/logError';
import { updateRecord } from '@/services/survey-records/recordWrites';
import { editSurvey } from '@/services/survey-records/surveyTransaction';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

// The device may have moved before a later position arrives.
const MAX_POSITION_DELAY_MS = 60_000;

export interface NewPhoto {
  surveyId: string;
  parentType: PhotoParentType;
  parentId: string | null;
  image: SourceImage;
  caption: string;
  takenAt: Date;
  captureSource: CaptureSource;
  /** The position request that began at the shutter. Omitted for a library photo. */
  coordinates?: Promise<Coordinates | null>;
}

async function saveCoordinates(
  storage: DeviceStorage,
  id: string,
  { surveyId, coordinates }: NewPhoto,
): Promise<void> {
  const savedAt = storage.getCurrentTime().getTime();
  const position = await coordinates;
  if (position && storage.getCurrentTime().getTime() - savedAt <= MAX_POSITION_DELAY_MS) {
    await updateRecord(storage, { entity: 'photo', surveyId, id }, position);
  }
}

/** Stores the file, then the record, and returns the photo's id. It never waits for a position. */
export async function addPhoto(storage: DeviceStorage, photo: NewPhoto): Promise<string> {
  const { surveyId, parentType, parentId, caption, captureSource } = photo;
  const photoId = storage.generateId();
  const takenAt = photo.takenAt.toISOString();
  const localUri = await storage.photoFiles.saveImage(photo.image, photoId);
  try {
    await editSurvey(storage, surveyId, async (transaction) => {
      await insertPhotoFile(transaction.connection, { photoId, surveyId, localUri, takenAt });
      await transaction.saveRecord('photo', photoId, {
        parentType,
        parentId,
        caption,
        captureSource,
        takenAt,
        lat: null,
        lng: null,
        remoteKey: null,
      });
    });
  } catch (error) {
    await storage.photoFiles.deleteFile(localUri);
    throw error;
  }
  saveCoordinates(storage, photoId, photo).catch((error) => logError('saveCoordinates', error));
  return photoId;
}
