import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HANDOVER, readAllPages } from '@home-delivery/core';
import { byCreation } from '../../lib/cursor';
import type { Reader, Transaction } from '../../lib/database/database';
import { toMessage } from '../chat/messages';
import { listNotifications } from '../notifications/notifications';
import { listOrders } from '../orders/customer-orders';
import { toReview } from '../orders/customer-view';
import { activeAt } from '../orders/order-row';
import type { OrderContext } from '../orders/positions';
import { UNRESOLVED } from '../payments/charges';
import { photoUrl } from '../prescriptions/photos';

/** Whether an order or a payment is open. Ask after `lockCustomer`. */
export async function isCustomerBusy(read: Reader, userId: string, now: Date) {
  // Charges first: one that is paid between the two reads has become orders by the second.
  const charges = await read.checkoutGroup.count({ where: { userId, ...UNRESOLVED } });
  return charges > 0 || (await read.order.count({ where: { userId, ...activeAt(now) } })) > 0;
}

/** Keeps a customer's orders, owed refunds and stars, but removes all that identifies them. */
export async function anonymiseOrders(tx: Transaction, userId: string) {
  const where = { userId };
  await tx.message.deleteMany({ where: { order: where } });
  await tx.orderProblem.updateMany({ where: { order: where }, data: { text: '' } });
  await tx.agentPosition.deleteMany({ where: { order: where } });
  await tx.photo.deleteMany({ where });
  await tx.orderLine.updateMany({ where: { order: where, note: { not: '' } }, data: { note: '' } });
  await tx.review.updateMany({ where, data: { userId: null, text: '' } });

  // A gateway's id for a method can stand for one person's card.
  const byCard = {
    where: { userId, paymentMethodId: { not: HANDOVER } },
    data: { paymentMethodId: 'erased' },
  };
  await tx.order.updateMany(byCard);
  // After the line above has locked their orders, as every writer of refunds does first.
  await tx.refund.updateMany({ where: { order: where }, data: { reason: '' } });
  await tx.order.updateMany({
    where,
    data: {
      userId: null,
      addressId: null,
      address: null,
      photos: '[]',
      note: '',
      arrivalNote: null,
      cancelReason: null,
    },
  });
  await tx.checkoutGroup.updateMany(byCard);
  await tx.checkoutGroup.updateMany({
    where,
    data: { userId: null, idempotencyKey: null, requestHash: null },
  });
  await tx.orderEvent.updateMany({ where, data: { userId: null, notice: null } });
}

/** One at a time, since each is large. A browser opens `image` as it is. */
async function exportPhotos(read: Reader, userId: string) {
  const photos = await read.photo.findMany({
    where: { userId },
    orderBy: { createdAt: 'asc' },
    select: { id: true, createdAt: true },
  });
  const exported = [];
  for (const { id, createdAt } of photos) {
    const photo = await read.photo.findUnique({ where: { id }, select: { bytes: true } });
    if (!photo) continue;
    const image = `data:image/jpeg;base64,${Buffer.from(photo.bytes).toString('base64')}`;
    exported.push({ id, createdAt, url: photoUrl(id), image });
    await yieldToRequests();
  }
  return exported;
}

/** Lets other requests run between the pages. */
const readInPages: typeof readAllPages = (readPage) =>
  readAllPages((query) => yieldToRequests().then(() => readPage(query)));

const oldestFirst = <Row extends { id: string; createdAt: Date }>(
  find: (paging: ReturnType<typeof byCreation>) => Promise<Row[]>,
) =>
  readInPages(async (query) => {
    const paging = byCreation(query, 'asc');
    return paging.toPage(await find(paging), (row) => row);
  });

/** A customer's orders, payments and all that belongs to them. */
export async function exportOrders(context: OrderContext, userId: string) {
  const { read } = context.db;
  const where = { userId };
  const [checkouts, orders, messages, reviews, prescriptions, notifications] = await Promise.all([
    oldestFirst((page) =>
      read.checkoutGroup.findMany({
        where: { ...where, ...page.where },
        ...page.window,
        select: {
          id: true,
          paymentRef: true,
          paymentMethodId: true,
          paymentState: true,
          failure: true,
          reversal: true,
          totalMinor: true,
          createdAt: true,
        },
      }),
    ),
    readInPages((query) => listOrders(context, userId, query)),
    oldestFirst((page) =>
      read.message.findMany({ where: { order: where, ...page.where }, ...page.window }),
    ),
    oldestFirst((page) =>
      read.review.findMany({ where: { ...where, ...page.where }, ...page.window }),
    ),
    exportPhotos(read, userId),
    readInPages((query) => listNotifications(context, userId, query)),
  ]);
  return {
    checkouts,
    orders,
    messages: messages.map(toMessage),
    reviews: reviews.map(toReview),
    reviewReports: await read.reviewReport.findMany({
      where,
      select: { reviewId: true, reason: true, createdAt: true },
    }),
    prescriptions,
    notifications,
  };
}
