import {
  type AgentPosition,
  arrivalAt,
  distanceKm,
  estimatedMinutes,
  isDelivery,
  type Order,
  type Review,
} from '@home-delivery/core';
import type { Prisma, Review as ReviewRow } from '../../generated/sqlite/client';
import { later, MINUTE } from '../../lib/time';
import { pickupWindowsFor } from '../pickup/windows';
import { photoUrl } from '../prescriptions/photos';
import { LINES, toOrderLine } from './lines';
import {
  addressOf,
  arrivalOf,
  commonPartsOf,
  photoIdsOf,
  photosOf,
  STEPS,
  storeOf,
} from './order-row';
import type { OrderContext } from './positions';
import { PROBLEMS, toProblem } from './problems';
import { refundPartsOf, REFUNDS } from './refunds';

export const ORDER_PARTS = {
  lines: LINES,
  refunds: REFUNDS,
  events: STEPS,
  position: true,
  review: true,
  problems: PROBLEMS,
} satisfies Prisma.OrderInclude;

export type OrderWithParts = Prisma.OrderGetPayload<{ include: typeof ORDER_PARTS }>;

export const toReview = ({ removedAt, ...row }: ReviewRow): Review => ({
  ...row,
  removed: removedAt !== null,
  userId: row.userId ?? '',
  createdAt: row.createdAt.toISOString(),
});

/** From the ready time until the agent sets off, and then from where the agent last was. */
function etaOf(order: OrderWithParts, position: AgentPosition | null): Date {
  const address = addressOf(order);
  if (!isDelivery(order.fulfilment) || !address) return order.readyAt;
  const store = storeOf(order);
  const pickedUp = order.events.find(({ status }) => status === 'picked_up_by_agent');
  if (pickedUp)
    return new Date(arrivalAt(address, { ...store, at: pickedUp.at.toISOString() }, position));
  const minutes = estimatedMinutes(order.fulfilment, 0, distanceKm(store, address));
  return later(order.readyAt, minutes * MINUTE);
}

async function countUnreadMessages({ db }: OrderContext, orders: OrderWithParts[]) {
  const counts = await db.read.orderEvent.groupBy({
    by: ['orderId'],
    where: { orderId: { in: orders.map(({ id }) => id) }, kind: 'message', notice: 'unread' },
    _count: true,
  });
  return new Map(counts.map(({ orderId, _count }) => [orderId, _count]));
}

/** Returns the function that turns any of these orders into the customer's reply. */
export async function customerViewFor(context: OrderContext, orders: OrderWithParts[]) {
  const pickupWindowOf = await pickupWindowsFor(context, orders);
  const unreadMessages = await countUnreadMessages(context, orders);
  const now = context.clock();

  return (order: OrderWithParts): Order => {
    const agentPosition = context.positions.of(order);
    return {
      ...commonPartsOf(order),
      groupId: order.groupId,
      groupSize: order.groupSize,
      groupTotalMinor: order.groupTotalMinor,
      userId: order.userId ?? '',
      lines: order.lines.map(toOrderLine),
      note: order.note,
      addressId: order.addressId,
      address: addressOf(order),
      subtotalMinor: order.subtotalMinor,
      deliveryFeeMinor: order.deliveryFeeMinor,
      tipMinor: order.tipMinor,
      ...refundPartsOf(order.refunds),
      paymentMethodId: order.paymentMethodId,
      cancelReason: order.cancelReason,
      handoverFailed: order.failedHandover !== null,
      pickupCode: order.pickupCode,
      promisedAt: order.promisedAt?.toISOString() ?? null,
      ...pickupWindowOf(order),
      arrival: arrivalOf(order),
      notCollected: !order.closedAt && order.lapsesAt !== null && order.lapsesAt <= now,
      etaAt: order.closedAt ? null : etaOf(order, agentPosition).toISOString(),
      pickedUpBy: order.pickedUpBy,
      agentPosition,
      unreadMessages: unreadMessages.get(order.id) ?? 0,
      prescriptionPhotoUrls: photoIdsOf(photosOf(order)).map(photoUrl),
      review: order.review && toReview(order.review),
      problems: order.problems.map(toProblem),
    };
  };
}
