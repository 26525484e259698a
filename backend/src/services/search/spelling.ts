import type { Term } from '@home-delivery/core';
import { type KnownWord, letterBits, type Lexicon } from '../search-index/lexicon';
import type { StoreIndex } from '../search-index/store-index';
import { typosBetween } from '../vocabulary/edit-distance';
import type { Vocabulary } from '../vocabulary/vocabulary';

interface Correction {
  text: string;
  typos: number;
  /** How unlikely it is, apart from its typos. */
  doubt: number;
}

const typosAllowed = ({ length }: string) => (length >= 6 ? 2 : length >= 4 ? 1 : 0);
const SHORTEST_UNFINISHED = 5;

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

/** Roughly how a word sounds: people mostly misspell vowels, doubled letters, c, k and s, and m and n. */
const soundOf = (text: string) =>
  text
    .replace(/ph/g, 'f')
    .replace(/ae/g, 'e')
    .replace(/gn/g, 'n')
    .replace(/(?<=...)e$/, '')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/m/g, 'n')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeiouy]+/g, 'a');

const soundsAlike = (a: string, b: string) => soundOf(a) === soundOf(b);

/** Two typos can make a short word into almost anything, so they must leave it much the same. */
function isPlausible(typed: string, [{ text }, typos]: Near) {
  if (typos < 2 || typed.length > 8 || soundsAlike(typed, text)) return true;
  const keepsLetters = (letterBits(typed) & ~letterBits(text)) === 0;
  return text[0] === typed[0] && (typed.length === 8 || keepsLetters);
}

const NEGATION = /^(un|non|de|dis|anti|in|on|hypo|hyper)/;

/** "salted" and "unsalted", or "hypotonic" and "hypertonic": alike but for a prefix that negates. */
function areOpposites(vocabulary: Vocabulary, typed: string, word: string) {
  const [typedPrefix = '', prefix = ''] = [typed, word].map((each) => NEGATION.exec(each)?.[0]);
  const rest = word.slice(prefix.length);
  return (
    typedPrefix !== prefix &&
    (prefix.startsWith('hyp') || vocabulary.knows(rest)) &&
    typosBetween(typed.slice(typedPrefix.length), rest, 1) < typosBetween(typed, word, 2)
  );
}

function doubtOf(vocabulary: Vocabulary, typed: string, { text, textIds }: KnownWord) {
  const isShuffled = typed.length === text.length && letterBits(typed) === letterBits(text);
  const isAlike = isShuffled || soundsAlike(typed, text);
  // Catalogues have typos of their own, above all in descriptions.
  const asTypo = textIds.length > 0 ? 3 : 6;
  return (
    (isAlike ? 0 : 2) +
    (text[0] === typed[0] ? 0 : 2) +
    (text.length < typed.length ? 1 : 0) +
    (vocabulary.words.has(text) ? 0 : vocabulary.knows(text) ? 0.5 : asTypo) -
    Math.log10(textIds.length + 1)
  );
}

/** A typo more weighs as much as a word that is a few hundred times rarer. */
const DOUBT_PER_TYPO = 2.5;

export const byLikelihood = (a: Omit<Correction, 'text'>, b: Omit<Correction, 'text'>) =>
  (a.typos - b.typos) * DOUBT_PER_TYPO + a.doubt - b.doubt;

/**
 * Catalogues have typos too. "omlet" begins a product's "omlettes", and "stawberries" is the plural
 * of another's "stawberry". Each is one typo from a thing's name and leads to no real word, so those
 * products shouldn't hide the thing. A word that a product has exactly is kept.
 */
export function findsOnlyTypos({ lexicon, vocabulary }: StoreIndex, term: Term) {
  const { text } = term;
  if (text.length < SHORTEST_UNFINISHED || vocabulary.knows(text)) return false;
  if (lexicon.exactly(text)) return false;
  const isTypo = (word: KnownWord) => word.textIds.length <= 2 && !vocabulary.knows(word.text);
  return (
    [...lexicon.formsOf(term), ...lexicon.wordsBegunBy(text)].every(isTypo) &&
    wordsNear(lexicon, text).some(([word, typos]) => typos === 1 && vocabulary.named(word.text))
  );
}

/** The words of the catalogue and the vocabulary that the term may have been meant as, nearest first. */
export function correctionsOf(index: StoreIndex, term: Term, isUnfinished: boolean): Correction[] {
  const { lexicon, vocabulary } = index;
  const nearTo = (text: string) =>
    wordsNear(lexicon, text).filter((each) => isPlausible(text, each));
  let near = nearTo(term.text);
  if (near.length === 0 && term.stem !== term.text) near = nearTo(term.stem);
  if (near.length === 0 && isUnfinished) near = wordsBegunNear(lexicon, term.text);

  const stems = new Set([term.stem]);
  return near
    .filter(([word]) => !areOpposites(vocabulary, term.text, word.text))
    .map(([word, typos]) => ({ ...word, typos, doubt: doubtOf(vocabulary, term.text, word) }))
    .sort(byLikelihood)
    .filter(({ stem }) => !stems.has(stem) && stems.add(stem));
}
