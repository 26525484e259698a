import { distanceKm, fold, type Point, roundDegrees } from '@home-delivery/core';
import type { Door } from './street-rows';

/** The same for `18 A` and `18a`, and for `103-01` and `103-1`. */
export const numberKey = (number: string) =>
  fold(number)
    .replace(/(\d) (?=\d)/g, '$1+')
    .replace(/\s|(?<!\d)0+(?=\d)/g, '')
    .replaceAll('–', '-');

const PLAIN_NUMBER = /\d+(?: ?[-–/] ?\d+)*(?: 1\/2| ?(?:bis|ter|quater|\p{L})(?!\p{L}))?/iu;
const UNIT_FIRST = /^(?:#|(?:suite|unit|apt|flat|studio|u)\.? ?)\w+[\s,-]+(?=\d)|^\d+ (?=\d{3,}$)/i;
const LIST = /^\d+ ?\p{L}?(?: ?, ?\d+ ?\p{L}?)+$/u;
/** As in `N12W345` and `B12`, where the letters are part of the number. */
const CODE = /^\p{L}{1,2}\d[\p{L}\d-]*$/u;

/** The house numbers in a field that may also hold a floor, a suite or several numbers. */
export const numbersIn = (field: string) =>
  field.split(LIST.test(field) ? ',' : ';').flatMap((part) => {
    const text = part.trim();
    return CODE.test(text) ? text : (PLAIN_NUMBER.exec(text.replace(UNIT_FIRST, ''))?.[0] ?? []);
  });

const WIDEST_RANGE = 60;

/** Whether `13 A`, `11-15` or `699/13` is a door of the plain number 13. */
export function includesNumber(doorKey: string, key: string) {
  if (!/^\d+$/.test(key)) return false;
  const [, first = '', mark = '', second = ''] = /^(\d+)([-/]?)(\d*)\p{L}*$/u.exec(doorKey) ?? [];
  if (mark !== '-') return first === key || second === key;
  const [low, high, number] = [Number(first), Number(second), Number(key)];
  const isRange = high > low && high - low <= WIDEST_RANGE && (high - low) % 2 === 0;
  return isRange && number >= low && number <= high && (number - low) % 2 === 0;
}

/** Where a number comes along its street. In `104-25`, 104 is the block and 25 the house. */
export function orderOf(number: string) {
  const [, first, second] = /^(\d+)(?:-(\d+))?/.exec(number) ?? [];
  const value = Number(first) + Number(second ?? 0) / 1000;
  return { value, isOdd: Number(second ?? first) % 2 === 1 };
}

/** Further apart than this, two doors may be on different streets of one name. */
const NEIGHBOUR_KM = 1.5;

/** A position for an unknown number: between its neighbours on its own side, or by the nearest. */
export function placeNumber(number: string, nearest: Door, doors: Door[]): Point {
  const wanted = orderOf(number);
  const known = doors
    .filter((door) => distanceKm(door, nearest) <= NEIGHBOUR_KM)
    .map((door) => ({ door, ...orderOf(door.number) }))
    .filter(({ value }) => !Number.isNaN(value))
    .sort((a, b) => a.value - b.value);
  for (const row of [known.filter(({ isOdd }) => isOdd === wanted.isOdd), known]) {
    const below = row.findLast(({ value }) => value <= wanted.value);
    const above = row.find(({ value }) => value > wanted.value);
    if (!below || !above) continue;
    const share = (wanted.value - below.value) / (above.value - below.value);
    const between = (axis: keyof Point) =>
      roundDegrees(below.door[axis] + (above.door[axis] - below.door[axis]) * share);
    return { lat: between('lat'), lng: between('lng') };
  }
  return nearest;
}
