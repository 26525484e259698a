import type { Order } from '@home-delivery/core';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { clockText } from '@/lib/orders/order-words';
import { useTravelMode } from '@/stores/travel-mode';
import { LeaveBy } from '../leave-by';
import { planRun } from '../pickups';
import { useTripStart } from '../use-trip-start';

/** When to set off for this order alone. A customer who is already there needs none of it. */
export function PassTiming({ order }: { order: Order }) {
  const format = useFormat();
  const now = useNow(5000);
  const { from } = useTripStart({ watch: true });
  const { mode } = useTravelMode();
  if (!from || order.arrival?.state === 'here') return null;

  const trip = planRun([order], { from, now, mode });
  return (
    <>
      {trip.visits.some((visit) => visit.closed) && (
        <Notice
          tone="warning"
          title="The store would be closed when you get there"
          message="Take a quicker way, or ask the store to keep your order."
        />
      )}
      {!order.arrival && (
        <Card padding="none">
          <LeaveBy trip={trip} time={clockText(trip.leaveAt, order, format, now)} now={now} />
        </Card>
      )}
    </>
  );
}
