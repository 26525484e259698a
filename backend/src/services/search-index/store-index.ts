import { type Allergen, boxesAround, type Diet, distanceKm, type Point } from '@home-delivery/core';
import KDBush from 'kdbush';
import { type AnyStoreRow, factsOf, type StoreFacts } from '../catalog/replies';
import { type Timetable, timetableOf } from '../hours/timetable';
import type { HolidayRegion } from '../hours/wall-clock';
import type { Kind } from '../vocabulary/kinds';
import { isOutOfPlace, kindsOfStore, recognise } from '../vocabulary/recognise';
import type { Vocabulary } from '../vocabulary/vocabulary';
import { allergenFlags, dietFlags, FLAG } from './flags';
import { IntLists } from './int-lists';
import { Lexicon, type Text } from './lexicon';
import { COLUMN, Listings } from './listings';
import type { ProductTuple } from './product-feed';
import { ProductTable } from './product-table';

export interface IndexedStore {
  /** Its place in the index, by which a search keeps what it knows in plain arrays. */
  number: number;
  store: StoreFacts;
  timetable: Timetable;
  /** Its name, and then its tags. */
  labels: Text[];
  /** What it is and is known for, the most specific first. */
  kinds: Kind[];
  /** The flags of the diets that its labels name. */
  diets: number;
  table: ProductTable;
}

/** Stale entries are allowed up to this many, plus one for each product. */
const SPARE_ENTRIES = 50_000;

function buildTree(stores: (IndexedStore | undefined)[]) {
  const tree = new KDBush(stores.length);
  const degrees = new Float64Array(2 * stores.length);
  let widestKm = 0;
  for (const [number, indexed] of stores.entries()) {
    const { lat, lng, deliveryRadiusKm } = indexed?.store ?? NOWHERE;
    tree.add(lng, lat);
    degrees[2 * number] = lat;
    degrees[2 * number + 1] = lng;
    widestKm = Math.max(widestKm, deliveryRadiusKm);
  }
  return { tree: tree.finish(), degrees, widestKm };
}

/** The position of a removed store in the tree, which no search reaches. */
const NOWHERE = { lat: 1000, lng: 1000, deliveryRadiusKm: 0 };

const hasSameReach = (a: StoreFacts, b: StoreFacts) =>
  a.lat === b.lat && a.lng === b.lng && a.deliveryRadiusKm === b.deliveryRadiusKm;

const hasSameLabels = (a: StoreFacts, b: StoreFacts) =>
  a.name === b.name && a.category === b.category && a.tags.join('\n') === b.tags.join('\n');

const listOf = <Item>(json: string) => JSON.parse(json) as Item[];

/** Every store and product, in memory: by id, by position, by word and by kind. */
export class StoreIndex {
  readonly lexicon: Lexicon;
  /** By number. A removed store leaves a gap. */
  readonly stores: (IndexedStore | undefined)[] = [];
  readonly listings = new Listings();
  /** The numbers of the stores whose own labels have each text and kind. */
  readonly byLabels = { text: new IntLists(), kind: new IntLists() };
  /** Every change up to this version of the catalogue is in. The first version is 0. */
  version = -1;
  private readonly byId = new Map<string, IndexedStore>();
  private readonly unpacked = new Set<ProductTable>();
  /** By kind id: about how many stores have had it, and the one that was counted last. */
  private readonly sellers: { count: number; last: number }[];
  private productCount = 0;
  /** How many products, listings and labels were removed or replaced. Their memory stays taken. */
  private staleCount = 0;
  /** The tree can't be changed, so a change discards it and the next search rebuilds it. */
  private tree: ReturnType<typeof buildTree> | undefined;

  constructor(
    private readonly region: HolidayRegion,
    readonly vocabulary: Vocabulary,
  ) {
    this.lexicon = new Lexicon(vocabulary);
    this.sellers = Array.from({ length: vocabulary.kinds.length + 1 }, () => ({
      count: 0,
      last: -1,
    }));
  }

  get(id: string) {
    return this.byId.get(id);
  }

  get needsRebuild() {
    return this.staleCount > this.productCount + SPARE_ENTRIES;
  }

  /** What the product in a slot was recognised as. */
  kindOf(table: ProductTable, slot: number) {
    return this.vocabulary.kind(table.cell(slot, COLUMN.kind));
  }

  /** About how many stores sell this kind without a prescription, or are of it. */
  commonnessOf({ id }: Kind) {
    const { kind } = this.byLabels;
    return (this.sellers[id]?.count ?? 0) + kind.end(id) - kind.start(id);
  }

  /** The largest delivery radius of any store. */
  get widestKm() {
    return this.positions().widestKm;
  }

  /** The numbers of every store within `radiusKm`, and of some a little farther. */
  around(point: Point, radiusKm: number): number[] {
    const { tree } = this.positions();
    return ([] as number[]).concat(
      ...boxesAround(point, radiusKm).map((box) => tree.range(...box)),
    );
  }

