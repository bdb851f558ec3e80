import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/screens/pressButton';
import { pressTile } from '@test/screens/renderCaptureScreen';
import { renderSurveyorApp } from '@test/screens/renderSurveyorApp';
import {
  createDeviceWithSurvey,
  pullToRefresh,
  renderSurveyOverview,
} from '@test/screens/surveyorActions';

async function renderReturnedSurvey() {
  const { device, server, surveyId } = createDeviceWithSurvey({ status: 'completed' });
  server.addRecord(surveyId, 'element_finding', { element: 'kitchen', grade: 2 });
  await renderSurveyorApp(device);
  server.changeStatus(surveyId, 'returned', 'Recheck roof');
  await pullToRefresh();
  await pressButton(/Recheck roof/);
  await screen.findByText('Checklist');
  return { server, surveyId };
}

describe('Survey overview', () => {
  it("counts each section's assessed elements", async () => {
    const { device, server, surveyId } = createDeviceWithSurvey();
    server.addRecord(surveyId, 'element_finding', { element: 'roof_covering' });
    server.addRecord(surveyId, 'element_finding', { element: 'kitchen', grade: null });

    await renderSurveyOverview(device);

    expect(screen.getByRole('button', { name: /Roof/ })).toHaveTextContent(/1 of 2/);
    expect(screen.getByRole('button', { name: /Inside/ })).toHaveTextContent(/0 of 1/);
  });

  it('counts the photos that a damp survey requires', async () => {
    const { device, server, surveyId } = createDeviceWithSurvey({ type: 'damp_mould' });
    server.addRecord(surveyId, 'damp_finding', { severity: 'severe' });
    server.addRecord(surveyId, 'damp_finding', { severity: 'minor' });

    await renderSurveyOverview(device);

    expect(screen.getByRole('button', { name: /Required photos/ })).toHaveTextContent(/0 of 1/);
  });

  it('shows the running repair total', async () => {
    const { device, server, surveyId } = createDeviceWithSurvey({ type: 'repairs' });
    server.addRecord(surveyId, 'repair_line', { priority: 'urgent' });
    server.addRecord(surveyId, 'repair_line', { quantity: '3.4', lineTotalPence: 4250 });

    await renderSurveyOverview(device);

    expect(screen.getAllByText('£55.00')).toHaveLength(2);
  });

  it('moves an assigned survey to in progress on Start', async () => {
    const { device, server, surveyId } = createDeviceWithSurvey();
    const { navigation } = await renderSurveyOverview(device);

    await pressButton('Start');
    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('ElementList'));
    await pullToRefresh();

    expect(server.getSurvey(surveyId).status).toBe('in_progress');
  });

  it('check 7: shows the status and comment of a returned survey', async () => {
    await renderReturnedSurvey();

    expect(screen.getByText('Returned')).toBeOnTheScreen();
    expect(screen.getByText('Recheck roof')).toBeOnTheScreen();
  });

  it('check 7: syncs an edit to a returned survey, which is then in progress', async () => {
    const { server, surveyId } = await renderReturnedSurvey();

    await pressButton(/Inside/);
    await pressTile('4 Very poor');
    await screen.findByText('Pending');
    await pullToRefresh();

    expect(server.getSurvey(surveyId)).toMatchObject({
      status: 'in_progress',
      elementFindings: [{ element: 'kitchen', grade: 4 }],
    });
  });

  it.each(['completed', 'approved'])('explains that a %s survey is read-only', async (status) => {
    await renderSurveyOverview(createDeviceWithSurvey({ status }).device, /^Completed/);

    expect(screen.getByText(new RegExp(`This survey is ${status}.*read-only`))).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Complete' })).not.toBeOnTheScreen();
  });

  it('says so when the open survey is cancelled', async () => {
    const { device, server, surveyId } = createDeviceWithSurvey();
    await renderSurveyOverview(device);
    server.updateSurvey(surveyId, { cancelledAt: '2026-11-03T09:00:00Z' });

    await pullToRefresh();

    expect(await screen.findByText('This survey is not on this phone')).toBeOnTheScreen();
  });
});
