import { readSetting } from '@/core/database/settingsTable';
import { setUpDevice } from '@test/device/setUpDevice';
import { dropRequest, withholdResponse } from '@test/device/testNetwork';

const PUSH_PATH = '/sync/push';

async function setUpAutomaticSync() {
  const { server, device, surveyId } = await setUpDevice({ status: 'in_progress' });
  const connectivity = { subscribe: jest.fn(() => () => {}) };
  const appLifecycle = { subscribe: jest.fn(() => () => {}) };
  jest.useFakeTimers();
  device.services.startAutomaticSync({ connectivity, appLifecycle });
  await advanceSeconds(0);
  const [[setConnected]] = connectivity.subscribe.mock.calls;
  const [[setAppState]] = appLifecycle.subscribe.mock.calls;
  const getSyncState = async () => (await device.getSurvey(surveyId)).syncState;
  return { server, device, surveyId, setConnected, setAppState, getSyncState };
}

function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

afterEach(() => {
  jest.useRealTimers();
});

it('pushes 3 seconds after a write', async () => {
  const { device, surveyId, getSyncState } = await setUpAutomaticSync();

  await device.saveHazard(surveyId);
  await advanceSeconds(3);

  expect(await getSyncState()).toBe('synced');
});

it('pulls every 5 minutes', async () => {
  const { server, device } = await setUpAutomaticSync();
  server.addSurvey();

  await advanceSeconds(300);

  expect(await device.listSurveys()).toHaveLength(2);
});

it('pulls when the app comes to the foreground', async () => {
  const { server, device, setAppState } = await setUpAutomaticSync();
  server.addSurvey();

  await setAppState('foreground');

  expect(await device.listSurveys()).toHaveLength(2);
});

it('counts no attempt while the device reports no connection', async () => {
  const { device, surveyId, setConnected } = await setUpAutomaticSync();
  setConnected(false);
  await device.saveHazard(surveyId);

  await advanceSeconds(3600);

  expect(await device.listPendingItems()).toMatchObject([{ attempts: 0 }]);
});

it('syncs on request when the device wrongly reports no connection', async () => {
  const { device, surveyId, setConnected, getSyncState } = await setUpAutomaticSync();
  setConnected(false);
  await device.addPhoto(surveyId);

  await device.runSync('manual');

  expect(await getSyncState()).toBe('synced');
});

it('ends a backoff delay on reconnect', async () => {
  const { device, surveyId, setConnected, getSyncState } = await setUpAutomaticSync();
  device.network.faults.set(PUSH_PATH, dropRequest);
  await device.saveHazard(surveyId);
  await advanceSeconds(3);
  device.network.faults.clear();

  setConnected(false);
  setConnected(true);
  await advanceSeconds(0);

  expect(await getSyncState()).toBe('synced');
});

it('doubles the retry delay from 30 seconds up to 30 minutes', async () => {
  const { device, surveyId } = await setUpAutomaticSync();
  const attemptTimes: number[] = [];
  device.network.faults.set(PUSH_PATH, (request, forward) => {
    attemptTimes.push(Date.now());
    return dropRequest(request, forward);
  });

  await device.saveHazard(surveyId);
  await advanceSeconds(6000);

  const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
  expect(delays).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
});

it.each([PUSH_PATH, '/photos'])('delivers unaided after %s has failed for a day', async (path) => {
  const { device, surveyId, getSyncState } = await setUpAutomaticSync();
  device.network.faults.set(path, dropRequest);
  await device.addPhoto(surveyId);
  await advanceSeconds(24 * 3600);
  const stateDuringFault = await getSyncState();
  device.network.faults.clear();

  await advanceSeconds(1800);

  expect([stateDuringFault, await getSyncState()]).toEqual(['error', 'synced']);
});

it.each([PUSH_PATH, '/photos'])(
  'stays pending when %s never answers, then retries',
  async (path) => {
    const { device, surveyId, getSyncState } = await setUpAutomaticSync();
    device.network.faults.set(path, withholdResponse);
    await device.addPhoto(surveyId);
    await advanceSeconds(130);
    const stateAfterTimeout = await getSyncState();
    device.network.faults.clear();

    await advanceSeconds(60);

    expect([stateAfterTimeout, await getSyncState()]).toEqual(['pending', 'synced']);
  },
);

it('does not advance the last synced time when the pull times out', async () => {
  const { device } = await setUpAutomaticSync();
  const readLastSyncedAt = () =>
    device.runQuery((connection) => readSetting(connection, 'lastSyncedAt'));
  const lastSyncedAt = await readLastSyncedAt();
  device.network.faults.set('/sync/pull', withholdResponse);

  await advanceSeconds(340);

  expect(await readLastSyncedAt()).toBe(lastSyncedAt);
  expect(device.services.syncStore.getState().failureMessage).toBe("Can't reach the server");
});
