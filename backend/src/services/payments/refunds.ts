import type { Basics, Context } from '../../context';
import { appendEvents } from '../events/append';
import { lockOrder } from '../orders/order-row';
import { leaseFrom } from './lease';
import { settleGroup } from './settle-group';

export const findOwedRefunds = ({ db, clock }: Basics, take: number) =>
  db.read.order.findMany({
    where: { refundDueAt: { lte: clock() } },
    select: { id: true, totalMinor: true, group: { select: { paymentRef: true } } },
    orderBy: { refundDueAt: 'asc' },
    take,
  });

type OwedRefund = Awaited<ReturnType<typeof findOwedRefunds>>[number];

export async function sendRefund(context: Context, { id, totalMinor, group }: OwedRefund) {
  const { db, clock, ordering } = context;
  const claimed = await db.write((tx) =>
    tx.order.updateMany({
      where: { id, refundDueAt: { lte: clock() } },
      data: { refundDueAt: leaseFrom(clock()) },
    }),
  );
  if (claimed.count === 0) return;

  // The reference comes from the order, so the gateway sees one refund however often it is sent.
  const refund = { chargeRef: group.paymentRef, amountMinor: totalMinor };
  if (!(await ordering.gateway?.refund(`refund-${id}`, refund))) return;

  await db.write(async (tx) => {
    const order = await lockOrder(tx, { id });
    if (!order.refundDueAt) return;
    await tx.order.updateMany({
      where: { id },
      data: { refundedMinor: totalMinor, refundDueAt: null },
    });
    await settleGroup(tx, order);
    await appendEvents(context, tx, [order], { kind: 'change' });
  });
}
