import {
  activeFilters,
  FILTER_NAMES,
  type FilterName,
  needsHistory,
  readQuery,
  type Sort,
  SORTS,
  type StoreFilters,
  storeFiltersSchema,
} from '@home-delivery/core';

export interface Criteria {
  q?: string;
  filters: StoreFilters;
  sort?: Sort;
  /** Stores are asked for although nothing narrows them. */
  showsAll?: boolean;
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
    showsAll: params.all === 'true',
  };
}

/** Names every filter, since only an `undefined` takes one out of the URL. */
export function filtersToUrl({ filters, sort, showsAll }: Criteria): UrlParams {
  const active = activeFilters(filters);
  const params = FILTER_NAMES.map(
    (name) => [name, active.includes(name) ? String(filters[name]) : undefined] as const,
  );
  return {
    ...Object.fromEntries(params),
    sort: sort === 'best' ? undefined : sort,
    all: showsAll ? 'true' : undefined,
  };
}

export const isNarrowed = ({ q = '', filters, sort = 'best' }: Criteria) =>
  q !== '' || sort !== 'best' || activeFilters(filters).length > 0;

/** No store is both new to the customer and in their history. */
export const contradicts = (a: StoreFilters, b: StoreFilters) =>
  (a.newToMe === true && needsHistory(b)) || (b.newToMe === true && needsHistory(a));

/** Applies a change, and turns off the filters that it contradicts. */
export function changeFilters(filters: StoreFilters, change: StoreFilters): StoreFilters {
  const kept = Object.entries(filters).filter(
    ([name, value]) => !contradicts({ [name]: value }, change),
  );
  return { ...Object.fromEntries(kept), ...change };
}

/** The query without the words that ask for these filters. */
export function withoutFilterWords(q: string, names: FilterName[]): string {
  const found = readQuery(q).filters.find(
    ({ filter }) => filter !== 'sort' && names.includes(filter),
  );
  return found ? withoutFilterWords(found.queryWithout, names) : q;
}
