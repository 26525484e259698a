import {
  distanceKm,
  type GeocodeQuery,
  type Page,
  type Point,
  postalCodeKey,
  postalCodeKeys,
  type PostalPlace,
} from '@home-delivery/core';
import { pageOfList } from '../../lib/cursor';
import type { Dependencies } from '../../lib/dependencies';
import { invalid } from '../../lib/errors';
import { BUILT_IN_COUNTRY, builtInCodes } from './built-in-codes';
import type { PostalRow } from './geonames';
import { importedAround, importedWithKeys } from './postal-codes';

type Sources = Pick<Dependencies, 'db' | 'settings'>;

/** The search widens until it finds a place, so it reads few rows even in a dense city. */
const SEARCH_RADII_KM = [0.25, 1, 3, 8, 20, 50];
const MAX_NEARBY_PLACES = 5;

const nearestTo = (point: Point) => (a: PostalRow, b: PostalRow) =>
  distanceKm(point, a) - distanceKm(point, b) || a.postalCode.localeCompare(b.postalCode);

const surestFirst = (a: PostalRow, b: PostalRow) =>
  b.accuracy - a.accuracy || a.city.localeCompare(b.city);

export async function placesOfCode({ db }: Sources, code: string, country: string) {
  const keys = postalCodeKeys(code, country);
  if (keys.length === 0) return [];
  let rows = await importedWithKeys(db, country, keys);
  if (rows.length === 0 && country === BUILT_IN_COUNTRY) {
    rows = (await builtInCodes()).withKeys(keys);
  }
  const byKey = keys.map((key) => rows.filter((row) => postalCodeKey(row.postalCode) === key));
  return byKey.find((places) => places.length > 0) ?? [];
}

export async function placesNear({ db }: Sources, point: Point) {
  const builtIn = await builtInCodes();
  for (const radiusKm of SEARCH_RADII_KM) {
    const imported = await importedAround(db, point, radiusKm, MAX_NEARBY_PLACES);
    const isImported = ({ country, postalCode }: PostalRow) =>
      imported.some((row) => row.country === country && row.postalCode === postalCode);
    const rows = [...imported, ...builtIn.around(point, radiusKm).filter((row) => !isImported(row))]
      // A corner of the box is further away than a place just outside its side.
      .filter((row) => distanceKm(point, row) <= radiusKm);
    if (rows.length > 0) return rows.sort(nearestTo(point)).slice(0, MAX_NEARBY_PLACES);
  }
  return [];
}

/** The position in a query, which has both of its parts or neither. */
export function pointIn({ lat, lng }: Partial<Point>) {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat === lng) return null;
  throw invalid(lat === undefined ? 'lat' : 'lng', 'Give both lat and lng');
}

async function findPlaces(sources: Sources, { postalCode, country, ...query }: GeocodeQuery) {
  const point = pointIn(query);
  if (postalCode) {
    const places = await placesOfCode(
      sources,
      postalCode,
      country ?? sources.settings.region.country,
    );
    return places.sort(point ? nearestTo(point) : surestFirst);
  }
  if (!point) throw invalid('postalCode', 'Give a postalCode, or lat and lng');
  return placesNear(sources, point);
}

/** The places of a postal code, or those nearest to a position. Given both, the code's nearest. */
export async function geocode(sources: Sources, query: GeocodeQuery): Promise<Page<PostalPlace>> {
  const places = await findPlaces(sources, query);
  return pageOfList(
    places.map(({ accuracy, ...place }) => place),
    query,
  );
}
