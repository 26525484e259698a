import { termsOf } from '@home-delivery/core';
import { expect, test } from 'vitest';
import { centreOf, generateCatalogue, loadCatalogue, SIZES } from '../../bench/catalogue';
import { readTable } from '../../bench/names';
import { hasRealData } from './support/real-data';
import { serverForFile } from './support/server';

const server = serverForFile();

const stemsOf = (text) => termsOf(text).map(({ stem }) => stem);

test.skipIf(!hasRealData)(
  '95% of real misspellings find their word in the first five of 2,000 stores',
  async () => {
    const catalogue = generateCatalogue(SIZES.town, 1);
    await loadCatalogue(server.context, catalogue);
    const { api } = await server.customer();

    // Every store here offers takeaway within reach. Prescription medicines are never a correction.
    const products = catalogue.stores
      .filter((store) => store.offersTakeaway)
      .flatMap(catalogue.productsOf);
    const names = new Set(
      products.filter((each) => !each.prescriptionRequired).map(({ name }) => name),
    );
    const onSale = new Set([...names].flatMap(stemsOf));
    const pairs = readTable('misspellings/pairs.tsv').filter(({ word }) =>
      onSale.has(stemsOf(word)[0]),
    );

    const { vocabulary } = server.context.searchIndex.index;
    const missed: string[] = [];
    for (const { misspelling: q, word } of pairs) {
      const { items, correctedQuery } = await api.listStores({
        query: { ...centreOf(0), q, limit: 5 },
      });
      const found = items.flatMap(({ matches }) => matches.flatMap(({ name }) => stemsOf(name)));
      // A kind such as "restaurant" or "alcohol" is answered by its members, which lack the word.
      const kind = vocabulary.named(word);
      const hasMembers = kind && items.length > 0 && vocabulary.named(correctedQuery ?? q) === kind;
      if (!hasMembers && !found.includes(stemsOf(word)[0]))
        missed.push(`${q} as ${correctedQuery}`);
    }
    expect(pairs.length).toBeGreaterThan(100);
    expect(missed.length / pairs.length, missed.join(', ')).toBeLessThanOrEqual(0.05);
  },
);
