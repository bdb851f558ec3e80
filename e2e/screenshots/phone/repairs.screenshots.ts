import { captureScreen, failDatabase, launchApp, openSurvey } from './steps';
import { enterText, pressButton, pressTile } from '../../support/controls';
import { stallRequests, test } from '../fixtures';

test('pricing', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await openSurvey(page, 'In progress', '5 Foundry Walk');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'repairs', 'Add repair');
  await pressButton(page, 'Add repair');
  await captureScreen(page, 'repair-search-blank', /Recently used|Type a code/);
  await page.getByRole('searchbox').fill('moat');
  await captureScreen(page, 'repair-search-no-match', 'Nothing matches');
  await page.getByRole('searchbox').fill('plaster');
  await captureScreen(page, 'repair-search', 'D41010');

  await pressButton(page, 'D41010');
  await enterText(page, 'Quantity', '1,250');
  await captureScreen(page, 'repair-invalid', 'Check the quantity');
  await enterText(page, 'Quantity', '3.4');
  await enterText(page, 'Location', 'Kitchen, rear wall');
  await enterText(page, 'Notes', 'Blown plaster under the window.');
  await pressTile(page, 'Routine');
  await captureScreen(page, 'repair', '£42.50');
  await enterText(page, 'Quantity', '9999.99');
  await pressTile(page, 'Emergency');
  await captureScreen(page, 'repair-emergency', 'Phone the office now.');
  await failDatabase(page);
  await pressButton(page, 'Save repair');
  await captureScreen(page, 'repair-save-failed', 'Could not save');
});

test('missing rates', async ({ surveyorPage: page, organisation }) => {
  await organisation.createSurvey({ type: 'repairs' });
  await launchApp(page);
  await openSurvey(page, 'To do', '14 Alder Close');
  await pressButton(page, 'Repairs 0');
  await captureScreen(page, 'repairs-empty', 'No repairs recorded');
  await pressButton(page, 'Add repair');
  await captureScreen(page, 'repair-no-rate-set', 'No rate set active');
  await page.route('**/rate-sets/**', (route) => route.abort());
  await organisation.activateRateSet();
  await page.reload();
  await captureScreen(page, 'repair-rates-missing', "Can't reach the server");
  await stallRequests(page, '**/rate-sets/**');
  await page.reload();
  await captureScreen(page, 'repair-rates-downloading', 'Search opens when it finishes');
});
