import type { Order } from '@home-delivery/core';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useReorder } from '@/hooks/use-reorder';

export function ReorderButton({ order, ...look }: { order: Order } & Partial<ButtonProps>) {
  const { reorder, busy } = useReorder();
  return (
    <Button
      icon={RotateCcw}
      label="Reorder"
      aria-label={`Reorder from ${order.store.name}`}
      busy={busy}
      onPress={() => reorder(order.lines)}
      {...look}
    />
  );
}
