import { randomUUID } from 'node:crypto';

import {
  deleteRecord,
  saveElementFinding,
  saveRecord,
  saveRepairLine,
} from '@/services/survey-records/recordWrites';
import { completeSurvey, startSurvey } from '@/services/survey-records/surveyStatus';

import { createFakeTarget, createRealTarget } from './contractTargets';
import { RECORD_FIELDS } from '../builders/surveys';
import { listComparableRecords } from '../device/comparableRecords';
import { signInDevice } from '../device/setUpDevice';
import { dropResponse } from '../device/testNetwork';
import { type ServerProcess, startServerProcess } from '../real-server/serverProcess';

let serverProcess: ServerProcess;

beforeAll(async () => {
  serverProcess = await startServerProcess();
});

afterAll(() => serverProcess.stop());

describe.each([
  ['the fake server', createFakeTarget],
  ['the real server', () => createRealTarget(serverProcess.url)],
])('%s', (_name, createTarget) => {
  async function setUpSurvey(type = 'damp_mould') {
    const target = await createTarget();
    const { id: surveyId } = await target.createSurvey(type);
    const device = await signInDevice(target);
    await device.runSync();

    async function pullOnNewDevice() {
      const newDevice = await signInDevice(target);
      await newDevice.runSync();
      return newDevice;
    }
    async function completeWithOneRoom() {
      await saveRecord(
        device.storage,
        { entity: 'damp_finding', surveyId, id: randomUUID() },
        RECORD_FIELDS.damp_finding,
      );
      await completeSurvey(device.storage, surveyId);
      await device.runSync();
    }
    const getServerSurvey = async () => (await pullOnNewDevice()).getSurvey(surveyId);
    return { target, device, surveyId, pullOnNewDevice, completeWithOneRoom, getServerSurvey };
  }

  it('returns each kind of record as the device saved it', async () => {
    const { device, surveyId, getServerSurvey } = await setUpSurvey('stock_condition');
    await saveElementFinding(
      device.storage,
      { surveyId, elementKey: 'kitchen' },
      { grade: 3, notes: '<b>ŵ 🏠' },
    );
    for (const entity of ['damp_finding', 'hazard', 'no_access_visit'] as const) {
      await saveRecord(
        device.storage,
        { entity, surveyId, id: randomUUID() },
        RECORD_FIELDS[entity],
      );
    }
    const savedRecords = listComparableRecords(await device.getSurvey(surveyId));

    await device.runSync();

    expect(listComparableRecords(await getServerSurvey())).toEqual(savedRecords);
  });

  it('leaves a new record on the device that pushed it', async () => {
    const { device, surveyId } = await setUpSurvey();
    const id = await device.saveHazard(surveyId);

    await device.runSync();

    expect(await device.getSurvey(surveyId)).toMatchObject({
      hazards: [{ id }],
      syncState: 'synced',
    });
  });

  it('prices a repair line from its own rate item', async () => {
    const { target, device, surveyId, getServerSurvey } = await setUpSurvey();
    const { items } = await target.activateRateSet();
    const fields = {
      ...RECORD_FIELDS.repair_line,
      rateItemId: items[0].id,
      unitRatePence: 1,
      quantity: '3.4',
    };
    await saveRepairLine(device.storage, { surveyId, id: randomUUID() }, fields);

    await device.runSync();

    expect((await getServerSurvey()).repairTotalPence).toBe(4250);
  });

  it('keeps the later of two edits', async () => {
    const { device, surveyId, pullOnNewDevice, getServerSurvey } = await setUpSurvey();
    const laterDevice = await pullOnNewDevice();
    laterDevice.clockOffsetMs = 60_000;
    const id = await device.saveHazard(surveyId, { description: 'Earlier' });
    await laterDevice.saveHazard(surveyId, { id, description: 'Later' });

    await laterDevice.runSync();
    await device.runSync();

    expect((await getServerSurvey()).hazards).toMatchObject([{ description: 'Later' }]);
  });

  it('keeps a deleted record deleted', async () => {
    const { device, surveyId, getServerSurvey } = await setUpSurvey();
    const id = await device.saveHazard(surveyId);
    await device.runSync();

    await deleteRecord(device.storage, { entity: 'hazard', surveyId, id });
    await device.runSync();

    expect((await getServerSurvey()).hazards).toEqual([]);
  });

  it('gives an uploaded photo a remote key', async () => {
    const { device, surveyId, getServerSurvey } = await setUpSurvey();
    await device.addPhoto(surveyId);

    await device.runSync();

    expect((await getServerSurvey()).photos).toMatchObject([{ remoteKey: expect.any(String) }]);
  });

  it('applies a replayed completion once', async () => {
    const { device, surveyId, completeWithOneRoom } = await setUpSurvey();
    device.network.faults.set('/sync/push', dropResponse);
    await completeWithOneRoom();
    device.network.faults.clear();

    await device.runSync();

    expect(await device.getSurvey(surveyId)).toMatchObject({
      status: 'completed',
      version: 3,
      conflictNotice: null,
      syncState: 'synced',
    });
  });

  it('answers a stale version with a conflict and the current survey', async () => {
    const { target, surveyId, pullOnNewDevice, completeWithOneRoom } = await setUpSurvey();
    const staleDevice = await pullOnNewDevice();
    await completeWithOneRoom();
    await target.returnSurvey(surveyId);

    await startSurvey(staleDevice.storage, surveyId);
    await staleDevice.runSync();

    expect(await staleDevice.getSurvey(surveyId)).toMatchObject({
      status: 'returned',
      returnComment: 'Recheck roof',
      conflictNotice: expect.any(String),
    });
  });

  it('rejects a record of a completed survey', async () => {
    const { surveyId, pullOnNewDevice, completeWithOneRoom } = await setUpSurvey();
    const staleDevice = await pullOnNewDevice();
    await completeWithOneRoom();

    const id = await staleDevice.saveHazard(surveyId);
    await staleDevice.runSync();

    expect(await staleDevice.listPendingItems()).toMatchObject([{ id, state: 'rejected' }]);
  });

  it('hides a reassigned survey and rejects its records', async () => {
    const { target, device, surveyId } = await setUpSurvey();
    await device.saveHazard(surveyId);
    await target.reassignSurvey(surveyId);

    await device.runSync();

    expect(await device.getSurvey(surveyId)).toMatchObject({
      isVisible: false,
      syncState: 'error',
    });
  });

  it('reinstates a cancelled survey that is completed', async () => {
    const { target, surveyId, completeWithOneRoom, getServerSurvey } = await setUpSurvey();
    await target.cancelSurvey(surveyId);

    await completeWithOneRoom();

    expect(await getServerSurvey()).toMatchObject({ status: 'completed', cancelledAt: null });
  });

  it('ends the session of a deactivated surveyor', async () => {
    const { target, device } = await setUpSurvey();
    await target.deactivateSurveyor();

    await device.runSync();

    expect(device.hasSessionEnded).toBe(true);
  });
});
