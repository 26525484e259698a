import type { Allergen, Category, Diet, Product, ProductOption, Store } from '@home-delivery/core';
import { LRUCache } from 'lru-cache';
import type { Product as ProductRow, Store as StoreRow } from '../../generated/sqlite/client';
import type { SqlBoolean } from '../../lib/database/bulk';
import type { Dependencies } from '../../lib/dependencies';
import { type Opening, openingOf } from '../hours/timetable';

export type { ProductRow, StoreRow };

/** The fields of a store's reply that don't depend on the time. */
export type StoreFacts = Omit<Store, keyof Opening>;

function ratingOf({ priorRatingAvg, priorRatingCount, reviewStars, reviewCount }: AnyStoreRow) {
  const ratingCount = priorRatingCount + reviewCount;
  if (reviewCount === 0) return { ratingAvg: ratingCount > 0 ? priorRatingAvg : 0, ratingCount };
  return {
    ratingAvg: (priorRatingAvg * priorRatingCount + reviewStars) / ratingCount,
    ratingCount,
  };
}

const commonTexts = new LRUCache<string, string>({ max: 10_000, memoMethod: (text) => text });

/** Many stores have the same hours or zone, so the index holds each such text once. */
const sharedCopy = <Text extends string>(text: Text) => commonTexts.memo(text) as Text;

/** A row from Prisma, or straight from a driver. */
export type AnyStoreRow = Omit<StoreRow, 'paused' | 'offersTakeaway' | 'preorders' | 'version'> &
  Record<'paused' | 'offersTakeaway' | 'preorders', SqlBoolean> &
  Record<'version', bigint | number | string>;

export function factsOf(row: AnyStoreRow): StoreFacts {
  const { ratingAvg, ratingCount } = ratingOf(row);
  return {
    id: row.id,
    name: row.name,
    category: sharedCopy(row.category),
    lat: row.lat,
    lng: row.lng,
    hours: sharedCopy(row.hours),
    timeZone: sharedCopy(row.timeZone),
    paused: Boolean(row.paused),
    offersTakeaway: Boolean(row.offersTakeaway),
    preorders: Boolean(row.preorders),
    deliveryRadiusKm: row.deliveryRadiusKm,
    prepMinutes: row.prepMinutes,
    ratingAvg,
    ratingCount,
    address: row.address,
    phone: row.phone,
    tags: JSON.parse(row.tags) as string[],
    imageUrl: row.imageUrl,
  };
}

export const toStore = ({ settings, clock }: Dependencies, row: StoreRow): Store => ({
  ...factsOf(row),
  ...openingOf(row, settings.region, clock()),
});

/** Where the partner has not said, everything in an alcohol store is restricted. */
export const isAgeRestricted = (said: boolean | null, category: Category) =>
  said ?? category === 'alcohol';

export const optionsOf = (row: Pick<ProductRow, 'options'>) =>
  JSON.parse(row.options) as ProductOption[];

type DetailsRow = Pick<
  ProductRow,
  'sku' | 'description' | 'imageUrl' | 'keywords' | 'diets' | 'allergens' | 'options'
>;

/** The fields of a product's reply that the search index leaves in the database. */
export const detailsOf = (row: DetailsRow) => ({
  sku: row.sku,
  description: row.description,
  imageUrl: row.imageUrl,
  keywords: JSON.parse(row.keywords) as string[],
  diets: JSON.parse(row.diets) as Diet[],
  allergens: JSON.parse(row.allergens ?? 'null') as Allergen[] | null,
  options: optionsOf(row),
});

export const toProduct = (
  { settings }: Pick<Dependencies, 'settings'>,
  row: Omit<ProductRow, 'position' | 'version'>,
  store: { category: Category },
): Product => ({
  id: row.id,
  storeId: row.storeId,
  name: row.name,
  section: row.section,
  priceMinor: row.priceMinor,
  currency: settings.region.currency,
  prescriptionRequired: row.prescriptionRequired,
  ageRestricted: isAgeRestricted(row.ageRestricted, store.category),
  inStock: row.inStock,
  ...detailsOf(row),
});
