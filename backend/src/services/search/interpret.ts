import type { Term } from '@home-delivery/core';
import type { Lexicon } from '../catalog/lexicon';
import { FLAG } from '../catalog/shelf';
import { Matcher, MAX_READINGS, type Reading, type Searchable } from './matcher';
import { byLikelihood, correctionsOf } from './spelling';

export interface Interpretation {
  matcher: Matcher;
  correctedQuery: string | null;
  suggestedQuery: string | null;
}

export interface Scope {
  lexicon: Lexicon;
  /** Whether any store nearby passes the test. */
  someStore: (test: (store: Searchable) => boolean) => boolean;
  /** Flags of the products that don't count. */
  skipped: number;
}

interface Guess {
  terms: Reading;
  typos: number;
  doubt: number;
}

/** Each guess can cost a pass over every shelf nearby, and so can each word. */
const MAX_GUESSES = 12;
const MAX_CORRECTED_TERMS = 8;

function finds({ lexicon, someStore }: Scope, terms: Reading, skipped: number) {
  if (terms.some((term) => lexicon.wordsMatching(term).length === 0)) return false;
  const matcher = new Matcher(lexicon, [terms], skipped);
  return someStore((store) => matcher.score(store) > 0);
}

/** Readings with each word that finds nothing corrected, the likeliest first. */
function guessesFor(scope: Scope, typed: Term[]): Guess[] {
  let guesses: Guess[] = [{ terms: [], typos: 0, doubt: 0 }];
  for (const [at, term] of typed.entries()) {
    const isRight = typed.length > 1 && finds(scope, [term], scope.skipped);
    const options = isRight
      ? [{ term, typos: 0, doubt: 0 }]
      : correctionsOf(scope.lexicon, term, term.isPrefix && at === typed.length - 1).map(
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

/** With one more typo than the best guess, a runner-up has to be as likely in every other way. */
const isPlausible = (guess: Guess, best: Guess) =>
  guess.typos === best.typos || (guess.typos === best.typos + 1 && guess.doubt <= best.doubt);

const textOf = (guess: Guess | undefined) => guess?.terms.map(({ text }) => text).join(' ') ?? null;

/**
 * Decides what to search for. A query that finds something stands as typed. A correction never
 * leads to a prescription medicine, since look-alike names are different drugs: it is only offered.
 */
export function interpret(scope: Scope, typed: Term[]): Interpretation {
  const { lexicon, skipped } = scope;
  if (typed.length > MAX_CORRECTED_TERMS || finds(scope, typed, skipped)) {
    const matcher = new Matcher(lexicon, [typed], skipped);
    return { matcher, correctedQuery: null, suggestedQuery: null };
  }

  const overTheCounter = skipped | FLAG.prescription;
  const applied: Guess[] = [];
  let offered: Guess | undefined;
  for (const guess of guessesFor(scope, typed)) {
    if (applied.length === MAX_READINGS || (offered && guess.typos > offered.typos)) break;
    if (applied[0] && !isPlausible(guess, applied[0])) continue;
    if (finds(scope, guess.terms, overTheCounter)) applied.push(guess);
    else if (!offered && finds(scope, guess.terms, skipped)) offered = guess;
  }
  const readings = applied.map(({ terms }) => terms);
  return {
    matcher: new Matcher(lexicon, readings, overTheCounter),
    correctedQuery: textOf(applied[0]),
    suggestedQuery: textOf(offered),
  };
}
