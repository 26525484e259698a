import {
  dietsNamedIn,
  isIncidental,
  isVariety,
  type ListLine,
  readListLine,
  termsOf,
} from '@home-delivery/core';
import type { Vocabulary } from '../vocabulary/vocabulary';
import { parseQuery } from './query';

/* What to search for, for one line of a list. Core reads the line; this adds what the goods say. */

export interface Reading {
  text: string;
  /** It leaves out something that was asked for, so what it finds is only a guess. */
  isLoose: boolean;
}

const AND = / (?:and|n|ja|och|en|und) | ?[&+] ?/i;
const OR = / (?:or|and\/or|tai|eller|oder) |(?<=\p{L}{2})\/(?=\p{L}{2})/iu;
const MAX_PARTS = 3;

const wordsOf = (text: string) => termsOf(text).map((word) => word.text);

/** Without words such as "chopped", unless they are part of a name, as in "chopped tomatoes". */
function withoutIncidentals(vocabulary: Vocabulary, text: string) {
  const words = wordsOf(text);
  const names = vocabulary.mentionsIn(words).filter(({ start, end }) => end - start > 1);
  const isInName = (at: number) => names.some(({ start, end }) => start <= at && at < end);
  return words.filter((word, at) => isInName(at) || !isIncidental(word)).join(' ');
}

/** "salt and pepper" is two things. "mac and cheese" and "salt and vinegar crisps" are one. */
export function linesIn(vocabulary: Vocabulary, wanted: string): ListLine[] {
  const line = readListLine(wanted);
  // "7 up" and "five spice" have no amount.
  if (vocabulary.named(line.text)) return [{ ...line, thing: line.text, amount: {} }];

  const parts = line.text.split(AND).map(readListLine);
  const isNamed = ({ thing }: ListLine) => vocabulary.named(withoutIncidentals(vocabulary, thing));
  const isSeveral = parts.length > 1 && parts.length <= MAX_PARTS && parts.every(isNamed);
  return isSeveral && !isNamed(line) ? parts : [line];
}

/** "chicken or vegetable stock" offers chicken stock, and not chicken. */
function optionsIn(thing: string) {
  const [first = '', second] = thing.split(OR);
  if (!second) return [thing];
  const shared = second.split(' ').slice(first.split(' ').length);
  return [[first, ...shared].join(' '), second];
}

/** From the most exact to the loosest. */
export function readingsOf(vocabulary: Vocabulary, { thing, detail }: ListLine): Reading[] {
  const options = optionsIn(thing);
  const plain = options.map((option) => withoutIncidentals(vocabulary, option));
  const said = withoutIncidentals(vocabulary, detail);
  const headOf = (text = '') => parseQuery(vocabulary, text, true).head;
  const head = headOf(plain[0]);
  // "milk (oat)" asks for something else than milk, and "milk (the blue one)" doesn't.
  const narrows =
    headOf(`${said} ${plain[0]}`) !== head ||
    wordsOf(said).some(isVariety) ||
    dietsNamedIn(detail).length > 0 ||
    vocabulary.mentionsIn(wordsOf(said)).some(({ kind }) => kind.type === 'thing');

  const readings = [
    ...(detail ? [`${detail} ${thing}`, `${said} ${plain[0]}`] : []).map((text) => ({
      text,
      isLoose: false,
    })),
    ...[...options, ...plain].map((text) => ({ text, isLoose: narrows })),
    ...(head?.type === 'thing' ? [{ text: head.name, isLoose: true }] : []),
  ];
  const keys = readings.map(({ text }) => wordsOf(text).join(' '));
  return readings.filter((_, at) => keys[at] && keys.indexOf(keys[at]) === at);
}
