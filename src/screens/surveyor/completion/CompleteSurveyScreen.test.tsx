import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/screens/pressButton';
import {
  createDeviceWithSurvey,
  pressTab,
  renderSurveyOverview,
} from '@test/screens/surveyorActions';

describe('Complete survey', () => {
  it('blocks completion and names a severe room that has no photo', async () => {
    const { device, server, surveyId } = createDeviceWithSurvey({ type: 'damp_mould' });
    server.addRecord(surveyId, 'damp_finding', { room: 'Bedroom 2', severity: 'severe' });
    await renderSurveyOverview(device);

    await pressButton('Complete');

    expect(await screen.findByText('Bedroom 2 needs a photo')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Complete survey' })).not.toBeOnTheScreen();
  });

  it.each([
    ['stock_condition', /Chimney/, { name: 'ElementList', params: { elementKey: 'chimney' } }],
    ['damp_mould', /Add at least one room/, { name: 'RoomList' }],
    ['repairs', /Add at least one repair/, { name: 'RepairEditor' }],
  ])(
    'opens the screen that fixes an issue of an empty %s survey',
    async (type, issueName, expectedRoute) => {
      const { navigation } = await renderSurveyOverview(createDeviceWithSurvey({ type }).device);
      await pressButton('Complete');

      await pressButton(issueName);

      expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
    },
  );

  it('completes offline and queues the survey for sync', async () => {
    const { device, server, surveyId } = createDeviceWithSurvey({
      type: 'repairs',
      status: 'returned',
    });
    server.addRecord(surveyId, 'repair_line');
    await renderSurveyOverview(device);
    device.setOnline(false);

    await pressButton('Complete');
    await pressButton('Complete survey');
    await pressButton('Complete');
    await pressTab('Completed, 1');

    expect(screen.getByRole('button', { name: /14 Alder Close/ })).toHaveTextContent(
      /Completed.*Pending/,
    );
  });
});