  kmTo(point: Point, number: number) {
    const { degrees } = this.positions();
    return distanceKm({ lat: degrees[2 * number] ?? 0, lng: degrees[2 * number + 1] ?? 0 }, point);
  }

  putStore(row: AnyStoreRow) {
    const before = this.byId.get(row.id);
    const store = factsOf(row);
    const number = before?.number ?? this.stores.length;
    const isRelabelled = !before || !hasSameLabels(before.store, store);
    if (before && isRelabelled) this.forgetLabels(before);
    const { labels, kinds, diets } = isRelabelled ? this.readLabels(store, number) : before;
    const timetable = timetableOf(store, this.region);
    const table = before?.table ?? new ProductTable(this.listings, number);
    const indexed = { number, store, timetable, labels, kinds, diets, table };
    if (!before || !hasSameReach(before.store, store)) this.tree = undefined;
    this.stores[number] = indexed;
    this.byId.set(row.id, indexed);
  }

  /** Its offers stay, but its number is never used again. */
  removeStore(id: string) {
    const indexed = this.byId.get(id);
    if (!indexed) return;
    this.productCount -= indexed.table.size;
    this.staleCount += indexed.table.size;
    this.forgetLabels(indexed);
    this.stores[indexed.number] = undefined;
    this.byId.delete(id);
    this.tree = undefined;
  }

  /** Adds or changes a product. Call `pack` after a run of these. */
  putProduct(tuple: ProductTuple) {
    const indexed = this.byId.get(tuple[3]);
    if (!indexed) return;
    const { number, table } = indexed;
    const { listings } = this;
    const [productsBefore, listingsBefore] = [table.size, listings.size];
    const listing = listings.intern(this.rowOf(tuple));
    table.put(tuple[2], listing, tuple[7], tuple[1]);
    if (table.size > productsBefore) this.countProduct(number, listing);
    else if (listings.size > listingsBefore) this.staleCount += 1;
    this.unpacked.add(table);
  }

  removeProduct(storeId: string, id: string) {
    const table = this.byId.get(storeId)?.table;
    const slot = table?.slotOf(id);
    if (!table || slot === undefined) return;
    table.remove(slot);
    this.productCount -= 1;
    this.staleCount += 1;
  }

  pack() {
    for (const table of this.unpacked) table.pack();
    this.unpacked.clear();
  }

  /** In the order of `COLUMN`. */
  private rowOf(tuple: ProductTuple) {
    const { 4: nameText, 5: sectionText, 6: description, 8: flags } = tuple;
    const { 9: keywordList, 10: diets, 11: allergens } = tuple;
    const { lexicon } = this;
    const name = lexicon.intern(nameText);
    const section = lexicon.intern(sectionText);
    const keywords = keywordList ? lexicon.intern(listOf(keywordList).join(', ')) : undefined;
    const reading = lexicon.asSection(section);
    const kind = recognise(name, reading, keywords);
    // A section called "Vegan & vegetarian" doesn't say which of the two a product is.
    const named = name.diets | (reading.isList ? 0 : section.diets) | (keywords?.diets ?? 0);
    const declared =
      (diets ? dietFlags(listOf<Diet>(diets)) : 0) |
      (allergens ? allergenFlags(listOf<Allergen>(allergens)) : 0);
    return [
      name.id,
      section.id,
      keywords?.id ?? 0,
      description ? lexicon.internDescription(description) : 0,
      kind?.id ?? 0,
      flags | named | declared | (kind && isOutOfPlace(kind, reading) ? FLAG.outOfPlace : 0),
    ];
  }

  private readLabels(store: StoreFacts, number: number) {
    const labels = [store.name, ...store.tags].map((label) => this.lexicon.intern(label));
    const kinds = kindsOfStore(this.vocabulary, store);
    for (const { id } of labels) this.byLabels.text.add(id, number);
    for (const { id } of kinds) this.byLabels.kind.add(id, number);
    return { labels, kinds, diets: labels.reduce((flags, { diets }) => flags | diets, 0) };
  }

  private countProduct(number: number, listing: number) {
    this.productCount += 1;
    const sellers = this.sellers[this.listings.cell(listing, COLUMN.kind)];
    const needsPrescription = this.listings.cell(listing, COLUMN.flags) & FLAG.prescription;
    if (!sellers || sellers.last === number || needsPrescription) return;
    sellers.count += 1;
    sellers.last = number;
  }

  private forgetLabels({ number, labels, kinds }: IndexedStore) {
    for (const { id } of labels) this.byLabels.text.remove(id, number);
    for (const { id } of kinds) this.byLabels.kind.remove(id, number);
    this.staleCount += 1;
  }

  private positions() {
    return (this.tree ??= buildTree(this.stores));
  }
}
