import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { linesOf } from '@/lib/cart/model';
import { acknowledgePrices } from '@/lib/cart/refresh';
import { editCart, useCart, useCartFrozen } from '@/stores/cart';

interface Placed {
  className?: string;
}

export function DismissButton({ onPress }: { onPress: () => void }) {
  return <IconButton icon={X} label="Dismiss" variant="plain" onPress={onPress} />;
}

export function PricesUpdatedNotice({ className }: Placed) {
  const groups = useCart((cart) => cart.groups);
  const { money } = useFormat();
  const changes = linesOf({ groups }).flatMap(({ product, priceMinor, wasMinor }) =>
    wasMinor === null
      ? []
      : `${product.name} was ${money(wasMinor)} and is now ${money(priceMinor)}.`,
  );

  if (changes.length === 0) return null;
  return (
    <Notice
      className={className}
      tone="warning"
      title="Prices updated"
      message={changes.join('\n')}
      action={<DismissButton onPress={() => editCart(acknowledgePrices)} />}
    />
  );
}

export function LeftOutNotice({ className }: Placed) {
  const leftOut = useCart((cart) => cart.leftOut);
  if (leftOut.length === 0) return null;
  return (
    <Notice
      className={className}
      tone="warning"
      title="No longer available, so not added"
      message={leftOut.join('\n')}
      action={<DismissButton onPress={() => editCart((cart) => ({ ...cart, leftOut: [] }))} />}
    />
  );
}

export function OnHoldNotice({ className }: Placed) {
  if (!useCartFrozen()) return null;
  return (
    <Notice
      className={className}
      icon={Hourglass}
      title="Your payment is being confirmed"
      message="This cart can't be changed until we know how it ended."
    />
  );
}
