import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useDebounced } from '@/hooks/use-debounced';
import { useSetUrlParams } from '@/hooks/use-set-url-params';
import {
  type Criteria,
  criteriaFromUrl,
  filtersToUrl,
  type UrlParams,
} from '@/lib/search/criteria';
import { readSearchText } from '@/lib/search/search-text';

/** The search lives in the URL, so it survives a reload and the way back from a store. */
export function useSearchCriteria() {
  // The router makes new params on each render. As text they compare equal, which saves a render.
  const params = JSON.stringify(useLocalSearchParams());
  const {
    q: urlText,
    filters,
    sort,
    showsAll,
  } = useMemo(() => criteriaFromUrl(JSON.parse(params) as UrlParams), [params]);
  const setParams = useSetUrlParams();
  const [text, setText] = useState(urlText);
  const settledText = useDebounced(text);
  const asked = useMemo(() => readSearchText(settledText), [settledText]);

  // The URL follows typing. Any other change of it comes from a link, and replaces the text.
  const [seenUrlText, setSeenUrlText] = useState(urlText);
  if (urlText !== seenUrlText) {
    setSeenUrlText(urlText);
    if (urlText !== settledText) setText(urlText);
  }

  const putInUrl = useEffectEvent((q: string) => {
    if (q !== urlText && asked.kind !== 'refused') setParams({ q: q || undefined });
  });
  useEffect(() => putInUrl(settledText), [settledText]);

  return {
    text,
    setText,
    asked,
    criteria: { q: asked.kind === 'words' ? asked.words : '', filters, sort, showsAll },
    refine: (criteria: Criteria) => setParams(filtersToUrl(criteria)),
  };
}
