import { openAdminPage } from '../../support/adminActions';
import { pressButton } from '../../support/controls';
import { test } from '../fixtures';
import {
  captureDialog,
  captureDialogError,
  captureMainPage,
  captureView,
} from './captureDashboard';

const MENU_BUTTON_NAME = 'Actions for Priya Nair';

const DIALOG_MENU_ITEMS = {
  'user-edit': 'Edit details',
  'user-role': 'Change role',
  'user-deactivate': 'Deactivate',
};

test('users', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/users');
  await captureMainPage(page, 'users');
  await captureView(page, 'users', [{ width: 600, height: 920 }]);
  await captureDialog(page, MENU_BUTTON_NAME, 'user-menu');
  await captureDialog(page, 'Sign out', 'sign-out');

  for (const [name, itemName] of Object.entries(DIALOG_MENU_ITEMS)) {
    await pressButton(page, MENU_BUTTON_NAME);
    await page.getByRole('menuitem', { name: itemName }).click();
    await captureView(page, name);
    await pressButton(page, 'Cancel');
  }

  await pressButton(page, 'Invite user');
  await pressButton(page, 'Send invitation');
  await captureDialogError(page, 'user-invite-invalid');
});

test('account and navigation drawer', async ({ demoAdminPage: page }) => {
  await openAdminPage(page, '/account');
  await captureMainPage(page, 'account');

  await page.setViewportSize({ width: 820, height: 1180 });
  await page.getByRole('tab', { name: 'More' }).click();
  await captureView(page, 'navigation-drawer');
});
