import type { Lexicon, Name } from './lexicon';
import { FLAG, type ProductTable } from './product-table';

/*
 * A posting says that a store uses a name, in one small integer: the store's number, and below it
 * the product's stock and prescription flags, or `AS_LABEL`. A search can score every store from
 * these alone, which is far quicker than reading every store's products.
 */

export const AS_LABEL = 4;
const FLAG_BITS = 3;

export const storeNumberOf = (posting: number) => posting >> FLAG_BITS;

interface StoreNames {
  number: number;
  labels: Name[];
  table: ProductTable;
}

function forEachPosting(
  lexicon: Lexicon,
  { number, labels, table }: StoreNames,
  visit: (name: Name, posting: number) => void,
) {
  const base = number << FLAG_BITS;
  for (const label of labels) visit(label, base | AS_LABEL);
  for (let slot = 0; slot < table.size; slot += 1) {
    const flags = table.flags(slot) & (FLAG.outOfStock | FLAG.prescription);
    visit(lexicon.name(table.nameId(slot)), base | flags);
  }
}

export const addPosting = (lexicon: Lexicon, store: StoreNames) =>
  forEachPosting(lexicon, store, (name, posting) => {
    // Most stores' names have one posting, and a first push would make room for seventeen.
    if (name.postings.length === 0) name.postings = [posting];
    else name.postings.push(posting);
  });

export const removePosting = (lexicon: Lexicon, store: StoreNames) =>
  forEachPosting(lexicon, store, ({ postings }, posting) => {
    postings.splice(postings.lastIndexOf(posting), 1);
  });
