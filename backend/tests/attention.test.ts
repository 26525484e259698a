import { describe, expect, test } from 'vitest';
import { listAttention } from '../src/services/operator/attention';
import { idOf, refundAsOperator, settleOrder } from '../src/services/operator/orders';
import { cancelAsOperator } from '../src/services/orders/moves';
import { markRestored } from '../src/services/restores/restored';
import {
  addShop,
  addShopper,
  advance,
  at,
  basket,
  report,
  shopForFile,
  takeaway,
} from './support/orders';

const { server, gateway } = shopForFile();

/** Long enough for a slow card's charge or refund to have its answer. */
async function letGatewayFinish() {
  for (let count = 0; count < 4; count += 1) {
    server.passMinutes(1);
    await server.sweep();
  }
}

async function orderAt(status, given = {}) {
  const maya = await addShopper(server);
  const group = await maya.pay([basket(await addShop(server))], given);
  if (group.orders.length === 0) await letGatewayFinish();
  const [order] = (await maya.rereadGroup(group)).orders;
  await advance(server, order, status);
  return { maya, order };
}

const concernsOf = async ({ number }) =>
  (await listAttention(server.context))
    .filter(({ order }) => order === number)
    .map(({ concern }) => concern);

const settle = ({ id }, as) =>
  settleOrder(server.context, id, as).then(
    () => 'ok',
    (error) => error.code,
  );
const refund = ({ id }, amountMinor) =>
  refundAsOperator(server.context, id, { amountMinor, reason: 'Sorry' });
const paidBack = ({ id }) => gateway.ledger.refunds().filter(({ ref }) => ref.includes(id));

async function sweepAt(time: string, minutesLater: number) {
  server.setTime(time);
  server.passMinutes(minutesLater);
  await server.sweep();
}

describe('no order is open for ever', () => {
  test('one that is not made is late, and three hours past its promise is refunded', async () => {
    const { maya, order } = await orderAt('accepted');
    await report(server.storeSystem, order, { status: 'preparing', readyInMinutes: 90 });
    const { etaAt } = await maya.reread(order);
    await sweepAt(etaAt, 29);
    expect(await concernsOf(order)).toEqual([]);
    await sweepAt(etaAt, 179);
    expect(await concernsOf(order)).toEqual(['late']);

    await sweepAt(etaAt, 180);
    expect(await maya.reread(order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'The store did not finish this order in time.',
      refundedMinor: order.totalMinor,
    });
    expect(await concernsOf(order)).toEqual([]);
    await maya.api.deleteMe();
  });

  test("a booked takeaway's three hours run from its slot, and a ready one waits", async () => {
    const [maya, shop] = [await addShopper(server), await addShop(server)];
    const slot = (await maya.api.listPickupSlots(at(shop))).items[24].at;
    const [booked, ready] = [
      await maya.order(takeaway(shop, slot)),
      await maya.order(takeaway(shop)),
    ];
    await advance(server, booked, 'accepted');
    await advance(server, ready, 'ready');
    await sweepAt(slot, 179);
    expect((await maya.reread(booked)).status).toBe('accepted');
    await sweepAt(slot, 181);
    expect((await maya.reread(booked)).status).toBe('cancelled');
    expect((await maya.reread(ready)).status).toBe('ready');
    expect(await concernsOf(ready)).toEqual([]);
  });

  test('one that an agent has is put before the operator, who can close it', async () => {
    const { maya, order } = await orderAt('preparing');
    expect(await settle(order, 'delivered')).toBe('not_held');
    await advance(server, order, 'picked_up_by_agent');
    await sweepAt(order.etaAt, 600);
    expect(await concernsOf(order)).toEqual(['stuck']);
    expect(await settle(order, 'delivered')).toBe('ok');
    expect(await maya.reread(order)).toMatchObject({ status: 'delivered', refunds: [] });
    expect(await concernsOf(order)).toEqual([]);
  });
});

test.each([
  ['a refund', (order) => refund(order, 500), [{ amountMinor: 500 }]],
  ['dismissing them', (order) => settle(order, 'dismiss'), []],
])('a failed handover and a problem are settled by %s', async (_, decide, refunds) => {
  const { maya, order } = await orderAt('picked_up_by_agent');
  await server.deliverySystem.reportFailedHandover({ ...at(order), body: { reason: 'Nobody in' } });
  await maya.api.reportProblem({ ...at(order), body: { kind: 'other', text: 'I was in' } });
  await expect(refund(order, order.totalMinor + 1)).rejects.toThrow('more than is left');
  expect(await concernsOf(order)).toEqual(['failed handover', 'problem']);

  await decide(order);
  await server.sweep();
  expect(await concernsOf(order)).toEqual([]);
  expect(paidBack(order)).toMatchObject(refunds);
  expect(await settle(order, 'dismiss')).toBe('nothing_open');
});

test.each(['test-no-refund', 'handover'])(
  'a refund that %s cannot make is listed until it is repaid by hand',
  async (paymentMethodId) => {
    const { maya, order } = await orderAt('delivered', { paymentMethodId });
    await refund(order, 499);
    await letGatewayFinish();
    expect(await concernsOf(order)).toEqual(['refund owed']);
    await expect(refund(order, order.totalMinor)).rejects.toThrow('more than is left');

    expect(await settle(order, 'repaid')).toBe('ok');
    expect(await maya.reread(order)).toMatchObject({ refundedMinor: 499, refundOwedMinor: 0 });
    expect(await concernsOf(order)).toEqual([]);
    expect(await settle(order, 'repaid')).toBe('nothing_open');
    expect(paidBack(order)).toEqual([]);
  },
);

test('a refund that the gateway may yet make counts as stuck only after a week', async () => {
  const { order } = await orderAt('accepted');
  await cancelAsOperator(server.context, order.id, 'No agent is free');
  expect(await settle(order, 'repaid')).toBe('nothing_open');
  server.passMinutes(7 * 24 * 60 + 1);
  expect(await concernsOf(order)).toEqual(['refund owed']);
  expect(await settle(order, 'repaid')).toBe('ok');
  await server.sweep();
  expect(paidBack(order)).toEqual([]);
});

test('an order is found by its number, and by no other', async () => {
  const { order } = await orderAt('accepted');
  for (const typed of [order.number, ` #${order.number} `, order.id])
    expect(await idOf(server.context, typed)).toBe(order.id);
  for (const typed of [String(Number(order.number) + 1), '7'])
    await expect(idOf(server.context, typed)).rejects.toThrow('not found');
});

test('after a restore nothing is overdue, and a refund stays held past its delivery', async () => {
  const [unmade, refunded] = [(await orderAt('accepted')).order, (await orderAt('accepted')).order];
  await refund(refunded, 100);
  await markRestored(server.context.db);
  await advance(server, refunded);
  await sweepAt(unmade.etaAt, 600);
  expect([await concernsOf(unmade), await concernsOf(refunded)]).toEqual([['held'], ['held']]);
  expect([paidBack(unmade), paidBack(refunded)]).toEqual([[], []]);

  for (const order of [unmade, refunded]) await settle(order, 'release');
  await server.sweep();
  expect(paidBack(unmade)).toMatchObject([{ amountMinor: unmade.totalMinor }]);
  expect(paidBack(refunded)).toMatchObject([{ amountMinor: 100 }]);
});
