import { MINUTE } from '@home-delivery/core';
import { useEffect } from 'react';
import { z } from 'zod';
import { useFormat } from '@/hooks/use-format';
import { now } from '@/lib/clock';
import { pushService } from '@/services/push';
import { useShouldAskForExactAlarms } from '@/services/push/exact-alarms';
import { persistedStore } from '@/stores/persisted';
import { pickupReminders, type Reminder } from './reminders';
import { usePickupsToFetch } from './use-pickup-plan';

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
function setReminders(reminders: Reminder[]) {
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

export function usePickupReminders() {
  const { orders, from: start, mode, isLoading } = usePickupsToFetch();
  const format = useFormat();
  // Android keeps a reminder as inexact as it was when it was set, so they are set again.
  const mayBeInexact = useShouldAskForExactAlarms();
  const { lat, lng } = start ?? {};

  useEffect(() => {
    // A start that is about to change would send a reminder early, or forget one that has gone off.
    if (!orders || isLoading) return;
    const from = lat === undefined || lng === undefined ? null : { lat, lng };
    setReminders(pickupReminders(orders, { from, now: now(), mode }, format));
  }, [orders, isLoading, lat, lng, mode, format, mayBeInexact]);
}
