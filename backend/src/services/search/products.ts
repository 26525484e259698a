import { type Diet, id, type PageQuery } from '@home-delivery/core';
import { z } from 'zod';
import { readCursor, toPage } from '../../lib/cursor';
import { notFound } from '../../lib/errors';
import { dietFlags } from '../search-index/flags';
import { COLUMN } from '../search-index/listings';
import type { ProductTable } from '../search-index/product-table';
import { purchasesOf, type SearchContext } from './history';
import { interpret, type SearchArea } from './interpret';
import { ReplyBuilder } from './reply-builder';

/** The last product's id, and its place in the list in case it is gone by the next page. */
const cursorSchema = z.tuple([id, z.int().min(0)]);

interface ProductQuery extends PageQuery {
  q?: string;
  diet?: Diet;
  orderedBefore?: boolean;
  section?: string;
  fromSection?: string;
}

function startAfter(table: ProductTable, slots: Int32Array, [lastId, place]: [string, number]) {
  const at = slots.indexOf(table.slotOf(lastId) ?? -1);
  return at < 0 ? place : at + 1;
}

/** Those of the slots that hold these products, in the products' order. */
function slotsAmong(table: ProductTable, slots: Int32Array, products: { id: string }[]) {
  const allowed = new Set(slots);
  const theirs = Int32Array.from(products, ({ id }) => table.slotOf(id) ?? -1);
  return theirs.filter((slot) => allowed.has(slot));
}

/** A store's page: its products in its own order, or those that match `q`, best first. */
export async function listProducts(
  context: SearchContext,
  userId: string,
  storeId: string,
  query: ProductQuery,
) {
  const { q = '', diet, section, fromSection, limit } = query;
  const purchases = query.orderedBefore && (await purchasesOf(context, userId));
  const { index } = context.searchIndex;
  const indexed = index.get(storeId);
  if (!indexed) throw notFound('store');
  const { table } = indexed;

  const area: SearchArea = {
    index,
    skipped: 0,
    finds: (matcher, isEnough) => matcher.hasAny({ table }, isEnough),
  };
  const { matcher, filters, correctedQuery, suggestedQuery } = interpret(area, q);
  // The other filter words are about stores.
  const diets = filters.flatMap(({ filter, value }) => (filter === 'diet' ? [value as Diet] : []));
  const required = dietFlags(diet ? [diet, ...diets] : diets);
  const byPrice = filters.some(({ value }) => value === 'price');
  const matching =
    matcher.hasText || required || byPrice
      ? Int32Array.from(matcher.products({ table }, { required, byPrice }), ({ slot }) => slot)
      : table.order.slots;
  const found = purchases
    ? slotsAmong(
        table,
        matching,
        purchases.filter((each) => each.storeId === storeId),
      )
    : matching;

  const textOf = (textId: number) => index.lexicon.text(textId).text;
  const isIn = (name?: string) => (slot: number) =>
    textOf(table.cell(slot, COLUMN.section)) === name;
  const slots = section ? found.filter(isIn(section)) : found;
  const after = readCursor(cursorSchema, query.cursor);
  const first = fromSection ? Math.max(0, slots.findIndex(isIn(fromSection))) : 0;
  const start = after ? startAfter(table, slots, after) : first;

  const reply = new ReplyBuilder(context);
  const page = toPage(
    [...slots.subarray(start, start + limit + 1)],
    limit,
    (slot) => [table.id(slot), start + limit - 1],
    (slot) => reply.product(indexed, slot, matcher),
  );
  const sections = table.order.sectionIds.map(textOf);
  return reply.finish({ ...page, sections, correctedQuery, suggestedQuery });
}
