import type { Arrival, Order } from '@home-delivery/core';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { haptics } from '@/lib/haptics';
import { errorMessage } from '@/services/api';
import { useOnline } from '@/services/connectivity';
import { useAnnounceArrival } from '@/services/orders';
import { useTravelMode } from '@/stores/travel-mode';
import { useNarrow } from '@/theme/use-narrow';
import { TRAVEL_ICONS } from '../travel';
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
export function ArrivalBar({ order }: { order: Order }) {
  const { arrival } = order;
  const isOnline = useOnline();
  const { mode } = useTravelMode();
  const isNarrow = useNarrow();
  const announce = useAnnounceArrival(order.id);
  const [isNoting, setNoting] = useState(false);

  const tells = (state: Arrival['state']) => ({
    className: 'grow',
    disabled: !isOnline || arrival?.state === state,
    busy: announce.isPending && announce.variables.state === state,
    onPress: () =>
      announce.mutate({ state, note: arrival?.note ?? '' }, { onSuccess: () => haptics.success() }),
  });

  return (
    <>
      {announce.error && <Notice tone="danger" title={errorMessage(announce.error)} />}
      <View className="flex-row items-center justify-center gap-3">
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
          <Button
            variant="text"
            size="small"
            label={arrival.note ? 'Edit note' : 'Add a note'}
            className="-my-2"
            onPress={() => setNoting(true)}
          />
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
