import { boxesAround, type Point } from '@home-delivery/core';
import KDBush from 'kdbush';
import { type Timetable, timetableOf } from './hours';
import { Lexicon, type Name } from './lexicon';
import { factsOf, type StoreFacts, type StoreRow } from './replies';
import { Shelf, type ShelfTuple } from './shelf';

export interface IndexedStore {
  store: StoreFacts;
  timetable: Timetable;
  /** Its name, and then its tags. */
  labels: Name[];
  shelf: Shelf;
  version: number;
  productsVersion: number;
}

/** Names that nothing uses any more are allowed up to this many, plus one per name in use. */
const SPARE_NAMES = 50_000;

function plantTree(stores: IndexedStore[]) {
  const tree = new KDBush(stores.length);
  let widestKm = 0;
  for (const { store } of stores) {
    tree.add(store.lng, store.lat);
    widestKm = Math.max(widestKm, store.deliveryRadiusKm);
  }
  return { tree: tree.finish(), stores, widestKm };
}

const hasSameReach = (a: StoreFacts, b: StoreFacts) =>
  a.lat === b.lat && a.lng === b.lng && a.deliveryRadiusKm === b.deliveryRadiusKm;

/** Every store and product, in memory: by id, by position and by word. */
export class StoreIndex {
  readonly lexicon = new Lexicon();
  /** Every change up to this version of the catalogue is in. */
  version = 0;
  private readonly byId = new Map<string, IndexedStore>();
  private namesInUse = 0;
  /** The tree can't be changed, so it is dropped, and planted again when it is next needed. */
  private planted: ReturnType<typeof plantTree> | undefined;

  constructor(private readonly country: string) {}

  get(id: string) {
    return this.byId.get(id);
  }

  /** The lexicon never forgets a name, so after many renamings it pays to start afresh. */
  get isCluttered() {
    return this.lexicon.size > 2 * this.namesInUse + SPARE_NAMES;
  }

  /** The largest delivery radius of any store. */
  get widestKm() {
    return this.positions().widestKm;
  }

  /** Every store within `radiusKm`, and some a little farther. */
  around(point: Point, radiusKm: number): IndexedStore[] {
    const { tree, stores } = this.positions();
    const found: IndexedStore[] = [];
    for (const box of boxesAround(point, radiusKm)) {
      for (const at of tree.range(...box)) if (stores[at]) found.push(stores[at]);
    }
    return found;
  }

  /** Without `products`, the store keeps those that it has. */
  put(row: StoreRow, products: ShelfTuple[] | undefined) {
    const before = this.byId.get(row.id);
    const store = factsOf(row);
    const indexed: IndexedStore = {
      store,
      timetable: timetableOf(store, this.country),
      labels: [store.name, ...store.tags].map((label) => this.lexicon.intern(label)),
      shelf: before && !products ? before.shelf : new Shelf(products ?? [], this.lexicon),
      version: Number(row.version),
      productsVersion: Number(row.productsVersion),
    };
    this.namesInUse += namesOf(indexed) - (before ? namesOf(before) : 0);
    if (!before || !hasSameReach(before.store, store)) this.planted = undefined;
    this.byId.set(row.id, before ? Object.assign(before, indexed) : indexed);
  }

  /** A store that was made again after `version` stays. */
  remove(id: string, version: number) {
    const indexed = this.byId.get(id);
    if (!indexed || indexed.version > version) return;
    this.byId.delete(id);
    this.namesInUse -= namesOf(indexed);
    this.planted = undefined;
  }

  private positions() {
    return (this.planted ??= plantTree([...this.byId.values()]));
  }
}

const namesOf = ({ labels, shelf }: IndexedStore) => labels.length + shelf.size;
