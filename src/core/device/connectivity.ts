import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './sharedAdapters';

export function createConnectivity(): Connectivity {
  // The default reachability probe requests a third-party URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, which must not suspend sync.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
