import type { Category, Product, Store } from '@home-delivery/core';
import type { Basics } from '../../context';
import type { Product as ProductRow, Store as StoreRow } from '../../generated/sqlite/client';
import { type Opening, openingOf } from './hours';

export type { ProductRow, StoreRow };

/** What a store's reply says whatever the time. */
export type StoreFacts = Omit<Store, keyof Opening>;

function ratingOf({ priorRatingAvg, priorRatingCount, reviewStars, reviewCount }: StoreRow) {
  const ratingCount = priorRatingCount + reviewCount;
  if (reviewCount === 0) return { ratingAvg: ratingCount > 0 ? priorRatingAvg : 0, ratingCount };
  return {
    ratingAvg: (priorRatingAvg * priorRatingCount + reviewStars) / ratingCount,
    ratingCount,
  };
}

export function factsOf(row: StoreRow): StoreFacts {
  const { ratingAvg, ratingCount } = ratingOf(row);
  return {
    id: row.id,
    name: row.name,
    category: row.category,
    lat: row.lat,
    lng: row.lng,
    hours: row.hours,
    timeZone: row.timeZone,
    paused: row.paused,
    offersTakeaway: row.offersTakeaway,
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

export const toStore = ({ settings, clock }: Basics, row: StoreRow): Store => ({
  ...factsOf(row),
  ...openingOf(row, settings.region.country, clock()),
});

/** Where the partner has not said, everything in an alcohol store is restricted. */
export const isAgeRestricted = (said: boolean | null, category: Category) =>
  said ?? category === 'alcohol';

export const toProduct = (
  { settings }: Pick<Basics, 'settings'>,
  row: Omit<ProductRow, 'position'>,
  store: { category: Category },
): Product => ({
  id: row.id,
  storeId: row.storeId,
  name: row.name,
  section: row.section,
  description: row.description,
  priceMinor: row.priceMinor,
  currency: settings.region.currency,
  prescriptionRequired: row.prescriptionRequired,
  ageRestricted: isAgeRestricted(row.ageRestricted, store.category),
  inStock: row.inStock,
  imageUrl: row.imageUrl,
});
