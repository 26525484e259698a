import { HANDOVER } from '@home-delivery/core';
import type { Basics, Context } from '../../context';
import type { CheckoutGroup, Prisma } from '../../generated/sqlite/client';
import { later, MINUTE, SECOND } from '../../lib/time';
import { type OrderDraft, placeOrders } from '../orders/place';
import { redrawingTakenCodes } from '../pickup/codes';
import { leaseFrom } from './lease';

const GIVE_UP_AFTER_MS = 10 * MINUTE;
const ASK_AGAIN_MS = 3 * SECOND;

/** Groups whose charge has no outcome yet. Each outcome is written only over this, so one wins. */
export const UNRESOLVED = {
  paymentState: 'pending',
  paymentMethodId: { not: HANDOVER },
} satisfies Prisma.CheckoutGroupWhereInput;

const RESOLVED = { drafts: null, actionUrl: null, gatewayDueAt: null };

function recordPaid(context: Context, group: CheckoutGroup, drafts: OrderDraft[]) {
  const data = { ...RESOLVED, paymentState: 'paid' } as const;
  return redrawingTakenCodes(() =>
    context.db.write(async (tx) => {
      const won = await tx.checkoutGroup.updateMany({
        where: { id: group.id, ...UNRESOLVED },
        data,
      });
      if (won.count === 0) return null;
      return { ...group, ...data, orders: await placeOrders(context, tx, group, drafts) };
    }),
  );
}

/** Returns false if the charge had an outcome already. */
function recordFailed({ db }: Basics, id: string, voidDueAt: Date | null) {
  return db.write(async (tx) => {
    const won = await tx.checkoutGroup.updateMany({
      where: { id, ...UNRESOLVED },
      data: { ...RESOLVED, paymentState: 'failed', gatewayDueAt: voidDueAt },
    });
    if (won.count > 0) await tx.slotHold.deleteMany({ where: { groupId: id } });
    return won.count > 0;
  });
}

/** Fails an unresolved charge. The gateway may have taken the money, or may yet, so it is voided. */
export const giveUpCharge = (basics: Basics, id: string) =>
  recordFailed(basics, id, basics.clock());

/**
 * Asks the gateway about an unresolved charge, and records what it says. Returns the group with
 * its orders if this call placed them, which spares the usual checkout from reading them back.
 */
export async function pursueCharge(context: Context, group: CheckoutGroup) {
  const { db, clock, settings, ordering } = context;
  const { id, userId, totalMinor } = group;
  if (!group.drafts || !userId) return null;
  const drafts = JSON.parse(group.drafts) as OrderDraft[];
  if (totalMinor === 0) return recordPaid(context, group, drafts);
  if (clock() >= later(group.createdAt, GIVE_UP_AFTER_MS)) {
    await giveUpCharge(context, id);
    return null;
  }

  const answer = await ordering.gateway?.charge(group.paymentRef, {
    customer: userId,
    methodId: group.paymentMethodId,
    amountMinor: totalMinor,
    currency: settings.region.currency,
    returnUrl: group.returnUrl,
  });
  if (answer?.state === 'paid') return recordPaid(context, group, drafts);
  if (answer?.state === 'failed') {
    await recordFailed(context, id, null);
    return null;
  }

  const data = {
    gatewayDueAt: later(clock(), ASK_AGAIN_MS),
    ...(answer?.state === 'action_required' && { actionUrl: answer.url }),
  };
  await db.write((tx) => tx.checkoutGroup.updateMany({ where: { id, ...UNRESOLVED }, data }));
  return null;
}

export const findDueCharges = ({ db, clock }: Basics, take: number) =>
  db.read.checkoutGroup.findMany({
    where: { gatewayDueAt: { lte: clock() } },
    orderBy: { gatewayDueAt: 'asc' },
    take,
  });

/** Finishes what a checkout left open at the gateway: the charge itself, or its void. */
export async function finishCharge(context: Context, group: CheckoutGroup) {
  const { db, clock, ordering } = context;
  const { id, paymentState } = group;
  const claimed = await db.write((tx) =>
    tx.checkoutGroup.updateMany({
      where: { id, paymentState, gatewayDueAt: { lte: clock() } },
      data: { gatewayDueAt: leaseFrom(clock()) },
    }),
  );
  if (claimed.count === 0) return;

  if (paymentState === 'pending') await pursueCharge(context, group);
  else if (await ordering.gateway?.void(group.paymentRef)) {
    await db.write((tx) => tx.checkoutGroup.updateMany({ where: { id }, data: RESOLVED }));
  }
}
