import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Point, StoreInput } from '@home-delivery/core';
import zoneAt from '@photostructure/tz-lookup';
import { ROWS_A_STATEMENT, upsertRows } from '../../lib/database/bulk';
import type { Transaction } from '../../lib/database/database';
import { invalid, notFound } from '../../lib/errors';
import { hoursWarning } from '../hours/warnings';
import { isTimeZone } from '../hours/zones';
import type { ChangeCounts } from './change-counts';
import {
  type CatalogWriter,
  isUnchanged,
  lockCatalog,
  nextVersion,
  sentOrStored,
  writeCatalog,
  writeInBatches,
} from './changes';
import { type StoreRow, toStore } from './replies';
import { isSwapped, SWAPPED } from './swapped-position';

export type StoreChange = Partial<StoreInput> & {
  id: string;
  /** Given by an import of OpenStreetMap: the fields that the next such import may change. */
  mapFields?: string[];
};

type PartnerFields = Omit<StoreRow, 'reviewStars' | 'reviewCount' | 'version'>;

function required<Value>(field: string, value: Value | undefined): Value {
  if (value === undefined) throw invalid(field, 'A new store needs this');
  return value;
}

/** A zone that came from the position moves with it. One that the partner chose stays. */
function zoneFor({ lat, lng }: Point, stored: PartnerFields | undefined) {
  const wasChosen = stored && stored.timeZone !== zoneAt(stored.lat, stored.lng);
  return wasChosen ? stored.timeZone : zoneAt(lat, lng);
}

export const mapFieldsOf = (stored?: Pick<StoreRow, 'mapFields'>) =>
  stored?.mapFields ? (JSON.parse(stored.mapFields) as string[]) : undefined;

function merge(sent: StoreChange, stored: PartnerFields | undefined): PartnerFields {
  const lat = required('lat', sent.lat ?? stored?.lat);
  const lng = required('lng', sent.lng ?? stored?.lng);
  const rating = sentOrStored(
    sent.priorRating,
    stored ? { avg: stored.priorRatingAvg, count: stored.priorRatingCount } : null,
  );
  const mapFields =
    sent.mapFields ??
    mapFieldsOf(stored)?.filter((field) => sent[field as keyof StoreInput] === undefined);
  return {
    id: sent.id,
    name: required('name', sent.name ?? stored?.name),
    category: required('category', sent.category ?? stored?.category),
    lat,
    lng,
    hours: required('hours', sent.hours ?? stored?.hours),
    offersTakeaway: required('offersTakeaway', sent.offersTakeaway ?? stored?.offersTakeaway),
    deliveryRadiusKm: required(
      'deliveryRadiusKm',
      sent.deliveryRadiusKm ?? stored?.deliveryRadiusKm,
    ),
    timeZone: sent.timeZone ?? zoneFor({ lat, lng }, stored),
    paused: sent.paused ?? stored?.paused ?? false,
    preorders: sent.preorders ?? stored?.preorders ?? true,
    prepMinutes: sent.prepMinutes ?? stored?.prepMinutes ?? 15,
    slotCapacity: sentOrStored(sent.slotCapacity, stored?.slotCapacity ?? null),
    address: sentOrStored(sent.address, stored?.address ?? null),
    phone: sentOrStored(sent.phone, stored?.phone ?? null),
    tags: sent.tags ? JSON.stringify(sent.tags) : (stored?.tags ?? '[]'),
    imageUrl: sentOrStored(sent.imageUrl, stored?.imageUrl ?? null),
    taxRatePercent: sentOrStored(sent.taxRatePercent, stored?.taxRatePercent ?? null),
    priorRatingAvg: rating?.avg ?? 0,
    priorRatingCount: rating?.count ?? 0,
    mapFields: mapFields ? JSON.stringify(mapFields) : null,
  };
}

export async function writeStores(writer: CatalogWriter, tx: Transaction, changes: StoreChange[]) {
  if (changes.some(({ timeZone }) => timeZone !== undefined && !isTimeZone(timeZone))) {
    throw invalid('timeZone', 'Use an IANA name, such as Europe/Helsinki');
  }
  await lockCatalog(tx);
  const rows = await tx.store.findMany({ where: { id: { in: changes.map(({ id }) => id) } } });
  const stored = new Map(rows.map((row) => [row.id, row]));

  const merged = new Map<string, PartnerFields>();
  for (const sent of changes) {
    merged.set(sent.id, merge(sent, merged.get(sent.id) ?? stored.get(sent.id)));
  }
  const changed = [...merged.values()].filter((row) => {
    const before = stored.get(row.id);
    return !before || !isUnchanged(before, row);
  });

  if (changed.length > 0) {
    const version = await nextVersion(writer, tx);
    const stamped = changed.map((row) => ({
      ...row,
      version,
    }));
    await upsertRows(writer.db.dialect, tx, 'Store', stamped);
  }
  const created = merged.size - stored.size;
  return { created, updated: changed.length - created, unchanged: merged.size - changed.length };
}

/** Creates stores or changes the fields that are given. Unreadable hours mean "closed" here. */
export const upsertStores = (
  writer: CatalogWriter,
  changes: readonly StoreChange[],
): Promise<ChangeCounts> =>
  writeInBatches(writer, changes, (tx, batch) => writeStores(writer, tx, batch));

export async function putStore(writer: CatalogWriter, change: StoreChange) {
  const { hours, id } = change;
  const warning = hours !== undefined && hoursWarning(hours, writer.settings.region);
  if (warning) throw invalid('hours', warning);
  if (isSwapped(change, writer.settings.region.country)) throw invalid('lat', SWAPPED);
  const row = await writeCatalog(writer, async (tx) => {
    await writeStores(writer, tx, [change]);
    return tx.store.findUniqueOrThrow({ where: { id } });
  });
  return { ...toStore(writer, row), taxRatePercent: row.taxRatePercent };
}

/** Deleting the store would delete them too, but in one long statement. */
async function deleteProductsOf(tx: Transaction, storeId: string) {
  const deleteSome = () => tx.$executeRaw`DELETE FROM "Product" WHERE "id" IN
    (SELECT "id" FROM "Product" WHERE "storeId" = ${storeId} LIMIT ${ROWS_A_STATEMENT})`;
  while ((await deleteSome()) === ROWS_A_STATEMENT) await yieldToRequests();
}

export function deleteStore(writer: CatalogWriter, id: string) {
  return writeCatalog(writer, async (tx) => {
    await deleteProductsOf(tx, id);
    const { count } = await tx.store.deleteMany({ where: { id } });
    if (count === 0) throw notFound('store');
    const version = await nextVersion(writer, tx);
    await tx.removedStore.upsert({ where: { id }, create: { id, version }, update: { version } });
  });
}
