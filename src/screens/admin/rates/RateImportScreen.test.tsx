import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import { buildRateImportReport } from '@test/builders/importReports';
import { ErrorReply, NETWORK_ERROR, type StubResponses } from '@test/fakes/stubApi';
import { chooseFile } from '@test/screens/chooseFile';
import { pressButton } from '@test/screens/pressButton';
import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { rateRoutes } from './routes';

const rateSet = {
  id: randomUUID(),
  name: 'Contract 2027',
  importedAt: '2027-01-04T09:30:00Z',
  activatedAt: null,
  active: false,
  itemCount: 1,
};
const activationRoute = `POST /rate-sets/${rateSet.id}/activate`;
const rejectedRows = [{ lineNumber: 3, identifier: '=A2', message: 'The rate is missing.' }];

async function renderPreview(responses: StubResponses = {}, byteCount?: number) {
  const result = await renderAdminScreen({
    routes: rateRoutes,
    name: 'RateImport',
    responses: {
      'POST /rate-sets': buildRateImportReport({ rateSet, rejectedRows }),
      [activationRoute]: rateSet,
      ...responses,
    },
  });
  await chooseFile(result.dependencies, byteCount);
  return result;
}

it('imports with the previewed adjustment', async () => {
  // The preset's FormData cannot return what was appended to it.
  const appendField = jest.spyOn(FormData.prototype, 'append');
  await renderPreview();

  fireEvent.changeText(await screen.findByLabelText('Contractor adjustment'), '−7,5');
  await screen.findByRole('button', { name: 'Activate 1 rate', disabled: false });
  await pressButton('Activate 1 rate');

  await screen.findByText('1 rate activated');
  expect(Object.fromEntries(appendField.mock.calls).adjustmentPercent).toBe('-7.5');
});

it('blocks activation while the adjustment is invalid', async () => {
  await renderPreview();

  fireEvent.changeText(await screen.findByLabelText('Contractor adjustment'), 'ten');

  expect(await screen.findByText(/Enter a percentage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Activate 1 rate' })).toBeDisabled();
});

it('saves a draft without activating it', async () => {
  const { api } = await renderPreview();

  await pressButton('Save as draft');

  await screen.findByText('1 rate saved as a draft');
  expect(api.getRequests(activationRoute)).toEqual([]);
});

it('reports a draft when activation fails', async () => {
  await renderPreview({ [activationRoute]: NETWORK_ERROR });

  await pressButton('Activate 1 rate');

  expect(await screen.findByText(/saved as a draft, but not activated/)).toBeOnTheScreen();
});

it('exports a rejected code as text', async () => {
  const { dependencies } = await renderPreview();

  await pressButton('Download error report');

  expect(dependencies.fileExporter.exportCsvText).toHaveBeenCalledWith({
    fileName: 'rates-errors.csv',
    text: expect.stringContaining(`"3","'=A2"`),
  });
});

it('shows why a file is refused', async () => {
  const error = { code: 'unreadable_file', message: 'This file is empty.' };

  await renderPreview({ 'POST /rate-sets': new ErrorReply(422, error) });

  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});

it('refuses an oversized file without uploading it', async () => {
  const { api } = await renderPreview({}, 50_000_001);

  expect(await screen.findByText(/limit of 50 MB/)).toBeOnTheScreen();
  expect(api.getRequests('POST /rate-sets')).toEqual([]);
});
