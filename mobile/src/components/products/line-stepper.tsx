import { MAX_QTY } from '@home-delivery/core';
import type { ComponentProps } from 'react';
import { Stepper } from '@/components/ui/stepper';
import { setQty } from '@/lib/cart/edits';
import type { CartProduct } from '@/lib/cart/model';
import { showToast } from '@/stores/toasts';
import { editCartOrExplain, removeFromCart } from './cart-actions';

interface LineStepperProps extends Pick<ComponentProps<typeof Stepper>, 'variant' | 'plusRef'> {
  product: CartProduct;
  qty: number;
  onRemoved?: () => void;
}

export function LineStepper({ product, qty, onRemoved, ...stepper }: LineStepperProps) {
  function change(wanted: number) {
    if (wanted === 0) {
      if (removeFromCart([product.id])) onRemoved?.();
      return;
    }
    if (!editCartOrExplain((cart) => setQty(cart, product.id, wanted))) return;
    if (wanted === MAX_QTY) showToast(`You can order up to ${MAX_QTY} of one item`);
  }

  return <Stepper name={product.name} value={qty} max={MAX_QTY} onChange={change} {...stepper} />;
}
