import { DIETS } from '@home-delivery/core';
import { dietFlags, FLAG } from './flags';
import { IntLists, withRoomFor } from './int-lists';

/** A listing's row. The first four are ids of the lexicon's texts, and `kind` is the vocabulary's. */
export const COLUMN = {
  name: 0,
  section: 1,
  keywords: 2,
  description: 3,
  kind: 4,
  flags: 5,
} as const;
const ROW_LENGTH = 6;

/** The listing of a removed product, and the mark of an empty bucket. */
export const NO_LISTING = 0;
const ANY_DIET = dietFlags([...DIETS]);

/**
 * A listing is all that a search knows of a product, but for its store and price. Many stores sell
 * the same things, so a search grades each listing once and passes the grade on to its offers.
 */
export class Listings {
  /** The listings that have each text, in any field, and those of each kind. */
  readonly byText = new IntLists();
  readonly byKind = new IntLists();
  /** The listings that suit any diet. */
  readonly withDiets: number[] = [];
  /** Listings are numbered up to this. One that is no longer offered keeps its number. */
  size = 1;
  private rows: Int32Array = new Int32Array(ROW_LENGTH).fill(FLAG.removed, COLUMN.flags);
  /** A hash table of the rows. */
  private buckets = new Int32Array(256);
  /** For each product of a listing, its store's number and then its price. */
  private readonly offers = new IntLists();

  cell(listing: number, column: number) {
    return this.rows[listing * ROW_LENGTH + column] ?? 0;
  }

  /** The number of the listing with this row, which is new if the row is. */
  intern(row: ArrayLike<number>) {
    const bucket = this.bucketOf(row, 0);
    return this.buckets[bucket] || this.add(row, bucket);
  }

  addOffer(listing: number, storeNumber: number, priceMinor: number) {
    this.offers.add(listing, storeNumber);
    this.offers.add(listing, priceMinor);
  }

  removeOffer(listing: number, storeNumber: number, priceMinor: number) {
    this.offers.remove(listing, storeNumber, priceMinor);
  }

  forEachOffer(listing: number, visit: (storeNumber: number, priceMinor: number) => void) {
    const { offers } = this;
    const { values } = offers;
    for (let at = offers.start(listing), end = offers.end(listing); at < end; at += 2)
      visit(values[at] ?? 0, values[at + 1] ?? 0);
  }

  /** Gives this score to each store that offers the listing and has a lower one. */
  raiseScores(listing: number, byStore: Uint8Array, score: number) {
    const { offers } = this;
    const { values } = offers;
    for (let at = offers.start(listing), end = offers.end(listing); at < end; at += 2) {
      const number = values[at] ?? 0;
      if (score > (byStore[number] ?? 0)) byStore[number] = score;
    }
  }

  /** Call after a long run of changes. */
  trim() {
    for (const lists of [this.byText, this.byKind, this.offers]) lists.trim();
  }

  private add(row: ArrayLike<number>, bucket: number) {
    const listing = this.size++;
    this.rows = withRoomFor(this.size * ROW_LENGTH, this.rows);
    this.rows.set(row, listing * ROW_LENGTH);
    this.buckets[bucket] = listing;
    if (this.buckets.length < 1.5 * this.size) this.rehash();

    for (let column: number = COLUMN.name; column <= COLUMN.kind; column += 1) {
      const id = this.cell(listing, column);
      if (id !== 0) (column === COLUMN.kind ? this.byKind : this.byText).add(id, listing);
    }
    if (this.cell(listing, COLUMN.flags) & ANY_DIET) this.withDiets.push(listing);
    return listing;
  }

  private rehash() {
    this.buckets = new Int32Array(2 * this.buckets.length);
    for (let listing = 1; listing < this.size; listing += 1)
      this.buckets[this.bucketOf(this.rows, listing * ROW_LENGTH)] = listing;
  }

  /** The bucket that has the row that begins at `start`, or the empty one where it would go. */
  private bucketOf(cells: ArrayLike<number>, start: number) {
    let hash = 0;
    for (let column = 0; column < ROW_LENGTH; column += 1) {
      hash = Math.imul(hash ^ (cells[start + column] ?? 0), 0x9e3779b1);
      hash ^= hash >>> 15;
    }
    const mask = this.buckets.length - 1;
    for (let bucket = hash & mask; ; bucket = (bucket + 1) & mask) {
      const listing = this.buckets[bucket] ?? NO_LISTING;
      if (listing === NO_LISTING || this.hasRow(listing, cells, start)) return bucket;
    }
  }

  private hasRow(listing: number, cells: ArrayLike<number>, start: number) {
    for (let column = 0; column < ROW_LENGTH; column += 1)
      if (this.cell(listing, column) !== cells[start + column]) return false;
    return true;
  }
}
