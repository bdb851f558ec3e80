import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { MAX_ATTEMPT_COUNT } from '@/core/database/deliveryState';
import { TestDevice } from '@test/device/testDevice';
import { dropRequest } from '@test/device/testNetwork';
import { pressButton } from '@test/screens/pressButton';
import { renderSurveyorApp } from '@test/screens/renderSurveyorApp';
import { createDeviceWithSurvey, pressTab } from '@test/screens/surveyorActions';

/** Opens Sync status offline, on a device that holds one pending hazard. */
async function renderWithPendingHazard({ status = 'in_progress', failedAttemptCount = 0 } = {}) {
  const { device, server, surveyId } = createDeviceWithSurvey({ status });
  const previousLaunch = new TestDevice(server.handleRequest);
  previousLaunch.adapters.openDatabase = device.capture.openDatabase;
  await previousLaunch.signIn(server);
  await previousLaunch.runSync();
  await previousLaunch.saveHazard(surveyId);
  previousLaunch.network.faults.set('/', dropRequest);
  for (let attempt = 0; attempt < failedAttemptCount; attempt++) {
    await previousLaunch.runSync();
  }
  await previousLaunch.services.close();

  device.setOnline(false);
  await renderSurveyorApp(device);
  await pressTab(/Sync/);
  return { device, server, surveyId };
}

describe('Sync status', () => {
  it('lists pending work under its address', async () => {
    await renderWithPendingHazard();

    expect(await screen.findByText('Electrical hazards')).toBeOnTheScreen();
    expect(screen.getByText('14 Alder Close')).toBeOnTheScreen();
  });

  it('empties when the device reconnects', async () => {
    const { device } = await renderWithPendingHazard();

    device.setOnline(true);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('gives the cause, and no Discard, for an item that used all its attempts', async () => {
    await renderWithPendingHazard({ failedAttemptCount: MAX_ATTEMPT_COUNT });

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Discard/ })).not.toBeOnTheScreen();
  });

  it('sends a failed item on Retry, although the device reports no connection', async () => {
    const { device, server, surveyId } = await renderWithPendingHazard({
      failedAttemptCount: MAX_ATTEMPT_COUNT,
    });
    device.network.faults.clear();

    await pressButton('Retry');
    await screen.findByText('Nothing waiting to send');

    expect(server.getSurvey(surveyId).hazards).toHaveLength(1);
  });

  it('discards a rejected item after confirmation', async () => {
    const { device, server, surveyId } = await renderWithPendingHazard();
    server.changeStatus(surveyId, 'approved');
    device.setOnline(true);

    await pressButton('Discard Electrical hazards');
    await pressButton('Discard change');

    expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
  });

  it('discards a reassigned survey after confirmation', async () => {
    const { device, server, surveyId } = await renderWithPendingHazard();
    server.updateSurvey(surveyId, { surveyorId: randomUUID() });
    device.setOnline(true);

    await pressButton('Discard survey');
    await pressButton('Discard my work');

    expect(await screen.findByText('Nothing waiting to send')).toBeOnTheScreen();
  });

  it('returns to My surveys after a reassigned survey is discarded from its overview', async () => {
    const { device, server, surveyId } = await renderWithPendingHazard();
    server.updateSurvey(surveyId, { surveyorId: randomUUID() });
    device.setOnline(true);
    await pressTab(/Surveys/);
    await pressTab(/^In progress/);
    await pressButton(/Reassigned or cancelled/);

    await pressButton('Discard survey');
    await pressButton('Discard my work');

    expect(await screen.findByText('No surveys in progress')).toBeOnTheScreen();
  });

  it('shows a conflict until it is dismissed', async () => {
    const { device, server, surveyId } = await renderWithPendingHazard({ status: 'assigned' });
    server.changeStatus(surveyId, 'returned', 'Recheck roof');
    device.setOnline(true);
    await screen.findByText('14 Alder Close:');

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText('14 Alder Close:')).not.toBeOnTheScreen());
  });
});

describe('Sign out', () => {
  it('warns of pending work', async () => {
    await renderWithPendingHazard();

    await pressTab(/Account/);
    await pressButton('Sign out');

    expect(await screen.findByText(/1 item has not been sent/)).toBeOnTheScreen();
  });
});
