import { type Allergen, boxesAround, type Diet, distanceKm, type Point } from '@home-delivery/core';
import KDBush from 'kdbush';
import { type AnyStoreRow, factsOf, type StoreFacts } from '../catalog/replies';
import { type Timetable, timetableOf } from '../hours/timetable';
import type { HolidayRegion } from '../hours/wall-clock';
import type { Kind } from '../vocabulary/kinds';
import { isOutOfPlace, kindsOfStore, recognise } from '../vocabulary/recognise';
import type { Vocabulary } from '../vocabulary/vocabulary';
import { allergenFlags, dietFlags, FLAG } from './flags';
import { Lexicon, type Text } from './lexicon';
import { Postings } from './postings';
import type { ProductTuple } from './product-feed';
import { COLUMN, ProductTable } from './product-table';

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
  /** The stores whose products, medicines or own labels have each text and kind. */
  readonly byProducts = { text: new Postings(), kind: new Postings() };
  /** Prescription medicines are apart, since many searches leave them out. */
  readonly byPrescriptions = { text: new Postings(), kind: new Postings() };
  readonly byLabels = { text: new Postings(), kind: new Postings() };
  /** Every change up to this version of the catalogue is in. The first version is 0. */
  version = -1;
  private readonly byId = new Map<string, IndexedStore>();
  private readonly unpacked = new Set<ProductTable>();
  private productCount = 0;
  /** How many products, texts and labels were removed or replaced. Their memory stays taken. */
  private staleCount = 0;
  /** The tree can't be changed, so a change discards it and the next search rebuilds it. */
  private tree: ReturnType<typeof buildTree> | undefined;

  constructor(
    private readonly region: HolidayRegion,
    readonly vocabulary: Vocabulary,
  ) {
    this.lexicon = new Lexicon(vocabulary);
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
    const { labels, kinds, diets } = isRelabelled ? this.readLabels(store, number) : before;
    const timetable = timetableOf(store, this.region);
    const table = before?.table ?? new ProductTable();
    const indexed = { number, store, timetable, labels, kinds, diets, table };
    if (before && isRelabelled) this.staleCount += 1;
    if (!before || !hasSameReach(before.store, store)) this.tree = undefined;
    this.stores[number] = indexed;
    this.byId.set(row.id, indexed);
  }

  removeStore(id: string) {
    const indexed = this.byId.get(id);
    if (!indexed) return;
    this.productCount -= indexed.table.size;
    this.staleCount += indexed.table.size + 1;
    this.stores[indexed.number] = undefined;
    this.byId.delete(id);
    this.tree = undefined;
  }

  /** Adds or changes a product. Call `pack` after a run of these. */
  putProduct(tuple: ProductTuple) {
    const indexed = this.byId.get(tuple[3]);
    if (!indexed) return;
    const { number, table } = indexed;
    const row = this.rowOf(tuple);
    const sizeBefore = table.size;
    const slot = table.slotFor(tuple[2]);
    const needsPrescription = ((row[COLUMN.flags] ?? 0) & FLAG.prescription) !== 0;
    const postings = needsPrescription ? this.byPrescriptions : this.byProducts;
    const isInPostings =
      table.has(slot, FLAG.prescription) === needsPrescription && !table.has(slot, FLAG.removed);
    for (let column: number = COLUMN.name; column <= COLUMN.kind; column += 1) {
      const was = table.cell(slot, column);
      const id = row[column] ?? 0;
      if (id === was && isInPostings) continue;
      if (was !== 0) this.staleCount += 1;
      if (id !== 0) (column === COLUMN.kind ? postings.kind : postings.text).add(id, number, slot);
    }
    table.write(slot, row);
    this.productCount += table.size - sizeBefore;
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
    const { 1: position, 4: nameText, 5: sectionText, 6: description, 7: price, 8: flags } = tuple;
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
      price,
      position,
    ];
  }

  private readLabels(store: StoreFacts, number: number) {
    const labels = [store.name, ...store.tags].map((label) => this.lexicon.intern(label));
    const kinds = kindsOfStore(this.vocabulary, store);
    for (const { id } of labels) this.byLabels.text.add(id, number);
    for (const { id } of kinds) this.byLabels.kind.add(id, number);
    return { labels, kinds, diets: labels.reduce((flags, { diets }) => flags | diets, 0) };
  }

  private positions() {
    return (this.tree ??= buildTree(this.stores));
  }
}
