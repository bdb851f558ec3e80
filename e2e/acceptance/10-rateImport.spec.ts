import { expect, test } from '../support/fixtures';
import { chooseCsvFile } from '../support/spreadsheets';

test('check 10: a row with rate "abc" is rejected with its line number, and the others import', async ({
  adminPage,
}) => {
  await adminPage.goto('/dashboard/rates');
  await adminPage.getByRole('button', { name: 'Import rates' }).click();

  await chooseCsvFile(adminPage, [
    'code,description,unit,rate',
    '001901,Patch plaster,SM,12.50',
    '001902,Ease door,NO,abc',
    '001903,Renew door,NO,"1,250.00"',
  ]);

  const rejectedRows = adminPage.getByRole('table', { name: '1 row will not be imported' });
  await expect(rejectedRows.getByRole('cell')).toHaveText([
    '3',
    '001902',
    'The rate “abc” is not a number.',
  ]);

  await adminPage.getByRole('button', { name: 'Activate 2 rates' }).click();

  const activeRates = adminPage.getByRole('table', { name: 'Rates', exact: true });
  await expect(activeRates.getByRole('row')).toHaveText([
    /Code/,
    /001901.*£12\.50/,
    /001903.*£1,250\.00/,
  ]);
});
