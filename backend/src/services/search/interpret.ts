import {
  GRADE,
  isBegun,
  isNumber,
  type QueryFilter,
  readQuery,
  type Term,
  termsOf,
  withoutDetails,
} from '@home-delivery/core';
import { FLAG } from '../search-index/flags';
import type { StoreIndex } from '../search-index/store-index';
import { isA, type Kind } from '../vocabulary/kinds';
import { Matcher } from './matcher';
import { parseQuery, withCompoundsSplit } from './query';
import { byLikelihood, correctionsOf, findsOnlyTypos } from './spelling';

export interface Interpretation {
  matcher: Matcher;
  /** The filters and sort that its words ask for. The caller applies them. */
  filters: QueryFilter[];
  /** What was searched for in place of a typo. */
  correctedQuery: string | null;
  /** Another search that finds something, when this one finds nothing or may be a typo of it. */
  suggestedQuery: string | null;
}

/** Where a query has to find nothing before it is read in another way. */
export interface SearchArea {
  index: StoreIndex;
  /** Whether the matcher finds anything there whose grade is enough. */
  finds: (matcher: Matcher, isEnough: (grade: number) => boolean) => boolean;
  /** Flags of the products that don't count. */
  skipped: number;
  /** The words are not still being typed, as on a shopping list. */
  isFinished?: boolean;
}

interface Guess {
  words: string[];
  typos: number;
  doubt: number;
}

/** These bound the work that one query can ask for. */
const MAX_GUESSES = 12;
const MAX_CORRECTED_WORDS = 8;

const matcherFor = ({ index, skipped, isFinished }: SearchArea, text: string) =>
  new Matcher(index, parseQuery(index.vocabulary, text, isFinished), skipped);

/** The matcher, if the text finds something. Where no gin is sold, "gin" doesn't find ginger. */
export function finding(area: SearchArea, text: string) {
  const matcher = matcherFor(area, text);
  const { terms, named } = matcher.query;
  const lastBit = 1 << (terms.length - 1);
  const isWord = area.index.vocabulary.words.has(terms.at(-1)?.text ?? '');
  const isComplete = isWord && named.some(({ bits }) => bits & lastBit);
  const isEnough = (grade: number) => grade > GRADE.none && !(isComplete && isBegun(grade));
  return matcher.hasText && area.finds(matcher, isEnough) ? matcher : undefined;
}

/** Tries the text as it is, and then in looser forms that ask for the same thing. */
function findingLoosely(area: SearchArea, text: string) {
  const plain = withoutDetails(text);
  for (const form of new Set([text, plain, withCompoundsSplit(area.index.vocabulary, plain)])) {
    const matcher = finding(area, form);
    if (matcher) return matcher;
  }
  return undefined;
}

/** The text with each word that `isDoubted` corrected, the likeliest reading first. */
function guessesFor(area: SearchArea, typed: Term[], isDoubted: (term: Term) => boolean): Guess[] {
  let guesses: Guess[] = [{ words: [], typos: 0, doubt: 0 }];
  for (const term of typed) {
    const isUnfinished = !area.isFinished && term === typed.at(-1);
    const options = isDoubted(term)
      ? correctionsOf(area.index, term, isUnfinished)
      : [{ text: term.text, typos: 0, doubt: 0 }];
    guesses = guesses
      .flatMap((guess) =>
        options.map((option) => ({
          words: [...guess.words, option.text],
          typos: guess.typos + option.typos,
          doubt: guess.doubt + option.doubt,
        })),
      )
      .sort(byLikelihood)
      .slice(0, MAX_GUESSES);
  }
  return guesses.filter((guess) => guess.typos > 0);
}

const overTheCounter = (area: SearchArea) => ({
  ...area,
  skipped: area.skipped | FLAG.prescription,
});

/** A correction never leads to a prescription medicine, since look-alike names are different drugs. */
function correct(area: SearchArea, typed: Term[]) {
  const { vocabulary } = area.index;
  const isTypo = ({ text }: Term) =>
    !isNumber(text) && !vocabulary.knows(text) && (typed.length === 1 || !finding(area, text));
  let suggestedQuery: string | null = null;
  let mostTypos = Infinity;
  for (const { words, typos } of guessesFor(area, typed, isTypo)) {
    if (typos > mostTypos) continue;
    const text = words.join(' ');
    const matcher = findingLoosely({ ...overTheCounter(area), isFinished: true }, text);
    if (matcher) return { matcher, correctedQuery: text, suggestedQuery };
    if (finding(area, text)) suggestedQuery ??= text;
    // A typo of something that isn't sold here doesn't become a word that is further off.
    if (suggestedQuery ?? vocabulary.named(text)) mostTypos = typos;
  }
  return { suggestedQuery };
}

/** The kinds above one, as long as another of their members could stand in for it. */
function broaderKinds({ index }: SearchArea, kind: Kind): Kind[] {
  const { parent } = kind;
  const medicine = index.vocabulary.named('health');
  const isTooBroad = !parent?.parent || parent.isBroad || (medicine && isA(kind, medicine));
  return isTooBroad || kind.type !== 'thing' ? [] : [parent];
}

/** For real words that find nothing: the thing without its details, a broader one, or a near word. */
function suggest(area: SearchArea, text: string) {
  const { head, words } = parseQuery(area.index.vocabulary, text);
  const options = head
    ? [head, ...broaderKinds(area, head)].map(({ name }) => name)
    : guessesFor(area, words, () => words.length === 1)
        .filter(({ typos }) => typos === 1)
        .map((guess) => guess.words.join(' '));
  const sureArea = { ...overTheCounter(area), isFinished: true };
  return options.find((option) => finding(sureArea, option)) ?? null;
}

/** Decides what to search for. A query with results is kept, and only typos are corrected. */
export function interpret(area: SearchArea, q: string): Interpretation {
  const { vocabulary } = area.index;
  const asTyped = { correctedQuery: null, suggestedQuery: null };
  const read = readQuery(q);
  const { filters } = read;
  const text = vocabulary.withEmojiSpelt(read.text);

  // "7 up" has no quantity, and a store called Cheap Eats no sort.
  if (termsOf(read.text).length < termsOf(q).length) {
    const whole = matcherFor(area, q);
    if (vocabulary.named(q) ?? area.finds(whole, (grade) => grade >= GRADE.storeWords))
      return { matcher: whole, filters: [], ...asTyped };
  }
  const typed = termsOf(text);
  const matcher = typed.length === 0 ? matcherFor(area, '') : findingLoosely(area, text);
  if (matcher) {
    const isDoubtful = typed.length === 1 && typed.some((term) => findsOnlyTypos(area.index, term));
    const correction = isDoubtful ? correct(area, typed) : undefined;
    return { matcher, filters, ...asTyped, ...(correction?.matcher && correction) };
  }

  const nothing = { matcher: matcherFor({ ...area, isFinished: true }, text), filters, ...asTyped };
  if (typed.length > MAX_CORRECTED_WORDS) return nothing;
  const corrected = { ...nothing, ...correct(area, typed) };
  if (corrected.correctedQuery ?? corrected.suggestedQuery) return corrected;
  return { ...nothing, suggestedQuery: suggest(area, text) };
}
