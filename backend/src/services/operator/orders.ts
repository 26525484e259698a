import type { RefundRequest } from '@home-delivery/core';
import type { Order } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import { conflict } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { NOT_HELD } from '../orders/holds';
import { LINES, toOrderLine } from '../orders/lines';
import { recordMove } from '../orders/moves';
import {
  commonPartsOf,
  lockOrder,
  orderIdOfNumber,
  orderOrNotFound,
  STEPS,
} from '../orders/order-row';
import { grantRefund, REFUNDS, settleProblems } from '../orders/refunds';
import { closeRefunds } from '../payments/refunds';
import { settleHeld, SETTLEMENTS } from '../restores/settle';
import { owedByHand } from './attention';

/** The id of the order with this short number. Any other text is taken to be an id. */
export async function idOf({ db }: Dependencies, typed: string) {
  const [, number] = /^#?(\d{1,15})$/.exec(typed.trim()) ?? [];
  if (!number) return typed.trim();
  return orderOrNotFound((await orderIdOfNumber(db.read, number)) ?? null);
}

export async function readOrderInFull({ db }: Dependencies, id: string) {
  const row = await db.read.order.findUnique({
    where: { id },
    include: {
      lines: LINES,
      events: STEPS,
      refunds: REFUNDS,
      problems: { orderBy: { createdAt: 'asc' } },
      group: { select: { paymentRef: true } },
      user: { select: { name: true, phone: true } },
      restoreHold: true,
    },
  });
  const order = orderOrNotFound(row);
  return { ...order, ...commonPartsOf(order), lines: order.lines.map(toOrderLine) };
}
export type OrderInFull = Awaited<ReturnType<typeof readOrderInFull>>;

/** Returns how many it has changed: one, or none. */
async function decideFailedHandover(tx: Transaction, { id }: Order) {
  const where = { id, failedHandover: 'undecided' } as const;
  return (await tx.order.updateMany({ where, data: { failedHandover: 'decided' } })).count;
}

export function refundAsOperator(deps: Dependencies, id: string, request: RefundRequest) {
  return deps.db.write(async (tx) => {
    const order = await lockOrder(tx, { id });
    await decideFailedHandover(tx, order);
    await grantRefund(deps, tx, order, { ...request, key: `operator:${newId()}` });
  });
}

function dismiss({ db, clock }: Dependencies, id: string) {
  return db.write(async (tx) => {
    const order = await lockOrder(tx, { id });
    const count =
      (await decideFailedHandover(tx, order)) + (await settleProblems(tx, order, clock()));
    if (count === 0) throw conflict('nothing_open', 'It has no open problem or failed handover.');
  });
}

function recordRepaid(deps: Dependencies, id: string) {
  return deps.db.write(async (tx) => {
    const order = await lockOrder(tx, { id });
    if (!(await closeRefunds(deps, tx, order, owedByHand(deps.clock()), 'refunded')))
      throw conflict('nothing_open', 'It has no refund that is to be repaid by hand.');
  });
}

/** False unless the order is with an agent, and not held. */
function finishForAgent(deps: Dependencies, id: string) {
  return deps.db.write(async (tx) => {
    if ((await tx.order.count({ where: { id, ...NOT_HELD } })) === 0) return false;
    const order = await lockOrder(tx, { id });
    if (order.status !== 'picked_up_by_agent') return false;
    await recordMove(deps, tx, order, { to: 'delivered', by: 'operator' });
    return true;
  });
}

export const DECISIONS = [...SETTLEMENTS, 'repaid', 'dismiss'] as const;
export type Decision = (typeof DECISIONS)[number];

/** Takes an order, or a held charge, off the list of what needs a person. */
export async function settleOrder(deps: Dependencies, id: string, as: Decision) {
  if (as === 'dismiss') return dismiss(deps, id);
  if (as === 'repaid') return recordRepaid(deps, id);
  if (as === 'delivered' && (await finishForAgent(deps, id))) return;
  return settleHeld(deps, id, as);
}
