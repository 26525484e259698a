import {
  type Category,
  isProductPhotoUrl,
  type ProductInput,
  type Region,
} from '@home-delivery/core';
import {
  insertRows,
  inSlices,
  selectTuples,
  type SqlBoolean,
  upsertRows,
} from '../../lib/database/bulk';
import { takeNumbers } from '../../lib/database/counter';
import type { Transaction } from '../../lib/database/database';
import { conflict, invalid, notFound } from '../../lib/errors';
import { groupBy } from '../../lib/group-by';
import { type ChangeCounts, NO_CHANGES } from './change-counts';
import {
  type CatalogWriter,
  isUnchanged,
  lockCatalog,
  nextVersion,
  sentOrStored,
  writeCatalog,
  writeInBatches,
} from './changes';
import { signOfAlcohol } from './drink-sections';
import type { ProductRow } from './replies';
import { assertSkusAreFree, withIds } from './skus';

type ProductItem = Partial<ProductInput> & { id: string };
export type ProductChange = ProductItem & { storeId: string };

type Row = Omit<ProductRow, 'position' | 'version'> & { position: number };

const COLUMNS = `"id", "storeId", "name", "section", "description", "priceMinor",
  "prescriptionRequired", "ageRestricted", "inStock", "imageUrl", "position", "prescriptionSaid",
  "keywords", "diets", "allergens", "options", "sku", "barcode", "taxRatePercent"`;

type Tuple = [
  id: string,
  storeId: string,
  name: string,
  section: string,
  description: string | null,
  priceMinor: number,
  prescriptionRequired: SqlBoolean,
  ageRestricted: SqlBoolean | null,
  inStock: SqlBoolean,
  imageUrl: string | null,
  position: number,
  prescriptionSaid: SqlBoolean,
  keywords: string,
  diets: string,
  allergens: string | null,
  options: string,
  sku: string | null,
  barcode: string | null,
  taxRatePercent: number | null,
];

const toRow = (tuple: Tuple): Row => ({
  id: tuple[0],
  storeId: tuple[1],
  name: tuple[2],
  section: tuple[3],
  description: tuple[4],
  priceMinor: tuple[5],
  prescriptionRequired: Boolean(tuple[6]),
  ageRestricted: tuple[7] === null ? null : Boolean(tuple[7]),
  inStock: Boolean(tuple[8]),
  imageUrl: tuple[9],
  position: tuple[10],
  prescriptionSaid: Boolean(tuple[11]),
  keywords: tuple[12],
  diets: tuple[13],
  allergens: tuple[14],
  options: tuple[15],
  sku: tuple[16],
  barcode: tuple[17],
  taxRatePercent: tuple[18],
});

async function readRows({ db }: CatalogWriter, changes: ProductChange[], tx?: Transaction) {
  const rows = new Map<string, Row>();
  for await (const values of inSlices(changes.map(({ id }) => id))) {
    const selection = { table: 'Product', columns: COLUMNS, key: 'id', values };
    for (const tuple of await selectTuples<Tuple>(db, selection, tx))
      rows.set(tuple[0], toRow(tuple));
  }
  return rows;
}

async function categoriesOf({ db }: CatalogWriter, tx: Transaction, changes: ProductChange[]) {
  const values = [...new Set(changes.map(({ storeId }) => storeId))];
  const selection = { table: 'Store', columns: '"id", "category"', key: 'id', values };
  return new Map(await selectTuples<[string, Category]>(db, selection, tx));
}

export const MUST_SAY_PRESCRIPTION =
  'A new product of a medicine store must say whether it needs a prescription';

/** No default is safe: false sells medicine without a prescription, and true hides plasters. */
export const mustSayPrescription = (sent: ProductItem, isNew: boolean, category?: Category) =>
  isNew && category === 'medicine' && sent.prescriptionRequired === undefined;

/** Why a product whose age rule has never been set is to be restricted, if it is. */
export const restrictedBy = (sent: ProductItem, saidBefore: SqlBoolean | null, country: string) =>
  (sent.ageRestricted ?? saidBefore) === null ? signOfAlcohol(sent, country) : undefined;

