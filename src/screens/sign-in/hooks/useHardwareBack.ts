import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` for Android's back button, which would otherwise leave the app. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
