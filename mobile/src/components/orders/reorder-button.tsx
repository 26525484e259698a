import type { Order } from '@home-delivery/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useReorder } from './use-reorder';

export function ReorderButton({
  orders,
  ...look
}: { orders: readonly Order[] } & Partial<ButtonProps>) {
  const { reorder, busy } = useReorder();
  const stores = orders.map((order) => order.store.name).join(', ');
  const label = orders.length > 1 ? 'Reorder all' : 'Reorder';
  return (
    <Button
      icon={RotateCcw}
      label={label}
      aria-label={`${label} from ${stores}`}
      busy={busy}
      onPress={() => reorder(orders.flatMap((order) => order.lines))}
      {...look}
    />
  );
}
