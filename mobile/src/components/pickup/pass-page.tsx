import type { Order } from '@home-delivery/core';
import IdCard from 'lucide-react-native/icons/id-card';
import { ClosedOrderActions } from '@/components/orders/closed-order-actions';
import { OrderDetails } from '@/components/orders/order-details';
import { Page } from '@/components/shell/page';
import { FadeUp } from '@/components/ui/fade-up';
import { Notice } from '@/components/ui/notice';
import { isActive } from '@/lib/orders/changes';
import { needsId } from '@/lib/orders/pickups';
import { ArrivalBar } from './arrival-bar';
import { PassCard } from './pass-card';
import { PassTiming } from './pass-timing';
import { PickupRunLink } from './pickup-run-link';
import { SharePass } from './share-pass';

export function PassPage({ order }: { order: Order }) {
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
