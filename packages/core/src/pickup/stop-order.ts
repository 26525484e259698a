import type { Point } from '../rules/geo';
import { MINUTE } from '../rules/time';
import { type TravelMode, travelMs } from './travel';

export const COUNTER_MINUTES = 2;
export const COUNTER_MS = COUNTER_MINUTES * MINUTE;

/** What a minute of lateness costs. A minute of travel, or of the whole trip, costs 1. */
const LATENESS_COSTS = { booked: 10, hot: 5, keeps: 0 };

/** One order to collect. Times are epoch milliseconds. */
export interface Pickup extends Point {
  storeId: string;
  dueAt: number;
  /** Null for a store that stays open. */
  closesAt: number | null;
  urgency: keyof typeof LATENESS_COSTS;
}

export interface RunStart {
  from: Point;
  now: number;
  mode: TravelMode;
}

/** From one handover to the next counter. Orders of one store are handed over together. */
export function legMs(previous: Pickup | undefined, next: Pickup, { from, mode }: RunStart) {
  if (!previous) return travelMs(from, next, mode);
  return previous.storeId === next.storeId ? 0 : COUNTER_MS + travelMs(previous, next, mode);
}

export const isClosedAt = ({ closesAt }: Pickup, at: number) => at >= (closesAt ?? Infinity);

/** When each order is reached and handed over, going in this order and setting off at once. */
export function followInOrder<Item extends Pickup>(pickups: readonly Item[], start: RunStart) {
  let servedAt = start.now;
  return pickups.map((pickup, index) => {
    const leg = legMs(pickups[index - 1], pickup, start);
    const arriveAt = servedAt + leg;
    servedAt = Math.max(arriveAt, pickup.dueAt);
    return { pickup, leg, arriveAt, servedAt };
  });
}

/** Up to this many orders no promising trail is dropped, so the result is the best there is. */
const EXACT_UP_TO = 7;
/** With more, only the best few trails of each length go on, which keeps 20 orders quick. */
const TRAILS_KEPT = 48;

interface Waypoint<Item> {
  pickup: Item;
  /** Its place in a trail's `visited` set, and those of all its store's orders. */
  bit: number;
  storeBits: number;
  /** No trail may reach it later than this. */
  deadline: number;
  legs: Leg<Item>[];
}

interface Leg<Item> {
  to: Waypoint<Item>;
  ms: number;
}

/** The beginning of a trip. */
interface Trail<Item> {
  at?: Waypoint<Item>;
  previous?: Trail<Item>;
  legs: Leg<Item>[];
  visited: number;
  servedAt: number;
  closed: number;
  /** How often it leaves a store to which it has to come back. */
  returns: number;
  /** Lateness and travel, in weighted milliseconds. */
  cost: number;
}

function firstLegs<Item extends Pickup>(byDue: readonly Item[], start: RunStart) {
  const bitsOf = ({ storeId }: Pickup) =>
    byDue.reduce((bits, other, i) => (other.storeId === storeId ? bits | (1 << i) : bits), 0);
  const waypoints = followInOrder(byDue, start).map(({ pickup, servedAt }, i): Waypoint<Item> => ({
    pickup,
    bit: 1 << i,
    storeBits: bitsOf(pickup),
    deadline: pickup.urgency === 'booked' ? servedAt : Infinity,
    legs: [],
  }));
  const legsFrom = (previous?: Pickup) =>
    waypoints.map((to) => ({ to, ms: legMs(previous, to.pickup, start) }));
  for (const waypoint of waypoints) waypoint.legs = legsFrom(waypoint.pickup);
  return legsFrom();
}

function step<Item extends Pickup>(previous: Trail<Item>, { to, ms }: Leg<Item>): Trail<Item> {
  const { dueAt, urgency } = to.pickup;
  const servedAt = Math.max(previous.servedAt + ms, dueAt);
  const leftBehind = (previous.at?.storeBits ?? 0) & ~previous.visited & ~to.storeBits;
  return {
    at: to,
    previous,
    legs: to.legs,
    visited: previous.visited | to.bit,
    servedAt,
    closed: previous.closed + Number(isClosedAt(to.pickup, servedAt)),
    returns: previous.returns + Number(leftBehind !== 0),
    cost: previous.cost + ms + LATENESS_COSTS[urgency] * (servedAt - dueAt),
  };
}

const legsLeft = <Item>({ legs, visited }: Trail<Item>) =>
  legs.filter(({ to }) => !(visited & to.bit));

const keepsDeadlines = <Item>(trail: Trail<Item>) =>
  legsLeft(trail).every(({ to, ms }) => trail.servedAt + ms <= to.deadline);

const isNoWorse = <Item>(a: Trail<Item>, b: Trail<Item>) =>
  a.closed <= b.closed && a.returns <= b.returns && a.cost <= b.cost && a.servedAt <= b.servedAt;

/** Every trail one order longer, less those that another beats over the same orders and end. */
function lengthen<Item extends Pickup>(trails: Trail<Item>[]) {
  const rivals = new Map<string, Trail<Item>[]>();
  for (const previous of trails) {
    for (const leg of legsLeft(previous)) {
      const trail = step(previous, leg);
      const key = `${trail.visited}:${leg.to.bit}`;
      const others = rivals.get(key) ?? [];
      if (others.some((other) => isNoWorse(other, trail)) || !keepsDeadlines(trail)) continue;
      rivals.set(key, [...others.filter((other) => !isNoWorse(trail, other)), trail]);
    }
  }
  return [...rivals.values()].flat();
}

/** What a trail has lost and cost, with what can no longer be avoided at the orders still to come. */
function outlook<Item extends Pickup>(trail: Trail<Item>) {
  let { closed, cost } = trail;
  for (const { to, ms } of legsLeft(trail)) {
    const { dueAt, urgency } = to.pickup;
    const servedAt = Math.max(trail.servedAt + ms, dueAt);
    closed += Number(isClosedAt(to.pickup, servedAt));
    cost += LATENESS_COSTS[urgency] * (servedAt - dueAt);
  }
  return { trail, closed, cost: cost + trail.servedAt };
}

const mostPromising = <Item extends Pickup>(trails: Trail<Item>[], count: number) =>
  trails
    .map(outlook)
    .sort((a, b) => a.closed - b.closed || a.trail.returns - b.trail.returns || a.cost - b.cost)
    .slice(0, count)
    .map(({ trail }) => trail);

const pickupsOf = <Item>(trail: Trail<Item> | undefined): Item[] =>
  trail?.at ? [...pickupsOf(trail.previous), trail.at.pickup] : [];

/**
 * The order in which to collect. It reaches no booked slot later than going in order of due time
 * would. Within that it finds the fewest stores closed, then calls at the fewest twice, then has the
 * least cost in lateness, travel and time.
 */
export function bestOrder<Item extends Pickup>(byDue: readonly Item[], start: RunStart) {
  const legs = firstLegs(byDue, start);
  let trails: Trail<Item>[] = [
    { legs, visited: 0, servedAt: start.now, closed: 0, returns: 0, cost: 0 },
  ];
  for (let length = 0; length < byDue.length; length++) {
    trails = lengthen(trails);
    if (byDue.length > EXACT_UP_TO) trails = mostPromising(trails, TRAILS_KEPT);
  }
  const [best] = mostPromising(trails, 1);
  // Dropping trails can drop all that keep the deadlines. The order of due times always does.
  return best ? pickupsOf(best) : byDue;
}
