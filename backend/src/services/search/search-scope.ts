import {
  FILTER_CHOICES,
  filterTest,
  needsHistory,
  type Point,
  type StoreFilters,
  type StoreInView,
} from '@home-delivery/core';
import type { Context } from '../../context';
import type { IndexedStore, StoreIndex } from '../search-index/store-index';
import { type KnownStore, knownStoresOf } from './history';
import type { SpellingScope } from './interpret';
import type { Matcher } from './matcher';

export interface Candidate
  extends StoreInView, Pick<IndexedStore, 'number' | 'labels' | 'table' | 'timetable'> {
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

  constructor(
    { searchIndex, settings }: Context,
    private readonly point: Point,
    private readonly now: number,
    known: ReadonlyMap<string, KnownStore> = new Map(),
  ) {
    this.index = searchIndex.index;
    this.takeawayRadiusKm = settings.region.takeawayRadiusKm;
    this.known = byStoreNumber(known, this.index);
  }

  testFor(filters: StoreFilters) {
    return filterTest(filters, { now: this.now, takeawayRadiusKm: this.takeawayRadiusKm });
  }

  /** The stores that are listed under these filters, and match the text if there is one. */
  listed(filters: StoreFilters, matcher?: Matcher): Candidate[] {
    const pool = needsHistory(filters) ? [...this.known.keys()] : this.within(filters.maxKm);
    return this.select(pool, matcher, this.testFor(filters));
  }

  /** Every match that could be listed once one of the filters is added, changed or removed. */
  reachable({ maxKm = 0 }: StoreFilters, matcher?: Matcher): Candidate[] {
    const around = this.within(Math.max(maxKm, ...FILTER_CHOICES.maxKm, this.usualReachKm));
    const pool = [...around.filter((number) => !this.known.has(number)), ...this.known.keys()];
    return this.select(pool, matcher, () => true);
  }

  /** Where a word has to find nothing before it is corrected. A filter that hides it is no reason. */
  spellingScope(filters: StoreFilters, skipped: number): SpellingScope {
    const tests = [this.testFor({}), this.testFor(filters)];
    const isInScope = (number: number) => {
      const candidate = this.candidateOf(number);
      return candidate !== undefined && tests.some((passes) => passes(candidate));
    };
    return { index: this.index, skipped, finds: (matcher) => matcher.findsAny(isInScope) };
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
    const { store, labels, table, timetable } = indexed;
    return {
      number,
      store,
      labels,
      table,
      timetable,
      distanceKm: this.index.kmTo(this.point, number),
      isOpen: timetable.at(this.now).isOpen,
      history: this.known.get(number) ?? null,
    };
  }

  private select(
    pool: number[],
    matcher: Matcher | undefined,
    passes: (each: Candidate) => boolean,
  ) {
    const selected: Candidate[] = [];
    const matching = matcher ? pool.filter((number) => matcher.score(number) > 0) : pool;
    // In the order of their numbers, stores lie close together in memory.
    for (const number of new Int32Array(matching).sort()) {
      const candidate = this.candidateOf(number);
      if (candidate && passes(candidate)) selected.push(candidate);
    }
    return selected;
  }
}

export async function searchScopeOf(
  context: Context,
  userId: string,
  { lat, lng }: Point,
  now = context.clock().getTime(),
) {
  return new SearchScope(context, { lat, lng }, now, await knownStoresOf(context, userId));
}
