import { GRADE, type Term, termsOf } from '@home-delivery/core';
import type { Lexicon } from '../search-index/lexicon';
import { FLAG } from '../search-index/product-table';
import type { StoreIndex } from '../search-index/store-index';
import { interpret } from './interpret';
import { gradeOf, Matcher } from './matcher';
import type { Candidate, SearchScope } from './search-scope';

const NEVER_PICKED = FLAG.outOfStock | FLAG.prescription;
const SHORTEST_ABBREVIATION = 4;

/** One item of a shopping list, and what the stores would sell for it. */
export interface ListItem {
  wanted: string;
  /** The slot of the store's best match, and of equal ones the cheapest; or -1. */
  pickAt(store: Candidate): number;
  /** The store's products that the customer may swap to, best first. */
  choicesAt(store: Candidate): number[];
}

/** Above `GRADE.kind`, any match is the thing itself. */
const bestGradeAmong = (stores: Candidate[], scores: Uint8Array) =>
  Math.min(
    GRADE.kind,
    stores.reduce((best, { number }) => Math.max(best, gradeOf(scores[number] ?? 0)), 0),
  );

/** A list's words are finished: "ham" is not a hamburger, though "choc" can only be chocolate. */
const finishedTerms = (lexicon: Lexicon, text: string) =>
  termsOf(text).map((term) => ({
    ...term,
    isPrefix:
      term.isPrefix &&
      term.text.length >= SHORTEST_ABBREVIATION &&
      lexicon.formsOf(term).length === 0,
  }));

const isPharmacy = ({ store }: Candidate) => store.category === 'medicine';

/** A word is taken for a medicine's name if no other store has a better match than a pharmacy. */
function namesMedicine(index: StoreIndex, terms: Term[], nearby: Candidate[]) {
  const scores = new Matcher(index, [terms], 0).scoreProducts();
  const inPharmacies = bestGradeAmong(nearby.filter(isPharmacy), scores);
  const elsewhere = bestGradeAmong(
    nearby.filter((store) => !isPharmacy(store)),
    scores,
  );
  return inPharmacies > 0 && inPharmacies >= elsewhere;
}

/** `stores` are those that can be bought from now; `nearby` also has those that can't. */
export function toListItem(
  scope: SearchScope,
  wanted: string,
  stores: Candidate[],
  nearby: Candidate[],
): ListItem {
  const { index } = scope;
  const typed = finishedTerms(index.lexicon, wanted);
  const { correctedQuery, suggestedQuery } = interpret(scope.spellingScope({}, 0), typed);
  const isCorrected = correctedQuery !== null;
  const terms = isCorrected ? finishedTerms(index.lexicon, correctedQuery) : typed;
  const mayBeMedicine =
    suggestedQuery !== null || (isCorrected && namesMedicine(index, terms, nearby));

  const matcher = new Matcher(index, mayBeMedicine ? [] : [terms], NEVER_PICKED);
  const scores = matcher.scoreProducts();
  if (isCorrected) for (const { number } of stores.filter(isPharmacy)) scores[number] = 0;
  // While any store has milk, milk chocolate won't do.
  const bar = Math.max(GRADE.begun, bestGradeAmong(stores, scores));
  return {
    wanted,
    pickAt({ number, table }) {
      const score = scores[number] ?? 0;
      return gradeOf(score) >= bar ? matcher.cheapest(table, score) : -1;
    },
    choicesAt: ({ table }) => matcher.products({ labels: [], table }).map(({ slot }) => slot),
  };
}
