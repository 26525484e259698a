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
  const { lat, lng } = useTripStart() ?? {};

  useEffect(() => {
    const from = lat === undefined || lng === undefined ? null : { lat, lng };
    if (orders) setReminders(pickupReminders(orders, { from, now: now(), mode }, format));
  }, [orders, lat, lng, mode, format]);
}
