import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { SurveyDetail } from '@/api';
import type { SurveyorStackParams } from '@/screens/routes';
import { getLocalSurvey } from '@/services/survey-records/surveyQueries';

import { pressButton } from './pressButton';
import { renderSurveyorApp, type SurveyorDevice } from './renderSurveyorApp';
import { createDeviceWithSurvey } from './surveyorActions';

interface CaptureScreenOptions {
  survey?: Partial<SurveyDetail>;
  /** Runs before the first sync. It may return more route parameters. */
  arrange?: (context: SurveyorDevice & { surveyId: string }) => object | void;
}

/** Syncs one survey to a device, goes offline, and opens one of that survey's screens. */
export async function renderCaptureScreen(
  routeName: keyof SurveyorStackParams,
  { survey, arrange }: CaptureScreenOptions = {},
) {
  const { device, server, surveyId } = createDeviceWithSurvey(survey);
  const params = { surveyId, ...arrange?.({ ...device, surveyId }) };
  const connection = await device.capture.openDatabase(server.user.id);
  const { navigation } = await renderSurveyorApp(device);
  device.setOnline(false);
  act(() => navigation.dispatch(CommonActions.navigate(routeName, params)));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

  const readSurvey = async () => (await getLocalSurvey(connection, surveyId))!;
  return {
    ...device,
    surveyId,
    navigation,
    readSurvey,
    expectStored: (expected: object) =>
      waitFor(async () => expect(await readSurvey()).toMatchObject(expected)),
    expectRoute: (name: string) =>
      waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe(name)),
    /** SQLite then refuses every write, as it does on a full disk. */
    setDatabaseWritable: (isWritable: boolean) =>
      connection.execAsync(`PRAGMA query_only = ${!isWritable}`),
  };
}

export async function pressTile(name: string) {
  const tile = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(tile));
}

export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function selectOption(label: string, value: string) {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('combobox', { name: label }));
  }
  await act(async () => fireEvent(screen.getAllByLabelText(label).at(-1)!, 'valueChange', value));
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}

export async function takePhoto() {
  await pressButton('Add photo');
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  await screen.findByLabelText('Caption');
}

export async function attachPhoto() {
  await takePhoto();
  await pressButton('Save photo');
  await waitFor(() => expect(screen.queryAllByLabelText('Caption').length).toBe(0));
}
