import * as Location from 'expo-location';

import { createCoordinatesReader } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 53.8, longitude: -1.5 } }),
}));

function mockPermission({ status, canAskAgain = true, isGrantedOnRequest = true }) {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue({ status, canAskAgain, granted: false });
  jest
    .mocked(Location.requestForegroundPermissionsAsync)
    .mockReset()
    .mockResolvedValue({ granted: isGrantedOnRequest });
}

it('requests permission on first use', async () => {
  mockPermission({ status: 'undetermined' });
  const getCoordinates = createCoordinatesReader();

  expect(await getCoordinates()).toEqual({ lat: 53.8, lng: -1.5 });
});

it('requests permission again after a one-time grant expires', async () => {
  mockPermission({ status: 'denied' });
  const getCoordinates = createCoordinatesReader();

  expect(await getCoordinates()).toEqual({ lat: 53.8, lng: -1.5 });
});

it('does not request permission again after a denial in the same launch', async () => {
  mockPermission({ status: 'denied', isGrantedOnRequest: false });
  const getCoordinates = createCoordinatesReader();

  await getCoordinates();
  await getCoordinates();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('returns null after a permanent denial', async () => {
  mockPermission({ status: 'denied', canAskAgain: false });
  const getCoordinates = createCoordinatesReader();

  expect(await getCoordinates()).toBeNull();
});
