import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { DAY } from '../../lib/time';
import { type HolidayRegion, type Interval, wallClockIntervals } from './wall-clock';
import { stretchesBetween } from './zones';

interface Schedule {
  hours: string;
  timeZone: string;
}

type Store = Schedule & { paused: boolean | 0 | 1 };

export interface Opening {
  isOpen: boolean;
  opensAt: string | null;
  closesAt: string | null;
}

/** Hours are expanded in fixed blocks of time, so that stores and requests share the work. */
const BLOCK = 14 * DAY;
/** An opening is kept for a day at most, so this always covers the coming week. */
const LOOK_AHEAD = 8 * DAY;
const PREPARED_FOR = 3 * DAY;
const TURN_MS = 5;

function* intervalsOfBlock({ hours, timeZone }: Schedule, region: HolidayRegion, start: number) {
  const onTheWall = wallClockIntervals(hours, region, start - DAY, start + BLOCK + DAY) ?? [];
  for (const { from, to, offset } of stretchesBetween(timeZone, start, start + BLOCK)) {
    for (const open of onTheWall) {
      yield { from: Math.max(open.from - offset, from), to: Math.min(open.to - offset, to) };
    }
  }
}

/**
 * When the hours say "open" between two moments, in order, joined across midnight and cut off at
 * both ends. Unreadable hours are never open. `paused` is the caller's to check.
 */
export function openIntervals(schedule: Schedule, region: HolidayRegion, from: number, to: number) {
  const intervals: Interval[] = [];
  for (let start = Math.floor(from / BLOCK) * BLOCK; start < to; start += BLOCK) {
    for (const open of intervalsOfBlock(schedule, region, start)) {
      const part = { from: Math.max(open.from, from), to: Math.min(open.to, to) };
      if (part.from >= part.to) continue;
      const last = intervals.at(-1);
      if (last?.to === part.from) last.to = part.to;
      else intervals.push(part);
    }
  }
  return intervals;
}

const CLOSED: Opening = { isOpen: false, opensAt: null, closesAt: null };

/** Caches its last answer until that changes, so a search can ask for thousands of stores. */
export class Timetable {
  private opening = CLOSED;
  private validFrom = 0;
  private validUntil = 0;
  private span: Interval = { from: 0, to: 0 };
  private intervals: Interval[] = [];

  constructor(
    private readonly schedule: Schedule,
    private readonly region: HolidayRegion,
  ) {}

  at(now: number): Opening {
    if (now < this.validFrom || now >= this.validUntil) this.workOut(now);
    return this.opening;
  }

  /** Reads the hours far enough ahead that `at` needn't for the next `forMs`. */
  prepare(now: number, forMs: number) {
    if (this.span.from <= now && now + forMs + LOOK_AHEAD <= this.span.to) return;
    this.span = { from: now, to: now + LOOK_AHEAD + PREPARED_FOR };
    this.intervals = openIntervals(this.schedule, this.region, now, this.span.to);
  }

  private workOut(now: number) {
    this.prepare(now, 0);
    const horizon = now + LOOK_AHEAD;
    const next = this.intervals.find(({ to }) => to > now);
    const isOpen = next !== undefined && next.from <= now;
    const changesAt = (isOpen ? next.to : next?.from) ?? horizon;
    const change = changesAt < horizon ? new Date(changesAt).toISOString() : null;
    this.opening = { isOpen, opensAt: isOpen ? null : change, closesAt: isOpen ? change : null };
    this.validFrom = now;
    this.validUntil = Math.min(changesAt, now + DAY);
  }
}

/** Parses many stores' hours in short slices, so that no request does it or waits for it. */
export async function prepareTimetables(all: Iterable<Timetable>, now: number, stop?: AbortSignal) {
  let turnEnds = performance.now() + TURN_MS;
  for (const timetable of all) {
    if (stop?.aborted) return;
    timetable.prepare(now, DAY);
    timetable.at(now);
    if (performance.now() < turnEnds) continue;
    await yieldToRequests();
    turnEnds = performance.now() + TURN_MS;
  }
}

const timetables = new LRUCache<string, Timetable>({ max: 50_000 });

/** Stores with the same hours in the same zone share one. A paused store's is never open. */
export function timetableOf(store: Store, region: HolidayRegion) {
  const schedule = { hours: store.paused ? 'off' : store.hours, timeZone: store.timeZone };
  const key = `${region.country} ${region.state ?? ''} ${schedule.timeZone} ${schedule.hours}`;
  let timetable = timetables.get(key);
  if (!timetable) timetables.set(key, (timetable = new Timetable(schedule, region)));
  return timetable;
}

export const openingOf = (store: Store, region: HolidayRegion, now: Date) =>
  timetableOf(store, region).at(now.getTime());
