import type { AddressCopy, Arrival, Partner, StoreCopy } from '@home-delivery/core';
import type { Order, OrderEvent, Prisma } from '../../generated/sqlite/client';
import type { Reader, Transaction } from '../../lib/database/database';
import { conflict, notFound } from '../../lib/errors';
import { DAY, later } from '../../lib/time';

export interface LinePhoto {
  productId: string;
  photoId: string;
}

export const storeOf = (order: Pick<Order, 'store'>) => JSON.parse(order.store) as StoreCopy;
export const photosOf = (order: Pick<Order, 'photos'>) => JSON.parse(order.photos) as LinePhoto[];
export const addressOf = ({ address }: Pick<Order, 'address'>) =>
  address === null ? null : (JSON.parse(address) as AddressCopy);
export const photoIdsOf = (photos: LinePhoto[]) => [...new Set(photos.map((each) => each.photoId))];
export const arrivalOf = ({ arrivalState: state, arrivalNote }: Order): Arrival | null =>
  state && { state, note: arrivalNote ?? '' };

/** An order's id, with the conditions that limit it to those who may see it. */
export type OrderKey = { id: string; userId?: string } & ReturnType<typeof seenBy>;

export const seenBy = (partner: Partner) =>
  partner === 'delivery' ? ({ fulfilment: { not: 'takeaway' } } as const) : {};

export function orderOrNotFound<Row>(order: Row | null): Row {
  if (!order) throw notFound('order');
  return order;
}

export const findOrder = async (read: Reader, where: OrderKey) =>
  orderOrNotFound(await read.order.findUnique({ where }));

/** Reads the order, and locks it until the transaction ends. */
export async function lockOrder(tx: Transaction, where: OrderKey) {
  // An update that changes nothing locks and reads the row in one query, on both databases.
  const data = { wrongCodes: { increment: 0 } };
  const [order = null] = await tx.order.updateManyAndReturn({ where, data });
  return orderOrNotFound(order);
}

export function assertOpen({ closedAt }: Pick<Order, 'closedAt'>) {
  if (closedAt) throw conflict('order_closed', 'This order is closed.');
}

/** Orders still under way: not closed, and not left uncollected for a day. */
export const activeAt = (now: Date) =>
  ({
    closedAt: null,
    OR: [{ lapsesAt: null }, { lapsesAt: { gt: now } }],
  }) satisfies Prisma.OrderWhereInput;

export const pastAt = (now: Date) =>
  ({
    OR: [{ closedAt: { not: null } }, { lapsesAt: { lte: now } }],
  }) satisfies Prisma.OrderWhereInput;

/** From a day after an order ends, partners see nothing personal of it. */
export function isPrivateNow({ closedAt, lapsesAt }: Order, now: Date) {
  const endedAt = closedAt ?? lapsesAt;
  return endedAt !== null && later(endedAt, DAY) <= now;
}

export const STEPS = {
  where: { kind: 'status' },
  select: { number: true, status: true, at: true },
  orderBy: { number: 'asc' },
} satisfies Prisma.Order$eventsArgs;

type Step = Pick<OrderEvent, 'number' | 'status' | 'at'>;

const FIRST_NUMBER = 1000n;

/** Its first event's number is short and unique, and costs no second counter. */
export const numberOf = ({ events }: { events: Step[] }) =>
  String(FIRST_NUMBER + (events[0]?.number ?? 0n));

/** The id of the order that has this short number, if any has. */
export async function orderIdOfNumber(read: Reader, number: string) {
  const where = { number: BigInt(number) - FIRST_NUMBER, status: 'placed' } as const;
  return (await read.orderEvent.findUnique({ where, select: { orderId: true } }))?.orderId;
}

/** What an order shows alike to its customer and to the partners. */
export function commonPartsOf(order: Order & { events: Step[] }) {
  return {
    id: order.id,
    number: numberOf(order),
    storeId: order.storeId,
    store: storeOf(order),
    status: order.status,
    timeline: order.events.flatMap(({ status, at }) =>
      status ? [{ status, at: at.toISOString() }] : [],
    ),
    fulfilment: order.fulfilment,
    totalMinor: order.totalMinor,
    pickupAt: order.pickupAt?.toISOString() ?? null,
    readyAt: order.readyAt.toISOString(),
    agentId: order.agentId,
    agentName: order.agentName,
    createdAt: order.createdAt.toISOString(),
  };
}
