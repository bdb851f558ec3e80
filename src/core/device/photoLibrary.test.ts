import { launchImageLibraryAsync } from 'expo-image-picker';

import { pickLibraryImage } from './photoLibrary';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

it.each([
  [{ DateTimeOriginal: '2026:07:09 14:30:05' }, new Date(2026, 6, 9, 14, 30, 5)],
  [
    { DateTimeOriginal: '2026:07:09 14:30:05', OffsetTimeOriginal: '+02:00' },
    new Date('2026-07-09T12:30:05Z'),
  ],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
  [null, null],
])('reads the capture time from EXIF %j', async (exif, expectedTime) => {
  const asset = { uri: 'file:///cache/1.jpg', width: 800, height: 600, exif };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect((await pickLibraryImage()).takenAt).toEqual(expectedTime);
});

it('resolves to null when the user cancels', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickLibraryImage()).toBeNull();
});
