import { distanceKm } from '../rules/geo';
import { sum } from '../rules/money';
import { HOUR, MINUTE } from '../rules/time';
import {
  COUNTER_MINUTES,
  type PickupStop,
  type RunStart,
  bestStopOrder,
  callAt,
} from './stop-order';
import { travelMinutes } from './travel';

export { COUNTER_MINUTES, type PickupStop, type RunStart };

const MAX_RUN_STOPS = 20;
/** An order due this long after the first belongs to another trip. */
const RUN_WINDOW_MS = 3 * HOUR;
/** Setting off later than necessary never brings a visit nearer to closing time than this. */
const CLOSING_MARGIN_MS = 10 * MINUTE;

export interface RunVisit<Stop> {
  stop: Stop;
  /** The way here from the previous stop, or from the start. */
  km: number;
  minutes: number;
  arriveAt: number;
  doneAt: number;
  /** The store would be closed before it could hand the order over. */
  closed: boolean;
}

export interface PickupRun<Stop> {
  visits: RunVisit<Stop>[];
  /** The latest start that costs nothing: the same finish, and the same stores open. */
  leaveAt: number;
  finishAt: number;
  km: number;
  minutes: number;
  /** Stops left for another trip, soonest first. */
  later: Stop[];
}

function follow<Stop extends PickupStop>(stops: Stop[], { from, now, mode }: RunStart) {
  const visits: RunVisit<Stop>[] = [];
  for (const stop of stops) {
    const previous = visits.at(-1);
    const km = distanceKm(previous?.stop ?? from, stop);
    const minutes = travelMinutes(km, mode);
    const arriveAt = (previous?.doneAt ?? now) + minutes * MINUTE;
    visits.push({ stop, km, minutes, arriveAt, ...callAt(stop, arriveAt) });
  }
  return visits;
}

/** Works back from the finish, so that the waiting is done at home and not at a counter. */
const latestStart = (visits: RunVisit<PickupStop>[], finishAt: number) =>
  visits.reduceRight((doneBy, { stop, minutes, closed }) => {
    const lastCall =
      closed || stop.closesAt === null ? Infinity : stop.closesAt - CLOSING_MARGIN_MS;
    return Math.min(doneBy - COUNTER_MINUTES * MINUTE, lastCall) - minutes * MINUTE;
  }, finishAt);

/** One trip that collects several takeaway orders. */
export function planPickupRun<Stop extends PickupStop>(
  stops: readonly Stop[],
  start: RunStart,
): PickupRun<Stop> {
  const byDue = [...stops].sort((a, b) => a.readyAt - b.readyAt);
  const firstDue = Math.max(start.now, byDue[0]?.readyAt ?? start.now);
  const trip = byDue
    .filter((stop) => stop.readyAt <= firstDue + RUN_WINDOW_MS)
    .slice(0, MAX_RUN_STOPS);

  const order = bestStopOrder(trip, start);
  const promptly = follow(order, start);
  const finishAt = promptly.at(-1)?.doneAt ?? start.now;
  const leaveAt = Math.max(start.now, latestStart(promptly, finishAt));
  const visits = follow(order, { ...start, now: leaveAt });
  return {
    visits,
    leaveAt,
    finishAt,
    km: sum(visits.map((visit) => visit.km)),
    minutes: sum(visits.map((visit) => visit.minutes)),
    later: byDue.slice(trip.length),
  };
}
