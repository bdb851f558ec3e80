import * as Location from 'expo-location';

import type { Coordinates } from '@/core/device/captureAdapters';

export async function getCoordinates(): Promise<Coordinates | null> {
  let permission = await Location.getForegroundPermissionsAsync();
  // Android allows a second prompt after a denial, which would interrupt the next photo.
  if (permission.status === Location.PermissionStatus.UNDETERMINED) {
    permission = await Location.requestForegroundPermissionsAsync();
  }
  if (!permission.granted) {
    return null;
  }
  const { coords } = await Location.getCurrentPositionAsync({
    // Lower accuracies use the network, which a surveyor may not have.
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });
  return { lat: coords.latitude, lng: coords.longitude };
}
