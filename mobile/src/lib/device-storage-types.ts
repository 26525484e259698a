export interface DeviceStorage {
  /** Reads find nothing until this has finished. */
  load(): Promise<void>;
  keys(): string[];
  read(key: string): string | null;
  /** Rejects when the device has no room. */
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Hears when another browser tab changes the key. */
  watch(key: string, onChange: () => void): void;
}
