import { isNumber, type Term, type Word } from '@home-delivery/core';
import { type KnownWord, letterBits, type Lexicon } from '../search-index/lexicon';

interface Correction {
  word: Word;
  typos: number;
  /** Orders corrections with the same number of typos. Lower is likelier. */
  doubt: number;
}

const typosAllowed = ({ length }: string) => (length >= 6 ? 2 : length >= 4 ? 1 : 0);
const SHORTEST_UNFINISHED = 5;

/** Insertions, deletions, changes and swaps of neighbours. Gives up at `limit + 1`. */
function typosBetween(a: string, b: string, limit: number, i = 0, j = 0): number {
  for (; i < a.length && a.charCodeAt(i) === b.charCodeAt(j); i += 1) j += 1;
  const gap = Math.abs(a.length - i - (b.length - j));
  if (i === a.length || j === b.length) return Math.min(gap, limit + 1);
  if (limit === 0 || gap > limit) return limit + 1;

  const isSwap = a[i] === b[j + 1] && a[i + 1] === b[j];
  return (
    1 +
    Math.min(
      typosBetween(a, b, limit - 1, i + 1, j + 1),
      typosBetween(a, b, limit - 1, i + 1, j),
      typosBetween(a, b, limit - 1, i, j + 1),
      isSwap ? typosBetween(a, b, limit - 1, i + 2, j + 2) : limit,
    )
  );
}

/** Whether at most `limit` bits are set, for a limit up to 2. */
function hasFewBits(bits: number, limit: number) {
  const rest = limit > 0 ? bits & (bits - 1) : bits;
  return (limit > 1 ? rest & (rest - 1) : rest) === 0;
}

type Near = [word: KnownWord, typos: number];

/** A quick first sieve: the words of a length that lack, and add, only so many letters. */
function sift(lexicon: Lexicon, typed: string, length: number, mayLack: number, mayAdd?: number) {
  const typedBits = letterBits(typed);
  const { words = [], bits = [] } = lexicon.spellings[length] ?? {};
  const passed: KnownWord[] = [];
  for (let at = 0; at < bits.length; at += 1) {
    const own = bits[at] ?? 0;
    if (!hasFewBits(typedBits & ~own, mayLack)) continue;
    if (mayAdd !== undefined && !hasFewBits(own & ~typedBits, mayAdd)) continue;
    const word = words[at];
    if (word) passed.push(word);
  }
  return passed;
}

function wordsNear(lexicon: Lexicon, typed: string): Near[] {
  const limit = typosAllowed(typed);
  const near: Near[] = [];
  for (let longer = -limit; limit > 0 && longer <= limit; longer += 1) {
    // A typo that makes up the length can't also take away a letter, or bring one.
    const [mayLack, mayAdd] = [limit - Math.max(0, longer), limit + Math.min(0, longer)];
    for (const word of sift(lexicon, typed, typed.length + longer, mayLack, mayAdd)) {
      const typos = typosBetween(typed, word.text, limit);
      if (typos <= limit) near.push([word, typos]);
    }
  }
  return near;
}

/** Longer words that begin one typo away, for a word that is still being typed. */
function wordsBegunNear(lexicon: Lexicon, typed: string): Near[] {
  if (typed.length < SHORTEST_UNFINISHED) return [];
  const cuts = [typed.length - 1, typed.length, typed.length + 1];
  return lexicon.spellings
    .flatMap((_, length) => (length > typed.length ? sift(lexicon, typed, length, 1) : []))
    .filter(({ text }) => cuts.some((cut) => typosBetween(typed, text.slice(0, cut), 1) <= 1))
    .map((word) => [word, 1]);
}

/** Roughly how a word sounds: people mostly misspell vowels, doubled letters and c, k and s. */
const soundOf = (text: string) =>
  text
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeiouy]+/g, 'a');

function doubtOf(typed: string, word: KnownWord) {
  const soundsAlike = soundOf(typed) === soundOf(word.text);
  const hasSameLetters = letterBits(typed) === letterBits(word.text);
  return (
    (soundsAlike || hasSameLetters ? 0 : 2) +
    (word.text[0] === typed[0] ? 0 : 2) +
    (word.text.length < typed.length ? 0.5 : 0) -
    Math.log10(word.nameIds.length)
  );
}

export const byLikelihood = (a: Omit<Correction, 'word'>, b: Omit<Correction, 'word'>) =>
  a.typos - b.typos || a.doubt - b.doubt;

/** The catalogue's words that the term may have been meant as, the nearest first. */
export function correctionsOf(lexicon: Lexicon, term: Term, isUnfinished: boolean): Correction[] {
  if (isNumber(term.text)) return [];
  let near = wordsNear(lexicon, term.text);
  if (near.length === 0 && term.stem !== term.text) near = wordsNear(lexicon, term.stem);
  if (near.length === 0 && isUnfinished) near = wordsBegunNear(lexicon, term.text);

  const stems = new Set([term.stem]);
  return near
    .map(([word, typos]) => ({ word, typos, doubt: doubtOf(term.text, word) }))
    .sort(byLikelihood)
    .filter(({ word }) => !stems.has(word.stem) && stems.add(word.stem));
}
