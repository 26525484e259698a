import { fold } from '@home-delivery/core';
import {
  JOINING_WORDS,
  NUMBER_ENDINGS,
  NUMBER_WORDS,
  ORDINALS,
  STREET_WORDS,
  UNIT_WORDS,
} from './common-words';

export interface Word {
  /** Without case or accents. Typos are counted on this. */
  folded: string;
  /** The same for each correct spelling. An ordinal's is its digits. */
  key: string;
  kind: 'letters' | 'number' | 'ordinal';
  /** Where it stands in the text. */
  start: number;
  end: number;
  followsComma: boolean;
}

/** One form for `ü` and `ue`, `å` and `aa`, and `-straße`, `-straat` and `-str.`. */
export const keyOf = (folded: string) =>
  folded
    .replace(/stra(s(se?)?|at?)?$/, 'str')
    .replace(/([aou])e+/g, '$1')
    .replace(/a+/g, 'a');

const keysIn = (list: string) => (list.match(/\S+/g) ?? []).map((word) => keyOf(fold(word)));

const among = (list: string) => {
  const keys = new Set(keysIn(list));
  return (word: Word | undefined) => word !== undefined && keys.has(word.key);
};

export const isJoiningWord = among(JOINING_WORDS);
export const isNumberWord = among(NUMBER_WORDS);
export const isNumberEnding = among(NUMBER_ENDINGS);
export const isUnitWord = among(UNIT_WORDS);

const FULL_FORMS = new Map<string, string[]>();
for (const keys of STREET_WORDS.split(',').map(keysIn)) {
  for (const key of keys)
    FULL_FORMS.set(key, [...(FULL_FORMS.get(key) ?? []), ...keys.slice(0, 1)]);
}

/** What a street word can stand for, as `St` does for street and saint. Empty for other words. */
export const fullFormsOf = ({ key }: Pick<Word, 'key'>) => FULL_FORMS.get(key) ?? [];

export const isStreetWord = ({ key }: Pick<Word, 'key'>) => FULL_FORMS.has(key);

/** Whether it tells one street from another, as `Main` does and `Street` doesn't. */
export const isDistinctive = (word: Word) => !isStreetWord(word) && !isJoiningWord(word);

const ORDINAL_DIGITS = new Map(keysIn(ORDINALS).map((key, index) => [key, String(index + 1)]));

const WORD =
  /(\d+)(?:st|nd|rd|th|er|ème|[ºª°])(?!\p{L})|(\d+(?: ?[-–/] ?\d+)*)|#|[dl](?=['’])|[\p{L}\p{M}]+(?:['’]\p{L}+)*/giu;

/** The words of a name or a typed address. `18A` is two of them, and `104-25` is one. */
export function wordsOf(text: string): Word[] {
  let previousEnd = 0;
  return [...text.matchAll(WORD)].map(({ 0: written, 1: digits, 2: number, index: start }) => {
    const followsComma = /[,;\n(]/.test(text.slice(previousEnd, start));
    const end = (previousEnd = start + written.length);
    const folded = fold(written).replace(/[' ]/g, '').replaceAll('–', '-');
    const key = keyOf(folded);
    const ordinal = digits ?? ORDINAL_DIGITS.get(key);
    const kind = ordinal ? 'ordinal' : number ? 'number' : 'letters';
    return { folded, key: ordinal ?? key, kind, start, end, followsComma };
  });
}

/** Several words as if written without spaces. */
export function joined(words: Word[]): Pick<Word, 'folded' | 'key'> {
  const folded = words.map((word) => (word.kind === 'ordinal' ? word.key : word.folded)).join('');
  return { folded, key: keyOf(folded) };
}

/** The same for `Yew St` and `Yew Street`. */
export const nameKey = (name: string) =>
  wordsOf(name)
    .map((word) => fullFormsOf(word)[0] ?? word.key)
    .join('');

/** The same for each way to write a city or a postal code. */
export const localityKey = (text: string) => keyOf(fold(text).replace(/[^\p{L}\p{N}]/gu, ''));
