import {
  goodsSoldMinor,
  HANDOVER,
  includedTaxes,
  isDelivery,
  isHandedOver,
  OWED_STATES,
  refundTotal,
  sum,
} from '@home-delivery/core';
import type { Prisma } from '../../generated/sqlite/client';
import { byCreation } from '../../lib/cursor';
import type { Dependencies } from '../../lib/dependencies';
import { OperatorError } from '../../lib/errors';
import { DAY, later } from '../../lib/time';
import { localDate } from '../hours/zones';
import { toOrderLine } from '../orders/lines';
import { numberOf, STEPS, storeOf } from '../orders/order-row';

export interface Period {
  /** `YYYY-MM-DD` in each store's own zone. Both days are included. */
  from: string;
  to: string;
  storeId?: string;
}

export const ENTRY_COLUMNS = [
  'date',
  'number',
  'orderId',
  'storeId',
  'storeName',
  'status',
  'fulfilment',
  'paidTo',
  'paymentRef',
  'currency',
  'goodsMinor',
  'feeMinor',
  'tipMinor',
  'totalMinor',
  'refundedMinor',
  'refundOwedMinor',
  'deductedMinor',
  'taxMinor',
  'owedToStoreMinor',
] as const;

const SUMMED = ['goodsMinor', 'taxMinor', 'owedToStoreMinor'] as const;
export const SUMMARY_COLUMNS = [
  'storeId',
  'storeName',
  'currency',
  'orders',
  'openOrders',
  ...SUMMED,
] as const;

const BATCH_SIZE = 200;

const PARTS = {
  lines: true,
  refunds: true,
  events: STEPS,
  group: { select: { paymentRef: true } },
} satisfies Prisma.OrderInclude;
type OrderWithParts = Prisma.OrderGetPayload<{ include: typeof PARTS }>;

/** Who has the customer's money. */
function paidTo({ paymentMethodId, status, fulfilment }: OrderWithParts) {
  if (paymentMethodId !== HANDOVER) return 'gateway';
  if (!isHandedOver(status)) return 'nobody';
  return isDelivery(fulfilment) ? 'agent' : 'store';
}

function toEntry({ settings, clock }: Dependencies, order: OrderWithParts) {
  const { name, timeZone } = storeOf(order);
  const sale = { ...order, lines: order.lines.map(toOrderLine) };
  const holder = paidTo(order);
  const isOpen = !order.closedAt && !(order.lapsesAt && order.lapsesAt <= clock());
  const isSold = !isOpen && holder !== 'nobody';
  const deductedMinor = refundTotal(order.refunds, ['deducted']);
  const inTillMinor = holder === 'store' ? order.totalMinor - deductedMinor : 0;
  return {
    isOpen,
    date: localDate(timeZone, order.createdAt),
    number: numberOf(order),
    orderId: order.id,
    storeId: order.storeId,
    storeName: name,
    status: order.status,
    fulfilment: order.fulfilment,
    paidTo: holder,
    paymentRef: holder === 'gateway' ? order.group.paymentRef : '',
    currency: settings.region.currency,
    goodsMinor: order.subtotalMinor,
    feeMinor: order.deliveryFeeMinor,
    tipMinor: order.tipMinor,
    totalMinor: order.totalMinor,
    refundedMinor: refundTotal(order.refunds, ['refunded']),
    refundOwedMinor: refundTotal(order.refunds, OWED_STATES),
    deductedMinor,
    taxMinor: isOpen || isSold ? sum(includedTaxes(sale).map(({ taxMinor }) => taxMinor)) : 0,
    owedToStoreMinor: isSold ? goodsSoldMinor(sale) - inTillMinor : 0,
  };
}
export type Entry = ReturnType<typeof toEntry>;

/** A mistyped id would otherwise look like a store without sales. A deleted store keeps its books. */
export async function checkPeriod({ db }: Dependencies, { from, to, storeId }: Period) {
  if (from > to) throw new OperatorError('--from is after --to.');
  if (!storeId || (await db.read.store.count({ where: { id: storeId } })) > 0) return;
  if (!(await db.read.order.findFirst({ where: { storeId }, select: { id: true } })))
    throw new OperatorError(`There is no store ${storeId}.`);
}

/** The orders placed in the period, oldest first, read a batch at a time. */
export async function* readEntries(deps: Dependencies, { from, to, storeId }: Period) {
  // No zone is a whole day from UTC.
  const createdAt = { gte: later(new Date(from), -DAY), lt: later(new Date(to), 2 * DAY) };
  let cursor: string | undefined;
  do {
    const paging = byCreation({ limit: BATCH_SIZE, cursor }, 'asc');
    const rows = await deps.db.read.order.findMany({
      where: {
        storeId,
        createdAt: { ...createdAt, ...paging.where.createdAt },
        OR: paging.where.OR,
      },
      include: PARTS,
      ...paging.window,
    });
    const page = paging.toPage(rows, (row) => toEntry(deps, row));
    yield* page.items.filter(({ date }) => from <= date && date <= to);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export type Summary = Pick<Entry, 'storeId' | 'storeName' | 'currency' | (typeof SUMMED)[number]> &
  Record<'orders' | 'openOrders', number>;

export function addToSummaries(summaries: Map<string, Summary>, entry: Entry) {
  const before = summaries.get(entry.storeId);
  const summary = {
    ...entry,
    orders: (before?.orders ?? 0) + 1,
    openOrders: (before?.openOrders ?? 0) + Number(entry.isOpen),
  };
  for (const column of SUMMED) summary[column] += before?.[column] ?? 0;
  summaries.set(entry.storeId, summary);
}
