import { type Point, distanceKm } from '../rules/geo';
import { MINUTE } from '../rules/time';
import { travelMinutes, type TravelMode } from './travel';

export const COUNTER_MINUTES = 2;

/** Times are epoch milliseconds. `closesAt` is null for a store that stays open. */
export interface PickupStop extends Point {
  readyAt: number;
  closesAt: number | null;
}

export interface RunStart {
  from: Point;
  now: number;
  mode: TravelMode;
}

/** What happens on reaching a stop: a wait if the order isn't ready, then the counter. */
export function callAt(stop: PickupStop, arriveAt: number) {
  const servedAt = Math.max(arriveAt, stop.readyAt);
  return {
    closed: servedAt >= (stop.closesAt ?? Infinity),
    doneAt: servedAt + COUNTER_MINUTES * MINUTE,
  };
}

/** Up to this many stops no promising trail is dropped, so the result is the best there is. */
const EXACT_UP_TO = 8;
/** With more, only the best few trails of each length go on, which keeps 20 stops quick. */
const TRAILS_KEPT = 48;

interface Waypoint<Stop> {
  stop: Stop;
  /** This stop's place in a trail's `visited` set. */
  bit: number;
  legs: Leg<Stop>[];
}

interface Leg<Stop> {
  to: Waypoint<Stop>;
  ms: number;
}

/** The beginning of a run. */
interface Trail<Stop> {
  stop?: Stop;
  previous?: Trail<Stop>;
  legs: Leg<Stop>[];
  visited: number;
  closed: number;
  doneAt: number;
  travelMs: number;
}

function firstLegs<Stop extends PickupStop>(stops: readonly Stop[], { from, mode }: RunStart) {
  const waypoints = stops.map((stop, i): Waypoint<Stop> => ({ stop, bit: 1 << i, legs: [] }));
  const legsFrom = (point: Point) =>
    waypoints.map((to) => ({
      to,
      ms: travelMinutes(distanceKm(point, to.stop), mode) * MINUTE,
    }));
  for (const waypoint of waypoints) waypoint.legs = legsFrom(waypoint.stop);
  return legsFrom(from);
}

const isNoWorse = <Stop>(a: Trail<Stop>, b: Trail<Stop>) =>
  a.closed <= b.closed && a.doneAt <= b.doneAt && a.travelMs <= b.travelMs;

/** Every trail one stop longer, less those that another beats over the same stops and end. */
function lengthen<Stop extends PickupStop>(trails: Trail<Stop>[]) {
  const rivals = new Map<string, Trail<Stop>[]>();
  for (const previous of trails) {
    for (const { to, ms } of previous.legs) {
      if (previous.visited & to.bit) continue;
      const { closed, doneAt } = callAt(to.stop, previous.doneAt + ms);
      const trail = {
        stop: to.stop,
        previous,
        legs: to.legs,
        visited: previous.visited | to.bit,
        closed: previous.closed + Number(closed),
        doneAt,
        travelMs: previous.travelMs + ms,
      };
      const key = `${trail.visited}:${to.bit}`;
      const others = rivals.get(key) ?? [];
      if (others.some((other) => isNoWorse(other, trail))) continue;
      rivals.set(key, [...others.filter((other) => !isNoWorse(trail, other)), trail]);
    }
  }
  return [...rivals.values()].flat();
}

/** The stores that a trail has found closed, and those it can no longer reach in time. */
function storesLost<Stop extends PickupStop>({ legs, visited, closed, doneAt }: Trail<Stop>) {
  let lost = closed;
  for (const { to, ms } of legs) {
    if (!(visited & to.bit) && callAt(to.stop, doneAt + ms).closed) lost++;
  }
  return lost;
}

const mostPromising = <Stop extends PickupStop>(trails: Trail<Stop>[], count: number) =>
  trails
    .map((trail) => ({ trail, lost: storesLost(trail) }))
    .sort(
      (a, b) =>
        a.lost - b.lost || a.trail.doneAt - b.trail.doneAt || a.trail.travelMs - b.trail.travelMs,
    )
    .slice(0, count)
    .map(({ trail }) => trail);

const stopsOf = <Stop>(trail: Trail<Stop> | undefined): Stop[] =>
  trail?.stop ? [...stopsOf(trail.previous), trail.stop] : [];

/** The order that finds the fewest stores closed, then finishes soonest, then travels least. */
export function bestStopOrder<Stop extends PickupStop>(stops: readonly Stop[], start: RunStart) {
  let trails: Trail<Stop>[] = [
    { legs: firstLegs(stops, start), visited: 0, closed: 0, doneAt: start.now, travelMs: 0 },
  ];
  for (let length = 0; length < stops.length; length++) {
    trails = lengthen(trails);
    if (stops.length > EXACT_UP_TO) trails = mostPromising(trails, TRAILS_KEPT);
  }
  return stopsOf(mostPromising(trails, 1)[0]);
}
