import type { Page } from '@playwright/test';

import { captureScreen } from './steps';
import { enterText, pressButton } from '../../support/controls';
import { expect } from '../../support/fixtures';
import { stallRequests, test } from '../fixtures';

async function requestCode(page: Page, email: string) {
  await enterText(page, 'Email', email);
  await pressButton(page, 'Send code');
}

test('email step', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'sign-in', 'Send code');
  await requestCode(page, 'sam');
  await captureScreen(page, 'sign-in-invalid', 'email address');
  await page.route('**/auth/code', (route) => route.abort());
  await requestCode(page, 'sam@example.org');
  await captureScreen(page, 'sign-in-unreachable', "Can't reach the server");
  await stallRequests(page, '**/auth/code');
  await pressButton(page, 'Retry');
  await captureScreen(page, 'sign-in-sending', 'Send code');
});

test('code step', async ({ page, organisation }) => {
  const email = 'alexandra.featherstonehaugh-cholmondeley@example.org';
  const readCode = async () => (await organisation.listMail(email))[0]?.code;
  await page.goto('/');
  await requestCode(page, email);
  await enterText(page, '6-digit code', '482');
  await captureScreen(page, 'sign-in-code', 'Check your email');
  await enterText(page, '6-digit code', '000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-wrong-code', 'Check your email');
  await expect.poll(readCode).toBeTruthy();
  await enterText(page, '6-digit code', (await readCode())!);
  await captureScreen(page, 'sign-in-no-organisation', 'No account yet');
});

test('locked address', async ({ page }) => {
  const data = { email: 'robin@example.org', code: '000000' };
  await page.goto('/');
  await requestCode(page, data.email);
  await page.getByLabel('6-digit code').waitFor();
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await page.request.post('/auth/verify', { data });
  }
  await enterText(page, '6-digit code', data.code);
  await captureScreen(page, 'sign-in-locked', 'Too many wrong codes');
});

test('unreadable session', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('gable.session', '{}'));
  await page.goto('/');
  await captureScreen(page, 'sign-in-unreadable', "Can't open your account");
});
