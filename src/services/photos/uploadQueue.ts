import { selectSurveyOps } from '@/core/database/opQueue';
import {
  markPhotoUploaded,
  type PhotoFile,
  recordFailedUpload,
  selectPendingPhotoFiles,
} from '@/core/database/photoFileTable';
import type { SqlConnection } from '@/core/database/sqlConnection';
import { requireSurvey } from '@/core/database/surveyTable';
import { classifyError, type RequestFailure } from '@/core/transport/requestFailure';
import { groupBy } from '@/domain/groupBy';
import { findRecord } from '@/domain/surveyRecords';
import type { SyncContext } from '@/services/sync/syncContext';

import { uploadPhotoFile } from './photoUpload';

const CONCURRENT_UPLOAD_COUNT = 3;

interface UploadOptions {
  authHeaders: Record<string, string>;
  acquireWakeLock(): () => void;
  /** A refused file would be refused again, so it is sent only on request. */
  includeRejected: boolean;
}

/**
 * Omits a file whose record has yet to reach the server, or is being deleted. After a rejected
 * op the server may hold an earlier version, which blocks approval until its bytes arrive.
 */
async function listUploadableFiles(connection: SqlConnection): Promise<PhotoFile[]> {
  const filesBySurvey = groupBy(await selectPendingPhotoFiles(connection), (file) => file.surveyId);
  const uploadableFiles: PhotoFile[] = [];
  for (const [surveyId, files] of filesBySurvey) {
    const { serverCopy } = await requireSurvey(connection, surveyId);
    const blockedIds = (await selectSurveyOps(connection, surveyId))
      .filter((op) => op.state !== 'rejected')
      .filter((op) => op.op === 'delete' || !findRecord(serverCopy, 'photo', op.entityId))
      .map((op) => op.entityId);
    uploadableFiles.push(...files.filter(({ photoId }) => !blockedIds.includes(photoId)));
  }
  // A file that always fails must not block the others.
  return uploadableFiles.sort((first, second) => first.attempts - second.attempts);
}

async function uploadAndRecord(
  context: SyncContext,
  { authHeaders }: UploadOptions,
  file: PhotoFile,
): Promise<RequestFailure | null> {
  const { database } = context.storage;
  try {
    await uploadPhotoFile(context, authHeaders, file);
    await database.runQuery((connection) => markPhotoUploaded(connection, file.photoId));
    return null;
  } catch (error) {
    const failure = classifyError(error);
    if (failure.kind !== 'unauthorized' && !context.signal.aborted) {
      const state = failure.kind === 'refused' ? 'rejected' : 'queued';
      await database.runQuery((connection) =>
        recordFailedUpload(connection, { id: file.photoId, state, message: failure.message }),
      );
    }
    return failure;
  }
}

/** Rejects with a failure that is worth a retry. A refused file fails alone. */
export async function uploadPendingPhotos(
  context: SyncContext,
  options: UploadOptions,
): Promise<void> {
  const { storage, syncStore } = context;
  const files = await storage.database.runQuery(listUploadableFiles);
  const queue = files.filter((file) => options.includeRejected || file.state !== 'rejected');
  const totalCount = queue.length;
  if (totalCount === 0) {
    return;
  }

  const uploadingIds = new Set<string>();
  let completedCount = 0;
  const publishProgress = (): void =>
    syncStore.setState({
      uploadProgress: { completedCount, totalCount },
      uploadingPhotoIds: [...uploadingIds],
    });

  async function runWorker(): Promise<void> {
    for (let file = queue.shift(); file && !context.signal.aborted; file = queue.shift()) {
      uploadingIds.add(file.photoId);
      publishProgress();
      const failure = await uploadAndRecord(context, options, file);
      uploadingIds.delete(file.photoId);
      completedCount += failure ? 0 : 1;
      publishProgress();
      storage.notifyChanged('sync');
      if (failure && failure.kind !== 'refused') {
        throw failure;
      }
    }
  }

  const releaseWakeLock = options.acquireWakeLock();
  const workers = Array.from({ length: CONCURRENT_UPLOAD_COUNT }, runWorker);
  await Promise.allSettled(workers);
  releaseWakeLock();
  syncStore.setState({ uploadProgress: null, uploadingPhotoIds: [] });
  await Promise.all(workers);
}
