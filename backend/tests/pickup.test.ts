import { pickupQrText } from '@home-delivery/core';
import { describe, expect, test } from 'vitest';
import { sweep } from '../src/jobs/sweep';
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
        ...['09:45'].map((time) => ({
          at: january(7, time),
          day: 'tomorrow',
          available: true,
        })),
      ],
      nextCursor: null,
      soonestAt: january(6, '22:20'),
    });
  });

  test.each([
    [60, january(6, '17:00'), january(7, '17:00')],
    [1440, undefined, january(7, '16:00')],
  ])(
    'begin once a kitchen that needs %i minutes could be ready',
    async (prepMinutes, ...firsts) => {
      const { slots } = await setUp('12:00', { hours: '16:00-22:00', prepMinutes });
      const { items } = await slots();
      const firstOn = (day) => items.find((slot) => slot.day === day)?.at;
      expect([firstOn('today'), firstOn('tomorrow')]).toEqual(firsts);
    },
  );

  test('run on across midnight', async () => {
    const { slots } = await setUp('23:10', { hours: 'We 19:00-00:30' });
    const times = [january(6, '23:45'), january(7, '00:00'), january(7, '00:15')];
    expect((await slots()).items.map((slot) => slot.at)).toEqual(times);
  });

  test('are the only times that checkout takes', async () => {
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

describe('a store that is closed by its hours', () => {
  const lunch = january(7, '12:30');

  test('takes a pickup for a later slot, and nothing else', async () => {
    const { store, maya } = await setUp('23:30');
    const outcomes = [];
    for (const wanted of [basket(store), takeaway(store), takeaway(store, january(7, '09:15'))]) {
      outcomes.push(await outcomeOf(maya.pay([wanted])));
    }
    expect(outcomes).toEqual(['store_closed', 'store_closed', 'slot_unavailable']);
    expect(await maya.order(takeaway(store, lunch))).toMatchObject({
      status: 'placed',
      pickupAt: lunch,
    });
  });

  test.each([{ paused: true }, { preorders: false }])(
    'offers and takes none with %o',
    async (given) => {
      const { store, maya, slots } = await setUp('23:30', given);
      expect((await slots()).items).toEqual([]);
      expect(await outcomeOf(maya.pay([takeaway(store, lunch)]))).toBe('store_closed');
    },
  );

  test('has its time to answer from when it opens', async () => {
    const { store, maya } = await setUp('23:30');
    const order = await maya.order(takeaway(store, lunch));
    async function statusAt(time: string) {
      server.setTime(january(7, time));
      await sweep(server.context);
      return (await maya.reread(order)).status;
    }
    expect([await statusAt('09:14'), await statusAt('09:15')]).toEqual(['placed', 'cancelled']);
  });

  test('is listed on request, if it takes a pickup by tomorrow', async () => {
    const spot = { lat: 44.5, lng: -75.5, timeZone: 'America/New_York' };
    const { maya } = await setUp('23:30', { ...spot, name: 'Tomorrow' });
    const others = {
      Open: { hours: '24/7' },
      Friday: { hours: 'Fr 09:00-17:00' },
      Paused: { paused: true },
      'No preorders': { hours: '09:00-17:00', preorders: false },
    };
    for (const [name, given] of Object.entries(others))
      await addShop(server, { ...spot, name, ...given });

    const query = { lat: spot.lat, lng: spot.lng, takingPickups: true };
    const { items, total } = await maya.api.listStores({ query });
    expect([total, ...items.map(({ name }) => name).sort()]).toEqual([2, 'Open', 'Tomorrow']);
  });
});

describe('a delay', () => {
  async function accepted(pickupAt?: string, readyInMinutes = 10, time = '12:00') {
    const { store, maya } = await setUp(time);
    const order = await maya.order(takeaway(store, pickupAt));
    const estimate = (readyInMinutes) =>
      report(server.storeSystem, order, { status: 'accepted', readyInMinutes });
    await estimate(readyInMinutes);
    const delays = async () =>
      (await maya.api.listNotifications()).items.flatMap(({ delay }) => delay ?? []).reverse();
    return { maya, order, estimate, delays };
  }

  test('is notified from five minutes on, small moves added up, and can be marked read', async () => {
    const { maya, order, estimate, delays } = await accepted();
    await estimate(14);
    expect(await delays()).toEqual([]);
    for (const minutes of [15, 60, 62]) await estimate(minutes);

    const from = january(6, '12:10');
    expect(await delays()).toEqual(['12:15', '13:00'].map((to) => ({ from, to: january(6, to) })));
    expect(await maya.reread(order)).toMatchObject({
      promisedAt: from,
      readyAt: january(6, '13:02'),
    });
    await maya.api.markNotificationsRead({ body: { kind: 'status' } });
    expect((await maya.api.listNotifications()).unread).toBe(0);
  });

  test("is not the store's first estimate, and ends when the time is brought back", async () => {
    const { maya, order, estimate, delays } = await accepted(undefined, 50);
    expect(await delays()).toEqual([]);
    await estimate(70);
    await estimate(45);
    expect((await maya.reread(order)).promisedAt).toBeNull();
  });

  test('past closing time runs to the next opening', async () => {
    const { estimate, delays } = await accepted(undefined, 10, '22:00');
    await estimate(70);
    expect(await delays()).toEqual([{ from: january(6, '22:10'), to: january(7, '09:00') }]);
  });

  test('leaves the booked time as it is, and no estimate comes before that', async () => {
    const booked = january(6, '13:15');
    const { maya, order, estimate, delays } = await accepted(booked);
    expect(await maya.reread(order)).toMatchObject({ pickupAt: booked, readyAt: booked });
    await estimate(95);
    expect(await maya.reread(order)).toMatchObject({ pickupAt: booked, promisedAt: booked });
    expect(await delays()).toEqual([{ from: booked, to: january(6, '13:35') }]);
  });
});

test('a waiting order says when its store is paused or gone', async () => {
  const { store, maya } = await setUp('12:00');
  const order = await maya.order(takeaway(store));
  const seen = [order.storeUnavailable];
  for (const paused of [true, false]) {
    await server.storeSystem.putStore({ ...at(store), body: { paused } });
    seen.push((await maya.reread(order)).storeUnavailable);
  }
  await server.storeSystem.deleteStore(at(store));
  expect([...seen, (await maya.reread(order)).storeUnavailable]).toEqual([
    false,
    true,
    false,
    true,
  ]);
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

test('an arrival reaches the store and can be taken back, for a waiting takeaway only', async () => {
  const { store, maya } = await setUp('12:00');
  const [order, delivery] = [await maya.order(takeaway(store)), await maya.order(basket(store))];
  const body = { state: 'here', note: 'Bay 4, blue car' } as const;

  expect((await maya.api.announceArrival({ ...at(order), body })).arrival).toEqual(body);

  expect((await server.storeSystem.getPartnerOrder(at(order))).arrival).toEqual(body);
  await maya.api.announceArrival({ ...at(order), body: { state: null } });
  expect((await server.storeSystem.getPartnerOrder(at(order))).arrival).toBeNull();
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
