import type { Api, PartnerOrder, StatusReport } from '@home-delivery/core';
import { type Clock, lastStepAt, startWorker } from './worker';

const SECONDS_TO_CANCEL = 20;
const SECONDS_BEFORE_PREPARING = 10;
const SECONDS_PREPARING = 50;
const SECONDS_BETWEEN_LOOKS = 15;

/** The store system: it accepts each order, prepares it and, for a takeaway, sets it out. */
export function startStore(api: Api, pace: number) {
  const readyInMinutes = Math.round(((SECONDS_BEFORE_PREPARING + SECONDS_PREPARING) * pace) / 60);

  /** Someone at the counter may change the ready time, and the feed doesn't tell of that. */
  async function waitForReadyTime(id: string, clock: Clock, secondsEarly: number) {
    for (;;) {
      const { readyAt, createdAt } = await api.getPartnerOrder({ params: { id } });
      const secondsLeft = -clock.secondsSince(readyAt ?? createdAt) - secondsEarly;
      if (secondsLeft <= 0) return;
      await clock.wait(Math.min(secondsLeft, SECONDS_BETWEEN_LOOKS));
    }
  }

  async function takeNextStep(order: PartnerOrder, clock: Clock) {
    const { id, status, fulfilment, pickupAt } = order;
    const report = (body: StatusReport) => api.reportStatus({ params: { id }, body });

    if (status === 'placed') {
      await clock.waitUntil(lastStepAt(order), SECONDS_TO_CANCEL);
      // An order for a chosen slot is due then, however quick the kitchen is.
      await report({ status: 'accepted', ...(!pickupAt && { readyInMinutes }) });
    } else if (status === 'accepted') {
      await clock.waitUntil(lastStepAt(order), SECONDS_BEFORE_PREPARING);
      if (pickupAt) await waitForReadyTime(id, clock, SECONDS_PREPARING);
      await report({ status: 'preparing' });
    } else if (status === 'preparing' && fulfilment === 'takeaway') {
      await waitForReadyTime(id, clock, 0);
      await report({ status: 'ready' });
    }
  }

  return startWorker(api, pace, [{ on: 'new status', task: takeNextStep }]);
}
