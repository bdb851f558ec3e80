import type { Page } from '@playwright/test';

import { attachRoofPhoto, captureScreen, launchApp, openSurvey } from './steps';
import { pressButton, pressTab, pressTile } from '../../support/controls';
import { setDeviceSwitch } from '../../support/devToolbar';
import { stallRequests, test } from '../fixtures';

/** Ends on Sync status, offline, with a status change, a finding and a photo pending. */
async function recordFindingOffline(page: Page) {
  await launchApp(page);
  await setDeviceSwitch(page, 'Airplane mode', true);
  await openSurvey(page, 'To do', '14 Alder Close');
  await pressButton(page, 'Start');
  await pressTile(page, '3 Poor');
  await attachRoofPhoto(page);
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Back$/);
  await pressTab(page, 'Sync');
}

test('pending items', async ({ surveyorPage: page, organisation }) => {
  await organisation.createSurvey();
  await recordFindingOffline(page);
  await captureScreen(page, 'sync-offline', 'waiting to send');
  await pressTab(page, 'Account');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out', 'have not been sent');
  await pressButton(page, 'Cancel');
  await pressTab(page, 'Sync');
  await stallRequests(page, '**/photos');
  await setDeviceSwitch(page, 'Airplane mode', false);
  await captureScreen(page, 'sync-sending', 'Sending photos');
});

test('failed items', async ({ surveyorPage: page, organisation }) => {
  await organisation.createSurvey();
  await recordFindingOffline(page);
  await page.route('**/sync/push*', (route) => route.abort());
  await setDeviceSwitch(page, 'Airplane mode', false);
  await captureScreen(page, 'sync-retrying', 'Gable keeps trying.');
  while (await page.getByText('could not be sent').isHidden()) {
    await pressButton(page, 'Sync now');
  }
  await captureScreen(page, 'sync-failed', 'Not sent after');
});

test('conflict', async ({ surveyorPage: page, organisation, surveyorApi }) => {
  const { id } = await organisation.createSurvey();
  await recordFindingOffline(page);
  await surveyorApi.completeSurvey(id);
  await organisation.approveSurvey(id);
  await setDeviceSwitch(page, 'Airplane mode', false);
  await captureScreen(page, 'sync-conflict', 'could not be sent');
  await pressTab(page, 'Surveys');
  await openSurvey(page, 'Completed', '14 Alder Close');
  await captureScreen(page, 'overview-conflict', 'Dismiss');
});

test('reassigned survey', async ({ surveyorPage: page, organisation }) => {
  const { id } = await organisation.createSurvey();
  await recordFindingOffline(page);
  await organisation.reassignSurvey(id, (await organisation.inviteSurveyor()).id);
  await setDeviceSwitch(page, 'Airplane mode', false);
  await captureScreen(page, 'sync-reassigned', 'Discard survey');
  await pressTab(page, 'Surveys');
  await pressTab(page, ', 1');
  await captureScreen(page, 'surveys-reassigned', 'Reassigned or cancelled');
  await pressButton(page, '14 Alder Close');
  await captureScreen(page, 'overview-reassigned', 'so it is read-only');
  await pressButton(page, 'Discard survey');
  await captureScreen(page, 'overview-discard', 'Discard my work');
});
