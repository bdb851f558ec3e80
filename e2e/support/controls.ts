import type { Page } from '@playwright/test';

/** The last match is in the topmost dialog, when one is open. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

export function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export function pressTile(page: Page, name: string) {
  return page.getByRole('radio', { name }).last().click();
}

export function enterText(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name }).last().fill(text);
}

/** Ignores the hidden screens beneath the current one. */
export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Waits for the list's scroll animation, which a click by Playwright would otherwise interrupt. */
export async function openNextElement(page: Page) {
  const scrollEnd = page.evaluate(
    () => new Promise<void>((resolve) => addEventListener('scrollend', () => resolve(), true)),
  );
  await pressButton(page, 'Next element');
  await scrollEnd;
}
