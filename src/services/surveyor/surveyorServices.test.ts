import { selectRateSets } from '@/core/database/rateTables';
import { SURVEYOR } from '@test/builders/surveys';
import { setUpDevice } from '@test/device/setUpDevice';
import { FakeServer } from '@test/fake-server/fakeServer';

it('ends the session of a deactivated user at the next sync', async () => {
  const { server, device } = await setUpDevice();
  server.user.active = false;

  await device.runSync();

  expect(device.hasSessionEnded).toBe(true);
});

it('counts no attempt for a 401', async () => {
  const { server, device, surveyId } = await setUpDevice({ status: 'in_progress' });
  await device.saveHazard(surveyId);
  server.user.active = false;

  await device.runSync();

  expect(await device.listPendingItems()).toMatchObject([{ attempts: 0, state: 'queued' }]);
});

it('purges synced surveys, their photos and the rates at sign-out', async () => {
  const { server, device, surveyId } = await setUpDevice();
  server.activateRateSet();
  await device.addPhoto(surveyId);
  await device.runSync();

  await device.signOut();
  await device.signIn(server);

  const storedData = [
    await device.listSurveys(),
    await device.runQuery(selectRateSets),
    [...device.photoFiles],
  ];
  expect(storedData).toEqual([[], [], []]);
});

it('delivers pending work after the same user signs in again', async () => {
  const { server, device, surveyId } = await setUpDevice();
  const photoId = await device.addPhoto(surveyId);
  await device.signOut();

  await device.signIn(server);
  await device.runSync();

  expect(server.getSurvey(surveyId).photos).toMatchObject([{ remoteKey: photoId }]);
});

it("gives a second user nothing from the first user's sync in flight", async () => {
  const { server, device, surveyId } = await setUpDevice();
  await device.addPhoto(surveyId);
  const secondAccount = new FakeServer({ ...SURVEYOR, id: device.storage.generateId() });
  const lateResponse = new Promise((resolve) => {
    device.network.faults.set('/sync/push', async (request, forward) => {
      await device.signOut();
      await device.signIn(secondAccount);
      return forward(request).finally(resolve);
    });
  });

  await Promise.all([device.runSync(), lateResponse]);

  expect([
    await device.listSurveys(),
    await device.listPendingItems(),
    [...device.photoFiles],
  ]).toEqual([[], [], []]);
  expect(device.network.requests.map(({ headers }) => headers.Authorization)).toEqual([
    `Bearer ${server.token}`,
  ]);
});
