import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createUnreachableFailure } from '@/core/transport/requestFailure';
import { renderAdminScreen } from '@test/screens/renderAdminScreen';

import { ExportCsvButton } from './components/ExportCsvButton';
import { ExportReportButton } from './components/ExportReportButton';

async function renderButton(button: ReactElement) {
  const ButtonScreen = () => button;
  const { dependencies } = await renderAdminScreen({
    routes: [{ name: 'SurveyList', component: ButtonScreen }],
  });
  return dependencies.fileExporter;
}

it('exports the chosen file with the filters and the session token', async () => {
  const fileExporter = await renderButton(
    <ExportCsvButton
      list="surveys"
      filter={{ status: ['completed', 'approved'], search: 'a&b' }}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));
  fireEvent.press(await screen.findByRole('button', { name: /Repairs/ }));

  await waitFor(() =>
    expect(fileExporter.exportRemoteCsv).toHaveBeenCalledWith({
      url: 'https://gable.test/exports/repairs.csv?status=completed&status=approved&search=a%26b',
      headers: { Authorization: expect.stringMatching(/^Bearer /) },
      fileName: expect.stringMatching(/^gable-repairs-[\d-]{10}\.csv$/),
    }),
  );
});

it('exports the report under a safe file name', async () => {
  const fileExporter = await renderButton(
    <ExportReportButton surveyId="s1" propertyReference="P/10 A" />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Export PDF' }));

  await waitFor(() =>
    expect(fileExporter.exportReport).toHaveBeenCalledWith(
      expect.objectContaining({
        htmlUrl: 'https://gable.test/surveys/s1/report.html',
        fileName: 'survey-report-P-10-A.pdf',
      }),
    ),
  );
});

it('shows why an export failed', async () => {
  const fileExporter = await renderButton(<ExportCsvButton list="properties" filter={{}} />);
  fileExporter.exportRemoteCsv.mockRejectedValue(createUnreachableFailure());

  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));

  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
});
