import {
  type AddressQuery,
  type AddressSuggestion,
  type Box,
  boxesAround,
  distanceKm,
  type MapData,
  type Page,
  type Point,
} from '@home-delivery/core';
import { pageOfList } from '../../../lib/cursor';
import type { Dependencies } from '../../../lib/dependencies';
import { invalid } from '../../../lib/errors';
import { addressLayoutOf, streetLine } from '../address-format';
import { placesOfCode, pointIn } from '../geocode';
import { spanOf } from '../grid';
import { readMap } from '../map-features';
import { streetsIn } from './street-rows';
import { suggestAddresses } from './suggest';

type Sources = Pick<Dependencies, 'db' | 'settings'>;

const NEARBY_KM = 0.1;
/** A little more than the app's closest tiles. */
const WIDEST_WITH_NUMBERS = 0.012;

async function doorsNear({ db, settings }: Sources, point: Point): Promise<AddressSuggestion[]> {
  const layout = addressLayoutOf(settings.region.country);
  const streets = await Promise.all(boxesAround(point, NEARBY_KM).map((box) => streetsIn(db, box)));
  return streets
    .flat()
    .flatMap(({ name, doors }) =>
      doors.map(({ number, postalCode, city, lat, lng }) => {
        const line = streetLine(layout, name, number);
        return { line, unit: '', postalCode, city, lat, lng, precision: 'door' as const };
      }),
    )
    .filter((door) => distanceKm(point, door) <= NEARBY_KM)
    .sort((a, b) => distanceKm(point, a) - distanceKm(point, b));
}

async function find(sources: Sources, query: AddressQuery) {
  const { q: text, postalCode } = query;
  const { country } = sources.settings.region;
  const point = pointIn(query);
  if (text === undefined) {
    if (!point) throw invalid('q', 'Give q, or lat and lng');
    return doorsNear(sources, point);
  }
  const [ofCode] = postalCode && !point ? await placesOfCode(sources, postalCode, country) : [];
  const near = point ?? ofCode ?? null;
  return suggestAddresses(sources.db, addressLayoutOf(country), { text, postalCode, near });
}

/** The addresses that `q` may mean, or without it the doors around a position. */
export const findAddresses = async (
  sources: Sources,
  query: AddressQuery,
): Promise<Page<AddressSuggestion>> => pageOfList(await find(sources, query), query);

/** The map of a box, with its house numbers when the box is small. */
export async function readMapWithNumbers(sources: Sources, box: Box): Promise<MapData> {
  const isClose = box[0] <= box[2] && spanOf(box) <= WIDEST_WITH_NUMBERS;
  const [map, streets] = await Promise.all([
    readMap(sources, box),
    isClose ? streetsIn(sources.db, box) : [],
  ]);
  if (streets.length === 0) return map;
  return {
    ...map,
    houseNumbers: streets.flatMap(({ doors }) =>
      doors.map(({ number, lat, lng }) => ({ number, lat, lng })),
    ),
    credits: [...new Set([...map.credits, ...streets.map(({ credit }) => credit)])],
  };
}
