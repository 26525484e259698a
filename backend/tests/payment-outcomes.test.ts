import { answerGatewayPage } from '@home-delivery/demo/tests/support/gateway';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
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

const { server, gateway } = shopForFile();

const chargeOf = ({ paymentRef }) => gateway.ledger.charges().find(({ ref }) => ref === paymentRef);
const callsAbout = ({ id }) => gateway.calls.filter(({ url }) => url.includes(id)).length;

async function sweepAfter(seconds: number) {
  server.passMinutes(seconds / 60);
  await server.sweep();
}

async function setUp() {
  const [store, maya] = [await addShop(server), await addShopper(server)];
  return {
    store,
    maya,
    payBy: (paymentMethodId, given = {}) =>
      maya.pay([basket(store)], { paymentMethodId, ...given }),
    listOpen: async () => (await maya.api.listOpenCheckouts()).items,
    acknowledge: (group, reversal = null) =>
      maya.api.acknowledgeCheckout({ ...at(group), body: { reversal } }),
  };
}

describe('an outcome', () => {
  test('that comes later is listed until it is acknowledged, and not before it exists', async () => {
    const { payBy, listOpen, acknowledge } = await setUp();
    gateway.misbehave('drop-reply', { times: 1 });
    const group = await payBy('test-ok');
    await acknowledge(group);
    expect(await listOpen()).toMatchObject([{ id: group.id, paymentState: 'pending' }]);

    await sweepAfter(60);
    expect(await listOpen()).toMatchObject([{ untold: true, orders: [{ status: 'placed' }] }]);
    await acknowledge(group);
    expect(await listOpen()).toEqual([]);
  });

  test('that is in the reply is listed only for a client that will acknowledge it', async () => {
    const { payBy, listOpen } = await setUp();
    await payBy('test-ok');
    const { id } = await payBy('handover', { willAcknowledge: true });
    expect(await listOpen()).toMatchObject([{ id }]);
  });

  test('says that money may be out until the void is confirmed, and is then untold again', async () => {
    const { maya, payBy, listOpen, acknowledge } = await setUp();
    gateway.misbehave('drop-reply');
    const group = await payBy('test-ok');
    gateway.misbehave('down');
    await maya.api.cancelCheckout(at(group));
    await acknowledge(group, 'pending');
    await sweepAfter(60);
    expect(await listOpen()).toMatchObject([
      { failure: 'cancelled', reversal: 'pending', untold: false },
    ]);

    gateway.recover();
    await sweepAfter(60);
    await acknowledge(group, 'pending');
    expect(await listOpen()).toMatchObject([{ reversal: 'done', untold: true }]);
    await acknowledge(group, 'done');
    expect(await listOpen()).toEqual([]);
  });

  test('of a decline took nothing, and its charge is voided all the same', async () => {
    const { payBy, listOpen } = await setUp();
    const group = await payBy('test-declined');
    await server.sweep();

    expect(group).toMatchObject({ failure: 'declined', reversal: null });
    expect(chargeOf(group)?.state).toBe('void');
    expect(await listOpen()).toEqual([]);
  });

  test("of Cancel on the gateway's page is not a decline", async () => {
    const { maya, payBy } = await setUp();
    const group = await payBy('test-confirm');
    await answerGatewayPage(group.actionUrl!, 'cancel');
    expect(await maya.rereadGroup(group)).toMatchObject({ failure: 'cancelled', reversal: null });
  });

  test('is given again for its key after the address and the store are deleted', async () => {
    const { store, maya } = await setUp();
    const pay = () => maya.pay([basket(store)], {}, 'key');
    const { id } = await pay();
    await maya.api.deleteAddress(at(maya.address));
    await server.storeSystem.deleteStore(at(store));
    expect(await pay()).toMatchObject({ id, paymentState: 'paid' });
  });
});

