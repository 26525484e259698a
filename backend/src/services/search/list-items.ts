import { GRADE } from '@home-delivery/core';
import { FLAG } from '../search-index/flags';
import { interpret } from './interpret';
import { Matcher, type ProductMatch } from './matcher';
import type { Candidate, SearchScope } from './search-scope';

const NEVER_PICKED = FLAG.outOfStock | FLAG.prescription;

/** One item of a shopping list, and what the stores would sell for it. */
export interface ListItem {
  wanted: string;
  /** The slot of the store's best match, and of equal ones the cheapest; or -1. */
  pickAt(store: Candidate): number;
  /** The store's products that the customer may swap to, best first. */
  choicesAt(store: Candidate): number[];
}

const isPharmacy = ({ store }: Candidate) => store.category === 'medicine';

function bestMatches(matcher: Matcher, stores: Candidate[]) {
  const matches = new Map<number, ProductMatch>();
  for (const { number, table } of stores) {
    const best = matcher.mayMatch(number) && matcher.best({ table });
    if (best) matches.set(number, best);
  }
  return matches;
}

/** A word is taken for a medicine's name if no other store has a better match than a pharmacy. */
function namesMedicine(matcher: Matcher, nearby: Candidate[]) {
  const bestAmong = (stores: Candidate[]) =>
    [...bestMatches(matcher, stores).values()].reduce(
      (best, { grade }) => Math.max(best, Math.min(grade, GRADE.thing)),
      0,
    );
  const inPharmacies = bestAmong(nearby.filter(isPharmacy));
  return inPharmacies > 0 && inPharmacies >= bestAmong(nearby.filter((each) => !isPharmacy(each)));
}

/** `stores` are those that can be bought from now; `nearby` also has those that can't. */
export function toListItem(
  scope: SearchScope,
  wanted: string,
  stores: Candidate[],
  nearby: Candidate[],
): ListItem {
  const read = interpret({ ...scope.area({}, 0), isFinished: true }, wanted);
  const { query } = read.matcher;
  const isCorrected = read.correctedQuery !== null;
  const isUnsafe =
    query.head?.type === 'need' ||
    (isCorrected && (read.suggestedQuery !== null || namesMedicine(read.matcher, nearby)));

  const matcher = new Matcher(scope.index, query, NEVER_PICKED);
  const sellers = isCorrected ? stores.filter((store) => !isPharmacy(store)) : stores;
  const matches = bestMatches(matcher, isUnsafe || !matcher.hasText ? [] : sellers);
  return {
    wanted,
    pickAt({ number }) {
      const match = matches.get(number);
      return match && matcher.isSure(match.grade) ? match.slot : -1;
    },
    choicesAt: ({ table }) => matcher.products({ table }).map(({ slot }) => slot),
  };
}
