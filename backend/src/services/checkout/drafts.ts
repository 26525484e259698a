import {
  addressCopySchema,
  isDelivery,
  isOnlyForCustomer,
  orderLineSchema,
  type Quote,
  storeCopySchema,
} from '@home-delivery/core';
import type { LineDraft } from '../orders/lines';
import type { LinePhoto } from '../orders/order-row';
import type { OrderDraft } from '../orders/place';
import type { Cart, CartLine } from './cart';

const lineCopySchema = orderLineSchema.omit({ id: true, choices: true });

const draftLine = (line: CartLine): LineDraft => ({
  ...lineCopySchema.parse(line),
  choices: JSON.stringify(line.choices),
});

/** One order for each store, with its own copy of all that could later be edited or deleted. */
export function draftOrders({ address, baskets }: Cart, quote: Quote): OrderDraft[] {
  return baskets.flatMap(({ store, fulfilment, pickupAt, lines, note }) => {
    const price = quote.orders.find(({ storeId }) => storeId === store.id);
    if (!price) return [];
    const handover = lines.some(isOnlyForCustomer) ? { recipient: null } : {};
    const destination = isDelivery(fulfilment) && address ? { ...address, ...handover } : null;
    const photos = lines.flatMap(({ productId, photoIds }) =>
      photoIds.map((photoId): LinePhoto => ({ productId, photoId })),
    );
    return {
      ...price,
      fulfilment,
      pickupAt: pickupAt?.toISOString() ?? null,
      prepMinutes: store.prepMinutes,
      addressId: destination?.id ?? null,
      address: destination && JSON.stringify(addressCopySchema.parse(destination)),
      store: JSON.stringify(storeCopySchema.parse(store)),
      lines: lines.map(draftLine),
      note,
      photos: JSON.stringify(photos),
    };
  });
}
