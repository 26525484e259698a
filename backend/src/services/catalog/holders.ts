import type { Lexicon, Name } from './lexicon';
import { FLAG, type Shelf } from './shelf';

/*
 * A holder says that a store uses a name, in one small integer: the store's number, and below it
 * the product's stock and prescription flags, or `AS_LABEL`. A search can score every store from
 * these alone, which is far quicker than visiting shelves all over memory.
 */

export const AS_LABEL = 4;
const FLAG_BITS = 3;

export const storeNumberOf = (holder: number) => holder >> FLAG_BITS;

interface Holdings {
  number: number;
  labels: Name[];
  shelf: Shelf;
}

function forEachHolder(
  lexicon: Lexicon,
  { number, labels, shelf }: Holdings,
  visit: (name: Name, holder: number) => void,
) {
  const base = number << FLAG_BITS;
  for (const label of labels) visit(label, base | AS_LABEL);
  for (let slot = 0; slot < shelf.size; slot += 1) {
    const flags = shelf.flags(slot) & (FLAG.outOfStock | FLAG.prescription);
    visit(lexicon.name(shelf.nameId(slot)), base | flags);
  }
}

export const addHolder = (lexicon: Lexicon, store: Holdings) =>
  forEachHolder(lexicon, store, (name, holder) => {
    // Most stores' names have one holder, and a first push would make room for seventeen.
    if (name.holders.length === 0) name.holders = [holder];
    else name.holders.push(holder);
  });

export const removeHolder = (lexicon: Lexicon, store: Holdings) =>
  forEachHolder(lexicon, store, ({ holders }, holder) => {
    holders.splice(holders.lastIndexOf(holder), 1);
  });
