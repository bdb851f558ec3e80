import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { receiveCode } from '@test/real-server/devInbox';

import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  return receiveCode(API_URL, email, () => page.getByRole('button', { name: 'Send code' }).click());
}

async function signIn(page: Page, email: string) {
  const code = await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(code);
}

test('an administrator signs in and reaches the Dashboard', async ({ page, organisation }) => {
  await page.goto('/');

  await signIn(page, organisation.admin.user.email);

  await expect(page).toHaveURL('/dashboard');
  await expect(page).toHaveTitle('Dashboard · Gable');
});

test('a deep link and its query survive a reload and sign-in', async ({ page, organisation }) => {
  await page.goto('/dashboard/surveys?status=completed&type=repairs');
  await page.waitForURL(/sign-in/);
  await page.reload();

  await signIn(page, organisation.admin.user.email);

  await expect(page).toHaveURL('/dashboard/surveys?status=completed&type=repairs');
});

test('scripts cannot read the session token', async ({ page, organisation }) => {
  await page.goto('/');

  await signIn(page, organisation.admin.user.email);
  await page.waitForURL('/dashboard');

  const [cookie] = await page.context().cookies();
  const readableState = await page.evaluate(() =>
    JSON.stringify([document.cookie, localStorage, sessionStorage]),
  );
  expect(readableState).not.toContain(cookie!.value);
});

test('an address with no organisation is told to ask for an invite', async ({
  page,
  browserMonitor,
}) => {
  browserMonitor.allowError(/status of 403/);
  await page.goto('/');

  await signIn(page, `${randomUUID()}@example.org`);

  await expect(page.getByText('Ask your administrator for an invite.')).toBeVisible();
});

test('five wrong codes lock out the right one', async ({ page, organisation, browserMonitor }) => {
  browserMonitor.allowError(/status of (401|429)/);
  const { email } = organisation.admin.user;
  await page.goto('/');
  const code = await requestCode(page, email);
  const wrongCode = code === '000000' ? '111111' : '000000';
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await page.request.post('/auth/verify', { data: { email, code: wrongCode } });
  }

  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('alert')).toContainText('Too many wrong codes');
});
