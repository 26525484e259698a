import { estimatedMinutes, isDelivery, subtotalOf } from '@home-delivery/core';
import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { editCartOrExplain } from '@/components/products/cart-actions';
import { openStore } from '@/components/stores/open-store';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Picture } from '@/components/ui/picture';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { usePlace } from '@/hooks/use-place';
import { type CartGroup, payableLines } from '@/lib/cart/model';
import { distanceTo, problemsOf, refusalOf } from '@/lib/cart/preview';
import { applyRemedy, storeObstacle } from '@/lib/checkout/obstacles';
import { openingText } from '@/lib/store-texts';
import { ClosingFirstNotice } from './closing-first-notice';
import { FarPickupNotice } from './far-pickup-notice';
import { FulfilmentChooser } from './fulfilment-chooser';
import { LineRow } from './line-row';
import { OrderNote } from './order-note';
import { PickupTimeRow } from './pickup-time-row';
import { PickupTimeSheet } from './pickup-time-sheet';
import type { CardSlice } from './slices';
import { WrappingRow } from './wrapping-row';

/** One slice's shadow would fall on the next. */
const NO_SHADOW = { boxShadow: 'none' };

export function GroupCard({ slice: { group, lines, isTop, isBottom } }: { slice: CardSlice }) {
  const { store } = group;
  return (
    <Card
      padding="rows"
      role="group"
      aria-label={store.name}
      className={clsx(
        !isTop && 'rounded-t-none border-t-0',
        isBottom ? 'mb-3' : 'rounded-b-none border-b-0',
      )}
      style={!(isTop && isBottom) && NO_SHADOW}
    >
      {isTop && <GroupHeader group={group} />}
      {isTop && <Divider className="mb-2" />}
      {lines.map((line) => (
        <LineRow key={line.id} line={line} store={store} />
      ))}
      {isBottom && <Handover group={group} />}
    </Card>
  );
}

/** How, and for a takeaway when, this store's order is handed over. */
function Handover({ group }: { group: CartGroup }) {
  const [isChoosingTime, setChoosingTime] = useState(false);
  const isPickup = !isDelivery(group.fulfilment);

  return (
    <View className="pb-1 pt-2">
      <View className="gap-2">
        <FulfilmentChooser group={group} />
        {isPickup && <FarPickupNotice group={group} />}
        {isPickup && <ClosingFirstNotice group={group} />}
        <StoreProblem group={group} onChooseTime={() => setChoosingTime(true)} />
      </View>
      {isPickup && <PickupTimeRow group={group} onPress={() => setChoosingTime(true)} />}
      <OrderNote group={group} />
      <PickupTimeSheet
        group={group}
        visible={isChoosingTime}
        onClose={() => setChoosingTime(false)}
      />
    </View>
  );
}

function useHandoverText({ store, fulfilment }: CartGroup) {
  const { place } = usePlace();
  const format = useFormat();
  const km = distanceTo(store, place);
  if (!store.isOpen) return openingText(store, format);
  if (!place || km === null) return isDelivery(fulfilment) ? 'Delivery' : 'You pick up';
  if (!isDelivery(fulfilment)) return `You pick up · ${format.distance(km)}`;
  if (refusalOf(store, fulfilment, place)) return `${format.distance(km)} away`;
  return `To ${place.label} in about ${estimatedMinutes(fulfilment, store.prepMinutes, km)} min`;
}

function GroupHeader({ group }: { group: CartGroup }) {
  const { store, lines } = group;
  const { money } = useFormat();
  const handover = useHandoverText(group);
  return (
    <WrappingRow
      role="link"
      title={store.name}
      subtitle={handover}
      leading={<Picture category={store.category} of={store} size={40} />}
      onPress={() => openStore(store)}
    >
      <Text variant="row" weight="bold" numeric>
        {money(subtotalOf(payableLines(lines)))}
      </Text>
      <Text variant="secondary">Subtotal</Text>
    </WrappingRow>
  );
}

/** A line that is out of stock says so itself. */
function StoreProblem({ group, onChooseTime }: { group: CartGroup; onChooseTime: () => void }) {
  const { place } = usePlace();
  const problem = problemsOf(group, place).find(({ productId }) => productId === undefined);
  const obstacle = problem && storeObstacle(problem, group, place?.label ?? 'you');
  if (!obstacle?.remedy) return null;

  const { reason, remedy } = obstacle;
  return (
    <Notice tone="warning" title={reason}>
      <Button
        variant="outlined"
        size="small"
        label={remedy.label}
        onPress={
          remedy.to === 'choose_time'
            ? onChooseTime
            : () => editCartOrExplain((cart) => applyRemedy(cart, remedy))
        }
      />
    </Notice>
  );
}
