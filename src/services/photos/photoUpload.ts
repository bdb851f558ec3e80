import { zPhotoUploadResult } from '@/api/zod.gen';
import type { PhotoFile } from '@/core/database/photoFileTable';
import {
  classifyResponse,
  createUnreachableFailure,
  RequestFailure,
} from '@/core/transport/requestFailure';
import type { SyncContext } from '@/services/sync/syncContext';

const UPLOAD_TIMEOUT_MS = 120_000;

function parseResponseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return body;
  }
}

/** Rejects with a RequestFailure unless the server confirms that it holds the bytes. */
export async function uploadPhotoFile(
  { storage, client, signal }: SyncContext,
  authHeaders: Record<string, string>,
  { photoId, surveyId, takenAt, localUri }: PhotoFile,
): Promise<void> {
  const byteCount = await storage.photoFiles.getByteCount(localUri);
  if (byteCount === null) {
    throw new RequestFailure('refused', 'This photo is no longer on this phone. Take it again.');
  }

  const abortController = new AbortController();
  const abortUpload = (): void => abortController.abort();
  const timeout = setTimeout(abortUpload, signal.aborted ? 0 : UPLOAD_TIMEOUT_MS);
  signal.addEventListener('abort', abortUpload);
  const response = await storage.photoFiles
    .uploadFile({
      localUri,
      url: client.buildUrl({ url: '/photos' }),
      headers: authHeaders,
      fields: { photoId, surveyId, takenAt, byteCount: String(byteCount) },
      signal: abortController.signal,
    })
    .catch(() => Promise.reject(createUnreachableFailure()))
    .finally(() => {
      clearTimeout(timeout);
      signal.removeEventListener('abort', abortUpload);
    });

  const body = parseResponseBody(response.body);
  if (!zPhotoUploadResult.safeParse(body).success) {
    throw classifyResponse(response.status, body);
  }
}
