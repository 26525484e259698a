import { type Order, isHandedOver, statusPath } from '@home-delivery/core';
import { ReviewCard } from '@/components/reviews/review-card';
import { ZoneNote } from '@/components/stores/zone-note';
import { Card } from '@/components/ui/card';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';
import { reachedAt } from '@/lib/orders/changes';
import { CancelOrder } from './cancel-order';
import { CancellationNotice } from './cancellation-notice';
import { STATUS_LOOKS } from './order-words';
import { Receipt } from './receipt';

function timelineSteps(order: Order, format: Format) {
  const path =
    order.status === 'cancelled'
      ? order.timeline.map((step) => step.status)
      : statusPath(order.fulfilment);
  const latest = path.indexOf(order.status);
  const latestState =
    order.status === 'cancelled' ? 'failed' : isHandedOver(order.status) ? 'done' : 'current';

  return path.map((status, index): TimelineStep => {
    const at = reachedAt(order, status);
    return {
      label: STATUS_LOOKS[status].label,
      time: at && format.clock(at, order.store.timeZone),
      state: index === latest ? latestState : index < latest ? 'done' : 'upcoming',
    };
  });
}

/** What a delivery and a takeaway both show, under their own heads. */
export function OrderDetails({ order }: { order: Order }) {
  const format = useFormat();
  return (
    <>
      <CancelOrder order={order} />
      {order.status === 'cancelled' && <CancellationNotice order={order} />}
      <Card padding="none" className="gap-2 px-2 py-3.5">
        <Timeline steps={timelineSteps(order, format)} />
        <ZoneNote at={order.createdAt} timeZone={order.store.timeZone} />
      </Card>
      {order.review && <ReviewCard title="Your review" review={order.review} />}
      <Receipt order={order} />
    </>
  );
}
