import {
  activeFilters,
  FILTER_NAMES,
  type Sort,
  SORTS,
  type StoreFilters,
  storeFiltersSchema,
} from '@home-delivery/core';

export interface Criteria {
  q?: string;
  filters: StoreFilters;
  sort?: Sort;
}

export type UrlParams = Partial<Record<string, string | string[]>>;

/** Anyone can edit a URL, so a value that makes no sense is left out and the others are kept. */
export function criteriaFromUrl(params: UrlParams): Required<Criteria> {
  const readable = FILTER_NAMES.flatMap((name) => {
    const { data } = storeFiltersSchema.shape[name].safeParse(params[name]);
    return data === undefined || data === false ? [] : [[name, data] as const];
  });
  return {
    q: typeof params.q === 'string' ? params.q : '',
    filters: Object.fromEntries(readable),
    sort: SORTS.find((sort) => sort === params.sort) ?? 'best',
  };
}

/** Names every filter, since only an `undefined` takes one out of the URL. */
export function filtersToUrl({ filters, sort }: Criteria): UrlParams {
  const active = activeFilters(filters);
  const params = FILTER_NAMES.map(
    (name) => [name, active.includes(name) ? String(filters[name]) : undefined] as const,
  );
  return { ...Object.fromEntries(params), sort: sort === 'best' ? undefined : sort };
}
