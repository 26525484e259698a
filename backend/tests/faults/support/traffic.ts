import { setTimeout as sleep } from 'node:timers/promises';
import {
  type Api,
  ApiError,
  FULFILMENTS,
  HANDOVER,
  IF_MISSING,
  isHandedOver,
  statusPath,
} from '@home-delivery/core';
import type { Ledger } from '@home-delivery/demo/stand-ins/gateway/ledger';
import { expect } from 'vitest';
import type { Database } from '../../../src/lib/database/database';
import { newId } from '../../../src/lib/ids';
import { storeInput } from '../../support/catalog';
import { addressAt, AGENT, at, basket, report } from '../../support/orders';
import { addCustomer, type TestServer } from '../../support/server';
import { type Acknowledged, checkLedger } from './ledger';
import { LONG_WAIT, seededRandom, times } from './run';

/** A server in this process or in another. */
type Reachable = Pick<TestServer, 'apiWith' | 'storeSystem' | 'deliverySystem'>;

const METHODS = ['test-ok', 'test-ok', 'test-ok', 'test-declined', HANDOVER];
const SHOPPERS = 24;

async function openShop({ storeSystem }: Reachable, priceMinor: number) {
  const milk = { id: newId(), name: 'Milk', section: 'Dairy', priceMinor, currency: 'USD' };
  const shop = { id: newId(), products: [milk, { ...milk, id: newId(), priceMinor: 900 }] };
  await storeSystem.putStore({ ...at(shop), body: storeInput() });
  await storeSystem.putProducts({ ...at(shop), body: { items: shop.products } });
  return shop;
}