const listText = (list: string[] | null | undefined) => list && JSON.stringify([...new Set(list)]);

function merge(sent: ProductChange, stored: Row | undefined, index: number, region: Region): Row {
  const { currency, country } = region;
  const saidRestricted = stored?.ageRestricted ?? null;
  const required = <Value>(field: string, value: Value | undefined) => {
    if (value === undefined) throw invalid(`items/${index}/${field}`, 'A new product needs this');
    return value;
  };
  if (stored && stored.storeId !== sent.storeId) {
    const detail = `The product id ${sent.id} belongs to another store.`;
    throw conflict('product_id_taken', detail, { productId: sent.id });
  }
  if (required('currency', sent.currency ?? (stored && currency)).toUpperCase() !== currency) {
    throw invalid(`items/${index}/currency`, `Prices must be in ${currency}`);
  }
  return {
    id: sent.id,
    storeId: sent.storeId,
    name: required('name', sent.name ?? stored?.name),
    section: required('section', sent.section ?? stored?.section),
    description: sentOrStored(sent.description, stored?.description ?? null),
    priceMinor: required('priceMinor', sent.priceMinor ?? stored?.priceMinor),
    prescriptionRequired: sent.prescriptionRequired ?? stored?.prescriptionRequired ?? false,
    prescriptionSaid: sent.prescriptionRequired !== undefined || Boolean(stored?.prescriptionSaid),
    ageRestricted:
      restrictedBy(sent, saidRestricted, country) !== undefined ||
      (sent.ageRestricted ?? saidRestricted),
    inStock: sent.inStock ?? stored?.inStock ?? true,
    imageUrl: sentOrStored(sent.imageUrl, stored?.imageUrl ?? null),
    keywords: listText(sent.keywords) ?? stored?.keywords ?? '[]',
    diets: listText(sent.diets) ?? stored?.diets ?? '[]',
    allergens: sentOrStored(listText(sent.allergens), stored?.allergens ?? null),
    options: sent.options ? JSON.stringify(sent.options) : (stored?.options ?? '[]'),
    sku: sentOrStored(sent.sku, stored?.sku ?? null),
    barcode: sentOrStored(sent.barcode, stored?.barcode ?? null),
    taxRatePercent: sentOrStored(sent.taxRatePercent, stored?.taxRatePercent ?? null),
    position: stored?.position ?? 0,
  };
}

/** What `writeProducts` would do to each product: add it, or change these fields. */
export async function previewProducts(writer: CatalogWriter, changes: ProductChange[]) {
  const stored = await readRows(writer, changes);
  return changes.map((sent, index) => {
    const before = stored.get(sent.id);
    return { before, after: merge(sent, before, index, writer.settings.region) };
  });
}

async function deleteReplacedPhotos(tx: Transaction, rows: Row[], stored: Map<string, Row>) {
  for (const { id, imageUrl } of rows) {
    const before = stored.get(id)?.imageUrl;
    if (before && before !== imageUrl && isProductPhotoUrl(before))
      await tx.productPhoto.deleteMany({ where: { productId: id } });
  }
}

async function placeLast(tx: Transaction, rows: Row[]) {
  if (rows.length === 0) return;
  const first = (await takeNumbers(tx, 'product-position', rows.length)) - rows.length + 1;
  rows.forEach((row, index) => (row.position = first + index));
}

async function stampProducts(writer: CatalogWriter, tx: Transaction, storeIds: string[]) {
  const version = await nextVersion(writer, tx);
  const { count } = await tx.store.updateMany({
    where: { id: { in: storeIds } },
    data: { version },
  });
  if (count < storeIds.length) throw notFound('store');
  return version;
}

