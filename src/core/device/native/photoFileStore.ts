import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { PhotoFileStore } from '@/core/device/captureAdapters';
import { compressImage } from '@/core/device/imageCompression';

export function createPhotoFileStore(userId: string): PhotoFileStore {
  // The operating system can empty the cache directory, where the camera writes.
  const directory = new Directory(Paths.document, 'photos', userId);
  let previousSource: File | null = null;

  function findFile(localUri: string): File | null {
    const file = new File(directory, localUri);
    return file.exists ? file : null;
  }

  /** Full-size originals would fill the cache. The latest stays, because its save can be retried. */
  function deletePreviousSource(source: File): void {
    if (previousSource?.exists && previousSource.uri !== source.uri) {
      previousSource.delete();
    }
    previousSource = source.uri.startsWith(Paths.cache.uri) ? source : null;
  }

  return {
    async saveImage(image, photoId) {
      deletePreviousSource(new File(image.uri));
      const localUri = `${photoId}.jpg`;
      const temporaryFile = new File(await compressImage(image.uri));
      directory.create({ intermediates: true, idempotent: true });
      await temporaryFile.move(new File(directory, localUri), { overwrite: true });
      return localUri;
    },
    getDisplayUri: async (localUri) => findFile(localUri)?.uri ?? null,
    getByteCount: async (localUri) => findFile(localUri)?.size ?? null,
    uploadFile: ({ localUri, url, headers, fields, signal }) =>
      new File(directory, localUri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        parameters: fields,
        headers,
        signal,
      }),
    deleteFile: async (localUri) => findFile(localUri)?.delete(),
  };
}
