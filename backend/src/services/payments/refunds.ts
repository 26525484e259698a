import type { Basics, Context } from '../../context';
import { HOUR } from '../../lib/time';
import { appendEvents } from '../events/append';
import { lockOrder } from '../orders/order-row';
import { backOff, leaseFrom } from './lease';
import { settleGroup } from './settle-group';

export const findOwedRefunds = ({ db, clock }: Basics, take: number) =>
  db.read.order.findMany({
    where: { refundDueAt: { lte: clock() } },
    select: { id: true, totalMinor: true, closedAt: true, group: { select: { paymentRef: true } } },
    orderBy: { refundDueAt: 'asc' },
    take,
  });

type OwedRefund = Awaited<ReturnType<typeof findOwedRefunds>>[number];

export async function sendRefund(context: Context, owed: OwedRefund) {
  const { db, clock, log, ordering } = context;
  const { id, totalMinor, closedAt, group } = owed;
  const claimed = await db.write((tx) =>
    tx.order.updateMany({
      where: { id, refundDueAt: { lte: clock() } },
      data: { refundDueAt: leaseFrom(clock()) },
    }),
  );
  if (claimed.count === 0) return;

  // The reference comes from the order, so the gateway sees one refund however often it is sent.
  const refund = { chargeRef: group.paymentRef, amountMinor: totalMinor };
  const answer = await ordering.gateway?.refund(`refund-${id}`, refund);
  if (!answer) return;

  await db.write(async (tx) => {
    const order = await lockOrder(tx, { id });
    if (!order.refundDueAt) return;
    const now = clock();
    const changes = {
      processing: { refundDueAt: backOff(now, closedAt ?? now, HOUR) },
      refunded: { refundDueAt: null, refundedMinor: totalMinor },
      failed: { refundDueAt: null, refundFailedAt: now },
    };
    await tx.order.updateMany({ where: { id }, data: changes[answer.state] });
    if (answer.state === 'processing') return;
    if (answer.state === 'failed') {
      log.error({ orderId: id, ...refund }, 'a refund failed and must be repaid by hand');
    }
    await settleGroup(tx, order);
    await appendEvents(context, tx, [order], { kind: 'change' });
  });
}
