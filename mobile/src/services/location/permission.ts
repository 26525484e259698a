import { requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';
import { ignore } from '@/lib/ignore';
import type { LocationPermission } from './permission-types';

export const locationPermission: LocationPermission = {
  async ask() {
    const { granted, canAskAgain } = await requestForegroundPermissionsAsync();
    if (granted) return 'allowed';
    return canAskAgain ? 'denied' : 'blocked';
  },
  openSettings: () => void Linking.openSettings().catch(ignore),
};
