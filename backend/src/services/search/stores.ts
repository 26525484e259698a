import {
  activeFilters,
  applyQueryFilters,
  choiceKey,
  type Coverage,
  type Diet,
  FILTER_CHOICES,
  FILTER_NAMES,
  GRADE,
  isForPickup,
  type Match,
  type PageQuery,
  type Point,
  rankStore,
  type ShoppingMode,
  type Sort,
  type StoreFilters,
} from '@home-delivery/core';
import { z } from 'zod';
import { readCursor, toPage } from '../../lib/cursor';
import { HOUR } from '../../lib/time';
import { takesLaterPickups } from '../pickup/slots';
import { dietFlags, FLAG } from '../search-index/flags';
import type { SearchContext } from './history';
import { interpret } from './interpret';
import { firstRanked, positionOf, rankSchema } from './ranked-page';
import { ReplyBuilder } from './reply-builder';
import { type Candidate, SearchScope, searchScopeOf } from './search-scope';

type Search = Point &
  StoreFilters & { q?: string; sort?: Sort; mode?: ShoppingMode; takingPickups?: boolean };

const MAX_MATCHES = 3;

/** A search with its text read, and with the filters that the text asks for. */
function understand(scope: SearchScope, asked: Search) {
  const { filters, ...text } = interpret(scope.area(asked, FLAG.outOfStock), asked.q ?? '');
  const typedDiets = filters.flatMap(({ filter, value }) =>
    filter === 'diet' ? [value as Diet] : [],
  );
  return {
    ...text,
    ...applyQueryFilters(asked, filters),
    /** The flags that a product needs under these filters. A query can name several diets. */
    requiredBy: ({ diet }: StoreFilters) => (diet ? dietFlags([diet, ...typedDiets]) : 0),
  };
}
type Understood = ReturnType<typeof understand>;

/** Returns a count of what the search would find with some of its filters changed. */
function counterFor(scope: SearchScope, { search, matcher, requiredBy }: Understood) {
  const anyGradeOf = matcher.storeGrader();
  const found = scope.reachable(search, (number) => anyGradeOf(number) !== GRADE.none);
  return (change: StoreFilters) => {
    const filters = { ...search, ...change };
    const [passes, required] = [scope.testFor(filters), requiredBy(filters)];
    const gradeOf = matcher.storeGrader(required);
    let count = 0;
    for (const each of found) {
      if ((required === 0 || gradeOf(each.number) !== GRADE.none) && passes(each)) count += 1;
    }
    return count;
  };
}

function filterToLoosen(scope: SearchScope, understood: Understood) {
  const active = activeFilters(understood.search);
  if (active.length === 0) return null;
  const countWith = counterFor(scope, understood);
  const [best] = active
    .map((filter) => ({ filter, total: countWith({ [filter]: undefined }) }))
    .sort((a, b) => b.total - a.total);
  return best?.total ? best : null;
}

const takesPickups = ({ store, isOpen, timetable }: Candidate, now: number) =>
  isOpen
    ? store.offersTakeaway
    : takesLaterPickups({ ...store, ...timetable.at(now) }, new Date(now));

/** Later pages rank as of the first page's moment, so a store that closes doesn't come twice. */
const cursorSchema = z.tuple([rankSchema, z.number()]);

export async function listStores(
  context: SearchContext,
  userId: string,
  asked: Search & PageQuery,
) {
  const now = context.clock().getTime();
  const [after, began = now] = readCursor(cursorSchema, asked.cursor) ?? [];
  const rankedAt = Math.abs(now - began) < HOUR ? began : now;
  const scope = await searchScopeOf(context, userId, asked, rankedAt);

  const understood = understand(scope, asked);
  const { search, matcher, correctedQuery, suggestedQuery, queryFilters } = understood;
  const { sort = 'best' } = search;
  const mode = search.takeaway ? 'takeaway' : search.mode;
  const options = { required: understood.requiredBy(search), byPrice: sort === 'price' };
  const showsProducts = matcher.hasText || options.required !== 0;

  const gradeOf = matcher.storeGrader(options.required);
  const cheapest = options.byPrice && showsProducts ? matcher.cheapest(options.required) : [];

  function matchOf({ number, table }: Candidate): Match {
    const grade = gradeOf(number);
    if (!options.byPrice) return { grade };
    return showsProducts
      ? (cheapest[number] ?? { grade })
      : { grade, priceMinor: table.meanPriceMinor };
  }
  const hits = scope
    .listed(search, (number) => gradeOf(number) !== GRADE.none)
    .filter((each) => !asked.takingPickups || takesPickups(each, rankedAt))
    .map((candidate) => {
      const { first, second, id } = rankStore(candidate, matchOf(candidate), sort, mode);
      return { first, second, id, candidate };
    });
  const ranked = firstRanked(hits, asked.limit + 1, after);

  const reply = new ReplyBuilder(context);
  const toListed = ({ candidate }: { candidate: Candidate }) => {
    const found = showsProducts ? matcher.products(candidate, options).slice(0, MAX_MATCHES) : [];
    const matches = found.map(({ slot }) => reply.product(candidate, slot, matcher));
    return reply.store(candidate, isForPickup(candidate.store, mode), matches);
  };
  return reply.finish({
    ...toPage(ranked, asked.limit, (hit) => [positionOf(hit), rankedAt], toListed),
    total: hits.length,
    correctedQuery,
    suggestedQuery,
    queryFilters,
    loosen: hits.length === 0 ? filterToLoosen(scope, understood) : null,
  });
}

export async function countStores(context: SearchContext, userId: string, asked: Search) {
  const scope = await searchScopeOf(context, userId, { ...asked, favourite: true });
  const countWith = counterFor(scope, understand(scope, asked));
  const choices = FILTER_NAMES.flatMap((name) =>
    FILTER_CHOICES[name].map(
      (value) => [choiceKey(name, value), countWith({ [name]: value })] as const,
    ),
  );
  return { total: countWith({}), choices: Object.fromEntries(choices) };
}

export function getCoverage(context: SearchContext, point: Point): Coverage {
  const scope = new SearchScope(context, point, context.clock().getTime());
  const nearby = scope.listed({});
  const countBy = (filters: StoreFilters) => {
    const counts = { food: 0, medicine: 0, grocery: 0, alcohol: 0 };
    for (const { store } of nearby.filter(scope.testFor(filters))) counts[store.category] += 1;
    return counts;
  };
  return { delivery: countBy({ delivers: true }), takeaway: countBy({ takeaway: true }) };
}
