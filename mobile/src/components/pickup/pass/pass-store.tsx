import type { Order } from '@home-delivery/core';
import { View } from 'react-native';
import { CallButton } from '@/components/ui/call-button';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import { isActive } from '@/lib/orders/changes';
import { showPhone } from '@/lib/phone';
import { OpenInMaps } from '../open-in-maps';
import { opensOrClosesText } from '../pass-words';
import { wayText } from '../travel';
import type { PickupPlan } from '../use-pickup-plan';

export function PassStore({ order, plan }: { order: Order; plan: PickupPlan }) {
  const format = useFormat();
  const { from, mode, now } = plan;
  const { store } = order;
  const phone = store.phone && showPhone(store.phone);
  const way = joinFacts(from && wayText(from, store, mode), opensOrClosesText(order, format, now));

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
