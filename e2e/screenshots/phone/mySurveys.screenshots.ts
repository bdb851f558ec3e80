import { captureScreen, launchApp, scrollToText } from './steps';
import { pressButton, pressTab } from '../../support/controls';
import { setDeviceSwitch } from '../../support/devToolbar';
import { stallRequests, test } from '../fixtures';

test('tabs, search and Account', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await captureScreen(page, 'surveys', '14 Alder Close');
  await setDeviceSwitch(page, 'Airplane mode', true);
  await captureScreen(page, 'surveys-offline', 'Offline.');
  await setDeviceSwitch(page, 'Airplane mode', false);
  await scrollToText(page, 'Flat 12, Rowan Court');
  await captureScreen(page, 'surveys-long-address', 'Flat 114');
  await pressTab(page, 'In progress');
  await captureScreen(page, 'surveys-in-progress', '22 Quarry Road');
  await pressTab(page, 'Completed');
  await captureScreen(page, 'surveys-completed', '41 Beck Street');

  await pressButton(page, 'Search surveys');
  await page.getByRole('searchbox').fill('rowan');
  await captureScreen(page, 'surveys-search', 'Rowan Court');
  await page.getByRole('searchbox').fill('Acacia Avenue');
  await captureScreen(page, 'surveys-no-match', 'Nothing matches');

  await pressTab(page, 'Sync');
  await captureScreen(page, 'sync-empty', 'Everything is synced');
  await pressTab(page, 'Account');
  await captureScreen(page, 'account', 'Demo Surveyor');
});

test('first download', async ({ surveyorPage: page, organisation }) => {
  await stallRequests(page, '**/sync/pull*');
  await page.goto('/');
  await captureScreen(page, 'surveys-first-download', 'Downloading your surveys');
  await page.route('**/sync/pull*', (route) => route.abort());
  await page.reload();
  await captureScreen(page, 'surveys-first-download-failed', 'have not downloaded yet');
  await page.unroute('**/sync/pull*');
  await page.reload();
  await captureScreen(page, 'surveys-empty', 'No surveys assigned.');
  await organisation.deactivateUser(organisation.surveyor.user.id);
  await captureScreen(page, 'sign-in-deactivated', 'You were signed out.');
});

test('database failure', async ({ surveyorPage: page }) => {
  await page.addInitScript(() => {
    navigator.locks.query = () => Promise.reject(new Error('SQLITE_CANTOPEN'));
  });
  await page.goto('/');
  await captureScreen(page, 'surveys-database-failure', 'could not be opened');
});
