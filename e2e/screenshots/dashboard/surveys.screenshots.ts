import { deleteProperty } from '@/api';

import { openAdminPage } from '../../support/adminActions';
import { pressButton } from '../../support/controls';
import { stallRequests, test } from '../fixtures';
import {
  captureDialog,
  captureDialogError,
  captureMainPage,
  captureText,
  captureView,
} from './captureDashboard';

test('list', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/surveys');
  await captureMainPage(page, 'surveys');
  await captureDialog(page, 'More filters', 'surveys-filters');
  await captureDialog(page, 'Export CSV', 'surveys-export');
});

test('bulk changes', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/surveys?status=assigned&overdue=true');
  await pressButton(page, /^Select all/);
  await captureMainPage(page, 'surveys-selected');
  await captureDialog(page, 'Reassign', 'surveys-reassign');
  await captureDialog(page, 'Reschedule', 'surveys-reschedule');
  await captureDialog(page, 'Cancel selected surveys', 'surveys-cancel');

  await pressButton(page, 'Reschedule');
  await pressButton(page, 'Set due date');
  await captureDialogError(page, 'surveys-reschedule-invalid');
  await page.getByRole('textbox', { name: 'Due date' }).fill('15/01/2027');
  await page.getByRole('checkbox', { name: 'No due date' }).check();
  await captureText(page, 'Remove due date', 'surveys-reschedule-no-date');
});

test('new survey', async ({ demoAdminPage: page }) => {
  const dialog = page.getByRole('dialog');
  await openAdminPage(page, '/surveys');
  await pressButton(page, 'New survey');
  await pressButton(page, 'Create survey');
  await captureDialogError(page, 'new-survey-invalid');

  await dialog.getByRole('searchbox').fill('Flat 11');
  await captureText(page, 'Keep typing', 'new-survey-search');

  await dialog.getByRole('searchbox').fill('Ollerenshaw');
  await pressButton(page, /Ollerenshaw/);
  await dialog.getByRole('combobox', { name: 'Surveyor' }).selectOption({ index: 1 });
  await pressButton(page, 'Open calendar');
  await captureMainPage(page, 'calendar');

  await pressButton(page, /day 15 /);
  await page.route('**/surveys', (route) => route.abort());
  await pressButton(page, 'Create survey');
  await captureDialogError(page, 'new-survey-error');

  await stallRequests(page, '**/surveys');
  await pressButton(page, 'Create survey');
  await captureView(page, 'new-survey-saving');
});

test('a deleted property', async ({ organisation, adminPage: page }) => {
  const { propertyId } = await organisation.createSurvey();
  await deleteProperty({ client: organisation.client, path: { id: propertyId } });
  await openAdminPage(page, '/surveys?cancelled=true');
  await captureText(page, 'Property deleted', 'surveys-deleted-property');
});
