import { sum } from '@home-delivery/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { coverList } from '../src/services/search/cover';
import { refusalOf, serverForFile } from './support/server';
import { newTown } from './support/towns';

const server = serverForFile();
let api;
beforeAll(async () => ({ api } = await server.customer()));

const priced = (prices) =>
  Object.entries(prices).map(([name, priceMinor]) => ({ name, priceMinor }));

async function plan(wanted, stores, mode = 'delivery') {
  const { centre } = await newTown(server, api, ...stores);
  return (await api.planList({ body: { ...centre, wanted, mode } })).plans;
}

const picksOf = ({ stops }) =>
  stops.flatMap(({ store, lines }) => lines.map(({ product }) => `${store.name}: ${product.name}`));

describe('a shopping list', () => {
  test('gets the fewest stores with their fees, then a cheaper plan, and names the rest', async () => {
    const plans = await plan(
      ['milk', 'bread', 'saffron'],
      [
        { name: 'All', products: priced({ Milk: 900, Bread: 900 }) },
        { name: 'Dairy', products: priced({ Milk: 100 }) },
        { name: 'Bakery', km: 2, products: priced({ Bread: 200 }) },
        { name: 'Shut', paused: true, products: priced({ Milk: 1, Bread: 1, Saffron: 1 }) },
      ],
    );
    expect(plans.map(picksOf)).toEqual([
      ['All: Milk', 'All: Bread'],
      ['Dairy: Milk', 'Bakery: Bread'],
    ]);
    expect(plans).toMatchObject([
      { totalMinor: 1800 + 290, missing: ['saffron'] },
      { totalMinor: 300 + 290 + 390, missing: ['saffron'] },
    ]);
  });

  test('for takeaway has no fees, and reaches stores that deliver nowhere near', async () => {
    const stores = [
      { name: 'Delivers', offersTakeaway: false, products: priced({ Milk: 100 }) },
      { name: 'Counter', km: 9, products: priced({ Milk: 150 }) },
    ];
    expect(await plan(['milk'], stores, 'takeaway')).toMatchObject([{ totalMinor: 150 }]);
  });

  test('takes milk for milk, and offers the rest to swap to', async () => {
    const [first, ...others] = await plan(
      ['milk'],
      [
        { products: priced({ 'Milk chocolate': 90, 'Whole milk': 300, 'Skimmed milk': 200 }) },
        { products: priced({ 'Milk chocolate': 1 }) },
      ],
    );
    expect(others).toEqual([]);
    expect(first.stops[0].lines).toMatchObject([
      {
        product: { name: 'Skimmed milk' },
        alternatives: [{ name: 'Whole milk' }, { name: 'Milk chocolate' }],
      },
    ]);
  });

  test("forgives typos in food, but doesn't take a word for the start of another", async () => {
    const products = ['Bananas', 'Hamburger', 'Dark chocolate'];
    const [only] = await plan(['bananna', 'ham', 'choc'], [{ name: 'A', products }]);
    expect(picksOf(only)).toEqual(['A: Bananas', 'A: Dark chocolate']);
  });

  test('never picks a prescription item, or a medicine whose name it corrected', async () => {
    const wanted = ['amoxicillin', 'amoxicilin', 'ibuprofin', 'aspirin'];
    const amoxicillin = { name: 'Amoxicillin', prescriptionRequired: true };
    const [only] = await plan(wanted, [
      { category: 'medicine', products: [amoxicillin, 'Ibuprofen 200 mg', 'Aspirin'] },
      { category: 'grocery', products: ['Ibuprofen'] },
    ]);
    expect(only.missing).toEqual(wanted.slice(0, 3));
  });

  test('that nobody can fill has one plan, without stops', async () => {
    expect(await plan(['milk'], [])).toEqual([
      { stops: [], missing: ['milk'], guesses: [], totalMinor: 0 },
    ]);
  });

  test.each([[Array(31).fill('milk')], [['m'.repeat(201)]]])(
    'is refused when too long',
    async (wanted) => {
      expect(await refusalOf(plan(wanted, []))).toMatchObject({ status: 400 });
    },
  );
});

