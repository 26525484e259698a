import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  type PickupStop,
  type RunStart,
  TRAVEL_MODES,
  distanceKm,
  leaveBy,
  planPickupRun,
  travelMinutes,
} from '../src';

const now = Date.UTC(2027, 0, 6, 18);
const inMinutes = (minutes: number) => now + minutes * 60_000;
const home = { lat: 0, lng: 0 };
const onFoot: RunStart = { from: home, now, mode: 'walk' };

/** A store on the equator, a given walk east of home (or west, if negative). */
const store = (name: string, walk: number, { ready = 0, closes = Infinity } = {}) => ({
  name,
  lat: 0,
  lng: walk / 12.5 / 111.2,
  readyAt: inMinutes(ready),
  closesAt: closes === Infinity ? null : inMinutes(closes),
});

const namesOf = (run: { visits: { stop: { name: string } }[] }) =>
  run.visits.map((visit) => visit.stop.name);

describe('travel time', () => {
  test('follows the way of travelling and rounds up', () => {
    expect(TRAVEL_MODES.map((mode) => travelMinutes(1.5, mode))).toEqual([19, 6, 4]);
  });

  test('leaving by the given time arrives as the order is ready', () => {
    expect(leaveBy(inMinutes(30), 1.5, 'walk')).toBe(inMinutes(11));
  });
});

describe('a pickup run', () => {
  test('starts with the nearer store when both are ready', () => {
    const run = planPickupRun([store('far', 20), store('near', 5)], onFoot);
    expect(namesOf(run)).toEqual(['near', 'far']);
    expect(run).toMatchObject({ leaveAt: now, finishAt: inMinutes(24), minutes: 20 });
  });

  test('goes past a store whose order is not ready, and comes back for it', () => {
    const run = planPickupRun([store('near', 5, { ready: 40 }), store('far', 15)], onFoot);
    expect(namesOf(run)).toEqual(['far', 'near']);
  });

  test('takes a longer way to reach a store before it closes', () => {
    const run = planPickupRun([store('west', -5), store('east', 20, { closes: 25 })], onFoot);
    expect(namesOf(run)).toEqual(['east', 'west']);
    expect(run.visits.some((visit) => visit.closed)).toBe(false);
  });

  test('warns of a store that no order of stops can reach in time', () => {
    const run = planPickupRun([store('near', 5), store('far', 20, { closes: 20 })], onFoot);
    expect(run.visits.map((visit) => visit.closed)).toEqual([false, true]);
  });

  test('waits at home rather than at a counter', () => {
    const run = planPickupRun([store('near', 5), store('far', 15, { ready: 60 })], onFoot);
    expect(run.leaveAt).toBe(inMinutes(43));
    expect(run.visits.map((visit) => visit.arriveAt)).toEqual([inMinutes(48), inMinutes(60)]);
  });

  test('leaves early enough to have ten minutes in hand before a closing time', () => {
    const stops = [store('near', 5, { closes: 30 }), store('far', 15, { ready: 60 })];
    expect(planPickupRun(stops, onFoot).leaveAt).toBe(inMinutes(15));
  });

  test("leaves tomorrow's order for another trip", () => {
    const run = planPickupRun([store('tomorrow', 5, { ready: 900 }), store('today', 9)], onFoot);
    expect(namesOf(run)).toEqual(['today']);
    expect(run.later.map((stop) => stop.name)).toEqual(['tomorrow']);
  });

  test('walks twenty stores on one street in street order, and leaves a 21st for later', () => {
    const street = Array.from({ length: 21 }, (_, i) => store(`${i}`, ((i * 8) % 21) + 1));
    const run = planPickupRun(street, onFoot);
    const walked = run.visits.map((visit) => visit.stop.lng);
    expect(walked).toHaveLength(20);
    expect(walked).toEqual([...walked].sort((a, b) => a - b));
    expect(run.later).toHaveLength(1);
  });

  test('is empty without stops', () => {
    expect(planPickupRun([], onFoot)).toMatchObject({ visits: [], leaveAt: now, km: 0 });
  });
});

describe('against an exhaustive search', () => {
  const degrees = fc.integer({ min: -150, max: 150 }).map((value) => value / 10_000);
  const anyStop = fc.record({
    lat: degrees,
    lng: degrees,
    readyAt: fc.integer({ min: -30, max: 120 }).map(inMinutes),
    closesAt: fc.option(fc.integer({ min: 0, max: 150 }).map(inMinutes)),
  });

  function* permutations<Item>(items: Item[]): Generator<Item[]> {
    if (items.length === 0) yield [];
    for (const [i, first] of items.entries()) {
      for (const rest of permutations(items.toSpliced(i, 1))) yield [first, ...rest];
    }
  }

  function walkThrough(stops: PickupStop[], { from, mode }: RunStart) {
    const result = { closed: 0, finishAt: now, minutes: 0 };
    for (const [i, stop] of stops.entries()) {
      const minutes = travelMinutes(distanceKm(stops[i - 1] ?? from, stop), mode);
      const servedAt = Math.max(result.finishAt + minutes * 60_000, stop.readyAt);
      if (stop.closesAt !== null && servedAt >= stop.closesAt) result.closed++;
      result.finishAt = servedAt + 2 * 60_000;
      result.minutes += minutes;
    }
    return result;
  }

  test('no order of stops finds more stores open, finishes sooner or travels less', () => {
    const anyStops = fc.array(anyStop, { minLength: 1, maxLength: 7 });
    fc.assert(
      fc.property(anyStops, fc.constantFrom(...TRAVEL_MODES), (stops, mode) => {
        const start = { from: home, now, mode };
        const [best] = [...permutations(stops)]
          .map((order) => walkThrough(order, start))
          .sort((a, b) => a.closed - b.closed || a.finishAt - b.finishAt || a.minutes - b.minutes);

        const { visits, minutes } = planPickupRun(stops, start);
        expect(new Set(visits.map((visit) => visit.stop))).toEqual(new Set(stops));
        expect({
          closed: visits.filter((visit) => visit.closed).length,
          finishAt: visits.at(-1)?.doneAt,
          minutes,
        }).toEqual(best);
      }),
      { numRuns: 150 },
    );
  });
});
