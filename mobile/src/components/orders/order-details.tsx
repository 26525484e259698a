import { isHandedOver, type Order, statusPath } from '@home-delivery/core';
import { ReviewCard } from '@/components/reviews/review-card';
import { Card } from '@/components/ui/card';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import { ZoneNote } from '@/components/ui/zone-note';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';
import { isActive, reachedAt } from '@/lib/orders/changes';
import { STATUS_LOOKS } from '@/lib/orders/order-words';
import { CancelOrder } from './cancel-order';
import { HelpCard } from './help/help-card';
import { MakeListButton } from './make-list-button';
import { CancellationNotice } from './order-notices';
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

/** The lower part of an order's page, the same for delivery and takeaway. */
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
      <HelpCard order={order} />
      {order.review && (
        <ReviewCard
          title={
            order.review.removed ? 'Your review was removed, and only you see it' : 'Your review'
          }
          review={order.review}
        />
      )}
      <Receipt order={order} />
      {!isActive(order) && <MakeListButton order={order} />}
    </>
  );
}
