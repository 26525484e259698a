import {
  deliversAt,
  deliveryFeeMinor,
  distanceKm,
  estimatedMinutes,
  FULFILMENTS,
  isDelivery,
  type Store,
} from '@home-delivery/core';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Pressable } from '@/components/ui/pressable';
import { Rating } from '@/components/ui/stars';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { usePlace } from '@/hooks/use-place';
import { now } from '@/lib/clock';
import { FULFILMENT_LABELS } from '@/lib/fulfilment-labels';
import { joinFacts } from '@/lib/join-facts';
import { plural } from '@/lib/plural';
import { canOrderAhead, hoursText, openingText } from '@/lib/store-texts';
import { useConfig } from '@/services/config';
import { Fact } from './fact';

/** Each way to get an order from this store, with its time and price. A closed one promises no time. */
function Fulfilments({ store, km }: { store: Store; km: number | null }) {
  const config = useConfig();
  const format = useFormat();
  const delivers = km !== null && deliversAt(store, km);
  const offered = FULFILMENTS.filter((way) => (isDelivery(way) ? delivers : store.offersTakeaway));
  if (offered.length === 0) {
    return km !== null && <Notice tone="warning" title="This store doesn't deliver to you" />;
  }

  return (
    <View className="flex-row flex-wrap rounded-tile bg-quiet py-1">
      {offered.map((way) => {
        const fee = deliveryFeeMinor(way, km ?? 0, config);
        const name = km !== null && !delivers ? 'Takeaway only ·' : FULFILMENT_LABELS[way];
        return (
          <View key={way} accessible className="grow items-center p-1">
            {store.isOpen && (
              <Text weight="bold" numeric>
                {`${estimatedMinutes(way, store.prepMinutes, km ?? 0)} min`}
              </Text>
            )}
            <Text variant="secondary">{`${name} ${fee === 0 ? 'free' : format.money(fee)}`}</Text>
          </View>
        );
      })}
    </View>
  );
}

export function StoreInfo({ store }: { store: Store }) {
  const format = useFormat();
  const { place } = usePlace();
  const km = place && distanceKm(place, store);
  const where = joinFacts(store.address, km !== null && format.distance(km));

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="title" heading={1} className="max-w-full">
          {store.name}
        </Text>
        <Tag tone={store.isOpen ? 'success' : 'warning'} label={openingText(store, format)} />
      </View>
      <Pressable
        role="link"
        className="-my-1.5 min-h-11 flex-row flex-wrap content-center items-center gap-x-2 self-start"
        onPress={() => router.push(`/stores/${store.id}/reviews`)}
      >
        <Rating average={store.ratingAvg} count={store.ratingCount} />
        <Text variant="secondary" weight="semibold" color="brandInk">
          {store.ratingCount > 0
            ? `${plural(store.ratingCount, 'rating')} · Reviews`
            : 'No reviews yet'}
        </Text>
      </Pressable>
      <View className="gap-1 pb-3">
        {where ? <Fact icon={MapPin} text={where} color="muted" /> : null}
        <Fact
          icon={Clock}
          text={joinFacts(hoursText(store.hours), format.zoneNote(now(), store.timeZone))}
          color="muted"
        />
      </View>
      <View className="gap-2">
        <Fulfilments store={store} km={km} />
        {!store.isOpen && (
          <Notice
            tone="warning"
            title="Closed now"
            message={
              canOrderAhead(store)
                ? 'Order a takeaway now, and pick it up once it opens.'
                : 'Fill your cart, and pay once it opens.'
            }
          />
        )}
      </View>
    </Card>
  );
}
