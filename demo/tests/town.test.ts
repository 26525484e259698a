import { CATEGORIES, distanceKm } from '@home-delivery/core';
import { icons } from '@iconify-json/fluent-emoji';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { ART_IN_USE } from '../town/directory';
import { storesOf } from '../town/stores';
import { sharedDemo, startTestDemo } from './support/demo';
import { HOME } from './support/shopper';

const storesAt = async (api, place, filters = {}) =>
  (await api.listStores({ query: { ...place, limit: 100, ...filters } })).items;

describe('the demo town', () => {
  const demo = sharedDemo({ manual: true });

  it('appears once around a place, however many ask at the same moment', async () => {
    const api = await demo.signIn('visitor');
    const place = { lat: 60.17, lng: 24.94 };
    const lists = await Promise.all(
      [0, 0.01, 0.02].map((step) => storesAt(api, { ...place, lng: place.lng + step })),
    );
    expect(lists.map((stores) => stores.length)).toEqual([60, 60, 60]);
  });

  it('has open stores of every category, and closed, takeaway-only and unrated ones', async () => {
    const stores = await storesAt(await demo.signIn('visitor'), HOME);
    const delivering = stores.filter((store) => store.isOpen && store.delivers);
    expect(new Set(delivering.map((store) => store.category))).toEqual(new Set(CATEGORIES));
    expect(stores.some((store) => !store.isOpen && store.opensAt)).toBe(true);
    expect(stores.some((store) => !store.delivers && store.offersTakeaway)).toBe(true);
    expect(stores.some((store) => store.ratingCount === 0)).toBe(true);
    expect(stores.filter((store) => !store.isOpen && !store.paused && !store.opensAt)).toEqual([]);
  });

  it.each(['milk', 'bread', 'ibuprofen', 'lager', 'ramen', 'pizza'])(
    'sells %s at differing prices',
    async (q) => {
      const stores = await storesAt(await demo.signIn('visitor'), HOME, { q });
      expect(new Set(stores.map((store) => store.matches[0]?.priceMinor)).size).toBeGreaterThan(2);
    },
  );

  it('has reviews, and prescription and age-restricted items', async () => {
    const api = await demo.signIn('visitor');
    const [pharmacy] = await storesAt(api, HOME, { q: 'amoxicillin' });
    const [drinks] = await storesAt(api, HOME, { q: 'whisky' });
    expect(pharmacy.matches[0].prescriptionRequired).toBe(true);
    expect(drinks.matches[0].ageRestricted).toBe(true);
    const { items } = await api.listReviews({ params: { id: pharmacy.id } });
    expect(items[0]).toMatchObject({ authorName: expect.any(String), text: expect.any(String) });
  });

  it('shows the store system the orders behind those reviews', async () => {
    await storesAt(await demo.signIn('visitor'), HOME);
    const { items } = await demo.storeSystem().listPartnerOrders({ query: { limit: 100 } });
    expect(new Set(items.map((order) => order.status))).toEqual(new Set(['collected']));
  });

  it('gives the next town along its own store names', async () => {
    const api = await demo.signIn('visitor');
    await storesAt(api, { lat: 10, lng: 10 });
    const stores = await storesAt(api, { lat: 10.07, lng: 10 }, { q: 'lantern' });
    expect(stores.map((store) => store.name).sort()).toEqual([
      'Noodle Lantern',
      'Noodle Lantern Millbrook',
    ]);
  });

  it("stays away from a partner's stores", async () => {
    const place = { lat: -33.9, lng: 18.4 };
    const body = { name: 'Real', category: 'food', hours: '24/7', offersTakeaway: true };
    await demo
      .storeSystem()
      .putStore({ params: { id: 'real' }, body: { ...body, ...place, deliveryRadiusKm: 3 } });
    const items = [{ id: 'pie', name: 'Pie', section: 'Pies', priceMinor: 500, currency: 'USD' }];
    await demo.storeSystem().putProducts({ params: { id: 'real' }, body: { items } });
    expect(await storesAt(await demo.signIn('visitor'), place)).toMatchObject([{ id: 'real' }]);
  });

  it('draws named streets, parks, buildings and a river, the same after a restart', async () => {
    const api = await demo.signIn('visitor');
    const read = async () => {
      const { features } = await api.getMap({ query: { bbox: '-122.70,45.51,-122.675,45.53' } });
      return features.sort((a, b) => a.id.localeCompare(b.id));
    };
    const features = await read();
    const found = features.map(({ properties: { kind, name } }) => `${kind} ${name}`);
    expect(found).toEqual(
      expect.arrayContaining([
        'street Alder Street',
        'major Mill Road',
        'park Linden Park',
        'water null',
        'building null',
      ]),
    );
    await demo.restart();
    expect(await read()).toEqual(features);
    expect(await storesAt(api, HOME)).toHaveLength(60);
  });

  it('fits anywhere on Earth, poles and date line included', () => {
    const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
    fc.assert(
      fc.property(degrees(90), degrees(180), (lat, lng) => {
        for (const { store } of storesOf({ lat, lng, number: 1, branch: null }, 'USD')) {
          expect(distanceKm({ lat, lng }, store)).toBeLessThan(4);
          expect(Math.abs(store.lng)).toBeLessThanOrEqual(180);
        }
      }),
      {
        numRuns: 30,
        examples: [
          [90, 180],
          [-90, -180],
          [0, 179.999],
        ],
      },
    );
  });

  it('uses only artwork that exists', () => {
    expect([...ART_IN_USE].filter((art) => !icons.icons[art.split('_')[0]])).toEqual([]);
  });
});

describe('the returning customer', () => {
  const demo = sharedDemo({
    env: { REGION_COUNTRY: 'JP', REGION_CURRENCY: 'JPY', PAY_ON_HANDOVER: 'off' },
  });

  it('arrives with addresses, past orders and searches, in any region', async () => {
    const api = await demo.signIn('returning');
    const labels = (await api.listAddresses()).items.map((address) => address.label);
    expect(labels).toEqual(['Home', 'Work']);
    const { items: orders } = await api.listOrders({ query: { limit: 100 } });
    expect(orders).toHaveLength(17);
    expect(new Set(orders.map((order) => order.status))).toEqual(
      new Set(['delivered', 'collected', 'cancelled']),
    );
    expect((await api.listRecentSearches()).items[0].query).toBe('ibuprofen');
    expect((await api.listNotifications()).unread).toBe(0);
    const { items } = await api.listBuyAgain({ query: HOME });
    expect(items[0].product).toMatchObject({ name: 'Whole milk, 1 L', currency: 'JPY' });
  });

  it('finds something with every history filter', async () => {
    const api = await demo.signIn('returning');
    const filters = [
      { previouslyOrdered: true },
      { minOrders: 3 },
      { orderedWithinDays: 7 },
      { orderedWithinDays: 30 },
      { orderedWithinDays: 90 },
      { minMyRating: 4 },
      { pickedUpBefore: true },
      { newToMe: true },
    ];
    const lists = await Promise.all(filters.map((filter) => storesAt(api, HOME, filter)));
    expect(lists.map((stores) => stores.length)).toEqual([10, 2, 3, 6, 8, 6, 4, 50]);
  });
});

it('has neither stores nor streets when started empty', async () => {
  const demo = await startTestDemo({ empty: true });
  onTestFinished(demo.stop);
  const api = await demo.signIn('returning');
  expect(await storesAt(api, HOME)).toEqual([]);
  expect((await api.getMap({ query: { bbox: '-122.70,45.51,-122.68,45.53' } })).features).toEqual(
    [],
  );
});
