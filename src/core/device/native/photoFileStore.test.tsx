import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { compressImage } from '@/core/device/imageCompression';

import { createPhotoFileStore } from './photoFileStore';

jest.mock('@/core/device/imageCompression', () => ({ compressImage: jest.fn() }));

function createSourceImage(directory, fileName) {
  const file = new File(directory, fileName);
  file.write('JPEG bytes');
  return { uri: file.uri, width: 4, height: 3 };
}

async function savePhoto(image = createSourceImage(Paths.cache, 'capture.jpg')) {
  const store = createPhotoFileStore('user-1');
  return { store, image, localUri: await store.saveImage(image, 'photo-1') };
}

beforeEach(() => {
  jest.mocked(compressImage).mockImplementation(async (sourceUri) => {
    const outputFile = new File(Paths.cache, 'compressed.jpg');
    await new File(sourceUri).copy(outputFile);
    return outputFile.uri;
  });
});

it('moves a photo to the document directory under a relative localUri', async () => {
  const { store, localUri } = await savePhoto();

  expect(localUri).toBe('photo-1.jpg');
  expect(await store.getDisplayUri(localUri)).toBe(
    `${Paths.document.uri}photos/user-1/photo-1.jpg`,
  );
});

it('keeps a photo when the cache directory is emptied', async () => {
  const { store, localUri } = await savePhoto();

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(await store.getByteCount(localUri)).toBe('JPEG bytes'.length);
});

it('finds a photo after the document directory has moved', async () => {
  const { localUri } = await savePhoto();
  const newDirectory = new Directory(Paths.cache, 'new-container');
  newDirectory.create();
  await new Directory(Paths.document, 'photos').move(newDirectory);
  jest.spyOn(Paths, 'document', 'get').mockReturnValueOnce(newDirectory);

  expect(await createPhotoFileStore('user-1').getDisplayUri(localUri)).toContain('new-container');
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

it('can save the same source image again', async () => {
  const { store, image } = await savePhoto();

  expect(await store.saveImage(image, 'photo-2')).toBe('photo-2.jpg');
});

it('deletes a cached source image when the next one is saved', async () => {
  const { store, image } = await savePhoto();

  await store.saveImage(createSourceImage(Paths.cache, 'next.jpg'), 'photo-2');

  expect(new File(image.uri).exists).toBe(false);
});

it('keeps a source image that is outside the cache', async () => {
  const { store, image } = await savePhoto(createSourceImage(Paths.document, 'original.jpg'));

  await store.saveImage(createSourceImage(Paths.cache, 'next.jpg'), 'photo-2');

  expect(new File(image.uri).exists).toBe(true);
});
