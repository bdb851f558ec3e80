import type { Page } from '@playwright/test';

import { listAccessibilityViolations } from '../support/accessibility';
import { enterText, pressButton, pressTab, pressTile, waitForText } from '../support/controls';
import { setDeviceSwitch } from '../support/devToolbar';
import { buildCookieSession, expect, test } from '../support/fixtures';

/** Audits the page once it shows `text`. The fixtures fail a test on any console error. */
async function expectAccessible(page: Page, text: string) {
  await waitForText(page, text);
  expect.soft(await listAccessibilityViolations(page), text).toEqual([]);
}

test('sign-in is accessible', async ({ page, organisation }) => {
  await page.goto('/');
  await pressButton(page, 'Send code');
  await page.getByRole('alert').waitFor();
  await expectAccessible(page, 'Send code');
  await enterText(page, 'Email', organisation.surveyor.user.email);
  await pressButton(page, 'Send code');
  await pressButton(page, 'Sign in');
  await expectAccessible(page, 'Enter all 6 digits.');
});

test('the web-only My surveys is accessible', async ({ openPage, organisation }) => {
  await organisation.createSurvey();
  const page = await openPage(buildCookieSession(organisation.surveyor));
  await page.goto('/');
  await expectAccessible(page, '14 Alder Close');
});

test('the three tabs are accessible', async ({ surveyorPage: page, organisation }) => {
  await organisation.createSurvey();
  await page.goto('/');
  await expectAccessible(page, '14 Alder Close');
  await setDeviceSwitch(page, 'Airplane mode', true);
  await pressButton(page, '14 Alder Close');
  await pressButton(page, 'Start');
  await waitForText(page, 'Next element');
  await page.goto('/my-surveys/sync');
  await expectAccessible(page, 'Survey started');
  await pressTab(page, 'Account');
  await expectAccessible(page, 'Sam Surveyor');
  await pressButton(page, 'Sign out');
  await expectAccessible(page, 'Sign out?');
});

test('a stock condition survey is accessible', async ({ surveyorPage: page, organisation }) => {
  const { id } = await organisation.createSurvey();
  await page.goto(`/my-surveys/${id}`);
  await expectAccessible(page, 'Checklist');
  await pressButton(page, 'No access');
  await expectAccessible(page, 'Save visit');
  await pressButton(page, /^Back$/);
  await pressButton(page, 'Complete');
  await expectAccessible(page, 'to fix first');
  await pressButton(page, 'Continue grading');
  await pressTile(page, '3 Poor');
  await expectAccessible(page, 'Saved · 1 of');
});

test('rooms are accessible', async ({ surveyorPage: page, organisation }) => {
  const { id } = await organisation.createSurvey({ type: 'damp_mould' });
  await page.goto(`/my-surveys/${id}/rooms`);
  await pressButton(page, 'Add room');
  await pressButton(page, 'Bedroom 1');
  await pressTile(page, 'Severe');
  await expectAccessible(page, 'Save room');
  await pressButton(page, 'Save room');
  await expectAccessible(page, 'Severe damp must have a photo.');
});

test('repairs are accessible', async ({ surveyorPage: page, organisation }) => {
  await organisation.activateRateSet();
  const { id } = await organisation.createSurvey({ type: 'repairs' });
  await page.goto(`/my-surveys/${id}/repairs`);
  await pressButton(page, 'Add repair');
  await page.getByRole('searchbox').fill('plaster');
  await expectAccessible(page, 'D41010');
  await pressButton(page, 'D41010');
  await expectAccessible(page, 'Save repair');
  await pressButton(page, 'Save repair');
  await expectAccessible(page, '1 repair, excluding VAT');
});

test('hazards are accessible', async ({ surveyorPage: page, organisation, surveyorApi }) => {
  const { id } = await organisation.createSurvey();
  await surveyorApi.pushRecord('hazard', id, { urgency: 'emergency' });
  await page.goto(`/my-surveys/${id}/hazards`);
  await expectAccessible(page, 'Electrical hazards');
  await pressButton(page, 'Electrical hazards');
  await expectAccessible(page, 'Phone the office now.');
  await pressButton(page, 'Delete hazard');
  await expectAccessible(page, 'You cannot undo this.');
});

test('photos are accessible', async ({ surveyorPage: page, organisation }) => {
  const { id } = await organisation.createSurvey();
  await page.goto(`/my-surveys/${id}/photos`);
  await pressButton(page, 'Add photo');
  await expectAccessible(page, 'Library');
  await pressButton(page, 'Take photo');
  await expectAccessible(page, 'Location found');
  await pressButton(page, 'Save photo');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await expectAccessible(page, 'Survey photo');
  await pressButton(page, 'Survey photo');
  await expectAccessible(page, 'Photo 1 of 1');
  await pressButton(page, 'Edit caption');
  await expectAccessible(page, 'Save caption');
});
