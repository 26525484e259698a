import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import { wayText } from '@/components/pickup/travel';
import { useTripStart } from '@/components/pickup/use-trip-start';
import { Picture } from '@/components/ui/picture';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFarAway } from '@/hooks/use-far-away';
import { useFormat } from '@/hooks/use-format';
import type { CartStore } from '@/lib/cart/model';
import { joinFacts } from '@/lib/join-facts';
import { closingText, openingText } from '@/lib/store-texts';
import { useTravelMode } from '@/stores/travel-mode';

/** Where a takeaway is collected, how far that is, and when the store opens or closes. */
export function PickupPlace({ store }: { store: CartStore }) {
  const { from } = useTripStart([store]);
  const { mode } = useTravelMode();
  const format = useFormat();
  const closes = closingText(store, format);
  const hours = store.isOpen ? closes && `Closes ${closes}` : openingText(store, format);
  const isFar = useFarAway(store) !== null;
  const where = joinFacts(store.address, from && !isFar && wayText(from, store, mode));

  return (
    <View className="flex-row items-center gap-3">
      <Picture category={store.category} of={store} size={40} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="item" className="shrink">
            {store.name}
          </Text>
          {hours ? <Tag tone="warning" icon={Clock} label={hours} /> : null}
        </View>
        {where ? <Text variant="secondary">{where}</Text> : null}
      </View>
    </View>
  );
}
