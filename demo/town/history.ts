import type { Context } from '@home-delivery/backend/context';
import { Refusal } from '@home-delivery/backend/lib/errors';
import { newId } from '@home-delivery/backend/lib/ids';
import { DAY, HOUR, later, MINUTE } from '@home-delivery/backend/lib/time';
import { lookUpProducts } from '@home-delivery/backend/services/catalog/lookup';
import { checkOut } from '@home-delivery/backend/services/checkout/checkout';
import { markNotificationsRead } from '@home-delivery/backend/services/notifications/notifications';
import { moveOrder } from '@home-delivery/backend/services/orders/moves';
import { lockOrder } from '@home-delivery/backend/services/orders/order-row';
import { assignAgent } from '@home-delivery/backend/services/orders/partner-orders';
import { addReview } from '@home-delivery/backend/services/reviews/reviews';
import {
  type Actor,
  type Address,
  checkoutBodySchema,
  HANDOVER,
  mayEverSet,
  type OrderStatus,
  statusPath,
} from '@home-delivery/core';
import { usualChoices } from './options';
import { PAST_ORDERS, type PastOrder } from './past-orders';
import { randomFor } from './random';
import { productIdOf, storeIdOf, type Town } from './stores';

const MINUTES_PER_STEP = 7;

async function placeOrder(context: Context, town: Town, home: Address, past: PastOrder) {
  const storeId = storeIdOf(town, past.store);
  const ids = past.items.map((name) => productIdOf(storeId, name));
  const { products } = await lookUpProducts(context, ids);
  const lines = products
    .filter((product) => product.inStock)
    .map(({ id, priceMinor, options }) => ({
      productId: id,
      choices: usualChoices({ options }),
      priceMinor,
      qty: ids.filter((other) => other === id).length,
    }));
  if (lines.length === 0) return undefined;

  const body = checkoutBodySchema.parse({
    addressId: home.id,
    paymentMethodId: HANDOVER,
    ageConfirmed: true,
    tip: { percent: 10 },
    stores: [{ storeId, fulfilment: past.fulfilment ?? 'standard', lines }],
  });
  const { orders } = await checkOut(context, home.userId, body, { key: newId(), returnUrl: '' });
  return orders[0];
}

async function replayOrder(present: Context, town: Town, home: Address, past: PastOrder) {
  let time = later(present.clock(), -past.daysAgo * DAY - randomFor(past.daysAgo) * 3 * HOUR);
  const context = { ...present, clock: () => time };
  const order = await placeOrder(context, town, home, past);
  if (!order) return;

  const { id } = order;
  function move(to: OrderStatus, by: Actor) {
    time = later(time, MINUTES_PER_STEP * MINUTE);
    return context.db.write(async (tx) =>
      moveOrder(context, tx, await lockOrder(tx, { id }), { to, by }),
    );
  }
  if (past.cancelled) return move('cancelled', 'customer');

  if (order.address) await assignAgent(context, id, { agentId: 'sam', name: 'Sam' });
  for (const to of statusPath(order.fulfilment).slice(1)) {
    await move(to, mayEverSet('store', to) ? 'store' : 'delivery');
  }
  if (past.review) await addReview(context, home.userId, id, past.review);
}

/** Takes each past order through the real services, with the clock turned back. */
export async function writeHistory(context: Context, town: Town, home: Address) {
  // These orders were paid on handover, whatever the region allows today.
  const then: Context = { ...context, settings: { ...context.settings, PAY_ON_HANDOVER: 'all' } };

  for (const past of PAST_ORDERS) {
    await replayOrder(then, town, home, past).catch((error: unknown) => {
      // Someone may have closed that store since, which only makes the history shorter.
      if (!(error instanceof Refusal)) throw error;
    });
  }
  await markNotificationsRead(context, home.userId);
}
