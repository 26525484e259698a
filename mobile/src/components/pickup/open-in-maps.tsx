import type { Point, StoreCopy, TravelMode } from '@home-delivery/core';
import Navigation from 'lucide-react-native/icons/navigation';
import { Linking, Platform } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { showToast } from '@/stores/toasts';
import { useTravelMode } from '@/stores/travel-mode';

const APPLE_MODES: Record<TravelMode, string> = { walk: '&dirflg=w', bike: '', car: '&dirflg=d' };

/** Opens on any device, so it is also the link to send to someone else. */
export const openStreetMapLink = ({ lat, lng }: Point) =>
  `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`;

/** A phone's browser opens its maps app too. Most computers have none. */
function mapsLink({ lat, lng, name }: StoreCopy, mode: TravelMode) {
  const device = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
  // Android offers it to whichever maps app the customer prefers. Brackets would end the name.
  if (/android/i.test(device))
    return `geo:${lat},${lng}?q=${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
  if (/^ios$|iPhone|iPad|Macintosh/.test(device))
    return `https://maps.apple.com/?daddr=${lat},${lng}${APPLE_MODES[mode]}`;
  return openStreetMapLink({ lat, lng });
}

export function OpenInMaps({ store, ...look }: { store: StoreCopy } & Partial<ButtonProps>) {
  const { mode } = useTravelMode();
  const open = () =>
    void Linking.openURL(mapsLink(store, mode)).catch(() => showToast('No maps app was found'));
  return <Button icon={Navigation} label="Open in Maps" onPress={open} {...look} />;
}
