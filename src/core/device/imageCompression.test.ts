import { ImageManipulator } from 'expo-image-manipulator';

import { compressImage } from './imageCompression';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(width, height) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/output.jpg' });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('limits the long edge of a %i x %i image', async (width, height, expectedSize) => {
  const { context } = mockDecodedImage(width, height);

  await compressImage('file:///cache/input.jpg');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

it('does not enlarge a small image', async () => {
  const { context } = mockDecodedImage(800, 600);

  await compressImage('file:///cache/input.jpg');

  expect(context.resize).not.toHaveBeenCalled();
});

it('releases the decoded image when the save fails', async () => {
  const { image } = mockDecodedImage(4032, 3024);
  image.saveAsync.mockRejectedValue(new Error('Disk full'));

  await expect(compressImage('file:///cache/input.jpg')).rejects.toThrow('Disk full');

  expect(image.release).toHaveBeenCalled();
});
