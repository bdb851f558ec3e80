import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { FontDisplay, loadAsync } from 'expo-font';

/** For browser entry points only. Text renders in a fallback font until this resolves. */
export function loadWebFonts(): Promise<void> {
  return loadAsync({
    Roboto_400Regular: { uri: Roboto_400Regular, display: FontDisplay.SWAP },
    Roboto_500Medium: { uri: Roboto_500Medium, display: FontDisplay.SWAP },
    Roboto_700Bold: { uri: Roboto_700Bold, display: FontDisplay.SWAP },
  });
}
