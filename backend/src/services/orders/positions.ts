import type { AgentPosition, Point } from '@home-delivery/core';
import { LRUCache } from 'lru-cache';
import type { Basics, Context } from '../../context';
import type { AgentPosition as PositionRow } from '../../generated/sqlite/client';
import { storePositions } from '../../lib/database/store-positions';
import { MINUTE } from '../../lib/time';
import { customerRoom, type Sockets } from '../events/sockets';
import { assertOpen, found, seenBy } from './order-row';

const ROWS_PER_STATEMENT = 200;

const toPosition = ({ atMs, ...position }: PositionRow): AgentPosition => ({
  ...position,
  at: new Date(Number(atMs)).toISOString(),
});

/** Positions go to the customer at once, and to the database in batches. */
export function createPositions({ db }: Basics, sockets: Sockets) {
  const recent = new LRUCache<string, AgentPosition>({ max: 50_000, ttl: 10 * MINUTE });
  const unsaved = new Map<string, AgentPosition>();

  function latest(orderId: string, stored: PositionRow | null) {
    const [heard, saved] = [recent.get(orderId), stored && toPosition(stored)];
    return heard && !(saved && saved.at > heard.at) ? heard : saved;
  }

  function show(userId: string, position: AgentPosition, stored: PositionRow | null = null) {
    if (position.at < (latest(position.orderId, stored)?.at ?? '')) return false;
    recent.set(position.orderId, position);
    sockets.local.to(customerRoom(userId)).emit('agent:position', position);
    return true;
  }
  sockets.on('position', (userId, position) => void show(userId, position));

  return {
    /** An open order's position: the newer of the stored one and the last that was heard. */
    of: (order: { id: string; closedAt: Date | null; position: PositionRow | null }) =>
      order.closedAt ? null : latest(order.id, order.position),

    async report(userId: string, position: AgentPosition) {
      const { orderId } = position;
      const stored = recent.has(orderId)
        ? null
        : await db.read.agentPosition.findUnique({ where: { orderId } });
      if (!show(userId, position, stored)) return;
      unsaved.set(orderId, position);
      if (db.pool) sockets.serverSideEmit('position', userId, position);
    },

    async save() {
      if (unsaved.size === 0) return;
      // Sorted, so that two servers take the rows' locks in the same order.
      const saving = [...unsaved.values()].sort((a, b) => (a.orderId < b.orderId ? -1 : 1));
      await db.write(async (tx) => {
        for (let from = 0; from < saving.length; from += ROWS_PER_STATEMENT) {
          await storePositions(tx, saving.slice(from, from + ROWS_PER_STATEMENT));
        }
      });
      for (const each of saving)
        if (unsaved.get(each.orderId) === each) unsaved.delete(each.orderId);
    },
  };
}
export type Positions = ReturnType<typeof createPositions>;

export async function reportPosition(
  { db, clock, ordering }: Context,
  id: string,
  { lat, lng, at }: Point & { at?: string },
) {
  const moment = Math.min(at ? Date.parse(at) : Infinity, clock().getTime());
  const order = found(
    await db.read.order.findUnique({
      where: { id, ...seenBy('delivery') },
      select: { userId: true, closedAt: true },
    }),
  );
  assertOpen(order);
  const position = { orderId: id, lat, lng, at: new Date(moment).toISOString() };
  if (order.userId) await ordering.positions.report(order.userId, position);
}
