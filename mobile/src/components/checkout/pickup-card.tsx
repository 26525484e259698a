import type { CheckoutProblem } from '@home-delivery/core';
import IdCard from 'lucide-react-native/icons/id-card';
import { ClosingFirstNotice } from '@/components/cart/closing-first-notice';
import { FarPickupNotice } from '@/components/cart/far-pickup-notice';
import { PickupPlace } from '@/components/cart/pickup-place';
import { PickupTimeRow } from '@/components/cart/pickup-time-row';
import { needsIdCheck } from '@/components/pickup/pickups';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import type { CartGroup } from '@/lib/cart/model';
import type { OnRemedy } from '@/lib/checkout/obstacles';

interface PickupCardProps {
  group: CartGroup;
  problems: CheckoutProblem[];
  onRemedy: OnRemedy;
}

export function PickupCard({ group, problems, onRemedy }: PickupCardProps) {
  const { store, lines } = group;
  const needsId = lines.some(({ product }) => needsIdCheck(product));
  const refused = problems.some(
    ({ code, storeId }) => code === 'slot_unavailable' && storeId === store.id,
  );

  return (
    <Card padding="rows" role="group" aria-label={`Pickup at ${store.name}`} className="pt-3">
      <PickupPlace store={store} />
      <FarPickupNotice group={group} className="mt-3" />
      <ClosingFirstNotice group={group} className="mt-3" />
      {needsId && <Notice icon={IdCard} title="Bring your ID to the counter" className="mt-3" />}
      <Divider className="mt-3" />
      <PickupTimeRow
        group={group}
        refused={refused}
        onPress={() => onRemedy({ to: 'choose_time', storeId: store.id })}
      />
    </Card>
  );
}