test.each([
  ['the store is paused', 'store_unavailable', 'store', { paused: true }],
  ['the store stops its takeaway', 'store_unavailable', 'store', { offersTakeaway: false }],
  ['an item sells out', 'out_of_stock', 'product', { inStock: false }],
])("nothing is placed if %s behind the gateway's page", async (_, failure, table, data) => {
  const { store, maya } = await setUp();
  const group = await maya.pay([takeaway(store)], { paymentMethodId: 'test-confirm' });
  const { id } = table === 'store' ? store : store.products[0];
  await server.context.db.write((tx) => tx[table].update({ where: { id }, data }));
  await answerGatewayPage(group.actionUrl!, 'confirm');

  expect(await maya.rereadGroup(group)).toMatchObject({ failure, reversal: 'pending', orders: [] });
  await server.sweep();
  expect(chargeOf(group)?.state).toBe('void');
});

describe('a gateway that is slow to settle', () => {
  test('is asked about a charge less and less often', async () => {
    const { maya, payBy } = await setUp();
    const group = await payBy('test-slow');
    await sweepAfter(100);
    await sweepAfter(20);
    expect(callsAbout(group)).toBe(2);
    expect((await maya.rereadGroup(group)).paymentState).toBe('pending');

    await sweepAfter(40);
    expect((await maya.rereadGroup(group)).paymentState).toBe('paid');
  });

  async function cancelledOrder(paymentMethodId) {
    const { maya, payBy } = await setUp();
    const group = await payBy(paymentMethodId);
    await sweepAfter(60);
    await sweepAfter(60);
    const order = await maya.api.cancelOrder(at((await maya.rereadGroup(group)).orders[0]!));
    await server.sweep();
    await sweepAfter(600);
    return { order, reread: () => maya.rereadGroup(group) };
  }

  test('is asked about a refund less and less often', async () => {
    const { order, reread } = await cancelledOrder('test-slow');
    await sweepAfter(200);
    expect(callsAbout(order)).toBe(2);
    expect((await reread()).orders).toMatchObject([{ refundedMinor: 0, refundOwedMinor: 1290 }]);

    await sweepAfter(200);
    expect((await reread()).paymentState).toBe('refunded');
  });

  test('can fail a refund late, which stays owed and is reported once', async () => {
    const logged = vi.spyOn(server.context.log, 'error').mockImplementation(() => {});
    onTestFinished(() => logged.mockRestore());
    const { order, reread } = await cancelledOrder('test-no-refund');
    await sweepAfter(3600);
    await sweepAfter(3600);

    expect(callsAbout(order)).toBe(3);
    expect(logged.mock.calls).toMatchObject([
      [{ orderId: order.id, amountMinor: 1290 }, expect.stringContaining('refund failed')],
    ]);
    expect(await reread()).toMatchObject({
      paymentState: 'paid',
      orders: [{ refundedMinor: 0, refundOwedMinor: 1290, refundDelayed: true }],
    });
  });
});

test('cards are said to be unavailable when the gateway has never listed them', async () => {
  const { maya } = await setUp();
  gateway.misbehave('down', { methodsToo: true });
  expect(await maya.api.listPaymentMethods()).toMatchObject({
    items: [{ id: 'handover' }],
    cardsUnavailable: true,
  });
});

test('three checkouts can be open on handover, however many are sent at once', async () => {
  const { store, maya, payBy } = await setUp();
  const outcomes = await Promise.all([1, 2, 3, 4, 5].map(() => outcomeOf(payBy('handover'))));
  expect(outcomes.filter((outcome) => outcome !== 'method_unavailable')).toEqual([
    'ok',
    'ok',
    'ok',
  ]);
  expect((await maya.quote([basket(store)], { paymentMethodId: 'handover' })).problems).toEqual([
    { code: 'method_unavailable' },
  ]);

  await advance(server, (await maya.api.listOrders()).items[0]!);
  expect(await outcomeOf(payBy('handover'))).toBe('ok');
});
