import { type AddressSuggestion, distanceKm, type Point } from '@home-delivery/core';
import type { Selector } from '../../../lib/database/database';
import { type AddressLayout, streetLine } from '../address-format';
import { includesNumber, numberKey, orderOf, placeNumber } from './house-numbers';
import { matchName, type NameMatch } from './name-match';
import {
  type Candidate,
  findCandidates,
  findLocalities,
  plainLookups,
  typoLookups,
} from './street-index';
import { type Door, nameKeyOf, readStreets, type Street } from './street-rows';
import {
  possibleLocalities,
  type Reading,
  readingsOf,
  readRest,
  type TypedAddress,
} from './typed-address';
import { localityKey, wordsOf } from './words';

/** Each suggestion has a cost, and the cheapest comes first. A typo costs 1. */
const COST = {
  noNumber: 0.2,
  partOfNumber: 0.3,
  unknownNumber: 0.6,
  distantNumber: 0.15,
  longerNumber: 0.8,
  unreadWord: 0.3,
};
/** Suggestions that cost this much more than the best are left out. */
const COST_SPREAD = 1;
/** At this cost or more, a street that is one typo away could be the better suggestion. */
const DOUBTFUL_COST = 1;

const MAX_WORDS = 24;
const MAX_STREETS = 12;
const MAX_LONGER_NUMBERS = 5;
const SAME_DOOR_KM = 0.001;

type InCity = Point & { city: string };

/** Whether two places on streets of one name are on one street. */
const isSameStreet = (a: InCity, b: InCity) => distanceKm(a, b) < (a.city === b.city ? 5 : 1);

/** About 0.35 at 10 km, and 1 at 300 km. */
function costOfDistance(point: Point, origins: Point[]) {
  const km = origins.length > 0 ? Math.min(...origins.map((one) => distanceKm(one, point))) : 0;
  return 0.2 * Math.log1p(km / 2);
}

const byCost = (a: { cost: number }, b: { cost: number }) => a.cost - b.cost;

const leastBy = <Item>(items: Item[], measure: (item: Item) => number) =>
  items.reduce<Item | undefined>(
    (best, item) => (best && measure(best) <= measure(item) ? best : item),
    undefined,
  );

interface Search {
  typed: TypedAddress;
  layout: AddressLayout;
  /** Where the customer is, if that is known. */
  near: Point[];
  /** That, and the towns that the text names. */
  origins: Point[];
}

interface Scored {
  suggestion: AddressSuggestion;
  street: Street;
  cost: number;
}

/** The most promising streets, with the ways in which the text matches their names. */
function shortlist({ typed, origins }: Search, candidates: Candidate[]) {
  const names = new Set(candidates.map(({ name }) => name));
  const matchesOf = new Map(
    [...names].map((name) => [name, matchName(typed.words, wordsOf(name))]),
  );
  const ranked = candidates
    .flatMap((candidate) =>
      (matchesOf.get(candidate.name) ?? []).map((match) => ({
        id: candidate.streetId,
        match,
        cost:
          match.cost -
          (match.to - match.from) * COST.unreadWord +
          costOfDistance(candidate, origins),
      })),
    )
    .sort(byCost);
  const streets = new Map<string, NameMatch[]>();
  const limit = (ranked[0]?.cost ?? 0) + COST_SPREAD + COST.unknownNumber;
  for (const { id, match } of ranked.filter(({ cost }) => cost < limit)) {
    if (streets.has(id) || streets.size < MAX_STREETS)
      streets.set(id, [...(streets.get(id) ?? []), match].slice(0, 3));
  }
  return streets;
}

/** The street's doors that the reading may mean, and what it costs to take each. */
function doorsFor({ typed }: Search, { number, to }: Reading, doors: Door[]) {
  if (!number) return [];
  const key = numberKey(number);
  const digits = /[1-9]\d*/.exec(key)?.[0] ?? key;
  const value = Number(digits);
  // Most doors are ruled out without working out their keys.
  const possible = doors
    .filter(
      (door) =>
        door.number.includes(digits) ||
        (parseInt(door.number) < value && door.number.includes('-')),
    )
    .map((door) => ({ door, key: numberKey(door.number) }));
  const where = (test: (doorKey: string) => boolean, cost: number) =>
    possible.filter((each) => test(each.key)).map(({ door }) => ({ door, cost }));

  const same = where((doorKey) => doorKey === key, 0);
  const isStillTyping = to === typed.words.length && typed.text.endsWith(number);
  const isLonger = (doorKey: string) => isStillTyping && doorKey !== key && doorKey.startsWith(key);
  return [
    ...(same.length > 0
      ? same
      : where((doorKey) => includesNumber(doorKey, key), COST.partOfNumber)),
    ...where(isLonger, COST.longerNumber).slice(0, MAX_LONGER_NUMBERS),
  ];
}

