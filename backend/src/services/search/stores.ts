import {
  activeFilters,
  choiceKey,
  type Coverage,
  FILTER_CHOICES,
  FILTER_NAMES,
  type PageQuery,
  type Point,
  type Sort,
  type StoreFilters,
  termsOf,
} from '@home-delivery/core';
import { z } from 'zod';
import type { Context } from '../../context';
import { readCursor, toPage } from '../../lib/cursor';
import { HOUR } from '../../lib/time';
import { FLAG } from '../search-index/product-table';
import { ReplyBuilder } from './reply-builder';
import { interpret } from './interpret';
import { type Matcher, readingOf } from './matcher';
import { firstRanked, positionOf, rankSchema } from './ranked-page';
import { type Hit, promoteRunnersUp, toHit } from './ranking';
import { type Candidate, SearchScope, searchScopeOf } from './search-scope';

type Search = Point & StoreFilters & { q?: string };

const MAX_MATCHES = 3;

function interpretNearby(scope: SearchScope, search: Search) {
  const terms = termsOf(search.q ?? '');
  return terms.length > 0
    ? interpret(scope.spellingScope(search, FLAG.outOfStock), terms)
    : undefined;
}

/** Returns a count of what the search would find with some of its filters changed. */
function counterFor(scope: SearchScope, search: Search, matcher: Matcher | undefined) {
  const found = scope.reachable(search, matcher);
  return (change: StoreFilters) => {
    const passes = scope.testFor({ ...search, ...change });
    let count = 0;
    for (const candidate of found) if (passes(candidate)) count += 1;
    return count;
  };
}

function filterToLoosen(scope: SearchScope, search: Search, matcher: Matcher | undefined) {
  const active = activeFilters(search);
  if (active.length === 0) return null;
  const countWith = counterFor(scope, search, matcher);
  const [best] = active
    .map((filter) => ({ filter, total: countWith({ [filter]: undefined }) }))
    .sort((a, b) => b.total - a.total);
  return best?.total ? best : null;
}

/** The best products, but each correction's best comes before a second of any. */
function slotsToShow(matcher: Matcher, candidate: Candidate) {
  const found = matcher.products(candidate);
  const leads = found.filter(
    ({ score }, at) => readingOf(score) !== readingOf(found[at - 1]?.score ?? 0),
  );
  const shown = new Set([...leads, ...found.slice(0, MAX_MATCHES)].map(({ slot }) => slot));
  return [...shown].slice(0, MAX_MATCHES);
}

/** Later pages rank as of the first page's moment, so a store that closes doesn't come twice. */
const cursorSchema = z.tuple([rankSchema, z.number()]);

export async function listStores(
  context: Context,
  userId: string,
  search: Search & PageQuery & { sort: Sort },
) {
  const now = context.clock().getTime();
  const [after, began = now] = readCursor(cursorSchema, search.cursor) ?? [];
  const rankedAt = Math.abs(now - began) < HOUR ? began : now;
  const scope = await searchScopeOf(context, userId, search, rankedAt);

  const text = interpretNearby(scope, search);
  const forPickup = search.takeaway === true;
  const hits = scope
    .listed(search, text?.matcher)
    .map((each) => toHit(each, text?.matcher.score(each.number) ?? 0, search.sort, forPickup));
  if (text?.correctedQuery && search.sort === 'best') promoteRunnersUp(hits);

  const reply = new ReplyBuilder(context);
  const toListed = ({ candidate }: Hit) => {
    const slots = text ? slotsToShow(text.matcher, candidate) : [];
    const matches = slots.map((slot) => reply.product(candidate, slot));
    return reply.store(candidate, forPickup, matches);
  };
  const ranked = firstRanked(hits, search.limit + 1, after);
  return reply.finish({
    ...toPage(ranked, search.limit, (hit) => [positionOf(hit), rankedAt], toListed),
    total: hits.length,
    correctedQuery: text?.correctedQuery ?? null,
    suggestedQuery: text?.suggestedQuery ?? null,
    loosen: hits.length === 0 ? filterToLoosen(scope, search, text?.matcher) : null,
  });
}

export async function countStores(context: Context, userId: string, search: Search) {
  const scope = await searchScopeOf(context, userId, search);
  const text = interpretNearby(scope, search);
  const countWith = counterFor(scope, search, text?.matcher);
  const choices = FILTER_NAMES.flatMap((name) =>
    FILTER_CHOICES[name].map(
      (value) => [choiceKey(name, value), countWith({ [name]: value })] as const,
    ),
  );
  return { total: countWith({}), choices: Object.fromEntries(choices) };
}

export function getCoverage(context: Context, point: Point): Coverage {
  const scope = new SearchScope(context, point, context.clock().getTime());
  const nearby = scope.listed({});
  const countBy = (filters: StoreFilters) => {
    const counts = { food: 0, medicine: 0, grocery: 0, alcohol: 0 };
    for (const { store } of nearby.filter(scope.testFor(filters))) counts[store.category] += 1;
    return counts;
  };
  return { delivery: countBy({ delivers: true }), takeaway: countBy({ takeaway: true }) };
}
