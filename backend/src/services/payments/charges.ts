import {
  HANDOVER,
  idsOf,
  isDelivery,
  type PaymentFailure,
  priceChoices,
  takesOrderNow,
} from '@home-delivery/core';
import type { CheckoutGroup, Prisma } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { later, MINUTE } from '../../lib/time';
import { optionsOf } from '../catalog/replies';
import type { EventWriter } from '../events/append';
import { openingOf } from '../hours/timetable';
import { assertNotHeld, NOT_HELD } from '../orders/holds';
import { choicesOf } from '../orders/lines';
import { type OrderDraft, placeOrders } from '../orders/place';
import { retryOnDuplicateCode } from '../pickup/codes';
import { ASK_AGAIN_MS, backOff, leaseFrom } from './lease';
import type { PaymentContext } from './methods';

const GIVE_UP_AFTER_MS = 10 * MINUTE;

/** Groups whose charge has no outcome yet. Every outcome's update requires this, so only one wins. */
export const UNRESOLVED = {
  paymentState: 'pending',
  paymentMethodId: { not: HANDOVER },
} satisfies Prisma.CheckoutGroupWhereInput;

const RESOLVED = { drafts: null, actionUrl: null, gatewayDueAt: null };

/** Places a charge's orders. Returns null if it had an outcome already. */
export async function markPaid(
  writer: EventWriter,
  tx: Transaction,
  group: CheckoutGroup,
  drafts: OrderDraft[],
) {
  const data = { ...RESOLVED, paymentState: 'paid' } as const;
  const won = await tx.checkoutGroup.updateMany({ where: { id: group.id, ...UNRESOLVED }, data });
  if (won.count === 0) return null;
  return { ...group, ...data, orders: await placeOrders(writer, tx, group, drafts) };
}

const recordPaid = (context: PaymentContext, group: CheckoutGroup, drafts: OrderDraft[]) =>
  retryOnDuplicateCode(() => context.db.write((tx) => markPaid(context, tx, group, drafts)));

/**
 * Returns false if the charge had an outcome already. Every failed charge is voided, even a declined
 * one, since some banks approve a payment after they have refused it.
 */
export async function markFailed(
  { clock }: Dependencies,
  tx: Transaction,
  id: string,
  outcome: Pick<CheckoutGroup, 'failure' | 'reversal'>,
) {
  const won = await tx.checkoutGroup.updateMany({
    where: { id, ...UNRESOLVED },
    data: { ...RESOLVED, ...outcome, paymentState: 'failed', gatewayDueAt: clock() },
  });
  if (won.count === 0) return false;
  await assertNotHeld(tx, id);
  await tx.slotHold.deleteMany({ where: { groupId: id } });
  return true;
}

export async function markVoided(tx: Transaction, id: string) {
  await tx.checkoutGroup.updateMany({ where: { id }, data: RESOLVED });
  await tx.checkoutGroup.updateMany({
    where: { id, reversal: 'pending' },
    data: { reversal: 'done', untold: true },
  });
}

/** Fails an unresolved charge, for which the gateway may have taken the money, or may yet. */
export const giveUpCharge = (deps: Dependencies, id: string, failure: PaymentFailure) =>
  deps.db.write((tx) => markFailed(deps, tx, id, { failure, reversal: 'pending' }));

