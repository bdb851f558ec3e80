import type { Page } from '@playwright/test';

import { pressButton, pressTab, waitForText } from '../../support/controls';
import { captureState } from '../captureState';

export async function captureScreen(page: Page, name: string, expectedText: string | RegExp) {
  await waitForText(page, expectedText);
  await captureState(page, 'phone', name);
}

/** Opens My surveys, and waits until the first download has finished. */
export async function launchApp(page: Page) {
  await page.goto('/my-surveys/sync');
  await waitForText(page, 'Last synced');
  await waitForText(page, 'Everything is synced');
  await pressTab(page, 'Surveys');
}

export async function openSurvey(page: Page, tabName: string, address: string) {
  await pressTab(page, tabName);
  await pressButton(page, address);
  await waitForText(page, 'Checklist');
}

export async function attachRoofPhoto(page: Page) {
  // The fake viewfinder draws its roof scene for a random value from 0.5 to 0.75.
  await page.evaluate(() => {
    const getRandomValue = Math.random;
    Math.random = () => 0.5 + getRandomValue() / 4;
  });
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Save photo');
  await page.getByRole('button', { name: 'photo 1' }).locator('img').waitFor();
}

export function scrollToText(page: Page, text: string) {
  const element = page.getByText(text, { exact: true }).filter({ visible: true }).last();
  return element.evaluate((node) => node.scrollIntoView());
}

/** expo-sqlite runs in a worker, so every later query stays pending. */
export function stallDatabase(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {};
  });
}

/** expo-sqlite runs in a worker, so every later query rejects. */
export function failDatabase(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('SQLITE_FULL');
    };
  });
}
