import { MINUTE } from '@home-delivery/core';
import { useEffect } from 'react';
import { z } from 'zod';
import { useFormat } from '@/hooks/use-format';
import { now } from '@/lib/clock';
import { useWaitingPickups } from '@/services/orders';
import { pushService } from '@/services/push';
import { persistedStore } from '@/stores/persisted';
import { useTravelMode } from '@/stores/travel-mode';
import { pickupReminders, type Reminder } from './reminders';
import { useTripStart } from './use-trip-start';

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
  const orders = useWaitingPickups().data;
  const format = useFormat();
  const { mode } = useTravelMode();
  const { from: start, isLoading } = useTripStart();
  const { lat, lng } = start ?? {};

  useEffect(() => {
    // A start that is about to change would send a reminder early, or forget one that has gone off.
    if (!orders || isLoading) return;
    const from = lat === undefined || lng === undefined ? null : { lat, lng };
    setReminders(pickupReminders(orders, { from, now: now(), mode }, format));
  }, [orders, isLoading, lat, lng, mode, format]);
}
