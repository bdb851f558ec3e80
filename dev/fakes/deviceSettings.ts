import { createStore, type StoreApi } from 'zustand';

const STORAGE_KEY = 'gable.dev.deviceSettings';

const DEFAULT_SETTINGS = {
  isAirplaneMode: false,
  isCameraDenied: false,
  isLocationDenied: false,
  isStorageLow: false,
};

export type DeviceSettings = typeof DEFAULT_SETTINGS;

export type DeviceSettingsStore = StoreApi<DeviceSettings>;

/** The state of the fake device. It belongs to one tab and survives a reload. */
export function createDeviceSettingsStore(): DeviceSettingsStore {
  const storedSettings = JSON.parse(window.sessionStorage.getItem(STORAGE_KEY) ?? '{}');
  const store = createStore<DeviceSettings>(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  store.subscribe((settings) =>
    window.sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  );
  return store;
}
