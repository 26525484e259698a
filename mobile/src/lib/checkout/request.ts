import {
  type Address,
  type CheckoutBody,
  destinationSchema,
  HANDOVER,
  hasDelivery,
  idsOf,
  isDelivery,
  type PaymentMethod,
  type Tip,
} from '@home-delivery/core';
import type { Cart } from '../cart/model';

/** The gateway's first method, else handover. No answer from the gateway doesn't mean handover. */
export const firstMethod = (offered: readonly PaymentMethod[], cardsUnavailable: boolean) =>
  offered.find(({ id }) => id !== HANDOVER) ?? (cardsUnavailable ? undefined : offered[0]);

interface Choices {
  address: Address | null;
  paymentMethodId: string;
  tip: Tip | null;
}

export type Draft = Omit<CheckoutBody, 'expectedTotalMinor' | 'returnTo' | 'willAcknowledge'>;

export function draftOf(cart: Cart, { address, paymentMethodId, tip }: Choices): Draft {
  const delivered = hasDelivery(cart.groups);
  return {
    addressId: delivered && address ? address.id : null,
    expectedAddress: delivered && address ? destinationSchema.parse(address) : undefined,
    tip: delivered ? tip : null,
    paymentMethodId,
    ageConfirmed: cart.ageConfirmed,
    handToCustomer: cart.handToCustomer,
    stores: cart.groups.map(({ store, fulfilment, pickupAt, lines, note }) => ({
      storeId: store.id,
      fulfilment,
      pickupAt: isDelivery(fulfilment) ? null : pickupAt,
      lines: lines.map(({ product, qty, priceMinor, photoIds, choices, note }) => ({
        productId: product.id,
        qty,
        priceMinor,
        prescriptionIds: product.prescriptionRequired ? photoIds : [],
        choices: idsOf(choices),
        note,
        ifMissing: cart.ifMissing,
      })),
      note,
    })),
  };
}
