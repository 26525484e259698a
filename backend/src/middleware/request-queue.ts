import { SECOND } from '../lib/time';

/** In the order in which they are served under overload. */
const PRIORITIES = ['essential', 'checkout', 'ordinary', 'browsing'] as const;
export type Priority = (typeof PRIORITIES)[number];

/** Overload begins when this many requests are waiting, and one of them has waited this long. */
const OVERLOAD = { waiting: 100, waitMs: 3 * SECOND };
/** It ends when nothing has had to be refused for this long. */
const CALM_MS = 2 * SECOND;

/** Under overload, a request is refused past either limit. */
const LIMITS: Record<Priority, { waiting: number; waitMs: number }> = {
  essential: { waiting: Infinity, waitMs: Infinity },
  checkout: { waiting: 100, waitMs: 3 * SECOND },
  ordinary: { waiting: 100, waitMs: SECOND },
  browsing: { waiting: 100, waitMs: 100 },
};

/** A longer turn is a pause of the whole process, which says nothing about the load. */
const LONGEST_TURN_MS = 100;
/** Refusals take time too. */
const REFUSALS_A_TURN = 100;

/** Decides which waiting requests start, and which are refused. It has no clock of its own. */
export class RequestQueue<Request> {
  private readonly lanes = PRIORITIES.map((priority) => ({
    priority,
    waiting: [] as { request: Request; since: number }[],
  }));
  private now = 0;
  private overloadedUntil = 0;

  get length() {
    return this.lanes.reduce((sum, { waiting }) => sum + waiting.length, 0);
  }

  get isOverloaded() {
    return this.now < this.overloadedUntil;
  }

  add(priority: Priority, request: Request) {
    this.lanes[PRIORITIES.indexOf(priority)]?.waiting.push({ request, since: this.now });
  }

  /** One turn of the event loop. Without room in the database, only essential requests start. */
  turn(elapsedMs: number, { hasRoom }: { hasRoom: boolean }) {
    this.now += Math.min(elapsedMs, LONGEST_TURN_MS);
    const refused = this.isOverloaded || this.isBackedUp() ? this.shed() : [];
    if (refused.length > 0) this.overloadedUntil = this.now + CALM_MS;

    const started: Request[] = [];
    for (const { priority, waiting } of this.lanes) {
      const givesWay = this.isOverloaded && started.length > 0 && priority !== 'checkout';
      const next = priority === 'essential' || (hasRoom && !givesWay) ? waiting.shift() : null;
      if (next) started.push(next.request);
    }
    return { started, refused };
  }

  private isBackedUp() {
    const since = Math.min(...this.lanes.map(({ waiting }) => waiting[0]?.since ?? Infinity));
    return this.length >= OVERLOAD.waiting && this.now - since >= OVERLOAD.waitMs;
  }

  /** Takes out those that have waited too long, and the newest of a lane that is too long. */
  private shed() {
    return this.lanes.flatMap(({ priority, waiting }) => {
      const limit = LIMITS[priority];
      const late = waiting
        .slice(0, REFUSALS_A_TURN)
        .filter(({ since }) => this.now - since >= limit.waitMs);
      waiting.splice(0, late.length);
      const surplus = waiting.splice(Math.max(limit.waiting, waiting.length - REFUSALS_A_TURN));
      return [...late, ...surplus].map(({ request }) => request);
    });
  }
}
