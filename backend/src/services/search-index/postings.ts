/*
 * Postings say which stores may have a text or a kind, so that a search reads only those stores'
 * products. Nothing is ever taken out: a stale entry only makes a search read a store in vain, and
 * the index is rebuilt when there are many.
 */

/** Returns the list with the number in it. It may hold a number twice, but not twice in a row. */
export function withPosting(postings: number[], number: number) {
  // Most lists have one entry, and a first push would make room for seventeen.
  if (postings.length === 0) return [number];
  if (postings[postings.length - 1] !== number) postings.push(number);
  return postings;
}

const NONE: number[] = [];

/** Lists of store numbers, by the id of a text or a kind. */
export class Postings {
  private readonly lists: number[][] = [];

  of(id: number): readonly number[] {
    return id < this.lists.length ? (this.lists[id] ?? NONE) : NONE;
  }

  add(id: number, number: number) {
    while (this.lists.length <= id) this.lists.push(NONE);
    this.lists[id] = withPosting(this.lists[id] ?? NONE, number);
  }
}
