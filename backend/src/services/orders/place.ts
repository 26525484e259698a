import { isDelivery } from '@home-delivery/core';
import type { CheckoutGroup, Order } from '../../generated/sqlite/client';
import { insertRows } from '../../lib/database/bulk';
import type { Transaction } from '../../lib/database/database';
import { newId } from '../../lib/ids';
import { later, MINUTE } from '../../lib/time';
import { appendEvents, type EventWriter } from '../events/append';
import { newPickupCode } from '../pickup/codes';
import { nextOpeningsFor } from '../pickup/windows';
import { keepPhotosUntil } from '../prescriptions/photos';
import type { OrderWithParts } from './customer-view';
import { type LineDraft, lineRowsOf } from './lines';
import { photoIdsOf, photosOf } from './order-row';

/** All that checkout decides about an order, in a form that survives being stored as JSON. */
export type OrderDraft = Pick<
  Order,
  | 'storeId'
  | 'addressId'
  | 'fulfilment'
  | 'store'
  | 'note'
  | 'address'
  | 'photos'
  | 'subtotalMinor'
  | 'deliveryFeeMinor'
  | 'tipMinor'
  | 'totalMinor'
> & { lines: LineDraft[]; pickupAt: string | null; prepMinutes: number };

export const photoIdsIn = (drafts: OrderDraft[]) => photoIdsOf(drafts.flatMap(photosOf));

/** Sends a checkout's orders to their stores. It writes events, so it comes last. */
export async function placeOrders(
  writer: EventWriter,
  tx: Transaction,
  group: CheckoutGroup,
  drafts: OrderDraft[],
): Promise<OrderWithParts[]> {
  const now = writer.clock();
  const booked = drafts.filter(({ pickupAt }) => pickupAt).map(({ storeId }) => storeId);
  const nextOpening = await nextOpeningsFor(writer, tx, booked);
  const orders = drafts.map(({ prepMinutes, lines, ...draft }) => {
    const id = newId();
    const pickupAt = draft.pickupAt === null ? null : new Date(draft.pickupAt);
    const preparedAt = later(now, prepMinutes * MINUTE);
    return {
      ...draft,
      id,
      lines: lineRowsOf(id, lines),
      groupId: group.id,
      groupSize: drafts.length,
      groupTotalMinor: group.totalMinor,
      userId: group.userId,
      paymentMethodId: group.paymentMethodId,
      status: 'placed' as const,
      pickupAt,
      pickupCode: isDelivery(draft.fulfilment) ? null : newPickupCode(),
      readyAt: pickupAt && pickupAt > preparedAt ? pickupAt : preparedAt,
      answerFrom: nextOpening(draft.storeId, now)?.opensAt ?? null,
      createdAt: now,
    };
  });

  const rows = [];
  for (const { lines, ...data } of orders)
    rows.push({ ...(await tx.order.create({ data })), lines });
  await insertRows(
    writer.db.dialect,
    tx,
    'OrderLine',
    orders.flatMap(({ lines }) => lines),
  );
  await keepPhotosUntil(tx, photoIdsIn(drafts), null);
  const placed = { kind: 'status', status: 'placed', notice: 'unread' } as const;
  const events = await appendEvents(writer, tx, orders, placed);
  return rows.map((row) => ({
    ...row,
    events: events.filter((event) => event.orderId === row.id),
    refunds: [],
    position: null,
    review: null,
    problems: [],
  }));
}
