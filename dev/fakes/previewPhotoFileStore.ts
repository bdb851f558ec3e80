import type { PhotoFileStore } from '@/core/device/captureAdapters';
import { compressImage } from '@/core/device/imageCompression';

import type { DeviceSettingsStore } from './deviceSettings';
import { sendUnlessOffline } from './previewDependencies';

/** Keeps photos in the browser's Cache Storage, so they survive a reload. */
export function createPreviewPhotoFileStore(
  userId: string,
  settingsStore: DeviceSettingsStore,
): PhotoFileStore {
  const cachePromise = window.caches.open(`gable-photos-${userId}`);
  const objectUrls = new Map<string, string>();

  async function readBlob(localUri: string): Promise<Blob | undefined> {
    const response = await (await cachePromise).match(`/${localUri}`);
    return response?.blob();
  }

  return {
    async saveImage(image, photoId) {
      const localUri = `${photoId}.jpg`;
      const response = await fetch(await compressImage(image.uri));
      await (await cachePromise).put(`/${localUri}`, new Response(await response.blob()));
      return localUri;
    },

    async getDisplayUri(localUri) {
      const blob = await readBlob(localUri);
      if (blob === undefined) {
        return null;
      }
      const objectUrl = objectUrls.get(localUri) ?? URL.createObjectURL(blob);
      objectUrls.set(localUri, objectUrl);
      return objectUrl;
    },

    getByteCount: async (localUri) => (await readBlob(localUri))?.size ?? null,

    async uploadFile({ localUri, url, headers, fields, signal }) {
      const blob = await readBlob(localUri);
      if (blob === undefined) {
        throw new Error(`No file is stored for localUri ${localUri}`);
      }
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', blob, localUri);
      const response = await sendUnlessOffline(settingsStore, () =>
        fetch(url, { method: 'POST', headers, body, signal }),
      );
      return { status: response.status, body: await response.text() };
    },

    async deleteFile(localUri) {
      await (await cachePromise).delete(`/${localUri}`);
    },
  };
}
