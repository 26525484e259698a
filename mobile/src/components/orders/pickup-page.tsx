import type { Order } from '@home-delivery/core';
import { AddToCalendar } from '@/components/pickup/pass/add-to-calendar';
import { ArrivalBar } from '@/components/pickup/pass/arrival-bar';
import { PassCard } from '@/components/pickup/pass/pass-card';
import { ExactAlarmsNotice, PassWarnings } from '@/components/pickup/pass/pass-notices';
import { SharePass } from '@/components/pickup/pass/share-pass';
import { needsId } from '@/components/pickup/pickups';
import { PickupRunLink } from '@/components/pickup/run/pickup-run-link';
import { usePickupPlan } from '@/components/pickup/use-pickup-plan';
import { Page } from '@/components/shell/page';
import { FadeUp } from '@/components/ui/fade-up';
import { Notice } from '@/components/ui/notice';
import { isActive } from '@/lib/orders/changes';
import { ClosedOrderActions } from './closed-order-actions';
import { OrderDetails } from './order-details';
import { ShortageNotice } from './order-notices';

export function PickupPage({ order }: { order: Order }) {
  const isWaiting = isActive(order);
  const plan = usePickupPlan({ watch: isWaiting });
  const state = plan.stateOf(order);
  const isAhead = isWaiting && state.dueAt > plan.now;
  const shareableCode = isWaiting && !needsId(order) && order.pickupCode;

  return (
    <Page
      title="Pickup pass"
      back="/orders"
      offlineHint={isWaiting ? 'Your pass still works.' : undefined}
      accessory={shareableCode && <SharePass order={order} code={shareableCode} />}
      footer={
        isWaiting ? <ArrivalBar order={order} plan={plan} /> : <ClosedOrderActions order={order} />
      }
    >
      {isWaiting && <PassWarnings order={order} state={state} />}
      {isWaiting && <ShortageNotice order={order} />}
      {order.notCollected && (
        <Notice
          tone="warning"
          title="This order wasn't collected"
          message="Ask the store whether it still has it. Your code works if it does."
        />
      )}
      <FadeUp>
        <PassCard order={order} plan={plan} />
      </FadeUp>
      {isAhead && <ExactAlarmsNotice />}
      {isAhead && order.pickupAt && <AddToCalendar order={order} plan={plan} />}
      {isWaiting && <PickupRunLink />}
      <OrderDetails order={order} />
    </Page>
  );
}
