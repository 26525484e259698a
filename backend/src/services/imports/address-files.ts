import { pipeline } from 'node:stream';
import { cleanText, type Point } from '@home-delivery/core';
import { CsvError, parse } from 'csv-parse';
import type { FoundAddress } from '../places/streets/gather-streets';
import { numbersIn } from '../places/streets/house-numbers';
import { areaOf } from '../places/streets/street-rows';
import type { OsmFeature } from './geojson';
import { isGarbled, NOT_UTF8 } from './mistakes';
import { middleOf, readOsm } from './osm-features';
import type { Source } from './source';

type Tags = OsmFeature['tags'];

const LONGEST = { street: 150, number: 40, postalCode: 20, city: 180 };
const IS_PLAIN = /^[!-~]+( [!-~]+)*$/;

/** The operator doesn't write this data, so an unusable value counts as a missing one. */
function tidy(value: string | undefined, field: keyof typeof LONGEST) {
  if (!value || value.length > LONGEST[field]) return '';
  if (IS_PLAIN.test(value)) return value;
  return cleanText(value.replace(/[\s\p{Cc}]+/gu, ' ').replace(/\p{Cs}/gu, '')).normalize();
}

const ROADS =
  /^(trunk|primary|secondary|tertiary|residential|unclassified|living_street|pedestrian|service|road)$/;
const OTHER_NAME = /^(addr:street:[a-z]{2,3}|name:[a-z]{2,3}|(alt|official|short)_name)$/;

const isRoad = ({ highway = '', name }: Tags) => name !== undefined && ROADS.test(highway);
const hasAddress = (tags: Tags) => Boolean(tags['addr:housenumber'] ?? tags['addr:housename']);

/** A road's names in other languages, and the halves of a name such as "Rue Haute - Hoogstraat". */
function otherNamesOf(street: string, tags: Tags) {
  const tagged = Object.entries(tags)
    .filter(([tag]) => OTHER_NAME.test(tag) && (tag.startsWith('addr') || isRoad(tags)))
    .flatMap(([, names = '']) => names.split(';'));
  const names = [...tagged, ...street.split(/ [-/] /)].map((name) => tidy(name, 'street'));
  return names.filter((name) => name && name !== street);
}

/** A road's doors can lie this far beside it, and so in the next area. */
const ROADSIDE_DEGREES = 0.002;

/** A point on a road for each area that it runs through, so that it is found without any doors. */
function pointsOnRoad({ geometry, tags }: OsmFeature): FoundAddress[] {
  const street = tidy(tags.name, 'street');
  const isLine = geometry?.type === 'LineString';
  const isLines = geometry?.type === 'MultiLineString' || geometry?.type === 'Polygon';
  const line = isLine ? geometry.coordinates : isLines ? geometry.coordinates.flat() : [];
  const points = line.map(([lng, lat]): Point => ({ lat, lng }));
  const otherNames = otherNamesOf(street, tags);
  const road = { street, otherNames, number: '', postalCode: '', city: '' };
  const beside = (otherNames.length > 0 ? points : []).flatMap(({ lat, lng }) =>
    [-ROADSIDE_DEGREES, ROADSIDE_DEGREES].flatMap((north) =>
      [-ROADSIDE_DEGREES, ROADSIDE_DEGREES].map((east) => ({ lat: lat + north, lng: lng + east })),
    ),
  );
  return [...new Set([...points, ...beside].map(areaOf))].flatMap((area) => {
    const inArea = points.filter((point) => areaOf(point) === area);
    const middle = inArea[inArea.length >> 1];
    const point = middle ?? beside.find((each) => areaOf(each) === area);
    return street && point ? { ...road, ...point, isOnlyName: !middle } : [];
  });
}

