import { AppState } from 'react-native';

import type { AppLifecycle } from './sharedAdapters';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS reports 'inactive' under a permission prompt, while the app is still visible.
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        listener('foreground');
      } else if (status === 'background') {
        listener('background');
      }
    });
    return () => subscription.remove();
  },
};
