import type { Order } from '@home-delivery/core';
import { Page } from '@/components/shell/page';
import { FadeUp } from '@/components/ui/fade-up';
import { isActive } from '@/lib/orders/changes';
import { AgentCard } from './agent-card';
import { ClosedOrderActions } from './closed-order-actions';
import { DeliveryHero } from './delivery-hero';
import { OrderDetails } from './order-details';
import { ShortageNotice } from './order-notices';
import { TrackingMap } from './tracking-map';

export function DeliveryPage({ order }: { order: Order }) {
  const isOpen = isActive(order);
  return (
    <Page
      title={order.store.name}
      back="/orders"
      offlineHint={isOpen ? 'This is the last we heard.' : undefined}
      footer={!isOpen && <ClosedOrderActions order={order} />}
    >
      <FadeUp>
        <DeliveryHero order={order} />
      </FadeUp>
      {isOpen && <ShortageNotice order={order} />}
      {isOpen && order.address && <TrackingMap order={order} destination={order.address} />}
      {(isOpen || order.agentId !== null) && <AgentCard order={order} />}
      <OrderDetails order={order} />
    </Page>
  );
}
