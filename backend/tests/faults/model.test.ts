import { FULFILMENTS, HANDOVER, IF_MISSING, isOpenStatus } from '@home-delivery/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addShop,
  addShopper,
  AGENT,
  at,
  basket,
  outcomeOf,
  report,
  shopForFile,
} from '../support/orders';
import { checkLedger } from './support/ledger';
import { JOBS, model, nextStatus, owedMinor, PRICES, QTY } from './support/model';
import { showFigures, sized } from './support/run';

const { server, gateway } = shopForFile({ STORE_ANSWER_MINUTES: '30' });
const seen = new Set<string>();
let stepCount = 0;

async function same(what: string, call: Promise<unknown>, expected: string) {
  expect(await outcomeOf(call), what).toBe(expected);
  seen.add(`${what}: ${expected}`);
}

const partner = (by) => (by === 'store' ? server.storeSystem : server.deliverySystem);

const reportAs = (by, order, status) =>
  same(
    status,
    report(partner(by), order, {
      status,
      pickupCode: order.pickupCode ?? undefined,
    }),
    model.report(order, by, status),
  );

/** What can be done to an order, each checked against the model's answer. */
const ACTIONS = {
  cancel: ({ api }, order) => same('cancel', api.cancelOrder(at(order)), model.cancel(order)),
  review: ({ api }, order) =>
    same('review', api.addReview({ ...at(order), body: { stars: 5 } }), model.review(order)),
  arrive: ({ api }, order) =>
    same(
      'arrive',
      api.announceArrival({ ...at(order), body: { state: 'here' } }),
      model.arrive(order),
    ),
  assignAgent: (_, order) =>
    same(
      'agent',
      server.deliverySystem.assignAgent({ ...at(order), body: AGENT }),
      model.assignAgent(order),
    ),
  message: (_, order) =>
    same(
      'message',
      server.deliverySystem.sendAgentMessage({ ...at(order), body: { text: 'Hi' } }),
      model.message(order),
    ),
  shortage(_, order, { supply: { suppliedQty, instead } }) {
    const product = order.shop.products.find(({ name }) => name === instead);
    const replacement = product && { productId: product.id, qty: QTY - suppliedQty };
    const body = { lines: [{ lineId: order.lineId, suppliedQty, replacement }] };
    return same(
      instead ? 'replacement' : 'shortage',
      server.storeSystem.reportShortages({ ...at(order), body }),
      model.shortage(order, { suppliedQty, instead }),
    );
  },
  refund: (_, order, { ref, amountMinor }) =>
    same(
      'refund',
      server.storeSystem.putRefund({
        params: { id: order.id, ref },
        body: { amountMinor, reason: 'Sorry' },
      }),
      model.refund(order, ref, amountMinor),
    ),
  failHandover: (_, order, { by }) =>
    same(
      'failed handover',
      partner(by).reportFailedHandover({ ...at(order), body: { reason: 'Nobody came' } }),
      model.failHandover(order, by),
    ),
  anyReport: (_, order, { by, status }) => reportAs(by, order, status),
  nextReport(_, order) {
    const status = nextStatus(order);
    return reportAs(JOBS.store.includes(status) ? 'store' : 'delivery', order, status);
  },
  /** Single steps seldom get as far as the door or the counter. */
  async reachHandover(customer, order, { fails }) {
    await ACTIONS.assignAgent(customer, order);
    for (let count = order.steps.length; count < 4; count += 1)
      await ACTIONS.nextReport(customer, order);
    const by = order.isTakeaway ? 'store' : 'delivery';
    await (fails
      ? ACTIONS.failHandover(customer, order, { by })
      : ACTIONS.nextReport(customer, order));
  },
};

function takePlaced(world, { id: groupId, orders, paymentMethodId }) {
  for (const { id, fulfilment, totalMinor, pickupCode, storeId, etaAt, lines } of orders) {
    const kind = { isTakeaway: fulfilment === 'takeaway', byCard: paymentMethodId !== HANDOVER };
    world.orders.push({
      ...{ id, groupId, totalMinor, pickupCode, ...kind, steps: ['placed'] },
      ...{ lineId: lines[0].id, ifMissing: lines[0].ifMissing, promisedAt: Date.parse(etaAt) },
      ...{ supply: { suppliedQty: QTY, instead: null }, refs: {}, givenMinor: 0 },
      shop: world.shops.find((shop) => shop.id === storeId),
    });
  }
}

function refusalFor({ pending, orders }, paymentMethodId) {
  if (pending) return 'payment_pending';
  const unpaid = orders.filter((order) => !order.byCard && isOpenStatus(order.steps.at(-1)));
  const isAtLimit = new Set(unpaid.map(({ groupId }) => groupId)).size >= 3;
  return paymentMethodId === HANDOVER && isAtLimit ? 'method_unavailable' : null;
}

