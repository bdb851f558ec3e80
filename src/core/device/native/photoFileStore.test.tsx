import { File, Paths, UploadType } from 'expo-file-system';

import { createPhotoFileStore } from './photoFileStore';

jest.mock('@/core/device/imageCompression', () => ({ compressImage: async (uri) => uri }));

async function savePhoto() {
  const store = createPhotoFileStore('user-1');
  const capturedFile = new File(Paths.cache, 'capture.jpg');
  capturedFile.write('JPEG bytes');
  const localUri = await store.saveImage({ uri: capturedFile.uri, width: 4, height: 3 }, 'photo-1');
  return { store, localUri };
}

it('moves a photo to the document directory under a relative localUri', async () => {
  const { store, localUri } = await savePhoto();

  expect(localUri).toBe('photo-1.jpg');
  expect(await store.getDisplayUri(localUri)).toBe(
    `${Paths.document.uri}photos/user-1/photo-1.jpg`,
  );
});

it("does not find another user's photo", async () => {
  const { localUri } = await savePhoto();

  expect(await createPhotoFileStore('user-2').getDisplayUri(localUri)).toBeNull();
});

it('reports the size of a stored file', async () => {
  const { store, localUri } = await savePhoto();

  expect(await store.getByteCount(localUri)).toBe('JPEG bytes'.length);
});

it('deletes a file idempotently', async () => {
  const { store, localUri } = await savePhoto();

  await store.deleteFile(localUri);
  await store.deleteFile(localUri);

  expect(await store.getByteCount(localUri)).toBeNull();
});

it('uploads as an abortable multipart request', async () => {
  const { store, localUri } = await savePhoto();
  const upload = jest.spyOn(File.prototype, 'upload');
  const url = 'https://gable.test/photos';
  const fields = { photoId: 'photo-1' };
  const { signal } = new AbortController();

  await store.uploadFile({ localUri, url, headers: {}, fields, signal });

  expect(upload.mock.lastCall).toMatchObject([
    url,
    { uploadType: UploadType.MULTIPART, fieldName: 'file', parameters: fields, signal },
  ]);
});
