import type { Page } from '@playwright/test';

export async function chooseCsvFile(page: Page, lines: string[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose file' }).click(),
  ]);
  const buffer = Buffer.from(lines.join('\r\n'));
  await fileChooser.setFiles({ name: 'Upload.csv', mimeType: 'text/csv', buffer });
}
