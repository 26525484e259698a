import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  distanceKm,
  type Pickup,
  planTrips,
  type RunStart,
  TRAVEL_MODES,
  travelMinutes,
  type Trip,
} from '../src';

const MINUTE = 60_000;
const now = Date.UTC(2027, 0, 6, 8);
const inMinutes = (minutes: number) => now + minutes * MINUTE;
const home = { lat: 0, lng: 0 };
const onFoot: RunStart = { from: home, now, mode: 'walk' };

/** An order at a store on the equator, a given walk east of home (or west, if negative). */
const order = (
  storeId: string,
  walk: number,
  { due = 0, closes = Infinity, urgency = 'keeps' as Pickup['urgency'] } = {},
): Pickup => ({
  storeId,
  lat: 0,
  lng: walk / 15.125 / 111.2,
  dueAt: inMinutes(due),
  closesAt: closes === Infinity ? null : inMinutes(closes),
  urgency,
});

const storesOf = (trips: Trip<Pickup>[]) =>
  trips.map(({ stops }) => stops.map(({ pickups }) => pickups[0].storeId));

test('travel time allows for streets, by way of travelling, and rounds up', () => {
  expect(TRAVEL_MODES.map((mode) => travelMinutes(1.5, mode))).toEqual([23, 9, 7]);
});

describe('a pickup run', () => {
  test('for one order arrives as it is due', () => {
    const [trip] = planTrips([order('only', 19, { due: 30 })], onFoot);
    expect(trip).toMatchObject({ leaveAt: inMinutes(11), minutes: 19 });
  });

  test('starts with the nearer store when both are ready', () => {
    const trips = planTrips([order('far', 20), order('near', 5)], onFoot);
    expect(storesOf(trips)).toEqual([['near', 'far']]);
    expect(trips[0]).toMatchObject({ leaveAt: now, minutes: 20 });
  });

  test('goes past a store whose order is not ready, and comes back for it', () => {
    const trips = planTrips([order('near', 5, { due: 40 }), order('far', 15)], onFoot);
    expect(storesOf(trips)).toEqual([['far', 'near']]);
  });

  test('walks further so that hot food does not wait', () => {
    const trips = planTrips([order('soap', -5), order('soup', 10, { urgency: 'hot' })], onFoot);
    expect(storesOf(trips)).toEqual([['soup', 'soap']]);
  });

  test('takes a longer way to reach a store before it closes', () => {
    const trips = planTrips([order('west', -5), order('east', 20, { closes: 25 })], onFoot);
    expect(storesOf(trips)).toEqual([['east', 'west']]);
    expect(trips[0].stops.some((stop) => stop.closed)).toBe(false);
  });

  test('warns of a store that no order of stops can reach in time', () => {
    const [trip] = planTrips([order('near', 5), order('far', 20, { closes: 20 })], onFoot);
    expect(trip.stops.map((stop) => stop.closed)).toEqual([false, true]);
  });

  test('waits at home for goods that keep, and at a counter rather than let food cool', () => {
    const second = order('far', 15, { due: 50 });
    const leaveAt = (urgency) =>
      planTrips([order('near', 5, { due: 20, urgency }), second], onFoot)[0].leaveAt;
    expect([leaveAt('keeps'), leaveAt('hot')]).toEqual([inMinutes(33), inMinutes(15)]);
  });

  test('leaves early enough to have ten minutes in hand before a closing time', () => {
    const orders = [order('near', 5, { closes: 30 }), order('far', 15, { due: 50 })];
    expect(planTrips(orders, onFoot)[0].leaveAt).toBe(inMinutes(15));
  });

  test('keeps a 9:00 slot after hot food at 8:36, and makes 11:15 a trip of its own', () => {
    const trips = planTrips(
      [
        order('nine', 12, { due: 60, urgency: 'booked' }),
        order('hot', 6, { due: 36, urgency: 'hot' }),
        order('eleven', -20, { due: 195, urgency: 'booked' }),
      ],
      onFoot,
    );
    expect(storesOf(trips)).toEqual([['hot', 'nine'], ['eleven']]);
    expect(trips.map((trip) => trip.leaveAt)).toEqual([inMinutes(30), inMinutes(175)]);
  });

  test("makes one stop for a store's two orders", () => {
    const orders = [order('a', 5), order('b', 8, { due: 5 }), order('a', 5, { due: 20 })];
    const [{ stops }] = planTrips(orders, onFoot);
    expect(stops.map(({ pickups }) => pickups.map((it) => it.storeId))).toEqual([
      ['b'],
      ['a', 'a'],
    ]);
  });

  test('walks twenty stores on one street in street order, and leaves a 21st for later', () => {
    const street = Array.from({ length: 21 }, (_, i) => order(`${i}`, ((i * 8) % 21) + 1));
    const trips = planTrips(street, onFoot);
    const walked = trips[0].stops.map(({ pickups }) => pickups[0].lng);
    expect(walked).toEqual([...walked].sort((a, b) => a - b));
    expect(trips.map(({ stops }) => stops.length)).toEqual([20, 1]);
  });

  test('is no trip without orders', () => {
    expect(planTrips([], onFoot)).toEqual([]);
  });
});

