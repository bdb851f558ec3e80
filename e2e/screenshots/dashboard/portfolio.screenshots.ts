import { openAdminPage } from '../../support/adminActions';
import { pressButton } from '../../support/controls';
import { test } from '../fixtures';
import { captureDialogError, captureMainPage, captureView } from './captureDashboard';

const LAPTOP_VIEWPORTS = [1280, 1200, 1024].map((width) => ({ width, height: 920 }));

test('dashboard', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '');
  await page.getByText('emergency hazard').waitFor();
  await captureMainPage(page, 'dashboard');

  await pressButton(page, 'Kitchen');
  await captureView(page, 'dashboard-grade-counts', LAPTOP_VIEWPORTS);
});

test('dashboard before any approval', async ({ organisation, adminPage: page }) => {
  await organisation.createSurvey();
  await openAdminPage(page, '');
  await captureView(page, 'dashboard-no-figures');
});

test('renewals', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/renewals');
  await captureMainPage(page, 'renewals');

  await pressButton(page, 'Unit costs');
  await page.getByRole('textbox', { name: 'Chimney' }).fill('TBA');
  await pressButton(page, 'Save costs');
  await captureDialogError(page, 'unit-costs-invalid');
});
