import {
  distanceKm,
  filterTest,
  needsHistory,
  type Point,
  type StoreFilters,
  type StoreInView,
} from '@home-delivery/core';
import type { Context } from '../../context';
import type { IndexedStore, StoreIndex } from '../catalog/store-index';
import { type KnownStore, knownStoresOf } from './history';

export interface Candidate
  extends StoreInView, Pick<IndexedStore, 'labels' | 'shelf' | 'timetable'> {
  store: IndexedStore['store'];
  history: KnownStore | null;
}

/** The stores as one customer sees them, from one place, at one moment. */
export class Viewpoint {
  readonly index: StoreIndex;
  private readonly takeawayRadiusKm: number;
  private unfiltered: Candidate[] | undefined;

  constructor(
    { catalog, settings }: Context,
    private readonly point: Point,
    private readonly now: number,
    private readonly known: ReadonlyMap<string, KnownStore> = new Map(),
  ) {
    this.index = catalog.index;
    this.takeawayRadiusKm = settings.region.takeawayRadiusKm;
  }

  testFor(filters: StoreFilters) {
    return filterTest(filters, { now: this.now, takeawayRadiusKm: this.takeawayRadiusKm });
  }

  /** The stores that are listed under these filters. */
  listed(filters: StoreFilters): Candidate[] {
    const pool = needsHistory(filters) ? this.orderedFrom() : this.within(filters.maxKm);
    return this.select(pool, this.testFor(filters));
  }

  /** The stores that are listed without any filter. */
  nearby(): Candidate[] {
    return (this.unfiltered ??= this.listed({}));
  }

  /** Every store that could be listed once one of the filters is added, changed or removed. */
  reachable({ maxKm = 0 }: StoreFilters, widestChoiceKm: number): Candidate[] {
    const around = this.within(Math.max(maxKm, widestChoiceKm, this.usualReachKm));
    return this.select(new Set([...around, ...this.orderedFrom()]), () => true);
  }

  private get usualReachKm() {
    return Math.max(this.takeawayRadiusKm, this.index.widestKm);
  }

  private within(radiusKm = this.usualReachKm) {
    return this.index.around(this.point, radiusKm);
  }

  private orderedFrom() {
    return [...this.known.keys()].flatMap((id) => this.index.get(id) ?? []);
  }

  private select(pool: Iterable<IndexedStore>, passes: (candidate: Candidate) => boolean) {
    const selected: Candidate[] = [];
    for (const { store, labels, shelf, timetable } of pool) {
      const candidate = {
        store,
        labels,
        shelf,
        timetable,
        distanceKm: distanceKm(store, this.point),
        isOpen: timetable.at(this.now).isOpen,
        history: this.known.get(store.id) ?? null,
      };
      if (passes(candidate)) selected.push(candidate);
    }
    return selected;
  }
}

export async function viewpointOf(
  context: Context,
  userId: string,
  { lat, lng }: Point,
  now = context.clock().getTime(),
) {
  return new Viewpoint(context, { lat, lng }, now, await knownStoresOf(context, userId));
}
