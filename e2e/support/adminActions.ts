import { expect, type Page } from '@playwright/test';

/** Waits until the page has its heading and no skeleton. */
export async function waitForContent(page: Page) {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

/** `path` is relative to /dashboard. */
export async function openAdminPage(page: Page, path: string) {
  await page.goto(`/dashboard${path}`);
  await waitForContent(page);
}

/** Follows the first link whose name contains `name`. */
export async function followLink(page: Page, name: string) {
  const previousUrl = page.url();
  await page.getByRole('link', { name }).first().click();
  await expect(page).not.toHaveURL(previousUrl);
  await waitForContent(page);
}
