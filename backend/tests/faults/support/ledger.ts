import { HANDOVER, isHandedOver, isOpenStatus, statusPath, sum } from '@home-delivery/core';
import type { Ledger } from '@home-delivery/demo/stand-ins/gateway/ledger';
import { expect } from 'vitest';
import type { Prisma } from '../../../src/generated/sqlite/client';
import type { Database } from '../../../src/lib/database/database';
import { groupBy } from '../../../src/lib/group-by';
import { readAllTables } from '../../support/tables';
import { isLongRun, LONG_WAIT, timed } from './run';

/** A write that the server said it had made: some of the fields of a row that must now exist. */
export type Acknowledged = [table: Prisma.ModelName, row: Record<string, unknown>];

/** How many charges, voids and refunds the server has yet to finish at the gateway. */
const countUnsettled = async ({ read }: Database) =>
  (await read.checkoutGroup.count({ where: { gatewayDueAt: { not: null } } })) +
  (await read.refund.count({ where: { state: 'pending' } }));

/**
 * Waits for the servers' own sweeps to settle everything, and returns how long that took. Only the
 * long run sits out the leases that a lost call leaves behind.
 */
export async function untilSettled(db: Database, { hurry = !isLongRun } = {}) {
  if (hurry) {
    const [now, isDue] = [new Date(), { not: null }];
    await db.write((tx) =>
      tx.checkoutGroup.updateMany({ where: { gatewayDueAt: isDue }, data: { gatewayDueAt: now } }),
    );
    await db.write((tx) => tx.refund.updateMany({ where: { dueAt: isDue }, data: { dueAt: now } }));
  }
  return (await timed(() => expect.poll(() => countUnsettled(db), LONG_WAIT).toBe(0))).ms;
}

const totalOf = (rows, field = 'totalMinor') => sum(rows.map((row) => row[field]));
const stands = (order) => order.status !== 'cancelled';
/** What stays of a card order's money. A failed handover refunds nothing by itself. */
const keptMinor = (order) =>
  stands(order) || order.failedHandover
    ? order.totalMinor - totalOf(order.refunds, 'amountMinor')
    : 0;

function shortfallOf({ qty, priceMinor, suppliedQty, replacement }) {
  const missingMinor = (qty - (suppliedQty ?? qty)) * priceMinor;
  const instead = JSON.parse(replacement) ?? { qty: 0, priceMinor: 0 };
  return Math.max(0, missingMinor - instead.qty * Math.min(instead.priceMinor, priceMinor));
}

function* refundFaults(order, lines) {
  const allMinor = totalOf(order.refunds, 'amountMinor');
  if (allMinor > order.totalMinor) yield 'has refunds past its total';
  const forShortages = order.refunds.filter(({ reason }) => reason.startsWith('Missing'));
  const unpaidMinor = sum(lines.map(shortfallOf)) - totalOf(forShortages, 'amountMinor');
  const couldGiveMore = stands(order) && allMinor < order.totalMinor;
  if (unpaidMinor < 0 || (unpaidMinor > 0 && couldGiveMore))
    yield 'gave back other than is missing';
}

function* moneyFaults(group, orders, charge, refunds) {
  const isPaid = charge?.state === 'paid';
  const isCharged = group.paymentMethodId !== HANDOVER && group.totalMinor > 0;
  if (orders.length > 0 && totalOf(orders) !== group.totalMinor)
    yield 'is not the sum of its orders';
  if (!isCharged && charge) yield 'was charged, with nothing to pay by card';
  if (!isCharged) return;

  if (orders.length > 0 && !isPaid) yield 'has unpaid orders at the stores';
  if (charge?.state === 'action_required') yield 'left a charge open';
  const takenMinor = isPaid ? charge.amountMinor : 0;
  const refundedMinor = totalOf(refunds, 'amountMinor');
  if (takenMinor - refundedMinor !== sum(orders.map(keptMinor))) yield 'does not balance';
  const shown = orders
    .flatMap((order) => order.refunds)
    .filter(({ state }) => state === 'refunded');
  const listOf = (some) => some.map(({ id, ref, amountMinor }) => `${ref ?? id} ${amountMinor}`);
  if (listOf(shown).sort().join() !== listOf(refunds).sort().join())
    yield 'shows other refunds than were made';
}

function dueState({ paymentMethodId }, orders) {
  if (paymentMethodId !== HANDOVER) {
    return orders.length === 0 ? 'failed' : orders.some(keptMinor) ? 'paid' : 'refunded';
  }
  if (orders.some(({ status }) => isOpenStatus(status))) return 'pending';
  return orders.some(({ status }) => isHandedOver(status)) ? 'paid' : 'failed';
}

function tookEachStepOnce(order, events) {
  const steps = events.flatMap(({ status }) => status ?? []);
  const taken = stands(order) ? steps : steps.slice(0, -1);
  const path = statusPath(order.fulfilment);
  const isOnPath = taken.length > 0 && taken.every((step, index) => step === path[index]);
  return isOnPath && steps.at(-1) === order.status;
}

function* faultsIn(tables, ledger: Ledger, acknowledged: Acknowledged[]) {
  const by = (rows, field) => {
    const groups = groupBy(rows, (row) => row[field]);
    return (value) => groups.get(value) ?? [];
  };
  const groupsOf = by(tables.CheckoutGroup, 'paymentRef');
  const [rowsOf, linesOf] = [by(tables.Refund, 'orderId'), by(tables.OrderLine, 'orderId')];
  const orders = tables.Order.map((order) => ({ ...order, refunds: rowsOf(order.id) }));
  const ordersOf = by(orders, 'groupId');
  const [chargesOf, refundsOf] = [by(ledger.charges(), 'ref'), by(ledger.refunds(), 'chargeRef')];
  const events = tables.OrderEvent.toSorted((a, b) => a.number - b.number);
  const eventsOf = by(events, 'orderId');

  for (const { ref } of ledger.charges()) {
    if (groupsOf(ref).length !== 1) yield `${ref} belongs to ${groupsOf(ref).length} groups`;
  }
  for (const group of tables.CheckoutGroup) {
    const { id, paymentRef, paymentState } = group;
    const faults = moneyFaults(
      group,
      ordersOf(id),
      chargesOf(paymentRef)[0],
      refundsOf(paymentRef),
    );
    for (const fault of faults) yield `group ${id} ${fault}`;
    if (paymentState !== dueState(group, ordersOf(id))) yield `group ${id} is ${paymentState}`;
  }
  for (const order of orders) {
    for (const fault of refundFaults(order, linesOf(order.id))) yield `order ${order.id} ${fault}`;
    if (!tookEachStepOnce(order, eventsOf(order.id))) yield `order ${order.id} skipped or repeated`;
  }
  for (const [table, fields] of acknowledged) {
    const entries = Object.entries(fields);
    const isThere = (row) => entries.every(([field, value]) => row[field] === value);
    if (!tables[table].some(isThere)) yield `${table} lost ${JSON.stringify(fields)}`;
  }
}

/**
 * Holds our tables against the gateway's own books, once nothing is unsettled. Every charge has one
 * group; what was taken and not given back is what the standing card orders cost after their
 * refunds; each refund was made once, and shortages gave back what is missing; no unpaid card
 * order exists; no order skipped or repeated a step; and no acknowledged write is missing.
 */
export async function checkLedger(db: Database, ledger: Ledger, acknowledged: Acknowledged[] = []) {
  expect(await countUnsettled(db), 'unsettled payments').toBe(0);
  expect([...faultsIn(await readAllTables(db), ledger, acknowledged)]).toEqual([]);
}
