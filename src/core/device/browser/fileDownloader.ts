import type { FileExporter, RemoteFile } from '@/core/device/sharedAdapters';
import { fetchFile } from '@/core/transport/fetchFile';

// Safari reads the object URL after the click handler has returned.
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadBlob(blob: Blob, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = fileName;
  anchor.click();
  setTimeout(() => URL.revokeObjectURL(anchor.href), OBJECT_URL_LIFETIME_MS);
}

async function downloadRemoteFile(file: RemoteFile, mimeType: string): Promise<void> {
  const content = await fetchFile({ ...file, mimeType });
  downloadBlob(new Blob([content], { type: mimeType }), file.fileName);
}

export const fileDownloader: FileExporter = {
  exportRemoteCsv: (file) => downloadRemoteFile(file, 'text/csv'),
  exportCsvText: async ({ text, fileName }) =>
    downloadBlob(new Blob([text], { type: 'text/csv' }), fileName),
  exportReport: ({ pdfUrl, headers, fileName }) =>
    downloadRemoteFile({ url: pdfUrl, headers, fileName }, 'application/pdf'),
};