const outcomeOf = (chosen, itemCount) => {
  const lowest = (_, item) => Math.min(...chosen.map(({ prices }) => prices[item]));
  const amounts = [
    ...Array.from({ length: itemCount }, lowest),
    ...chosen.map((each) => each.feeMinor),
  ];
  return { stops: chosen.length, total: sum(amounts) };
};

function exhaustively(offers, itemCount) {
  const outcomes = offers
    .reduce((subsets, offer) => subsets.flatMap((each) => [each, [...each, offer]]), [[]])
    .map((chosen) => outcomeOf(chosen, itemCount))
    .filter(({ total }) => total < Infinity);
  return {
    fewest: outcomes.toSorted((a, b) => a.stops - b.stops || a.total - b.total)[0],
    cheapest: outcomes.toSorted((a, b) => a.total - b.total || a.stops - b.stops)[0],
  };
}

/** Offers, for those of `itemCount` items that someone sells. */
const anyOffers = (itemCount, minLength, maxLength) => {
  const price = fc.oneof(fc.constant(Infinity), fc.nat(12), fc.constant(Infinity), fc.nat(900));
  const prices = fc.array(price, { minLength: itemCount, maxLength: itemCount });
  return fc
    .array(fc.record({ feeMinor: fc.nat(4).map((steps) => steps * 100), prices }), {
      minLength,
      maxLength,
    })
    .map((offers) => {
      const isSold = (_, item) => offers.some((offer) => offer.prices[item] < Infinity);
      return offers.map((offer) => ({ ...offer, prices: offer.prices.filter(isSold) }));
    });
};

describe('plans', () => {
  test.each([3, 10, 30])('for %i items match an exhaustive search', (wanted) => {
    const property = fc.property(anyOffers(wanted, 1, 8), (offers) => {
      const itemCount = offers[0].prices.length;
      const { fewest, cheapest } = coverList(offers, itemCount);
      expect({
        fewest: outcomeOf(fewest, itemCount),
        cheapest: outcomeOf(cheapest, itemCount),
      }).toEqual(exhaustively(offers, itemCount));
    });
    fc.assert(property, { numRuns: 60 });
  });

  test('for a long list among many stores cover it all, and need every stop', () => {
    const property = fc.property(anyOffers(30, 20, 60), (offers) => {
      const itemCount = offers[0].prices.length;
      const { fewest, cheapest } = coverList(offers, itemCount);
      expect(outcomeOf(fewest, itemCount).total).toBeLessThan(Infinity);
      expect(outcomeOf(cheapest, itemCount).total).toBeLessThan(Infinity);
      for (const dropped of fewest) {
        const others = fewest.filter((offer) => offer !== dropped);
        expect(outcomeOf(others, itemCount).total).toBe(Infinity);
      }
    });
    fc.assert(property, { numRuns: 30 });
  });

  test('over HTTP match an exhaustive search', async () => {
    const names = ['rice', 'soap', 'lager', 'honey', 'coffee'];
    const property = fc.asyncProperty(anyOffers(5, 1, 6), async (offers) => {
      const wanted = names.slice(0, offers[0].prices.length);
      fc.pre(wanted.length > 0);
      const stores = offers.map(({ feeMinor, prices }) => ({
        km: feeMinor / 100,
        products: wanted
          .map((name, item) => ({ name, priceMinor: prices[item] }))
          .filter(({ priceMinor }) => priceMinor < Infinity),
      }));
      const withBaseFee = offers.map((offer) => ({ ...offer, feeMinor: offer.feeMinor + 190 }));
      const { fewest, cheapest } = exhaustively(withBaseFee, wanted.length);

      const plans = await plan(wanted, stores);
      expect(
        plans.map(({ stops, totalMinor }) => ({ stops: stops.length, total: totalMinor })),
      ).toEqual(cheapest.total < fewest.total ? [fewest, cheapest] : [fewest]);
    });
    await fc.assert(property, { numRuns: 20, endOnFailure: true });
  });
});
