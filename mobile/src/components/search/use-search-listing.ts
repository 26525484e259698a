import { type Point, type QueryFilter, readQuery } from '@home-delivery/core';
import type { Criteria } from '@/lib/search/criteria';
import { useStoreListing } from '@/services/stores';
import { useShoppingMode } from '@/stores/shopping-mode';

const isSame = (a: QueryFilter, b: QueryFilter) => a.filter === b.filter && a.value === b.value;

/** The results of a search, and the filters that the server read from its words. */
export function useSearchListing(place: Point | null, criteria: Criteria) {
  const [mode] = useShoppingMode();
  const listing = useStoreListing(place, criteria, { mode });
  const applied = listing.data?.pages[0]?.queryFilters ?? [];
  // The answer may be to an earlier text, so what removes each filter is read from today's.
  const typed = readQuery(criteria.q ?? '').filters.filter(
    (each, at, all) =>
      applied.some((other) => isSame(each, other)) &&
      all.findIndex((other) => isSame(each, other)) === at,
  );
  return { listing, typed };
}
