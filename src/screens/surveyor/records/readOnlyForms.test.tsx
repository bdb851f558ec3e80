import { screen } from '@testing-library/react-native';

import { renderCaptureScreen } from '@test/screens/renderCaptureScreen';

it.each([
  ['RoomList', 'damp_finding', 'dampFindingId'],
  ['RepairEditor', 'repair_line', 'repairLineId'],
  ['HazardEditor', 'hazard', 'hazardId'],
  ['NoAccess', 'no_access_visit', 'noAccessVisitId'],
] as const)(
  'check 11: %s is disabled on an approved survey',
  async (routeName, entity, idParameter) => {
    await renderCaptureScreen(routeName, {
      survey: { type: 'damp_mould', status: 'approved' },
      arrange: ({ server, surveyId }) => ({ [idParameter]: server.addRecord(surveyId, entity).id }),
    });

    const controls = [
      ...screen.getAllByRole('radio'),
      ...screen.queryAllByRole('combobox'),
      ...screen.getAllByDisplayValue(/^/),
      ...screen.getAllByRole('button', { name: /^(Add|Save|Delete|Change|Increase|Decrease) / }),
    ];
    controls.forEach((control) => expect(control).toBeDisabled());
  },
);
