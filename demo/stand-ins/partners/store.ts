import type { Api, PartnerOrder, StatusReport } from '@home-delivery/core';
import { type Clock, startWorker } from './worker';

const SECONDS_TO_CANCEL = 20;
const SECONDS_BEFORE_PREPARING = 10;
const SECONDS_PREPARING = 50;

/** The store system: it accepts each order, prepares it and, for a takeaway, sets it out. */
export function startStore(api: Api, pace: number) {
  const readyInMinutes = Math.round(((SECONDS_BEFORE_PREPARING + SECONDS_PREPARING) * pace) / 60);

  async function takeNextStep(order: PartnerOrder, clock: Clock) {
    const report = (body: StatusReport) => api.reportStatus({ params: { id: order.id }, body });
    const { status, fulfilment, createdAt, pickupAt, readyAt } = order;

    if (status === 'placed') {
      await clock.waitUntil(createdAt, SECONDS_TO_CANCEL);
      // An order for a chosen slot is due then, however quick the kitchen is.
      await report({ status: 'accepted', ...(!pickupAt && { readyInMinutes }) });
    } else if (status === 'accepted') {
      await clock.wait(SECONDS_BEFORE_PREPARING);
      if (pickupAt) await clock.waitUntil(readyAt ?? pickupAt, -SECONDS_PREPARING);
      await report({ status: 'preparing' });
    } else if (status === 'preparing' && fulfilment === 'takeaway') {
      await clock.waitUntil(readyAt ?? createdAt);
      await report({ status: 'ready' });
    }
  }

  return startWorker(api, pace, [
    { stage: ({ status, readyAt }) => `${status} ${readyAt ?? ''}`, task: takeNextStep },
  ]);
}
