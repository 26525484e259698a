import {
  type Actor,
  canMove,
  HANDOVER,
  isDelivery,
  isOpenStatus,
  type OrderStatus,
} from '@home-delivery/core';
import type { Order } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { conflict } from '../../lib/errors';
import { DAY, later } from '../../lib/time';
import { appendEvents } from '../events/append';
import { assertNotHeld } from './holds';
import { lockOrder } from './order-row';
import type { OrderContext } from './positions';
import { oweRefund } from './refunds';
import { settleGroup } from './settle-group';

/** A server, or a command, which has only the dependencies. */
type OrderWriter = Dependencies & Partial<OrderContext>;

const CANCEL_REASONS: Partial<Record<Actor, string>> = {
  customer: 'You cancelled this order.',
  store: 'The store could not take this order.',
  timeout: 'The store did not answer in time.',
  overdue: 'The store did not finish this order in time.',
};

interface Move {
  to: OrderStatus;
  by: Actor;
  reason?: string;
}

export const invalidTransition = (order: Order, to: OrderStatus) =>
  conflict('invalid_transition', `This order is ${order.status}, so it can't become ${to}.`);

function changesOf(order: Order, { to, by, reason }: Move, now: Date): Partial<Order> {
  if (to === 'cancelled') {
    return {
      cancelReason: reason || CANCEL_REASONS[by],
      failedHandover: by === 'failed_handover' ? 'undecided' : null,
      closedAt: now,
    };
  }
  if (to === 'ready') {
    const dueAt = order.pickupAt && order.pickupAt > now ? order.pickupAt : now;
    return { readyAt: now, lapsesAt: later(dueAt, DAY) };
  }
  if (to === 'picked_up_by_agent') return { pickedUpBy: order.agentName };
  return isOpenStatus(to) ? {} : { closedAt: now };
}

/** Changes a locked order's status, if this actor may. */
export async function moveOrder(writer: OrderWriter, tx: Transaction, order: Order, move: Move) {
  if (!canMove(order, move.to, move.by)) throw invalidTransition(order, move.to);
  if (move.to === 'cancelled' && move.by !== 'operator') await assertNotHeld(tx, order.id);
  await recordMove(writer, tx, order, move);
}

/** The one way in which a status is written: one update and one event. */
export async function recordMove(writer: OrderWriter, tx: Transaction, order: Order, move: Move) {
  const { id, status, groupId, storeId } = order;
  const changes = changesOf(order, move, writer.clock());
  await tx.order.update({
    where: { id, status },
    data: { ...changes, status: move.to },
    select: { id: true },
  });

  if (changes.closedAt) {
    const cancelled = move.to === 'cancelled';
    tx.afterCommit(() => writer.positions?.forget(id));
    // A refund that was owed in a backup stays held, though the partners finish its order.
    const refunds = cancelled ? {} : { none: { state: 'pending' as const } };
    await tx.restoreHold.deleteMany({ where: { id, order: { refunds } } });
    if (cancelled && !changes.failedHandover && order.paymentMethodId !== HANDOVER) {
      const rest = { key: null, amountMinor: order.totalMinor, reason: 'Order cancelled' };
      await oweRefund(tx, order, rest, changes.closedAt);
    }
    if (isDelivery(order.fulfilment)) await tx.agentPosition.deleteMany({ where: { orderId: id } });
    if (cancelled && order.pickupAt) await tx.slotHold.deleteMany({ where: { groupId, storeId } });
    if (cancelled || order.paymentMethodId === HANDOVER) await settleGroup(tx, order);
  }
  await appendEvents(writer, tx, [order], { kind: 'status', status: move.to, notice: 'unread' });
}

/** Changes something other than a locked order's status, and tells the customer's app to refetch. */
export async function changeOrder(
  writer: OrderWriter,
  tx: Transaction,
  order: Order,
  data: Partial<Order>,
  kind: 'change' | 'arrival' = 'change',
) {
  await tx.order.update({ where: { id: order.id }, data, select: { id: true } });
  await appendEvents(writer, tx, [order], { kind });
}

/** The operator's way out for an order that can't be completed. A server sends the refund. */
export function cancelAsOperator(writer: OrderWriter, id: string, reason: string) {
  return writer.db.write(async (tx) => {
    const order = await lockOrder(tx, { id });
    await moveOrder(writer, tx, order, { to: 'cancelled', by: 'operator', reason });
  });
}
