import { groupBy } from '../../lib/group-by';
import { FLAG } from './flags';
import { IdList } from './id-list';
import { withRoomFor } from './int-lists';
import { COLUMN, type Listings, NO_LISTING } from './listings';

/** A product's row. */
const FIELD = { listing: 0, price: 1, position: 2 } as const;
const ROW_LENGTH = 3;

/** A table this large keeps its spare room and its hash table, so that one change stays cheap. */
const LARGE = 1000;

/** One store's products, each a row of integers. A product is known by its slot: its row's number. */
export class ProductTable {
  /** How many products there are. */
  size = 0;
  /** A removed product keeps its row, with no listing. */
  private rows: Int32Array = new Int32Array(0);
  private readonly ids = new IdList();
  private page: { slots: Int32Array; sectionIds: number[] } | undefined;
  private meanPrice: number | undefined;

  /** It keeps its store's offers in `listings` the same as its rows. */
  constructor(
    private readonly listings: Listings,
    private readonly storeNumber: number,
  ) {}

  get slotCount() {
    return this.ids.size;
  }

  listing(slot: number) {
    return this.field(slot, FIELD.listing);
  }

  /** A cell of the product's listing. */
  cell(slot: number, column: number) {
    return this.listings.cell(this.listing(slot), column);
  }

  id(slot: number) {
    return this.ids.at(slot);
  }

  priceMinor(slot: number) {
    return this.field(slot, FIELD.price);
  }

  /** Whether the product has any of these flags. */
  has(slot: number, flags: number) {
    return (this.cell(slot, COLUMN.flags) & flags) !== 0;
  }

  slotOf(id: string) {
    const slot = this.ids.numberOf(id);
    return slot === undefined || this.listing(slot) === NO_LISTING ? undefined : slot;
  }

  /** The products and sections in the order of the store's page. */
  get order() {
    if (this.page) return this.page;
    const slots = Array.from({ length: this.slotCount }, (_, slot) => slot)
      .filter((slot) => this.listing(slot) !== NO_LISTING)
      .sort((a, b) => this.comparePositions(a, b));
    const sections = groupBy(slots, (slot) => this.cell(slot, COLUMN.section));
    return (this.page = {
      slots: Int32Array.from([...sections.values()].flat()),
      sectionIds: [...sections.keys()],
    });
  }

  /** Positions are cut to 32 bits, in which their difference is still right. */
  comparePositions(a: number, b: number) {
    return (this.field(a, FIELD.position) - this.field(b, FIELD.position)) | 0;
  }

  /** Of the products in stock. */
  get meanPriceMinor() {
    if (this.meanPrice !== undefined) return this.meanPrice;
    let [total, count] = [0, 0];
    for (let slot = 0; slot < this.slotCount; slot += 1) {
      if (this.has(slot, FLAG.removed | FLAG.outOfStock)) continue;
      total += this.priceMinor(slot);
      count += 1;
    }
    return (this.meanPrice = count > 0 ? total / count : 0);
  }

  /** Adds or changes a product. */
  put(id: string, listing: number, priceMinor: number, position: number) {
    const slot = this.ids.add(id);
    this.rows = withRoomFor((slot + 1) * ROW_LENGTH, this.rows);
    const keepsPlace =
      this.listing(slot) !== NO_LISTING &&
      this.field(slot, FIELD.position) === (position | 0) &&
      this.cell(slot, COLUMN.section) === this.listings.cell(listing, COLUMN.section);
    if (!keepsPlace) this.page = undefined;

    this.withdraw(slot);
    this.rows[slot * ROW_LENGTH + FIELD.listing] = listing;
    this.rows[slot * ROW_LENGTH + FIELD.price] = priceMinor;
    this.rows[slot * ROW_LENGTH + FIELD.position] = position;
    this.listings.addOffer(listing, this.storeNumber, priceMinor);
    this.size += 1;
  }

  remove(slot: number) {
    this.withdraw(slot);
    this.page = undefined;
  }

  /** Call after a run of changes, to free the memory that they took. */
  pack() {
    const isLarge = this.slotCount >= LARGE;
    const length = this.slotCount * ROW_LENGTH;
    this.ids.pack(isLarge);
    if (!isLarge && this.rows.length > length) this.rows = this.rows.slice(0, length);
  }

  private field(slot: number, field: number) {
    return this.rows[slot * ROW_LENGTH + field] ?? 0;
  }

  private withdraw(slot: number) {
    this.meanPrice = undefined;
    if (this.listing(slot) === NO_LISTING) return;
    this.listings.removeOffer(this.listing(slot), this.storeNumber, this.priceMinor(slot));
    this.rows[slot * ROW_LENGTH + FIELD.listing] = NO_LISTING;
    this.size -= 1;
  }
}
