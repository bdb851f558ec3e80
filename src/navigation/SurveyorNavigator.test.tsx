import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/pressButton';
import { renderSignedIn } from '@test/renderSignedIn';
import { buildSession } from '@test/sessions';
import { createDeviceWithSurvey } from '@test/surveyorActions';

import { SurveyorNavigator } from './SurveyorNavigator';

jest.useFakeTimers();

it('opens the surveys on Retry after the database fails to open', async () => {
  const { device, server } = createDeviceWithSurvey();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(device.capture, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderSignedIn(
    <NavigationContainer>
      <SurveyorNavigator adapters={device.capture} />
    </NavigationContainer>,
    device.dependencies,
    { ...buildSession(server.user), token: server.token },
  );
  await screen.findByText('Your surveys could not be opened');

  await pressButton('Retry');

  expect(await screen.findByText('14 Alder Close')).toBeOnTheScreen();
});
