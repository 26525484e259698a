import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { HOUR } from '../../lib/time';
import { appendEvents, type EventWriter } from '../events/append';
import { NOT_HELD } from '../orders/holds';
import { lockOrder } from '../orders/order-row';
import { settleGroup } from '../orders/settle-group';
import { backOff, leaseFrom } from './lease';
import type { PaymentContext } from './methods';

export const findOwedRefunds = ({ db, clock }: Dependencies, take: number) =>
  db.read.order.findMany({
    where: { refundDueAt: { lte: clock() }, ...NOT_HELD },
    select: { id: true, totalMinor: true, group: { select: { paymentRef: true } } },
    orderBy: { refundDueAt: 'asc' },
    take,
  });

type OwedRefund = Awaited<ReturnType<typeof findOwedRefunds>>[number];

/** Records the outcome of an order's refund, if that is still owed. */
export async function recordRefund(
  writer: EventWriter,
  tx: Transaction,
  id: string,
  state: 'processing' | 'refunded' | 'failed',
) {
  const order = await lockOrder(tx, { id });
  if (!order.refundDueAt) return;
  const now = writer.clock();
  const changes = {
    processing: { refundDueAt: backOff(now, order.closedAt ?? now, HOUR) },
    refunded: { refundDueAt: null, refundedMinor: order.totalMinor },
    failed: { refundDueAt: null, refundFailedAt: now },
  };
  await tx.order.updateMany({ where: { id }, data: changes[state] });
  if (state === 'processing') return;
  await settleGroup(tx, order);
  await appendEvents(writer, tx, [order], { kind: 'change' });
}

export async function sendRefund(context: PaymentContext, { id, totalMinor, group }: OwedRefund) {
  const { db, clock, log, gateway } = context;
  const claimed = await db.write((tx) =>
    tx.order.updateMany({
      where: { id, refundDueAt: { lte: clock() }, ...NOT_HELD },
      data: { refundDueAt: leaseFrom(clock()) },
    }),
  );
  if (claimed.count === 0) return;

  // The reference comes from the order, so the gateway sees one refund however often it is sent.
  const refund = { chargeRef: group.paymentRef, amountMinor: totalMinor };
  const answer = await gateway?.refund(`refund-${id}`, refund);
  if (!answer) return;
  if (answer.state === 'failed') {
    log.error({ orderId: id, ...refund }, 'a refund failed and must be repaid by hand');
  }
  await db.write((tx) => recordRefund(context, tx, id, answer.state));
}
