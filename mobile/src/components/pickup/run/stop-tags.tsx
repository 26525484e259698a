import {
  MINUTE,
  type Order,
  type OrderPickup,
  type PickupKind,
  sum,
  type TripStop,
} from '@home-delivery/core';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import IdCard from 'lucide-react-native/icons/id-card';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Tag } from '@/components/ui/tag';
import { useFormat } from '@/hooks/use-format';
import { durationText, minutesUntil } from '@/lib/duration';
import { joinFacts } from '@/lib/join-facts';
import { netTotalMinor } from '@/lib/orders/amounts';
import type { Tone } from '@/theme/tones';
import { isPaidAtCounter, opensOrClosesText, stateWords } from '../pass-words';
import { needsId } from '../pickups';
import type { PickupPlan } from '../use-pickup-plan';

const CLOSING_SOON_MS = 30 * MINUTE;

const TONES: Partial<Record<PickupKind, Tone>> = {
  ready: 'success',
  delayed: 'warning',
  running_late: 'warning',
  store_closed: 'warning',
};

export interface StopProps {
  stop: TripStop<OrderPickup<Order>>;
  plan: PickupPlan;
}

export function StopTags({ stop, plan: { now, stateOf } }: StopProps) {
  const format = useFormat();
  const orders = stop.pickups.map(({ order }) => order);
  const { order: first, closesAt } = stop.pickups[0];
  const isTight = closesAt !== null && closesAt - stop.arriveAt <= CLOSING_SOON_MS;
  const toPay = sum(orders.filter(isPaidAtCounter).map(netTotalMinor));

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {orders.map((order) => {
        const state = stateOf(order);
        return (
          <Tag
            key={order.id}
            tone={TONES[state.kind]}
            icon={state.kind === 'ready' ? Check : Clock}
            label={stateWords(order, state, format, now).line}
          />
        );
      })}
      {stop.closed && (
        <Tag
          tone="danger"
          icon={TriangleAlert}
          label={joinFacts('Closed when you arrive', opensOrClosesText(first, format, now))}
        />
      )}
      {!stop.closed && isTight && (
        <Tag
          tone="warning"
          icon={TriangleAlert}
          label={`Closes in ${durationText(minutesUntil(closesAt, now))}`}
        />
      )}
      {toPay > 0 && <Tag tone="info" icon={Banknote} label={`Pay ${format.money(toPay)} here`} />}
      {orders.some(needsId) && <Tag tone="age" icon={IdCard} label="Bring ID" />}
    </View>
  );
}
