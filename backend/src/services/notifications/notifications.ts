import type {
  NotificationFilter,
  OrderNotification,
  OrderStatus,
  PageQuery,
} from '@home-delivery/core';
import { z } from 'zod';
import type { Prisma } from '../../generated/sqlite/client';
import { readCursor, toPage } from '../../lib/cursor';
import type { Dependencies } from '../../lib/dependencies';
import { storeOf } from '../orders/order-row';

export const NOTIFICATION_PARTS = {
  order: { select: { store: true, pickupCode: true, cancelReason: true, pickedUpBy: true } },
  message: true,
} satisfies Prisma.OrderEventInclude;

type NotifyingEvent = Prisma.OrderEventGetPayload<{ include: typeof NOTIFICATION_PARTS }>;

// A notification can show on a locked screen, so none names a product or the pickup code.
function wordingOf(event: NotifyingEvent): [title: string, body: string] {
  const { status, order, message, delayTo } = event;
  const store = storeOf(order).name;
  const agent = (message ? message.senderName : order.pickedUpBy) ?? 'Your agent';
  if (delayTo) return ['Order delayed', `${store} needs more time.`];
  if (event.kind === 'shortage')
    return ['Your order has changed', `${store} is short of something. See what you will get.`];
  if (event.kind === 'refund') return ['You have a refund', `It is for your order from ${store}.`];
  if (!status) return [`${agent} sent a message`, message?.text ?? ''];
  const wordings: Record<OrderStatus, [string, string]> = {
    placed: ['Order placed', `We sent your order to ${store}.`],
    accepted: ['Order accepted', `${store} accepted your order.`],
    preparing: ['Being prepared', `${store} is preparing your order.`],
    ready: ['Ready for pickup', `Show your pickup code at ${store}.`],
    picked_up_by_agent: ['On the way', `${agent} picked up your order from ${store}.`],
    delivered: ['Delivered', `Your order from ${store} has arrived.`],
    collected: ['Collected', `You picked up your order from ${store}.`],
    cancelled: ['Order cancelled', `${store}: ${order.cancelReason ?? ''}`],
  };
  return wordings[status];
}

export function toNotification(event: NotifyingEvent): OrderNotification {
  const [title, body] = wordingOf(event);
  const { delayFrom, delayTo } = event;
  return {
    id: String(event.number),
    orderId: event.orderId,
    kind: event.kind === 'message' ? 'message' : 'status',
    title,
    body,
    at: event.at.toISOString(),
    timeZone: storeOf(event.order).timeZone,
    ...(delayFrom &&
      delayTo && { delay: { from: delayFrom.toISOString(), to: delayTo.toISOString() } }),
    read: event.notice === 'read',
  };
}

export async function listNotifications({ db }: Dependencies, userId: string, query: PageQuery) {
  const before = readCursor(z.int().min(1), query.cursor);
  const [events, unread] = await Promise.all([
    db.read.orderEvent.findMany({
      where: { userId, notice: { not: null }, ...(before && { number: { lt: before } }) },
      include: NOTIFICATION_PARTS,
      orderBy: { number: 'desc' },
      take: query.limit + 1,
    }),
    db.read.orderEvent.count({ where: { userId, notice: 'unread' } }),
  ]);
  return { ...toPage(events, query.limit, ({ number }) => Number(number), toNotification), unread };
}

export async function markNotificationsRead(
  { db }: Dependencies,
  userId: string,
  { orderId, kind }: NotificationFilter = {},
) {
  await db.write((tx) =>
    tx.orderEvent.updateMany({
      where: {
        userId,
        orderId,
        kind: kind === 'status' ? { not: 'message' } : kind,
        notice: 'unread',
      },
      data: { notice: 'read' },
    }),
  );
}
