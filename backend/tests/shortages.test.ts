import { describe, expect, test } from 'vitest';
import {
  addShop,
  addShopper,
  advance,
  at,
  basket,
  endOfFeed,
  outcomeOf,
  shopForFile,
  takeaway,
  uploadPhoto,
} from './support/orders';
import { refusalOf } from './support/server';

const { server, gateway } = shopForFile();

const PRODUCTS = {
  milk: { priceMinor: 1000 },
  bread: { priceMinor: 300 },
  cheap: { priceMinor: 600 },
  dear: { priceMinor: 1500 },
  nuts: { allergens: ['peanuts'] },
  beer: { ageRestricted: true },
  pills: { prescriptionRequired: true },
};

/** An accepted order of three of each wanted product. */
async function accepted(wanted: Record<string, string | undefined>, given = {}) {
  const products = Object.entries(PRODUCTS).map(([name, fields]) => ({ name, ...fields }));
  const shop = await addShop(server, { products });
  const product = (name) => shop.products.find((each) => each.name === name);
  const maya = await addShopper(server);
  const prescriptionIds = 'pills' in wanted ? [(await uploadPhoto(maya.api)).id] : [];
  const lines = Object.entries(wanted).map(([name, ifMissing]) => {
    const { id: productId, priceMinor } = product(name);
    return { productId, priceMinor, qty: 3, ifMissing, prescriptionIds };
  });
  const order = await maya.order(basket(shop, { lines }), { ageConfirmed: true, ...given });
  await advance(server, order, 'accepted');

  const send = (lines) => server.storeSystem.reportShortages({ ...at(order), body: { lines } });
  const lineOf = (name, suppliedQty, instead?, qty = 1) => ({
    lineId: order.lines.find((line) => line.name === name).id,
    suppliedQty,
    replacement: instead && { productId: product(instead).id, qty },
  });
  return {
    maya,
    order,
    product,
    send,
    lineOf,
    supply: (...line: Parameters<typeof lineOf>) => send([lineOf(...line)]),
    refund: (ref, amountMinor) =>
      server.storeSystem.putRefund({
        params: { id: order.id, ref },
        body: { amountMinor, reason: 'Dented' },
      }),
    /** What the gateway has paid back, once the server has caught up. */
    async paidBack() {
      await server.sweep();
      const refunds = gateway.ledger.refunds().filter(({ ref }) => ref.includes(order.id));
      return refunds.map(({ amountMinor }) => amountMinor).sort((a, b) => a - b);
    },
  };
}

describe('a shortage', () => {
  test('refunds the difference once, and tells the customer and the agent', async () => {
    const { maya, order, supply, paidBack } = await accepted({ milk: undefined, bread: 'refund' });
    const after = await endOfFeed(server.deliverySystem);
    await Promise.all([supply('milk', 2), supply('milk', 2)]);
    expect(await paidBack()).toEqual([1000]);
    await supply('bread', 0);
    expect(await paidBack()).toEqual([900, 1000]);

    expect(await maya.reread(order)).toMatchObject({
      status: 'accepted',
      totalMinor: order.totalMinor,
      lines: [{ qty: 3, suppliedQty: 2, ifMissing: 'refund' }, { suppliedQty: 0 }],
      refunds: [{ amountMinor: 1000, state: 'refunded' }, { amountMinor: 900 }],
      refundedMinor: 1900,
    });
    const { items } = await maya.api.listNotifications();
    expect(items.filter(({ title }) => title === 'Your order has changed')).toHaveLength(2);
    const feed = await server.deliverySystem.listEvents({ query: { after } });
    expect(feed.items.map(({ type }) => type)).toEqual(['order:changed', 'order:changed']);
    expect((await server.deliverySystem.getPartnerOrder(at(order))).lines).toEqual([{ qty: 2 }]);
  });

  test.each([
    ['cheap', 2, [800]],
    ['dear', 2, []],
    ['dear', 1, [1000]],
    ['cheap', 5, []],
  ])('of two, replaced by %s × %i, gives back %j', async (instead, qty, refunds) => {
    const { maya, order, supply, paidBack } = await accepted({ milk: 'replace' });
    await supply('milk', 1, instead, qty);
    expect(await paidBack()).toEqual(refunds);
    expect((await maya.reread(order)).lines[0].replacement).toMatchObject({ name: instead, qty });
  });

  test('can be repeated after its replacement has left the catalogue', async () => {
    const { supply, product, paidBack } = await accepted({ milk: 'replace' });
    await supply('milk', 0, 'cheap', 3);
    await server.storeSystem.deleteProduct(at(product('cheap')));
    await supply('milk', 0, 'cheap', 3);
    expect(await paidBack()).toEqual([1200]);
  });

  test('brings in no prescription, age limit or avoided allergen, and does not say which', async () => {
    const wanted = { milk: 'replace', bread: 'refund', pills: 'replace', beer: 'replace' };
    const { maya, order, supply, paidBack } = await accepted(wanted);
    await maya.api.updateMe({ body: { avoidAllergens: ['peanuts'] } });
    const unsuitable = await Promise.all(
      ['nuts', 'beer', 'pills'].map((name) => refusalOf(supply('milk', 0, name))),
    );
    expect(unsuitable).toEqual([unsuitable[1], unsuitable[1], unsuitable[1]]);
    expect(unsuitable[0]).toMatchObject({ status: 422, code: 'replacement_not_allowed' });
    expect(await outcomeOf(supply('bread', 0, 'cheap'))).toBe('replacement_not_allowed');
    expect(await outcomeOf(supply('pills', 0, 'cheap'))).toBe('replacement_not_allowed');
    expect(await paidBack()).toEqual([]);
    expect((await maya.reread(order)).lines).toEqual(order.lines);
    expect(await outcomeOf(supply('beer', 0, 'beer', 2))).toBe('ok');
  });

  test.each([
    ['leaves nothing', { milk: 'refund', bread: 'refund' }, 0],
    ['the customer would not have', { milk: 'cancel', bread: 'refund' }, 2],
  ])('that %s cancels and refunds the whole order', async (_, wanted, supplied) => {
    const { maya, order, supply, paidBack } = await accepted(wanted);
    await supply('bread', 0);
    await supply('milk', supplied);
    expect(await supply('milk', supplied)).toMatchObject({ status: 'cancelled' });
    expect(await paidBack()).toEqual([900, order.totalMinor - 900]);
    expect((await maya.rereadGroup({ id: order.groupId })).paymentState).toBe('refunded');
  });

  test('that is wrong or out of order changes nothing', async () => {
    const { maya, order, send, lineOf, supply, paidBack } = await accepted({
      milk: 'replace',
      bread: 'refund',
    });
    await supply('milk', 2);
    const elsewhere = (await addShop(server)).products[0].id;
    const wrong = [
      [{ lineId: 'other', suppliedQty: 0 }, 'invalid'],
      [lineOf('milk', 4), 'invalid'],
      [lineOf('milk', -1), 'invalid'],
      [lineOf('bread', 1), 'invalid'],
      [lineOf('milk', 3, 'cheap'), 'invalid'],
      [lineOf('milk', 3), 'already_refunded'],
      [
        { ...lineOf('milk', 0), replacement: { productId: elsewhere, qty: 1 } },
        'replacement_not_allowed',
      ],
    ];
    for (const [line, code] of wrong)
      expect(await outcomeOf(send([lineOf('bread', 0), line]))).toBe(code);
    await advance(server, order, 'picked_up_by_agent');
    expect(await outcomeOf(supply('bread', 0))).toBe('invalid_transition');
    expect(await paidBack()).toEqual([1000]);
    expect((await maya.reread(order)).lines).toMatchObject([
      { suppliedQty: 2 },
      { suppliedQty: 3 },
    ]);
  });
});

