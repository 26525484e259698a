import {
  HANDOVER,
  isHandedOver,
  OWED_STATES,
  type RefundState,
  refundTotal,
} from '@home-delivery/core';
import type { Order, Prisma, Refund } from '../../generated/sqlite/client';
import type { Reader, Transaction } from '../../lib/database/database';
import { conflict, unprocessable } from '../../lib/errors';
import { sha256 } from '../../lib/ids';
import { appendEvents, type EventWriter } from '../events/append';

export const REFUNDS = { orderBy: { position: 'asc' } } satisfies Prisma.Order$refundsArgs;

interface NewRefund extends Pick<Refund, 'amountMinor' | 'reason'> {
  /** Tells it from the order's other refunds. Null for the one that a cancellation makes. */
  key: string | null;
}

/** Has no random part, so a request that is repeated after a restore is still paid only once. */
const refundId = ({ id }: Order, key: string | null) =>
  key === null ? `refund-${id}` : `refund-${id}-${sha256(key).slice(0, 16)}`;

function firstState({ paymentMethodId, status }: Order): RefundState {
  if (paymentMethodId !== HANDOVER) return 'pending';
  return isHandedOver(status) ? 'manual' : 'deducted';
}

/** How much of a locked order's total can still be refunded. */
export async function refundableMinor(read: Reader, order: Order) {
  if (order.paymentMethodId === HANDOVER && order.status === 'cancelled') return 0;
  const refunds = await read.refund.findMany({ where: { orderId: order.id } });
  return order.totalMinor - refundTotal(refunds);
}

/** Owes the customer this amount of a locked order, or what is left if that is less. */
export async function oweRefund(tx: Transaction, order: Order, refund: NewRefund, now: Date) {
  const amountMinor = Math.min(refund.amountMinor, await refundableMinor(tx, order));
  if (amountMinor === 0) return;
  const state = firstState(order);
  await tx.refund.create({
    data: {
      id: refundId(order, refund.key),
      orderId: order.id,
      position: (await tx.refund.count({ where: { orderId: order.id } })) + 1,
      amountMinor,
      reason: refund.reason,
      state,
      dueAt: state === 'pending' ? now : null,
      createdAt: now,
    },
  });
}

/** Takes a locked order's reported problems off the operator's list. Returns how many there were. */
export async function settleProblems(tx: Transaction, { id: orderId }: Order, now: Date) {
  const where = { orderId, settledAt: null };
  return (await tx.orderProblem.updateMany({ where, data: { settledAt: now } })).count;
}

/** A refund of a locked order that the store or the operator asks for. A repeat changes nothing. */
export async function grantRefund(
  writer: EventWriter,
  tx: Transaction,
  order: Order,
  refund: NewRefund,
) {
  const earlier = await tx.refund.findUnique({ where: { id: refundId(order, refund.key) } });
  if (earlier?.amountMinor === refund.amountMinor) return;
  if (earlier) throw conflict('ref_reused', 'That reference was used for a different amount.');

  const leftMinor = await refundableMinor(tx, order);
  if (refund.amountMinor > leftMinor) {
    throw unprocessable('refund_too_high', 'That is more than is left to refund.', { leftMinor });
  }
  await oweRefund(tx, order, refund, writer.clock());
  await settleProblems(tx, order, writer.clock());
  await appendEvents(writer, tx, [order], { kind: 'refund', notice: 'unread' });
}

export const toRefund = ({ amountMinor, reason, state, createdAt }: Refund) => ({
  amountMinor,
  reason,
  state,
  createdAt: createdAt.toISOString(),
});

export const refundPartsOf = (refunds: Refund[]) => ({
  refunds: refunds.map(toRefund),
  refundedMinor: refundTotal(refunds, ['refunded']),
  refundOwedMinor: refundTotal(refunds, OWED_STATES),
  refundDelayed: refunds.some(({ state }) => state === 'failed'),
});
