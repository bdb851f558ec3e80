import type { Page, ViewportSize } from '@playwright/test';

import { waitForContent } from '../../support/adminActions';
import { pressButton, waitForText } from '../../support/controls';
import { captureState } from '../captureState';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const HALF_SCREEN_VIEWPORT = { width: 960, height: 920 };

/** Runs in the page. Images below the viewport load lazily. */
function areVisibleImagesLoaded() {
  return [...document.images].every(
    (image) => image.complete || image.getBoundingClientRect().top > innerHeight,
  );
}

export async function captureView(page: Page, name: string, extraViewports: ViewportSize[] = []) {
  await page.waitForFunction(areVisibleImagesLoaded);
  await captureState(page, 'dashboard', name, extraViewports);
}

/** A main page is also captured on a phone, and where the side rail leaves it little width. */
export function captureMainPage(page: Page, name: string) {
  return captureView(page, name, [HALF_SCREEN_VIEWPORT, PHONE_VIEWPORT]);
}

/** Opens a dialog with the button `buttonName`, captures it and closes it. */
export async function captureDialog(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await page.getByRole('dialog').waitFor();
  await waitForContent(page);
  await captureView(page, name);
  await page.keyboard.press('Escape');
}

export async function captureText(page: Page, text: string | RegExp, name: string) {
  await waitForText(page, text);
  await captureView(page, name);
}

/** Captures the open dialog once it shows an error. */
export async function captureDialogError(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('alert').first().waitFor();
  await captureView(page, name);
}
