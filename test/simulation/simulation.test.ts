import { isDeepStrictEqual } from 'node:util';

import { getPhoto, type SurveyDetail } from '@/api';
import { calculateLineTotal } from '@/domain/pricing';

import { runSimulation } from './runSimulation';
import { createSimulationState, type SavedWrite, type SimulationState } from './simulationState';
import { listDeviceRecords } from './surveyorActions';
import { listComparableRecords } from '../device/comparableRecords';
import { buildJpegBytes } from '../fakes/fakePhotoFileStore';
import { type ServerProcess, startServerProcess } from '../real-server/serverProcess';

const [firstSeed, lastSeed = firstSeed] = (process.env.SIMULATION_SEEDS ?? '1-10')
  .split('-')
  .map(Number);
const SEEDS = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);

let serverProcess: ServerProcess;

beforeAll(async () => {
  serverProcess = await startServerProcess();
});

afterAll(() => serverProcess.stop());

/** Omits the fields that the server keeps from a record's first version, or sets itself. */
function getContent(record) {
  return { ...record, recordedAt: null, surveyorId: null, remoteKey: null };
}

function containsWrite(records, { record }: SavedWrite) {
  const stored = records.find(({ id, deleted }) => id === record.id && !deleted);
  return record.deleted ? !stored : isDeepStrictEqual(getContent(stored), getContent(record));
}

describe.each(SEEDS)('seed %i', (seed) => {
  let state: SimulationState;
  let serverSurveys: SurveyDetail[];

  beforeAll(async () => {
    state = await createSimulationState(serverProcess.url, seed);
    await runSimulation(state);
    serverSurveys = await Promise.all(
      state.surveyIds.map((id) => state.organisation.getSurvey(id)),
    );
  }, 180_000);

  afterAll(() => Promise.all(state.devices.map((device) => device.dispose())));

  async function isShownAsFailed(write: SavedWrite) {
    const { device, record } = write;
    const item = (await device.listPendingItems()).find(({ id }) => id === record.id);
    return (
      item?.lastError && containsWrite(await listDeviceRecords(device, record.surveyId), write)
    );
  }

  it('loses no saved record', async () => {
    const serverRecords = serverSurveys.flatMap(listComparableRecords);
    const lostRecords = [];

    for (const write of state.savedWrites) {
      const recordWrites = state.savedWrites.filter(({ record }) => record.id === write.record.id);
      const isReplacedOnDevice =
        recordWrites.findLast(({ device }) => device === write.device) !== write;
      const isSuperseded = recordWrites.some(
        (other) =>
          other.device !== write.device &&
          other.record.updatedAt >= write.record.updatedAt &&
          containsWrite(serverRecords, other),
      );
      if (
        !isReplacedOnDevice &&
        !isSuperseded &&
        !containsWrite(serverRecords, write) &&
        !(await isShownAsFailed(write))
      ) {
        lostRecords.push(write.record);
      }
    }

    expect(lostRecords).toEqual([]);
  });

  it('leaves only rejected items on the devices', async () => {
    const items = await Promise.all(state.devices.map((device) => device.listPendingItems()));

    expect(items.flat().filter((item) => item.state !== 'rejected')).toEqual([]);
  });

  it('leaves each device agreeing with the server, apart from its rejected items', async () => {
    for (const device of state.devices) {
      const rejectedIds = (await device.listPendingItems()).map(({ id }) => id);
      const summarizeSurvey = (survey) => ({
        id: survey.id,
        status: survey.status,
        version: survey.version,
        records: listComparableRecords(survey).filter(({ id }) => !rejectedIds.includes(id)),
      });
      const deviceSurveys = await Promise.all(state.surveyIds.map((id) => device.getSurvey(id)));
      const assignedSurveys = serverSurveys.filter(
        ({ surveyorId, cancelledAt }) => surveyorId === device.account.user.id && !cancelledAt,
      );

      expect(deviceSurveys.filter((survey) => survey?.isVisible).map(summarizeSurvey)).toEqual(
        assignedSurveys.map(summarizeSurvey),
      );
    }
  });

  it('keeps each total equal to its lines', () => {
    const expectedTotals = serverSurveys.map(({ repairLines }) =>
      repairLines.reduce((total, line) => total + calculateLineTotal(line), 0),
    );

    expect(serverSurveys.map((survey) => survey.repairTotalPence)).toEqual(expectedTotals);
  });

  it('never changes recordedAt', () => {
    const changedRecords = state.pulledRecords.filter(
      ({ id, recordedAt }) =>
        state.pulledRecords.find((record) => record.id === id).recordedAt !== recordedAt ||
        !state.savedWrites.some(
          ({ record }) => record.id === id && record.recordedAt === recordedAt,
        ),
    );

    expect(changedRecords).toEqual([]);
  });

  it('never changes an approved survey', () => {
    const omitProperty = (survey) => ({ ...survey, property: null });
    const currentSurveys = state.surveysAsApproved.map(({ id }) =>
      serverSurveys.find((survey) => survey.id === id),
    );

    expect(currentSurveys.map(omitProperty)).toEqual(state.surveysAsApproved.map(omitProperty));
  });

  it('stores each photo byte for byte', async () => {
    const { client } = state.organisation;
    const photos = serverSurveys.flatMap((survey) => survey.photos);

    const responses = await Promise.all(
      photos.map(({ remoteKey }) =>
        getPhoto({ client, path: { key: remoteKey }, responseType: 'arraybuffer' }),
      ),
    );

    expect(responses.map(({ data }) => data)).toEqual(photos.map(({ id }) => buildJpegBytes(id)));
  });

  it('causes no server error', () => {
    expect(state.responseStatuses.filter((status) => status >= 500)).toEqual([]);
  });
});
