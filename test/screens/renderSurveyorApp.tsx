import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { readSetting } from '@/core/database/settingsTable';
import { SurveyorNavigator } from '@/navigation/SurveyorNavigator';
import type { SurveyorStackParams } from '@/screens/routes';

import { renderSignedIn } from './renderSignedIn';
import { buildSession } from '../builders/sessions';
import { dropRequest, TestNetwork } from '../device/testNetwork';
import { FakeServer } from '../fake-server/fakeServer';
import { createFakeCaptureAdapters } from '../fakes/fakeCaptureAdapters';
import { createFakeDependencies } from '../fakes/fakeDependencies';

/** A device's adapters and stored data. Rendering the same device again is an app restart. */
export function createSurveyorDevice(server = new FakeServer()) {
  const network = new TestNetwork(server.handleRequest);
  const dependencies = createFakeDependencies(network.adapter);

  function setOnline(isOnline: boolean) {
    if (isOnline) {
      network.faults.delete('/');
    } else {
      network.faults.set('/', dropRequest);
    }
    act(() => dependencies.setConnected(isOnline));
  }

  return { server, network, dependencies, capture: createFakeCaptureAdapters(network), setOnline };
}

export type SurveyorDevice = ReturnType<typeof createSurveyorDevice>;

/** Renders My surveys, and waits for the device's first sync unless its network has a fault. */
export async function renderSurveyorApp({
  server,
  network,
  dependencies,
  capture,
}: SurveyorDevice) {
  // Autosave, list and animation timers then fire only inside waitFor, whatever the machine's speed.
  jest.useFakeTimers();
  const navigation = createNavigationContainerRef<SurveyorStackParams>();
  const sessionStore = await renderSignedIn(
    <NavigationContainer ref={navigation}>
      <SurveyorNavigator adapters={capture} />
    </NavigationContainer>,
    dependencies,
    { ...buildSession(server.user), token: server.token },
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true));

  if (network.faults.size === 0) {
    await waitFor(async () => {
      const connection = await capture.openDatabase(server.user.id);
      expect(await readSetting(connection, 'lastSyncedAt')).not.toBeNull();
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    });
  }
  return { navigation, sessionStore };
}
