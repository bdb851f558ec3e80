import { selectSurveyIdsWithDrafts } from '@/core/database/formDraftTable';
import {
  deletePhotoFileRow,
  type PhotoFile,
  selectObsoletePhotoFiles,
  selectSurveyPhotoFiles,
} from '@/core/database/photoFileTable';
import { deleteRateSetsExcept } from '@/core/database/rateTables';
import { writeSettings } from '@/core/database/settingsTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import { deleteSurveys } from '@/core/database/surveyTable';
import type { LocalSurveySummary } from '@/domain/localSurvey';
import { listLocalSurveys } from '@/services/survey-records/surveyQueries';
import type { DeviceStorage } from '@/services/surveyor/deviceStorage';

/** Deletes each file before its row, so an interruption leaves no untracked file. */
export async function removePhotoFiles(
  storage: DeviceStorage,
  connection: SqlConnection,
  files: PhotoFile[],
): Promise<void> {
  for (const file of files) {
    await storage.photoFiles.deleteFile(file.localUri);
    await deletePhotoFileRow(connection, file.photoId);
  }
}

export async function removeSurveys(
  storage: DeviceStorage,
  connection: SqlConnection,
  surveyIds: string[],
): Promise<void> {
  await removePhotoFiles(storage, connection, await selectSurveyPhotoFiles(connection, surveyIds));
  await deleteSurveys(connection, surveyIds);
}

async function listSyncedSurveys(connection: SqlConnection): Promise<LocalSurveySummary[]> {
  return (await listLocalSurveys(connection)).filter(({ syncState }) => syncState === 'synced');
}

export function removeObsoleteData(storage: DeviceStorage): Promise<void> {
  return storage.database.runTransaction(async (connection) => {
    await removePhotoFiles(storage, connection, await selectObsoletePhotoFiles(connection));
    const surveys = await listSyncedSurveys(connection);
    const hiddenIds = surveys.filter(({ isVisible }) => !isVisible).map(({ id }) => id);
    await removeSurveys(storage, connection, hiddenIds);
  });
}

/** Runs at sign-out. A survey with pending work or a draft stays for this user's next sign-in. */
export function purgeSyncedData(storage: DeviceStorage): Promise<void> {
  return storage.database.runTransaction(async (connection) => {
    const idsWithDrafts = await selectSurveyIdsWithDrafts(connection);
    const syncedIds = (await listSyncedSurveys(connection)).map(({ id }) => id);
    const removableIds = syncedIds.filter((id) => !idsWithDrafts.includes(id));
    await removeSurveys(storage, connection, removableIds);
    await deleteRateSetsExcept(connection, []);
    await writeSettings(connection, { pullCursor: 0, activeRateSetId: null, lastSyncedAt: null });
  });
}
