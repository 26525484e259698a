import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { MINUTE, SECOND } from '../lib/time';
import { forgetExpiredSessions } from '../services/accounts/sessions';
import { closeDeadSockets } from '../services/events/sockets';
import {
  cancelOverdueOrder,
  cancelUnansweredOrder,
  findOverdueOrders,
  findUnansweredOrders,
} from '../services/orders/timeouts';
import { findDueCharges, finishCharge } from '../services/payments/charges';
import { findOwedRefunds, sendRefund } from '../services/payments/refunds';
import { findDueErasures, sendErasure } from '../services/personal-data/owed-erasures';
import { deleteUnusedPhotos } from '../services/prescriptions/photos';

type Work = (context: Context, stopping?: AbortSignal) => Promise<void>;

const BATCH_SIZE = 20;

/** Works until nothing is due. Handling a row must make it no longer due, or throw. */
const forEachDue =
  <Row>(
    find: (context: Context, take: number) => Promise<Row[]>,
    handle: (context: Context, row: Row) => Promise<void>,
  ): Work =>
  async (context, stopping) => {
    while (!stopping?.aborted) {
      const rows = await find(context, BATCH_SIZE);
      // What a restore brought back may look overdue before it has been held.
      if (rows.length > 0) await context.restoreWatch.check();
      const outcomes = await Promise.allSettled(rows.map((row) => handle(context, row)));
      for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
      if (rows.length < BATCH_SIZE) return;
    }
  };

/** Everything that is pending, owed or overdue. Any number of servers may run these at once. */
const TASKS: Record<string, [everyMs: number, work: Work]> = {
  restores: [SECOND / 2, ({ restoreWatch }) => restoreWatch.check()],
  positions: [SECOND / 2, ({ positions }) => positions.save()],
  'unanswered orders': [SECOND, forEachDue(findUnansweredOrders, cancelUnansweredOrder)],
  'overdue orders': [10 * SECOND, forEachDue(findOverdueOrders, cancelOverdueOrder)],
  charges: [SECOND, forEachDue(findDueCharges, finishCharge)],
  refunds: [SECOND, forEachDue(findOwedRefunds, sendRefund)],
  'feed positions': [5 * SECOND, ({ feedReaders }) => feedReaders.save()],
  erasures: [10 * SECOND, forEachDue(findDueErasures, sendErasure)],
  'write-ahead log': [10 * SECOND, async ({ db }) => db.emptyLog?.()],
  sockets: [30 * SECOND, (context) => closeDeadSockets(context, context.sockets)],
  sessions: [10 * MINUTE, forgetExpiredSessions],
  photos: [10 * MINUTE, deleteUnusedPhotos],
};

/** Does every task once. */
export async function sweep(context: Context) {
  for (const [, work] of Object.values(TASKS)) await work(context);
}

/** Repeats each task at its own pace, so that a slow gateway holds up nothing else. */
export function startSweeping(context: Context) {
  const stopper = new AbortController();
  const { signal } = stopper;
  setMaxListeners(Object.keys(TASKS).length, signal);

  const running = Object.entries(TASKS).map(async ([task, [everyMs, work]]) => {
    let wasFailing = false;
    while (!signal.aborted) {
      try {
        await work(context, signal);
        wasFailing = false;
      } catch (err) {
        // Once for each outage, not once a second.
        if (!wasFailing) context.log.error({ err, task }, 'a background task failed');
        wasFailing = true;
      }
      await sleep(everyMs, null, { signal, ref: false }).catch(() => null);
    }
  });

  return {
    async stop() {
      stopper.abort();
      await Promise.all(running);
    },
  };
}
