import { inspect } from 'node:util';
import { type OrderInFull, readOrderInFull } from '@home-delivery/backend/services/operator/orders';
import { HANDOVER, moneyFormatter, refundTotal, suppliedMinor } from '@home-delivery/core';
import type { DataOption } from '../dependencies';
import { withOrder } from './orders';

type Money = (amountMinor: number) => string;

/** Quotes and escapes people's text, as `console.table` does, so that a terminal can't act on it. */
const quoted = (text: string | null | undefined) =>
  text && inspect(text, { breakLength: Infinity });

function printFacts(order: OrderInFull, money: Money) {
  const { store, user, refunds } = order;
  const contact = (who: { name: string; phone: string | null }) =>
    [who.name, who.phone].filter(Boolean).map(quoted).join(', ');
  const facts = {
    Order: `${order.number} (${order.id})`,
    Status: `${order.status}${order.restoreHold ? ', held since a restore' : ''}`,
    [order.failedHandover ? 'Not handed over' : 'Reason']: quoted(order.cancelReason),
    Store: `${contact(store)} (${store.id})`,
    Customer: user ? contact(user) : 'deleted',
    Fulfilment: order.fulfilment,
    Agent: quoted(order.agentName),
    Booked: order.pickupAt,
    Ready: order.readyAt,
    Total: `${money(order.totalMinor)}, with a fee of ${money(order.deliveryFeeMinor)} and a tip of ${money(order.tipMinor)}`,
    Charge: order.paymentMethodId === HANDOVER ? 'on handover' : order.group.paymentRef,
    Refunds: `${money(refundTotal(refunds))}, of which ${money(refundTotal(refunds, ['refunded']))} is paid back`,
  };
  for (const [label, value] of Object.entries(facts))
    if (value) console.log(`${label.padEnd(16)}${value}`);
}

const tablesOf = (order: OrderInFull, money: Money) => ({
  Steps: order.timeline,
  Lines: order.lines.map((line) => ({
    item: [line.name, ...line.choices.map(({ name }) => name)].join(', '),
    price: money(line.priceMinor),
    ordered: line.qty,
    supplied: line.suppliedQty,
    replacement: line.replacement ? `${line.replacement.qty} × ${line.replacement.name}` : '',
    costs: money(suppliedMinor(line)),
  })),
  Refunds: order.refunds.map(({ id, amountMinor, state, reason }) => ({
    amount: money(amountMinor),
    state,
    reason,
    ref: id,
  })),
  Problems: order.problems.map(({ kind, lineIds, text, createdAt, settledAt }) => ({
    at: createdAt.toISOString(),
    kind,
    items: (JSON.parse(lineIds) as string[])
      .map((lineId) => order.lines.find(({ id }) => id === lineId)?.name)
      .join(', '),
    text,
    settled: settledAt !== null,
  })),
});

export const showOrder = (typed: string, options: DataOption) =>
  withOrder(typed, options, async (deps, id) => {
    const order = await readOrderInFull(deps, id);
    const money = moneyFormatter(deps.settings.region, 'en');
    printFacts(order, money);
    for (const [title, rows] of Object.entries(tablesOf(order, money))) {
      if (rows.length === 0) continue;
      console.log(`\n${title}`);
      console.table(rows);
    }
  });
