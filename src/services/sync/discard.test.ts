import { setUpDevice } from '@test/device/setUpDevice';

import { discardPendingItem, discardSurvey } from './discard';

it("restores the server's copy of a discarded edit", async () => {
  const { server, device, surveyId } = await setUpDevice();
  const id = await device.saveHazard(surveyId, { description: 'Synced' });
  await device.runSync();
  await device.saveHazard(surveyId, { id, description: 'Rejected' });
  server.changeStatus(surveyId, 'completed');
  await device.runSync();

  await discardPendingItem(device.storage, { id, surveyId });

  expect(await device.getSurvey(surveyId)).toMatchObject({
    hazards: [{ description: 'Synced' }],
    syncState: 'synced',
  });
});

it('deletes the file of a discarded photo that the server never had', async () => {
  const { server, device, surveyId } = await setUpDevice({ status: 'in_progress' });
  const id = await device.addPhoto(surveyId);
  server.changeStatus(surveyId, 'completed');
  await device.runSync();

  await discardPendingItem(device.storage, { id, surveyId });

  expect(device.photoFiles.size).toBe(0);
});

it('deletes the record of a discarded photo whose file is missing', async () => {
  const { server, device, surveyId } = await setUpDevice();
  const id = await device.addPhoto(surveyId);
  device.photoFiles.clear();
  await device.runSync();

  await discardPendingItem(device.storage, { id, surveyId });
  await device.runSync();

  expect(server.getSurvey(surveyId).photos).toMatchObject([{ deleted: true }]);
});

it('does not discard an item that is only queued', async () => {
  const { device, surveyId } = await setUpDevice({ status: 'in_progress' });
  const id = await device.addPhoto(surveyId);

  await discardPendingItem(device.storage, { id, surveyId });

  expect(await device.listPendingItems()).toMatchObject([{ id, localUri: `${id}.jpg` }]);
});

it('discards a reassigned survey whole', async () => {
  const { server, device, surveyId } = await setUpDevice();
  await device.addPhoto(surveyId);
  server.updateSurvey(surveyId, { surveyorId: device.storage.generateId() });
  await device.runSync();

  await discardSurvey(device.storage, surveyId);

  expect([await device.listSurveys(), device.photoFiles.size]).toEqual([[], 0]);
});

it('refuses to discard a survey that is still assigned', async () => {
  const { device, surveyId } = await setUpDevice();

  await expect(discardSurvey(device.storage, surveyId)).rejects.toThrow('still assigned');
});
