import { type Category, categorySchema } from '@home-delivery/core';
import { useLocalSearchParams } from 'expo-router';
import { useSetUrlParams } from '@/hooks/use-set-url-params';

/** The category that the customer chose, if any. It lives in the URL, so a reload keeps it. */
export function useUrlCategory() {
  const chosen = categorySchema.safeParse(useLocalSearchParams().category).data;
  const setParams = useSetUrlParams();
  return [chosen, (category: Category | undefined) => setParams({ category })] as const;
}
