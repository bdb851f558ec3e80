import {
  captureScreen,
  failDatabase,
  launchApp,
  openSurvey,
  scrollToText,
  stallDatabase,
} from './steps';
import { pressButton, pressTile } from '../../support/controls';
import { test } from '../fixtures';

test('open surveys', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await openSurvey(page, 'In progress', '22 Quarry Road');
  await captureScreen(page, 'overview', 'Checklist');
  await pressButton(page, 'Complete');
  await captureScreen(page, 'complete-blocked-elements', 'to fix first');
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Back$/);
  await openSurvey(page, 'To do', 'Flat 114');
  await captureScreen(page, 'overview-long-address', 'Checklist');
  await pressButton(page, /^Back$/);
  await openSurvey(page, 'To do', '7 Millbrook Terrace');
  await captureScreen(page, 'overview-returned', 'From your administrator');
  await pressButton(page, 'Complete');
  await captureScreen(page, 'complete', 'Ready to complete.');
  await pressButton(page, 'Complete survey');
  await captureScreen(page, 'complete-confirm', 'It goes to your administrator');
  await pressButton(page, /^Complete$/);
  await captureScreen(page, 'complete-saved', 'Survey completed');
});

test('read-only surveys', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await openSurvey(page, 'Completed', '60 Harehills View');
  await captureScreen(page, 'overview-approved', 'read-only');
  await pressButton(page, /^Back$/);
  await openSurvey(page, 'Completed', 'The Old Vicarage');
  await scrollToText(page, 'Repairs');
  await captureScreen(page, 'overview-large-total', 'Total, excluding VAT');
  await pressButton(page, /^Roof/);
  await captureScreen(page, 'elements-read-only', 'Remaining life');
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Repairs/);
  await captureScreen(page, 'repairs-read-only', 'repairs, excluding VAT');
  await page.getByRole('button', { name: '£' }).first().click();
  await captureScreen(page, 'repair-read-only', 'Quantity');
});

test('no access', async ({ demoSurveyorPage: page }) => {
  await launchApp(page);
  await openSurvey(page, 'To do', '3 Orchard Way');
  await captureScreen(page, 'overview-no-access', 'No-access visits');
  await pressButton(page, /\d{4}, \d\d:\d\d/);
  await captureScreen(page, 'no-access-saved', 'Visited');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'No access');
  await pressButton(page, 'Save visit');
  await captureScreen(page, 'no-access-invalid', 'Choose one.');
  await pressTile(page, 'Nobody home');
  await stallDatabase(page);
  await pressButton(page, 'Save visit');
  await captureScreen(page, 'no-access-saving', 'Save visit');
});

test('unavailable survey', async ({ surveyorPage: page, organisation }) => {
  const property = await organisation.createProperty({ address: '88 Kiln Lane, Leeds' });
  const { id } = await organisation.createSurvey({ propertyId: property.id });
  await organisation.createSurvey();
  await launchApp(page);
  await openSurvey(page, 'To do', '88 Kiln Lane');
  await organisation.cancelSurvey(id);
  await captureScreen(page, 'overview-missing', 'not on this phone');
  await pressButton(page, 'Back to My surveys');
  await failDatabase(page);
  await pressButton(page, '14 Alder Close');
  await captureScreen(page, 'overview-error', 'Something went wrong');
  await stallDatabase(page);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'overview-loading', /^Survey$/);
});
