import { useNavigation } from 'expo-router';
import type { UrlParams } from '@/lib/search/criteria';

/** Unlike the router's, it changes this page's URL even after the customer has moved on. */
export function useSetUrlParams() {
  const navigation = useNavigation<{ setParams: (params: UrlParams) => void }>();
  return (params: UrlParams) => navigation.setParams(params);
}
