import { expect, test } from '../support/fixtures';
import { chooseCsvFile } from '../support/spreadsheets';

const HEADER = 'code,description,unit,rate';

test.beforeEach(async ({ adminPage }) => {
  await adminPage.goto('/dashboard/rates/import');
});

test('the preview uses the chosen column and adjustment', async ({ adminPage }) => {
  await chooseCsvFile(adminPage, ['code,description,unit,2027', 'A1,Renew door,NO,200']);

  await adminPage.getByRole('combobox', { name: 'Rate', exact: true }).selectOption('2027');
  await adminPage.getByLabel('Contractor adjustment').fill('-7.5');

  await expect(adminPage.getByRole('table', { name: '1 row ready' })).toContainText('£185.00');
});

test('a draft can be activated later', async ({ adminPage }) => {
  await chooseCsvFile(adminPage, [HEADER, 'A1,Renew door,NO,200']);
  await adminPage.getByRole('button', { name: 'Save as draft' }).click();

  await adminPage.getByRole('link', { name: 'Upload' }).click();
  await adminPage.getByRole('button', { name: 'Activate', exact: true }).click();
  await adminPage.getByRole('button', { name: 'Activate 1 rate' }).click();
  await adminPage.getByRole('button', { name: 'Back to Schedule of rates' }).click();

  await expect(adminPage.getByText('New surveys use Upload')).toBeVisible();
});

test('a draft can be discarded', async ({ adminPage }) => {
  await chooseCsvFile(adminPage, [HEADER, 'A1,Renew door,NO,200']);
  await adminPage.getByRole('button', { name: 'Save as draft' }).click();

  await adminPage.getByRole('link', { name: 'Upload' }).click();
  await adminPage.getByRole('button', { name: 'Discard draft' }).click();
  await adminPage.getByRole('button', { name: 'Discard', exact: true }).click();

  await expect(adminPage.getByText('No rates yet')).toBeVisible();
});
