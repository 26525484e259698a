import {
  mayReportProblem,
  type OrderProblem,
  PROBLEM_REPORT_DAYS,
  type ProblemReport,
} from '@home-delivery/core';
import type { Order, OrderProblem as ProblemRow, Prisma } from '../../generated/sqlite/client';
import type { Transaction } from '../../lib/database/database';
import { conflict, invalid } from '../../lib/errors';
import { newId } from '../../lib/ids';
import { DAY, later } from '../../lib/time';
import { appendEvents, type EventWriter } from '../events/append';
import { LINES } from './lines';

const MAX_PROBLEMS_PER_ORDER = 10;

export const PROBLEMS = {
  orderBy: [{ createdAt: 'asc' }, { id: 'asc' }],
} satisfies Prisma.Order$problemsArgs;

export const toProblem = ({ kind, lineIds, text, createdAt }: ProblemRow): OrderProblem => ({
  kind,
  lineIds: JSON.parse(lineIds) as string[],
  text,
  createdAt: createdAt.toISOString(),
});

/** A report can come after the rest of the order has become private, so its words have their own time. */
export function toStoreProblem(row: ProblemRow, now: Date) {
  const isPrivate = later(row.createdAt, PROBLEM_REPORT_DAYS * DAY) <= now;
  return toProblem(isPrivate ? { ...row, text: '' } : row);
}

/** Each line once and in the order's own sequence, so that equal reports are stored alike. */
async function checkLineIds(tx: Transaction, orderId: string, asked: string[]) {
  const lines = await tx.orderLine.findMany({ where: { orderId }, select: { id: true }, ...LINES });
  const known = lines.map(({ id }) => id);
  const unknownAt = asked.findIndex((id) => !known.includes(id));
  if (unknownAt >= 0) throw invalid(`lineIds/${unknownAt}`, 'The order has no such line');
  return known.filter((id) => asked.includes(id));
}

/** Adds a problem to a locked order. The same report again, as after a lost reply, changes nothing. */
export async function recordProblem(
  writer: EventWriter,
  tx: Transaction,
  order: Order,
  { kind, lineIds, text }: ProblemReport,
) {
  const orderId = order.id;
  const checkedIds = await checkLineIds(tx, orderId, lineIds);
  const report = { orderId, kind, text, lineIds: JSON.stringify(checkedIds) };
  if (await tx.orderProblem.findFirst({ where: report })) return;

  const now = writer.clock();
  if (!mayReportProblem(order.closedAt?.getTime() ?? null, now.getTime())) {
    const detail = `A problem can be reported for ${PROBLEM_REPORT_DAYS} days after an order ends.`;
    throw conflict('reporting_closed', detail);
  }
  if ((await tx.orderProblem.count({ where: { orderId } })) >= MAX_PROBLEMS_PER_ORDER) {
    throw conflict('too_many_problems', 'This order can take no more reports. Call the store.');
  }
  await tx.orderProblem.create({ data: { id: newId(), createdAt: now, ...report } });
  await appendEvents(writer, tx, [order], { kind: 'problem' });
}
