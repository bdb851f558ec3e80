import type {
  PhotoFileStore,
  PhotoUploadRequest,
  SourceImage,
} from '@/core/device/captureAdapters';

import type { TestNetwork } from '../device/testNetwork';

const ONE_PIXEL_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** A valid JPEG that is unique to `photoId`: decoders ignore bytes after the end marker. */
export function buildJpegBytes(photoId: string): Buffer {
  return Buffer.concat([ONE_PIXEL_JPEG, Buffer.from(photoId)]);
}

export class FakePhotoFileStore implements PhotoFileStore {
  readonly files = new Map<string, Buffer>();

  constructor(private readonly network: TestNetwork) {}

  async saveImage(_image: SourceImage, photoId: string) {
    const localUri = `${photoId}.jpg`;
    this.files.set(localUri, buildJpegBytes(photoId));
    return localUri;
  }

  async getDisplayUri(localUri: string) {
    return this.files.has(localUri) ? `file:///photos/${localUri}` : null;
  }

  async getByteCount(localUri: string) {
    return this.files.get(localUri)?.length ?? null;
  }

  async uploadFile({ localUri, url, headers, fields, signal }: PhotoUploadRequest) {
    const upload = { fields, bytes: this.files.get(localUri)! };
    const response = await this.network.sendRequest(
      { method: 'POST', url, headers, upload },
      { signal },
    );
    return { status: response.status, body: JSON.stringify(response.body) };
  }

  async deleteFile(localUri: string) {
    this.files.delete(localUri);
  }
}
