import { downloadFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { chooseCsvFile } from '../support/spreadsheets';

test('a completed template imports', async ({ adminPage }) => {
  await adminPage.goto('/dashboard/properties/import');
  const template = await downloadFile(adminPage.getByRole('button', { name: 'Download template' }));

  await chooseCsvFile(adminPage, [template.text, '00104,2 Tŷ Gwyn,Cardiff,cf101aa,Bedsit,1964,0,']);
  await adminPage.getByRole('button', { name: 'Import 1 property' }).click();
  await adminPage.getByRole('button', { name: 'View properties' }).click();

  await expect(
    adminPage.getByRole('table', { name: 'Properties' }).getByRole('cell'),
  ).toContainText(['00104', '2 Tŷ Gwyn, Cardiff', 'CF10 1AA', 'Flat', '1964', '0']);
});

test('the error report lists an existing reference', async ({ adminPage, organisation }) => {
  const { reference, address } = await organisation.createProperty();
  await adminPage.goto('/dashboard/properties/import');

  await chooseCsvFile(adminPage, ['UPRN,Address', `${reference},9 Kiln Lane`]);

  const report = await downloadFile(
    adminPage.getByRole('button', { name: 'Download error report' }),
  );

  expect(report.text).toContain(
    `"2","${reference}","Not imported","${address} already has this reference."`,
  );
});

test('an update shows its changes in the preview', async ({ adminPage, organisation }) => {
  const { reference, address } = await organisation.createProperty();
  await adminPage.goto('/dashboard/properties/import');
  await chooseCsvFile(adminPage, ['UPRN,Address', `${reference},9 Kiln Lane`]);

  await adminPage.getByRole('checkbox', { name: 'Update existing properties' }).click();

  await expect(adminPage.getByText(`Address: ${address} → 9 Kiln Lane`)).toBeVisible();
});

test('the list shows an edit after going back', async ({ adminPage, organisation }) => {
  const { address } = await organisation.createProperty();
  await adminPage.goto('/dashboard/properties');
  await adminPage.getByRole('link', { name: address }).click();

  await adminPage.getByRole('button', { name: 'Edit property' }).click();
  await adminPage.getByRole('textbox', { name: 'Address' }).fill('9 Kiln Lane <b>');
  await adminPage.getByRole('button', { name: 'Save property' }).click();
  await adminPage.getByRole('button', { name: 'Back to Properties' }).click();

  await expect(adminPage.getByRole('link', { name: '9 Kiln Lane <b>' })).toBeVisible();
});

test('a deleted property is restored from the Deleted filter', async ({
  adminPage,
  organisation,
}) => {
  const { address } = await organisation.createProperty();
  await adminPage.goto('/dashboard/properties');
  await adminPage.getByRole('checkbox', { name: `Select ${address}` }).click();
  await adminPage.getByRole('button', { name: 'Delete selected' }).click();
  await adminPage.getByRole('button', { name: 'Delete property' }).click();
  await adminPage.getByText('No properties yet').waitFor();

  await adminPage.getByRole('combobox', { name: 'Current or deleted' }).selectOption('Deleted');
  await adminPage.getByRole('link', { name: address }).click();
  await adminPage.getByRole('button', { name: 'Restore property' }).click();

  await expect(adminPage.getByRole('button', { name: 'New survey' })).toBeVisible();
});
