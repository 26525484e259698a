import { requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import { ignore } from '@/lib/ignore';

/** `blocked`: denied, and the system will not ask again. */
export type PermissionAnswer = 'allowed' | 'denied' | 'blocked';

export interface LocationPermission {
  /** Asks the customer, unless they have answered for good. */
  ask(): Promise<PermissionAnswer>;
  /** Opens the place where a block is lifted. A web page has no way to. */
  openSettings: (() => void) | null;
}

export const locationPermission: LocationPermission = {
  async ask() {
    const { granted, canAskAgain } = await requestForegroundPermissionsAsync();
    if (granted) return 'allowed';
    return canAskAgain ? 'denied' : 'blocked';
  },
  openSettings: () => void Linking.openSettings().catch(ignore),
};
