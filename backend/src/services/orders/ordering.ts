import { isOpenStatus, type PaymentMethod } from '@home-delivery/core';
import { LRUCache } from 'lru-cache';
import { createGateway, type Gateway } from '../../clients/gateway';
import type { Basics } from '../../context';
import { MINUTE } from '../../lib/time';
import { openSockets, type Sockets, tellCustomers } from '../events/sockets';
import { openTail, type Tail } from '../events/tail';
import { createPositions, type Positions } from './positions';

/** All that one server holds in memory for buying. Only the last second of positions is its alone. */
export interface Ordering {
  gateway: Gateway | null;
  /** What the gateway last offered each customer. */
  methods: LRUCache<string, PaymentMethod[]>;
  sockets: Sockets;
  tail: Tail;
  positions: Positions;
  close(): Promise<void>;
}

export async function openOrdering(basics: Basics): Promise<Ordering> {
  const sockets = await openSockets(basics);
  const positions = createPositions(basics, sockets);
  const tail = await openTail(basics, (events) => {
    for (const { orderId, status } of events) {
      if (status && !isOpenStatus(status)) positions.forget(orderId);
    }
    return tellCustomers(basics, sockets, events);
  });
  return {
    gateway: createGateway(basics),
    methods: new LRUCache({ max: 10_000, ttl: 10 * MINUTE }),
    sockets,
    tail,
    positions,
    async close() {
      await tail.stop();
      await sockets.sockets.adapter.close();
      await positions.save().catch((err: unknown) => {
        basics.log.warn({ err }, 'could not store the last positions');
      });
    },
  };
}
