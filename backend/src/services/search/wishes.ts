import { GRADE, termsOf } from '@home-delivery/core';
import type { Lexicon } from '../catalog/lexicon';
import { FLAG, type Shelf } from '../catalog/shelf';
import { interpret, type Scope } from './interpret';
import { gradeOf, Matcher } from './matcher';
import type { Candidate } from './viewpoint';

const NEVER_PICKED = FLAG.outOfStock | FLAG.prescription;
const SHORTEST_ABBREVIATION = 4;

/** One item of a shopping list, and what each store would sell for it. */
export interface Wish {
  wanted: string;
  /** By store: the slot of the product to pick, or -1. */
  picks: Int32Array;
  /** Other products of a store that the customer may swap to, best first. */
  choices(store: Candidate): number[];
}

/** The best match on each shelf, and of equal ones the cheapest. */
function bestProducts(matcher: Matcher, stores: Candidate[]) {
  const picks = new Int32Array(stores.length).fill(-1);
  const grades = new Uint8Array(stores.length);
  const pickFrom = (shelf: Shelf, at: number) => {
    let [pick, best] = [-1, 0];
    for (let slot = matcher.next(shelf, 0); slot >= 0; slot = matcher.next(shelf, slot + 1)) {
      const grade = gradeOf(matcher.scoreProduct(shelf, slot));
      const isCheaper = pick >= 0 && shelf.priceMinor(slot) < shelf.priceMinor(pick);
      if (grade > best || (grade === best && isCheaper)) [pick, best] = [slot, grade];
    }
    picks[at] = pick;
    grades[at] = best;
  };
  stores.forEach(({ shelf }, at) => pickFrom(shelf, at));
  return { picks, grades };
}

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
function namesMedicine(lexicon: Lexicon, text: string, nearby: Candidate[]) {
  const matcher = new Matcher(lexicon, [finishedTerms(lexicon, text)], 0);
  const bestIn = (stores: Candidate[]) =>
    Math.min(
      GRADE.kind,
      bestProducts(matcher, stores).grades.reduce((a, b) => Math.max(a, b), 0),
    );
  const inPharmacies = bestIn(nearby.filter(isPharmacy));
  return inPharmacies > 0 && inPharmacies >= bestIn(nearby.filter((store) => !isPharmacy(store)));
}

/** `stores` are those that can be bought from now; `nearby` also has those that can't. */
export function toWish(
  lexicon: Lexicon,
  wanted: string,
  stores: Candidate[],
  nearby: Candidate[],
): Wish {
  const scope: Scope = { lexicon, someStore: (test) => nearby.some(test), skipped: 0 };
  const { correctedQuery, suggestedQuery } = interpret(scope, finishedTerms(lexicon, wanted));
  const mayBeMedicine =
    suggestedQuery !== null ||
    (correctedQuery !== null && namesMedicine(lexicon, correctedQuery, nearby));
  const terms = finishedTerms(lexicon, correctedQuery ?? wanted);
  const matcher = new Matcher(lexicon, mayBeMedicine ? [] : [terms], NEVER_PICKED);

  const { picks, grades } = bestProducts(matcher, stores);
  stores.forEach((store, at) => {
    if (correctedQuery !== null && isPharmacy(store)) grades[at] = GRADE.none;
  });
  // While any store has milk, milk chocolate won't do.
  const bar = Math.min(
    GRADE.kind,
    grades.reduce((a, b) => Math.max(a, b), GRADE.begun),
  );
  return {
    wanted,
    picks: picks.map((slot, at) => ((grades[at] ?? 0) >= bar ? slot : -1)),
    choices: ({ shelf }) => matcher.products({ labels: [], shelf }).map(({ slot }) => slot),
  };
}
