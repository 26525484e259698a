// Free of any test runner, since the app's tests use it too.
import { type Api, type Order, type OrderStatus, statusPath } from '@home-delivery/core';

/** The part of a call that names an order, a checkout or a store. */
export const at = ({ id }: { id: string }) => ({ params: { id } });

type Report = Parameters<Api['reportStatus']>[0]['body'];

export const report = (partner: Api, order: { id: string }, body: Report | Report['status']) =>
  partner.reportStatus({ ...at(order), body: typeof body === 'string' ? { status: body } : body });

export const AGENT = { agentId: 'agent-7', name: 'Sam' };

/** Has the store and the agent take an order from where it is to `until`, or to its end. */
export async function advance(
  { storeSystem, deliverySystem }: { storeSystem: Api; deliverySystem: Api },
  order: Order,
  until?: OrderStatus,
) {
  const path = statusPath(order.fulfilment);
  const from = path.indexOf((await storeSystem.getPartnerOrder(at(order))).status) + 1;
  const steps =
    until === 'cancelled' ? [until] : path.slice(from, until && path.indexOf(until) + 1);
  for (const status of steps as Report['status'][]) {
    if (status === 'picked_up_by_agent')
      await deliverySystem.assignAgent({ ...at(order), body: AGENT });
    const byAgent = status === 'picked_up_by_agent' || status === 'delivered';
    const pickupCode = order.pickupCode ?? undefined;
    await report(byAgent ? deliverySystem : storeSystem, order, { status, pickupCode });
  }
}
