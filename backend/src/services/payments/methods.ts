import {
  allowsHandover,
  type CheckoutBody,
  HANDOVER,
  MAX_OPEN_HANDOVERS,
  type PaymentMethod,
} from '@home-delivery/core';
import type { LRUCache } from 'lru-cache';
import type { Gateway } from '../../clients/gateway';
import type { Reader } from '../../lib/database/database';
import { unavailable } from '../../lib/errors';
import type { Settings } from '../../lib/settings';
import { activeAt } from '../orders/order-row';
import type { OrderContext } from '../orders/positions';

export interface PaymentContext extends OrderContext {
  gateway: Gateway | null;
  /** What the gateway last offered each customer. */
  paymentMethods: LRUCache<string, PaymentMethod[]>;
}

const HANDOVER_METHODS: Record<Settings['PAY_ON_HANDOVER'], PaymentMethod[]> = {
  all: [{ id: HANDOVER, label: 'Pay on handover' }],
  takeaway: [{ id: HANDOVER, label: 'Pay at the counter' }],
  off: [],
};

/** The gateway's methods for this customer, or null if it does not answer. */
async function askForMethods({ gateway, paymentMethods }: PaymentContext, userId: string) {
  if (!gateway) return [];
  const offered = (await gateway.methods(userId))?.filter(({ id }) => id !== HANDOVER);
  if (offered) paymentMethods.set(userId, offered);
  return offered ?? null;
}

export async function listPaymentMethods(context: PaymentContext, userId: string) {
  const cards = (await askForMethods(context, userId)) ?? context.paymentMethods.get(userId);
  const handover = HANDOVER_METHODS[context.settings.PAY_ON_HANDOVER];
  if (!cards && handover.length === 0) throw unavailable();
  return { items: [...(cards ?? []), ...handover], nextCursor: null, cardsUnavailable: !cards };
}

/** Paying on handover costs nothing up front, so one account could otherwise flood the stores. */
export async function hasRoomForHandover(read: Reader, userId: string, now: Date) {
  const open = await read.order.findMany({
    where: { userId, paymentMethodId: HANDOVER, ...activeAt(now) },
    select: { groupId: true },
  });
  return new Set(open.map(({ groupId }) => groupId)).size < MAX_OPEN_HANDOVERS;
}

export async function isMethodAvailable(
  context: PaymentContext,
  userId: string,
  body: CheckoutBody,
) {
  if (body.paymentMethodId === HANDOVER) {
    const isAllowed = allowsHandover(context.settings.PAY_ON_HANDOVER, body.stores);
    return isAllowed && hasRoomForHandover(context.db.read, userId, context.clock());
  }
  const isChosen = ({ id }: PaymentMethod) => id === body.paymentMethodId;
  if (context.paymentMethods.get(userId)?.some(isChosen)) return true;
  // If the gateway doesn't answer now, its answer to the charge decides.
  return (await askForMethods(context, userId))?.some(isChosen) ?? true;
}
