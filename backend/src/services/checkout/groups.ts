import type { CheckoutGroup } from '@home-delivery/core';
import type { CheckoutGroup as GroupRow } from '../../generated/sqlite/client';
import { conflict, notFound } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { lockCustomer } from '../accounts/lock';
import { customerViewFor, ORDER_PARTS, type OrderWithParts } from '../orders/customer-view';
import { attemptCharge, giveUpCharge, UNRESOLVED } from '../payments/charges';
import type { PaymentContext } from '../payments/methods';

const MAX_OPEN_LISTED = 20;

type GroupKey = { userId: string } & ({ id: string } | { idempotencyKey: string });

export async function toGroup(
  context: PaymentContext,
  group: GroupRow & { orders: OrderWithParts[] },
): Promise<CheckoutGroup> {
  const { id, userId, paymentRef, totalMinor, paymentState, paymentMethodId, actionUrl } = group;
  // Ids are made in the cart's order.
  const rows = group.orders.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  return {
    id,
    userId: userId ?? '',
    orderIds: rows.map((order) => order.id),
    paymentRef,
    totalMinor,
    paymentState,
    paymentMethodId,
    actionUrl,
    failure: group.failure,
    reversal: group.reversal,
    untold: group.untold,
    orders: rows.map(await customerViewFor(context, rows)),
  };
}

async function findGroup({ db }: PaymentContext, where: GroupKey) {
  const group = await db.read.checkoutGroup.findFirst({ where });
  if (!group) throw notFound('checkout');
  return group;
}

async function withOrders(context: PaymentContext, group: GroupRow) {
  // An unresolved group shows no orders, even if it has been paid since it was read.
  const orders = group.drafts
    ? []
    : await context.db.read.order.findMany({ where: { groupId: group.id }, include: ORDER_PARTS });
  return toGroup(context, { ...group, orders });
}

export const readCheckout = async (context: PaymentContext, key: GroupKey) =>
  withOrders(context, await findGroup(context, key));

/** A customer who is back from the gateway's page should not have to wait for the sweep. */
export async function getCheckout(context: PaymentContext, key: GroupKey) {
  const group = await findGroup(context, key);
  if (!group.actionUrl) return withOrders(context, group);
  await attemptCharge(context, group);
  return readCheckout(context, key);
}

/** Pending payments and unacknowledged outcomes, from any device: the latest ones, oldest first. */
export async function listOpenCheckouts(context: PaymentContext, userId: string) {
  const groups = await context.db.read.checkoutGroup.findMany({
    where: { userId, OR: [UNRESOLVED, { reversal: 'pending' }, { untold: true }] },
    orderBy: { createdAt: 'desc' },
    take: MAX_OPEN_LISTED,
  });
  const items = await Promise.all(groups.toReversed().map((group) => withOrders(context, group)));
  return { items, nextCursor: null };
}

/** If the state has changed since the customer saw it, the outcome stays unacknowledged. */
export async function acknowledgeCheckout(
  context: PaymentContext,
  key: GroupKey,
  reversal: GroupRow['reversal'],
) {
  await context.db.write((tx) =>
    tx.checkoutGroup.updateMany({
      where: { ...key, reversal, drafts: null },
      data: { untold: false },
    }),
  );
  return readCheckout(context, key);
}

export async function cancelCheckout(context: PaymentContext, userId: string, id: string) {
  await findGroup(context, { userId, id });
  if (!(await giveUpCharge(context, id, 'cancelled'))) {
    throw conflict('not_cancellable', 'This payment is no longer waiting to be confirmed.');
  }
  return readCheckout(context, { userId, id });
}

/** Stores a failed group under an unused key, so that a request in flight can place nothing. */
export async function withdrawCheckout(context: PaymentContext, userId: string, sentKey: string) {
  const key = { userId, idempotencyKey: sentKey };
  const unused = { paymentMethodId: '', paymentRef: '', totalMinor: 0, returnUrl: '' };
  await context.db.write(async (tx) => {
    await lockCustomer(tx, userId);
    await tx.checkoutGroup.upsert({
      where: { userId_idempotencyKey: key },
      create: {
        ...key,
        ...unused,
        id: newId(),
        paymentState: 'failed',
        failure: 'cancelled',
        createdAt: context.clock(),
      },
      update: {},
    });
  });
  // The customer may have confirmed on the gateway's page after all.
  const { id } = await getCheckout(context, key);
  await giveUpCharge(context, id, 'cancelled');
  return readCheckout(context, key);
}
