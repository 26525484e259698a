import { boxesAround, distanceKm, type Point } from '@home-delivery/core';
import KDBush from 'kdbush';
import { type Timetable, timetableOf } from '../hours/timetable';
import type { HolidayRegion } from '../hours/wall-clock';
import { addPosting, removePosting } from './postings';
import { Lexicon, type Name } from './lexicon';
import { factsOf, type StoreFacts, type AnyStoreRow } from '../catalog/replies';
import { NO_PRODUCTS, ProductTable, type ProductColumns } from './product-table';

export interface IndexedStore {
  /** Its place in the index, by which a search keeps what it knows in plain arrays. */
  number: number;
  store: StoreFacts;
  timetable: Timetable;
  /** Its name, and then its tags. */
  labels: Name[];
  table: ProductTable;
  version: number;
  productsVersion: number;
}

/** Unused names and numbers are allowed up to this many, plus one per name in use. */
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

/** Where the tree keeps the number of a removed store: off the map. */
const NOWHERE = { lat: 1000, lng: 1000, deliveryRadiusKm: 0 };

const hasSameReach = (a: StoreFacts, b: StoreFacts) =>
  a.lat === b.lat && a.lng === b.lng && a.deliveryRadiusKm === b.deliveryRadiusKm;

const namesOf = ({ labels, table }: IndexedStore) => labels.length + table.size;

/** Every store and product, in memory: by id, by position and by word. */
export class StoreIndex {
  readonly lexicon = new Lexicon();
  /** By number. A removed store leaves a gap. */
  readonly stores: (IndexedStore | undefined)[] = [];
  /** Every change up to this version of the catalogue is in. */
  version = 0;
  private readonly byId = new Map<string, IndexedStore>();
  private namesInUse = 0;
  /** The tree can't be changed, so a change discards it and the next search rebuilds it. */
  private tree: ReturnType<typeof buildTree> | undefined;

  constructor(private readonly region: HolidayRegion) {}

  get(id: string) {
    return this.byId.get(id);
  }

  /** Names and numbers are never given back, so after many changes it pays to start afresh. */
  get needsRebuild() {
    return Math.max(this.lexicon.size, this.stores.length) > 2 * this.namesInUse + SPARE_ENTRIES;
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

  /** Without `products`, the store keeps those that it has. */
  put(row: AnyStoreRow, products: ProductColumns | undefined) {
    const before = this.byId.get(row.id);
    const store = factsOf(row);
    const indexed: IndexedStore = {
      number: before?.number ?? this.stores.length,
      store,
      timetable: timetableOf(store, this.region),
      labels: [store.name, ...store.tags].map((label) => this.lexicon.intern(label)),
      table:
        before && !products
          ? before.table
          : new ProductTable(products ?? NO_PRODUCTS, this.lexicon),
      version: Number(row.version),
      productsVersion: Number(row.productsVersion),
    };
    if (before) this.release(before);
    if (!before || !hasSameReach(before.store, store)) this.tree = undefined;
    addPosting(this.lexicon, indexed);
    this.namesInUse += namesOf(indexed);
    this.stores[indexed.number] = indexed;
    this.byId.set(row.id, indexed);
  }

  /** A store that was made again after `version` stays. */
  remove(id: string, version: number) {
    const indexed = this.byId.get(id);
    if (!indexed || indexed.version > version) return;
    this.release(indexed);
    this.stores[indexed.number] = undefined;
    this.byId.delete(id);
    this.tree = undefined;
  }

  private release(indexed: IndexedStore) {
    removePosting(this.lexicon, indexed);
    this.namesInUse -= namesOf(indexed);
  }

  private positions() {
    return (this.tree ??= buildTree(this.stores));
  }
}
