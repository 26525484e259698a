import { type Order, distanceKm } from '@home-delivery/core';
import Phone from 'lucide-react-native/icons/phone';
import { Linking, View } from 'react-native';
import { showToast } from '@/components/shell/toast';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useTripStart } from '@/hooks/use-trip-start';
import { joinFacts } from '@/lib/join-facts';
import { isActive } from '@/lib/orders/changes';
import { showPhone } from '@/lib/phone';
import { useTravelMode } from '@/stores/travel-mode';
import { OpenInMaps } from './open-in-maps';
import { opensOrClosesText } from './pass-words';
import { travelText } from './travel';

/** OpenStreetMap lists several numbers with semicolons between them. */
const call = (phone: string) =>
  void Linking.openURL(`tel:${phone.replace(/;.*|[^\d+]/g, '')}`).catch(() =>
    showToast("This device can't make calls"),
  );

export function PassStore({ order }: { order: Order }) {
  const format = useFormat();
  const now = useNow();
  const { from } = useTripStart();
  const { mode } = useTravelMode();
  const { store } = order;
  const phone = store.phone && showPhone(store.phone);
  const way = joinFacts(
    from && travelText(distanceKm(from, store), mode),
    opensOrClosesText(order, format, now),
  );

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-3">
      <View className="max-w-full pb-1">
        <Text variant="item">{store.name}</Text>
        {store.address ? <Text variant="secondary">{store.address}</Text> : null}
        {isActive(order) && way ? <Text variant="secondary">{way}</Text> : null}
      </View>
      <OpenInMaps store={store} variant="wash" size="small" />
      {phone ? (
        <View className="-mb-2 w-full items-start">
          <Button
            variant="text"
            size="small"
            icon={Phone}
            label={phone}
            aria-label={`Call ${phone}`}
            onPress={() => call(phone)}
          />
        </View>
      ) : null}
    </View>
  );
}
