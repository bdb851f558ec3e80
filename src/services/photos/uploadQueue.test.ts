import { deleteRecord, updateRecord } from '@/services/survey-records/recordWrites';
import { setUpDevice } from '@test/device/setUpDevice';
import { dropRequest, dropResponse } from '@test/device/testNetwork';
import { buildJpegBytes } from '@test/fakes/fakePhotoFileStore';

it('uploads the bytes of a photo', async () => {
  const { server, device, surveyId } = await setUpDevice();
  const photoId = await device.addPhoto(surveyId);

  await device.runSync();

  expect(server.readPhoto(photoId)).toEqual(buildJpegBytes(photoId));
});

it('does not upload a photo before its record', async () => {
  const { device, surveyId } = await setUpDevice();
  await device.addPhoto(surveyId);
  device.network.faults.set('/sync/push', dropRequest);

  await device.runSync();

  expect(device.network.listRequests('/photos')).toEqual([]);
});

it('uploads three photos at a time', async () => {
  const { device, surveyId } = await setUpDevice();
  await Promise.all(Array.from({ length: 8 }, () => device.addPhoto(surveyId)));
  const activeCounts: number[] = [];
  device.services.syncStore.subscribe((state) => activeCounts.push(state.uploadingPhotoIds.length));

  await device.runSync();

  expect(Math.max(...activeCounts)).toBe(3);
});

it('stays pending and keeps the file when records sync and photos do not', async () => {
  const { server, device, surveyId } = await setUpDevice();
  await device.addPhoto(surveyId);
  device.network.faults.set('/photos', dropRequest);
  server.updateSurvey(surveyId, { cancelledAt: new Date().toISOString() });

  await device.runSync();
  await device.runSync();

  expect((await device.getSurvey(surveyId)).syncState).toBe('pending');
  expect(device.photoFiles.size).toBe(1);
});

it('uploads a photo whose deletion the server rejected', async () => {
  const { server, device, surveyId } = await setUpDevice();
  const id = await device.addPhoto(surveyId);
  device.network.faults.set('/photos', dropRequest);
  await device.runSync();
  await deleteRecord(device.storage, { entity: 'photo', surveyId, id });
  server.changeStatus(surveyId, 'completed');
  device.network.faults.clear();

  await device.runSync();

  expect(server.getSurvey(surveyId).photos).toMatchObject([{ remoteKey: id }]);
});

it('uploads a photo whose record arrived unacknowledged before a reassignment', async () => {
  const { server, device, surveyId } = await setUpDevice();
  const id = await device.addPhoto(surveyId);
  device.network.faults.set('/', dropResponse);
  await device.runSync();
  await updateRecord(device.storage, { entity: 'photo', surveyId, id }, { caption: 'Edited' });
  server.updateSurvey(surveyId, { surveyorId: device.storage.generateId() });
  device.network.faults.clear();

  await device.runSync();

  expect(server.getSurvey(surveyId).photos).toMatchObject([{ remoteKey: id }]);
});

it('uploads a photo without a retry once its survey is assigned back', async () => {
  const { server, device, surveyId } = await setUpDevice();
  const id = await device.addPhoto(surveyId);
  server.updateSurvey(surveyId, { surveyorId: device.storage.generateId() });
  await device.runSync();
  server.updateSurvey(surveyId, { surveyorId: server.user.id });

  await device.runSync('scheduled');

  expect(server.getSurvey(surveyId).photos).toMatchObject([{ remoteKey: id }]);
});

it('fails only the photo whose file is missing, and asks for a retake', async () => {
  const { device, surveyId } = await setUpDevice();
  const missingId = await device.addPhoto(surveyId);
  device.photoFiles.clear();
  await device.addPhoto(surveyId);

  await device.runSync();

  expect(await device.listPendingItems()).toMatchObject([
    { id: missingId, canDiscard: true, lastError: expect.stringContaining('Take it again') },
  ]);
});

it.each([
  ['completed', 1],
  ['approved', 0],
] as const)('once the survey is %s, keeps %i uploaded file', async (status, expectedCount) => {
  const { server, device, surveyId } = await setUpDevice();
  await device.addPhoto(surveyId);
  await device.runSync();
  server.changeStatus(surveyId, status);

  await device.runSync();

  expect(device.photoFiles.size).toBe(expectedCount);
});
