import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildProperty } from '@test/builders/surveys';
import { dropRequest, withholdResponse } from '@test/device/testNetwork';
import { pressButton } from '@test/screens/pressButton';
import { createSurveyorDevice, renderSurveyorApp } from '@test/screens/renderSurveyorApp';
import { createDeviceWithSurvey, pressTab, pullToRefresh } from '@test/screens/surveyorActions';

describe('My surveys', () => {
  it('says when no surveys are assigned', async () => {
    await renderSurveyorApp(createSurveyorDevice());

    expect(screen.getByText('No surveys assigned.')).toBeOnTheScreen();
  });

  it('lists a newly assigned survey in To do after a refresh', async () => {
    const device = createSurveyorDevice();
    await renderSurveyorApp(device);
    device.server.addSurvey({ dueDate: '2999-01-15' });

    await pullToRefresh();

    expect(await screen.findByRole('button', { name: /14 Alder Close/ })).toHaveTextContent(
      /Stock condition.*Assigned.*Due 15 Jan.*Synced/,
    );
  });

  it('lists a started survey only under In progress', async () => {
    await renderSurveyorApp(createDeviceWithSurvey({ status: 'in_progress' }).device);
    expect(screen.queryByText('14 Alder Close')).not.toBeOnTheScreen();

    await pressTab('In progress, 1');

    expect(screen.getByText('14 Alder Close')).toBeOnTheScreen();
  });

  it('shows the past due date of a completed survey without calling it overdue', async () => {
    const { device } = createDeviceWithSurvey({ status: 'completed', dueDate: '2020-01-15' });
    await renderSurveyorApp(device);

    await pressTab('Completed, 1');

    expect(screen.getByText('Due 15 Jan')).toBeOnTheScreen();
  });

  it('shows the number of no-access visits', async () => {
    const { device, server, surveyId } = createDeviceWithSurvey();
    server.addRecord(surveyId, 'no_access_visit');
    server.addRecord(surveyId, 'no_access_visit');

    await renderSurveyorApp(device);

    expect(screen.getByText('No access × 2')).toBeOnTheScreen();
  });

  it('searches every tab', async () => {
    const { device, server } = createDeviceWithSurvey();
    server.addSurvey({ status: 'completed', property: buildProperty({ address: '88 Kiln Lane' }) });
    await renderSurveyorApp(device);

    await pressButton('Search surveys');
    fireEvent.changeText(screen.getByRole('searchbox'), 'kiln');

    expect(screen.getByText('88 Kiln Lane')).toBeOnTheScreen();
    expect(screen.queryByText('14 Alder Close')).not.toBeOnTheScreen();
  });

  it('names a search that matches nothing', async () => {
    await renderSurveyorApp(createDeviceWithSurvey().device);

    await pressButton('Search surveys');
    fireEvent.changeText(screen.getByRole('searchbox'), 'quarry');

    expect(screen.getByText('Nothing matches “quarry”')).toBeOnTheScreen();
  });

  it('shows the offline banner when the connection drops', async () => {
    const device = createSurveyorDevice();
    await renderSurveyorApp(device);

    device.setOnline(false);

    expect(screen.getByText('Offline. Your work is saved on this phone.')).toBeOnTheScreen();
  });

  it('announces a lost connection to a screen reader', async () => {
    const device = createSurveyorDevice();
    await renderSurveyorApp(device);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

    device.setOnline(false);

    expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Offline/), { queue: true }]]);
  });

  it('keeps the list and gives the cause when a refresh fails', async () => {
    const { device } = createDeviceWithSurvey();
    await renderSurveyorApp(device);
    device.setOnline(false);

    await pullToRefresh();

    expect(screen.getByText("Can't reach the server")).toBeOnTheScreen();
    expect(screen.getByText('14 Alder Close')).toBeOnTheScreen();
  });

  it('shows progress, and not the empty state, during the first download', async () => {
    const device = createSurveyorDevice();
    device.network.faults.set('/sync/pull', withholdResponse);

    await renderSurveyorApp(device);

    expect(await screen.findByText('Downloading your surveys')).toBeOnTheScreen();
    expect(screen.queryByText('No surveys assigned.')).not.toBeOnTheScreen();
  });

  it('retries a failed first download', async () => {
    const { device } = createDeviceWithSurvey();
    device.network.faults.set('/sync/pull', dropRequest);
    await renderSurveyorApp(device);
    await screen.findByText('Your surveys have not downloaded yet');
    device.network.faults.clear();

    await pressButton('Retry');

    expect(await screen.findByText('14 Alder Close')).toBeOnTheScreen();
  });

  it('signs a deactivated surveyor out at the next sync', async () => {
    const device = createSurveyorDevice();
    await renderSurveyorApp(device);
    device.server.user.active = false;

    await pullToRefresh();

    expect(await device.dependencies.sessionStorage.readSession()).toBeNull();
    expect(screen.queryByText('My surveys')).not.toBeOnTheScreen();
  });
});
