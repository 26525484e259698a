import {
  type Allergen,
  canMove,
  type OrderLine,
  type Replacement,
  type ShortageReport,
  sum,
  suppliedMinor,
} from '@home-delivery/core';
import type { Order } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import { conflict, invalid, unprocessable } from '../../lib/errors';
import { detailsOf, isAgeRestricted } from '../catalog/replies';
import { appendEvents } from '../events/append';
import { LINES, packedQty, toOrderLine } from './lines';
import { moveOrder } from './moves';
import type { OrderContext } from './positions';
import { oweRefund } from './refunds';

type ReportedLine = ShortageReport['lines'][number];

const isAsReported = (line: OrderLine, { suppliedQty, replacement }: ReportedLine) =>
  line.suppliedQty === suppliedQty &&
  line.replacement?.productId === replacement?.productId &&
  line.replacement?.qty === replacement?.qty;

const shortfallOf = (lines: OrderLine[]) =>
  sum(lines.map((line) => line.qty * line.priceMinor - suppliedMinor(line)));

/** Pairs each reported line with the order's own. */
function matchLines(lines: OrderLine[], report: ShortageReport) {
  return report.lines.map((reported, index) => {
    const { lineId, suppliedQty, replacement } = reported;
    const refuse = (field: string, detail: string) => invalid(`lines/${index}/${field}`, detail);
    const line = lines.find(({ id }) => id === lineId);
    if (!line) throw refuse('lineId', 'The order has no such line');
    if (report.lines.findIndex((other) => other.lineId === lineId) < index)
      throw refuse('lineId', 'List each line once');
    if (suppliedQty > line.qty) throw refuse('suppliedQty', `Only ${line.qty} were ordered`);
    if (replacement && suppliedQty === line.qty)
      throw refuse('replacement', 'Nothing of this line is missing');
    return { line, reported };
  });
}

async function avoidedAllergens(tx: Transaction, { userId }: Order) {
  const user = userId === null ? null : await tx.user.findUnique({ where: { id: userId } });
  return JSON.parse(user?.avoidAllergens ?? '[]') as Allergen[];
}

async function checkReplacement(
  tx: Transaction,
  order: Order,
  line: OrderLine,
  { productId, qty }: Pick<Replacement, 'productId' | 'qty'>,
): Promise<Replacement> {
  // It keeps the price that it had when it was first reported.
  if (line.replacement?.productId === productId) return { ...line.replacement, qty };
  const refuse = (detail: string) =>
    unprocessable('replacement_not_allowed', detail, { lineId: line.id });
  if (line.prescriptionRequired) throw refuse('A prescription item is never replaced.');
  if (line.ifMissing !== 'replace') throw refuse('The customer did not ask for a replacement.');

  const product = await tx.product.findUnique({
    where: { id: productId, storeId: order.storeId },
    include: { store: { select: { category: true } } },
  });
  if (!product) throw refuse('The store has no such product.');
  const avoided = await avoidedAllergens(tx, order);
  const isUnsuitable =
    product.prescriptionRequired ||
    (isAgeRestricted(product.ageRestricted, product.store.category) && !line.ageRestricted) ||
    detailsOf(product).allergens?.some((allergen) => avoided.includes(allergen));
  // One wording for all three, since what a customer avoids is private.
  if (isUnsuitable) throw refuse('That product does not suit this order. Choose another, or none.');
  return { productId, name: product.name, qty, priceMinor: product.priceMinor };
}

async function saveLine(tx: Transaction, order: Order, line: OrderLine, reported: ReportedLine) {
  const { suppliedQty } = reported;
  const replacement = reported.replacement
    ? await checkReplacement(tx, order, line, reported.replacement)
    : null;
  if (suppliedMinor({ ...line, suppliedQty, replacement }) > suppliedMinor(line)) {
    const detail = "That line was reported shorter before, and a refund can't be taken back.";
    throw conflict('already_refunded', detail, { lineId: line.id });
  }
  await tx.orderLine.update({
    where: { id: line.id },
    data: { suppliedQty, replacement: replacement && JSON.stringify(replacement) },
  });
}

function reasonToCancel(lines: OrderLine[]) {
  if (lines.every((line) => packedQty(line) === 0)) return 'The store had none of your items.';
  if (lines.some((line) => line.ifMissing === 'cancel' && line.suppliedQty < line.qty))
    return 'An item was missing, and you asked us to cancel the order if so.';
}

/** Records what the store supplies of a locked order, and refunds the difference or cancels it. */
export async function recordShortages(
  context: OrderContext,
  tx: Transaction,
  order: Order,
  report: ShortageReport,
) {
  const readLines = async () =>
    (await tx.orderLine.findMany({ where: { orderId: order.id }, ...LINES })).map(toOrderLine);
  const before = await readLines();
  const matched = matchLines(before, report);
  const changed = matched.filter(({ line, reported }) => !isAsReported(line, reported));
  // A repeat is answered at any status: the first report may have cancelled the order.
  if (changed.length === 0 && matched.some(({ line }) => line.suppliedQty < line.qty)) return;
  if (!canMove(order, 'cancelled', 'shortage')) {
    const detail = `This order is ${order.status}, so a shortage can't be reported.`;
    throw conflict('invalid_transition', detail);
  }
  if (changed.length === 0) return;

  for (const { line, reported } of changed) await saveLine(tx, order, line, reported);
  const after = await readLines();
  const reason = reasonToCancel(after);
  if (reason) return moveOrder(context, tx, order, { to: 'cancelled', by: 'shortage', reason });

  const refund = {
    key: `shortage:${shortfallOf(after)}`,
    amountMinor: shortfallOf(after) - shortfallOf(before),
    reason: 'Missing or replaced items',
  };
  await oweRefund(tx, order, refund, context.clock());
  await appendEvents(context, tx, [order], { kind: 'shortage', notice: 'unread' });
}
