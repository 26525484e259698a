import { MAX_QTY } from '@home-delivery/core';
import type { ComponentProps } from 'react';
import { Stepper } from '@/components/ui/stepper';
import { setQty } from '@/lib/cart/edits';
import type { CartLine } from '@/lib/cart/model';
import { showToast } from '@/stores/toasts';
import { editCartOrExplain, removeFromCart } from './cart-actions';

interface LineStepperProps extends Pick<ComponentProps<typeof Stepper>, 'variant' | 'plusRef'> {
  line: CartLine;
  /** How many of the product other lines hold, to count them in. */
  others?: number;
  onRemoved?: () => void;
}

export function LineStepper({ line, others = 0, onRemoved, ...stepper }: LineStepperProps) {
  function change(wanted: number) {
    if (wanted === 0) {
      if (removeFromCart([line.id])) onRemoved?.();
      return;
    }
    if (!editCartOrExplain((cart) => setQty(cart, line.id, wanted))) return;
    if (wanted === MAX_QTY) showToast(`You can order up to ${MAX_QTY} of one item`);
  }

  return (
    <Stepper
      name={line.product.name}
      value={others + line.qty}
      max={others + MAX_QTY}
      onChange={(total) => change(total - others)}
      {...stepper}
    />
  );
}
