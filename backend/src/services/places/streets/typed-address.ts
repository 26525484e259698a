import { MAX_UNIT_LENGTH, sum } from '@home-delivery/core';
import type { NameMatch } from './name-match';
import type { Door } from './street-rows';
import {
  isNumberEnding,
  isNumberWord,
  isStreetWord,
  isUnitWord,
  joined,
  localityKey,
  type Word,
} from './words';

/* Reads what stands around a street's name: the house number, a unit, a postal code and a city. */

export interface TypedAddress {
  text: string;
  words: Word[];
  /** A postal code that was given apart from the text. */
  postalCode: string | undefined;
  isNumberFirst: boolean;
}

/** On the scale of `name-match.ts`. */
const COST = {
  unusualSide: 0.1,
  endingAsUnit: 0.05,
  rewrittenNumber: 0.3,
  unit: 0.1,
  bareUnitFirst: 0.8,
  otherLocality: 0.4,
  separateWord: 0.1,
  strayWord: 0.8,
  contradiction: 1,
};

/** The words from `from` up to `to` are the street and its number. */
export interface Reading extends NameMatch {
  /** Empty when none was typed. */
  number: string;
  /** A unit that was written as part of the number, as in `108-777`. */
  unit: string;
  /** It counts only if the street has such a door. */
  needsDoor: boolean;
}

const isLetter = (word: Word | undefined) => word?.kind === 'letters' && word.folded.length === 1;

const textOf = ({ text, words }: TypedAddress, from: number, to: number) =>
  from < to ? text.slice(words[from]?.start, words[to - 1]?.end) : '';

/** The word ranges that can be the number, with what it costs to choose each. */
function numberRanges({ words, isNumberFirst }: TypedAddress, { from, to }: NameMatch) {
  const isNumber = (at: number) => words[at]?.kind === 'number';
  const isEnding = (at: number) =>
    (isLetter(words[at]) || isNumberEnding(words[at])) && !words[at]?.followsComma;
  const ranges: { first: number; last: number; cost: number }[] = [];

  const after = isNumberWord(words[to]) ? to + 1 : to;
  const afterCost = isNumberFirst ? COST.unusualSide : 0;
  if (isNumber(after)) {
    if (isEnding(after + 1)) ranges.push({ first: after, last: after + 1, cost: afterCost });
    ranges.push({ first: after, last: after, cost: afterCost + COST.endingAsUnit });
  }

  const cost = isNumberFirst ? 0 : COST.unusualSide;
  if (isNumber(from - 2) && isEnding(from - 1)) {
    ranges.push({ first: from - 2, last: from - 1, cost });
    ranges.push({ first: from - 2, last: from - 2, cost: cost + COST.endingAsUnit + COST.unit });
  } else if (isNumber(from - 1)) {
    ranges.push({ first: from - 1, last: from - 1, cost });
    if (isNumber(from - 2) && !words[from - 1]?.followsComma && !isUnitWord(words[from - 3]))
      ranges.push({ first: from - 2, last: from - 1, cost: cost + COST.rewrittenNumber });
  }
  return ranges;
}

/** What else a number can mean: `10425` and `104 25` are `104-25`, and `3-12` may hold a unit. */
function rewritesOf(number: string, isBefore: boolean): Pick<Reading, 'number' | 'unit'>[] {
  if (/^\d{3,5}$/.test(number)) return [{ number: number.replace(/\d\d$/, '-$&'), unit: '' }];
  const [, first, second] = /^(\d+\p{L}?) ?[-–/] ?(\d.*)$/u.exec(number) ?? [];
  if (!first || !second) return [];
  return [isBefore ? { number: second, unit: first } : { number: first, unit: second }];
}

/** Each way to read a house number beside the name, and the reading without one. */
export function readingsOf(typed: TypedAddress, match: NameMatch): Reading[] {
  const numbered = numberRanges(typed, match).flatMap(({ first, last, cost }) => {
    const isBefore = first < match.from;
    const number = textOf(typed, first, last + 1).replace(/^(\d+) (?=\d+$)/, '$1-');
    const reading: Reading = {
      from: Math.min(first, match.from),
      to: Math.max(last + 1, match.to),
      cost: match.cost + cost,
      number,
      unit: isBefore ? textOf(typed, last + 1, match.from) : '',
      // Otherwise it is more likely a postal code, or has taken the street's compass point.
      needsDoor: (isBefore ? /^0\d{3}| [nesw]$/i : /^(0\d{3}|\d{5})/).test(number),
    };
    const rewritten = { ...reading, cost: reading.cost + COST.rewrittenNumber, needsDoor: true };
    return [reading, ...rewritesOf(number, isBefore).map((parts) => ({ ...rewritten, ...parts }))];
  });
  return [...numbered, { ...match, number: '', unit: '', needsDoor: false }];
}

const POSTAL_CODE =
  /^(?:\d{5,6}(?:-\d{3,4})?|\d{3} \d{2}|\d{2}-\d{3}|\d{4} ?[a-z]{2}|\d{4}(?= \p{L}{3})|[a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2})(?![\p{L}\d])/iu;
