import type { AgentPosition, Point } from '@home-delivery/core';
import { LRUCache } from 'lru-cache';
import { type AgentPosition as PositionRow, Prisma } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { MINUTE } from '../../lib/time';
import { customerRoom, type PositionUpdate, type Sockets } from '../events/sockets';
import type { EventTail } from '../events/tail';
import { createOrderReader } from './tracked-orders';

const ROWS_PER_STATEMENT = 200;
/** As many as surely fit the 8,000 bytes of one PostgreSQL notification. */
const UPDATES_PER_MESSAGE = 25;
const RELAY_DELAY_MS = 20;

const toPosition = ({ atMs, ...position }: PositionRow): AgentPosition => ({
  ...position,
  at: new Date(Number(atMs)).toISOString(),
});

/** Stores many positions in one statement, but none of a closed order and none over a newer one. */
async function storePositions(tx: Transaction, positions: AgentPosition[]) {
  const rows = positions.map(
    ({ orderId, lat, lng, at }) => Prisma.sql`(
      ${orderId},
      CAST(${lat} AS DOUBLE PRECISION),
      CAST(${lng} AS DOUBLE PRECISION),
      CAST(${Date.parse(at)} AS BIGINT))`,
  );
  await tx.$executeRaw`
    INSERT INTO "AgentPosition" ("orderId", "lat", "lng", "atMs")
    SELECT sent.* FROM (VALUES ${Prisma.join(rows)}) AS sent
    JOIN "Order" ON "Order"."id" = sent.column1
    WHERE "Order"."closedAt" IS NULL
    ON CONFLICT ("orderId") DO UPDATE
    SET "lat" = excluded."lat", "lng" = excluded."lng", "atMs" = excluded."atMs"
    WHERE excluded."atMs" >= "AgentPosition"."atMs"`;
}

/** Returns the function that passes an update to the other servers, several to a message. */
function createRelay(sockets: Sockets) {
  const waiting: PositionUpdate[] = [];
  function send() {
    while (waiting.length > 0) {
      sockets.serverSideEmit('positions', waiting.splice(0, UPDATES_PER_MESSAGE));
    }
  }
  return (update: PositionUpdate) => {
    if (waiting.push(update) === 1) setTimeout(send, RELAY_DELAY_MS);
  };
}

/** Positions go to the customer at once, and to the database in batches. */
export function createPositions({ db }: Dependencies, sockets: Sockets) {
  /** The last of each order under way. It spares the next report from reading the database. */
  const recent = new LRUCache<string, PositionUpdate>({ max: 50_000, ttl: MINUTE });
  /** An update may still be on its way when its order closes, and must not bring it back. */
  const justClosed = new LRUCache<string, true>({ max: 50_000, ttl: MINUTE });
  const unsaved = new Map<string, AgentPosition>();
  const readOrder = createOrderReader(db.read);
  const relay = db.pool && createRelay(sockets);

  function latest(orderId: string, stored: PositionRow | null) {
    const heard = recent.get(orderId)?.position;
    const saved = stored && toPosition(stored);
    return heard && !(saved && saved.at > heard.at) ? heard : saved;
  }

  function show({ userId, position }: PositionUpdate, stored: PositionRow | null = null) {
    if (justClosed.has(position.orderId)) return false;
    if (position.at < (latest(position.orderId, stored)?.at ?? '')) return false;
    recent.set(position.orderId, { userId, position });
    sockets.local.to(customerRoom(userId)).emit('agent:position', position);
    return true;
  }
  sockets.on('positions', (updates) => {
    for (const update of updates) show(update);
  });

  return {
    /** An open order's position: the newer of the stored one and the last that was heard. */
    of: (order: { id: string; closedAt: Date | null; position: PositionRow | null }) =>
      order.closedAt ? null : latest(order.id, order.position),

    async report(position: AgentPosition) {
      const { orderId } = position;
      const known = recent.get(orderId);
      const { userId, stored } = known ? { ...known, stored: null } : await readOrder(orderId);
      if (!show({ userId, position }, stored)) return;
      unsaved.set(orderId, position);
      relay?.({ userId, position });
    },

    /** For an order that has closed. */
    forget(orderId: string) {
      recent.delete(orderId);
      justClosed.set(orderId, true);
    },

    /** After a restore, which may have reopened an order or lost it. */
    clear() {
      recent.clear();
      justClosed.clear();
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
      for (const saved of saving) {
        if (unsaved.get(saved.orderId) === saved) unsaved.delete(saved.orderId);
      }
    },
  };
}

export interface OrderContext extends Dependencies {
  eventTail: EventTail;
  positions: ReturnType<typeof createPositions>;
}

export function reportPosition(
  { clock, positions }: OrderContext,
  orderId: string,
  { lat, lng, at }: Point & { at?: string },
) {
  const moment = Math.min(at ? Date.parse(at) : Infinity, clock().getTime());
  return positions.report({ orderId, lat, lng, at: new Date(moment).toISOString() });
}
