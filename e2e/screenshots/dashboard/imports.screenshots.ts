import { followLink, openAdminPage } from '../../support/adminActions';
import { pressButton, waitForText } from '../../support/controls';
import { chooseCsvFile } from '../../support/spreadsheets';
import { test } from '../fixtures';
import { captureDialog, captureMainPage, captureText } from './captureDashboard';

const RATE_LINES = [
  'Document Code,Short Description,UOM,SOR Rate',
  'D20110,TILE:RENEW PLAIN TILES,SM,50.40',
  'D23040,GUTTER:RESEAL JOINT,NO,abc',
  'D41010,WALL:PATCH PLASTER SKIM COAT,SM,20.00',
  'D41010,WALL:PATCH PLASTER TWO COATS,SM,31.00',
];

const PROPERTY_LINES = [
  'UPRN,Address Line 1,Town,Postcode,Dwelling Type,Year Built,Beds',
  'P-1,14 Alder Close,Leeds,LS7 3PD,Bungalow,1956,3',
  'P-2,16 Alder Close,Leeds,LS7 3PD,Semi,1945-64,3',
  'P-2,18 Alder Close,Leeds,LS7 3PD,House,1956,3',
];

test('the active rates', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/rates');
  await captureMainPage(page, 'rates');
});

test('a rate import', async ({ organisation, adminPage: page }) => {
  await organisation.activateRateSet();
  await openAdminPage(page, '/rates/import');
  await captureMainPage(page, 'rate-import');

  await chooseCsvFile(page, RATE_LINES);
  await page.getByText('rows ready').waitFor();
  await captureMainPage(page, 'rate-import-preview');

  await pressButton(page, 'Save as draft');
  await page.waitForURL('/dashboard/rates');
  await followLink(page, 'Upload');
  await captureMainPage(page, 'rate-set-draft');
  await captureDialog(page, 'Activate', 'rate-set-activate');
  await captureDialog(page, 'Discard draft', 'rate-set-discard');
});

test('an unreadable file', async ({ adminPage: page }) => {
  await openAdminPage(page, '/rates/import');
  await chooseCsvFile(page, [...RATE_LINES, 'D50010,"DOOR:EASE,NO,18.00']);
  await captureText(page, 'cannot be imported', 'rate-import-refused');
});

test('a property import', async ({ organisation, adminPage: page }) => {
  await organisation.createProperty({ reference: 'P-1' });
  await openAdminPage(page, '/properties/import');
  await captureMainPage(page, 'property-import');

  await chooseCsvFile(page, PROPERTY_LINES);
  await page.getByRole('checkbox', { name: 'Update existing properties' }).check();
  await waitForText(page, 'will be updated');
  await captureMainPage(page, 'property-import-preview');

  await pressButton(page, 'Import 2 properties');
  await captureText(page, 'Import finished', 'property-import-finished');
});