const LONGEST_LOCALITY = 4;

const postalCodeAt = ({ text, words }: TypedAddress, at: number) =>
  POSTAL_CODE.exec(text.slice(words[at]?.start ?? text.length))?.[0];

/** The keys of the runs of words that begin at `at`, the shortest first. */
const runsAt = (words: Word[], at: number) =>
  words
    .slice(at, at + LONGEST_LOCALITY)
    .map((_, extra) => localityKey(joined(words.slice(at, at + extra + 1)).folded));

/** Whatever in the text could be a city or a postal code, the last first. */
export const possibleLocalities = ({ words }: TypedAddress) =>
  words
    .flatMap((_, at) => (at === 0 ? [] : runsAt(words, at)))
    .filter((key) => key.length > 2)
    .reverse();

/** The positions of the words outside the reading that spell a door's city or postal code. */
function wordsSpelling(locality: string, { words }: TypedAddress, { from, to }: Reading) {
  const wanted = localityKey(locality);
  for (let at = 0; at < words.length; at += 1) {
    if (at >= from && at < to) continue;
    const count = runsAt(words, at).findIndex(
      (key, extra) =>
        key === wanted ||
        (at + extra === words.length - 1 && key.length > 3 && wanted.startsWith(key)) ||
        (/^\d{5}$/.test(wanted) && key.length === 9 && key.startsWith(wanted)),
    );
    if (count >= 0) return Array.from({ length: count + 1 }, (_, extra) => at + extra);
  }
  return [];
}

/** Where the unit that begins at `start` ends. */
function endOfUnit(typed: TypedAddress, start: number, limit: number, local: number[]) {
  const { words } = typed;
  let end = start;
  for (let word = words[end]; word && end < limit; word = words[(end += 1)]) {
    const previous = end > start ? words[end - 1] : undefined;
    const isNamed = isUnitWord(previous) && !word.followsComma && word.folded.length < 5;
    const isShort = word.kind !== 'letters' || isLetter(word) || previous?.end === word.start;
    if (local.includes(end) || (!isNamed && postalCodeAt(typed, end))) break;
    if (!isNamed && !isShort && !isUnitWord(word)) break;
  }
  return end;
}

/** What the rest of the text says if the reading means this door, and how well that fits. */
export function readRest(typed: TypedAddress, reading: Reading, door: Door) {
  const { words } = typed;
  const ofCode = wordsSpelling(door.postalCode, typed, reading);
  const local = [...ofCode, ...wordsSpelling(door.city, typed, reading)];
  const isGivenCode = localityKey(typed.postalCode ?? '-') === localityKey(door.postalCode || '+');

  const hasNumber = reading.number !== '';
  const unitEnd = hasNumber ? endOfUnit(typed, reading.to, words.length, local) : reading.to;
  const firstEnd = hasNumber ? endOfUnit(typed, 0, reading.from, local) : 0;
  const isOnlyNumberWord = firstEnd === 1 && isNumberWord(words[0]);
  const first = isOnlyNumberWord ? '' : textOf(typed, 0, firstEnd);
  const units = [first, reading.unit, textOf(typed, reading.to, unitEnd)].filter(Boolean);

  const codeAt = words.findIndex((_, at) => at >= unitEnd && postalCodeAt(typed, at));
  const typedCode = codeAt < 0 ? typed.postalCode : postalCodeAt(typed, codeAt);
  // From here on, the text is about the town: its code, its name, a state or a country.
  const townAt = words.findIndex(
    (word, at) => at >= unitEnd && (word.followsComma || at === codeAt || local.includes(at)),
  );
  const strays = words.filter(
    (_, at) =>
      !local.includes(at) &&
      ((at >= firstEnd && at < reading.from) || (at >= unitEnd && (townAt < 0 || at < townAt))),
  );
  const costOfStray = (word: Word) => {
    const isApart =
      word.end <= (words[reading.from]?.start ?? 0) && words[reading.from]?.followsComma;
    if (isApart) return COST.separateWord;
    return word.kind !== 'letters' || isStreetWord(word) ? COST.contradiction : COST.strayWord;
  };

  const isLocal = local.length > 0 || isGivenCode;
  const isOtherCode = Boolean(typedCode) && ofCode.length === 0 && !isGivenCode;
  const isCodeOpen = door.isCodeGuessed || !door.postalCode;
  return {
    unit: units.join(' ').slice(0, MAX_UNIT_LENGTH),
    postalCode: typedCode && isOtherCode && isCodeOpen ? typedCode.toUpperCase() : door.postalCode,
    isLocal,
    ignoresNumber: !hasNumber && strays.some(({ kind }) => kind === 'number'),
    cost: sum([
      ...strays.map(costOfStray),
      unitEnd > reading.to ? COST.unit : 0,
      /^\d+$/.test(first) ? COST.bareUnitFirst : 0,
      isOtherCode && !isCodeOpen ? COST.otherLocality : 0,
      townAt >= 0 && !isLocal ? COST.otherLocality : 0,
    ]),
  };
}
