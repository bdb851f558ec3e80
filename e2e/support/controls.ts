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
