import type { CheckoutGroup } from '@home-delivery/core';
import type { Context } from '../../context';
import type { CheckoutGroup as GroupRow } from '../../generated/sqlite/client';
import { conflict, notFound } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { lockCustomer } from '../accounts/lock';
import { ORDER_PARTS, type OrderWithParts, viewFor } from '../orders/customer-view';
import { giveUpCharge, pursueCharge, UNRESOLVED } from '../payments/charges';

const MAX_OPEN_LISTED = 20;

type GroupKey = { userId: string } & ({ id: string } | { idempotencyKey: string });

export async function toGroup(
  context: Context,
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
    orders: rows.map(await viewFor(context, rows)),
  };
}

async function findGroup({ db }: Context, where: GroupKey) {
  const group = await db.read.checkoutGroup.findFirst({ where });
  if (!group) throw notFound('checkout');
  return group;
}

async function withOrders(context: Context, group: GroupRow) {
  // An unresolved group shows no orders, even if it has been paid since it was read.
  const orders = group.drafts
    ? []
    : await context.db.read.order.findMany({ where: { groupId: group.id }, include: ORDER_PARTS });
  return toGroup(context, { ...group, orders });
}

export const readCheckout = async (context: Context, key: GroupKey) =>
  withOrders(context, await findGroup(context, key));

/** A customer who is back from the gateway's page should not have to wait for the sweep. */
export async function getCheckout(context: Context, key: GroupKey) {
  const group = await findGroup(context, key);
  if (!group.actionUrl) return withOrders(context, group);
  await pursueCharge(context, group);
  return readCheckout(context, key);
}

/** What a device must follow or tell, whichever device paid. The newest, oldest first. */
export async function listOpenCheckouts(context: Context, userId: string) {
  const groups = await context.db.read.checkoutGroup.findMany({
    where: { userId, OR: [UNRESOLVED, { reversal: 'pending' }, { untold: true }] },
    orderBy: { createdAt: 'desc' },
    take: MAX_OPEN_LISTED,
  });
  const items = await Promise.all(groups.toReversed().map((group) => withOrders(context, group)));
  return { items, nextCursor: null };
}

/** A group that has moved on since the customer saw it stays untold. */
export async function acknowledgeCheckout(
  context: Context,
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

export async function cancelCheckout(context: Context, userId: string, id: string) {
  await findGroup(context, { userId, id });
  if (!(await giveUpCharge(context, id, 'cancelled'))) {
    throw conflict('not_cancellable', 'This payment is no longer waiting to be confirmed.');
  }
  return readCheckout(context, { userId, id });
}

/** A failed group takes an unused key, so that a request still on its way can place nothing. */
export async function withdrawCheckout(context: Context, userId: string, idempotencyKey: string) {
  const key = { userId, idempotencyKey };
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
