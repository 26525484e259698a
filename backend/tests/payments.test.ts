import { sum } from '@home-delivery/core';
import { answerGatewayPage } from '@home-delivery/demo/tests/support/gateway';
import { describe, expect, onTestFinished, test } from 'vitest';
import { cancelAsOperator } from '../src/services/orders/moves';
import {
  addShop,
  addShopper,
  advance,
  at,
  basket,
  outcomeOf,
  report,
  shopForFile,
  takeaway,
} from './support/orders';
import { refusalOf, startTestServer } from './support/server';

const { server, gateway } = shopForFile();

const chargeOf = ({ paymentRef }) => gateway.ledger.charges().find(({ ref }) => ref === paymentRef);
const refundsOf = ({ paymentRef }) =>
  gateway.ledger
    .refunds()
    .filter(({ chargeRef }) => chargeRef === paymentRef)
    .map(({ amountMinor }) => amountMinor);

async function ordersSeenBy(store) {
  const { items } = await server.storeSystem.listPartnerOrders({ query: { limit: 100 } });
  return items.filter(({ storeId }) => storeId === store.id);
}

async function sweepAfter(minutes: number) {
  server.passMinutes(minutes);
  await server.sweep();
}

const setUp = async () => ({ store: await addShop(server), maya: await addShopper(server) });

test('a declined card fails the group, and no store hears of it', async () => {
  const { store, maya } = await setUp();
  const group = await maya.pay([basket(store)], { paymentMethodId: 'test-declined' });

  expect(group).toMatchObject({ paymentState: 'failed', orders: [], orderIds: [] });
  expect(await ordersSeenBy(store)).toEqual([]);
  expect((await maya.pay([basket(store)])).paymentState).toBe('paid');
});

describe('an unknown outcome', () => {
  test.each(['down', 'nonsense', 'drop-reply', 'late'] as const)(
    'stays pending while the gateway is %s, and settles by itself afterwards',
    async (fault) => {
      const { store, maya } = await setUp();
      gateway.misbehave(fault);
      const group = await maya.pay([basket(store)]);
      await sweepAfter(1);

      expect(await maya.rereadGroup(group)).toMatchObject({ paymentState: 'pending', orders: [] });
      expect(await ordersSeenBy(store)).toEqual([]);
      expect(await refusalOf(maya.pay([basket(store)]))).toMatchObject({
        status: 409,
        code: 'payment_pending',
        groupId: group.id,
      });

      gateway.recover();
      await gateway.deliverLateCalls();
      server.passMinutes(1);
      await Promise.all([server.sweep(), server.sweep()]);

      expect((await maya.rereadGroup(group)).paymentState).toBe('paid');
      expect(await ordersSeenBy(store)).toHaveLength(1);
    },
  );

  test('fails after 10 minutes, and what was taken is voided once the gateway is back', async () => {
    const { store, maya } = await setUp();
    gateway.misbehave('drop-reply');
    const group = await maya.pay([basket(store)]);
    gateway.misbehave('down');

    await sweepAfter(9);
    expect((await maya.rereadGroup(group)).paymentState).toBe('pending');
    await sweepAfter(1);
    await sweepAfter(1);
    expect((await maya.rereadGroup(group)).paymentState).toBe('failed');
    expect(chargeOf(group)?.state).toBe('paid');

    gateway.recover();
    await sweepAfter(1);
    expect(chargeOf(group)?.state).toBe('void');
  });

  test('can be given up once, after which a late charge takes nothing', async () => {
    const { store, maya } = await setUp();
    gateway.misbehave('late', { times: 1 });
    const group = await maya.pay([basket(store)]);

    expect((await maya.api.cancelCheckout(at(group))).paymentState).toBe('failed');
    await server.sweep();
    await gateway.deliverLateCalls();

    expect(chargeOf(group)?.state).toBe('void');
    expect(await outcomeOf(maya.api.cancelCheckout(at(group)))).toBe('not_cancellable');
    expect(await ordersSeenBy(store)).toEqual([]);
  });

  test('leaves the methods that were last offered on offer', async () => {
    const { maya } = await setUp();
    const offered = await maya.api.listPaymentMethods();
    gateway.misbehave('down', { methodsToo: true });

    expect(offered.items.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['test-ok', 'handover']),
    );
    expect(await maya.api.listPaymentMethods()).toEqual(offered);
  });
});

