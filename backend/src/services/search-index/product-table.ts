import { groupBy } from '../catalog/group-by';
import type { Lexicon } from './lexicon';

export const FLAG = {
  outOfStock: 1,
  prescription: 2,
  saidRestricted: 4,
  saidUnrestricted: 8,
  /** It has a description or a picture. */
  hasDetails: 16,
} as const;
const FLAG_BITS = 5;

export const PRODUCT_COLUMNS = [
  '"position"',
  '"name"',
  '"section"',
  '"priceMinor"',
  `CASE WHEN "inStock" THEN 0 ELSE ${FLAG.outOfStock} END
    + CASE WHEN "prescriptionRequired" THEN ${FLAG.prescription} ELSE 0 END
    + CASE "ageRestricted"
        WHEN true THEN ${FLAG.saidRestricted} WHEN false THEN ${FLAG.saidUnrestricted} ELSE 0 END
    + CASE WHEN coalesce("description", "imageUrl", "allergens") IS NULL AND "keywords" = '[]' AND "diets" = '[]' THEN 0 ELSE ${FLAG.hasDetails} END`,
];

export type ProductColumns = [
  ids: string[],
  positions: number[],
  names: string[],
  sections: string[],
  prices: number[],
  flags: number[],
];

export const NO_PRODUCTS: ProductColumns = [[], [], [], [], [], []];

/**
 * One store's products in the order of its page, where a product is its slot: a number from 0 to
 * `size`. Each takes 16 bytes and its id. Descriptions and pictures stay in the database.
 */
export class ProductTable {
  readonly size: number;
  readonly sections: string[];
  /** Four columns of `size`: name ids, prices, sections with flags, and where each id ends. */
  readonly cells: Int32Array;
  private readonly ids: string;

  constructor([ids, positions, names, sections, prices, flags]: ProductColumns, lexicon: Lexicon) {
    const rows = ids.map((_, row) => row).sort((a, b) => (positions[a] ?? 0) - (positions[b] ?? 0));
    const bySection = groupBy(rows, (row) => sections[row] ?? '');
    const size = rows.length;
    const cells = new Int32Array(4 * size);
    const ordered: string[] = [];
    let idEnd = 0;
    [...bySection.values()].forEach((section, sectionIndex) => {
      for (const row of section) {
        const id = ids[row] ?? '';
        const slot = ordered.push(id) - 1;
        cells[slot] = lexicon.intern(names[row] ?? '').id;
        cells[size + slot] = prices[row] ?? 0;
        cells[2 * size + slot] = (sectionIndex << FLAG_BITS) | (flags[row] ?? 0);
        cells[3 * size + slot] = idEnd += id.length;
      }
    });
    this.size = size;
    this.sections = [...bySection.keys()];
    this.cells = cells;
    this.ids = ordered.join('');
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
