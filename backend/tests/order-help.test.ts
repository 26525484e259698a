import { readAllPages } from '@home-delivery/core';
import { expect, test } from 'vitest';
import {
  addShop,
  addShopper,
  advance,
  at,
  basket,
  outcomeOf,
  shopForFile,
  takeaway,
} from './support/orders';

const { server } = shopForFile();
const DAY_MINUTES = 24 * 60;

async function deliveredOrder() {
  const store = await addShop(server, { products: [{ name: 'Eggs' }, { name: 'Flour' }] });
  const maya = await addShopper(server);
  const lines = store.products.map(({ id, priceMinor }) => ({ productId: id, priceMinor, qty: 1 }));
  const order = await maya.order(basket(store, { lines }));
  server.setTime(new Date());
  await advance(server, order);
  const report = (body) => outcomeOf(maya.api.reportProblem({ ...at(order), body }));
  return { maya, order, report };
}

async function problemEvents(partner, order) {
  const { items } = await partner.listEvents({ query: { limit: 100 } });
  return items.filter(({ type, orderId }) => type === 'order:problem' && orderId === order.id);
}

test('a problem reaches the store once, however often it is sent, and never the agent', async () => {
  const { maya, order, report } = await deliveredOrder();
  const lineIds = order.lines.map(({ id }) => id);
  const problem = { kind: 'damaged', lineIds, text: 'The bag burst' };

  const reordered = { ...problem, lineIds: [...lineIds.toReversed(), lineIds[0]] };
  expect(await Promise.all([report(problem), report(reordered)])).toEqual(['ok', 'ok']);

  expect((await maya.reread(order)).problems).toMatchObject([problem]);
  expect((await server.storeSystem.getPartnerOrder(at(order))).problems).toMatchObject([problem]);
  expect(await problemEvents(server.storeSystem, order)).toHaveLength(1);
  expect(await server.deliverySystem.getPartnerOrder(at(order))).not.toHaveProperty('problems');
  expect(await problemEvents(server.deliverySystem, order)).toEqual([]);
});

test("another order's line is refused, and so is an eleventh report", async () => {
  const [{ maya, order, report }, other] = [await deliveredOrder(), await deliveredOrder()];

  expect(await report({ kind: 'wrong', lineIds: [other.order.lines[0].id] })).toBe('invalid');
  expect((await maya.reread(order)).problems).toEqual([]);

  for (let count = 1; count <= 10; count++) await report({ kind: 'other', text: `Try ${count}` });
  expect(await report({ kind: 'late' })).toBe('too_many_problems');
  expect((await maya.reread(order)).problems).toHaveLength(10);
});

test('a problem can be reported for 7 days, and the store can read it for 7 more', async () => {
  const { order, report } = await deliveredOrder();
  const problem = { kind: 'missing', text: 'No eggs' };
  const storeReads = async () =>
    (await server.storeSystem.getPartnerOrder(at(order))).problems[0].text;

  server.passMinutes(7 * DAY_MINUTES);
  expect(await report(problem)).toBe('ok');
  server.passMinutes(1);
  expect(await report({ kind: 'late' })).toBe('reporting_closed');
  expect(await report(problem)).toBe('ok');
  expect(await storeReads()).toBe('No eggs');

  server.passMinutes(7 * DAY_MINUTES);
  expect(await storeReads()).toBe('');
});

test("a customer's own orders are found by store, item or number, a page at a time", async () => {
  const cafe = await addShop(server, { name: 'Café Östra', products: [{ name: 'Crème brûlée' }] });
  const farm = await addShop(server, { name: "Joe's Farm", products: [{ name: 'Goat cheese' }] });
  const [maya, other] = [await addShopper(server), await addShopper(server)];
  const [first, cheese, last] = [
    await maya.order(takeaway(cafe)),
    await maya.order(takeaway(farm)),
    await maya.order(takeaway(cafe)),
  ];
  const foreign = await other.order(takeaway(cafe));
  async function found(q: string) {
    const orders = await readAllPages((page) =>
      maya.api.listOrders({ query: { ...page, q, limit: 1 } }),
    );
    return orders.map(({ id }) => id).toSorted();
  }

  for (const q of ['cafe', 'ÖSTRA', 'creme bru', ' brulee  cafe '])
    expect(await found(q), q).toEqual([first.id, last.id].toSorted());
  for (const q of ['joes', 'cheeses', cheese.number, `#${cheese.number}`, `Order ${cheese.number}`])
    expect(await found(q), q).toEqual([cheese.id]);
  for (const q of ['oat', 'cafe cheese', '%', foreign.number])
    expect(await found(q), q).toEqual([]);
});
