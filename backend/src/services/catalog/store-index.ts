import { boxesAround, distanceKm, type Point } from '@home-delivery/core';
import KDBush from 'kdbush';
import { type Timetable, timetableOf } from '../hours/timetable';
import type { HolidayRegion } from '../hours/wall-clock';
import { addHolder, removeHolder } from './holders';
import { Lexicon, type Name } from './lexicon';
import { factsOf, type StoreFacts, type AnyStoreRow } from './replies';
import { NO_PRODUCTS, Shelf, type ShelfColumns } from './shelf';

export interface IndexedStore {
  /** Its place in the index, by which a search keeps what it knows in plain arrays. */
  number: number;
  store: StoreFacts;
  timetable: Timetable;
  /** Its name, and then its tags. */
  labels: Name[];
  shelf: Shelf;
  version: number;
  productsVersion: number;
}

/** Unused names and numbers are allowed up to this many, plus one per name in use. */
const SPARE_ENTRIES = 50_000;

function plantTree(stores: (IndexedStore | undefined)[]) {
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

const namesOf = ({ labels, shelf }: IndexedStore) => labels.length + shelf.size;

/** Every store and product, in memory: by id, by position and by word. */
export class StoreIndex {
  readonly lexicon = new Lexicon();
  /** By number. A removed store leaves a gap. */
  readonly stores: (IndexedStore | undefined)[] = [];
  /** Every change up to this version of the catalogue is in. */
  version = 0;
  private readonly byId = new Map<string, IndexedStore>();
  private namesInUse = 0;
  /** The tree can't be changed, so it is dropped, and planted again when it is next needed. */
  private planted: ReturnType<typeof plantTree> | undefined;

  constructor(private readonly region: HolidayRegion) {}

  get(id: string) {
    return this.byId.get(id);
  }

  /** Names and numbers are never given back, so after many changes it pays to start afresh. */
  get isCluttered() {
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
  put(row: AnyStoreRow, products: ShelfColumns | undefined) {
    const before = this.byId.get(row.id);
    const store = factsOf(row);
    const indexed: IndexedStore = {
      number: before?.number ?? this.stores.length,
      store,
      timetable: timetableOf(store, this.region),
      labels: [store.name, ...store.tags].map((label) => this.lexicon.intern(label)),
      shelf: before && !products ? before.shelf : new Shelf(products ?? NO_PRODUCTS, this.lexicon),
      version: Number(row.version),
      productsVersion: Number(row.productsVersion),
    };
    if (before) this.release(before);
    if (!before || !hasSameReach(before.store, store)) this.planted = undefined;
    addHolder(this.lexicon, indexed);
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
    this.planted = undefined;
  }

  private release(indexed: IndexedStore) {
    removeHolder(this.lexicon, indexed);
    this.namesInUse -= namesOf(indexed);
  }

  private positions() {
    return (this.planted ??= plantTree(this.stores));
  }
}
