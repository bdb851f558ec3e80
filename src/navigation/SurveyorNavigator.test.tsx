import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { buildSession } from '@test/builders/sessions';
import { pressButton } from '@test/screens/pressButton';
import { renderSignedIn } from '@test/screens/renderSignedIn';
import { createDeviceWithSurvey } from '@test/screens/surveyorActions';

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
