import { HANDOVER } from '@home-delivery/core';
import { afterEach, expect, test } from 'vitest';
import { newId } from '../../src/lib/ids';
import {
  addShop,
  addShopper,
  advance,
  at,
  basket,
  outcomeOf,
  report,
  shopForFile,
} from '../support/orders';
import { readAllTables } from '../support/tables';
import { checkLedger } from './support/ledger';
import { LONG_WAIT, seededRandom, sized, times } from './support/run';

const { server, gateway } = shopForFile();
const { below } = seededRandom();

afterEach(async () => {
  gateway.recover();
  server.passMinutes(1);
  await server.sweep();
  await checkLedger(server.context.db, gateway.ledger);
});

/** Starts the calls within a few milliseconds of each other, in any order. */
const race = (...calls: (() => Promise<unknown>)[]) =>
  Promise.all(
    calls.map((call) => outcomeOf(new Promise((go) => setTimeout(go, below(6))).then(call))),
  );

/** A test that runs many times over, each time for a new customer. */
const raceTest = (name: string, round: (maya, cart) => Promise<void>) =>
  test(name, async () => {
    const cart = [basket(await addShop(server)), basket(await addShop(server))];
    for (let count = 0; count < sized(3, 30); count += 1)
      await round(await addShopper(server), cart);
  });

const chargesTo = ({ id }) => gateway.ledger.charges().filter(({ customer }) => customer === id);
const ordersOf = async ({ api }) => (await api.listOrders()).items;

test.each(['test-ok', HANDOVER])(
  'one checkout by %s, sent 50 times at once, is made once',
  async (paymentMethodId) => {
    const cart = [basket(await addShop(server))];
    for (let count = 0; count < sized(1, 5); count += 1) {
      const [maya, key] = [await addShopper(server), newId()];
      const groups = await Promise.all(times(50, () => maya.pay(cart, { paymentMethodId }, key)));
      expect(new Set(groups.map(({ id }) => id)).size).toBe(1);
      expect(await ordersOf(maya)).toHaveLength(1);
    }
  },
);

raceTest('a double tap pays once', async (maya, cart) => {
  const key = newId();
  const tap = () => maya.pay(cart, {}, key);
  expect(await race(tap, tap)).toEqual(['ok', 'ok']);
  expect(chargesTo(maya)).toHaveLength(1);
});

raceTest('a relaunch in the middle of paying finds the same payment', async (maya, cart) => {
  const headers = { 'idempotency-key': 'k'.repeat(255) };
  const body = { addressId: maya.address.id, paymentMethodId: 'test-ok', stores: cart };
  const [app, callsBefore] = [new AbortController(), gateway.calls.length];
  gateway.misbehave('slow', { times: 1, delayMs: 60 });
  const lost = maya.api.checkout({ headers, body }, { signal: app.signal }).catch(() => null);
  await expect.poll(() => gateway.calls.length, LONG_WAIT).toBe(callsBefore + 2);
  app.abort();
  await lost;

  const found = await maya.api.findCheckout({ params: { key: headers['idempotency-key'] } });
  await expect
    .poll(() => maya.api.checkout({ headers, body }), LONG_WAIT)
    .toMatchObject({ id: found.id, paymentState: 'paid' });
  expect(chargesTo(maya)).toHaveLength(1);
});

raceTest('two tabs with the same cart open one charge between them', async (maya, cart) => {
  const tab = () => maya.pay(cart, { paymentMethodId: 'test-confirm' });
  expect((await race(tab, tab)).sort()).toEqual(['ok', 'payment_pending']);
  expect(chargesTo(maya)).toHaveLength(1);
  gateway.ledger.decide(chargesTo(maya)[0].ref, 'paid');
});

raceTest('giving up as the charge goes through leaves orders or a void', async (maya, cart) => {
  const group = await maya.pay(cart, { paymentMethodId: 'test-confirm' });
  gateway.ledger.decide(group.paymentRef, 'paid');
  const [givingUp] = await race(
    () => maya.api.cancelCheckout(at(group)),
    () => maya.rereadGroup(group),
  );
  expect(await ordersOf(maya)).toHaveLength(givingUp === 'ok' ? 0 : 2);
});

raceTest('of a cancel and an accept, exactly one wins', async (maya, cart) => {
  const order = await maya.order(cart[0]);
  const outcomes = await race(
    () => maya.api.cancelOrder(at(order)),
    () => report(server.storeSystem, order, 'accepted'),
  );
  const { status } = await maya.reread(order);
  expect(outcomes).toEqual(
    status === 'cancelled' ? ['ok', 'invalid_transition'] : ['not_cancellable', 'ok'],
  );
});

raceTest('two refunds and a shortage never pass the charge', async (maya, cart) => {
  const order = await maya.order(cart[0]);
  await advance(server, order, 'accepted');
  const refund = (ref) => () =>
    server.storeSystem.putRefund({
      params: { id: order.id, ref },
      body: { amountMinor: 700, reason: 'Sorry' },
    });
  const body = { lines: [{ lineId: order.lines[0].id, suppliedQty: 0 }] };
  await race(
    refund('a'),
    refund('b'),
    () => server.storeSystem.reportShortages({ ...at(order), body }),
    server.sweep,
  );
  const { refundedMinor, refundOwedMinor } = await maya.reread(order);
  expect(refundedMinor + refundOwedMinor).toBe(order.totalMinor);
});

raceTest('two reviews at once count once', async (maya, cart) => {
  const order = await maya.order(cart[0]);
  await advance(server, order);
  const ratings = async () => (await maya.api.getStore(at(order.store))).ratingCount;
  const before = await ratings();
  const review = () => maya.api.addReview({ ...at(order), body: { stars: 4 } });
  expect((await race(review, review)).sort()).toEqual(['already_reviewed', 'ok']);
  expect(await ratings()).toBe(before + 1);
});

raceTest('of a deletion and a checkout, exactly one wins', async (maya, cart) => {
  const [deletion, checkout] = await race(
    () => maya.api.deleteMe(),
    () => maya.pay(cart),
  );
  if (deletion === 'ok') {
    // The address can be the first thing that the checkout misses.
    expect(checkout).toBeOneOf(['unauthorized', 'not_found']);
    expect(chargesTo(maya)).toEqual([]);
    expect(JSON.stringify(await readAllTables(server.context.db))).not.toContain(maya.id);
  } else {
    expect([deletion, checkout]).toEqual(['account_busy', 'ok']);
  }
});

raceTest('writes that race a deletion leave nothing of the account', async (maya) => {
  const outcomes = await race(
    () => maya.api.deleteMe(),
    () => maya.api.addAddress({ body: maya.address }),
    () => maya.api.recordSearch({ body: { query: 'ibuprofen' } }),
    () => maya.api.updateMe({ body: { name: 'Maya' } }),
  );
  expect(outcomes.filter((outcome) => outcome !== 'ok' && outcome !== 'unauthorized')).toEqual([]);
  expect(JSON.stringify(await readAllTables(server.context.db))).not.toContain(maya.id);
});
