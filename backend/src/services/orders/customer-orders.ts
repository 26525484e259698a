import { type ArrivalReport, canMove, isDelivery, type PageQuery } from '@home-delivery/core';
import { byCreation } from '../../lib/cursor';
import { conflict } from '../../lib/errors';
import { customerViewFor, ORDER_PARTS } from './customer-view';
import { changeOrder, moveOrder } from './moves';
import { activeAt, assertOpen, lockOrder, orderOrNotFound, pastAt } from './order-row';
import type { OrderContext } from './positions';

const TABS = { active: activeAt, past: pastAt };

export async function listOrders(
  context: OrderContext,
  userId: string,
  { tab, ...query }: PageQuery & { tab?: keyof typeof TABS },
) {
  const paging = byCreation(query, 'desc');
  const rows = await context.db.read.order.findMany({
    where: { userId, AND: [paging.where, tab ? TABS[tab](context.clock()) : {}] },
    include: ORDER_PARTS,
    ...paging.window,
  });
  return paging.toPage(rows, await customerViewFor(context, rows));
}

export async function getOrder(context: OrderContext, userId: string, id: string) {
  const where = { id, userId };
  const row = orderOrNotFound(
    await context.db.read.order.findUnique({ where, include: ORDER_PARTS }),
  );
  const toOrder = await customerViewFor(context, [row]);
  return toOrder(row);
}

export async function cancelOrder(context: OrderContext, userId: string, id: string) {
  await context.db.write(async (tx) => {
    const order = await lockOrder(tx, { id, userId });
    if (!canMove(order, 'cancelled', 'customer')) {
      const why = order.status === 'cancelled' ? 'is cancelled' : 'was accepted by the store';
      throw conflict('not_cancellable', `This order ${why} already.`);
    }
    await moveOrder(context, tx, order, { to: 'cancelled', by: 'customer' });
  });
  return getOrder(context, userId, id);
}

export async function announceArrival(
  context: OrderContext,
  userId: string,
  id: string,
  { state, note }: ArrivalReport,
) {
  await context.db.write(async (tx) => {
    const order = await lockOrder(tx, { id, userId });
    if (isDelivery(order.fulfilment))
      throw conflict('not_takeaway', 'This order is delivered to you.');
    assertOpen(order);
    const arrivalNote = state && note;
    if (order.arrivalState === state && order.arrivalNote === arrivalNote) return;
    await changeOrder(context, tx, order, { arrivalState: state, arrivalNote }, 'arrival');
  });
  return getOrder(context, userId, id);
}
