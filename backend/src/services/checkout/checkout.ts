import { type CheckoutBody, HANDOVER, type Quote } from '@home-delivery/core';
import type { Context } from '../../context';
import type { CheckoutGroup } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import { isOutage } from '../../lib/database/faults';
import { againstRule, conflict } from '../../lib/errors';
import { newId, sha256 } from '../../lib/ids';
import { later } from '../../lib/time';
import { lockCustomer } from '../accounts/lock';
import { photoIdsIn, placeOrders } from '../orders/place';
import { pursueCharge, UNRESOLVED } from '../payments/charges';
import { leaseFrom } from '../payments/lease';
import { redrawingTakenCodes } from '../pickup/codes';
import { hasRoom } from '../pickup/slots';
import { assertPhotosExist, keepPhotosUntil, UNUSED_PHOTO_MS } from '../prescriptions/photos';
import type { Cart } from './cart';
import { draftOrders } from './drafts';
import { readCheckout, toGroup } from './groups';
import { assertNoProblems } from './problems';
import { appraise, linesIn } from './quote';

/** The group that was made under this key, if any. Refuses a second charge beside an open one. */
async function findEarlier(
  tx: Transaction,
  { userId, idempotencyKey, requestHash }: CheckoutGroup,
) {
  const groups = await tx.checkoutGroup.findMany({
    where: {
      OR: [
        { userId, idempotencyKey },
        { userId, ...UNRESOLVED },
      ],
    },
    select: { id: true, idempotencyKey: true, requestHash: true },
  });
  const same = groups.find((group) => group.idempotencyKey === idempotencyKey);
  if (same && same.requestHash !== requestHash) {
    throw againstRule('idempotency_key_reused', 'That key was used for a different checkout.');
  }
  if (!same && groups[0]) {
    const detail = 'Your last payment is still being confirmed.';
    throw conflict('payment_pending', detail, { groupId: groups[0].id });
  }
  return same;
}

function assertPricesAsSeen(cart: Cart, { totalMinor, prices }: Quote, expected = totalMinor) {
  const anyChanged = linesIn(cart).some((line) => line.priceMinor !== line.seenPriceMinor);
  if (anyChanged || expected !== totalMinor)
    throw conflict('prices_changed', 'Prices updated', { prices });
}

/** Counts each limited slot again, this time against the checkouts that are racing for it. */
async function holdSlots(tx: Transaction, groupId: string, { baskets }: Cart) {
  // In one order for everyone, so that two carts can't each wait for the other's store.
  const byStore = baskets.toSorted((a, b) => (a.storeId < b.storeId ? -1 : 1));
  for (const { store, storeId, pickupAt: at } of byStore) {
    if (!at) continue;
    await tx.lock(`slots:${storeId}`);
    if (!(await hasRoom(tx, store, at))) assertNoProblems([{ code: 'slot_unavailable', storeId }]);
    await tx.slotHold.create({ data: { groupId, storeId, at } });
  }
}

/** The card may be charged by the time that the database fails, so that is no plain refusal. */
async function charge(context: Context, userId: string, group: CheckoutGroup) {
  try {
    const placed = await pursueCharge(context, group);
    return await (placed
      ? toGroup(context, placed)
      : readCheckout(context, { userId, id: group.id }));
  } catch (err) {
    if (!isOutage(err)) throw err;
    context.log.error({ err }, "could not record a charge's outcome");
    return toGroup(context, { ...group, orders: [] });
  }
}

/**
 * Writes a pending group under its key, calls the gateway outside any transaction, and then
 * writes the result. Whatever interrupts that, the sweep finishes from the pending group.
 */
export async function checkOut(
  context: Context,
  userId: string,
  body: CheckoutBody,
  { key, returnUrl }: { key: string; returnUrl: string },
) {
  const { cart, quote } = await appraise(context, userId, body);
  const drafts = draftOrders(cart, quote);
  const isCharged = body.paymentMethodId !== HANDOVER;
  const [id, now] = [newId(), context.clock()];
  const group: CheckoutGroup = {
    id,
    userId,
    idempotencyKey: key,
    requestHash: sha256(JSON.stringify(body)),
    paymentMethodId: body.paymentMethodId,
    paymentRef: `charge-${id}`,
    paymentState: 'pending',
    totalMinor: quote.totalMinor,
    returnUrl,
    actionUrl: null,
    drafts: isCharged ? JSON.stringify(drafts) : null,
    gatewayDueAt: isCharged ? leaseFrom(now) : null,
    failure: null,
    reversal: null,
    untold: false,
    createdAt: now,
  };

  const { earlier, orders } = await redrawingTakenCodes(() =>
    context.db.write(async (tx) => {
      await lockCustomer(tx, userId);
      const earlier = await findEarlier(tx, group);
      if (earlier) return { earlier };
      assertPricesAsSeen(cart, quote, body.expectedTotalMinor);
      assertNoProblems(quote.problems);
      await assertPhotosExist(tx, photoIdsIn(drafts));

      await tx.checkoutGroup.create({ data: group, select: { id: true } });
      await holdSlots(tx, id, cart);
      if (!isCharged) return { orders: await placeOrders(context, tx, group, drafts) };
      await keepPhotosUntil(tx, photoIdsIn(drafts), later(now, UNUSED_PHOTO_MS));
      return {};
    }),
  );
  if (earlier) return readCheckout(context, { userId, id: earlier.id });
  return orders ? toGroup(context, { ...group, orders }) : charge(context, userId, group);
}
