import type { OrderEvent } from '../../generated/sqlite/client';
import type { Dependencies } from '../../lib/dependencies';

const BATCH_SIZE = 500;
/** How long an event that another process wrote can go unnoticed. */
const POLL_MS = 200;

export type EventHead = Pick<OrderEvent, 'number' | 'userId' | 'orderId' | 'status'>;

/** Follows the event table, whoever writes to it, and hands each event to `onEvents` once. */
export async function openEventTail(
  { db, log }: Dependencies,
  onEvents: (events: EventHead[]) => Promise<void>,
) {
  const readNewest = async () =>
    (await db.read.orderEvent.aggregate({ _max: { number: true } }))._max.number ?? 0n;
  let position = await readNewest();
  let stopped = false;
  const waiters = new Set<(moved: boolean) => void>();

  async function readOn() {
    while (!stopped) {
      const events = await db.read.orderEvent.findMany({
        where: { number: { gt: position } },
        select: { number: true, userId: true, orderId: true, status: true },
        orderBy: { number: 'asc' },
        take: BATCH_SIZE,
      });
      const last = events.at(-1);
      if (!last) return;
      await onEvents(events);
      position = last.number;
      for (const wake of waiters) wake(true);
      if (events.length < BATCH_SIZE) return;
    }
  }

  let current = Promise.resolve();
  let next: Promise<void> | null = null;
  /** Resolves once all that was committed before the call is handed on. Callers share a read. */
  const catchUp = () =>
    (next ??= current.then(() => {
      next = null;
      // An outage is reported by the requests that it fails. The next read makes up for this one.
      current = readOn().catch((err: unknown) => log.debug({ err }, 'could not read events'));
      return current;
    }));
  const polling = setInterval(() => void catchUp(), POLL_MS).unref();

  return {
    catchUp,
    position: () => position,
    /** Continues from the newest event, after a restore has lowered the event numbers. */
    async restart() {
      await catchUp();
      position = await readNewest();
    },
    /** True once the tail is past `from`. False if the time runs out, or the server stops. */
    movesPast(from: bigint, withinMs: number): Promise<boolean> {
      if (stopped || withinMs <= 0) return Promise.resolve(false);
      if (position > from) return Promise.resolve(true);
      return new Promise((resolve) => {
        const timer = setTimeout(wake, withinMs, false);
        function wake(moved: boolean) {
          clearTimeout(timer);
          waiters.delete(wake);
          resolve(moved);
        }
        waiters.add(wake);
      });
    },
    async stop() {
      stopped = true;
      clearInterval(polling);
      for (const wake of waiters) wake(false);
      await current;
    },
  };
}
export type EventTail = Awaited<ReturnType<typeof openEventTail>>;
