import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { SlotPicker } from '@/components/pickup/slot-picker';
import { editCartOrExplain } from '@/components/products/cart-actions';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { Radio } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { setPickupAt } from '@/lib/cart/edits';
import type { CartGroup } from '@/lib/cart/model';
import { usePickupSlots } from '@/services/checkout';
import { PickupPlace } from './pickup-place';

interface PickupTimeSheetProps {
  group: CartGroup;
  visible: boolean;
  onClose: () => void;
}

export function PickupTimeSheet({ group, visible, onClose }: PickupTimeSheetProps) {
  const { store } = group;
  const { time } = useFormat();
  const slots = usePickupSlots(store.id, visible);
  const [picked, setPicked] = useState<Pick<CartGroup, 'pickupAt'> | null>(null);
  const { pickupAt } = picked ?? group;
  const slot = slots.data?.items.find(({ at, available }) => available && at === pickupAt);
  const isSoonest = pickupAt === null && Boolean(slots.data?.soonestAt);

  function close() {
    setPicked(null);
    onClose();
  }

  function confirm() {
    editCartOrExplain((cart) => setPickupAt(cart, store.id, pickupAt));
    close();
  }

  const label = slot
    ? `Pick up ${slot.day} at ${time(slot.at, store.timeZone)}`
    : isSoonest
      ? 'Pick up as soon as possible'
      : 'Choose a time above';

  return (
    <Sheet
      visible={visible}
      title="Pickup time"
      onClose={close}
      footer={
        slots.data && (
          <Button size="large" label={label} disabled={!slot && !isSoonest} onPress={confirm} />
        )
      }
    >
      <PickupPlace store={store} />
      <QueryState query={slots}>
        {({ items, soonestAt }) => (
          <>
            <Card padding="none" selected={isSoonest} className="px-3">
              <Radio
                icon={Zap}
                title="As soon as possible"
                subtitle={
                  soonestAt
                    ? `Ready in ${store.prepMinutes} min, about ${time(soonestAt, store.timeZone)}`
                    : "The store can't have it ready right away"
                }
                disabled={!soonestAt}
                checked={isSoonest}
                onChange={() => setPicked({ pickupAt: null })}
              />
            </Card>
            <SlotPicker
              slots={items}
              timeZone={store.timeZone}
              value={pickupAt}
              onChange={(at) => setPicked({ pickupAt: at })}
            />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
