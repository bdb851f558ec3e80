import { saveRepairLine } from '@/services/survey-records/recordWrites';
import { RECORD_FIELDS } from '@test/builders/surveys';
import { setUpDevice } from '@test/device/setUpDevice';

import { searchRateItems } from './rateQueries';

async function setUpRateSearch() {
  const { server, device, surveyId } = await setUpDevice();
  const { rateSet } = server.activateRateSet([
    { code: '019010', description: 'BASIN:RENEW TAP' },
    { code: '001901', description: 'WALL:PATCH PLASTER SKIM COAT' },
    { code: 'D-4102', description: 'CEILING:PATCH PLASTERBOARD, 100% STAPLED' },
    { code: '330001', description: 'RWP:RENEW PVC-U LENGTH' },
  ]);
  await device.runSync();
  async function searchCodes(query: string) {
    const { items } = await device.runQuery((connection) =>
      searchRateItems(connection, rateSet.id, query),
    );
    return items.map(({ code }) => code);
  }
  return { device, surveyId, searchCodes };
}

it.each([
  ['words in any order and case', 'Plaster patch', ['001901', 'D-4102']],
  ['an exact code first, without its leading zeros', '1901', ['001901', '019010']],
  ['a code with its leading zeros', '001901', ['001901']],
  ['a code without its punctuation', 'd4102', ['D-4102']],
  ['trade synonyms', 'replace upvc downpipe', ['330001']],
  ['a short word only at the start of a word', 'tap', ['019010']],
  ['a longer word inside another', 'board', ['D-4102']],
  ['nothing for SQL wildcards', '%_', []],
])('finds %s', async (_behaviour, query, expectedCodes) => {
  const { searchCodes } = await setUpRateSearch();

  expect(await searchCodes(query)).toEqual(expectedCodes);
});

it('lists the most recently used items first for a blank query', async () => {
  const { device, surveyId, searchCodes } = await setUpRateSearch();

  for (const code of ['001901', '330001']) {
    const reference = { surveyId, id: device.storage.generateId() };
    await saveRepairLine(device.storage, reference, { ...RECORD_FIELDS.repair_line, code });
  }

  expect(await searchCodes(' ')).toEqual(['330001', '001901']);
});
