/*
 * Postings say which stores may have a text or a kind, so that a search reads only those stores'
 * products. Nothing is ever taken out: a stale entry only makes a search read a store in vain, and
 * the index is rebuilt when there are many.
 *
 * A posting is one small integer: the store's number, and below it the low bits of the product's
 * slot, as a hint of where to look first.
 */

const HINT_BITS = 10;
export const storeNumberOf = (posting: number) => posting >> HINT_BITS;
export const slotHintOf = (posting: number) => posting & ((1 << HINT_BITS) - 1);

/** Returns the list with the number at its end, unless it is there already. */
export function appended(list: number[], number: number) {
  // Most lists have one entry, and a first push would make room for seventeen.
  if (list.length === 0) return [number];
  if (list[list.length - 1] !== number) list.push(number);
  return list;
}

const NONE: number[] = [];

/** Lists of postings, by the id of a text or a kind. */
export class Postings {
  private readonly lists: number[][] = [];

  of(id: number): readonly number[] {
    return id < this.lists.length ? (this.lists[id] ?? NONE) : NONE;
  }

  add(id: number, storeNumber: number, slot = 0) {
    while (this.lists.length <= id) this.lists.push(NONE);
    const list = this.lists[id] ?? NONE;
    if (list.length > 0 && storeNumberOf(list[list.length - 1] ?? 0) === storeNumber) return;
    this.lists[id] = appended(list, (storeNumber << HINT_BITS) | slotHintOf(slot));
  }
}
