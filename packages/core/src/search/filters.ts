import { CATEGORIES, DIETS, type Store } from '../api/catalog';
import type { FilterName, StoreFilters } from '../api/search';
import { deliversAt } from '../rules/fulfilment';
import { DAY } from '../rules/time';

/** A customer's orders at one store, cancelled ones aside. */
export interface StoreHistory {
  orderCount: number;
  /** Milliseconds since 1970. */
  lastOrderedAt: number;
  pickedUp: boolean;
  /** The stars of their latest review. */
  myRating: number | null;
}

/** A store as one customer sees it, from one place. */
export interface StoreInView {
  store: Pick<Store, 'category' | 'ratingAvg' | 'offersTakeaway' | 'deliveryRadiusKm'>;
  distanceKm: number;
  isOpen: boolean;
  history: StoreHistory | null;
  /** Needed only under the `favourite` filter. */
  isFavourite?: boolean;
}

/** The average to one decimal. The margin rounds 4.45 up, however it was added up. */
export const shownRating = (ratingAvg: number) => Math.round(ratingAvg * 10 + 1e-9) / 10;

/** Whether only stores that the customer has ordered from can pass. */
export const needsHistory = (filters: StoreFilters) =>
  filters.previouslyOrdered === true ||
  filters.pickedUpBefore === true ||
  (filters.orderedWithinDays ?? filters.minOrders ?? filters.minMyRating) !== undefined;

/**
 * Returns the test of whether a store is listed: it is in range, and passes every filter but `diet`,
 * which is a test of its products.
 */
export function filterTest(
  filters: StoreFilters,
  { now, takeawayRadiusKm }: { now: number; takeawayRadiusKm: number },
) {
  const { category, minRating, maxKm = Infinity, openNow, takeaway, delivers, newToMe } = filters;
  const { minOrders = 1, minMyRating = 0, orderedWithinDays = Infinity, pickedUpBefore } = filters;
  const onlyKnown = needsHistory(filters);
  const takeawayKm =
    filters.maxKm ?? (onlyKnown || filters.favourite ? Infinity : takeawayRadiusKm);
  const since = now - orderedWithinDays * DAY;

  const fitsHistory = (history: StoreHistory | null) =>
    history
      ? !newToMe &&
        history.orderCount >= minOrders &&
        history.lastOrderedAt >= since &&
        (history.myRating ?? 0) >= minMyRating &&
        (history.pickedUp || !pickedUpBefore)
      : !onlyKnown;

  return ({ store, distanceKm, isOpen, history, isFavourite = false }: StoreInView) =>
    distanceKm <= maxKm &&
    (deliversAt(store, distanceKm) ||
      (!delivers && store.offersTakeaway && distanceKm <= takeawayKm)) &&
    (category === undefined || store.category === category) &&
    (isOpen || !openNow) &&
    (isFavourite || !filters.favourite) &&
    (store.offersTakeaway || !takeaway) &&
    (minRating === undefined ||
      (store.ratingAvg > 0 && shownRating(store.ratingAvg) >= minRating)) &&
    fitsHistory(history);
}

export const OFTEN_ORDER_COUNT = 3;

/** In kilometres, for regions that use them and for those that use miles: 1, 2, 3 and 5. */
export const DISTANCE_CHOICES = { km: [1, 3, 5, 10], miles: [1.6, 3.2, 4.8, 8] } as const;

/** The values that the app offers for each filter, and that `/search/counts` counts. */
export const FILTER_CHOICES = {
  category: CATEGORIES,
  minRating: [3, 4, 4.5],
  maxKm: [...DISTANCE_CHOICES.km, ...DISTANCE_CHOICES.miles],
  openNow: [true],
  takeaway: [true],
  delivers: [true],
  previouslyOrdered: [true],
  orderedWithinDays: [7, 30, 90],
  minOrders: [OFTEN_ORDER_COUNT],
  minMyRating: [4],
  pickedUpBefore: [true],
  newToMe: [true],
  favourite: [true],
  diet: DIETS,
} as const satisfies { [Name in FilterName]-?: readonly StoreFilters[Name][] };

export const FILTER_NAMES = Object.keys(FILTER_CHOICES) as FilterName[];

export const choiceKey = (name: FilterName, value: string | number | boolean) =>
  `${name}=${String(value)}`;

export const activeFilters = (filters: StoreFilters) =>
  FILTER_NAMES.filter((name) => filters[name] !== undefined && filters[name] !== false);