/** In each of the street's towns, the door nearest to the number, or else its middle door. */
function anchorsFor({ number }: Reading, doors: Door[]) {
  const wanted = orderOf(number).value;
  return [...new Set(doors.map(({ city }) => city))].flatMap((city) => {
    const inCity = doors.filter((door) => door.city === city);
    const gaps = (number ? inCity : []).map((door) => ({
      door,
      gap: Math.abs(orderOf(door.number).value - wanted),
    }));
    const nearest = leastBy(
      gaps.filter(({ gap }) => !Number.isNaN(gap)),
      ({ gap }) => gap,
    );
    return nearest?.door ?? inCity[inCity.length >> 1] ?? [];
  });
}

function suggestionsOn(search: Search, street: Street, matches: NameMatch[], others: Street[]) {
  const { typed, layout } = search;
  function score(reading: Reading, door: Door, cost: number, guess?: Point): Scored | [] {
    const { unit, postalCode, isLocal, ignoresNumber, ...rest } = readRest(typed, reading, door);
    if (ignoresNumber) return [];
    const line = streetLine(layout, street.name, guess ? reading.number : door.number);
    const { lat, lng } = guess ?? door;
    const precision = guess ? 'street' : 'door';
    // Once the text names the town, distance only settles ties.
    const distance = costOfDistance({ lat, lng }, search.near) * (isLocal ? 0.1 : 1);
    return {
      suggestion: { line, unit, postalCode, city: door.city, lat, lng, precision },
      street,
      cost: reading.cost + rest.cost + cost + distance,
    };
  }

  const readings = matches.flatMap((match) => readingsOf(typed, match));
  const atDoors = readings.flatMap((reading) =>
    doorsFor(search, reading, street.doors).flatMap(({ door, cost }) => score(reading, door, cost)),
  );
  const cheapest = Math.min(...atDoors.map(({ cost }) => cost));
  const wholeStreet = others
    .filter((other) => nameKeyOf(other) === nameKeyOf(street))
    .flatMap(({ doors }) => doors);
  const onStreet = readings
    .filter(({ needsDoor, cost }) => !needsDoor && cost + COST.unknownNumber < cheapest)
    .flatMap((reading) =>
      anchorsFor(reading, street.doors).flatMap((door) => {
        if (!reading.number) return score(reading, door, COST.noNumber, door);
        const isKnown = doorsFor(search, reading, wholeStreet).some(
          (known) => known.cost === 0 && isSameStreet(known.door, door),
        );
        if (isKnown) return [];
        // Of a street's parts, the one whose numbers come closest is best.
        const gap = Math.abs(orderOf(door.number).value - orderOf(reading.number).value);
        const cost =
          COST.unknownNumber + COST.distantNumber * (Number.isNaN(gap) ? 1 : gap / (gap + 50));
        return score(reading, door, cost, placeNumber(reading.number, door, wholeStreet));
      }),
    );
  return [...atDoors, ...onStreet];
}

/** Whether a better suggestion leaves nothing for this one to add. */
function repeats({ suggestion, street }: Scored, better: Scored) {
  if (nameKeyOf(street) !== nameKeyOf(better.street)) return false;
  if (suggestion.precision === 'street') return isSameStreet(suggestion, better.suggestion);
  return distanceKm(suggestion, better.suggestion) < SAME_DOOR_KM;
}

async function scoreStreets(db: Selector, search: Search, candidates: Candidate[]) {
  const matches = shortlist(search, candidates);
  if (matches.size === 0) return [];
  const streets = await readStreets(db, [...matches.keys()]);
  return streets
    .flatMap((street) => suggestionsOn(search, street, matches.get(street.id) ?? [], streets))
    .sort((a, b) => byCost(a, b) || a.suggestion.line.localeCompare(b.suggestion.line));
}

export interface SuggestQuery {
  text: string;
  postalCode?: string;
  near: Point | null;
}

/** The addresses that a text may mean, best first. */
export async function suggestAddresses(db: Selector, layout: AddressLayout, query: SuggestQuery) {
  const { text, postalCode } = query;
  if (text.length < 2) return [];
  const words = wordsOf(text).slice(0, MAX_WORDS);
  const typed = { text, words, postalCode, isNumberFirst: layout.numberFirst };
  const near = query.near ? [query.near] : [];
  const given = postalCode ? [localityKey(postalCode)] : [];
  const towns = await findLocalities(db, [...given, ...possibleLocalities(typed)], near);
  const search = { typed, layout, near, origins: [...near, ...towns.slice(0, 2)] };

  const plain = await findCandidates(db, plainLookups(words, search.origins), search.origins);
  let scored = await scoreStreets(db, search, plain);
  if ((scored[0]?.cost ?? Infinity) >= DOUBTFUL_COST) {
    const misspelt = await findCandidates(db, typoLookups(words), search.origins);
    const isNew = (one: Candidate) => !plain.some(({ streetId }) => streetId === one.streetId);
    const added = await scoreStreets(db, search, misspelt.filter(isNew));
    scored = [...scored, ...added].sort(byCost);
  }

  const limit = (scored[0]?.cost ?? 0) + COST_SPREAD;
  const kept: Scored[] = [];
  for (const one of scored) {
    if (one.cost < limit && !kept.some((better) => repeats(one, better))) kept.push(one);
  }
  return kept.map(({ suggestion }) => suggestion);
}
