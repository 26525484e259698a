import {
  FILTER_CHOICES,
  filterTest,
  needsHistory,
  type Point,
  type StoreFilters,
  type StoreInView,
} from '@home-delivery/core';
import type { IndexedStore, StoreIndex } from '../search-index/store-index';
import { favouritesOf } from './favourites';
import { type KnownStore, knownStoresOf, type SearchContext } from './history';
import type { SearchArea } from './interpret';

export interface Candidate
  extends StoreInView, Pick<IndexedStore, 'number' | 'kinds' | 'table' | 'timetable'> {
  store: IndexedStore['store'];
  history: KnownStore | null;
}

const numbered = new WeakMap<
  object,
  { stores: object; count: number; known: Map<number, KnownStore> }
>();

/** Kept while the history is, until a store is added and may have taken over a known id. */
function byStoreNumber(byId: ReadonlyMap<string, KnownStore>, index: StoreIndex) {
  const { stores } = index;
  const kept = numbered.get(byId);
  if (kept?.stores === stores && kept.count === stores.length) return kept.known;
  const known = new Map<number, KnownStore>();
  byId.forEach((history, id) => {
    const indexed = index.get(id);
    if (indexed) known.set(indexed.number, history);
  });
  numbered.set(byId, { stores, count: stores.length, known });
  return known;
}

/** The stores as one customer sees them, from one place, at one moment. */
export class SearchScope {
  readonly index: StoreIndex;
  private readonly takeawayRadiusKm: number;
  /** By store number. */
  private readonly known: ReadonlyMap<number, KnownStore>;
  private readonly favourites: ReadonlySet<number>;

  constructor(
    { searchIndex, settings }: SearchContext,
    private readonly point: Point,
    private readonly now: number,
    known: ReadonlyMap<string, KnownStore> = new Map(),
    favouriteIds: string[] = [],
  ) {
    this.index = searchIndex.index;
    this.takeawayRadiusKm = settings.region.takeawayRadiusKm;
    this.known = byStoreNumber(known, this.index);
    this.favourites = new Set(favouriteIds.flatMap((id) => this.index.get(id)?.number ?? []));
  }

  testFor(filters: StoreFilters) {
    return filterTest(filters, { now: this.now, takeawayRadiusKm: this.takeawayRadiusKm });
  }

  /** The stores that are listed under these filters, of those whose number is `wanted`. */
  listed(filters: StoreFilters, wanted?: (number: number) => boolean): Candidate[] {
    const pool = this.poolFor(filters);
    return this.listedAmong(wanted ? pool.filter(wanted) : pool, filters);
  }

  listedAmong(numbers: number[], filters: StoreFilters = {}): Candidate[] {
    return this.select(numbers, this.testFor(filters));
  }

  /** Every wanted store that could be listed once one of the filters is added, changed or removed. */
  reachable({ maxKm = 0 }: StoreFilters, wanted: (number: number) => boolean): Candidate[] {
    const around = this.within(Math.max(maxKm, ...FILTER_CHOICES.maxKm, this.usualReachKm));
    const own = new Set([...this.known.keys(), ...this.favourites]);
    const pool = [...around.filter((number) => !own.has(number)), ...own];
    return this.select(pool.filter(wanted), () => true);
  }

  /** Where a word has to find nothing before it is corrected. A filter that hides it is no reason. */
  area(filters: StoreFilters, skipped: number): SearchArea {
    const tests = [this.testFor({}), this.testFor(filters)];
    const isInArea = (number: number) => {
      const candidate = this.candidateOf(number);
      return candidate !== undefined && tests.some((passes) => passes(candidate));
    };
    const finds: SearchArea['finds'] = (matcher, isEnough) => matcher.findsAny(isInArea, isEnough);
    return { index: this.index, skipped, finds };
  }

  private poolFor(filters: StoreFilters) {
    if (filters.favourite) return [...this.favourites];
    return needsHistory(filters) ? [...this.known.keys()] : this.within(filters.maxKm);
  }

  private get usualReachKm() {
    return Math.max(this.takeawayRadiusKm, this.index.widestKm);
  }

  private within(radiusKm = this.usualReachKm) {
    return this.index.around(this.point, radiusKm);
  }

  /** A store with no products has nothing to offer, so it is in no list and no count. */
  private candidateOf(number: number): Candidate | undefined {
    const indexed = this.index.stores[number];
    if (!indexed || indexed.table.size === 0) return undefined;
    const { store, kinds, table, timetable } = indexed;
    return {
      number,
      store,
      kinds,
      table,
      timetable,
      distanceKm: this.index.kmTo(this.point, number),
      isOpen: timetable.at(this.now).isOpen,
      history: this.known.get(number) ?? null,
      isFavourite: this.favourites.has(number),
    };
  }

  private select(numbers: number[], passes: (each: Candidate) => boolean) {
    const selected: Candidate[] = [];
    // In the order of their numbers, stores lie close together in memory.
    for (const number of new Int32Array(numbers).sort()) {
      const candidate = this.candidateOf(number);
      if (candidate && passes(candidate)) selected.push(candidate);
    }
    return selected;
  }
}

/** The customer's favourite stores cost a query, so they are read only with `favourite`. */
export async function searchScopeOf(
  context: SearchContext,
  userId: string,
  { lat, lng, favourite }: Point & Pick<StoreFilters, 'favourite'>,
  now = context.clock().getTime(),
) {
  const known = await knownStoresOf(context, userId);
  const favourites = favourite ? await favouritesOf(context, userId, 'store') : [];
  const favouriteIds = favourites.map(({ storeId }) => storeId);
  return new SearchScope(context, { lat, lng }, now, known, favouriteIds);
}
