import { distanceKm, type Point, RADIANS, roundDegrees } from '@home-delivery/core';
import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../../../lib/dependencies';
import { placesNear, placesOfCode } from '../geocode';
import { numberKey } from './house-numbers';
import type { StreetInput } from './save-streets';
import { type Door, streetId } from './street-rows';

/** An address as a file gives it. With an empty number, it is only a point on its street. */
export interface FoundAddress extends Point {
  street: string;
  otherNames?: string[];
  /** It gives its names to a street that is in the area, and makes none of its own. */
  isOnlyName?: boolean;
  number: string;
  postalCode: string;
  city: string;
}

/** Points of one address that lie further apart than this are different doors. */
const SAME_DOOR_KM = 0.3;
const NEIGHBOUR_DEGREES = [0.0005, 0.0025];
/** Fewer uses than this in an area, beside a commoner city, and a city is taken for a mistake. */
const MIN_CITY_USES = 3;
const MAX_COMPARED = 50;
const FURTHEST_POSTAL_PLACE_KM = 15;

function groupBy<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

function commonest(values: string[]) {
  const groups = [...groupBy(values.filter(Boolean), String)];
  return groups.sort(([, a], [, b]) => b.length - a.length)[0]?.[0] ?? '';
}

/** Shops and flats repeat their building's address. The point in their midst stands for them. */
function onePerDoor(points: FoundAddress[]): FoundAddress[] {
  if (points.length < 2) return points;
  const sample = points.slice(0, MAX_COMPARED);
  const spreads = sample.map((one) =>
    sample.reduce((total, other) => total + Math.min(distanceKm(one, other), 0.05), 0),
  );
  const middle = sample[spreads.indexOf(Math.min(...spreads))];
  if (!middle) return [];
  const isSame = (point: Point) => distanceKm(point, middle) <= SAME_DOOR_KM;
  const same = points.filter(isSame);
  const postalCode = commonest(same.map((point) => point.postalCode));
  const city = commonest(same.map((point) => point.city));
  const rest = middle.number ? points.filter((point) => !isSame(point)) : [];
  return [{ ...middle, postalCode, city }, ...onePerDoor(rest.slice(0, MAX_COMPARED))];
}

/** Returns the function that finds the nearest of these addresses, best on the same street. */
function neighbourFinder(addresses: FoundAddress[]) {
  const eastward = Math.cos((addresses[0]?.lat ?? 0) * RADIANS);
  const index = new KDBush(addresses.length);
  for (const { lat, lng } of addresses) index.add(lng * eastward, lat);
  index.finish();
  return ({ lat, lng, street }: FoundAddress) => {
    const remoteness = (other: FoundAddress) =>
      Math.hypot(other.lat - lat, (other.lng - lng) * eastward) * (other.street === street ? 1 : 3);
    for (const radius of addresses.length > 0 ? NEIGHBOUR_DEGREES : []) {
      const found = index.within(lng * eastward, lat, radius).flatMap((at) => addresses[at] ?? []);
      if (found.length > 0) return found.reduce((a, b) => (remoteness(a) <= remoteness(b) ? a : b));
    }
    return undefined;
  };
}

/** Returns the function that makes streets of one area's addresses, with no code or city missing. */
export function streetGatherer(deps: Pick<Dependencies, 'db' | 'settings'>) {
  const { country } = deps.settings.region;
  const cities = new LRUCache<string, string>({
    max: 10_000,
    fetchMethod: async (code) => (await placesOfCode(deps, code, country))[0]?.city ?? '',
  });
  // By squares of about 500 m.
  const places = new LRUCache<string, Pick<Door, 'postalCode' | 'city'>, Point>({
    max: 10_000,
    async fetchMethod(_square, _stale, { context: point }) {
      const [place] = await placesNear(deps, point);
      const isNear = place && distanceKm(place, point) <= FURTHEST_POSTAL_PLACE_KM;
      return isNear && place.country === country ? place : { postalCode: '', city: '' };
    },
  });
  const placeAt = (point: Point) =>
    places.forceFetch([point.lat, point.lng].map((each) => Math.round(each * 200)).join(), {
      context: point,
    });

  return async (area: number, found: FoundAddress[]): Promise<StreetInput[]> => {
    const byCity = groupBy(found, ({ city }) => city);
    const usualCity = commonest(found.map(({ city }) => city));
    const isTrusted = (city: string) =>
      city !== '' && (city === usualCity || (byCity.get(city)?.length ?? 0) >= MIN_CITY_USES);
    const lacksAny = found.some(({ postalCode, city }) => !postalCode || !city);
    const withCode = neighbourFinder(lacksAny ? found.filter((one) => one.postalCode) : []);
    const withCity = neighbourFinder(lacksAny ? found.filter((one) => isTrusted(one.city)) : []);

    async function completed(address: FoundAddress) {
      const code = address.postalCode || withCode(address)?.postalCode;
      const postalCode = code ?? (await placeAt(address)).postalCode;
      const city =
        (address.city || withCity(address)?.city) ??
        ((code && (await cities.fetch(code))) || usualCity || (await placeAt(address)).city);
      return { postalCode, city };
    }

    const names = new Set(found.map(({ street }) => street));
    const ids = new Map([...names].map((name) => [name, streetId(area, name)]));
    const streets: StreetInput[] = [];
    for (const [id, points] of groupBy(found, ({ street }) => ids.get(street) ?? '')) {
      const numbered = points.filter(({ number }) => number);
      const placed = numbered.length > 0 ? numbered : points.filter((point) => !point.isOnlyName);
      const byNumber = groupBy(placed, (one) => numberKey(one.number));
      const doors: Door[] = [];
      for (const address of [...byNumber.values()].flatMap(onePerDoor)) {
        const { postalCode, city } =
          address.postalCode && address.city ? address : await completed(address);
        const [lat, lng] = [roundDegrees(address.lat), roundDegrees(address.lng)];
        const isCodeGuessed = !address.postalCode;
        doors.push({ number: address.number, lat, lng, postalCode, city, isCodeGuessed });
      }
      const name = commonest(points.map(({ street }) => street));
      const otherNames = [
        ...new Set(points.flatMap((point) => [point.street, ...(point.otherNames ?? [])])),
      ];
      if (doors.length > 0) streets.push({ id, name, otherNames, doors });
    }
    return streets;
  };
}
