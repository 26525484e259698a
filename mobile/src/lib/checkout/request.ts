import {
  type Address,
  type CheckoutBody,
  HANDOVER,
  hasDelivery,
  isDelivery,
  type PaymentMethod,
  type Tip,
} from '@home-delivery/core';
import type { Cart } from '../cart/model';

/** The customer's last choice while it is on offer, else the gateway's first, else handover. */
export function methodToUse(offered: readonly PaymentMethod[], chosenId: string | null) {
  return (
    offered.find((method) => method.id === chosenId) ??
    offered.find((method) => method.id !== HANDOVER) ??
    offered[0] ??
    null
  );
}

interface Choices {
  address: Address | null;
  paymentMethodId: string;
  tip: Tip | null;
}

export type Draft = Omit<CheckoutBody, 'expectedTotalMinor' | 'returnTo'>;

export function draftOf(cart: Cart, { address, paymentMethodId, tip }: Choices): Draft {
  const delivered = hasDelivery(cart.groups);
  return {
    addressId: delivered && address ? address.id : null,
    tip: delivered ? tip : null,
    paymentMethodId,
    ageConfirmed: cart.ageConfirmed,
    stores: cart.groups.map(({ store, fulfilment, pickupAt, lines }) => ({
      storeId: store.id,
      fulfilment,
      pickupAt: isDelivery(fulfilment) ? null : pickupAt,
      lines: lines.map(({ product, qty, photoIds }) => ({
        productId: product.id,
        qty,
        priceMinor: product.priceMinor,
        prescriptionIds: product.prescriptionRequired ? photoIds : [],
      })),
    })),
  };
}
