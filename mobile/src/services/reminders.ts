import { MINUTE } from '@home-delivery/core';
import { z } from 'zod';
import { now } from '@/lib/clock';
import type { Reminder } from '@/lib/orders/reminders';
import { persistedStore } from '@/stores/persisted';
import { pushService } from './push';

/** A reminder that has gone off comes again only if its time moves this far ahead. */
const WORTH_REPEATING_MS = 5 * MINUTE;

/** When each reminder goes, or went, off. Saved so that a relaunch repeats none. */
const useSchedule = persistedStore({
  name: 'reminders',
  keptFor: 'session',
  schema: z.object({ times: z.record(z.string(), z.number()) }),
  initial: { times: {} },
});

/** Makes these the only reminders. A phone holds them itself, so they fire with the app closed. */
export function setReminders(reminders: Reminder[]) {
  const earlier = useSchedule.getState().times;
  const times: Record<string, number> = {};

  for (const { at, ...push } of reminders) {
    const wait = Math.max(0, at - now());
    const lastTime = earlier[push.id] ?? Infinity;
    const isDone = lastTime <= now() && wait < WORTH_REPEATING_MS;
    times[push.id] = isDone ? lastTime : now() + wait;
    if (!isDone) void pushService.show(push, wait);
  }
  for (const id of Object.keys(earlier)) if (!(id in times)) void pushService.cancel(id);
  useSchedule.setState({ times });
}
