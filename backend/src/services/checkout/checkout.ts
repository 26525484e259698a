import { type CheckoutBody, HANDOVER, isSameDestination, type Quote } from '@home-delivery/core';
import type { CheckoutGroup } from '../../generated/sqlite/client';
import type { Reader, Transaction } from '../../lib/database/database';
import { isOutage } from '../../lib/database/error-codes';
import { conflict, overloaded, unprocessable } from '../../lib/errors';
import { newId, sha256 } from '../../lib/ids';
import { later, SECOND } from '../../lib/time';
import { lockCustomer } from '../accounts/lock';
import { photoIdsIn, placeOrders } from '../orders/place';
import { attemptCharge, UNRESOLVED } from '../payments/charges';
import { leaseFrom } from '../payments/lease';
import { hasRoomForHandover, type PaymentContext } from '../payments/methods';
import { retryOnDuplicateCode } from '../pickup/codes';
import { hasRoom } from '../pickup/slots';
import { assertPhotosExist, keepPhotosUntil, UNUSED_PHOTO_MS } from '../prescriptions/photos';
import type { SearchContext } from '../search/history';
import type { Cart } from './cart';
import { draftOrders } from './drafts';
import { readCheckout, toGroup } from './groups';
import { assertNoProblems } from './problems';
import { evaluateCart, linesIn } from './quote';

type Attempt = Pick<CheckoutGroup, 'requestHash'> & { userId: string; idempotencyKey: string };

/** A checkout goes ahead only if its client will wait at least this much longer. */
const TIME_TO_PAY_MS = 4 * SECOND;
/** Of that, this much is kept for recording the gateway's answer and sending the reply. */
const TIME_TO_REPLY_MS = SECOND;

interface Sending {
  key: string;
  returnUrl: string;
  timeLeftMs?: () => number;
}

/** The group that was made under this key, if any. */
async function findEarlier(read: Reader, { requestHash, ...key }: Attempt) {
  const earlier = await read.checkoutGroup.findUnique({
    where: { userId_idempotencyKey: key },
    select: { id: true, requestHash: true },
  });
  if (earlier && earlier.requestHash !== requestHash) {
    throw unprocessable('idempotency_key_reused', 'That key was used for a different checkout.');
  }
  return earlier;
}

async function assertNoOpenCharge(tx: Transaction, userId: string) {
  const open = await tx.checkoutGroup.findFirst({
    where: { userId, ...UNRESOLVED },
    select: { id: true },
  });
  const detail = 'Your last payment is still being confirmed.';
  if (open) throw conflict('payment_pending', detail, { groupId: open.id });
}

function assertAddressAsSeen({ address }: Cart, { expectedAddress }: CheckoutBody) {
  if (address && expectedAddress && !isSameDestination(address, expectedAddress))
    throw conflict(
      'address_changed',
      'That address has just been edited. Check it, and pay again.',
    );
}

function assertPricesAsSeen(cart: Cart, { totalMinor, prices }: Quote, expected = totalMinor) {
  const anyChanged = linesIn(cart).some((line) => line.priceMinor !== line.seenPriceMinor);
  if (anyChanged || expected !== totalMinor)
    throw conflict('prices_changed', 'Prices updated', { prices });
}

/** Counts each limited slot again, this time against the checkouts that are racing for it. */
async function holdSlots(tx: Transaction, groupId: string, { baskets }: Cart) {
  // Locks are taken in a fixed order, so that two checkouts can't deadlock.
  const byStore = baskets.toSorted((a, b) => (a.storeId < b.storeId ? -1 : 1));
  for (const { store, storeId, pickupAt: at } of byStore) {
    if (!at) continue;
    await tx.lock(`slots:${storeId}`);
    if (!(await hasRoom(tx, store, at))) assertNoProblems([{ code: 'slot_unavailable', storeId }]);
    await tx.slotHold.create({ data: { groupId, storeId, at } });
  }
}

/** If the database fails here the card may already be charged, so the answer is `pending`. */
async function charge(
  context: PaymentContext,
  userId: string,
  group: CheckoutGroup,
  timeLeftMs: number,
) {
  // A client that has gone meanwhile is no reason to leave the outcome unknown.
  const withinMs = Math.max(timeLeftMs, TIME_TO_PAY_MS) - TIME_TO_REPLY_MS;
  try {
    const placed = await attemptCharge(context, group, { isNew: true, withinMs });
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
  context: PaymentContext & SearchContext,
  userId: string,
  body: CheckoutBody,
  { key, returnUrl, timeLeftMs = () => Infinity }: Sending,
) {
  const attempt = { userId, idempotencyKey: key, requestHash: sha256(JSON.stringify(body)) };
  // Before the cart is read, since its address or store may have been deleted after it was paid.
  const known = await findEarlier(context.db.read, attempt);
  if (known) return readCheckout(context, { userId, id: known.id });

  const { cart, quote } = await evaluateCart(context, userId, body);
  const drafts = draftOrders(cart, quote, context.searchIndex.index);
  const isCharged = body.paymentMethodId !== HANDOVER;
  const [id, now] = [newId(), context.clock()];
  const group: CheckoutGroup = {
    id,
    ...attempt,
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
    untold: body.willAcknowledge ?? false,
    createdAt: now,
  };

  const { earlier, orders } = await retryOnDuplicateCode(() =>
    context.db.write(async (tx) => {
      await lockCustomer(tx, userId);
      const earlier = await findEarlier(tx, attempt);
      if (earlier) return { earlier };
      await assertNoOpenCharge(tx, userId);
      assertAddressAsSeen(cart, body);
      assertPricesAsSeen(cart, quote, body.expectedTotalMinor);
      assertNoProblems(quote.problems);
      // Counted again, this time against the checkouts that are racing for the last place.
      if (!isCharged && !(await hasRoomForHandover(tx, userId, now))) {
        assertNoProblems([{ code: 'method_unavailable' }]);
      }
      await assertPhotosExist(tx, photoIdsIn(drafts));
      if (timeLeftMs() < TIME_TO_PAY_MS) throw overloaded();

      await tx.checkoutGroup.create({ data: group, select: { id: true } });
      await holdSlots(tx, id, cart);
      if (!isCharged) return { orders: await placeOrders(context, tx, group, drafts) };
      await keepPhotosUntil(tx, photoIdsIn(drafts), later(now, UNUSED_PHOTO_MS));
      return {};
    }),
  );
  if (earlier) return readCheckout(context, { userId, id: earlier.id });
  return orders
    ? toGroup(context, { ...group, orders })
    : charge(context, userId, group, timeLeftMs());
}
