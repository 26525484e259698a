import type { Chosen, OrderLine } from '@home-delivery/core';
import type { OrderLine as LineRow, Prisma } from '../../generated/sqlite/client';

/** A line that has no order yet. */
export type LineDraft = Omit<LineRow, 'id' | 'orderId' | 'position'>;

export const LINES = { orderBy: { position: 'asc' } } satisfies Prisma.Order$linesArgs;

export const lineRowsOf = (orderId: string, drafts: LineDraft[]): LineRow[] =>
  drafts.map((draft, index) => ({
    ...draft,
    id: `${orderId}.${index + 1}`,
    orderId,
    position: index + 1,
  }));

export const choicesOf = (line: LineDraft) => JSON.parse(line.choices) as Chosen[];

export const toOrderLine = ({ orderId, position, ...line }: LineRow): OrderLine => ({
  ...line,
  choices: choicesOf(line),
});
