import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Criteria, criteriaFromUrl, filtersToUrl } from '@/lib/search/criteria';
import { readSearchText } from '@/lib/search/search-text';
import { useDebounced } from './use-debounced';
import { useSetUrlParams } from './use-set-url-params';

/** The search lives in the URL, so it survives a reload and the way back from a store. */
export function useSearchCriteria() {
  const { q: urlText, filters, sort } = criteriaFromUrl(useLocalSearchParams());
  const setParams = useSetUrlParams();
  const [text, setText] = useState(urlText);
  const settledText = useDebounced(text);

  // The URL trails the typing. Any other change of it comes from a link, and replaces the text.
  const [seenUrlText, setSeenUrlText] = useState(urlText);
  if (urlText !== seenUrlText) {
    setSeenUrlText(urlText);
    if (urlText !== settledText) setText(urlText);
  }

  const putInUrl = useEffectEvent((q: string) => {
    if (q !== urlText && readSearchText(q).kind !== 'refused') setParams({ q: q || undefined });
  });
  useEffect(() => putInUrl(settledText), [settledText]);

  return {
    text,
    setText,
    asked: readSearchText(settledText),
    filters,
    sort,
    refine: (criteria: Criteria) => setParams(filtersToUrl(criteria)),
  };
}
