import { Notice } from '@/components/ui/notice';
import { useFarAway } from '@/hooks/use-far-away';
import type { CartStore } from '@/lib/cart/model';

export function FarPickupNotice({ store, className }: { store: CartStore; className?: string }) {
  const farAway = useFarAway(store);
  if (!farAway) return null;
  return (
    <Notice
      tone="warning"
      title={`This store is ${farAway}`}
      message="You would have to pick the order up there yourself."
      className={className}
    />
  );
}
