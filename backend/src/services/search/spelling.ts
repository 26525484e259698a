import { isNumber, type Term, type Word } from '@home-delivery/core';
import { type KnownWord, letterBits, type Lexicon } from '../catalog/lexicon';

export interface Correction {
  word: Word;
  typos: number;
  /** Orders corrections with the same number of typos. Lower is likelier. */
  doubt: number;
}

const typosAllowed = ({ length }: string) => (length >= 6 ? 2 : length >= 4 ? 1 : 0);
const SHORTEST_UNFINISHED = 5;

/** Insertions, deletions, changes and swaps of neighbours. Gives up at `limit + 1`. */
export function typosBetween(a: string, b: string, limit: number, i = 0, j = 0): number {
  while (i < a.length && a[i] === b[j]) [i, j] = [i + 1, j + 1];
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

/** Whether at most `limit` bits are set, for a limit of 1 or 2. */
function hasFewBits(bits: number, limit: number) {
  const rest = bits & (bits - 1);
  return (limit === 1 ? rest : rest & (rest - 1)) === 0;
}

function* wordsNear(lexicon: Lexicon, typed: string): Generator<[KnownWord, number]> {
  const limit = typosAllowed(typed);
  const typedBits = letterBits(typed);
  for (let length = typed.length - limit; limit > 0 && length <= typed.length + limit; length++) {
    const { words = [], bits = [] } = lexicon.spellings[length] ?? {};
    for (let at = 0; at < bits.length; at += 1) {
      const own = bits[at] ?? 0;
      if (!hasFewBits(own & ~typedBits, limit) || !hasFewBits(typedBits & ~own, limit)) continue;
      const word = words[at];
      const typos = word ? typosBetween(typed, word.text, limit) : Infinity;
      if (word && typos <= limit) yield [word, typos];
    }
  }
}

/** Longer words that begin one typo away, for a word that is still being typed. */
function* wordsBegunNear(lexicon: Lexicon, typed: string): Generator<[KnownWord, number]> {
  if (typed.length < SHORTEST_UNFINISHED) return;
  const typedBits = letterBits(typed);
  const cuts = [typed.length - 1, typed.length, typed.length + 1];
  for (const { words = [], bits = [] } of lexicon.spellings
    .slice(typed.length + 1)
    .flatMap((each) => each ?? [])) {
    for (const [at, word] of words.entries()) {
      if (!hasFewBits(typedBits & ~(bits[at] ?? 0), 1)) continue;
      if (cuts.some((cut) => typosBetween(typed, word.text.slice(0, cut), 1) <= 1)) yield [word, 1];
    }
  }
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
  const near = [...wordsNear(lexicon, term.text)];
  if (near.length === 0 && term.stem !== term.text) near.push(...wordsNear(lexicon, term.stem));
  if (near.length === 0 && isUnfinished) near.push(...wordsBegunNear(lexicon, term.text));

  const stems = new Set([term.stem]);
  return near
    .map(([word, typos]) => ({ word, typos, doubt: doubtOf(term.text, word) }))
    .sort(byLikelihood)
    .filter(({ word }) => !stems.has(word.stem) && stems.add(word.stem));
}
