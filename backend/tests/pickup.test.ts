import { pickupQrText } from '@home-delivery/core';
import { describe, expect, test } from 'vitest';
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
import { refusalOf } from './support/server';

const { server, gateway } = shopForFile();

/** A time on a New York clock in January 2027. The 6th is a Wednesday. */
const january = (day: number, time: string) =>
  new Date(`2027-01-${String(day).padStart(2, '0')}T${time}-05:00`).toISOString();

async function setUp(time: string, given = {}) {
  server.setTime(january(6, time));
  const store = await addShop(server, { hours: '09:00-23:00', prepMinutes: 30, ...given });
  const maya = await addShopper(server);
  return { store, maya, slots: () => maya.api.listPickupSlots(at(store)) };
}

const collect = (order, pickupCode) =>
  outcomeOf(report(server.storeSystem, order, { status: 'collected', pickupCode }));

describe('slots', () => {
  test('are the quarter hours of today and tomorrow, after preparation and before closing', async () => {
    const { slots } = await setUp('21:50', {
      hours: 'We 09:00-23:00; Th 09:10-10:00; Fr 09:00-12:00',
    });

    expect(await slots()).toEqual({
      items: [
        ...['22:30', '22:45'].map((time) => ({
          at: january(6, time),
          day: 'today',
          available: true,
        })),
        ...['09:15', '09:30', '09:45'].map((time) => ({
          at: january(7, time),
          day: 'tomorrow',
          available: true,
        })),
      ],
      nextCursor: null,
      soonestAt: january(6, '22:20'),
    });
  });

  test('run on across midnight', async () => {
    const { slots } = await setUp('23:10', { hours: 'We 19:00-00:30' });
    const times = [january(6, '23:45'), january(7, '00:00'), january(7, '00:15')];
    expect((await slots()).items.map((slot) => slot.at)).toEqual(times);
  });

  test('are the only times that checkout takes, and only while the store is open', async () => {
    const { store, maya } = await setUp('12:00');
    const outcomeAt = (time) => outcomeOf(maya.pay([takeaway(store, time)]));

    for (const time of [
      january(6, '12:15'),
      january(6, '13:05'),
      january(6, '23:00'),
      january(8, '12:00'),
    ]) {
      expect(await outcomeAt(time)).toBe('slot_unavailable');
    }
    expect(await maya.order(takeaway(store, '2027-01-07T10:00:00-05:00'))).toMatchObject({
      pickupAt: january(7, '10:00'),
      readyAt: january(7, '10:00'),
      storeOpensAt: january(7, '09:00'),
      storeClosesAt: january(7, '23:00'),
    });
    server.setTime(january(6, '23:30'));
    expect(await outcomeAt(january(7, '10:00'))).toBe('store_closed');
  });

  test('as soon as possible is refused when the store would close first', async () => {
    const { store, maya, slots } = await setUp('22:37');
    expect(await outcomeOf(maya.pay([takeaway(store)]))).toBe('slot_unavailable');
    expect((await slots()).soonestAt).toBeNull();
  });

  test('with room for 3 give 50 simultaneous checkouts 3 orders and 3 charges', async () => {
    const { store, slots } = await setUp('12:00', { slotCapacity: 3 });
    const customers = await Promise.all(Array.from({ length: 50 }, () => server.customer()));
    const body = { paymentMethodId: 'test-ok', stores: [takeaway(store, january(6, '12:30'))] };
    const chargesBefore = gateway.ledger.charges().length;

    const outcomes = await Promise.all(
      customers.map(({ api }) =>
        outcomeOf(api.checkout({ headers: { 'idempotency-key': 'key' }, body })),
      ),
    );

    expect(outcomes.toSorted()).toEqual([
      ...Array(3).fill('ok'),
      ...Array(47).fill('slot_unavailable'),
    ]);
    expect(gateway.ledger.charges().length - chargesBefore).toBe(3);
    expect(await server.context.db.read.order.count({ where: { storeId: store.id } })).toBe(3);
    expect((await slots()).items.slice(0, 2)).toMatchObject([
      { available: false },
      { available: true },
    ]);
  });

  test('are held by a pending payment, and freed by its failure and by a cancellation', async () => {
    const { store, maya, slots } = await setUp('12:00', { slotCapacity: 1 });
    const first = takeaway(store, january(6, '12:30'));
    const isFree = async () => (await slots()).items[0]?.available;

    const pending = await maya.pay([first], { paymentMethodId: 'test-confirm' });
    expect(await isFree()).toBe(false);
    await maya.api.cancelCheckout(at(pending));
    await maya.pay([first], { paymentMethodId: 'test-declined' });
    expect(await isFree()).toBe(true);

    const order = await maya.order(first);
    expect(await isFree()).toBe(false);
    await maya.api.cancelOrder(at(order));
    expect(await isFree()).toBe(true);
  });
});

