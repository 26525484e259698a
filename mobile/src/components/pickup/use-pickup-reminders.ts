import { useEffect } from 'react';
import { useFormat } from '@/hooks/use-format';
import { useTripStart } from '@/hooks/use-trip-start';
import { now } from '@/lib/clock';
import { pickupReminders } from '@/lib/orders/reminders';
import { useWaitingPickups } from '@/services/orders';
import { setReminders } from '@/services/reminders';
import { useTravelMode } from '@/stores/travel-mode';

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
