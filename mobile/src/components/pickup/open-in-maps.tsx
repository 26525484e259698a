import type { StoreCopy } from '@home-delivery/core';
import Navigation from 'lucide-react-native/icons/navigation';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { showToast } from '@/stores/toasts';
import { useTravelMode } from '@/stores/travel-mode';
import { mapsLink } from './maps-app';

export function OpenInMaps({ store, ...look }: { store: StoreCopy } & Partial<ButtonProps>) {
  const { mode } = useTravelMode();
  const open = () =>
    void Linking.openURL(mapsLink(store, mode)).catch(() => showToast('No maps app was found'));
  return <Button icon={Navigation} label="Open in Maps" onPress={open} {...look} />;
}
