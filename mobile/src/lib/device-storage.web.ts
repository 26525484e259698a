import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './device-storage';

/** Null in a browser that blocks site data, where even naming `localStorage` throws. */
function browserStorage() {
  try {
    return window.localStorage;
  } catch {
    return null;
  }
}

// AsyncStorage is localStorage here, so reading that directly has the data ready for first paint.
export const deviceStorage: DeviceStorage = {
  load: () => Promise.resolve(),
  keys: () => Object.keys(browserStorage() ?? {}),
  read: (key) => browserStorage()?.getItem(key) ?? null,
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  watch(key, onChange) {
    window.addEventListener('storage', (event) => {
      if (event.key === key || event.key === null) onChange();
    });
  },
};
