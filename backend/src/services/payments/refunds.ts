import type { RefundState } from '@home-delivery/core';
import type { Order, Prisma } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { HOUR } from '../../lib/time';
import { appendEvents, type EventWriter } from '../events/append';
import { NOT_HELD } from '../orders/holds';
import { lockOrder } from '../orders/order-row';
import { settleGroup } from '../orders/settle-group';
import { backOff, leaseFrom } from './lease';
import type { PaymentContext } from './methods';

const dueAt = (now: Date) =>
  ({ state: 'pending', dueAt: { lte: now }, order: NOT_HELD }) satisfies Prisma.RefundWhereInput;

export const findOwedRefunds = ({ db, clock }: Dependencies, take: number) =>
  db.read.refund.findMany({
    where: dueAt(clock()),
    include: { order: { select: { group: { select: { paymentRef: true } } } } },
    orderBy: { dueAt: 'asc' },
    take,
  });

type OwedRefund = Awaited<ReturnType<typeof findOwedRefunds>>[number];

/** Records the outcome of some of a locked order's refunds. False if there are none such. */
export async function closeRefunds(
  writer: EventWriter,
  tx: Transaction,
  order: Order,
  which: Prisma.RefundWhereInput,
  state: Extract<RefundState, 'refunded' | 'failed'>,
) {
  const where = { ...which, orderId: order.id };
  const { count } = await tx.refund.updateMany({ where, data: { state, dueAt: null } });
  if (count === 0) return false;
  await settleGroup(tx, order);
  await appendEvents(writer, tx, [order], { kind: 'change' });
  return true;
}

export async function sendRefund(context: PaymentContext, owed: OwedRefund) {
  const { db, clock, log, gateway } = context;
  const { id, orderId, amountMinor, createdAt } = owed;
  const putOff = (where: Prisma.RefundWhereInput, until: Date) =>
    db.write((tx) => tx.refund.updateMany({ where, data: { dueAt: until } }));
  const claimed = await putOff({ id, ...dueAt(clock()) }, leaseFrom(clock()));
  if (claimed.count === 0) return;

  // The reference is the row's id, so the gateway sees one refund however often it is sent.
  const refund = { chargeRef: owed.order.group.paymentRef, amountMinor };
  const state = (await gateway?.refund(id, refund))?.state;
  if (!state) return;
  const stillPending = { id, state: 'pending' } as const;
  if (state === 'processing') {
    await putOff(stillPending, backOff(clock(), createdAt, HOUR));
    return;
  }
  if (state === 'failed') {
    log.error({ orderId, ...refund }, 'a refund failed and must be repaid by hand');
  }
  await db.write(async (tx) =>
    closeRefunds(context, tx, await lockOrder(tx, { id: orderId }), stillPending, state),
  );
}
