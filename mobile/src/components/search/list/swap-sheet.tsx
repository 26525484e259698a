import type { ListChoice } from '@home-delivery/core';
import { View } from 'react-native';
import { Divided } from '@/components/ui/divider';
import { Sheet } from '@/components/ui/sheet';
import { Radio } from '@/components/ui/toggles';
import { useFormat } from '@/hooks/use-format';
import { joinFacts } from '@/lib/join-facts';
import type { EditedPlan, PlanRow } from './plans';

interface SwapSheetProps {
  visible: boolean;
  row: PlanRow;
  plan: EditedPlan;
  isPickup: boolean;
  onChoose: (productId: string) => void;
  onClose: () => void;
}

export function SwapSheet({ visible, row, plan, isPickup, onChoose, onClose }: SwapSheetProps) {
  const { money } = useFormat();

  function extraStopText({ store }: ListChoice) {
    if (plan.stops.some((stop) => stop.store.id === store.id)) return null;
    return isPickup ? 'another stop' : `${money(store.deliveryFeeMinor ?? 0)} delivery`;
  }

  return (
    <Sheet visible={visible} title={`Swap “${row.label}”`} onClose={onClose}>
      <View role="radiogroup" aria-label="Products">
        <Divided>
          {row.choices.map((choice) => {
            const { product, store, qty } = choice;
            return (
              <Radio
                key={product.id}
                title={product.name}
                subtitle={joinFacts(product.description, store.name, extraStopText(choice))}
                value={`${qty > 1 ? `${qty} × ` : ''}${money(product.priceMinor)}`}
                checked={row.qty > 0 && product.id === row.product.id}
                onChange={() => {
                  onChoose(product.id);
                  onClose();
                }}
              />
            );
          })}
        </Divided>
      </View>
    </Sheet>
  );
}
