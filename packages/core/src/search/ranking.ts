import type { Store } from '../api/catalog';
import type { ShoppingMode, Sort } from '../api/search';
import { listedMinutes } from '../rules/estimates';
import { deliversAt } from '../rules/fulfilment';
import { OFTEN_ORDER_COUNT } from './filters';
import { tierOf } from './match';

/** A place in an order: by `first`, then `second`, then `id`, all rising. */
export interface Rank {
  first: number;
  second: number;
  id: string;
}

export const precedes = (a: Rank, b: Rank) =>
  a.first !== b.first
    ? a.first < b.first
    : a.second !== b.second
      ? a.second < b.second
      : a.id < b.id;

export const byRank = (a: Rank, b: Rank) => (precedes(a, b) ? -1 : 1);

interface Ranked {
  store: Pick<Store, 'id' | 'ratingAvg' | 'prepMinutes' | 'deliveryRadiusKm' | 'offersTakeaway'>;
  distanceKm: number;
  isOpen: boolean;
  history: { orderCount: number } | null;
}

/** A star of rating is worth this much distance. A store without one counts as average. */
const KM_PER_STAR = 0.1;
const AVERAGE_STARS = 3;
const LAST = 1e10;

/** The match counts most, then being open, then the customer's orders there. */
function relevanceOf({ isOpen, history }: Ranked, grade: number) {
  const habit = history ? (history.orderCount >= OFTEN_ORDER_COUNT ? 2 : 1) : 0;
  return (grade * 2 + Number(isOpen)) * 3 + habit;
}

/** In takeaway mode a store's time is its pickup's, if it offers one. */
export const isForPickup = (store: Pick<Store, 'offersTakeaway'>, mode: ShoppingMode | undefined) =>
  mode === 'takeaway' && store.offersTakeaway;

/** Stores that can't serve the mode come after those that can, and closed ones last. */
function waitOf({ store, distanceKm, isOpen }: Ranked, mode: ShoppingMode | undefined) {
  if (!isOpen) return 2 * LAST;
  const serves =
    mode === 'takeaway' ? store.offersTakeaway : !mode || deliversAt(store, distanceKm);
  return listedMinutes(store, distanceKm, isForPickup(store, mode)) + (serves ? 0 : LAST);
}

/** A product that matches, or a store that does without one. */
export interface Match {
  grade: number;
  priceMinor?: number;
}

/** The thing itself comes before what only mentions it, however cheap that is. */
export const costOf = ({ grade, priceMinor }: Match) =>
  priceMinor === undefined ? LAST : priceMinor - tierOf(grade) * LAST;

/** A store's place in the results. For `price`, its match is the one with the lowest `costOf`. */
export function rankStore(ranked: Ranked, match: Match, sort: Sort, mode?: ShoppingMode): Rank {
  const { store, distanceKm } = ranked;
  const rank = { first: 0, second: distanceKm, id: store.id };
  if (sort === 'rating') rank.first = -store.ratingAvg;
  if (sort === 'eta') rank.first = waitOf(ranked, mode);
  if (sort === 'price') rank.first = costOf(match);
  if (sort === 'best') {
    rank.first = -relevanceOf(ranked, match.grade);
    rank.second -= (store.ratingAvg || AVERAGE_STARS) * KM_PER_STAR;
  }
  return rank;
}
