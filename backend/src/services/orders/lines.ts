import type { Chosen, OrderLine, Replacement } from '@home-delivery/core';
import type { OrderLine as LineRow, Prisma } from '../../generated/sqlite/client';

/** A line that has no order yet. One that an earlier release stored has no `ifMissing`. */
export type LineDraft = Omit<
  LineRow,
  'id' | 'orderId' | 'position' | 'ifMissing' | 'suppliedQty' | 'replacement'
> &
  Partial<Pick<LineRow, 'ifMissing'>>;

export const LINES = { orderBy: { position: 'asc' } } satisfies Prisma.Order$linesArgs;

export const lineRowsOf = (orderId: string, drafts: LineDraft[]): LineRow[] =>
  drafts.map((draft, index) => ({
    ...draft,
    id: `${orderId}.${index + 1}`,
    orderId,
    position: index + 1,
    ifMissing: draft.ifMissing ?? 'refund',
    suppliedQty: null,
    replacement: null,
  }));

export const choicesOf = (line: LineDraft) => JSON.parse(line.choices) as Chosen[];

export const replacementOf = ({ replacement }: Pick<LineRow, 'replacement'>) =>
  JSON.parse(replacement ?? 'null') as Replacement | null;

export const toOrderLine = ({ orderId, position, ...line }: LineRow): OrderLine => ({
  ...line,
  choices: choicesOf(line),
  suppliedQty: line.suppliedQty ?? line.qty,
  replacement: replacementOf(line),
});

export const packedQty = (line: OrderLine) => line.suppliedQty + (line.replacement?.qty ?? 0);
