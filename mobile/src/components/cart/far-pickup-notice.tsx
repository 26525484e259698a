import { removeGroups } from '@/components/products/cart-actions';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFarAway } from '@/hooks/use-far-away';
import type { CartGroup } from '@/lib/cart/model';

export function FarPickupNotice({ group, className }: { group: CartGroup; className?: string }) {
  const farAway = useFarAway(group.store);
  if (!farAway) return null;
  return (
    <Notice
      tone="warning"
      title={`This store is ${farAway}`}
      message="You would have to pick the order up there yourself."
      className={className}
    >
      <Button
        variant="outlined"
        size="small"
        label="Remove this store"
        onPress={() => removeGroups([group], `${group.store.name} removed`)}
      />
    </Notice>
  );
}
