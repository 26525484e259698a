import { isDelivery, NOTICEABLE_DELAY_MS } from '@home-delivery/core';
import type { Order } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import { appendEvents, type EventWriter } from '../events/append';
import { nextOpeningsFor } from '../pickup/windows';

/**
 * Records the store's estimate for a locked order, and notifies the customer of a takeaway that it
 * delays. Small moves add up until they come to a delay. It writes an event, so it comes last.
 */
export async function recordEstimate(
  writer: EventWriter,
  tx: Transaction,
  order: Order,
  estimate: Date,
) {
  const { id, storeId, pickupAt } = order;
  const readyAt = pickupAt && pickupAt > estimate ? pickupAt : estimate;
  // Until it accepts an order for as soon as possible, the store has promised nothing.
  const isPromised = !isDelivery(order.fulfilment) && (order.status !== 'placed' || !!pickupAt);
  const ifPutOff = (from: Date) => (isPromised && from < readyAt ? from : null);
  const promisedAt = ifPutOff(order.promisedAt ?? order.readyAt);
  const notified = ifPutOff(order.notifiedReadyAt ?? order.readyAt);
  const isDelay = notified && readyAt.getTime() - notified.getTime() >= NOTICEABLE_DELAY_MS;

  const data = { readyAt, promisedAt, notifiedReadyAt: isDelay ? null : notified };
  await tx.order.update({ where: { id }, data, select: { id: true } });
  if (!isDelay) return appendEvents(writer, tx, [order], { kind: 'change' });

  const nextOpening = await nextOpeningsFor(writer, tx, [storeId]);
  const opensAt = nextOpening(storeId, readyAt)?.opensAt;
  const delayTo = opensAt && opensAt > readyAt ? opensAt : readyAt;
  const delay = { delayFrom: promisedAt, delayTo };
  return appendEvents(writer, tx, [order], { kind: 'change', notice: 'unread', ...delay });
}
