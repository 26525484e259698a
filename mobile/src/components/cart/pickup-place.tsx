import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { travelText } from '@/components/pickup/travel';
import { Picture } from '@/components/ui/picture';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFarAway } from '@/hooks/use-far-away';
import { useFormat } from '@/hooks/use-format';
import { usePlace } from '@/hooks/use-place';
import type { CartStore } from '@/lib/cart/model';
import { distanceTo } from '@/lib/cart/preview';
import { joinFacts } from '@/lib/join-facts';
import { closingText } from '@/lib/store-texts';
import { useTravelMode } from '@/stores/travel-mode';

/** Where a takeaway is collected, how far that is, and when the store closes. */
export function PickupPlace({ store }: { store: CartStore }) {
  const { place } = usePlace();
  const { mode } = useTravelMode();
  const closes = closingText(store, useFormat());
  const km = distanceTo(store, place);
  const isFar = useFarAway(store) !== null;
  const where = joinFacts(store.address, km !== null && !isFar && travelText(km, mode));

  return (
    <View className="flex-row items-center gap-3">
      <Picture category={store.category} imageUrl={store.imageUrl} size={40} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="item" className="shrink">
            {store.name}
          </Text>
          {closes ? <Tag tone="warning" icon={Clock} label={`Closes ${closes}`} /> : null}
        </View>
        {where ? <Text variant="secondary">{where}</Text> : null}
      </View>
    </View>
  );
}
