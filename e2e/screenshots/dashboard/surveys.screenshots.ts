import { clickButton, clickDialogButton, openAdminPage } from '../../support/adminActions';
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
  await clickButton(page, /^Select all/);
  await captureMainPage(page, 'surveys-selected');
  await captureDialog(page, 'Reassign', 'surveys-reassign');
  await captureDialog(page, 'Reschedule', 'surveys-reschedule');
  await captureDialog(page, 'Cancel selected surveys', 'surveys-cancel');
});

test('new survey', async ({ demoAdminPage: page }) => {
  const dialog = page.getByRole('dialog');
  await openAdminPage(page, '/surveys');
  await clickButton(page, 'New survey');
  await clickDialogButton(page, 'Create survey');
  await captureDialogError(page, 'new-survey-invalid');

  await dialog.getByRole('searchbox').fill('Flat 11');
  await captureText(page, 'Keep typing', 'new-survey-search');

  await dialog.getByRole('searchbox').fill('Ollerenshaw');
  await clickDialogButton(page, /Ollerenshaw/);
  await dialog.getByRole('combobox', { name: 'Surveyor' }).selectOption({ index: 1 });
  await clickDialogButton(page, 'Open calendar');
  await captureMainPage(page, 'calendar');

  await clickDialogButton(page, /day 15 /);
  await page.route('**/surveys', (route) => route.abort());
  await clickDialogButton(page, 'Create survey');
  await captureDialogError(page, 'new-survey-error');

  await stallRequests(page, '**/surveys');
  await clickDialogButton(page, 'Create survey');
  await captureView(page, 'new-survey-saving');
});
