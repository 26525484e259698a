import type { Prisma } from '../../generated/sqlite/client';
import type { Reader } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { DAY, later, MINUTE } from '../../lib/time';
import { commonPartsOf, STEPS } from '../orders/order-row';
import { findPromisedBy } from '../orders/timeouts';
import { listHeld } from '../restores/settle';

const LATE_AFTER_MS = 30 * MINUTE;
/** Banks take days over a refund, and the gateway says `processing` meanwhile. */
const REFUND_STUCK_AFTER_MS = 7 * DAY;

/** Of each kind, the oldest. */
export const MAX_LISTED = 500;

export type Concern = 'late' | 'stuck' | 'failed handover' | 'problem' | 'refund owed' | 'held';

export interface Attention {
  concern: Concern;
  /** The short number, or the id of a held charge, which has no orders yet. */
  order: string;
  store: string;
  since: Date;
  detail: string;
  amountMinor: number;
}

/** Refunds that the gateway will not make, or has not made in a long time. */
export const owedByHand = (now: Date): Prisma.RefundWhereInput => ({
  OR: [
    { state: { in: ['failed', 'manual'] } },
    { state: 'pending', createdAt: { lte: later(now, -REFUND_STUCK_AFTER_MS) } },
  ],
});

const WITH_STEPS = { include: { events: STEPS } };
const OLDEST = { orderBy: { createdAt: 'asc' }, take: MAX_LISTED } as const;

function about(order: Prisma.OrderGetPayload<typeof WITH_STEPS>) {
  const { number, store, totalMinor } = commonPartsOf(order);
  return { order: number, store: store.name, amountMinor: totalMinor };
}

async function lateOrders(read: Reader, now: Date): Promise<Attention[]> {
  const late = await findPromisedBy(
    read,
    { status: { in: ['accepted', 'preparing', 'picked_up_by_agent'] } },
    later(now, -LATE_AFTER_MS),
  );
  return late.map(({ order, promisedAt }) => ({
    ...about(order),
    concern: order.status === 'picked_up_by_agent' ? 'stuck' : 'late',
    since: promisedAt,
    detail: order.status === 'picked_up_by_agent' ? `with ${order.agentName}` : order.status,
  }));
}

async function failedHandovers(read: Reader): Promise<Attention[]> {
  const where = { failedHandover: 'undecided' } as const;
  const orders = await read.order.findMany({ where, ...WITH_STEPS, ...OLDEST });
  return orders.map((order) => ({
    ...about(order),
    concern: 'failed handover',
    since: order.closedAt ?? order.createdAt,
    detail: order.cancelReason ?? '',
  }));
}

async function reportedProblems(read: Reader): Promise<Attention[]> {
  const problems = await read.orderProblem.findMany({
    where: { settledAt: null },
    include: { order: WITH_STEPS },
    ...OLDEST,
  });
  return problems.map(({ order, kind, createdAt }) => ({
    ...about(order),
    concern: 'problem',
    since: createdAt,
    detail: kind,
  }));
}

async function owedRefunds(read: Reader, now: Date): Promise<Attention[]> {
  const refunds = await read.refund.findMany({
    where: owedByHand(now),
    include: { order: WITH_STEPS },
    ...OLDEST,
  });
  return refunds.map(({ order, state, amountMinor, createdAt }) => ({
    ...about(order),
    concern: 'refund owed',
    since: createdAt,
    detail: state === 'manual' ? 'paid on handover' : `${state} at the gateway`,
    amountMinor,
  }));
}

const holds = async (deps: Dependencies): Promise<Attention[]> =>
  (await listHeld(deps)).slice(0, MAX_LISTED).map((held) => ({
    concern: 'held',
    order: held.number || held.id,
    store: held.stores.join(', '),
    since: held.createdAt,
    detail: held.state,
    amountMinor: held.totalMinor,
  }));

/** Everything that needs a person, by kind. */
export async function listAttention(deps: Dependencies) {
  const [{ read }, now] = [deps.db, deps.clock()];
  const lists = await Promise.all([
    lateOrders(read, now),
    failedHandovers(read),
    reportedProblems(read),
    owedRefunds(read, now),
    holds(deps),
  ]);
  return lists.flat();
}
