import { followLink, openAdminPage } from '../../support/adminActions';
import { pressButton } from '../../support/controls';
import { test } from '../fixtures';
import {
  captureDialog,
  captureDialogError,
  captureMainPage,
  captureText,
} from './captureDashboard';

test('list', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/properties');
  await captureMainPage(page, 'properties');
  await captureDialog(page, 'More filters', 'properties-filters');

  await pressButton(page, 'Add property');
  await pressButton(page, 'Save property');
  await captureDialogError(page, 'property-add-invalid');
});

test('bulk changes', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/properties?notSurveyed=true');
  await pressButton(page, /^Select all/);
  await captureMainPage(page, 'properties-selected');
  await captureDialog(page, 'Assign surveys', 'properties-assign');
  await captureDialog(page, 'Delete selected', 'properties-delete');
});

test('an assignment that skips a property', async ({ organisation, adminPage: page }) => {
  await organisation.createSurvey();
  await organisation.createProperty({ address: '16 Alder Close, Leeds' });
  await openAdminPage(page, '/properties');
  await pressButton(page, /^Select all/);
  await pressButton(page, 'Assign surveys');
  await page.getByRole('combobox', { name: 'Surveyor' }).selectOption('Sam Surveyor');
  await pressButton(page, 'Assign surveys');
  await captureText(page, 'It already has', 'properties-assign-skipped');
});

test('detail', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/properties?element=kitchen&grade=4');
  await followLink(page, 'Road');
  await captureMainPage(page, 'property');
});

test('a long address', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/properties?search=Ollerenshaw');
  await followLink(page, 'Ollerenshaw');
  await captureMainPage(page, 'property-long-address');
  await captureDialog(page, 'Edit property', 'property-edit');
  await captureDialog(page, 'Delete', 'property-delete');
});

test('a deleted property', async ({ organisation, adminPage: page }) => {
  const property = await organisation.createProperty();
  await openAdminPage(page, `/properties/${property.id}`);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete property');
  await captureText(page, 'This property is deleted', 'property-deleted');
});
