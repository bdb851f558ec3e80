import { getElementFindingId } from '@/domain/surveyRecords';
import { RECORD_FIELDS } from '@test/builders/surveys';
import { setUpDevice } from '@test/device/setUpDevice';

import { deleteRecord, saveElementFinding, saveRecord, saveRepairLine } from './recordWrites';
import { completeSurvey } from './surveyStatus';

const ONE_YEAR_MS = 365 * 24 * 60 * 60_000;

it('moves an assigned survey to in progress on the first write', async () => {
  const { device, surveyId } = await setUpDevice();

  await device.saveHazard(surveyId);

  expect(await device.getSurvey(surveyId)).toMatchObject({ status: 'in_progress', version: 2 });
});

it('does not start a survey for a no-access visit or its photo', async () => {
  const { device, surveyId } = await setUpDevice();
  const id = device.storage.generateId();

  await saveRecord(
    device.storage,
    { entity: 'no_access_visit', surveyId, id },
    RECORD_FIELDS.no_access_visit,
  );
  await device.addPhoto(surveyId, { parentType: 'no_access', parentId: id });

  expect(await device.listSurveys()).toMatchObject([{ status: 'assigned', noAccessCount: 1 }]);
});

it('keeps offline work through an app restart', async () => {
  const { device, surveyId } = await setUpDevice();
  await device.saveHazard(surveyId);

  await device.restartApp();

  expect(await device.getSurvey(surveyId)).toMatchObject({ hazards: [{}], syncState: 'pending' });
});

it('merges overlapping saves of one element', async () => {
  const { device, surveyId } = await setUpDevice();
  const element = { surveyId, elementKey: 'kitchen' };

  await Promise.all([
    saveElementFinding(device.storage, element, { grade: 3 }),
    saveElementFinding(device.storage, element, { notes: 'Worn' }),
  ]);

  expect((await device.getSurvey(surveyId)).elementFindings).toMatchObject([
    { grade: 3, notes: 'Worn' },
  ]);
});

it("replaces a record's pending op at the same queue index", async () => {
  const { device, surveyId } = await setUpDevice({ status: 'in_progress' });
  const firstId = await device.saveHazard(surveyId);
  const secondId = await device.saveHazard(surveyId);

  await device.saveHazard(surveyId, { id: firstId });

  expect(await device.listPendingItems()).toMatchObject([{ id: firstId }, { id: secondId }]);
});

it('lets an edit win after the clock moves back, keeping recordedAt', async () => {
  const { server, device, surveyId } = await setUpDevice();
  const id = await device.saveHazard(surveyId, { description: 'First' });
  await device.runSync();
  const [{ recordedAt }] = server.getSurvey(surveyId).hazards;
  device.clockOffsetMs = -ONE_YEAR_MS;

  await device.saveHazard(surveyId, { id, description: 'Second' });
  await device.runSync();

  expect(server.getSurvey(surveyId).hazards).toMatchObject([{ description: 'Second', recordedAt }]);
});

it('refuses an invalid value and queues nothing', async () => {
  const { device, surveyId } = await setUpDevice();

  const save = saveElementFinding(
    device.storage,
    { surveyId, elementKey: 'kitchen' },
    { remainingLifeYears: 61 },
  );

  await expect(save).rejects.toThrow('remainingLifeYears');
  expect(await device.listPendingItems()).toEqual([]);
});

it.each(['completed', 'approved'] as const)('refuses a write to a %s survey', async (status) => {
  const { device, surveyId } = await setUpDevice({ status });

  await expect(device.saveHazard(surveyId)).rejects.toThrow('read-only');
});

it('adds a repair line to the survey total', async () => {
  const { device, surveyId } = await setUpDevice();
  const fields = { ...RECORD_FIELDS.repair_line, unitRatePence: 1250, quantity: '3.4' };

  await saveRepairLine(device.storage, { surveyId, id: device.storage.generateId() }, fields);

  expect((await device.getSurvey(surveyId)).repairTotalPence).toBe(4250);
});

it("deletes a finding's photos and keeps its hazards", async () => {
  const { device, surveyId } = await setUpDevice();
  const id = getElementFindingId(surveyId, 'kitchen');
  await saveElementFinding(device.storage, { surveyId, elementKey: 'kitchen' }, { grade: 1 });
  await device.addPhoto(surveyId, { parentType: 'element', parentId: id });
  await device.saveHazard(surveyId, { parentType: 'element', parentId: id });

  await deleteRecord(device.storage, { entity: 'element_finding', surveyId, id });

  expect(await device.getSurvey(surveyId)).toMatchObject({
    elementFindings: [],
    photos: [],
    hazards: [{}],
  });
});

it("refuses to delete another surveyor's record", async () => {
  const { server, device, surveyId } = await setUpDevice();
  const { id } = server.addRecord(surveyId, 'hazard', { surveyorId: device.storage.generateId() });
  await device.runSync();

  await expect(deleteRecord(device.storage, { entity: 'hazard', surveyId, id })).rejects.toThrow(
    'another surveyor',
  );
});

it('refuses to complete a survey that has a blocking issue', async () => {
  const { device, surveyId } = await setUpDevice({ type: 'repairs' });

  await expect(completeSurvey(device.storage, surveyId)).rejects.toThrow('no_repairs');
});

it('completes a returned survey again without an edit', async () => {
  const { server, device, surveyId } = await setUpDevice({ status: 'returned', elementKeys: [] });

  await completeSurvey(device.storage, surveyId);
  await device.runSync();

  expect(server.getSurvey(surveyId).status).toBe('completed');
});
