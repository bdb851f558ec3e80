import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '@/core/device/sharedAdapters';
import { fetchFile } from '@/core/transport/fetchFile';

// In points. expo-print defaults to US Letter, and iOS ignores the stylesheet's page margins.
const A4_PAGE = { width: 595, height: 842, margins: { top: 45, right: 42, bottom: 51, left: 42 } };

/** `fileName` can contain a property reference, and so a path separator. */
function getCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(/[^\w.-]+/g, '-'));
}

async function shareCsv(content: string | Uint8Array, fileName: string): Promise<void> {
  const file = getCacheFile(fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const fileSharer: FileExporter = {
  async exportRemoteCsv({ url, headers, fileName }) {
    const content = await fetchFile({ url, headers, mimeType: 'text/csv' });
    await shareCsv(new Uint8Array(content), fileName);
  },

  exportCsvText: ({ text, fileName }) => shareCsv(text, fileName),

  async exportReport({ htmlUrl, headers, fileName }) {
    const content = await fetchFile({ url: htmlUrl, headers, mimeType: 'text/html' });
    const { uri } = await printToFileAsync({ html: new TextDecoder().decode(content), ...A4_PAGE });
    const file = getCacheFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