describe("the gateway's own page", () => {
  test('returns to the web build, where the checkout is paid at once', async () => {
    const { store, maya } = await setUp();
    const group = await maya.pay([basket(store)], { paymentMethodId: 'test-confirm' });
    expect(group).toMatchObject({ paymentState: 'pending', orders: [] });

    const returnUrl = await answerGatewayPage(group.actionUrl!, 'confirm');

    expect(returnUrl).toContain(`${server.origin}/payment/done`);
    expect(await maya.rereadGroup(group)).toMatchObject({
      paymentState: 'paid',
      actionUrl: null,
      orders: [{ status: 'placed' }],
    });
  });

  test('returns to the phone app, and cancelling there fails the payment', async () => {
    const { store, maya } = await setUp();
    const group = await maya.pay([basket(store)], {
      paymentMethodId: 'test-confirm',
      returnTo: 'app',
    });

    expect(await answerGatewayPage(group.actionUrl!, 'cancel')).toContain(
      'org.homedelivery.app://payment/done',
    );
    expect((await maya.rereadGroup(group)).paymentState).toBe('failed');
  });
});

describe('refunds', () => {
  test('cover only the rejected order, and add up to the charge once all are cancelled', async () => {
    const { store, maya } = await setUp();
    const other = await addShop(server, { products: [{ priceMinor: 333 }] });
    const group = await maya.pay([basket(store), basket(other)], { tip: { amountMinor: 101 } });
    const [first, second] = [group.orders[0]!, group.orders[1]!];

    await report(server.storeSystem, first, { status: 'cancelled', reason: 'Out of milk' });
    await server.sweep();
    expect(await maya.rereadGroup(group)).toMatchObject({
      paymentState: 'paid',
      orders: [
        { status: 'cancelled', cancelReason: 'Out of milk', refundedMinor: first.totalMinor },
        { status: 'placed', refundedMinor: 0 },
      ],
    });

    await maya.api.cancelOrder(at(second));
    await server.sweep();
    expect((await maya.rereadGroup(group)).paymentState).toBe('refunded');
    expect(sum(refundsOf(group))).toBe(group.totalMinor);
  });

  test('stay owed until the gateway confirms, and are sent by one sweep at a time', async () => {
    const { store, maya } = await setUp();
    const group = await maya.pay([basket(store)]);
    const order = await maya.api.cancelOrder(at(group.orders[0]!));
    gateway.misbehave('drop-reply');

    await Promise.all([server.sweep(), server.sweep(), server.sweep()]);
    expect(gateway.calls.filter(({ url }) => url.includes(order.id))).toHaveLength(1);
    expect(await maya.reread(order)).toMatchObject({ refundedMinor: 0, refundOwedMinor: 1290 });

    gateway.recover();
    await sweepAfter(1);
    expect(await maya.reread(order)).toMatchObject({ refundedMinor: 1290, refundOwedMinor: 0 });
    expect(refundsOf(group)).toEqual([1290]);
  });

  test('follow a cancel only when it beats the accept', async () => {
    const { store, maya } = await setUp();
    for (let round = 0; round < 6; round += 1) {
      const group = await maya.pay([basket(store)]);
      const order = group.orders[0]!;
      const cancel = () => outcomeOf(maya.api.cancelOrder(at(order)));
      const accept = () => outcomeOf(report(server.storeSystem, order, 'accepted'));

      const outcomes = await Promise.all(
        (round % 2 ? [cancel, accept] : [accept, cancel]).map((go) => go()),
      );
      await server.sweep();

      const { status, timeline } = await maya.reread(order);
      const loser = status === 'cancelled' ? 'invalid_transition' : 'not_cancellable';
      expect(outcomes.toSorted()).toEqual([loser, 'ok']);
      expect(timeline).toHaveLength(2);
      expect(refundsOf(group)).toEqual(status === 'cancelled' ? [1290] : []);
    }
  });

  test("follow a store's 15 minutes of silence", async () => {
    const { store, maya } = await setUp();
    const [ignored, answered] = [await maya.order(basket(store)), await maya.order(basket(store))];
    await report(server.storeSystem, answered, 'accepted');

    await sweepAfter(14);
    expect((await maya.reread(ignored)).status).toBe('placed');
    await sweepAfter(1);

    expect(await maya.reread(ignored)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'The store did not answer in time.',
      refundedMinor: 1290,
    });
    expect((await maya.reread(answered)).status).toBe('accepted');
  });

  test("follow the operator's cancel, which works at any open status", async () => {
    const { store, maya } = await setUp();
    const order = await maya.order(basket(store));
    await advance(server, order, 'picked_up_by_agent');
    expect(await outcomeOf(maya.api.cancelOrder(at(order)))).toBe('not_cancellable');

    await cancelAsOperator(server.context, order.id, 'The ID check failed');
    await server.sweep();

    expect(await maya.reread(order)).toMatchObject({
      cancelReason: 'The ID check failed',
      refundedMinor: 1290,
    });
    await expect(cancelAsOperator(server.context, order.id, 'Again')).rejects.toThrow(
      'is cancelled',
    );
  });
});

