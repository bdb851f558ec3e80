import { randomUUID } from 'node:crypto';

import { copyRate } from '@/domain/copiedRate';
import { setUpDevice } from '@test/device/setUpDevice';

import { saveFormDraft } from './formDrafts';

async function setUpRepairDraft() {
  const { server, device, surveyId } = await setUpDevice();
  const { items } = server.activateRateSet([{ ratePence: 1250 }]);
  await device.runSync();
  const draft = {
    entity: 'repair_line',
    surveyId,
    id: randomUUID(),
    values: { quantity: '3.4' },
    rate: copyRate(items[0]),
  };
  await saveFormDraft(device.storage, draft, null);
  const listDrafts = async () => (await device.getSurvey(surveyId)).formDrafts;
  return { server, device, surveyId, draft, listDrafts };
}

it('drops only the rate when another rate set becomes active', async () => {
  const { server, device, draft, listDrafts } = await setUpRepairDraft();
  server.activateRateSet([{ ratePence: 2000 }]);

  await device.runSync();

  expect(await listDrafts()).toEqual([{ ...draft, rate: undefined }]);
});

it('keeps a draft through sign-out', async () => {
  const { server, device, draft, listDrafts } = await setUpRepairDraft();

  await device.signOut();
  await device.signIn(server);
  await device.runSync();

  expect(await listDrafts()).toEqual([draft]);
});

it('offers no draft on a read-only survey', async () => {
  const { server, device, surveyId, listDrafts } = await setUpRepairDraft();
  server.changeStatus(surveyId, 'approved');

  await device.runSync();

  expect(await listDrafts()).toEqual([]);
});
