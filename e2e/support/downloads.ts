import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([
    button.page().waitForEvent('download', { timeout: 60_000 }),
    button.click(),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
