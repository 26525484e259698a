import { type Category, categorySchema } from '@home-delivery/core';
import { useLocalSearchParams } from 'expo-router';
import { useSetUrlParams } from '@/hooks/use-set-url-params';

/** The list's `category` when it is opened from a map that shows them all. */
export const ALL_CATEGORIES = 'all';

/** What the customer chose to see in the list or on the map. It lives in the URL, so a reload keeps it. */
export function useUrlListing() {
  const params = useLocalSearchParams();
  const setParams = useSetUrlParams();
  const withClosed = params.closed === '1';
  return {
    category: categorySchema.safeParse(params.category).data,
    isAll: params.category === ALL_CATEGORIES,
    setCategory: (category: Category | undefined) => setParams({ category }),
    withClosed,
    setWithClosed: (on: boolean) => setParams({ closed: on ? '1' : undefined }),
    /** Carries `withClosed` between the list and the map. */
    closedParam: { closed: withClosed ? '1' : undefined },
  };
}
