import { HANDOVER, isHandedOver } from '@home-delivery/core';
import type { Order, PaymentState } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';

type Outcome = Pick<Order, 'status' | 'closedAt' | 'refundDueAt' | 'refundFailedAt'>;

function finalState(paymentMethodId: string, orders: Outcome[]): PaymentState | null {
  if (orders.some((order) => !order.closedAt || order.refundDueAt || order.refundFailedAt))
    return null;
  const anyHandedOver = orders.some((order) => isHandedOver(order.status));
  if (paymentMethodId === HANDOVER) return anyHandedOver ? 'paid' : 'failed';
  return anyHandedOver ? null : 'refunded';
}

/** Sets a checkout's final payment state, once all of its orders are closed and refunded. */
export async function settleGroup(tx: Transaction, { groupId, paymentMethodId }: Order) {
  // Without the lock, two orders that end at once would each see the other as still open.
  await tx.lock(`group:${groupId}`);
  const orders = await tx.order.findMany({
    where: { groupId },
    select: { status: true, closedAt: true, refundDueAt: true, refundFailedAt: true },
  });
  const paymentState = finalState(paymentMethodId, orders);
  if (paymentState)
    await tx.checkoutGroup.updateMany({ where: { id: groupId }, data: { paymentState } });
}
