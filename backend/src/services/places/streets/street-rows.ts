import type { Box, Point } from '@home-delivery/core';
import { selectRows } from '../../../lib/database/bulk';
import type { Selector } from '../../../lib/database/database';
import { nameKey } from './words';

export interface Door extends Point {
  /** A house's number or its name. Empty for a point on a street that has no known doors. */
  number: string;
  postalCode: string;
  city: string;
  /** The postal code is a neighbour's or the district's, since the data gave none. */
  isCodeGuessed: boolean;
}

export interface Street {
  id: string;
  name: string;
  credit: string;
  doors: Door[];
}

/** Squares of a twentieth of a degree, about 5 km. */
const AREAS_PER_DEGREE = 20;
const AREAS_PER_ROW = 360 * AREAS_PER_DEGREE + 1;

const stepOf = (degrees: number) => Math.floor(degrees * AREAS_PER_DEGREE);

export const areaOf = ({ lat, lng }: Point) => stepOf(lat + 90) * AREAS_PER_ROW + stepOf(lng + 180);

export const streetId = (area: number, name: string) => `${area}:${nameKey(name)}`;

/** What the parts of a street in different areas have in common. */
export const nameKeyOf = ({ id }: Street) => id.slice(id.indexOf(':') + 1);

type PackedDoor = [string, lat: number, lng: number, code: string, city: string, isGuessed: 0 | 1];

export const packDoors = (doors: Door[]) =>
  JSON.stringify(
    doors.map(({ number, lat, lng, postalCode, city, isCodeGuessed }): PackedDoor => {
      return [number, lat, lng, postalCode, city, isCodeGuessed ? 1 : 0];
    }),
  );

export const unpackDoors = (json: string) =>
  (JSON.parse(json) as PackedDoor[]).map(([number, lat, lng, postalCode, city, guessed]): Door => {
    return { number, lat, lng, postalCode, city, isCodeGuessed: guessed === 1 };
  });

type StreetRow = Omit<Street, 'doors'> & { doors: string };

const toStreet = ({ id, name, credit, doors }: StreetRow): Street => ({
  id,
  name,
  credit,
  doors: unpackDoors(doors),
});

export const readStreets = async (db: Selector, ids: string[]) =>
  (await selectRows<StreetRow>(db, { table: 'Street', key: 'id', values: ids })).map(toStreet);

/** The streets that reach into a small box, each with only its doors in that box. */
export async function streetsIn(db: Selector, [west, south, east, north]: Box) {
  const corners = [south, north].flatMap((lat) => [west, east].map((lng) => areaOf({ lat, lng })));
  const rows = await db.select<StreetRow>(
    `SELECT "id", "name", "credit", "doors" FROM "Street" WHERE "area" IN (?, ?, ?, ?)
       AND "south" <= ? AND "north" >= ? AND "west" <= ? AND "east" >= ?`,
    ...[...corners, north, south, east, west],
  );
  const isInside = ({ number, lat, lng }: Door) =>
    number !== '' && lat >= south && lat <= north && lng >= west && lng <= east;
  return rows
    .map(toStreet)
    .map((street) => ({ ...street, doors: street.doors.filter(isInside) }))
    .filter(({ doors }) => doors.length > 0);
}
