import { type Href, router } from 'expo-router';

/** After a deep link or a reload there is no page to go back to, so `fallback` stands in. */
export function goBack(fallback: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
