import type { StoreCopy } from '@home-delivery/core';
import Navigation from 'lucide-react-native/icons/navigation';
import { Linking } from 'react-native';
import { showToast } from '@/components/shell/toast';
import { Button, type ButtonProps } from '@/components/ui/button';
import { mapsLink } from '@/lib/maps-app';
import { useTravelMode } from '@/stores/travel-mode';

export function OpenInMaps({ store, ...look }: { store: StoreCopy } & Partial<ButtonProps>) {
  const { mode } = useTravelMode();
  const open = () =>
    void Linking.openURL(mapsLink(store, mode)).catch(() => showToast('No maps app was found'));
  return <Button icon={Navigation} label="Open in Maps" onPress={open} {...look} />;
}
