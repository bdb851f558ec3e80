import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { SurveyDetail } from '@/api';

import { pressButton } from './pressButton';
import { createSurveyorDevice, renderSurveyorApp, type SurveyorDevice } from './renderSurveyorApp';

export async function pressTab(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

/** RefreshControl has no role or text, so it is found by type. */
export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getAllByType(RefreshControl)[0]!.props.onRefresh());
}

export function createDeviceWithSurvey(fields: Partial<SurveyDetail> = {}) {
  const device = createSurveyorDevice();
  return { device, server: device.server, surveyId: device.server.addSurvey(fields).id };
}

/** Starts the app, and opens the overview of the survey at the builders' default address. */
export async function renderSurveyOverview(device: SurveyorDevice, tabName = /^To do/) {
  const app = await renderSurveyorApp(device);
  await pressTab(tabName);
  await pressButton(/14 Alder Close/);
  await screen.findByText('Checklist');
  return app;
}
