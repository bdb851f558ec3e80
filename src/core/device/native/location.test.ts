import * as Location from 'expo-location';

import { getCoordinates } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  getCurrentPositionAsync: async () => ({ coords: { latitude: 53.8, longitude: -1.5 } }),
}));

function mockPermission(status) {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ status, granted: false });
}

it('requests permission on first use', async () => {
  mockPermission('undetermined');

  expect(await getCoordinates()).toEqual({ lat: 53.8, lng: -1.5 });
});

it('does not request permission again after a denial', async () => {
  mockPermission('denied');

  expect(await getCoordinates()).toBeNull();
});
