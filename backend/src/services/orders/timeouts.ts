import { distanceKm, estimatedMinutes } from '@home-delivery/core';
import type { Order, OrderEvent, Prisma } from '../../generated/sqlite/client';
import type { Reader } from '../../lib/database/database';
import { takeNumbers } from '../../lib/database/counter';
import type { Dependencies } from '../../lib/dependencies';
import { HOUR, later, MINUTE } from '../../lib/time';
import { NOT_HELD } from './holds';
import { moveOrder } from './moves';
import { addressOf, lockOrder, storeOf } from './order-row';
import type { OrderContext } from './positions';

const GIVE_UP_AFTER_MS = 3 * HOUR;

export function findUnansweredOrders({ db, clock, settings }: Dependencies, take: number) {
  const placedBy = later(clock(), -settings.STORE_ANSWER_MINUTES * MINUTE);
  return db.read.order.findMany({
    where: {
      status: 'placed',
      createdAt: { lte: placedBy },
      OR: [{ answerFrom: null }, { answerFrom: { lte: placedBy } }],
      ...NOT_HELD,
    },
    select: { id: true },
    orderBy: { createdAt: 'asc' },
    take,
  });
}

export const TIMEOUT_COUNTER = 'order-timeouts';

export function cancelUnansweredOrder(context: OrderContext, { id }: { id: string }) {
  return context.db.write(async (tx) => {
    const order = await lockOrder(tx, { id });
    // The store, or another server's sweep, may have come first.
    if (order.status !== 'placed') return;
    await moveOrder(context, tx, order, { to: 'cancelled', by: 'timeout' });
    await takeNumbers(tx, TIMEOUT_COUNTER);
    tx.afterCommit(() => {
      context.log.warn({ storeId: order.storeId, orderId: id }, 'a store did not answer an order');
    });
  });
}

/**
 * When the customer was told to expect it: at the door, at the counter, or at the opening to which
 * a delay put it off. `readyAt` is never before a booked slot. Nothing is due before it is accepted.
 */
function promiseOf(order: Order & { events: OrderEvent[] }) {
  const address = addressOf(order);
  const km = address ? distanceKm(storeOf(order), address) : 0;
  const eta = later(order.readyAt, estimatedMinutes(order.fulfilment, 0, km) * MINUTE);
  const acceptedAt = order.events.find(({ status }) => status === 'accepted')?.at;
  const putOffTo = order.events.findLast(({ delayTo }) => delayTo)?.delayTo;
  return new Date(Math.max(...[eta, acceptedAt, putOffTo].map((at) => at?.getTime() ?? 0)));
}

/** Those of these orders that were promised for this moment or earlier. Held ones are left out. */
export async function findPromisedBy(read: Reader, where: Prisma.OrderWhereInput, moment: Date) {
  const orders = await read.order.findMany({
    where: { ...where, readyAt: { lte: moment }, ...NOT_HELD },
    include: {
      events: { where: { kind: { in: ['status', 'change'] } }, orderBy: { number: 'asc' } },
    },
    orderBy: { readyAt: 'asc' },
    // SQLite can't join more than a thousand rows to their parts.
    take: 500,
  });
  return orders
    .map((order) => ({ order, promisedAt: promiseOf(order) }))
    .filter(({ promisedAt }) => promisedAt <= moment);
}

const findOverdue = (read: Reader, now: Date, id?: string) =>
  findPromisedBy(
    read,
    { id, status: { in: ['accepted', 'preparing'] } },
    later(now, -GIVE_UP_AFTER_MS),
  );

export const findOverdueOrders = async ({ db, clock }: Dependencies, take: number) =>
  (await findOverdue(db.read, clock())).slice(0, take).map(({ order }) => order);

export function cancelOverdueOrder(context: OrderContext, { id }: { id: string }) {
  return context.db.write(async (tx) => {
    const order = await lockOrder(tx, { id });
    // The store may have finished it, or named a later time, since it was found.
    if ((await findOverdue(tx, context.clock(), id)).length === 0) return;
    await moveOrder(context, tx, order, { to: 'cancelled', by: 'overdue' });
  });
}
