import {
  type Arrival,
  type ArrivalReport,
  isFarTooEarly,
  type Order,
  travelMs,
} from '@home-delivery/core';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { haptics } from '@/lib/haptics';
import { clockText } from '@/lib/orders/order-words';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { useAnnounceArrival } from '@/services/orders';
import { useNarrow } from '@/theme/use-narrow';
import { TRAVEL_ICONS } from '../travel';
import type { PickupPlan } from '../use-pickup-plan';
import { ArrivalNoteSheet } from './arrival-note-sheet';

const TOLD = {
  on_my_way: "The store knows you're on your way",
  here: "The store knows you're here",
};

function statusLine(arrival: Arrival | null, isOnline: boolean) {
  if (arrival)
    return arrival.note ? `${TOLD[arrival.state]}: “${arrival.note}”` : TOLD[arrival.state];
  return isOnline ? "Let the store know you're coming" : 'With no signal, just show your code';
}

/** One tap tells the store. A note is a second step, for those who need one. */
export function ArrivalBar({ order, plan }: { order: Order; plan: PickupPlan }) {
  const { arrival } = order;
  const isOnline = useOnline();
  const format = useFormat();
  const { from, mode, now } = plan;
  const pickup = plan.stateOf(order);
  const isNarrow = useNarrow();
  const announce = useAnnounceArrival(order.id);
  const [isNoting, setNoting] = useState(false);
  const [doubted, setDoubted] = useState<Arrival['state'] | null>(null);

  function send(state: ArrivalReport['state']) {
    setDoubted(null);
    announce.mutate({ state, note: arrival?.note ?? '' }, { onSuccess: () => haptics.success() });
  }

  function sendOrAsk(state: Arrival['state']) {
    const wayMs = state === 'on_my_way' && from ? travelMs(from, order.store, mode) : 0;
    if (isFarTooEarly(pickup, now + wayMs)) setDoubted(state);
    else send(state);
  }

  const tells = (state: Arrival['state']) => ({
    className: 'grow',
    disabled: !isOnline || arrival?.state === state,
    busy: announce.isPending && announce.variables.state === state,
    onPress: () => sendOrAsk(state),
  });

  return (
    <>
      {announce.error && <Notice tone="danger" title={errorMessage(announce.error)} />}
      <View className="flex-row flex-wrap items-center justify-center gap-x-3">
        <Text
          role="status"
          aria-live="polite"
          variant="label"
          weight="regular"
          color={arrival ? 'success' : 'muted'}
          numberOfLines={2}
          className="shrink text-center"
        >
          {statusLine(arrival, isOnline)}
        </Text>
        {arrival && (
          <View className="-my-2 max-w-full flex-row flex-wrap justify-center gap-x-6">
            <Button
              variant="text"
              size="small"
              label={arrival.note ? 'Edit note' : 'Add a note'}
              onPress={() => setNoting(true)}
            />
            <Button
              variant="text"
              size="small"
              label="Take back"
              disabled={!isOnline}
              busy={announce.isPending && announce.variables.state === null}
              onPress={() => send(null)}
            />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="outlined"
          icon={isNarrow ? undefined : TRAVEL_ICONS[mode]}
          label="I'm on my way"
          {...tells('on_my_way')}
        />
        <Button icon={isNarrow ? undefined : MapPinCheck} label="I'm here" {...tells('here')} />
      </View>
      <ConfirmSheet
        visible={doubted !== null}
        title="Tell the store already?"
        message={`Your order isn't due until ${clockText(pickup.dueAt, order, format, now)}.`}
        confirmLabel="Tell the store"
        cancelLabel="Not yet"
        onConfirm={() => doubted && send(doubted)}
        onClose={() => setDoubted(null)}
      />
      {arrival && (
        <ArrivalNoteSheet
          orderId={order.id}
          arrival={arrival}
          visible={isNoting}
          onClose={() => setNoting(false)}
        />
      )}
    </>
  );
}
