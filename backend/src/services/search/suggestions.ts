import {
  fold,
  MAX_RECENT_SEARCHES,
  type PageQuery,
  type Point,
  readQuery,
  termsOf,
} from '@home-delivery/core';
import { FLAG } from '../search-index/flags';
import type { StoreIndex } from '../search-index/store-index';
import type { Kind } from '../vocabulary/kinds';
import type { SearchContext } from './history';
import { finding } from './interpret';
import { listRecentSearches } from './recent';
import { type SearchScope, searchScopeOf } from './search-scope';

const MAX_SUGGESTIONS = 8;
/** How many of each source are tried, which bounds the work. */
const TRIED = { history: 4, kinds: 6, stores: 2, words: 4 };

const byUse = <Item>(items: Item[], useOf: (item: Item) => number, count: number) =>
  items
    .map((item) => ({ item, use: useOf(item) }))
    .filter(({ use }) => use > 0)
    .sort((a, b) => b.use - a.use)
    .slice(0, count)
    .map(({ item }) => item);

/** One name for each kind, and first the kinds that most stores have. */
function kindsBegunBy(index: StoreIndex, start: string) {
  const { vocabulary } = index;
  const nameOf = new Map<Kind, string>();
  for (const { name, folded, kind } of vocabulary.names) {
    if (folded.startsWith(start) && !nameOf.has(kind)) nameOf.set(kind, name);
  }
  const useOf = (kind: Kind) =>
    vocabulary.membersOf(kind).reduce((count, each) => count + index.commonnessOf(each), 0);
  return byUse([...nameOf], ([kind]) => useOf(kind), TRIED.kinds).map(([, name]) => name);
}

function storesBegunBy(scope: SearchScope, start: string) {
  const { lexicon, stores, byLabels } = scope.index;
  const numbers = new Set<number>();
  for (const { textIds } of lexicon.wordsBegunBy(termsOf(start)[0]?.text ?? start)) {
    for (const id of textIds) {
      byLabels.text.forEach(id, (number) => {
        const name = stores[number]?.labels[0];
        if (name?.id === id && fold(name.text).startsWith(start)) numbers.add(number);
      });
    }
  }
  const nearest = byUse(
    scope.listedAmong([...numbers]),
    ({ distanceKm }) => 1 / distanceKm,
    TRIED.stores,
  );
  return nearest.map(({ store }) => store.name);
}

/** The text with its last word completed from the catalogue. */
function completionsOf({ lexicon }: StoreIndex, start: string) {
  const cut = start.lastIndexOf(' ') + 1;
  const words = [...lexicon.wordsBegunBy(start.slice(cut))];
  const common = byUse(words, ({ textIds }) => textIds.length, TRIED.words);
  return common.map(({ text }) => start.slice(0, cut) + text);
}

export async function listSuggestions(
  context: SearchContext,
  userId: string,
  query: Point & PageQuery & { q?: string },
) {
  const recent = await listRecentSearches(context, userId, { limit: MAX_RECENT_SEARCHES });
  const scope = await searchScopeOf(context, userId, query);
  const start = fold(query.q ?? '').replace(/\s+/g, ' ');
  const area = scope.area({}, FLAG.outOfStock);
  const history = recent.items
    .map((each) => each.query)
    .filter((text) => fold(text).startsWith(start));
  const from = <Source>(source: Source, texts: string[]) => texts.map((text) => ({ text, source }));
  const candidates = [
    ...from('history' as const, history.slice(0, TRIED.history)),
    ...(start === ''
      ? []
      : [
          ...from('goods' as const, kindsBegunBy(scope.index, start)),
          ...from('store' as const, storesBegunBy(scope, start)),
          ...from('goods' as const, completionsOf(scope.index, start)),
        ]),
  ];

  const items: typeof candidates = [];
  const tried = new Set<string>();
  for (const candidate of candidates) {
    if (items.length === Math.min(query.limit, MAX_SUGGESTIONS)) break;
    const key = fold(candidate.text).replace(/e?s$/, '');
    if (tried.has(key)) continue;
    tried.add(key);
    const { text } = candidate.source === 'history' ? readQuery(candidate.text) : candidate;
    if (text === '' || finding(area, text)) items.push(candidate);
  }
  return { items, nextCursor: null };
}
