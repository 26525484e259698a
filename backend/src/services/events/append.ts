import { isDelivery } from '@home-delivery/core';
import type { Order, OrderEvent } from '../../generated/sqlite/client';
import { takeNumbers } from '../../lib/database/counter';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import type { EventTail } from './tail';

export const EVENT_COUNTER = 'order-events';

/** A server reads its new events at once. A command has no tail, and the servers poll for them. */
export type EventWriter = Dependencies & { eventTail?: EventTail };

type NewEvent = Pick<OrderEvent, 'kind'> &
  Partial<Pick<OrderEvent, 'status' | 'messageId' | 'notice' | 'delayFrom' | 'delayTo'>>;

/**
 * Records one event for each order. Call it last in the transaction: every other writer of events
 * waits from here until the commit, which is what puts the numbers in commit order.
 */
export async function appendEvents(
  { clock, eventTail }: EventWriter,
  tx: Transaction,
  orders: Pick<Order, 'id' | 'userId' | 'storeId' | 'fulfilment'>[],
  event: NewEvent,
): Promise<OrderEvent[]> {
  const first = (await takeNumbers(tx, EVENT_COUNTER, orders.length)) - orders.length + 1;
  const at = clock();
  const data = orders.map((order, index) => ({
    number: BigInt(first + index),
    orderId: order.id,
    userId: order.userId,
    storeId: order.storeId,
    isDelivery: isDelivery(order.fulfilment),
    status: null,
    messageId: null,
    notice: null,
    delayFrom: null,
    delayTo: null,
    at,
    ...event,
  }));
  // Prisma compiles each `createMany` afresh, which costs more than a few cached `create`s.
  for (const row of data) await tx.orderEvent.create({ data: row, select: { kind: true } });
  tx.afterCommit(() => void eventTail?.catchUp());
  return data;
}
