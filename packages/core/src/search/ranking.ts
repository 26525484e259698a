import type { Store } from '../api/catalog';
import type { Sort } from '../api/search';
import { listedMinutes } from '../rules/estimates';
import { OFTEN_ORDER_COUNT } from './filters';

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
  store: Pick<Store, 'id' | 'ratingAvg' | 'prepMinutes' | 'deliveryRadiusKm'>;
  distanceKm: number;
  isOpen: boolean;
  history: { orderCount: number } | null;
}

/** A star of rating is worth this much distance. A store without one counts as average. */
const KM_PER_STAR = 0.1;
const AVERAGE_STARS = 3;
const LAST = 1e9;

/** The match counts most, then being open, then the customer's orders there. */
function relevanceOf({ isOpen, history }: Ranked, score: number) {
  const habit = history ? (history.orderCount >= OFTEN_ORDER_COUNT ? 2 : 1) : 0;
  return (score * 2 + Number(isOpen)) * 3 + habit;
}

/** A store's place in the results. `score` is how well it matches the text, or 0 without one. */
export function rankStore(ranked: Ranked, score: number, sort: Sort, forPickup: boolean): Rank {
  const { store, distanceKm, isOpen } = ranked;
  const rank = { first: 0, second: distanceKm, id: store.id };
  if (sort === 'rating') rank.first = -store.ratingAvg;
  if (sort === 'eta') rank.first = isOpen ? listedMinutes(store, distanceKm, forPickup) : LAST;
  if (sort === 'best') {
    rank.first = -relevanceOf(ranked, score);
    rank.second -= (store.ratingAvg || AVERAGE_STARS) * KM_PER_STAR;
  }
  return rank;
}
