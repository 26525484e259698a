import { HANDOVER, isHandedOver, refundTotal } from '@home-delivery/core';
import type { Order, PaymentState, Refund } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';

type Outcome = Pick<Order, 'status' | 'closedAt' | 'totalMinor'> & { refunds: Refund[] };

const isRefunded = ({ status, totalMinor, refunds }: Outcome) =>
  totalMinor === 0 ? status === 'cancelled' : refundTotal(refunds, ['refunded']) === totalMinor;

function finalState(paymentMethodId: string, orders: Outcome[]): PaymentState | null {
  if (paymentMethodId !== HANDOVER) return orders.every(isRefunded) ? 'refunded' : null;
  if (orders.some((order) => !order.closedAt)) return null;
  return orders.some((order) => isHandedOver(order.status)) ? 'paid' : 'failed';
}

/** Sets a checkout's final payment state, once all of its orders have reached theirs. */
export async function settleGroup(tx: Transaction, { groupId, paymentMethodId }: Order) {
  // Without the lock, two orders that end at once would each see the other as still open.
  await tx.lock(`group:${groupId}`);
  const orders = await tx.order.findMany({
    where: { groupId },
    select: { status: true, closedAt: true, totalMinor: true, refunds: true },
  });
  const paymentState = finalState(paymentMethodId, orders);
  if (paymentState)
    await tx.checkoutGroup.updateMany({ where: { id: groupId }, data: { paymentState } });
}
