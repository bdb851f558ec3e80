import { selectRateSets } from '@/core/database/rateTables';
import { getRateSetAvailability } from '@/services/rates/rateQueries';
import { startSurvey } from '@/services/survey-records/surveyStatus';
import { setUpDevice } from '@test/device/setUpDevice';
import { dropResponse } from '@test/device/testNetwork';

async function setUpRates() {
  const { server, device, surveyId } = await setUpDevice();
  async function activateAndSync(name: string) {
    server.activateRateSet([{}], name);
    await device.runSync();
  }
  async function getAvailability() {
    const { rateSetId } = await device.getSurvey(surveyId);
    return device.runQuery((connection) => getRateSetAvailability(connection, rateSetId));
  }
  return { device, surveyId, activateAndSync, getAvailability };
}

it('reports that no rate set is active', async () => {
  const { getAvailability } = await setUpRates();

  expect(await getAvailability()).toEqual({ kind: 'none_active' });
});

it('keeps a started survey on the set that was active at its start', async () => {
  const { device, surveyId, activateAndSync, getAvailability } = await setUpRates();
  await activateAndSync('First');
  await startSurvey(device.storage, surveyId);

  await activateAndSync('Second');

  expect(await getAvailability()).toMatchObject({ rateSet: { name: 'First' } });
});

it('gives a survey started with no set the first one that arrives', async () => {
  const { device, surveyId, activateAndSync, getAvailability } = await setUpRates();
  await startSurvey(device.storage, surveyId);

  await activateAndSync('First');
  await activateAndSync('Second');

  expect(await getAvailability()).toMatchObject({ rateSet: { name: 'First' } });
});

it('keeps the earlier set active until the new one has downloaded', async () => {
  const { device, activateAndSync, getAvailability } = await setUpRates();
  await activateAndSync('First');
  device.network.faults.set('/rate-sets', dropResponse);

  await activateAndSync('Second');

  expect(await getAvailability()).toMatchObject({ rateSet: { name: 'First' } });
});

it('reports a first set whose download has not finished', async () => {
  const { device, activateAndSync, getAvailability } = await setUpRates();
  device.network.faults.set('/rate-sets', dropResponse);

  await activateAndSync('First');

  expect(await getAvailability()).toEqual({ kind: 'not_downloaded' });
});

it('deletes a set that nothing uses', async () => {
  const { device, activateAndSync } = await setUpRates();

  await activateAndSync('First');
  await activateAndSync('Second');

  expect(await device.runQuery(selectRateSets)).toMatchObject([{ name: 'Second' }]);
});
