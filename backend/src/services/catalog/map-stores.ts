import type { StoreInput } from '@home-delivery/core';
import { type CatalogWriter, writeInBatches } from './changes';
import type { StoreRow } from './replies';
import { mapFieldsOf, type StoreChange, writeStores } from './store-writes';

const MAP_FIELDS = [
  'name',
  'category',
  'lat',
  'lng',
  'hours',
  'offersTakeaway',
  'deliveryRadiusKm',
  'address',
  'phone',
  'tags',
] as const satisfies (keyof StoreInput)[];
type MapField = (typeof MAP_FIELDS)[number];

const agrees = (place: StoreChange, stored: StoreRow, field: MapField) =>
  stored[field] === (field === 'tags' ? JSON.stringify(place.tags) : (place[field] ?? null));

/** With no record of who set what, a value that differs from the map's may be the partner's. */
const fieldsLeftToMap = (place: StoreChange, stored: StoreRow) =>
  mapFieldsOf(stored) ??
  MAP_FIELDS.filter((field) => agrees(place, stored, field) || stored[field] === '');

/** Writes what OpenStreetMap says of stores, except fields that a partner or a CSV file has set. */
export const upsertMapStores = (
  writer: CatalogWriter,
  places: StoreChange[],
  note: (reason: string, storeId: string) => void,
) =>
  writeInBatches(writer, places, async (tx, batch) => {
    const where = { id: { in: batch.map(({ id }) => id) } };
    const rows = new Map((await tx.store.findMany({ where })).map((row) => [row.id, row]));
    const removed = new Set((await tx.removedStore.findMany({ where })).map(({ id }) => id));

    const changes = batch.flatMap((place): StoreChange | [] => {
      const { id } = place;
      const stored = rows.get(id);
      if (!stored && !removed.has(id)) return { ...place, mapFields: [...MAP_FIELDS] };
      if (!stored) {
        note('skipped: removed by its partner', id);
        return [];
      }
      const mapFields = fieldsLeftToMap(place, stored);
      const open = MAP_FIELDS.filter((field) => mapFields.includes(field));
      const kept = MAP_FIELDS.filter(
        (field) => !open.includes(field) && !agrees(place, stored, field),
      );
      if (kept.length > 0)
        note("kept: the partner's word over the map's", `${id}: ${kept.join(', ')}`);
      const values = open.map((field) => [field, place[field] ?? null] as const);
      // Hours that the map has lost, or that can't be read, must not close a store.
      const given = values.filter(([, value]) => value !== '');
      return { ...Object.fromEntries(given), id, mapFields };
    });
    return writeStores(writer, tx, changes);
  });