describe("a store's refund", () => {
  test('is paid once for each reference, also after delivery', async () => {
    const { maya, order, refund, paidBack } = await accepted({ milk: 'refund' });
    await advance(server, order);
    await Promise.all([refund('a', 499), refund('a', 499), refund('b', 499)]);
    expect(await outcomeOf(refund('a', 500))).toBe('ref_reused');
    expect(await outcomeOf(refund('c', 0))).toBe('invalid');
    expect(await refusalOf(refund('c', order.totalMinor))).toMatchObject({
      status: 422,
      code: 'refund_too_high',
      leftMinor: order.totalMinor - 998,
    });
    expect(await paidBack()).toEqual([499, 499]);
    expect((await maya.rereadGroup({ id: order.groupId })).paymentState).toBe('paid');
  });

  test('never takes the refunds past the total, whatever it races', async () => {
    const { maya, order, supply, refund, paidBack } = await accepted({ milk: 'refund' });
    const refunds = [...'abcdef'].map((ref) => refund(ref, 700));
    await Promise.all([...refunds, supply('milk', 1), supply('milk', 0)].map(outcomeOf));
    expect((await paidBack()).reduce((a, b) => a + b)).toBe(order.totalMinor);
    expect(await maya.reread(order)).toMatchObject({
      refundedMinor: order.totalMinor,
      refundOwedMinor: 0,
    });
  });

  test('lowers what is collected at handover, and is owed by hand afterwards', async () => {
    const cash = { paymentMethodId: 'handover' };
    const { maya, order, supply, refund, paidBack } = await accepted({ milk: 'refund' }, cash);
    await supply('milk', 2);
    await refund('a', 200);
    await advance(server, order);
    await refund('b', 50);
    const { collectMinor } = await server.deliverySystem.getPartnerOrder(at(order));
    expect(collectMinor).toBe(order.totalMinor - 1200);
    expect(await paidBack()).toEqual([]);
    expect(await maya.reread(order)).toMatchObject({
      refunds: [{ state: 'deducted' }, { state: 'deducted' }, { state: 'manual' }],
      refundedMinor: 0,
      refundOwedMinor: 50,
    });
  });
});

describe('a failed handover', () => {
  const fail = (partner, order) =>
    outcomeOf(partner.reportFailedHandover({ ...at(order), body: { reason: 'Nobody was in' } }));

  test('closes a delivery that the agent has, and refunds nothing', async () => {
    const { maya, order, paidBack } = await accepted({ milk: 'refund' });
    expect(await fail(server.deliverySystem, order)).toBe('invalid_transition');
    await advance(server, order, 'picked_up_by_agent');
    expect(await fail(server.storeSystem, order)).toBe('forbidden');
    expect(await fail(server.deliverySystem, order)).toBe('ok');
    expect(await fail(server.deliverySystem, order)).toBe('ok');
    expect(await paidBack()).toEqual([]);
    expect(await maya.reread(order)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Nobody was in',
      handoverFailed: true,
      refunds: [],
    });
    expect((await maya.rereadGroup({ id: order.groupId })).paymentState).toBe('paid');
  });

  test('closes a takeaway only once it is ready and its time has come', async () => {
    const [maya, shop] = [await addShopper(server), await addShop(server)];
    const slot = (await maya.api.listPickupSlots(at(shop))).items[4].at;
    const order = await maya.order(takeaway(shop, slot));
    await advance(server, order, 'ready');
    expect(await fail(server.storeSystem, order)).toBe('invalid_transition');
    server.setTime(slot);
    server.passMinutes(1);
    expect(await fail(server.deliverySystem, order)).toBe('not_found');
    expect(await fail(server.storeSystem, order)).toBe('ok');
  });
});
