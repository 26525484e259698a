import { type AddressSuggestion, distanceKm, type Point } from '@home-delivery/core';
import { middleOf, readOsm } from '../../src/services/imports/osm-features';
import { Source } from '../../src/services/imports/source';
import { realData } from './real-data';

/* Samples a town's addresses as OpenStreetMap has them, and types them as people do. */

export const TOWNS = {
  Helsinki: { country: 'FI', file: realData('helsinki', 'town.osm.pbf') },
  Queens: { country: 'US', file: realData('number-first-addresses', 'queens-village.osm.pbf') },
  Seattle: { country: 'US', file: realData('number-first-addresses', 'seattle-roosevelt.osm.pbf') },
  Vancouver: {
    country: 'CA',
    file: realData('number-first-addresses', 'vancouver-addresses.osm.pbf'),
  },
  Leeds: { country: 'GB', file: realData('number-first-addresses', 'leeds.osm.pbf') },
};
type Town = (typeof TOWNS)[keyof typeof TOWNS];

interface Sample {
  street: string;
  number: string;
  postalCode: string;
  city: string;
  swedish?: string;
  /** Every point that has this street and number. */
  points: Point[];
}

/** Leaves out fields that hold a floor or a suite too, which nobody would type as their number. */
const TYPED_NUMBER = /^\d+(-\d+)?( ?[a-z]| 1\/2)?$/i;

export async function readSamples({ file }: Town) {
  const samples = new Map<string, Sample>();
  const swedish = new Map<string | undefined, string | undefined>();
  for await (const { item } of readOsm(await Source.open(file, () => undefined), () => true)) {
    const { 'addr:street': street, 'addr:housenumber': number = '', ...tags } = item.tags;
    if (tags.highway && tags['name:sv']) swedish.set(tags.name, tags['name:sv']);
    const point = middleOf(item.geometry);
    if (!street || /,|\d$/.test(street) || !point || !TYPED_NUMBER.test(number)) continue;
    const key = `${street}|${number}`.toLowerCase().replaceAll(' ', '');
    const [postalCode, city] = [tags['addr:postcode'] ?? '', tags['addr:city'] ?? ''];
    const points = [...(samples.get(key)?.points ?? []), point];
    samples.set(key, { street, number, postalCode, city, points });
  }
  return [...samples.values()].map((one): Sample => ({ ...one, swedish: swedish.get(one.street) }));
}

const SHORT: Record<string, string> = {
  ...{ Street: 'St', Avenue: 'Ave', Road: 'Rd', Boulevard: 'Blvd', Drive: 'Dr', Place: 'Pl' },
  ...{ Lane: 'Ln', Court: 'Ct', Parkway: 'Pkwy', Terrace: 'Ter', Turnpike: 'Tpke' },
  ...{ North: 'N', South: 'S', East: 'E', West: 'W', Northeast: 'NE', Southwest: 'SW' },
};
const abbreviated = (street: string) =>
  street.replace(/\w+/g, (word) => SHORT[word] ?? word).replace(/(?<=\w)katu$/, 'k.');

type Random = () => number;

/** One slip in a word of three letters or more: a letter dropped, doubled, swapped or changed. */
function withTypo(street: string, random: Random) {
  const spots = [...street.matchAll(/(?<!\d)\p{L}{3,}/gu)].flatMap(({ 0: word, index }) =>
    Array.from(word.slice(1), (_, at) => index + at),
  );
  const at = spots[Math.floor(random() * spots.length)] ?? 0;
  const [one, next] = [street.charAt(at), street.charAt(at + 1)];
  const wrong = 'abcdefghijklmnopqrstuvwxyz'.charAt(random() * 26);
  const slip = [next, one + one + next, next + one, wrong + next][Math.floor(random() * 4)];
  return street.slice(0, at) + (slip ?? '') + street.slice(at + 2);
}

/** Each way gives the text, or nothing where it doesn't apply to the address. */
function waysOfTyping({ country }: Town, sample: Sample, random: Random) {
  const { street, number, postalCode, city, swedish } = sample;
  const isFinnish = country === 'FI';
  const line = (name: string) => (isFinnish ? `${name} ${number}` : `${number} ${name}`);
  const ifChanged = (name = street) => (name === street ? undefined : line(name));
  const town = isFinnish ? `${postalCode} ${city}, Finland` : `${city} ${postalCode}, ${country}`;
  const stair = /\d$/.test(number) ? 'A 5' : '5';
  return {
    'as written': line(street),
    'number on the other side': isFinnish ? `${number} ${street}` : `${street} ${number}`,
    abbreviated: ifChanged(abbreviated(street)),
    'small letters, no "th"': line(abbreviated(street).replace(/(?<=\d)\D\D/, '')).toLowerCase(),
    'accents left out': ifChanged(street.normalize('NFD').replace(/\p{M}/gu, '')),
    'accents spelled out': ifChanged(street.replaceAll('ä', 'ae').replaceAll('ö', 'oe')),
    'a typo': line(withTypo(street, random)),
    'other language': ifChanged(swedish),
    'pasted whole': `${line(street)}, ${town}`,
    'with a flat': `${line(street)} ${isFinnish ? stair : 'Apt 3B'}`,
    'all at once': `${line(abbreviated(street))} ${isFinnish ? stair : '#12'} ${town}`,
  };
}

export interface Score {
  tried: number;
  found: number;
  /** The first suggestion was a door, and another one. */
  wrong: number;
  misses: string[];
}

type Find = (query: Point & { q: string }) => Promise<{ items: AddressSuggestion[] }>;

/** For each way of typing, how often the first suggestion is a door within 30 m of the address. */
export async function scoreTown(town: Town, size: number, random: Random, find: Find) {
  const all = await readSamples(town);
  const latitudes = all.flatMap(({ points }) => points).sort((a, b) => a.lat - b.lat);
  const near = latitudes[latitudes.length >> 1] ?? { lat: 0, lng: 0 };
  const shuffled = all
    .map((sample) => ({ sample, order: random() }))
    .sort((a, b) => a.order - b.order);

  const scores = new Map<string, Score>();
  for (const { sample } of shuffled.slice(0, size)) {
    for (const [way, q] of Object.entries(waysOfTyping(town, sample, random))) {
      if (!q) continue;
      const score = scores.get(way) ?? { tried: 0, found: 0, wrong: 0, misses: [] };
      scores.set(way, score);
      const [first] = (await find({ q, ...near })).items;
      const isDoor = first?.precision === 'door';
      const isFound = isDoor && sample.points.some((point) => distanceKm(point, first) <= 0.03);
      score.tried += 1;
      if (isFound) score.found += 1;
      else
        score.misses.push(
          `${q} gave ${first ? `the ${first.precision} ${first.line}` : 'nothing'}`,
        );
      if (isDoor && !isFound) score.wrong += 1;
    }
  }
  return scores;
}
