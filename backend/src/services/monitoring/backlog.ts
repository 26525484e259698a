import { ORDER_STATUSES, OWED_STATES, type Partner } from '@home-delivery/core';
import type { Dependencies } from '../../lib/dependencies';
import { SECOND } from '../../lib/time';
import { listStoreKeys } from '../accounts/store-keys';
import { eventsFor } from '../events/feed';
import { readFeedPositions } from '../events/feed-readers';
import { TIMEOUT_COUNTER } from '../orders/timeouts';

/* These figures are read from the database, so every server gives the same ones. */

const secondsSince = ({ clock }: Dependencies, at?: Date | null) =>
  at ? Math.max(0, clock().getTime() - at.getTime()) / SECOND : 0;

export async function countOrdersByStatus({ db }: Dependencies) {
  // A scan, since it reads an index of every order.
  const rows = await db.scan((selector) =>
    selector.select<{ status: string; count: number | string }>(
      'SELECT "status", COUNT(*) AS "count" FROM "Order" GROUP BY "status"',
    ),
  );
  return ORDER_STATUSES.map((status) => ({
    status,
    count: Number(rows.find((row) => row.status === status)?.count ?? 0),
  }));
}

export const countTimeouts = async ({ db }: Dependencies) =>
  Number((await db.read.counter.findUnique({ where: { name: TIMEOUT_COUNTER } }))?.value ?? 0);

export const countPendingCharges = ({ db }: Dependencies) =>
  db.read.checkoutGroup.count({ where: { gatewayDueAt: { not: null }, paymentState: 'pending' } });

export async function readOwedRefunds(deps: Dependencies) {
  const rows = await deps.db.read.refund.groupBy({
    by: ['state'],
    where: { state: { in: [...OWED_STATES] } },
    _count: true,
    _min: { createdAt: true },
  });
  return OWED_STATES.map((state) => {
    const row = rows.find((each) => each.state === state);
    return {
      state,
      count: row?._count ?? 0,
      oldestSeconds: secondsSince(deps, row?._min.createdAt),
    };
  });
}

/** For each feed that has ever been read, the age of the oldest event that is not yet handled. */
export async function readFeedLags(deps: Dependencies) {
  const { read } = deps.db;
  const keys = (await listStoreKeys(deps)).filter(({ state }) => state !== 'revoked');
  const feeds: { id: string; partner: Partner; storeIds?: string[] }[] = [
    { id: 'store', partner: 'store' },
    { id: 'delivery', partner: 'delivery' },
    ...keys.map(({ id, storeIds }) => ({ id, partner: 'store' as const, storeIds })),
  ];
  const positions = await readFeedPositions(read);
  const lags = [];
  for (const { id, partner, storeIds } of feeds) {
    const after = positions.get(id);
    if (after === undefined) continue;
    const oldest = await read.orderEvent.findFirst({
      where: eventsFor(partner, after, storeIds),
      select: { at: true },
      orderBy: { number: 'asc' },
    });
    lags.push({
      feed: id,
      stores: storeIds?.join(' ') ?? '',
      seconds: secondsSince(deps, oldest?.at),
    });
  }
  return lags;
}