describe('paying on handover', () => {
  const handover = { paymentMethodId: 'handover' };

  test('sends the orders at once, and is paid when the last one ends', async () => {
    const { store, maya } = await setUp();
    const group = await maya.pay([takeaway(store), basket(await addShop(server))], handover);
    const [kept, dropped] = [group.orders[0]!, group.orders[1]!];
    expect((await server.storeSystem.getPartnerOrder(at(kept))).collectMinor).toBe(1000);
    expect(await outcomeOf(maya.api.cancelCheckout(at(group)))).toBe('not_cancellable');
    expect(await outcomeOf(maya.pay([basket(store)]))).toBe('ok');

    await advance(server, kept);
    expect((await maya.rereadGroup(group)).paymentState).toBe('pending');
    await maya.api.cancelOrder(at(dropped));

    expect((await maya.rereadGroup(group)).paymentState).toBe('paid');
    expect(chargeOf(group)).toBeUndefined();
  });

  test('fails when every order is cancelled, even at once, and refunds nothing', async () => {
    const { store, maya } = await setUp();
    const group = await maya.pay([basket(store), basket(await addShop(server))], handover);

    await Promise.all(group.orders.map((order) => maya.api.cancelOrder(at(order))));

    const unrefunded = { refundedMinor: 0, refundOwedMinor: 0 };
    expect(await maya.rereadGroup(group)).toMatchObject({
      paymentState: 'failed',
      orders: [unrefunded, unrefunded],
    });
  });

  test.each([
    { allowed: 'takeaway', hasGateway: false, offered: true },
    { allowed: 'off', hasGateway: true, offered: false },
  ])('follows PAY_ON_HANDOVER=$allowed', async ({ allowed, hasGateway, offered }) => {
    const settings = { PAY_ON_HANDOVER: allowed, ...(hasGateway && gateway.settings) };
    const strict = await startTestServer({ settings, place: server.place });
    onTestFinished(() => strict.stop());
    const [store, maya] = [await addShop(strict), await addShopper(strict)];
    const outcomeIf = (works) => (works ? 'ok' : 'method_unavailable');

    expect((await maya.api.listPaymentMethods()).items.some(({ id }) => id === 'handover')).toBe(
      offered,
    );
    expect(await outcomeOf(maya.pay([takeaway(store)], handover))).toBe(outcomeIf(offered));
    expect(await outcomeOf(maya.pay([basket(store)], handover))).toBe('method_unavailable');
    expect(await outcomeOf(maya.pay([basket(store)]))).toBe(outcomeIf(hasGateway));
  });
});
