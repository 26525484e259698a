import { isDelivery, moneyFormatter, type PartnerOrder } from '@home-delivery/core';
import { listOpenOrders } from '../partners/feed';
import { html } from '../web/html';
import { LIVE_SCRIPT_PATH } from './live-script';
import { orderCard, type OrderView } from './order-card';
import type { CounterParts } from './parts';
import { reportedOrders } from './trouble-page';

const MOST_PER_STATUS = 50;

async function viewOf(
  { deliveryApi, agent }: CounterParts,
  order: PartnerOrder,
): Promise<OrderView> {
  if (!isDelivery(order.fulfilment)) return { order, delivery: null };
  const [{ address }, messages] = await Promise.all([
    deliveryApi.getPartnerOrder({ params: { id: order.id } }),
    agent.readChat(order),
  ]);
  return { order, delivery: { address, messages } };
}

export async function ordersPage(parts: CounterParts) {
  const orders = await listOpenOrders(parts.storeApi, MOST_PER_STATUS);
  orders.sort((a, b) => b.createdAt.localeCompare(a.createdAt) || a.id.localeCompare(b.id));
  const views = await Promise.all(orders.map((order) => viewOf(parts, order)));
  const money = moneyFormatter(parts.currency, 'en');

  const empty = html`<p id="no-orders" class="card">
    No open orders. <a href="/">Place one in the app</a>, and it appears here.
  </p>`;
  return {
    title: 'Open orders',
    body: html`<p class="secondary">
        ${
          parts.manual
            ? 'Orders move only when you move them here.'
            : 'Orders move by themselves, and you can step in. A takeaway waits for its pickup code.'
        }
      </p>
      <div id="orders" class="stack">
        ${views.length > 0 ? views.map((view) => orderCard(view, money)) : empty}
        ${await reportedOrders(parts)}
      </div>
      <script src="${LIVE_SCRIPT_PATH}" type="module"></script>`,
  };
}
