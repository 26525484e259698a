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
import { artworkOfProduct, artworkOfStore } from '../search/artwork';
import type { StoreIndex } from '../search-index/store-index';
import type { Cart, CartLine } from './cart';

const lineCopySchema = orderLineSchema.omit({
  id: true,
  choices: true,
  suppliedQty: true,
  replacement: true,
});

const draftLine = (index: StoreIndex, storeId: string, line: CartLine): LineDraft => ({
  ...lineCopySchema.parse(line),
  artworkUrl: artworkOfProduct(index, { id: line.productId, storeId }),
  choices: JSON.stringify(line.choices),
});

/** One order for each store, with its own copy of all that could later be edited or deleted. */
export function draftOrders(
  { address, baskets }: Cart,
  quote: Quote,
  index: StoreIndex,
): OrderDraft[] {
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
      store: JSON.stringify(
        storeCopySchema.parse({ ...store, artworkUrl: artworkOfStore(index, store) }),
      ),
      lines: lines.map((line) => draftLine(index, store.id, line)),
      note,
      photos: JSON.stringify(photos),
    };
  });
}
