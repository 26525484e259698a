import { setTimeout as sleep } from 'node:timers/promises';
import { type Api, ApiError, type PartnerOrder } from '@home-delivery/core';
import { followOrders, RETRY_MS } from './feed';

/** Seconds are scaled by the pace. Waiting ends with an error when the task is no longer wanted. */
function clockFor(pace: number, signal: AbortSignal) {
  const pause = (ms: number) => sleep(Math.max(ms, 0), undefined, { signal });
  const second = pace * 1000;
  return {
    wait: (seconds: number) => pause(seconds * second),
    waitUntil: (moment: string, seconds = 0) =>
      pause(Date.parse(moment) + seconds * second - Date.now()),
    secondsSince: (moment: string) => (Date.now() - Date.parse(moment)) / second,
  };
}
export type Clock = ReturnType<typeof clockFor>;

/** When the order reached its present status. Timing by this carries on across a restart. */
export const lastStepAt = ({ timeline, createdAt }: PartnerOrder) =>
  timeline.at(-1)?.at ?? createdAt;

interface Duty {
  /** What makes the task start anew. */
  on: 'new status' | 'any event';
  task: (order: PartnerOrder, clock: Clock) => Promise<void>;
}

interface Running {
  status: PartnerOrder['status'];
  control: AbortController;
  done: Promise<void>;
}

async function persevere(task: () => Promise<void>, signal: AbortSignal) {
  for (let pause = 0; ; pause = RETRY_MS) {
    try {
      await sleep(pause, undefined, { signal });
      await task();
      return;
    } catch (error) {
      if (signal.aborted) return;
      if (!(error instanceof ApiError)) throw error;
      // A refusal means that someone else moved the order first, and the feed will say how.
      if (!error.unreachable && error.status < 500) return;
    }
  }
}

/** Follows the feed, and keeps one task of each duty going for each order. */
export function startWorker(api: Api, pace: number, duties: Duty[]) {
  const shift = new AbortController();
  const tasks = new Map<string, Running>();

  function attend(order: PartnerOrder, duty: Duty, index: number) {
    const key = `${order.id} ${index}`;
    const running = tasks.get(key);
    const goesOn = duty.on === 'new status' && running?.status === order.status;
    if (shift.signal.aborted || goesOn) return;
    running?.control.abort();

    const control = new AbortController();
    const task = () => duty.task(order, clockFor(pace, control.signal));
    const done = persevere(task, control.signal).then(() => {
      if (!control.signal.aborted) tasks.delete(key);
    });
    tasks.set(key, { status: order.status, control, done });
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
