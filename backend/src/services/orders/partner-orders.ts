import {
  canMove,
  isDelivery,
  mayEverSet,
  type ParsedRequest,
  type Partner,
  type RefundRequest,
  type Routes,
  type ShortageReport,
  type StatusReport,
} from '@home-delivery/core';
import { byCreation } from '../../lib/cursor';
import { conflict, forbidden, notFound } from '../../lib/errors';
import { later, MINUTE } from '../../lib/time';
import { checkPickupCode } from '../pickup/codes';
import { recordEstimate } from './estimates';
import { changeOrder, invalidTransition, moveOrder } from './moves';
import { assertOpen, lockOrder, orderIdOfNumber, orderOrNotFound, seenBy } from './order-row';
import { PARTNER_ORDER_PARTS, toPartnerOrder } from './partner-view';
import type { OrderContext } from './positions';
import { grantRefund } from './refunds';
import { recordShortages } from './shortages';

/** `keyStoreIds` is given for a store's own key. */
export async function listPartnerOrders(
  context: OrderContext,
  partner: Partner,
  { status, storeId, number, ...query }: ParsedRequest<Routes['listPartnerOrders']>['query'],
  keyStoreIds?: string[],
) {
  if (storeId && keyStoreIds?.includes(storeId) === false) throw notFound('store');
  const id = number && ((await orderIdOfNumber(context.db.read, number)) ?? { in: [] });
  const paging = byCreation(query, 'desc');
  const rows = await context.db.read.order.findMany({
    where: {
      id,
      status,
      storeId: storeId ?? (keyStoreIds && { in: keyStoreIds }),
      ...seenBy(partner),
      ...paging.where,
    },
    include: PARTNER_ORDER_PARTS,
    ...paging.window,
  });
  return paging.toPage(rows, (row) => toPartnerOrder(context, partner, row));
}

export async function getPartnerOrder(context: OrderContext, partner: Partner, id: string) {
  const row = await context.db.read.order.findUnique({
    where: { id, ...seenBy(partner) },
    include: PARTNER_ORDER_PARTS,
  });
  return toPartnerOrder(context, partner, orderOrNotFound(row));
}

/** The store's estimate of the ready time. It counts only until the order is ready. */
function estimateIn({ status, readyInMinutes }: StatusReport, now: Date) {
  const counts = readyInMinutes !== undefined && (status === 'accepted' || status === 'preparing');
  return counts ? later(now, readyInMinutes * MINUTE) : undefined;
}

export async function reportStatus(
  context: OrderContext,
  by: Partner,
  id: string,
  report: StatusReport,
) {
  const { status: to, reason, pickupCode = '' } = report;
  if (!mayEverSet(by, to)) throw forbidden();

  const refusal = await context.db.write(async (tx) => {
    const order = await lockOrder(tx, { id, ...seenBy(by) });
    const isRepeat = order.status === to;
    if (!isRepeat && !canMove(order, to, by)) throw invalidTransition(order, to);
    if (to === 'picked_up_by_agent' && !order.agentId) {
      throw conflict('invalid_transition', 'Name the agent before the order is picked up.');
    }
    const now = context.clock();
    // Returned, since throwing would roll back the count of wrong codes.
    const wrongCode = to === 'collected' && (await checkPickupCode(tx, order, pickupCode, now));
    if (wrongCode) return wrongCode;

    if (!isRepeat) await moveOrder(context, tx, order, { to, by, reason });
    const estimate = estimateIn(report, now);
    if (estimate) await recordEstimate(context, tx, order, estimate);
  });
  if (refusal) throw refusal;
  return getPartnerOrder(context, by, id);
}

export async function reportShortages(context: OrderContext, id: string, report: ShortageReport) {
  await context.db.write(async (tx) =>
    recordShortages(context, tx, await lockOrder(tx, { id }), report),
  );
  return getPartnerOrder(context, 'store', id);
}

export async function refundAsStore(
  context: OrderContext,
  { id, ref }: { id: string; ref: string },
  request: RefundRequest,
) {
  await context.db.write(async (tx) =>
    grantRefund(context, tx, await lockOrder(tx, { id }), { ...request, key: `store:${ref}` }),
  );
  return getPartnerOrder(context, 'store', id);
}

export async function reportFailedHandover(
  context: OrderContext,
  by: Partner,
  id: string,
  reason: string,
) {
  await context.db.write(async (tx) => {
    const order = await lockOrder(tx, { id, ...seenBy(by) });
    if (by === 'store' && isDelivery(order.fulfilment)) throw forbidden();
    if (order.failedHandover) return;
    if (order.pickupAt && order.pickupAt > context.clock())
      throw conflict('invalid_transition', 'The time that the customer booked has not come yet.');
    await moveOrder(context, tx, order, { to: 'cancelled', by: 'failed_handover', reason });
  });
  return getPartnerOrder(context, by, id);
}

export async function assignAgent(
  context: OrderContext,
  id: string,
  { agentId, name }: { agentId: string; name: string },
) {
  await context.db.write(async (tx) => {
    const order = await lockOrder(tx, { id, ...seenBy('delivery') });
    if (order.agentId === agentId && order.agentName === name) return;
    assertOpen(order);
    await changeOrder(context, tx, order, { agentId, agentName: name });
  });
  return getPartnerOrder(context, 'delivery', id);
}