describe('the code', () => {
  async function readyOrder() {
    const { store, maya } = await setUp('12:00');
    const order = await maya.order(takeaway(store));
    await advance(server, order, 'ready');
    return { maya, order, code: order.pickupCode! };
  }

  test('has six unmistakable characters, which the store is never told', async () => {
    const { order, code } = await readyOrder();
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    expect(JSON.stringify(await server.storeSystem.getPartnerOrder(at(order)))).not.toContain(code);
  });

  test('works typed in any case or scanned, and collects the order once', async () => {
    const { maya, order, code } = await readyOrder();

    expect(await collect(order, undefined)).toBe('wrong_pickup_code');
    expect(await collect(order, code.toLowerCase())).toBe('ok');
    expect(await collect(order, pickupQrText(order.id, code))).toBe('ok');
    expect(await collect(order, '111111')).toBe('wrong_pickup_code');
    expect(
      (await maya.reread(order)).timeline.filter(({ status }) => status === 'collected'),
    ).toHaveLength(1);
  });

  test('locks for five minutes after five wrong tries, however fast they come', async () => {
    const { order, code } = await readyOrder();

    const outcomes = await Promise.all(Array.from({ length: 8 }, () => collect(order, '111111')));

    expect(outcomes.toSorted()).toEqual([
      ...Array(3).fill('pickup_locked'),
      ...Array(5).fill('wrong_pickup_code'),
    ]);
    server.passMinutes(4);
    expect(
      await refusalOf(report(server.storeSystem, order, { status: 'collected', pickupCode: code })),
    ).toMatchObject({
      status: 429,
      retryAfterSeconds: 60,
    });
    server.passMinutes(1);
    expect(await collect(order, code)).toBe('ok');
  });
});

test("the ready time is our estimate, then the store's, which it can revise", async () => {
  const { store, maya } = await setUp('12:00');
  const order = await maya.order(takeaway(store));
  expect(order).toMatchObject({
    readyAt: january(6, '12:30'),
    storeOpensAt: null,
    storeClosesAt: january(6, '23:00'),
  });

  await report(server.storeSystem, order, { status: 'accepted', readyInMinutes: 10 });
  expect((await maya.reread(order)).readyAt).toBe(january(6, '12:10'));
  await report(server.storeSystem, order, { status: 'accepted', readyInMinutes: 20 });

  const { readyAt, timeline } = await maya.reread(order);
  expect([readyAt, timeline.length]).toEqual([january(6, '12:20'), 2]);
});

test('an arrival reaches the store, for a waiting takeaway only', async () => {
  const { store, maya } = await setUp('12:00');
  const [order, delivery] = [await maya.order(takeaway(store)), await maya.order(basket(store))];
  const body = { state: 'here', note: 'Bay 4, blue car' } as const;

  expect((await maya.api.announceArrival({ ...at(order), body })).arrival).toEqual(body);

  expect((await server.storeSystem.getPartnerOrder(at(order))).arrival).toEqual(body);
  expect(await outcomeOf(maya.api.announceArrival({ ...at(delivery), body }))).toBe('not_takeaway');
  await advance(server, order);
  expect(await outcomeOf(maya.api.announceArrival({ ...at(order), body }))).toBe('order_closed');
});

test('an order left for a day after it was due is past and not collected, but still ready', async () => {
  const { store, maya } = await setUp('12:00');
  const order = await maya.order(takeaway(store, january(6, '18:00')));
  await advance(server, order, 'ready');
  const inTab = async (tab) => (await maya.api.listOrders({ query: { tab } })).items;

  server.setTime(january(7, '17:59'));
  expect([await inTab('active'), await inTab('past')]).toMatchObject([
    [{ notCollected: false }],
    [],
  ]);
  server.setTime(january(7, '18:00'));
  expect([await inTab('active'), await inTab('past')]).toMatchObject([
    [],
    [{ status: 'ready', notCollected: true }],
  ]);
});
