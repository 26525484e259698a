import { randomInt } from 'node:crypto';
import { PICKUP_CODE_ALPHABET, PICKUP_CODE_LENGTH, readPickupCode } from '@home-delivery/core';
import type { Order } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import { isDuplicate } from '../../lib/database/error-codes';
import { Refusal, unprocessable } from '../../lib/errors';
import { later, MINUTE, SECOND } from '../../lib/time';

const MAX_WRONG_CODES = 5;
const LOCK_MS = 5 * MINUTE;

export const newPickupCode = () =>
  Array.from({ length: PICKUP_CODE_LENGTH }, () =>
    PICKUP_CODE_ALPHABET.charAt(randomInt(PICKUP_CODE_ALPHABET.length)),
  ).join('');

/** The database refuses a code that the store has had before. That is rare, so just draw again. */
export const retryOnDuplicateCode = <Result>(placeOrders: () => Promise<Result>) =>
  placeOrders().catch((error: unknown) => {
    if (!isDuplicate(error)) throw error;
    return placeOrders();
  });

/** Counts a wrong code against a locked order. Returns the refusal, or null for the right code. */
export async function checkPickupCode(tx: Transaction, order: Order, entered: string, now: Date) {
  const lockedMs = (order.codeLockedUntil?.getTime() ?? 0) - now.getTime();
  if (lockedMs > 0) {
    return new Refusal(429, 'pickup_locked', 'Too many wrong codes. Try again in a few minutes.', {
      retryAfterSeconds: Math.ceil(lockedMs / SECOND),
    });
  }
  if (readPickupCode(entered, order.id) === order.pickupCode) return null;

  const wrongCodes = order.wrongCodes + 1;
  await tx.order.updateMany({
    where: { id: order.id },
    data:
      wrongCodes < MAX_WRONG_CODES
        ? { wrongCodes }
        : { wrongCodes: 0, codeLockedUntil: later(now, LOCK_MS) },
  });
  return unprocessable('wrong_pickup_code', "That is not this order's pickup code.");
}
