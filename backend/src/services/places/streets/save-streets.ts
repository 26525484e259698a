import { setImmediate as nextTurn } from 'node:timers/promises';
import { distanceKm } from '@home-delivery/core';
import { insertRows, selectTuples, upsertRows } from '../../../lib/database/bulk';
import type { Transaction } from '../../../lib/database/database';
import type { Dependencies } from '../../../lib/dependencies';
import { boundsOfPoints } from '../geometry';
import { numberKey, orderOf } from './house-numbers';
import { indexKeysOf } from './street-index';
import { areaOf, type Door, packDoors, unpackDoors } from './street-rows';
import { localityKey } from './words';

export interface StreetInput {
  id: string;
  name: string;
  /** In other languages, for example. */
  otherNames: string[];
  /** All in the area that the id names. */
  doors: Door[];
}

/** So that a transaction keeps other writers waiting for a few milliseconds only. */
const DOORS_PER_TRANSACTION = 2500;
/** A door with the same number this close is the same door, moved. */
const MOVED_KM = 1;

const IGNORE_KNOWN = 'ON CONFLICT DO NOTHING';

/** The new doors, and the stored ones that they don't replace, in the order of their numbers. */
function merged(doors: Door[], stored: Door[]) {
  const byKey = new Map<string, Door[]>();
  for (const door of stored.length > 0 ? doors : []) {
    const key = numberKey(door.number);
    byKey.set(key, [...(byKey.get(key) ?? []), door]);
  }
  const isReplaced = (old: Door) =>
    byKey.get(numberKey(old.number))?.some((door) => distanceKm(door, old) < MOVED_KM);
  const all = [...doors, ...stored.filter((old) => !isReplaced(old))];
  const numbered = all.filter(({ number }) => number);
  return (numbered.length > 0 ? numbered : all)
    .map((door) => ({ door, order: orderOf(door.number).value || 0 }))
    .sort((a, b) => a.order - b.order || a.door.lat - b.door.lat || a.door.lng - b.door.lng)
    .map(({ door }) => door);
}

async function write(
  { db }: Pick<Dependencies, 'db'>,
  tx: Transaction,
  batch: StreetInput[],
  credit: string,
) {
  await tx.lock('streets');
  const selection = { table: 'Street', columns: '"id", "doors"', key: 'id' };
  const values = batch.map(({ id }) => id);
  const stored = new Map(await selectTuples<[string, string]>(db, { ...selection, values }, tx));

  const [streets, words, localities] = [[], [], []] as [object[], object[], object[]];
  const seen = new Set<string>();
  for (const { id, name, otherNames, doors: given } of batch) {
    const all = merged(given, unpackDoors(stored.get(id) ?? '[]'));
    const middle = all[all.length >> 1];
    if (!middle) continue;
    const { lat, lng } = middle;
    const [area, doors] = [areaOf(middle), packDoors(all)];
    const [west, south, east, north] = boundsOfPoints(all.map((door) => [door.lng, door.lat]));
    if (doors !== stored.get(id))
      streets.push({ id, area, name, doors, credit, west, south, east, north });

    for (const each of new Set([name, ...otherNames])) {
      for (const key of indexKeysOf(each, middle))
        words.push({ key, streetId: id, name: each, lat, lng });
    }
    for (const locality of given.flatMap(({ city, postalCode }) => [city, postalCode])) {
      if (!locality || seen.has(`${area} ${locality}`)) continue;
      seen.add(`${area} ${locality}`);
      localities.push({ key: localityKey(locality), area, lat, lng });
    }
  }
  await upsertRows(db.dialect, tx, 'Street', streets);
  await insertRows(db.dialect, tx, 'StreetWord', words, IGNORE_KNOWN);
  await insertRows(db.dialect, tx, 'Locality', localities, IGNORE_KNOWN);
}

/** Adds doors to their streets, and moves those that are there. Saving them again is harmless. */
export async function saveStreets(
  deps: Pick<Dependencies, 'db'>,
  streets: StreetInput[],
  credit: string,
) {
  let batch: StreetInput[] = [];
  let size = 0;
  for (const [index, street] of streets.entries()) {
    batch.push(street);
    // A street's words take about as long to write as ten doors.
    size += street.doors.length + 10;
    if (size < DOORS_PER_TRANSACTION && index < streets.length - 1) continue;
    const full = batch;
    [batch, size] = [[], 0];
    await deps.db.write((tx) => write(deps, tx, full, credit));
    await nextTurn();
  }
}
