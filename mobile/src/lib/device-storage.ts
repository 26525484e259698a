import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './device-storage-types';

// Everything is read once, at launch, so that a store whose screen opens later starts out full.
const values = new Map<string, string>();

async function load() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const [key, value] of entries) if (value !== null) values.set(key, value);
}

export const deviceStorage: DeviceStorage = {
  load,
  keys: () => [...values.keys()],
  read: (key) => values.get(key) ?? null,
  write(key, value) {
    values.set(key, value);
    return AsyncStorage.setItem(key, value);
  },
  remove(key) {
    values.delete(key);
    return AsyncStorage.removeItem(key);
  },
  watch: () => undefined,
};
