import type { Point } from '@home-delivery/core';
import { RADIANS } from '@home-delivery/core';
import type { Selector } from '../../../lib/database/database';
import { fullFormsOf, isDistinctive, joined, keyOf, type Word, wordsOf } from './words';

/*
 * Finds the streets that a typed text may name. It only has to include the right one: each is then
 * compared with the text in full. Every lookup reads one range of the index, and keeps the nearest.
 */

export interface Candidate extends Point {
  streetId: string;
  name: string;
}

const STREETS_PER_LOOKUP = 30;
const MAX_LOOKUP_WORDS = 6;
const MAX_TYPO_WORDS = 3;
const MAX_TYPO_LENGTH = 30;
/** Longer numbers are postal codes and house numbers. */
const STREET_NUMBER = /^\d{1,3}$/;

/** Half of a country's streets may begin with `Rue`, so whole names are filed by region. */
const regionalKey = ({ lat, lng }: Point, words: Word[]) =>
  `@${Math.floor(lat * 4)}/${Math.floor(lng * 4)}/${joined(words).key}`;

/** For names such as `West Boulevard`, which have no distinctive word. */
const commonKeys = (words: Word[]) => words.flatMap(fullFormsOf).map((form) => `~${form}`);

/** The keys under which a street's name is filed. */
export function indexKeysOf(name: string, position: Point) {
  const words = wordsOf(name);
  const distinctive = words.filter(isDistinctive).map(({ key }) => key);
  const keys = distinctive.length > 0 ? distinctive : commonKeys(words);
  const needsWhole = words[0] && !isDistinctive(words[0]);
  return new Set(needsWhole ? [...keys, regionalKey(position, words)] : keys);
}

type Lookup = { from: string; to: string } | { anyOf: string[] };

const exactly = (key: string): Lookup => ({ from: key, to: key });
const beginningWith = (key: string): Lookup => ({ from: key, to: `${key}\uFFFF` });

/** Lookups that find a name which is typed correctly, whole or in part. */
export function plainLookups(words: Word[], origins: Point[]): Lookup[] {
  const distinctive = words.filter(isDistinctive);
  const names = distinctive.filter(({ kind }) => kind === 'letters').slice(0, MAX_LOOKUP_WORDS);
  const numbers = distinctive.filter(({ key }) => STREET_NUMBER.test(key)).slice(0, 3);
  const last = words.at(-1);
  const isUnfinished = (word: Word) =>
    word.kind === 'letters'
      ? word.key.length > 2 || (word.folded.length === 2 && word === names[0])
      : word === last && names.length === 0;
  // Until a distinctive word is under way, the name's beginning is all there is to go by.
  const beginning = words.slice(words.findIndex(({ kind }) => kind === 'letters'));
  const isBeginning = names.every((word) => word === last);
  const [origin] = origins;
  return [
    ...[...names, ...numbers].flatMap((word) => [
      exactly(word.key),
      ...(isUnfinished(word) ? [beginningWith(word.key)] : []),
    ]),
    ...(isBeginning && origin ? [beginningWith(regionalKey(origin, beginning))] : []),
    ...(last && !isDistinctive(last) && names.length === 0 ? [beginningWith(last.key)] : []),
    { anyOf: commonKeys(words) },
  ];
}

const ALPHABETS = ['abcdefghijklmnopqrstuvwxyz', 'абвгдежзиіклмнопрстуфхцчшщыьэюя'];

/** Every word that is one typo away, where the typo is among the first `reach` letters. */
function variantsOf(word: string, reach: number) {
  const letters = Array.from(ALPHABETS.find((all) => all.includes(word.charAt(0))) ?? word);
  return Array.from({ length: reach + 1 }, (_, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [
      before + after,
      before + after.charAt(0) + word.charAt(at) + after.slice(1),
      ...letters.flatMap((letter) => [before + letter + after, before + letter + word.slice(at)]),
    ];
  }).flat();
}

/** Lookups for a typo, and for words that were run together or split. */
export function typoLookups(words: Word[]): Lookup[] {
  const isName = (word: Word) =>
    word.kind === 'letters' && word.folded.length > 1 && word.folded.length <= MAX_TYPO_LENGTH;
  const suspects = words.filter((word) => isName(word) && isDistinctive(word));
  const pairs = words.slice(1).map((_, at) => joined(words.slice(at, at + 2)).key);
  return [
    { anyOf: pairs },
    ...suspects.slice(0, MAX_TYPO_WORDS).flatMap(({ folded }) => {
      // A typo in the second half leaves the beginning intact.
      const half = Math.max(Math.ceil(folded.length / 2), 4);
      const beginnings = Array.from(folded.slice(2), (_, at) => folded.slice(0, at + 2));
      const variants = variantsOf(folded, folded.length < 7 ? folded.length : half);
      return [
        { anyOf: [...new Set(variants.map(keyOf))] },
        { anyOf: beginnings.map(keyOf) },
        ...(folded.length > half ? [beginningWith(keyOf(folded.slice(0, half)))] : []),
      ];
    }),
  ];
}

/** No key has a comma. */
const anyKey = ({ dialect }: Selector, keys: string[]) =>
  dialect === 'sqlite'
    ? { sql: '"key" IN (SELECT value FROM json_each(?))', values: [JSON.stringify(keys)] }
    : { sql: `"key" = ANY(string_to_array(?, ','))`, values: [keys.join()] };

/** An order by the distance to the nearest of the origins. */
function nearestFirst({ dialect }: Selector, origins: Point[]) {
  const distances = origins.map(() => '("lat" - ?) * ("lat" - ?) + ("lng" - ?) * ("lng" - ?) * ?');
  const least = origins.length === 1 ? '' : dialect === 'sqlite' ? 'min' : 'LEAST';
  return {
    sql: origins.length === 0 ? '"key"' : `${least}(${distances.join()})`,
    values: origins.flatMap(({ lat, lng }) => [lat, lat, lng, lng, Math.cos(lat * RADIANS) ** 2]),
  };
}

export async function findCandidates(db: Selector, lookups: Lookup[], origins: Point[]) {
  const order = nearestFirst(db, origins);
  const conditions = lookups.flatMap((lookup) => {
    if ('from' in lookup) return { sql: '"key" BETWEEN ? AND ?', values: [lookup.from, lookup.to] };
    return lookup.anyOf.length > 0 ? anyKey(db, lookup.anyOf) : [];
  });
  if (conditions.length === 0) return [];
  const selects = conditions.map(
    ({ sql }) => `SELECT * FROM (SELECT "streetId", "name", "lat", "lng" FROM "StreetWord"
      WHERE ${sql} ORDER BY ${order.sql} LIMIT ${STREETS_PER_LOOKUP}) AS "found"`,
  );
  return db.select<Candidate>(
    selects.join(' UNION '),
    ...conditions.flatMap(({ values }) => [...values, ...order.values]),
  );
}

/** One position for each of these cities and postal codes that imported addresses have. */
export async function findLocalities(db: Selector, keys: string[], origins: Point[]) {
  if (keys.length === 0) return [];
  const [where, order] = [anyKey(db, keys), nearestFirst(db, origins)];
  const rows = await db.select<Point & { key: string }>(
    `SELECT "key", "lat", "lng" FROM "Locality" WHERE ${where.sql} ORDER BY ${order.sql} LIMIT 200`,
    ...[...where.values, ...order.values],
  );
  return keys.flatMap((key) => rows.find((row) => row.key === key) ?? []);
}
