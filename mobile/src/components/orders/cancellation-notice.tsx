import { HANDOVER, type Order } from '@home-delivery/core';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';

function refundText({ paymentMethodId, refundedMinor, totalMinor }: Order, format: Format) {
  if (paymentMethodId === HANDOVER || totalMinor === 0) return 'Nothing was charged.';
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