/** The feature's addresses, or why it is left out. */
function addressesOf({ geometry, tags }: OsmFeature): FoundAddress[] | string {
  const field = tidy(tags['addr:housenumber'], 'number');
  // Some write a building's name first, as in "Station Hall, High Street".
  const written = tags['addr:street'] ?? tags['addr:place'];
  const street = tidy(written?.split(/,(?= ?\p{L}{4})/u).at(-1), 'street');
  if (!street) return 'no street';
  // A building that the extract's border cuts comes as lines.
  const position = middleOf(
    geometry?.type === 'MultiLineString' && geometry.coordinates.length > 0
      ? { ...geometry, type: 'Polygon' }
      : geometry,
  );
  if (!position) return 'a line, where an address is a point or a building';
  const numbers = field ? numbersIn(field) : [tidy(tags['addr:housename'], 'number')];
  if (!numbers[0]) return 'no house number';
  const rest = {
    street,
    otherNames: otherNamesOf(street, tags),
    postalCode: tidy(tags['addr:postcode'], 'postalCode'),
    city: tidy(tags['addr:city'], 'city'),
    ...position,
  };
  return numbers.map((number) => ({ number, ...rest }));
}

export async function* readOsmAddresses(source: Source): AsyncGenerator<FoundAddress[]> {
  for await (const { item } of readOsm(source, (tags) => hasAddress(tags) || isRoad(tags))) {
    if (isRoad(item.tags)) yield pointsOnRoad(item);
    if (!hasAddress(item.tags)) continue;
    const addresses = addressesOf(item);
    if (typeof addresses === 'string') source.note(`skipped: ${addresses}`);
    else yield addresses;
  }
}

const COLUMNS = ['LON', 'LAT', 'NUMBER', 'STREET', 'POSTCODE', 'CITY'];
const REQUIRED_COLUMNS = COLUMNS.slice(0, 4);
const ROWS_AT_ONCE = 1000;

/** Many registers write in capitals. Compass points such as NE keep theirs. */
const withSmallLetters = (text: string) =>
  /\p{Ll}/u.test(text)
    ? text
    : text.replace(/[\p{L}\d']+/gu, (word) =>
        /^[NS][EW]$/.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
      );

function addressInRow([lon, latitude, number, street, code, city]: (string | undefined)[]) {
  const [lat, lng] = [latitude, lon].map((cell) => (cell?.trim() ? Number(cell) : NaN)) as [
    number,
    number,
  ];
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180) || (lat === 0 && lng === 0))
    return 'no position';
  const address = {
    street: withSmallLetters(tidy(street, 'street')),
    number: tidy(number, 'number'),
    postalCode: tidy(code, 'postalCode'),
    city: withSmallLetters(tidy(city, 'city')),
    lat,
    lng,
  };
  if (!address.street) return 'no street';
  return /[1-9]/.test(address.number) ? address : 'no house number';
}

/** Programs write these files, so none of the allowances for spreadsheets apply. */
export async function* readOpenAddresses(source: Source): AsyncGenerator<FoundAddress[]> {
  const options = {
    bom: true,
    relax_quotes: true,
    skip_empty_lines: true,
    max_record_size: 100_000,
  };
  const records: AsyncIterable<string[]> = pipeline(
    source.bytes(),
    parse(options),
    () => undefined,
  );
  let columns: number[] | undefined;
  let addresses: FoundAddress[] = [];
  let row = 0;
  try {
    for await (const record of records) {
      row += 1;
      if (!columns) {
        const header = record.map((heading) => heading.trim().toUpperCase());
        if (!REQUIRED_COLUMNS.every((name) => header.includes(name))) {
          source.mistakes.stop(
            `this is not .osm.pbf, GeoJSON, or CSV with the columns ${REQUIRED_COLUMNS.join(', ')}.`,
          );
        }
        columns = COLUMNS.map((name) => header.indexOf(name));
        continue;
      }
      const address = addressInRow(columns.map((index) => record[index]));
      if (typeof address === 'string') source.note(`skipped: ${address}`);
      else if (isGarbled(address.street + address.city))
        source.mistakes.add(`row ${row}`, NOT_UTF8);
      else if (addresses.push(address) === ROWS_AT_ONCE) {
        yield addresses;
        addresses = [];
      }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    source.mistakes.stop(
      `line ${Number(error.lines)} is cut off or has the wrong number of cells.`,
    );
  }
  yield addresses;
}
