import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

import { buildSession } from '@test/builders/sessions';
import { createFakeDependencies } from '@test/fakes/fakeDependencies';
import { createStubApi } from '@test/fakes/stubApi';
import { renderSignedIn } from '@test/screens/renderSignedIn';

import { ScreenFrame } from './ScreenFrame';

const PORTRAIT = { width: 360, height: 640, scale: 2, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 640, height: 360 };

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 220 } }));
}

async function renderWithKeyboard(window) {
  Dimensions.set({ window });
  const dependencies = createFakeDependencies(createStubApi({}).adapter);
  await renderSignedIn(<ScreenFrame title="Rooms" />, dependencies, buildSession());
  emitKeyboardEvent('keyboardDidShow');
}

it('keeps the header above the keyboard in portrait', async () => {
  await renderWithKeyboard(PORTRAIT);

  expect(screen.getByText('Rooms')).toBeVisible();
});

it.each([
  ['in landscape', LANDSCAPE],
  ['with 200% text', { ...PORTRAIT, fontScale: 2 }],
])('hides the header while the keyboard is open %s', async (_condition, window) => {
  await renderWithKeyboard(window);

  expect(screen.queryByText('Rooms')).toBeNull();
});

it('restores the header when the keyboard closes', async () => {
  await renderWithKeyboard(LANDSCAPE);

  emitKeyboardEvent('keyboardDidHide');

  expect(screen.getByText('Rooms')).toBeVisible();
});
