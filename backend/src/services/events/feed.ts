import { setTimeout as sleep } from 'node:timers/promises';
import type { Partner, PartnerEvent } from '@home-delivery/core';
import { z } from 'zod';
import type { EventKind, Prisma } from '../../generated/sqlite/client';
import { readCursor, writeCursor } from '../../lib/cursor';
import type { Reader, Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { conflict } from '../../lib/errors';
import { SECOND } from '../../lib/time';
import { EVENT_COUNTER } from './append';
import type { FeedReaders } from './feed-readers';
import type { EventTail } from './tail';

/** Changed by a restore, after which the same event numbers come to mean other events. */
const EPOCH_COUNTER = 'feed-epoch';

/** These alter what is packed, or what is to be collected. */
const CHANGES = ['shortage', 'refund'] as const;

const SEEN_BY: Record<Partner, Prisma.OrderEventWhereInput> = {
  store: { kind: { in: ['status', 'arrival', 'problem', ...CHANGES] } },
  delivery: { kind: { in: ['status', 'message', ...CHANGES] }, isDelivery: true },
};

export const eventsFor = (partner: Partner, after: number | bigint, storeIds?: string[]) => ({
  number: { gt: after },
  storeId: storeIds && { in: storeIds },
  ...SEEN_BY[partner],
});

const TYPES: Partial<Record<EventKind, PartnerEvent['type']>> = {
  status: 'order:status',
  arrival: 'order:arrival',
  problem: 'order:problem',
  message: 'chat:message',
};

const cursorSchema = z.tuple([z.int().min(0), z.int().min(0)]);

export async function readFeedHead(read: Reader) {
  const counters = await read.counter.findMany({
    where: { name: { in: [EPOCH_COUNTER, EVENT_COUNTER] } },
  });
  const valueOf = (name: string) => Number(counters.find((row) => row.name === name)?.value ?? 0);
  return { epoch: valueOf(EPOCH_COUNTER), newest: valueOf(EVENT_COUNTER) };
}

async function startingPoint(read: Reader, cursor: string | undefined) {
  const given = readCursor(cursorSchema, cursor, 'after');
  const head = await readFeedHead(read);
  const [epoch, after] = given ?? [head.epoch, 0];
  if (epoch !== head.epoch || after > head.newest) {
    throw conflict('cursor_reset', 'The data was restored. Read the feed again from the start.');
  }
  return { epoch, after };
}

/** Narrows the stores' feed to those of one key. */
interface KeyScope {
  id: string;
  /** Throws once the key no longer works. */
  readStoreIds(): Promise<string[]>;
}

/** How long a waiting request can outlive its key. */
const KEY_CHECK_MS = 500;

export async function readFeed(
  { db, eventTail, feedReaders }: Dependencies & { eventTail: EventTail; feedReaders: FeedReaders },
  partner: Partner,
  query: { after?: string; limit: number; wait: number },
  key?: KeyScope,
) {
  const giveUpAt = performance.now() + query.wait * SECOND;
  const { epoch, after } = await startingPoint(db.read, query.after);
  feedReaders.note(key?.id ?? partner, after);

  async function movesPast(from: bigint) {
    const hasMoved = eventTail.movesPast(from, giveUpAt - performance.now());
    const pause = () => sleep(KEY_CHECK_MS, null, { ref: false });
    while (key && (await Promise.race([hasMoved, pause()])) === null) await key.readStoreIds();
    return hasMoved;
  }

  for (;;) {
    const from = eventTail.position();
    const storeIds = await key?.readStoreIds();
    const events = await db.read.orderEvent.findMany({
      where: eventsFor(partner, after, storeIds),
      select: { number: true, kind: true, orderId: true, at: true },
      orderBy: { number: 'asc' },
      take: query.limit,
    });
    if (events.length === 0 && (await movesPast(from))) continue;
    return {
      items: events.map(({ kind, orderId, at }) => ({
        type: TYPES[kind] ?? 'order:changed',
        orderId,
        at: at.toISOString(),
      })),
      nextCursor: writeCursor([epoch, Number(events.at(-1)?.number ?? after)]),
    };
  }
}

/** Makes every cursor given out so far answer `cursor_reset`. */
export async function resetFeedCursors(tx: Transaction) {
  // Uses the time, so that restoring one backup twice gives a later epoch the second time.
  const epoch = { name: EPOCH_COUNTER, value: Date.now() };
  await tx.counter.upsert({ where: { name: epoch.name }, create: epoch, update: epoch });
}