async function pay(world, { fulfilments, paymentMethodId, isReplyLost, ifMissing }) {
  const cart = fulfilments.map((fulfilment, index) => {
    const shop = world.shops[index];
    return basket(shop, { fulfilment, lines: [{ ...basket(shop).lines[0], qty: QTY, ifMissing }] });
  });
  if (isReplyLost) gateway.misbehave('drop-reply');
  const paying = world.maya.pay(cart, { paymentMethodId });
  const refusal = refusalFor(world, paymentMethodId);
  await same('pay', paying, refusal ?? 'ok');
  gateway.recover();
  if (refusal) return;

  const group = await paying;
  if (isReplyLost && paymentMethodId !== HANDOVER) world.pending = group;
  const isPlaced = !world.pending && paymentMethodId !== 'test-declined';
  expect(group.orders).toHaveLength(isPlaced ? cart.length : 0);
  takePlaced(world, group);
}

async function giveUp(world) {
  if (world.pending) await same('give up', world.maya.api.cancelCheckout(at(world.pending)), 'ok');
  world.pending = null;
}

/** Long enough for a payment to settle, or for it and every unanswered order to lapse. Two long waits make an order overdue. */
async function wait(world, { isLong }) {
  server.passMinutes(isLong ? 110 : 0.2);
  await server.sweep();
  if (isLong) world.orders.forEach(model.cancel);
  for (const order of world.orders) model.giveUpIfOverdue(order, server.context.clock().getTime());
  if (!world.pending) return;
  const group = await world.maya.rereadGroup(world.pending);
  expect(group.paymentState).toBe(
    group.paymentMethodId === 'test-ok' && !isLong ? 'paid' : 'failed',
  );
  takePlaced(world, group);
  world.pending = null;
}

function act(world, { action, which, ...details }) {
  const order = world.orders.at(-1 - (which % world.orders.length));
  return order && ACTIONS[action](world.maya, order, details);
}

const STEPS = { pay, giveUp, wait, act };
const stepOf = (kind, weight, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const actOn = (weight, action) =>
  stepOf('act', weight, {
    action,
    which: fc.nat(1),
    by: fc.constantFrom('store', 'delivery'),
    status: fc.constantFrom(...JOBS.store, ...JOBS.delivery),
    supply: fc.record({
      suppliedQty: fc.nat(QTY - 1),
      instead: fc.constantFrom(null, null, 'cheap', 'dear'),
    }),
    fails: fc.boolean(),
    ref: fc.constantFrom('a', 'b', 'c'),
    amountMinor: fc.constantFrom(1, 499, 2500),
  });
const anyStep = fc.oneof(
  stepOf('pay', 4, {
    fulfilments: fc.array(fc.constantFrom(...FULFILMENTS), { minLength: 1, maxLength: 2 }),
    paymentMethodId: fc.constantFrom('test-ok', 'test-ok', 'test-declined', HANDOVER),
    isReplyLost: fc.constantFrom(false, false, true),
    ifMissing: fc.constantFrom(...IF_MISSING, 'replace'),
  }),
  stepOf('giveUp', 1),
  stepOf('wait', 2, { isLong: fc.boolean() }),
  actOn(16, fc.constantFrom(...Object.keys(ACTIONS))),
  actOn(12, fc.constant('nextReport')),
  actOn(7, fc.constant('shortage')),
  actOn(3, fc.constantFrom('assignAgent', 'reachHandover')),
);

test('random steps by a customer, a store and an agent end as the model says', async () => {
  const products = Object.entries(PRICES).map(([name, priceMinor]) => ({ name, priceMinor }));
  const shops = [await addShop(server, { products }), await addShop(server, { products })];
  const story = fc.array(anyStep, { maxLength: 80, size: 'max' });

  const property = fc.asyncProperty(story, async (steps) => {
    const world = { shops, maya: await addShopper(server), orders: [], pending: null };
    for (const step of steps) await STEPS[step.kind](world, step);
    await wait(world, { isLong: true });
    stepCount += steps.length;

    for (const order of world.orders) {
      const { timeline, refundedMinor, review } = await world.maya.reread(order);
      expect(timeline.map(({ status }) => status)).toEqual(order.steps);
      expect([refundedMinor, Boolean(review)]).toEqual([
        owedMinor(order),
        Boolean(order.isReviewed),
      ]);
    }
  });
  await fc.assert(property, { numRuns: sized(12, 100) });

  // A payment that lapsed in the last wait is voided by the sweep after it.
  await server.sweep();
  await checkLedger(server.context.db, gateway.ledger);
  // The stories got far enough to mean something.
  expect([...seen]).toEqual(
    expect.arrayContaining(
      [
        'delivered',
        'collected',
        'cancel',
        'shortage',
        'replacement',
        'refund',
        'failed handover',
      ].map((what) => `${what}: ok`),
    ),
  );
  showFigures({ stepCount, kindsOfOutcome: seen.size });
});
