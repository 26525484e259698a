import { boxesAround, type Point, postalCodeKey, RADIANS } from '@home-delivery/core';
import { upsertRows } from '../../lib/database/bulk';
import type { Selector } from '../../lib/database/database';
import type { Dependencies } from '../../lib/dependencies';
import type { PostalRow } from './geonames';

/** Strips of latitude are about 1.1 km high. */
const stripOf = (lat: number) => Math.floor(lat * 100);

const COLUMNS = '"country", "postalCode", "city", "lat", "lng", "accuracy"';

/** Adds a batch of places, and moves those that are there. Saving them again is harmless. */
export async function savePostalCodes({ db }: Pick<Dependencies, 'db'>, rows: PostalRow[]) {
  // PostgreSQL refuses a statement that would update one row twice.
  const distinct = new Map(
    rows.map(({ country, postalCode, city, lat, lng, accuracy }) => {
      const key = postalCodeKey(postalCode);
      const row = { country, key, city, postalCode, lat, lng, accuracy, strip: stripOf(lat) };
      return [`${country}\t${key}\t${city}`, row];
    }),
  );
  await db.write((tx) =>
    upsertRows(db.dialect, tx, 'PostalPlace', [...distinct.values()], ['country', 'key', 'city']),
  );
}

const placeholders = (values: unknown[]) => values.map(() => '?').join();

export const importedWithKeys = (db: Selector, country: string, keys: string[]) =>
  db.select<PostalRow>(
    `SELECT ${COLUMNS} FROM "PostalPlace" WHERE "country" = ? AND "key" IN (${placeholders(keys)})`,
    country,
    ...keys,
  );

const NEAREST = 'ORDER BY ("lat" - ?) * ("lat" - ?) + ("lng" - ?) * ("lng" - ?) * ? LIMIT ?';

/** The nearest `count` places in each box around a point. */
export async function importedAround(db: Selector, point: Point, radiusKm: number, count: number) {
  const { lat, lng } = point;
  const eastwardWeight = Math.cos(lat * RADIANS) ** 2;
  const found = boxesAround(point, radiusKm).map(([west, south, east, north]) => {
    const first = stripOf(south);
    const strips = Array.from({ length: stripOf(north) - first + 1 }, (_, step) => first + step);
    // Across the date line, the point's longitude is a whole turn away from the box.
    const from = lng + 360 * Math.round(((west + east) / 2 - lng) / 360);
    const nearest = [lat, lat, from, from, eastwardWeight, count];
    // The inner query reads only the index, so a wide box doesn't fetch thousands of rows.
    return db.select<PostalRow>(
      `SELECT ${COLUMNS} FROM "PostalPlace" WHERE ("strip", "lng", "lat") IN (
         SELECT "strip", "lng", "lat" FROM "PostalPlace"
         WHERE "strip" IN (${placeholders(strips)}) AND "lng" BETWEEN ? AND ? AND "lat" BETWEEN ? AND ?
         ${NEAREST})
       ${NEAREST}`,
      ...[...strips, west, east, south, north, ...nearest, ...nearest],
    );
  });
  return (await Promise.all(found)).flat();
}
