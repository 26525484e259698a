import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { type Place, usePlace } from '@/hooks/use-place';
import { useShoppingMode } from '@/stores/shopping-mode';
import { useCramped } from '@/theme/use-cramped';
import { useTrackCurrentLocation } from './current-location';
import { PlaceSheet } from './place-sheet';

function titleOf(place: Place | null, isDelivery: boolean) {
  if (!place) return 'Choose a place';
  if (!place.address) return place.label;
  return `${isDelivery ? 'Deliver to' : 'Near'} ${place.label}`;
}

/** The top bar's chosen place. Pressing it opens the sheet of others. */
export function AddressSwitcher() {
  const { place, loading } = usePlace();
  const [mode] = useShoppingMode();
  const [isOpen, setOpen] = useState(false);
  const isCramped = useCramped();
  useTrackCurrentLocation();
  const title = titleOf(place, mode === 'delivery');
  const line = place?.line ?? 'Your location or a postal code';

  return (
    <View className="min-w-0 flex-1 items-start">
      <Pressable
        aria-label={`${title}, ${line}. Change`}
        aria-expanded={isOpen}
        className="min-h-11 max-w-full flex-row items-center gap-2.5 rounded-tile py-1 pr-2"
        onPress={() => setOpen(true)}
      >
        {!isCramped && <Icon icon={MapPin} size={22} color="brand" />}
        {loading ? (
          <SkeletonBlock className="h-5 w-36" />
        ) : (
          <View className="shrink">
            <View className="flex-row items-center gap-1">
              <Text variant="row" numberOfLines={1} className="shrink">
                {isCramped ? (place?.label ?? 'Where to?') : title}
              </Text>
              <Icon icon={ChevronDown} size={16} />
            </View>
            <Text variant="secondary" numberOfLines={1}>
              {line}
            </Text>
          </View>
        )}
      </Pressable>
      <PlaceSheet visible={isOpen} onClose={() => setOpen(false)} />
    </View>
  );
}
