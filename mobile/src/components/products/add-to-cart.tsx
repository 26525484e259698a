import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import type { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { plusTapId } from '@/components/ui/stepper';
import { Tag } from '@/components/ui/tag';
import { lineOf } from '@/lib/cart/edits';
import type { CartProduct, CartStore } from '@/lib/cart/model';
import { haptics } from '@/lib/haptics';
import { useCart } from '@/stores/cart';
import { useAddLines } from './cart-actions';
import { LineStepper } from './line-stepper';

interface AddToCartProps {
  product: CartProduct;
  store: CartStore;
  /** A round plus in place of the pill, for a narrow card. */
  compact?: boolean;
}

/** The Add pill, which becomes a stepper. It watches its own quantity only, so no other row renders. */
export function AddToCart({ product, store, compact }: AddToCartProps) {
  const qty = useCart((cart) => lineOf(cart, product)?.qty ?? 0);
  const addLines = useAddLines();
  const wasPressed = useRef(false);

  // One control replaces the other under the customer's finger, and takes over the keyboard's focus.
  function takeFocus(control: View | null) {
    if (!control || !wasPressed.current) return;
    wasPressed.current = false;
    control.focus();
  }

  function add() {
    haptics.light();
    wasPressed.current = addLines([{ product, store, qty: 1 }]);
  }

  if (!product.inStock) return <Tag label="Out of stock" />;
  if (qty > 0) {
    return (
      <LineStepper
        product={product}
        qty={qty}
        variant="brand"
        plusRef={takeFocus}
        onRemoved={() => (wasPressed.current = true)}
      />
    );
  }

  const label = `Add ${product.name}`;
  const control = {
    ref: takeFocus,
    tapId: plusTapId(product.name),
    icon: Plus,
    variant: 'wash',
    onPress: add,
  } as const;
  return compact ? (
    <IconButton {...control} label={label} />
  ) : (
    <Button {...control} label="Add" aria-label={label} size="small" />
  );
}
