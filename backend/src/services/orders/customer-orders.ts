import {
  type ArrivalReport,
  canMove,
  isDelivery,
  type PageQuery,
  type ProblemReport,
} from '@home-delivery/core';
import { byCreation } from '../../lib/cursor';
import { conflict } from '../../lib/errors';
import { lockCustomer } from '../accounts/lock';
import { customerViewFor, ORDER_PARTS } from './customer-view';
import { changeOrder, moveOrder } from './moves';
import { activeAt, assertOpen, lockOrder, orderOrNotFound, pastAt } from './order-row';
import { findMatchingOrders } from './order-search';
import type { OrderContext } from './positions';
import { recordProblem } from './problems';

const TABS = { active: activeAt, past: pastAt };

export async function listOrders(
  context: OrderContext,
  userId: string,
  { tab, q, ...query }: PageQuery & { tab?: keyof typeof TABS; q?: string },
) {
  const paging = byCreation(query, 'desc');
  const { read } = context.db;
  const listed = { userId, ...(tab && TABS[tab](context.clock())) };
  const found = q ? { id: { in: await findMatchingOrders(read, listed, q, query) } } : {};
  const rows = await read.order.findMany({
    where: { AND: [listed, found, paging.where] },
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

export async function reportProblem(
  context: OrderContext,
  userId: string,
  id: string,
  report: ProblemReport,
) {
  await context.db.write(async (tx) => {
    // An erasure under way must not miss what is written here.
    await lockCustomer(tx, userId);
    await recordProblem(context, tx, await lockOrder(tx, { id, userId }), report);
  });
  return getOrder(context, userId, id);
}