/** `productCount` is given when all changes are to one store, which has that many products or more. */
export async function writeProducts(
  writer: CatalogWriter,
  tx: Transaction,
  changes: ProductChange[],
  productCount?: number,
): Promise<ChangeCounts> {
  await lockCatalog(tx);
  const stored = await readRows(writer, changes, tx);
  const categories = await categoriesOf(writer, tx, changes);
  const merged = new Map<string, Row>();
  changes.forEach((sent, index) => {
    const before = merged.get(sent.id) ?? stored.get(sent.id);
    merged.set(sent.id, merge(sent, before, index, writer.settings.region));
    if (mustSayPrescription(sent, !before, categories.get(sent.storeId)))
      throw invalid(`items/${index}/prescriptionRequired`, MUST_SAY_PRESCRIPTION);
  });

  // A section's products are numbered together, so it keeps its place when its first one goes.
  const rows = [
    ...groupBy(merged.values(), (row) => `${row.storeId} ${row.section}`).values(),
  ].flat();
  const isWholeMenu = stored.size === productCount && changes.every((sent) => sent.section);
  const isReordered =
    isWholeMenu && rows.some((row, index) => row.position <= (rows[index - 1]?.position ?? 0));
  const created = rows.filter((row) => !stored.has(row.id));
  await placeLast(tx, isReordered ? rows : created);

  const updated = rows.filter((row) => {
    const before = stored.get(row.id);
    return before && !isUnchanged(before, row);
  });
  const changed = [...created, ...updated];
  if (changed.length > 0) {
    await assertSkusAreFree(
      tx,
      changed.filter(({ id, sku }) => sku !== null && sku !== stored.get(id)?.sku),
    );
    await deleteReplacedPhotos(tx, updated, stored);
    const version = await stampProducts(writer, tx, [
      ...new Set(changed.map((row) => row.storeId)),
    ]);
    const stamp = (row: Row) => Object.assign(row, { version });
    await insertRows(writer.db.dialect, tx, 'Product', created.map(stamp));
    await upsertRows(writer.db.dialect, tx, 'Product', updated.map(stamp));
  }
  return {
    created: created.length,
    updated: updated.length,
    unchanged: rows.length - changed.length,
  };
}

/** Creates products or changes the fields that are given. Quickest when grouped by store. */
export const upsertProducts = (writer: CatalogWriter, changes: readonly ProductChange[]) =>
  writeInBatches(writer, changes, (tx, batch) => writeProducts(writer, tx, batch));

/** All or nothing. New products go last, but a call that lists the whole menu sets its order. */
export function putProducts(
  writer: CatalogWriter,
  storeId: string,
  items: Partial<ProductInput>[],
) {
  return writeCatalog(writer, async (tx) => {
    if ((await tx.store.count({ where: { id: storeId } })) === 0) throw notFound('store');
    const changes = await withIds(tx, storeId, items);
    // Without this order, Prisma sorts all of the store's products by id to take a few.
    const productCount = await tx.product.count({
      where: { storeId },
      orderBy: { storeId: 'asc' },
      take: items.length + 1,
    });
    await writeProducts(writer, tx, changes, productCount);
    const ids = items.every(({ id }) => id) ? undefined : changes.map(({ id }) => id);
    return { count: items.length, ids };
  });
}

/** Deletes products of one store. The caller holds the catalogue's lock. */
export async function removeProducts(
  writer: CatalogWriter,
  tx: Transaction,
  storeId: string,
  ids: string[],
) {
  await tx.product.deleteMany({ where: { storeId, id: { in: ids } } });
  const version = await stampProducts(writer, tx, [storeId]);
  const removed = ids.map((id) => ({ storeId, id, version }));
  await upsertRows(writer.db.dialect, tx, 'RemovedProduct', removed, ['storeId', 'id']);
}

/** The same for any number of them, in short transactions. */
export async function removeListedProducts(writer: CatalogWriter, storeId: string, ids: string[]) {
  await writeInBatches(writer, ids, async (tx, batch) => {
    await removeProducts(writer, tx, storeId, batch);
    return NO_CHANGES;
  });
}

export function deleteProduct(writer: CatalogWriter, id: string) {
  return writeCatalog(writer, async (tx) => {
    const product = await tx.product.findUnique({ where: { id }, select: { storeId: true } });
    if (!product) throw notFound('product');
    await removeProducts(writer, tx, product.storeId, [id]);
  });
}
