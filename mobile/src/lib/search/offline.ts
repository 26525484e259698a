import {
  activeFilters,
  applyQueryFilters,
  byRank,
  deliversAt,
  deliveryFeeMinor,
  distanceKm,
  type FilterName,
  filterTest,
  gradeProduct,
  gradeStore,
  isForPickup,
  listedMinutes,
  type ListedStore,
  phraseOf,
  type Point,
  type Product,
  rankStore,
  readQuery,
  type Region,
  type ShoppingMode,
  type StoreFilters,
  suitsDiet,
  type Term,
  termsOf,
} from '@home-delivery/core';
import { now } from '@/lib/clock';
import type { Criteria } from './criteria';

interface SavedCatalog {
  stores: ListedStore[];
  productsOf: Map<string, Product[]>;
  favouriteIds: string[];
}

const SHOWN_MATCHES = 3;
const AS_TYPED = { nextCursor: null, correctedQuery: null, suggestedQuery: null };

/** A listed store doesn't carry the customer's reviews or pickups, so offline these are skipped. */
export const needsServer = (name: FilterName) =>
  name === 'minMyRating' || name === 'pickedUpBefore';

function withoutServer(filters: StoreFilters): StoreFilters {
  if (!activeFilters(filters).some(needsServer)) return filters;
  return { ...filters, minMyRating: undefined, pickedUpBefore: undefined, previouslyOrdered: true };
}

/** A saved store as it would be listed at this moment, from this point. */
function seenFrom(
  point: Point,
  store: ListedStore,
  mode: ShoppingMode | undefined,
  region: Region,
): ListedStore {
  const km = distanceKm(point, store);
  const delivers = deliversAt(store, km);
  const hasPassed = (at: string | null) => at !== null && Date.parse(at) <= now();
  const isOpen = store.isOpen ? !hasPassed(store.closesAt) : hasPassed(store.opensAt);
  return {
    ...store,
    ...(isOpen !== store.isOpen && { isOpen, opensAt: null, closesAt: null }),
    distanceKm: km,
    delivers,
    deliveryFeeMinor: delivers ? deliveryFeeMinor('standard', km, region) : null,
    etaMinutes: isOpen ? listedMinutes(store, km, isForPickup(store, mode)) : null,
  };
}

function matching(products: Product[], terms: Term[]) {
  return products
    .map((product) => ({ product, grade: gradeProduct(phraseOf(product.name), terms) }))
    .filter(({ grade }) => grade > 0)
    .sort((a, b) => b.grade - a.grade);
}

function graded(store: ListedStore, products: Product[], terms: Term[]) {
  if (terms.length === 0) return { store: { ...store, matches: [] }, grade: 1 };
  const found = matching(products, terms).slice(0, SHOWN_MATCHES);
  const labels = [store.name, ...store.tags].map((label) => phraseOf(label));
  return {
    store: { ...store, matches: found.map(({ product }) => product) },
    grade: Math.max(gradeStore(labels, terms), found[0]?.grade ?? 0),
  };
}

/** The server's filters and ranking, over what is saved. Words match only by their spelling. */
export function searchStoresOffline(
  { stores, productsOf, favouriteIds }: SavedCatalog,
  point: Point,
  criteria: Criteria & { mode?: ShoppingMode },
  region: Region,
) {
  if (stores.length === 0) return null;
  const query = readQuery(criteria.q ?? '');
  const asked = { ...criteria.filters, sort: criteria.sort };
  const { search: filters, queryFilters } = applyQueryFilters(asked, query.filters);
  const { sort = 'best', diet } = filters;
  const terms = termsOf(query.text);
  const mode = filters.takeaway ? 'takeaway' : criteria.mode;
  const suitableAt = ({ id }: ListedStore) =>
    (productsOf.get(id) ?? []).filter((product) => !diet || suitsDiet(product, diet));
  const passes = filterTest(withoutServer(filters), { ...region, now: now() });
  const isListed = (store: ListedStore) => {
    const history = store.history && {
      orderCount: store.history.orderCount,
      lastOrderedAt: Date.parse(store.history.lastOrderedAt),
      pickedUp: false,
      myRating: null,
    };
    return passes({ ...store, store, history, isFavourite: favouriteIds.includes(store.id) });
  };

  const items: ListedStore[] = stores
    .map((store) => seenFrom(point, store, mode, region))
    .filter(isListed)
    .filter((store) => !diet || suitableAt(store).length > 0)
    .map((store) => graded(store, suitableAt(store), terms))
    .filter(({ grade }) => grade > 0)
    .map(({ store, grade }) => {
      const match = { grade, priceMinor: store.matches[0]?.priceMinor };
      return { store, ...rankStore({ ...store, store }, match, sort, mode) };
    })
    .sort(byRank)
    .map(({ store }) => store);
  return { ...AS_TYPED, items, total: items.length, queryFilters, loosen: null };
}

export function searchProductsOffline(products: Product[], q: string) {
  const items = matching(products, termsOf(readQuery(q).text)).map(({ product }) => product);
  return { ...AS_TYPED, items, sections: [] };
}
