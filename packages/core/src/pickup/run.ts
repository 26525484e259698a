import { distanceKm } from '../rules/geo';
import { sum } from '../rules/money';
import { MINUTE } from '../rules/time';
import {
  bestOrder,
  COUNTER_MINUTES,
  COUNTER_MS,
  followInOrder,
  isClosedAt,
  type Pickup,
  type RunStart,
} from './stop-order';
import { travelMinutes, travelMs } from './travel';

export { COUNTER_MINUTES, type Pickup, type RunStart };

const MAX_TRIP_ORDERS = 20;
/** With this long to spend at home between two orders, they are separate trips. */
const TIME_AT_HOME_MS = 30 * MINUTE;
/** Setting off later than necessary never brings a visit nearer to closing time than this. */
const CLOSING_MARGIN_MS = 10 * MINUTE;

/** One call at one store. */
export interface TripStop<Item> {
  pickups: [Item, ...Item[]];
  /** The way here from the previous stop, or from the start. */
  km: number;
  minutes: number;
  arriveAt: number;
  doneAt: number;
  /** The store would be closed before it could hand everything over. */
  closed: boolean;
}

export interface Trip<Item> {
  stops: TripStop<Item>[];
  /** The latest start that costs nothing: no booked or hot order waits longer, and the finish holds. */
  leaveAt: number;
  km: number;
  minutes: number;
}

/** Works back from the finish, so that what waiting can be done at home is done there. */
function latestStart(order: readonly Pickup[], start: RunStart) {
  const calls = followInOrder(order, start);
  const latest = calls.reduceRight(
    (servedBy, { pickup, leg, servedAt }) => {
      const { urgency, closesAt } = pickup;
      const lastCall = isClosedAt(pickup, servedAt) ? Infinity : (closesAt ?? Infinity);
      const wanted = urgency === 'keeps' ? Infinity : servedAt;
      return Math.min(servedBy, wanted, lastCall - CLOSING_MARGIN_MS) - leg;
    },
    calls.at(-1)?.servedAt ?? start.now,
  );
  return Math.max(start.now, latest);
}

function planTrip<Item extends Pickup>(byDue: readonly Item[], start: RunStart): Trip<Item> {
  const order = bestOrder(byDue, start);
  const leaveAt = latestStart(order, start);
  const stops: TripStop<Item>[] = [];
  for (const { pickup, arriveAt, servedAt } of followInOrder(order, { ...start, now: leaveAt })) {
    const last = stops.at(-1);
    const end = { doneAt: servedAt + COUNTER_MS, closed: isClosedAt(pickup, servedAt) };
    if (last?.pickups[0].storeId === pickup.storeId) {
      last.pickups.push(pickup);
      Object.assign(last, end);
    } else {
      const km = distanceKm(last?.pickups[0] ?? start.from, pickup);
      stops.push({
        pickups: [pickup],
        km,
        minutes: travelMinutes(km, start.mode),
        arriveAt,
        ...end,
      });
    }
  }
  return {
    stops,
    leaveAt,
    km: sum(stops.map((stop) => stop.km)),
    minutes: sum(stops.map((stop) => stop.minutes)),
  };
}

function homeAt({ stops, leaveAt }: Trip<Pickup>, { from, mode }: RunStart) {
  const last = stops.at(-1);
  return last ? last.doneAt + travelMs(last.pickups[0], from, mode) : leaveAt;
}

/** The fewest orders after which there is time to go home, and to stay a while. */
function firstTrip<Item extends Pickup>(byDue: readonly Item[], start: RunStart) {
  const { from, mode } = start;
  for (const [index, { dueAt }] of byDue.slice(0, MAX_TRIP_ORDERS).entries()) {
    const rest = byDue.slice(index + 1);
    const setOffs = rest.map((later) => later.dueAt - travelMs(from, later, mode));
    const homeBy = Math.min(...setOffs) - TIME_AT_HOME_MS;
    // Planning is the slow part, and no trip ends before its last order is due.
    if (Math.max(dueAt, start.now) > homeBy) continue;
    const trip = planTrip(byDue.slice(0, index + 1), start);
    if (homeAt(trip, start) <= homeBy) return trip;
  }
  return planTrip(byDue.slice(0, MAX_TRIP_ORDERS), start);
}

/** The trips that collect these orders, soonest first. Each begins at the same place. */
export function planTrips<Item extends Pickup>(pickups: readonly Item[], start: RunStart) {
  const trips: Trip<Item>[] = [];
  let waiting = [...pickups].sort((a, b) => a.dueAt - b.dueAt);
  let { now } = start;
  while (waiting.length > 0) {
    const trip = firstTrip(waiting, { ...start, now });
    trips.push(trip);
    waiting = waiting.slice(sum(trip.stops.map((stop) => stop.pickups.length)));
    now = homeAt(trip, start);
  }
  return trips;
}
