import { isHandedOver, type Order, statusPath } from '@home-delivery/core';
import { ReviewCard } from '@/components/reviews/review-card';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Timeline, type TimelineStep } from '@/components/ui/timeline';
import { ZoneNote } from '@/components/ui/zone-note';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';
import { isUncharged } from '@/lib/orders/amounts';
import { isActive, reachedAt } from '@/lib/orders/changes';
import { STATUS_LOOKS } from '@/lib/orders/order-words';
import { CancelOrder } from './cancel-order';
import { MakeListButton } from './make-list-button';
import { Receipt } from './receipt';

function refundText(order: Order, format: Format) {
  const { refundedMinor, totalMinor } = order;
  if (isUncharged(order)) return 'Nothing was charged.';
  if (order.refundDelayed)
    return `Your refund of ${format.money(totalMinor)} is delayed: we have to repay it another way.`;
  return refundedMinor > 0
    ? `${format.money(refundedMinor)} has been refunded.`
    : `Your refund of ${format.money(totalMinor)} is on its way.`;
}

function CancellationNotice({ order }: { order: Order }) {
  return (
    <Notice
      tone="warning"
      title={order.cancelReason ?? 'This order was cancelled'}
      message={refundText(order, useFormat())}
    />
  );
}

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
      {order.review && <ReviewCard title="Your review" review={order.review} />}
      <Receipt order={order} />
      {!isActive(order) && <MakeListButton order={order} />}
    </>
  );
}
