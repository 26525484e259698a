import { CATEGORIES, distanceKm, SORTS } from '@home-delivery/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { DAY } from '../src/lib/time';
import { addProducts } from './support/catalog';
import { addPastOrders } from './support/past-orders';
import { refusalOf, serverForFile } from './support/server';
import { newTown, stock } from './support/towns';

const server = serverForFile();
let api;
beforeAll(async () => ({ api } = await server.customer()));

describe('the listing', () => {
  test('shows the fee and time of delivery, or of pickup for a store out of range', async () => {
    const town = await newTown(
      server,
      api,
      { km: 1.9 },
      { km: 6 },
      { km: 7, offersTakeaway: false },
      { km: 16 },
      { km: 2, paused: true },
    );
    expect((await town.search()).items).toMatchObject([
      { delivers: true, deliveryFeeMinor: 380, etaMinutes: 33, history: null },
      { delivers: false, deliveryFeeMinor: null, etaMinutes: 15 },
      { isOpen: false, etaMinutes: null },
    ]);
    expect((await town.search({ takeaway: true })).items[0].etaMinutes).toBe(15);
    expect(await api.getCoverage({ query: town.centre })).toEqual({
      delivery: { food: 0, medicine: 0, grocery: 2, alcohol: 0 },
      takeaway: { food: 0, medicine: 0, grocery: 3, alcohol: 0 },
    });
  });

  test('leaves out a store with no products, whose page still opens', async () => {
    const town = await newTown(server, api, { name: 'Bare Cupboard', products: [] });
    const [{ id }] = town.stores;
    const totals = async () => [
      (await town.search()).total,
      (await town.search({ q: 'bare cupboard' })).total,
      (await api.countStores({ query: town.centre })).total,
      (await api.getCoverage({ query: town.centre })).delivery.grocery,
    ];
    expect(await totals()).toEqual([0, 0, 0, 0]);
    expect((await api.getStore({ params: { id } })).name).toBe('Bare Cupboard');
    expect((await api.listProducts({ params: { id }, query: {} })).items).toEqual([]);

    const [product] = await addProducts(server, id, ['Oats']);
    expect(await totals()).toEqual([1, 1, 1, 1]);
    await server.storeSystem.deleteProduct({ params: product });
    expect(await totals()).toEqual([0, 0, 0, 0]);
  });

  test('has a store whose radius is exactly the distance', async () => {
    const town = await newTown(server, api, { km: 33.3, offersTakeaway: false });
    const [{ id, ...store }] = town.stores;
    await stock(server, [{ id, deliveryRadiusKm: distanceKm(store, town.centre) }]);
    expect((await town.search()).total).toBe(1);
  });

  test('neither skips nor repeats when a store closes, or one is added, between pages', async () => {
    server.setTime('2027-01-06T11:59Z');
    const stores = [...'ABCD'].map((name, km) => ({
      name,
      km,
      hours: km ? '24/7' : '08:00-12:00',
    }));
    const town = await newTown(server, api, ...stores);
    const { nextCursor: cursor } = await town.search({ limit: 2 });
    server.passMinutes(2);
    await stock(server, [{ ...town.stores[0], id: 'newcomer', name: 'E', hours: '24/7' }]);
    expect(await town.names({ cursor })).toEqual(['C', 'D']);
    server.setTime();
  });

  test('refuses a cursor that it did not give', async () => {
    const town = await newTown(server, api);
    expect(await refusalOf(town.search({ cursor: 'nonsense' }))).toMatchObject({ status: 400 });
  });
});

const NOW = Date.UTC(2027, 0, 6, 12);
const WORDS = ['milk', 'bread', 'lager', 'aspirin', 'noodles'];
const maybe = (arbitrary) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, arbitrary);

const anyStore = fc.record({
  category: fc.constantFrom(...CATEGORIES),
  north: fc.integer({ min: -150, max: 150 }),
  east: fc.integer({ min: -150, max: 150 }),
  hours: fc.constantFrom('24/7', '08:00-20:00', '13:00-20:00'),
  offersTakeaway: fc.boolean(),
  deliveryRadiusKm: fc.constantFrom(0, 5, 12, 25),
  priorRating: fc.record({ avg: fc.constantFrom(2, 3, 3.94, 3.96, 4.45, 5), count: fc.nat(4) }),
  products: fc.array(
    fc.record({
      name: fc.constantFrom(...WORDS),
      inStock: fc.boolean(),
      diets: fc.subarray(['halal', 'kosher']),
    }),
  ),
  orders: fc.array(
    fc.record({
      status: fc.constantFrom('delivered', 'collected', 'cancelled'),
      daysAgo: fc.nat(120),
      stars: fc.option(fc.integer({ min: 1, max: 5 }), { nil: undefined }),
    }),
    { maxLength: 4 },
  ),
});