/** Customers, stores and agents who act at random, and remember all that they were promised. */
export async function openTraffic(db: Database, ledger: Ledger, first: Reachable) {
  const { below, pick } = seededRandom();
  const acknowledged: Acknowledged[] = [];
  const outcomes: Record<string, number> = {};
  const pickupCodes = new Map<string, string>();
  /** How many charges the gateway had when a store first saw each card order. */
  const chargesAtSight = new Map<string, number>();
  const shops = await Promise.all([333, 1005, 2499].map((price) => openShop(first, price)));
  const shoppers = [];
  for (let count = 0; count < SHOPPERS; count += 1) {
    const { token } = await addCustomer(db);
    const address = await first.apiWith(token).addAddress({ body: addressAt(1) });
    shoppers.push({ token, addressId: address.id, unanswered: null });
  }
  const tookStep = ({ id, status }) => acknowledged.push(['OrderEvent', { orderId: id, status }]);

  const newCheckout = ({ addressId }) => ({
    headers: { 'idempotency-key': newId() },
    body: {
      addressId,
      paymentMethodId: pick(METHODS),
      tip: { percent: pick([0, 5, 15]) },
      stores: shops.slice(below(3)).map((shop) => {
        const lines = [{ ...basket(shop).lines[0], qty: 2, ifMissing: pick(IF_MISSING) }];
        return basket(shop, { fulfilment: pick(FULFILMENTS), lines });
      }),
    },
  });

  /** Like the app, sends the same key and body again until there is an answer. */
  async function checkOut(api: Api, shopper) {
    const checkout = (shopper.unanswered ??= newCheckout(shopper));
    const group = await api.checkout(checkout).catch(async (error) => {
      if (error.code === 'payment_pending' && below(3) === 0) {
        const { id } = await api.cancelCheckout(at({ id: error.problem.groupId }));
        acknowledged.push(['CheckoutGroup', { id, paymentState: 'failed' }]);
      }
      throw error;
    });
    shopper.unanswered = null;
    const idempotencyKey = checkout.headers['idempotency-key'];
    acknowledged.push(['CheckoutGroup', { id: group.id, idempotencyKey }]);
    group.orders.forEach(tookStep);
    for (const { id, pickupCode } of group.orders) if (pickupCode) pickupCodes.set(id, pickupCode);
    if (group.orders.length > 0 && below(3) === 0) {
      tookStep(await api.cancelOrder(at(pick(group.orders))));
    }
  }

  /** Returns false if that has cancelled the order. */
  async function runShort(storeSystem: Api, { id, storeId, lines: [line] }) {
    const instead = shops.find((shop) => shop.id === storeId).products[1];
    const replacement = line.ifMissing === 'replace' ? { productId: instead.id, qty: 1 } : null;
    // Fixed for each order, since two callers may have picked the same one.
    const suppliedQty = parseInt(id.at(-1), 16) % 2;
    const body = { lines: [{ lineId: line.id, suppliedQty, replacement }] };
    const { status } = await storeSystem.reportShortages({ ...at({ id }), body });
    acknowledged.push(['OrderLine', { id: line.id, suppliedQty }]);
    return status !== 'cancelled';
  }

  async function refund(storeSystem: Api, { id }) {
    const body = { amountMinor: pick([1, 99, 700]), reason: newId() };
    await storeSystem.putRefund({ params: { id, ref: newId() }, body });
    acknowledged.push(['Refund', { orderId: id, ...body }]);
  }

  async function fulfil({ storeSystem, deliverySystem }: Reachable) {
    const { items } = await storeSystem.listPartnerOrders({
      query: { status: 'placed', limit: 3 },
    });
    if (items.length === 0) return sleep(20);
    const order = pick(items);
    const { id, fulfilment, collectMinor } = order;
    if (collectMinor === 0 && !chargesAtSight.has(id))
      chargesAtSight.set(id, ledger.charges().length);

    for (const status of below(5) === 0 ? ['cancelled'] : statusPath(fulfilment).slice(1)) {
      const byAgent = status === 'picked_up_by_agent' || status === 'delivered';
      if (status === 'picked_up_by_agent') {
        await deliverySystem.assignAgent({ ...at({ id }), body: AGENT });
        const text = 'On my way';
        const message = await deliverySystem.sendAgentMessage({ ...at({ id }), body: { text } });
        acknowledged.push(['Message', { id: message.id, text }]);
      }
      const partner = byAgent ? deliverySystem : storeSystem;
      if (isHandedOver(status) && below(5) === 0) {
        const body = { reason: 'Nobody came' };
        return tookStep(await partner.reportFailedHandover({ ...at({ id }), body }));
      }
      await report(partner, { id }, { status, pickupCode: pickupCodes.get(id) });
      tookStep({ id, status });
      if (below(10) === 0) await refund(storeSystem, order);
      if (status === 'accepted' && below(3) === 0 && !(await runShort(storeSystem, order))) return;
    }
  }

  async function review(api: Api) {
    const { items } = await api.listOrders({ query: { tab: 'past', limit: 3 } });
    const order = items.find(({ status, review }) => status !== 'cancelled' && !review);
    if (!order) return;
    const { id } = await api.addReview({ ...at(order), body: { stars: 1 + below(5) } });
    acknowledged.push(['Review', { id }]);
  }

  const shop = (server: Reachable) => {
    const shopper = pick(shoppers);
    const api = server.apiWith(shopper.token);
    return below(6) === 0 ? review(api) : checkOut(api, shopper);
  };

  async function attempt(action: Promise<unknown>) {
    const outcome = await action.then(
      () => 'ok',
      (error) => (error instanceof ApiError ? error.code : Promise.reject(error)),
    );
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1;
    if (outcome !== 'ok') await sleep(10);
  }

  return {
    /** How many actions ended in each way: `ok`, or a refusal's code. */
    outcomes,
    acknowledged,

    /** Keeps eight callers busy on these servers for as long as `event` takes. */
    async during<Result>(servers: Reachable[], event: () => Promise<Result>) {
      let isOver = false;
      const callers = times(8, async (index) => {
        while (!isOver) await attempt((index % 2 ? shop : fulfil)(pick(servers)));
      });
      try {
        return await event();
      } finally {
        isOver = true;
        await Promise.all(callers);
      }
    },

    /** Resolves once the servers have acknowledged this many more writes. */
    async untilWritten(count: number) {
      const goal = acknowledged.length + count;
      await expect.poll(() => acknowledged.length, LONG_WAIT).toBeGreaterThanOrEqual(goal);
    },

    async checkLedger(books = db) {
      await checkLedger(books, ledger, acknowledged);
      const turnOf = new Map(ledger.charges().map(({ ref }, index) => [ref, index]));
      const orders = await books.read.order.findMany({ include: { group: true } });
      const seenUnpaid = orders.filter(
        ({ id, group }) => turnOf.get(group.paymentRef) >= chargesAtSight.get(id),
      );
      expect({ faults: outcomes.internal ?? 0, seenUnpaid }).toEqual({ faults: 0, seenUnpaid: [] });
    },
  };
}
