import { isDelivery, type OrderStatus, subtotalOf } from '@home-delivery/core';
import { takeNumbers } from '../../src/lib/database/counter';
import type { Dependencies } from '../../src/lib/dependencies';
import { newId } from '../../src/lib/ids';
import { EVENT_COUNTER } from '../../src/services/events/append';
import { lineRowsOf } from '../../src/services/orders/lines';

interface PastOrder {
  store: { id: string; name: string; category: string; lat: number; lng: number };
  products?: { id: string; name: string; priceMinor: number }[];
  status: OrderStatus;
  at: Date;
  stars?: number;
  /** Where it is not the customer of the other orders. */
  userId?: string;
}

function rowOf(userId: string, { store, products = [], status, at }: PastOrder) {
  const { id: storeId, name, category, lat, lng } = store;
  const blanks = { address: null, phone: null, imageUrl: null, timeZone: 'UTC' };
  const lines = products.map(({ id: productId, name, priceMinor }) => ({
    ...{ productId, name, priceMinor, qty: 1, choices: '[]', note: '' },
    ...{ imageUrl: null, prescriptionRequired: false, ageRestricted: false },
  }));
  const id = newId();
  return {
    id,
    groupId: newId(),
    userId,
    storeId,
    fulfilment: status === 'collected' ? ('takeaway' as const) : ('standard' as const),
    status,
    store: JSON.stringify({ id: storeId, name, category, lat, lng, ...blanks }),
    lines: lineRowsOf(id, lines),
    photos: '[]',
    subtotalMinor: subtotalOf(lines),
    deliveryFeeMinor: 0,
    tipMinor: 0,
    totalMinor: subtotalOf(lines),
    groupSize: 1,
    groupTotalMinor: subtotalOf(lines),
    paymentMethodId: 'handover',
    readyAt: at,
    closedAt: at,
    createdAt: at,
  };
}

/** Writes finished orders straight to the database, for histories too long to order one by one. */
export async function addPastOrders(deps: Dependencies, userId: string, given: PastOrder[]) {
  const orders = given.map((order) => rowOf(order.userId ?? userId, order));
  const groups = orders.map(({ groupId: id, userId, totalMinor, paymentMethodId, createdAt }) => ({
    ...{ id, userId, totalMinor, paymentMethodId, createdAt },
    ...{ paymentRef: id, paymentState: 'paid' as const, returnUrl: '' },
  }));
  const reviews = orders.flatMap(({ id, userId, storeId, createdAt }, at) => {
    const stars = given[at]?.stars;
    return stars ? { id, orderId: id, userId, storeId, stars, text: '', createdAt } : [];
  });
  await deps.db.write(async (tx) => {
    await tx.checkoutGroup.createMany({ data: groups });
    await tx.order.createMany({ data: orders.map(({ lines, ...order }) => order) });
    await tx.orderLine.createMany({ data: orders.flatMap(({ lines }) => lines) });
    await tx.review.createMany({ data: reviews });
    const last = await takeNumbers(tx, EVENT_COUNTER, orders.length);
    await tx.orderEvent.createMany({
      data: orders.map(({ id: orderId, userId, fulfilment, createdAt: at }, index) => ({
        ...{ number: last - index, orderId, userId, at, isDelivery: isDelivery(fulfilment) },
        ...({ kind: 'status', status: 'placed' } as const),
      })),
    });
  });
}
