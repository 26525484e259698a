import type { Order } from '@home-delivery/core';
import IdCard from 'lucide-react-native/icons/id-card';
import { ArrivalBar } from '@/components/pickup/pass/arrival-bar';
import { PassCard } from '@/components/pickup/pass/pass-card';
import { PassTiming } from '@/components/pickup/pass/pass-timing';
import { SharePass } from '@/components/pickup/pass/share-pass';
import { needsId } from '@/components/pickup/pickups';
import { PickupRunLink } from '@/components/pickup/run/pickup-run-link';
import { Page } from '@/components/shell/page';
import { FadeUp } from '@/components/ui/fade-up';
import { Notice } from '@/components/ui/notice';
import { isActive } from '@/lib/orders/changes';
import { ClosedOrderActions } from './closed-order-actions';
import { OrderDetails } from './order-details';

export function PickupPage({ order }: { order: Order }) {
  const isWaiting = isActive(order);
  const shareableCode = isWaiting && !needsId(order) && order.pickupCode;

  return (
    <Page
      title="Pickup pass"
      back="/orders"
      offlineHint={isWaiting ? 'Your pass still works.' : undefined}
      accessory={shareableCode && <SharePass order={order} code={shareableCode} />}
      footer={isWaiting ? <ArrivalBar order={order} /> : <ClosedOrderActions order={order} />}
    >
      {isWaiting && needsId(order) && (
        <Notice
          tone="age"
          icon={IdCard}
          title="Bring your ID"
          message="The store checks it, so this pass can't be shared."
        />
      )}
      {order.notCollected && (
        <Notice
          tone="warning"
          title="This order wasn't collected"
          message="Ask the store whether it still has it. Your code works if it does."
        />
      )}
      <FadeUp>
        <PassCard order={order} />
      </FadeUp>
      {isWaiting && <PassTiming order={order} />}
      {isWaiting && <PickupRunLink />}
      <OrderDetails order={order} />
    </Page>
  );
}
