import type { Order } from '@home-delivery/core';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import type { Format } from '@/lib/format';
import { isUncharged, netTotalMinor } from '@/lib/orders/amounts';
import { supplyText } from './supply-words';

/** For an order that is under way, whose receipt is far down the page. */
export function ShortageNotice({ order }: { order: Order }) {
  const { money } = useFormat();
  const changes = order.lines.flatMap((line) => {
    const supply = supplyText(line);
    return supply ? `${line.name}: ${supply}` : [];
  });
  if (changes.length === 0) return null;
  const totalMinor = netTotalMinor(order);
  const cost = `Your total ${totalMinor < order.totalMinor ? 'is now' : 'stays'} ${money(totalMinor)}.`;
  return <Notice title="Your order has changed" message={[...changes, cost].join('\n')} />;
}

function refundText(order: Order, { money }: Format) {
  if (isUncharged(order)) return 'Nothing was charged.';
  const { refundedMinor, refundOwedMinor, refundDelayed, handoverFailed } = order;
  const progress = refundDelayed ? 'is delayed: we have to repay it another way' : 'is on its way';
  const sentences = [
    refundedMinor > 0 && `${money(refundedMinor)} has been refunded.`,
    refundOwedMinor > 0 && `Your refund of ${money(refundOwedMinor)} ${progress}.`,
    handoverFailed &&
      netTotalMinor(order) > 0 &&
      "It isn't refunded automatically. Use Get help to tell us what happened.",
  ];
  return sentences.filter(Boolean).join(' ');
}

export function CancellationNotice({ order }: { order: Order }) {
  const reason = order.cancelReason ?? 'This order was cancelled';
  return (
    <Notice
      tone="warning"
      title={order.handoverFailed ? `Your order couldn't be handed over: ${reason}` : reason}
      message={refundText(order, useFormat())}
    />
  );
}
