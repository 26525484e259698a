import type { ProductChange } from '@home-delivery/backend/services/catalog/product-writes';
import type { StoreChange } from '@home-delivery/backend/services/catalog/store-writes';
import type { Point } from '@home-delivery/core';
import { artworkUrl } from './artwork';
import { DIRECTORY, type Listing } from './directory';
import { foodLabelsOf } from './food-labels';
import { plotNear } from './map/plan';
import { BLOCK_KM, streetGridAt } from './map/street-grid';
import { optionsFor } from './options';
import { between, randomFor } from './random';
import { slug } from './slug';

export interface Town extends Point {
  number: number;
  /** A branch name, to tell its stores from those of the same name in a nearby town. */
  branch: string | null;
}

/** Most stores deliver to anywhere within this distance of their town's centre. */
export const TOWN_REACH_KM = 6;
const DELIVERY_RADIUS_KM = 8;

/** Turning by this much from each store to the next spreads them evenly (the golden angle). */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Only stores this far down the directory run out of things, so that the first ones never do. */
const FULLY_STOCKED = 8;

export const TOWN_ID_PREFIX = 'demo.';

export const storeIdOf = (town: Town, name: string) =>
  `${TOWN_ID_PREFIX}${town.number}.${slug(name)}`;
export const productIdOf = (storeId: string, name: string) => `${storeId}.${slug(name)}`;

/** A place beside a street, about `km` from the town's centre. */
export function plotIn(town: Point, km: number, angle: number) {
  const grid = streetGridAt(town);
  const { x, y } = grid.gridPointOf(town);
  const blocks = km / BLOCK_KM;
  const plot = plotNear({ x: x + blocks * Math.sin(angle), y: y + blocks * Math.cos(angle) });
  return { ...grid.pointOf(plot), address: `${plot.number} ${plot.street}` };
}

function toStore(town: Town, listing: Listing, index: number) {
  const { name, type, km, stars, art = type.art } = listing;
  return {
    id: storeIdOf(town, name),
    name: town.branch ? `${name} ${town.branch}` : name,
    category: type.category,
    ...plotIn(town, km, index * GOLDEN_ANGLE),
    // These numbers are set aside for fiction.
    phone: `+1202555${String(100 + index).padStart(4, '0')}`,
    hours: listing.hours ?? '24/7',
    paused: listing.paused,
    offersTakeaway: listing.offersTakeaway ?? true,
    deliveryRadiusKm: listing.deliveryRadiusKm ?? DELIVERY_RADIUS_KM,
    prepMinutes: type.prepMinutes,
    slotCapacity: listing.slotCapacity,
    tags: type.tags,
    imageUrl: artworkUrl(art),
    priorRating: stars === null ? null : { avg: stars, count: between(60, 480, name) },
  } satisfies StoreChange;
}

/** A price ends in 9, as a shopkeeper's would. */
const markedUp = (priceMinor: number, percent?: number) =>
  percent ? Math.round((priceMinor * (100 + percent)) / 1000) * 10 - 1 : priceMinor;

/** What shopkeepers add so that search finds an item by words that are not in its name. */
const KEYWORDS: Partial<Record<string, string[]>> = {
  'Instant cold pack': ['sprain', 'sports injury'],
  'Salted popcorn': ['movie night'],
  'Dark chocolate': ['movie night'],
};

/** The same number of minor units in any currency, as with the default fees. */
function productsOf(storeId: string, listing: Listing, index: number, currency: string) {
  return Object.entries(listing.type.menu).flatMap(([section, items]) =>
    items.map(
      ([name, description, priceMinor, art, rule]) =>
        ({
          id: productIdOf(storeId, name),
          storeId,
          name,
          section,
          description,
          priceMinor: markedUp(priceMinor, listing.markup),
          currency,
          prescriptionRequired: rule === 'prescription',
          ageRestricted: rule && rule === 'adults',
          inStock: index < FULLY_STOCKED || randomFor(listing.name, name) > 0.05,
          imageUrl: artworkUrl(art),
          options: listing.type.category === 'food' ? optionsFor(name) : undefined,
          keywords: KEYWORDS[name],
          ...foodLabelsOf(name),
        }) satisfies ProductChange,
    ),
  );
}

export const storesOf = (town: Town, currency: string) =>
  DIRECTORY.map((listing, index) => {
    const store = toStore(town, listing, index);
    return { store, products: productsOf(store.id, listing, index, currency) };
  });
export type StockedStore = ReturnType<typeof storesOf>[number];
