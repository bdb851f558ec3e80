import { deleteRecord, saveRecord } from '@/services/survey-records/recordWrites';
import { completeSurvey, startSurvey } from '@/services/survey-records/surveyStatus';
import { RECORD_FIELDS } from '@test/builders/surveys';
import { setUpDevice } from '@test/device/setUpDevice';
import { dropRequest, dropResponse, readPushRequest, respondWith } from '@test/device/testNetwork';

const PUSH_PATH = '/sync/push';

async function setUpCompletedDampSurvey() {
  const { server, device, surveyId } = await setUpDevice({ type: 'damp_mould' });
  const reference = { entity: 'damp_finding', surveyId, id: device.storage.generateId() } as const;
  await saveRecord(device.storage, reference, RECORD_FIELDS.damp_finding);
  await completeSurvey(device.storage, surveyId);
  return { server, device, surveyId };
}

it('delivers a record with the time at which it was recorded', async () => {
  const { server, device, surveyId } = await setUpDevice();
  await device.saveHazard(surveyId);
  const { hazards } = await device.getSurvey(surveyId);

  await device.runSync();

  expect(server.getSurvey(surveyId).hazards).toEqual(hazards);
});

it('replays a batch whose response was lost without a conflict or a second version step', async () => {
  const { device, surveyId } = await setUpCompletedDampSurvey();
  device.network.faults.set(PUSH_PATH, dropResponse);
  await device.runSync();
  device.network.faults.clear();

  await device.runSync();

  expect(await device.getSurvey(surveyId)).toMatchObject({
    status: 'completed',
    version: 3,
    conflictNotice: null,
    syncState: 'synced',
  });
});

it('keeps an op that a 200 response omits', async () => {
  const { device, surveyId } = await setUpDevice();
  const hazardId = await device.saveHazard(surveyId);
  device.network.faults.set(PUSH_PATH, async (request, forward) => {
    const { body } = await forward(request);
    return { status: 200, body: { ...body, results: body.results.slice(0, -1) } };
  });

  await device.runSync();

  expect(await device.listPendingItems()).toMatchObject([{ id: hazardId, state: 'queued' }]);
});

it('delivers an edit made while its op is in flight', async () => {
  const { server, device, surveyId } = await setUpDevice();
  const id = await device.saveHazard(surveyId, { description: 'First' });
  device.network.faults.set(PUSH_PATH, async (request, forward) => {
    device.network.faults.clear();
    await device.saveHazard(surveyId, { id, description: 'Second' });
    return forward(request);
  });

  await device.runSync();
  await device.runSync();

  expect(server.getSurvey(surveyId).hazards).toMatchObject([{ description: 'Second' }]);
});

it('keeps a record deleted through a pull that precedes the delete op', async () => {
  const { server, device, surveyId } = await setUpDevice();
  const id = await device.saveHazard(surveyId);
  await device.runSync();
  await deleteRecord(device.storage, { entity: 'hazard', surveyId, id });
  server.markSurveyChanged(surveyId);
  device.network.faults.set(PUSH_PATH, dropRequest);

  await device.runSync();

  expect((await device.getSurvey(surveyId)).hazards).toEqual([]);
});

it("takes the server's status and shows a notice after a version conflict", async () => {
  const { server, device, surveyId } = await setUpDevice();
  await startSurvey(device.storage, surveyId);
  server.changeStatus(surveyId, 'returned', 'Recheck roof');

  await device.runSync();

  expect(await device.getSurvey(surveyId)).toMatchObject({
    status: 'returned',
    conflictNotice: 'This survey was changed elsewhere.',
    syncState: 'synced',
  });
});

it('keeps a rejected record, marked failed with its reason', async () => {
  const { server, device, surveyId } = await setUpDevice({ status: 'in_progress' });
  await device.saveHazard(surveyId);
  server.changeStatus(surveyId, 'completed');

  await device.runSync();

  expect(await device.listPendingItems()).toMatchObject([
    { state: 'rejected', lastError: 'This survey has already been completed.', canDiscard: true },
  ]);
});

it('delivers rejected work once the survey is assigned back', async () => {
  const { server, device, surveyId } = await setUpCompletedDampSurvey();
  server.updateSurvey(surveyId, { surveyorId: device.storage.generateId() });
  await device.runSync();
  server.updateSurvey(surveyId, { surveyorId: server.user.id });

  await device.runSync();

  expect(server.getSurvey(surveyId)).toMatchObject({
    status: 'completed',
    dampFindings: [{ room: 'Bedroom 2' }],
  });
});

it.each([
  [9, 'queued'],
  [10, 'failed'],
])('after %i failed attempts an op is %s, and cannot be discarded', async (attempts, state) => {
  const { device, surveyId } = await setUpDevice({ status: 'in_progress' });
  await device.saveHazard(surveyId);
  device.network.faults.set(PUSH_PATH, dropRequest);

  for (let attempt = 0; attempt < attempts; attempt++) {
    await device.runSync();
  }

  expect(await device.listPendingItems()).toMatchObject([{ attempts, state, canDiscard: false }]);
});

it('fails an op at once after a 4xx refusal', async () => {
  const { device, surveyId } = await setUpDevice({ status: 'in_progress' });
  await device.saveHazard(surveyId);
  device.network.faults.set(PUSH_PATH, respondWith(403, { code: 'forbidden', message: 'No.' }));

  await device.runSync();

  expect(await device.listPendingItems()).toMatchObject([{ state: 'failed', lastError: 'No.' }]);
});

it('keeps an op queued when a Wi-Fi sign-in page answers with 200', async () => {
  const { device, surveyId } = await setUpDevice({ status: 'in_progress' });
  await device.saveHazard(surveyId);
  device.network.faults.set('/', respondWith(200, '<html>Welcome</html>'));

  await device.runSync();

  expect(await device.listPendingItems()).toMatchObject([{ state: 'queued', attempts: 1 }]);
});

it.each([
  ['a 5xx', respondWith(500, '')],
  ['a timeout', dropRequest],
])('delivers the other surveys when one always causes %s', async (_failure, fault) => {
  const { server, device, surveyId: failingSurveyId } = await setUpDevice();
  const otherSurveyId = server.addSurvey().id;
  await device.runSync();
  await device.saveHazard(failingSurveyId);
  await device.saveHazard(otherSurveyId);
  device.network.faults.set(PUSH_PATH, async (request, forward) =>
    readPushRequest(request).ops[0].entityId === failingSurveyId
      ? fault(request, forward)
      : forward(request),
  );

  await device.runSync();
  await device.runSync();
  await device.runSync();

  expect(server.getSurvey(otherSurveyId).hazards).toHaveLength(1);
});

it('pushes and pulls in one request', async () => {
  const { server, device, surveyId } = await setUpDevice();
  await device.saveHazard(surveyId);
  server.addSurvey();

  await device.runSync();

  expect(await device.listSurveys()).toHaveLength(2);
  expect(device.network.requests).toHaveLength(1);
});

it('sends at most 500 ops a request', async () => {
  const { device, surveyId } = await setUpDevice({ status: 'in_progress' });
  await Promise.all(Array.from({ length: 501 }, () => device.saveHazard(surveyId)));

  await device.runSync();

  expect(
    device.network.listRequests(PUSH_PATH).map((request) => readPushRequest(request).ops.length),
  ).toEqual([500, 1]);
});