describe('with any orders', () => {
  const degrees = fc.integer({ min: -100, max: 100 }).map((value) => value / 10_000);
  const anyStore = fc.record({
    lat: degrees,
    lng: degrees,
    closesAt: fc.option(fc.integer({ min: 0, max: 300 }).map(inMinutes)),
  });
  const anyOrder = fc.record({
    store: fc.nat(7),
    dueAt: fc.oneof(fc.integer({ min: -30, max: 90 }), fc.nat(400)).map(inMinutes),
    urgency: fc.constantFrom('booked', 'hot', 'keeps'),
  });
  const anyOrders = (maxLength: number) =>
    fc
      .tuple(
        fc.array(anyStore, { minLength: 8, maxLength: 8 }),
        fc.array(anyOrder, { minLength: 1, maxLength, size: 'max' }),
      )
      .map(([stores, orders]) =>
        orders.map(({ store, ...it }): Pickup => ({
          ...it,
          ...stores[store],
          storeId: `${store}`,
        })),
      );
  const anyMode = fc.constantFrom(...TRAVEL_MODES);
  const wayMs = (from, to, mode) => travelMinutes(distanceKm(from, to), mode) * MINUTE;

  /** When a person reaches each order who takes them as they fall due, one after another. */
  function oneAtATime(orders: Pickup[], mode, goesHomeBetween: boolean) {
    const reached = new Map<Pickup, number>();
    let [at, time] = [home, now];
    for (const next of orders.toSorted((a, b) => a.dueAt - b.dueAt)) {
      const via = goesHomeBetween ? home : at;
      time = Math.max(time + wayMs(at, via, mode) + wayMs(via, next, mode), next.dueAt);
      reached.set(next, time);
      [at, time] = [next, time + 2 * MINUTE];
    }
    return reached;
  }

  /** When a person reaches each order who does as the plan says, by this test's own arithmetic. */
  function following(trips: Trip<Pickup>[], mode) {
    const reached = new Map<Pickup, number>();
    let time = now;
    for (const { leaveAt, stops } of trips) {
      expect(leaveAt).toBeGreaterThanOrEqual(time);
      let at = home;
      time = leaveAt;
      for (const { pickups, arriveAt } of stops) {
        time += wayMs(at, pickups[0], mode);
        expect(arriveAt).toBe(time);
        for (const pickup of pickups) reached.set(pickup, (time = Math.max(time, pickup.dueAt)));
        [at, time] = [pickups[0], time + 2 * MINUTE];
      }
      time += wayMs(at, home, mode);
    }
    return reached;
  }

  test('the run is never later for a slot than a person doing the orders one at a time', () => {
    fc.assert(
      fc.property(anyOrders(12), anyMode, fc.boolean(), (orders, mode, goesHomeBetween) => {
        const byPlan = following(planTrips(orders, { from: home, now, mode }), mode);
        const alone = oneAtATime(orders, mode, goesHomeBetween);

        expect(new Set(byPlan.keys())).toEqual(new Set(orders));
        for (const slot of orders.filter(({ urgency }) => urgency === 'booked')) {
          expect(byPlan.get(slot)).toBeLessThanOrEqual(alone.get(slot));
        }
      }),
      { numRuns: 300 },
    );
  });

  function* permutations<Item>(items: Item[]): Generator<Item[]> {
    if (items.length === 0) yield [];
    for (const [i, first] of items.entries()) {
      for (const rest of permutations(items.toSpliced(i, 1))) yield [first, ...rest];
    }
  }

  function score(order: Pickup[], mode, deadlines: Map<Pickup, number>) {
    let [time, closed, cost] = [now, 0, 0];
    for (const [i, next] of order.entries()) {
      const way = wayMs(order[i - 1] ?? home, next, mode);
      time = Math.max(time + way, next.dueAt);
      if (next.urgency === 'booked' && time > deadlines.get(next)) return [Infinity, 0];
      if (time >= (next.closesAt ?? Infinity)) closed++;
      cost += way + { booked: 10, hot: 5, keeps: 0 }[next.urgency] * (time - next.dueAt);
      time += 2 * MINUTE;
    }
    return [closed, cost + time];
  }

  test('no order of stops that keeps the slots finds more stores open, or costs less', () => {
    const dueSoon = fc.integer({ min: -30, max: 30 }).map(inMinutes);
    const anyStop = fc.tuple(anyStore, anyOrder, dueSoon);
    fc.assert(
      fc.property(fc.array(anyStop, { minLength: 1, maxLength: 7 }), anyMode, (stops, mode) => {
        const orders = stops.map(([store, { urgency }, dueAt], i): Pickup => ({
          ...store,
          storeId: `${i}`,
          urgency,
          dueAt,
        }));
        const deadlines = oneAtATime(orders, mode, false);
        const [best] = [...permutations(orders)]
          .map((order) => score(order, mode, deadlines))
          .filter(([closed]) => closed < Infinity)
          .sort((a, b) => a[0] - b[0] || a[1] - b[1]);

        const [trip] = planTrips(orders, { from: home, now, mode });
        expect(
          score(
            trip.stops.flatMap(({ pickups }) => pickups),
            mode,
            deadlines,
          ),
        ).toEqual(best);
      }),
    );
  });

  test('a trip calls at each store once, unless a slot or a closing time needs a second call', () => {
    fc.assert(
      fc.property(anyOrders(8), anyMode, (orders, mode) => {
        const free = orders.map((it): Pickup => ({ ...it, urgency: 'hot', closesAt: null }));
        for (const stores of storesOf(planTrips(free, { from: home, now, mode }))) {
          expect(stores).toEqual([...new Set(stores)]);
        }
      }),
    );
  });
});
