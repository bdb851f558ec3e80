import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fetchFile } from '@/core/transport/fetchFile';

import { fileSharer } from './fileSharer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/core/transport/fetchFile', () => ({ fetchFile: jest.fn() }));

const REPORT = {
  pdfUrl: 'https://gable.test/report.pdf',
  htmlUrl: 'https://gable.test/report.html',
  headers: {},
  fileName: 'report.pdf',
};

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(() => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri });
  jest.mocked(fetchFile).mockResolvedValue(Uint8Array.from(Buffer.from('£12.50 per m²')).buffer);
});

it("prints the server's HTML on A4", async () => {
  await fileSharer.exportReport(REPORT);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '£12.50 per m²', width: 595, height: 842 }),
  );
});

it('shares the printed PDF under its file name', async () => {
  await fileSharer.exportReport(REPORT);

  expect(getSharedFile().name).toBe('report.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

it('shares a downloaded CSV unchanged', async () => {
  await fileSharer.exportRemoteCsv({
    url: 'https://gable.test/a.csv',
    headers: {},
    fileName: 'a.csv',
  });

  expect(await getSharedFile().text()).toBe('£12.50 per m²');
});

it('replaces path separators in a file name', async () => {
  await fileSharer.exportCsvText({ text: 'code', fileName: '../P/104.csv' });

  expect(getSharedFile().uri).toBe(`${Paths.cache.uri}..-P-104.csv`);
});
