import { setUpDevice } from '@test/device/setUpDevice';

const POSITION = { lat: 53.82, lng: -1.54 };

it('saves without coordinates when the position request never resolves', async () => {
  const { device, surveyId } = await setUpDevice();

  await device.addPhoto(surveyId, { coordinates: new Promise(() => {}) });

  expect((await device.getSurvey(surveyId)).photos).toMatchObject([{ lat: null, lng: null }]);
});

it.each([
  [5_000, POSITION],
  [300_000, { lat: null, lng: null }],
])('given a position after %i ms, stores %j', async (delayMs, expectedFields) => {
  const { device, surveyId } = await setUpDevice();
  let resolvePosition;
  const coordinates = new Promise((resolve) => (resolvePosition = resolve));
  await device.addPhoto(surveyId, { coordinates });

  device.clockOffsetMs = delayMs;
  resolvePosition(POSITION);
  await device.runSync();

  expect((await device.getSurvey(surveyId)).photos).toMatchObject([expectedFields]);
});

it('leaves no file when the record cannot be saved', async () => {
  const { device, surveyId } = await setUpDevice({ status: 'approved' });

  await Promise.allSettled([device.addPhoto(surveyId)]);

  expect(device.photoFiles.size).toBe(0);
});
