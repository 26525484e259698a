import { isNumber, requiredTerms, type Term, termsOf, clausesOf } from '@home-delivery/core';
import type { Kind } from '../vocabulary/kinds';
import { narrowest, presentIn, readName, recognise } from '../vocabulary/recognise';
import type { Mention, Vocabulary } from '../vocabulary/vocabulary';

/** Each term has a bit of a mask. Words past these are not searched for. */
export const MAX_TERMS = 15;

/** A kind that the query names, with the bits of the terms that name it. */
interface NamedKind {
  kind: Kind;
  bits: number;
}

export interface Query {
  text: string;
  /** Every word, in order. */
  words: Term[];
  /** The words that must match. The first has the bit 1, the second 2, and so on. */
  terms: Term[];
  allBits: number;
  named: NamedKind[];
  /** The thing, need or kind of store that it asks for. */
  head: Kind | undefined;
}

const NO_SECTION = { things: [], kind: undefined, isList: false };
const SHORTEST_ABBREVIATION = 4;

function headOf(vocabulary: Vocabulary, clauses: string[][], mentions: Mention[]) {
  const thing = recognise(readName(vocabulary, clauses).reading, NO_SECTION);
  const others = mentions.map(({ kind }) => kind).filter(({ type }) => type !== 'thing');
  const last = others.at(-1);
  return thing ?? (last && narrowest(last, others));
}

/** With `isFinished`, as on a list, "ham" is not a hamburger, though "choco" can only be chocolate. */
export function parseQuery(vocabulary: Vocabulary, text: string, isFinished = false): Query {
  const clauses = clausesOf(text);
  const words = termsOf(text);
  const terms = requiredTerms(words).slice(0, MAX_TERMS);
  const mentions = presentIn(
    vocabulary,
    words.map((word) => word.text),
  );
  const head = headOf(vocabulary, clauses, mentions);

  const bitsOf = (some: Term[]) =>
    terms.reduce((bits, term, at) => (some.includes(term) ? bits | (1 << at) : bits), 0);
  // A compound such as "kaurakeksi" is a biscuit, but not every biscuit is it.
  const named = mentions
    .filter(({ modifier }) => !modifier)
    .map(({ kind, start, end }) => ({ kind, bits: bitsOf(words.slice(start, end)) }));
  const signs = words.filter((word) => head && vocabulary.shownBy(word.text) === head);
  if (head && signs.length > 0) named.push({ kind: head, bits: bitsOf(signs) });

  // "ham pizza" and "vitamin c" have no unfinished word, but "kana keitto" does mean kanakeitto.
  const lastBit = 1 << (terms.length - 1);
  const finished = vocabulary.language.joinsWords
    ? []
    : named.filter(({ bits }) => bits !== lastBit);
  for (const [at, term] of terms.entries()) {
    if (isNumber(term.text)) continue;
    term.isPrefix = isFinished
      ? term.text.length >= SHORTEST_ABBREVIATION && !vocabulary.knows(term.text)
      : !finished.some(({ bits }) => bits & (1 << at));
  }
  return { text, words, terms, allBits: (1 << terms.length) - 1, named, head };
}

/** The query with each compound in two words, to find "Keksi, kaura" for "kaurakeksi". */
export function withCompoundsSplit(vocabulary: Vocabulary, text: string) {
  const words = termsOf(text).map((word) => word.text);
  const compounds = vocabulary.mentionsIn(words).filter(({ modifier }) => modifier);
  for (const { start, modifier = '' } of compounds) {
    const withoutLink = modifier.replace(/(?<=.{4})[sn]$/, '');
    words[start] = `${withoutLink} ${words[start]?.slice(modifier.length)}`;
  }
  return compounds.length > 0 ? words.join(' ') : text;
}
