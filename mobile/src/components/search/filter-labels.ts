import {
  type FilterName,
  OFTEN_ORDER_COUNT,
  type QueryFilter,
  type Sort,
  type StoreFilters,
} from '@home-delivery/core';
import { DIET_LABELS } from '@/lib/food-labels';
import type { Format } from '@/lib/format';
import { CATEGORY_LOOKS } from '@/theme/categories';

export const SORT_LABELS: Record<Sort, string> = {
  best: 'Best match',
  distance: 'Nearest',
  rating: 'Top rated',
  eta: 'Fastest',
  price: 'Cheapest',
};

export const sortLabel = (sort: Sort) => `${SORT_LABELS[sort]} first`;

/** "3 km", "2 mi": round where a measured distance would say "2.0 mi". */
export const limitText = (km: number, { unit }: Format) =>
  `${Number((km / unit.km).toFixed(1))} ${unit.label}`;

/** What a filter that is on is called, on its chip and in "Remove …". */
export function filterLabel(name: FilterName, filters: StoreFilters, format: Format): string {
  const { category = 'food', minRating = 0, maxKm = 0 } = filters;
  const { orderedWithinDays = 0, minOrders = 0, minMyRating = 0 } = filters;
  const labels: Record<FilterName, string> = {
    category: CATEGORY_LOOKS[category].label,
    minRating: `Rating ${minRating}+`,
    maxKm: `Within ${limitText(maxKm, format)}`,
    openNow: 'Open now',
    takeaway: 'Takeaway available',
    delivers: 'Delivers here',
    previouslyOrdered: 'Previously ordered',
    orderedWithinDays: `Last ${orderedWithinDays} days`,
    minOrders: minOrders === OFTEN_ORDER_COUNT ? 'Ordered often' : `Ordered ${minOrders}+ times`,
    minMyRating: `I rated ${minMyRating}+`,
    pickedUpBefore: 'Picked up before',
    newToMe: 'New to me',
    favourite: 'Favourites',
    diet: DIET_LABELS[filters.diet ?? 'vegan'],
  };
  return labels[name];
}

export const typedFilterLabel = ({ filter, value }: QueryFilter, format: Format) =>
  filter === 'sort' ? sortLabel(value as Sort) : filterLabel(filter, { [filter]: value }, format);
