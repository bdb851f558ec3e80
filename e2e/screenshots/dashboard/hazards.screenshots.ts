import { followLink, openAdminPage } from '../../support/adminActions';
import { pressButton } from '../../support/controls';
import { test } from '../fixtures';
import { captureDialogError, captureMainPage, captureView } from './captureDashboard';

test('open cases', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/hazards');
  await captureMainPage(page, 'hazards');

  await followLink(page, '22 Quarry Road');
  await captureView(page, 'hazard-case-emergency');

  await page.goBack();
  await followLink(page, '41 Beck Street');
  await captureMainPage(page, 'hazard-case');

  await pressButton(page, 'Close case');
  await pressButton(page, 'Close case');
  await captureDialogError(page, 'hazard-case-close-invalid');
});

test('closed cases', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/hazards?closed=true');
  await captureView(page, 'hazards-closed');

  await followLink(page, 'Road');
  await captureView(page, 'hazard-case-closed');
});
