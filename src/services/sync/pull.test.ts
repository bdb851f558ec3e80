import { searchRateItems } from '@/services/rates/rateQueries';
import { setUpDevice, signInDevice } from '@test/device/setUpDevice';
import type { TestDevice } from '@test/device/testDevice';
import { dropRequest } from '@test/device/testNetwork';
import { FakeServer } from '@test/fake-server/fakeServer';

const PULL_PATH = '/sync/pull';

function addSurveys(server: FakeServer, surveyCount: number) {
  return Array.from({ length: surveyCount }, () => server.addSurvey());
}

/** Fails every write after the first `writeCount`, as a killed process would leave them. */
async function syncUntilKilled(device: TestDevice, writeCount: number) {
  const connection = await device.runQuery(async (connection) => connection);
  const { runAsync } = connection;
  let remainingCount = writeCount;
  connection.runAsync = (sql, parameters) =>
    remainingCount-- > 0 ? runAsync(sql, parameters) : Promise.reject(new Error('Process killed'));
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await device.runSync();
  warn.mockRestore();
  await device.restartApp();
  return { wasKilled: remainingCount < 0 };
}

it('resumes an interrupted first download from its last page', async () => {
  const server = new FakeServer();
  addSurveys(server, 150);
  const device = await signInDevice(server);
  device.network.faults.set(PULL_PATH, (request, forward) =>
    request.query.get('since') === '0' ? forward(request) : dropRequest(request, forward),
  );
  await device.runSync();
  await device.restartApp();
  device.network.faults.clear();

  await device.runSync();

  expect(device.network.requests.map(({ query }) => query.get('since'))).toEqual([
    '0',
    '100',
    '100',
  ]);
  expect(await device.listSurveys()).toHaveLength(150);
});

it('converges when the app is killed after any statement of a pull or rate download', async () => {
  const server = new FakeServer();
  addSurveys(server, 2);
  const { rateSet } = server.activateRateSet([{ code: 'A1' }, { code: 'A2' }]);

  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
    const device = await signInDevice(server);
    ({ wasKilled } = await syncUntilKilled(device, writeCount));
    await device.runSync();

    const { items } = await device.runQuery((connection) =>
      searchRateItems(connection, rateSet.id, 'wall'),
    );
    expect([(await device.listSurveys()).length, items.length]).toEqual([2, 2]);
  }
});

it('saves 200 edits made during a large pull', async () => {
  const { server, device, surveyId } = await setUpDevice();
  addSurveys(server, 300);
  server.markSurveyChanged(surveyId);

  const sync = device.runSync();
  for (let editCount = 0; editCount < 200; editCount++) {
    await device.saveHazard(surveyId);
  }
  await sync;

  expect((await device.getSurvey(surveyId)).hazards).toHaveLength(200);
});

it('removes a cancelled survey', async () => {
  const { server, device, surveyId } = await setUpDevice();
  server.updateSurvey(surveyId, { cancelledAt: new Date().toISOString() });

  await device.runSync();

  expect(await device.listSurveys()).toEqual([]);
});

it('keeps a reassigned survey that holds pending work', async () => {
  const { server, device, surveyId } = await setUpDevice();
  await device.saveHazard(surveyId);
  server.updateSurvey(surveyId, { surveyorId: device.storage.generateId() });

  await device.runSync();

  expect(await device.getSurvey(surveyId)).toMatchObject({
    isVisible: false,
    syncState: 'error',
    hazards: [{}],
  });
});
