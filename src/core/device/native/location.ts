import * as Location from 'expo-location';

import type { CaptureAdapters } from '@/core/device/captureAdapters';

/**
 * Android reports an expired "Only this time" grant as denied, so `canAskAgain` decides whether to
 * prompt. A denial lasts until the next launch, so that the next photo is not interrupted.
 */
export function createCoordinatesReader(): CaptureAdapters['getCoordinates'] {
  let hasUserDenied = false;

  return async () => {
    let permission = await Location.getForegroundPermissionsAsync();
    if (!permission.granted && permission.canAskAgain && !hasUserDenied) {
      permission = await Location.requestForegroundPermissionsAsync();
      hasUserDenied = !permission.granted;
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
  };
}
