import {
  allowsHandover,
  type CheckoutBody,
  HANDOVER,
  type PaymentMethod,
} from '@home-delivery/core';
import type { Context } from '../../context';
import { unavailable } from '../../lib/errors';

const HANDOVER_METHODS: Record<Context['settings']['PAY_ON_HANDOVER'], PaymentMethod[]> = {
  all: [{ id: HANDOVER, label: 'Pay on handover' }],
  takeaway: [{ id: HANDOVER, label: 'Pay at the counter' }],
  off: [],
};

/** The gateway's methods for this customer, or null if it does not answer. */
async function askForMethods({ ordering: { gateway, methods } }: Context, userId: string) {
  if (!gateway) return [];
  const offered = (await gateway.methods(userId))?.filter(({ id }) => id !== HANDOVER);
  if (offered) methods.set(userId, offered);
  return offered ?? null;
}

export async function listPaymentMethods(context: Context, userId: string) {
  const cards = (await askForMethods(context, userId)) ?? context.ordering.methods.get(userId);
  const handover = HANDOVER_METHODS[context.settings.PAY_ON_HANDOVER];
  if (!cards && handover.length === 0) throw unavailable();
  return { items: [...(cards ?? []), ...handover], nextCursor: null };
}

export async function isMethodAvailable(context: Context, userId: string, body: CheckoutBody) {
  if (body.paymentMethodId === HANDOVER) {
    return allowsHandover(context.settings.PAY_ON_HANDOVER, body.stores);
  }
  const isChosen = ({ id }: PaymentMethod) => id === body.paymentMethodId;
  if (context.ordering.methods.get(userId)?.some(isChosen)) return true;
  // If the gateway is silent now, its answer to the charge decides.
  return (await askForMethods(context, userId))?.some(isChosen) ?? true;
}
