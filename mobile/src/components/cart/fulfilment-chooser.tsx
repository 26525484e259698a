import { deliveryFeeMinor, type Fulfilment, FULFILMENTS, isDelivery } from '@home-delivery/core';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { editCartOrExplain } from '@/components/products/cart-actions';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { usePlace } from '@/hooks/use-place';
import { setFulfilment } from '@/lib/cart/edits';
import type { CartGroup } from '@/lib/cart/model';
import { distanceTo, refusalOf } from '@/lib/cart/preview';
import { FULFILMENT_LABELS } from '@/lib/fulfilment-labels';
import { useConfig } from '@/services/config';

const REFUSALS = { out_of_range: 'Too far', takeaway_not_offered: 'Not offered' };

export function FulfilmentChooser({ group: { store, fulfilment } }: { group: CartGroup }) {
  const config = useConfig();
  const format = useFormat();
  const { place } = usePlace();
  const feeOf = (way: Fulfilment) =>
    format.money(deliveryFeeMinor(way, distanceTo(store, place) ?? 0, config));

  const options = FULFILMENTS.map((value) => {
    const refusal = refusalOf(store, value, place);
    const price = !isDelivery(value) ? 'Free' : place ? feeOf(value) : `From ${feeOf(value)}`;
    const detail = refusal ? REFUSALS[refusal] : price;
    return { value, label: FULFILMENT_LABELS[value], detail, disabled: refusal !== null };
  });

  return (
    <>
      <SegmentedControl
        label={`How to get your order from ${store.name}`}
        options={options}
        value={fulfilment}
        onChange={(way) => editCartOrExplain((cart) => setFulfilment(cart, store.id, way))}
      />
      {!isDelivery(fulfilment) &&
        place &&
        (refusalOf(store, 'standard', place) ? (
          <Text variant="secondary">
            {store.deliveryRadiusKm > 0
              ? `Takeaway only: this store delivers within ${format.distance(store.deliveryRadiusKm)}.`
              : "Takeaway only: this store doesn't deliver."}
          </Text>
        ) : (
          <Notice
            tone="success"
            icon={PiggyBank}
            title={`You save ${feeOf('standard')} by picking up`}
          />
        ))}
    </>
  );
}
