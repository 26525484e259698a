import * as SecureStore from 'expo-secure-store';
import { deviceStorage } from './device-storage';

const TOKEN_KEY = 'session-token';
const SIGNED_OUT_KEY = 'signed-out-tokens';
const INSTALLED_KEY = 'device.installed';

export const tokenStorage = {
  async read() {
    if (deviceStorage.read(INSTALLED_KEY)) return SecureStore.getItemAsync(TOKEN_KEY);
    // The iOS keychain outlives an uninstall, and a fresh install must start signed out.
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    await deviceStorage.write(INSTALLED_KEY, 'yes');
    return null;
  },
  write: (token: string) => SecureStore.setItemAsync(TOKEN_KEY, token),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  /** The tokens whose sign-out has not reached their server yet, as JSON. */
  readSignedOut: () => SecureStore.getItemAsync(SIGNED_OUT_KEY),
  writeSignedOut: (json: string) => SecureStore.setItemAsync(SIGNED_OUT_KEY, json),
  /** Calls back when another browser tab signs in or out. */
  watch: (_onChange: (token: string | null) => void): void => undefined,
};
