import { id, type PageQuery, termsOf } from '@home-delivery/core';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../lib/cursor';
import { notFound } from '../../lib/errors';
import type { ProductTable } from '../search-index/product-table';
import { ReplyBuilder } from './reply-builder';
import { interpret, type SpellingScope } from './interpret';

/** The last product's id, and its place in the list in case it is gone by the next page. */
const cursorSchema = z.tuple([id, z.int().min(0)]);

type ProductQuery = PageQuery & { q?: string; section?: string; fromSection?: string };

function startOf(table: ProductTable, slots: number[], { cursor, fromSection }: ProductQuery) {
  const after = readCursor(cursorSchema, cursor);
  if (!after) {
    return fromSection
      ? Math.max(
          0,
          slots.findIndex((slot) => table.section(slot) === fromSection),
        )
      : 0;
  }
  const place = slots.indexOf(table.slotOf(after[0]) ?? -1);
  return place < 0 ? after[1] : place + 1;
}

/** A store's page: its products in its own order, or those that match `q`, best first. */
export function listProducts(context: Context, storeId: string, query: ProductQuery) {
  const { q = '', section, limit } = query;
  const { index } = context.searchIndex;
  const indexed = index.get(storeId);
  if (!indexed) throw notFound('store');
  const { table } = indexed;

  const terms = termsOf(q);
  const products = { labels: [], table };
  const scope: SpellingScope = {
    index,
    skipped: 0,
    finds: (matcher) => matcher.products(products).length > 0,
  };
  const text = terms.length > 0 ? interpret(scope, terms) : undefined;
  const found = text?.matcher.products(products).map(({ slot }) => slot) ?? table.slots();
  const slots = section ? found.filter((slot) => table.section(slot) === section) : found;

  const reply = new ReplyBuilder(context);
  const start = startOf(table, slots, query);
  const page = toPage(
    slots.slice(start, start + limit + 1),
    limit,
    (slot) => [table.id(slot), start + limit - 1],
    (slot) => reply.product(indexed, slot),
  );
  return reply.finish({
    ...page,
    sections: table.sections,
    correctedQuery: text?.correctedQuery ?? null,
    suggestedQuery: text?.suggestedQuery ?? null,
  });
}
