import type { Context } from '@home-delivery/backend/context';
import type { Reader, Transaction } from '@home-delivery/backend/lib/database/database';
import { writeProducts } from '@home-delivery/backend/services/catalog/product-writes';
import { writeStores } from '@home-delivery/backend/services/catalog/store-writes';
import { boxesAround, distanceKm, type Point } from '@home-delivery/core';
import { nth } from './random';
import { writeReviews } from './reviews';
import { storesOf, type Town, TOWN_ID_PREFIX, TOWN_REACH_KM } from './stores';

const FACT = 'demo-towns';

/** Stores this close can turn up in one list. */
const NEIGHBOUR_KM = 35;
const BRANCHES = [
  'Millbrook',
  'Eastgate',
  'Hillside',
  'Oakfield',
  'Riverside',
  'Northway',
  'Ashby',
];

async function readTowns(reader: Reader) {
  const fact = await reader.fact.findUnique({ where: { name: FACT } });
  return JSON.parse(fact?.value ?? '[]') as Town[];
}

const within = (km: number, place: Point) => (other: Point) => distanceKm(place, other) <= km;

async function hasRealStores(reader: Reader, place: Point) {
  const OR = boxesAround(place, TOWN_REACH_KM).map(([west, south, east, north]) => ({
    lat: { gte: south, lte: north },
    lng: { gte: west, lte: east },
  }));
  const where = { OR, NOT: { id: { startsWith: TOWN_ID_PREFIX } } };
  return (await reader.store.findFirst({ where, select: { id: true } })) !== null;
}

async function seedTown(context: Context, tx: Transaction, { lat, lng }: Point, towns: Town[]) {
  const neighbours = towns.filter(within(NEIGHBOUR_KM, { lat, lng })).length;
  const branch = neighbours > 0 ? nth(BRANCHES, neighbours - 1) : null;
  const town = { lat, lng, number: towns.length + 1, branch };

  const stocked = storesOf(town, context.settings.region.currency);
  await writeStores(
    context,
    tx,
    stocked.map(({ store }) => store),
  );
  await writeProducts(
    context,
    tx,
    stocked.flatMap(({ products }) => products),
  );
  await writeReviews(tx, stocked, context.clock());

  const fact = { name: FACT, value: JSON.stringify([...towns, town]) };
  await tx.fact.upsert({ where: { name: FACT }, create: fact, update: fact });
  return town;
}

/**
 * Returns the function that gives the town serving a place, seeding one there if need be.
 * Where real stores were imported, there is none.
 */
export function townSeeder(context: Context) {
  const known: Town[] = [];

  return async (place: Point): Promise<Town | null> => {
    const serves = within(TOWN_REACH_KM, place);
    const cached = known.find(serves);
    if (cached) return cached;
    if (await hasRealStores(context.db.read, place)) return null;

    const town = await context.db.write(async (tx) => {
      await tx.lock(FACT);
      const towns = await readTowns(tx);
      return towns.find(serves) ?? seedTown(context, tx, place, towns);
    });
    // Another request may have seeded it a moment ago, and not yet have told the index.
    await context.searchIndex.catchUp();
    known.push(town);
    return town;
  };
}