const anyFilters = fc.record({
  category: maybe(fc.constantFrom(...CATEGORIES)),
  minRating: maybe(fc.constantFrom(0, 3, 4, 4.5)),
  maxKm: maybe(fc.constantFrom(8, 14, 30)),
  orderedWithinDays: maybe(fc.constantFrom(7, 30, 90)),
  minOrders: maybe(fc.constantFrom(1, 3)),
  diet: maybe(fc.constant('halal')),
  minMyRating: maybe(fc.constant(4)),
  ...Object.fromEntries(
    ['openNow', 'takeaway', 'delivers', 'previouslyOrdered', 'pickedUpBefore', 'newToMe'].map(
      (name) => [name, maybe(fc.boolean())],
    ),
  ),
});

/** The rules of listing, written out again without the code that they check. */
function isListed(store, centre, filters) {
  const km = distanceKm(centre, store);
  const orders = store.orders.filter(({ status }) => status !== 'cancelled');
  const stars = orders.filter((order) => order.stars).at(-1)?.stars ?? 0;
  const byHistory = {
    previouslyOrdered: orders.length > 0,
    orderedWithinDays: orders.some(({ at }) => NOW - at <= filters.orderedWithinDays * DAY),
    minOrders: orders.length >= filters.minOrders,
    minMyRating: stars >= filters.minMyRating,
    pickedUpBefore: orders.some(({ status }) => status === 'collected'),
  };
  const onSale = store.products.filter(({ inStock }) => inStock);
  const { avg, count } = store.priorRating;
  const checks = {
    ...byHistory,
    newToMe: orders.length === 0,
    category: store.category === filters.category,
    minRating: count > 0 && avg + 0.0501 >= filters.minRating,
    maxKm: km <= filters.maxKm,
    openNow: store.hours !== '13:00-20:00',
    takeaway: store.offersTakeaway,
    delivers: km <= store.deliveryRadiusKm,
    q: onSale.some(({ name }) => name.startsWith(filters.q)),
    diet: onSale.some(
      ({ name, diets }) => name.startsWith(filters.q ?? '') && diets.includes(filters.diet),
    ),
  };
  const active = Object.keys(filters).filter((name) => (filters[name] ?? false) !== false);
  const isLifted = active.some((name) => name === 'maxKm' || name in byHistory);
  const inRange = checks.delivers || (store.offersTakeaway && (isLifted || km <= 15));
  return store.products.length > 0 && inRange && active.every((name) => checks[name]);
}

/** Two worlds in three lie across the date line. */
let worlds = 0;
async function build(given) {
  worlds += 1;
  const centre = { lat: (worlds * 0.8) % 80, lng: [179.99, -179.98, 7][worlds % 3] };
  const stores = given.map(({ north, east, orders, ...store }, at) => ({
    ...store,
    id: `world-${worlds}-${at}`,
    name: 'Shop',
    timeZone: 'UTC',
    lat: centre.lat + north / 1000,
    lng: ((centre.lng + east / 1000 + 540) % 360) - 180,
    orders: orders
      .map((order, tie) => ({
        ...order,
        stars: order.status === 'cancelled' ? undefined : order.stars,
        at: new Date(NOW - order.daysAgo * DAY - tie),
      }))
      .sort((a, b) => a.at - b.at),
  }));
  await stock(server, stores);
  const customer = await server.customer();
  const orders = stores.flatMap((store) => store.orders.map((order) => ({ ...order, store })));
  await addPastOrders(server.context, customer.id, orders);
  return { centre, stores, api: customer.api };
}

async function allPages(api, query) {
  const page = await api.listStores({ query });
  const later = page.nextCursor ? await allPages(api, { ...query, cursor: page.nextCursor }) : null;
  return { ...page, ids: [...page.items.map(({ id }) => id), ...(later?.ids ?? [])] };
}

test('results, counts and the filter to loosen agree with a brute-force filter', async () => {
  server.setTime(new Date(NOW));
  const anySearch = fc.tuple(
    anyFilters,
    fc.constantFrom(undefined, 'nood', ...WORDS),
    fc.constantFrom(...SORTS),
  );
  const property = fc.asyncProperty(
    fc.array(anyStore, { minLength: 5, maxLength: 25, size: 'max' }),
    fc.array(anySearch, { minLength: 8, maxLength: 8 }),
    async (given, searches) => {
      const { centre, stores, api } = await build(given);
      for (const [filters, q, sort] of searches) {
        const expected = (change = {}) =>
          stores.filter((store) => isListed(store, centre, { ...filters, q, ...change }));
        const query = { ...centre, ...filters, q };

        const { ids, total, loosen } = await allPages(api, { ...query, sort, limit: 6 });
        expect(ids.sort()).toEqual(
          expected()
            .map(({ id }) => id)
            .sort(),
        );
        expect(total).toBe(ids.length);

        const without = (name) => expected({ [name]: undefined }).length;
        const most = total > 0 ? 0 : Math.max(...Object.keys(filters).map(without));
        expect([loosen?.total ?? 0, loosen ? without(loosen.filter) : 0]).toEqual([most, most]);

        const { choices } = await api.countStores({ query });
        for (const [choice, count] of Object.entries(choices)) {
          const [name, text] = choice.split('=');
          const value = ['category', 'diet'].includes(name) ? text : JSON.parse(text);
          expect(count, choice).toBe(expected({ [name]: value }).length);
        }
      }
    },
  );
  await fc.assert(property, { numRuns: 15, endOnFailure: true });
});
