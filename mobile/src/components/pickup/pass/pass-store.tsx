import { type Order, distanceKm } from '@home-delivery/core';
import { View } from 'react-native';
import { CallButton } from '@/components/ui/call-button';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { joinFacts } from '@/lib/join-facts';
import { isActive } from '@/lib/orders/changes';
import { showPhone } from '@/lib/phone';
import { useTravelMode } from '@/stores/travel-mode';
import { OpenInMaps } from '../open-in-maps';
import { opensOrClosesText } from '../pass-words';
import { travelText } from '../travel';
import { useTripStart } from '../use-trip-start';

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
          <CallButton phone={phone} variant="text" label={phone} aria-label={`Call ${phone}`} />
        </View>
      ) : null}
    </View>
  );
}
