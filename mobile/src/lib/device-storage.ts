import AsyncStorage from '@react-native-async-storage/async-storage';

export interface DeviceStorage {
  /** Reads find nothing until this has finished. */
  load(): Promise<void>;
  keys(): string[];
  read(key: string): string | null;
  /** Rejects when the device has no room. */
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Calls back when another browser tab changes the key. */
  watch(key: string, onChange: () => void): void;
}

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
