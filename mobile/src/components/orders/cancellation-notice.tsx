import type { Order } from '@home-delivery/core';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';
import { isUncharged } from '@/lib/orders/amounts';

function refundText(order: Order, format: Format) {
  const { refundedMinor, totalMinor } = order;
  if (isUncharged(order)) return 'Nothing was charged.';
  if (order.refundDelayed)
    return `Your refund of ${format.money(totalMinor)} is delayed: we have to repay it another way.`;
  return refundedMinor > 0
    ? `${format.money(refundedMinor)} has been refunded.`
    : `Your refund of ${format.money(totalMinor)} is on its way.`;
}

export function CancellationNotice({ order }: { order: Order }) {
  return (
    <Notice
      tone="warning"
      title={order.cancelReason ?? 'This order was cancelled'}
      message={refundText(order, useFormat())}
    />
  );
}
