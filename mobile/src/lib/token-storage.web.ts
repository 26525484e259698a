import { deviceStorage } from './device-storage';
import type { tokenStorage as phoneStorage } from './token-storage';

const TOKEN_KEY = 'session-token';
const SIGNED_OUT_KEY = 'signed-out-tokens';

// A browser has no keychain. The server's content policy keeps other scripts out of the page.
export const tokenStorage: typeof phoneStorage = {
  read: () => Promise.resolve(deviceStorage.read(TOKEN_KEY)),
  write: (token) => deviceStorage.write(TOKEN_KEY, token),
  clear: () => deviceStorage.remove(TOKEN_KEY),
  readSignedOut: () => Promise.resolve(deviceStorage.read(SIGNED_OUT_KEY)),
  writeSignedOut: (json) => deviceStorage.write(SIGNED_OUT_KEY, json),
  watch(onChange) {
    deviceStorage.watch(TOKEN_KEY, () => onChange(deviceStorage.read(TOKEN_KEY)));
  },
};
