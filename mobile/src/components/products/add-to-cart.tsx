import { itemCount } from '@home-delivery/core';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import type { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { plusTapId } from '@/components/ui/stepper';
import { Tag } from '@/components/ui/tag';
import { hasOptions } from '@/lib/cart/choosing';
import { linesFor } from '@/lib/cart/edits';
import type { CartProduct, CartStore } from '@/lib/cart/model';
import { haptics } from '@/lib/haptics';
import { useCart } from '@/stores/cart';
import { useAddLines } from './cart-actions';
import { LineStepper } from './line-stepper';
import { openProduct } from './open-product';

interface AddToCartProps {
  product: CartProduct;
  store: CartStore;
  /** A round plus in place of the pill, for a narrow card. */
  compact?: boolean;
  /** In a row of past purchases. A screen reader can then tell it from the product's own row. */
  again?: boolean;
  /** Called first, when Add is pressed. */
  onChoose?: () => void;
}

/**
 * The Add pill. It becomes a stepper, or opens the sheet each time if there is something to choose.
 * It watches its own lines only, so no other row renders.
 */
export function AddToCart({ product, store, compact, again, onChoose }: AddToCartProps) {
  const lines = useCart(useShallow((cart) => linesFor(cart, product)));
  const [qty, newest] = [itemCount(lines), lines.at(-1)];
  const addLines = useAddLines();
  const wasPressed = useRef(false);

  // One control replaces the other under the customer's finger, and takes over the keyboard's focus.
  function takeFocus(control: View | null) {
    if (!control || !wasPressed.current) return;
    wasPressed.current = false;
    control.focus();
  }

  function add() {
    onChoose?.();
    if (hasOptions(product)) {
      openProduct(product, store);
      return;
    }
    haptics.light();
    wasPressed.current = addLines([{ product, store, qty: 1 }]);
  }

  if (!product.inStock) return <Tag label="Out of stock" />;
  if (newest && !hasOptions(product)) {
    return (
      <LineStepper
        line={newest}
        others={qty - newest.qty}
        variant="brand"
        plusRef={takeFocus}
        onRemoved={() => (wasPressed.current = true)}
      />
    );
  }

  const inCart = qty > 0 ? `${qty} added` : null;
  const action = again ? `Add ${product.name} again` : `Add ${product.name}`;
  const label = inCart ? `${action}, ${inCart}` : action;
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
    <Button {...control} label={inCart ?? 'Add'} aria-label={label} size="small" />
  );
}