/** Why these orders can no longer be placed, if something has changed since checkout. */
async function findObstacle({ db, clock, settings }: Dependencies, drafts: OrderDraft[]) {
  const wanted = drafts.flatMap(({ storeId, lines }) =>
    lines.map((line) => ({ ...line, storeId })),
  );
  const [stores, products] = await Promise.all([
    db.read.store.findMany({ where: { id: { in: drafts.map(({ storeId }) => storeId) } } }),
    db.read.product.findMany({
      where: { id: { in: wanted.map(({ productId }) => productId) }, inStock: true },
      select: { id: true, storeId: true, priceMinor: true, options: true },
    }),
  ]);
  const takesOrder = (draft: OrderDraft) =>
    stores.some(
      (store) =>
        store.id === draft.storeId &&
        takesOrderNow({ ...store, ...openingOf(store, settings.region, clock()) }, draft) &&
        (isDelivery(draft.fulfilment) || store.offersTakeaway),
    );
  if (!drafts.every(takesOrder)) return 'store_unavailable';
  const offers = new Map(products.map((row) => [row.id, { ...row, options: optionsOf(row) }]));
  const isInStock = wanted.every((line) => {
    const offer = offers.get(line.productId);
    return offer?.storeId === line.storeId && !priceChoices(offer, idsOf(choicesOf(line))).problem;
  });
  return isInStock ? null : 'out_of_stock';
}

/**
 * Asks the gateway about an unresolved charge, and records what it says. Returns the group with
 * its orders if this call placed them, which spares the usual checkout from reading them back.
 * `isNew` says that checkout has only just checked the stores and their stock.
 */
export async function attemptCharge(
  context: PaymentContext,
  group: CheckoutGroup,
  { isNew = false, withinMs = Infinity } = {},
) {
  const { db, clock, settings, gateway } = context;
  const { id, userId, totalMinor } = group;
  if (!group.drafts || !userId) return null;
  const drafts = JSON.parse(group.drafts) as OrderDraft[];
  if (totalMinor === 0) return recordPaid(context, group, drafts);
  if (clock() >= later(group.createdAt, GIVE_UP_AFTER_MS)) {
    await giveUpCharge(context, id, 'timed_out');
    return null;
  }

  const charge = {
    customer: userId,
    methodId: group.paymentMethodId,
    amountMinor: totalMinor,
    currency: settings.region.currency,
    returnUrl: group.returnUrl,
  };
  const answer = await gateway?.charge(group.paymentRef, charge, withinMs);
  if (answer?.state === 'paid') {
    const obstacle = isNew ? null : await findObstacle(context, drafts);
    if (!obstacle) return recordPaid(context, group, drafts);
    await giveUpCharge(context, id, obstacle);
    return null;
  }
  if (answer?.state === 'failed') {
    const failure = answer.reason ?? (group.actionUrl ? 'cancelled' : 'declined');
    await db.write((tx) => markFailed(context, tx, id, { failure, reversal: null }));
    return null;
  }

  const data = {
    // The outcome comes later, so it is listed until a device acknowledges it.
    untold: true,
    gatewayDueAt: later(clock(), ASK_AGAIN_MS),
    ...(answer?.state === 'action_required' && { actionUrl: answer.url }),
    ...(answer?.state === 'processing' && {
      actionUrl: null,
      gatewayDueAt: backOff(clock(), group.createdAt, MINUTE),
    }),
  };
  await db.write((tx) => tx.checkoutGroup.updateMany({ where: { id, ...UNRESOLVED }, data }));
  return null;
}

export const findDueCharges = ({ db, clock }: Dependencies, take: number) =>
  db.read.checkoutGroup.findMany({
    where: { gatewayDueAt: { lte: clock() }, ...NOT_HELD },
    orderBy: { gatewayDueAt: 'asc' },
    take,
  });

/** Finishes what a checkout left open at the gateway: the charge itself, or its void. */
export async function finishCharge(context: PaymentContext, group: CheckoutGroup) {
  const { db, clock, gateway } = context;
  const { id, paymentState } = group;
  const claimed = await db.write((tx) =>
    tx.checkoutGroup.updateMany({
      where: { id, paymentState, gatewayDueAt: { lte: clock() }, ...NOT_HELD },
      data: { gatewayDueAt: leaseFrom(clock()) },
    }),
  );
  if (claimed.count === 0) return;

  if (paymentState === 'pending') await attemptCharge(context, group);
  else if (await gateway?.void(group.paymentRef)) {
    await db.write((tx) => markVoided(tx, id));
  }
}
