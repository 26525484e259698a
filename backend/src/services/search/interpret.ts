import type { Term } from '@home-delivery/core';
import { FLAG } from '../search-index/product-table';
import type { StoreIndex } from '../search-index/store-index';
import { Matcher, MAX_READINGS, type Reading } from './matcher';
import { byLikelihood, correctionsOf } from './spelling';

interface Interpretation {
  matcher: Matcher;
  correctedQuery: string | null;
  suggestedQuery: string | null;
}

export interface SpellingScope {
  index: StoreIndex;
  /** Whether the matcher finds anything nearby. */
  finds: (matcher: Matcher) => boolean;
  /** Flags of the products that don't count. */
  skipped: number;
}

interface Guess {
  terms: Reading;
  typos: number;
  doubt: number;
}

/** These bound the work that one query can ask for. */
const MAX_GUESSES = 12;
const MAX_CORRECTED_TERMS = 8;

function finds(scope: SpellingScope, terms: Reading, skipped: number) {
  if (terms.some((term) => scope.index.lexicon.wordsMatching(term).length === 0)) return false;
  return scope.finds(new Matcher(scope.index, [terms], skipped));
}

/** Readings with each word that finds nothing corrected, the likeliest first. */
function guessesFor(scope: SpellingScope, typed: Term[]): Guess[] {
  let guesses: Guess[] = [{ terms: [], typos: 0, doubt: 0 }];
  for (const [at, term] of typed.entries()) {
    const isRight = typed.length > 1 && finds(scope, [term], scope.skipped);
    const options = isRight
      ? [{ term, typos: 0, doubt: 0 }]
      : correctionsOf(scope.index.lexicon, term, term.isPrefix && at === typed.length - 1).map(
          ({ word: { text, stem }, typos, doubt }) => ({
            term: { text, stem, isPrefix: false },
            typos,
            doubt,
          }),
        );
    guesses = guesses
      .flatMap((guess) =>
        options.map((option) => ({
          terms: [...guess.terms, option.term],
          typos: guess.typos + option.typos,
          doubt: guess.doubt + option.doubt,
        })),
      )
      .sort(byLikelihood)
      .slice(0, MAX_GUESSES);
  }
  return guesses.filter((guess) => guess.typos > 0);
}

/** A typo more weighs as much as a word that is a hundred times rarer. */
const DOUBT_PER_TYPO = 2;

/** The guesses that are as near as the best one, or as likely in every other way. */
const runnersUpTo = (best: Guess, others: Guess[]) =>
  others
    .filter((guess) => guess.typos === best.typos || guess.doubt <= best.doubt)
    .sort((a, b) => (a.typos - b.typos) * DOUBT_PER_TYPO + a.doubt - b.doubt);

const textOf = (guess: Guess | undefined) => guess?.terms.map(({ text }) => text).join(' ') ?? null;

/**
 * Decides what to search for. A query that finds something stands as typed. A correction never
 * leads to a prescription medicine, since look-alike names are different drugs: it is only offered.
 */
export function interpret(scope: SpellingScope, typed: Term[]): Interpretation {
  const { index, skipped } = scope;
  const asTyped = (suggestedQuery: string | null) => ({
    matcher: new Matcher(index, [typed], skipped),
    correctedQuery: null,
    suggestedQuery,
  });
  if (typed.length > MAX_CORRECTED_TERMS || finds(scope, typed, skipped)) return asTyped(null);

  const overTheCounter = skipped | FLAG.prescription;
  let offered: Guess | undefined;
  const applied: Guess[] = [];
  let guesses = guessesFor(scope, typed);
  for (let guess = guesses.shift(); guess; guess = guesses.shift()) {
    if (applied.length === MAX_READINGS || (offered && guess.typos > offered.typos)) break;
    if (finds(scope, guess.terms, overTheCounter)) {
      if (applied.push(guess) === 1) guesses = runnersUpTo(guess, guesses);
    } else if (!offered && finds(scope, guess.terms, skipped)) offered = guess;
  }
  if (applied.length === 0) return asTyped(textOf(offered));
  const readings = applied.map(({ terms }) => terms);
  return {
    matcher: new Matcher(index, readings, overTheCounter),
    correctedQuery: textOf(applied[0]),
    suggestedQuery: textOf(offered),
  };
}
