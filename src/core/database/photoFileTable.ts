import {
  type DeliveryStatus,
  FAILED_ATTEMPT_ASSIGNMENTS,
  type FailedAttempt,
} from './deliveryState';
import type { SqlConnection } from './sqlConnection';

interface NewPhotoFile {
  photoId: string;
  surveyId: string;
  localUri: string;
  takenAt: string;
}

export interface PhotoFile extends NewPhotoFile, DeliveryStatus {
  uploadState: 'pending' | 'uploaded' | 'failed';
}

const SELECT_PHOTO_FILES = `
  SELECT photo_id AS photoId, survey_id AS surveyId, local_uri AS localUri, taken_at AS takenAt,
    upload_state AS uploadState, state, attempts, last_error AS lastError
  FROM photo_files`;

export function selectSurveyPhotoFiles(
  connection: SqlConnection,
  surveyIds: string[],
): Promise<PhotoFile[]> {
  return connection.getAllAsync(
    `${SELECT_PHOTO_FILES} WHERE survey_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(surveyIds)],
  );
}

export function selectPendingPhotoFiles(connection: SqlConnection): Promise<PhotoFile[]> {
  return connection.getAllAsync(
    `${SELECT_PHOTO_FILES} WHERE upload_state <> 'uploaded' ORDER BY rowid`,
    [],
  );
}

export async function insertPhotoFile(
  connection: SqlConnection,
  file: NewPhotoFile,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO photo_files (photo_id, survey_id, local_uri, taken_at) VALUES (?, ?, ?, ?)',
    [file.photoId, file.surveyId, file.localUri, file.takenAt],
  );
}

export async function markPhotoUploaded(connection: SqlConnection, photoId: string): Promise<void> {
  await connection.runAsync("UPDATE photo_files SET upload_state = 'uploaded' WHERE photo_id = ?", [
    photoId,
  ]);
}

export async function requeueRejectedUploads(
  connection: SqlConnection,
  photoIds: string[],
): Promise<void> {
  await connection.runAsync(
    `UPDATE photo_files SET state = 'queued', attempts = 0, last_error = NULL
     WHERE state = 'rejected' AND photo_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(photoIds)],
  );
}

export async function recordFailedUpload(
  connection: SqlConnection,
  attempt: FailedAttempt,
): Promise<void> {
  await connection.runAsync(
    `UPDATE photo_files SET upload_state = 'failed', ${FAILED_ATTEMPT_ASSIGNMENTS}
     FROM json_each(?) AS attempt WHERE photo_id = attempt.value ->> 'id'`,
    [JSON.stringify([attempt])],
  );
}

/** Selects uploaded files of approved surveys, and files of photos that the server has deleted. */
export function selectObsoletePhotoFiles(connection: SqlConnection): Promise<PhotoFile[]> {
  return connection.getAllAsync(
    `${SELECT_PHOTO_FILES}
     WHERE (
       upload_state = 'uploaded'
       AND survey_id IN (SELECT id FROM surveys WHERE summary ->> 'status' = 'approved')
     ) OR photo_id IN (
       SELECT photo.value ->> 'id' FROM survey_details, json_each(detail, '$.photos') AS photo
       WHERE survey_id IN (SELECT survey_id FROM photo_files) AND photo.value ->> 'deleted'
       EXCEPT SELECT entity_id FROM sync_ops
     )`,
    [],
  );
}

export async function deletePhotoFileRow(
  connection: SqlConnection,
  photoId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM photo_files WHERE photo_id = ?', [photoId]);
}
