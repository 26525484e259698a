import type { SqlBoolean } from '../../lib/database/bulk';
import { groupBy } from './group-by';
import type { Lexicon } from './lexicon';

export const FLAG = {
  outOfStock: 1,
  prescription: 2,
  saidRestricted: 4,
  saidUnrestricted: 8,
} as const;
const FLAG_BITS = 4;

export const SHELF_COLUMNS = `"storeId", "position", "id", "name", "section", "priceMinor",
  "inStock", "prescriptionRequired", "ageRestricted",
  coalesce("description", "imageUrl") IS NOT NULL`;

export type ShelfTuple = [
  storeId: string,
  position: number,
  id: string,
  name: string,
  section: string,
  priceMinor: number,
  inStock: SqlBoolean,
  prescriptionRequired: SqlBoolean,
  ageRestricted: SqlBoolean | null,
  hasDetails: SqlBoolean,
];

function flagsOf([, , , , , , inStock, onPrescription, restricted]: ShelfTuple) {
  const age = restricted ? FLAG.saidRestricted : FLAG.saidUnrestricted;
  return (
    (inStock ? 0 : FLAG.outOfStock) |
    (onPrescription ? FLAG.prescription : 0) |
    (restricted === null ? 0 : age)
  );
}

/**
 * One store's products in the order of its page, where a product is its slot: a number from 0 to
 * `size`. Each takes 16 bytes and its id. Descriptions and pictures stay in the database.
 */
export class Shelf {
  readonly size: number;
  readonly sections: string[];
  /** Whether any product has a description or a picture. */
  readonly hasDetails: boolean;
  /** Four columns of `size`: name ids, prices, sections with flags, and where each id ends. */
  readonly cells: Int32Array;
  private readonly ids: string;

  constructor(tuples: ShelfTuple[], lexicon: Lexicon) {
    const sections = groupBy(
      tuples.sort((a, b) => a[1] - b[1]),
      (tuple) => tuple[4],
    );
    const size = tuples.length;
    const cells = new Int32Array(4 * size);
    const ids: string[] = [];
    let idEnd = 0;
    [...sections.values()].forEach((section, sectionIndex) => {
      for (const tuple of section) {
        const slot = ids.push(tuple[2]) - 1;
        cells[slot] = lexicon.intern(tuple[3]).id;
        cells[size + slot] = tuple[5];
        cells[2 * size + slot] = (sectionIndex << FLAG_BITS) | flagsOf(tuple);
        cells[3 * size + slot] = idEnd += tuple[2].length;
      }
    });
    this.size = size;
    this.sections = [...sections.keys()];
    this.hasDetails = tuples.some((tuple) => tuple[9]);
    this.cells = cells;
    this.ids = ids.join('');
  }

  slots() {
    return new Array<number>(this.size).fill(0).map((_, slot) => slot);
  }

  nameId(slot: number) {
    return this.cell(0, slot);
  }

  priceMinor(slot: number) {
    return this.cell(1, slot);
  }

  section(slot: number) {
    return this.sections[this.cell(2, slot) >> FLAG_BITS] ?? '';
  }

  flags(slot: number) {
    return this.cell(2, slot) & ((1 << FLAG_BITS) - 1);
  }

  /** Whether the product has any of these flags. */
  has(slot: number, flags: number) {
    return (this.flags(slot) & flags) !== 0;
  }

  id(slot: number) {
    return this.ids.slice(this.idStart(slot), this.cell(3, slot));
  }

  slotOf(id: string): number | undefined {
    for (let slot = 0; slot < this.size; slot += 1) {
      const start = this.idStart(slot);
      if (this.cell(3, slot) - start === id.length && this.ids.startsWith(id, start)) return slot;
    }
    return undefined;
  }

  private idStart(slot: number) {
    return slot === 0 ? 0 : this.cell(3, slot - 1);
  }

  private cell(column: number, slot: number) {
    return this.cells[column * this.size + slot] ?? 0;
  }
}
