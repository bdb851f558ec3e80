import * as SecureStore from 'expo-secure-store';

import type { SessionStorage } from '@/core/device/sharedAdapters';

const SESSION_KEY = 'gable.session';

// With the default accessibility, the item is unreadable while the device is locked.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureSessionStorage: SessionStorage = {
  transport: 'token',
  readSession: () => SecureStore.getItemAsync(SESSION_KEY, STORE_OPTIONS),
  writeSession: (serializedSession) =>
    SecureStore.setItemAsync(SESSION_KEY, serializedSession, STORE_OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, STORE_OPTIONS),
};
