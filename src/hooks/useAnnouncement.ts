import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Sends each new `message` to VoiceOver or TalkBack. Native views do not announce `role="alert"`,
 * and `aria-live` works only on an Android View. A browser needs those attributes instead.
 */
export function useAnnouncement(message: string | false | undefined): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
