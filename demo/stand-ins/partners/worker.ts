import { setTimeout as sleep } from 'node:timers/promises';
import { type Api, ApiError, type PartnerOrder } from '@home-delivery/core';
import { followOrders } from './feed';

const RETRY_SECONDS = 1;
/** A timer can't be set much further ahead than this. */
const LONGEST_WAIT_MS = 2 ** 31 - 1;

/** Waiting ends with an error when the task is no longer wanted. */
export interface Clock {
  /** Scaled by the pace. */
  wait(seconds: number): Promise<void>;
  /** Until a moment, give or take some seconds that are scaled by the pace. */
  waitUntil(moment: string, seconds?: number): Promise<void>;
}

export interface Duty {
  /** A task goes on while this stays the same. Without one, every event starts it anew. */
  stage?: (order: PartnerOrder) => string;
  task: (order: PartnerOrder, clock: Clock) => Promise<unknown>;
}

function clockFor(pace: number, signal: AbortSignal): Clock {
  const pause = (ms: number) =>
    sleep(Math.min(Math.max(ms, 0), LONGEST_WAIT_MS), undefined, { signal });
  return {
    wait: (seconds) => pause(seconds * pace * 1000),
    waitUntil: (moment, seconds = 0) =>
      pause(Date.parse(moment) + seconds * pace * 1000 - Date.now()),
  };
}

/** A refusal means that someone else moved the order first, and the feed will say how. */
const isWorthRetrying = (error: unknown) =>
  error instanceof ApiError && (error.unreachable || error.status >= 500);

async function persevere(task: () => Promise<unknown>, signal: AbortSignal) {
  try {
    await task();
  } catch (error) {
    if (!isWorthRetrying(error)) return;
    await sleep(RETRY_SECONDS * 1000, undefined, { signal }).catch(() => undefined);
    if (!signal.aborted) await persevere(task, signal);
  }
}

/** Follows the feed, and keeps one task of each duty going for each order. */
export function startWorker(api: Api, pace: number, duties: Duty[]) {
  const shift = new AbortController();
  const tasks = new Map<
    string,
    { stage?: string; control: AbortController; done: Promise<void> }
  >();

  function attend(order: PartnerOrder, duty: Duty, index: number) {
    const key = `${order.id} ${index}`;
    const [stage, running] = [duty.stage?.(order), tasks.get(key)];
    if (shift.signal.aborted || (stage && stage === running?.stage)) return;
    running?.control.abort();

    const control = new AbortController();
    const task = () => duty.task(order, clockFor(pace, control.signal));
    const done = persevere(task, control.signal).then(() => {
      if (!control.signal.aborted) tasks.delete(key);
    });
    tasks.set(key, { stage, control, done });
  }

  const following = followOrders(
    api,
    (order) => duties.forEach((duty, index) => attend(order, duty, index)),
    shift.signal,
  );

  return {
    async close() {
      shift.abort();
      for (const { control } of tasks.values()) control.abort();
      await Promise.all([following, ...[...tasks.values()].map(({ done }) => done)]);
    },
  };
}
