import { groupBy } from '../../lib/group-by';
import { FLAG } from './flags';
import { IdList } from './id-list';

/** A product's row. The first four are ids of the lexicon's texts, and `kind` is the vocabulary's. */
export const COLUMN = {
  name: 0,
  section: 1,
  keywords: 2,
  description: 3,
  kind: 4,
  flags: 5,
  price: 6,
  position: 7,
} as const;
export const ROW_LENGTH = 8;

/** A table this large keeps its spare room and its hash table, so that one change stays cheap. */
const LARGE = 1000;

interface Summary {
  /** Every flag that a product in stock has. */
  flags: number;
  meanPriceMinor: number;
}

/** One store's products, each a row of integers. A product is known by its slot: its row's number. */
export class ProductTable {
  /** Searches read this directly. A removed product keeps its row, with a flag. */
  rows = new Int32Array(0);
  /** How many products there are. */
  size = 0;
  private readonly ids = new IdList();
  private page: { slots: Int32Array; sectionIds: number[] } | undefined;
  private summed: Summary | undefined;

  get slotCount() {
    return this.ids.size;
  }

  cell(slot: number, column: number) {
    return this.rows[slot * ROW_LENGTH + column] ?? 0;
  }

  id(slot: number) {
    return this.ids.at(slot);
  }

  priceMinor(slot: number) {
    return this.cell(slot, COLUMN.price);
  }

  /** Whether the product has any of these flags. */
  has(slot: number, flags: number) {
    return (this.cell(slot, COLUMN.flags) & flags) !== 0;
  }

  slotOf(id: string) {
    const slot = this.ids.numberOf(id);
    return slot === undefined || this.has(slot, FLAG.removed) ? undefined : slot;
  }

  /** The products and sections in the order of the store's page. */
  get order() {
    if (this.page) return this.page;
    const slots = Array.from({ length: this.slotCount }, (_, slot) => slot)
      .filter((slot) => !this.has(slot, FLAG.removed))
      .sort((a, b) => this.comparePositions(a, b));
    const sections = groupBy(slots, (slot) => this.cell(slot, COLUMN.section));
    return (this.page = {
      slots: Int32Array.from([...sections.values()].flat()),
      sectionIds: [...sections.keys()],
    });
  }

  /** Positions are cut to 32 bits, in which their difference is still right. */
  comparePositions(a: number, b: number) {
    return (this.cell(a, COLUMN.position) - this.cell(b, COLUMN.position)) | 0;
  }

  get summary(): Summary {
    if (this.summed) return this.summed;
    let [flags, total, count] = [0, 0, 0];
    for (let slot = 0; slot < this.slotCount; slot += 1) {
      if (this.has(slot, FLAG.removed | FLAG.outOfStock)) continue;
      flags |= this.cell(slot, COLUMN.flags);
      total += this.priceMinor(slot);
      count += 1;
    }
    return (this.summed = { flags, meanPriceMinor: count > 0 ? total / count : 0 });
  }

  /** The product's slot. A new one's row is all zeros until `write`. */
  slotFor(id: string) {
    const known = this.slotCount;
    const slot = this.ids.add(id);
    if (slot === known || this.has(slot, FLAG.removed)) {
      this.size += 1;
      this.page = undefined;
    }
    if (slot * ROW_LENGTH >= this.rows.length) this.resize(Math.ceil(1.25 * slot) + 128);
    return slot;
  }

  write(slot: number, row: readonly number[]) {
    for (let column = 0; column < ROW_LENGTH; column += 1) {
      const value = (row[column] ?? 0) | 0;
      const ordersPage = column === COLUMN.section || column === COLUMN.position;
      if (ordersPage && value !== this.cell(slot, column)) this.page = undefined;
      this.rows[slot * ROW_LENGTH + column] = value;
    }
    this.summed = undefined;
  }

  remove(slot: number) {
    this.rows[slot * ROW_LENGTH + COLUMN.flags] = FLAG.removed;
    this.size -= 1;
    this.page = this.summed = undefined;
  }

  /** Call after a run of changes, to free the memory that they took. */
  pack() {
    const isLarge = this.slotCount >= LARGE;
    this.ids.pack(isLarge);
    if (!isLarge && this.rows.length > this.slotCount * ROW_LENGTH) this.resize(this.slotCount);
  }

  private resize(slots: number) {
    const rows = new Int32Array(slots * ROW_LENGTH);
    rows.set(this.rows.subarray(0, rows.length));
    this.rows = rows;
  }
}
