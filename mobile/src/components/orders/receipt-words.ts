import {
  HANDOVER,
  includedTaxes,
  isDelivery,
  type Order,
  suppliedMinor,
} from '@home-delivery/core';
import { wishesText } from '@/lib/cart/choosing';
import type { Format } from '@/lib/format';
import { joinFacts } from '@/lib/join-facts';
import { deductedMinor, isUncharged, netTotalMinor } from '@/lib/orders/amounts';
import { supplyText } from './supply-words';

const FEE_LABELS = { standard: 'Standard delivery', express: 'Express delivery' };

export function paymentText(order: Order) {
  if (isUncharged(order) || order.refundDelayed) return null;
  if (order.paymentMethodId === HANDOVER)
    return `Payment to ${isDelivery(order.fulfilment) ? 'the agent' : 'the counter'}`;
  return netTotalMinor(order) < order.totalMinor
    ? 'Refunds go back the way you paid'
    : 'Paid in the app';
}

/** What was ordered, and under it what the store supplied, if that differs. */
export function lineText(order: Order, line: Order['lines'][number], { money }: Format) {
  const lessMinor =
    order.status === 'cancelled' ? 0 : line.qty * line.priceMinor - suppliedMinor(line);
  const supply = joinFacts(supplyText(line), lessMinor > 0 && `${money(lessMinor)} less`);
  return [wishesText(line), `${line.qty} × ${money(line.priceMinor)}`, supply]
    .filter(Boolean)
    .join('\n');
}

/** The parts of the total, the total, whatever was taken off it, and the tax in what is left. */
export function amountsOf(order: Order, { percent }: Format) {
  const { fulfilment } = order;
  const delivery =
    fulfilment === 'takeaway'
      ? []
      : [
          { label: FEE_LABELS[fulfilment], minor: order.deliveryFeeMinor },
          { label: 'Tip', minor: order.tipMinor },
        ];
  const deductions = [
    { label: 'Not charged', minor: isUncharged(order) ? -order.totalMinor : 0 },
    { label: 'Taken off', minor: isUncharged(order) ? 0 : -deductedMinor(order) },
    { label: 'Refunded', minor: -order.refundedMinor },
    { label: 'To be refunded', minor: -order.refundOwedMinor },
  ].filter(({ minor }) => minor < 0);
  const finalTotal = { label: 'Final total', minor: netTotalMinor(order), isTotal: true };

  return [
    { label: 'Subtotal', minor: order.subtotalMinor },
    ...delivery,
    { label: 'Total', minor: order.totalMinor, isTotal: deductions.length === 0 },
    ...(deductions.length > 0 ? [...deductions, finalTotal] : []),
    ...includedTaxes(order).map(({ ratePercent, taxMinor }) => ({
      label: `Includes ${percent(ratePercent)} tax`,
      minor: taxMinor,
    })),
  ];
}

export const sellerText = ({ store }: Order) =>
  joinFacts(`Sold by ${store.name}`, store.address, store.phone);

/** The receipt as a text file. It leaves out where the order went, since it may be passed on. */
export function receiptText(order: Order, format: Format) {
  const { money, date, time } = format;
  const { createdAt, store } = order;
  const paragraphs = [
    [
      `Receipt for order ${order.number}${order.status === 'cancelled' ? ' (cancelled)' : ''}`,
      `${date(createdAt, store.timeZone)}, ${time(createdAt, store.timeZone)}`,
      sellerText(order),
    ],
    ...order.lines.map((line) => [
      `${line.name}: ${money(line.qty * line.priceMinor)}`,
      lineText(order, line, format),
    ]),
    amountsOf(order, format).map(({ label, minor }) => `${label}: ${money(minor)}`),
    [paymentText(order) ?? ''],
  ];
  return `${paragraphs
    .map((lines) => lines.join('\n'))
    .join('\n\n')
    .trim()}\n`;
}
