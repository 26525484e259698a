import { id, productInputSchema } from '@home-delivery/core';
import { compile } from 'zod';
import type { Basics } from '../../context';
import { selectTuples } from '../../lib/database/bulk';
import { type ProductChange, upsertProducts } from '../catalog/product-writes';
import { checkCurrency, claimCurrency } from '../database/currency';
import type { Cells } from './cells';
import { readCsv } from './csv-rows';
import type { Importer } from './importer';
import { currencyTest, priceReader } from './prices';

const COLUMNS = {
  required: ['id', 'storeId', 'name', 'section', 'price', 'currency'],
  optional: ['description', 'prescriptionRequired', 'ageRestricted', 'inStock', 'imageUrl'],
} as const;
type Column = (typeof COLUMNS)[keyof typeof COLUMNS][number];

const rowSchema = compile(productInputSchema.extend({ storeId: id }));

export async function productImporter(basics: Basics): Promise<Importer<ProductChange>> {
  await checkCurrency(basics);
  const { db } = basics;
  const { region } = basics.settings;
  const readPrice = priceReader(region);
  const isOurCurrency = currencyTest(region);
  const storeIds = new Set(
    (await db.read.store.findMany({ select: { id: true } })).map((store) => store.id),
  );
  let claimed: Promise<void> | undefined;

  function toProduct(cells: Cells<Column>) {
    if (!isOurCurrency(cells.text('currency') ?? '')) {
      cells.refuse(
        'currency',
        `is not the region's currency. REGION_CURRENCY is ${region.currency}`,
      );
    }
    const fields = {
      id: cells.text('id'),
      storeId: cells.text('storeId'),
      name: cells.text('name'),
      section: cells.text('section'),
      priceMinor: cells.price('price', readPrice),
      currency: region.currency,
      description: cells.text('description'),
      prescriptionRequired: cells.flag('prescriptionRequired'),
      ageRestricted: cells.flag('ageRestricted'),
      inStock: cells.flag('inStock'),
      imageUrl: cells.text('imageUrl'),
    };
    const product = cells.checked(rowSchema, fields, { priceMinor: 'price' });
    if (!storeIds.has(product.storeId))
      cells.refuse('storeId', 'is no store. Import the stores first');
    return product;
  }

  return {
    noun: 'products',
    read: (source) => readCsv(source, COLUMNS, toProduct),
    idOf: (product) => product.id,

    async check(entries, mistakes) {
      const values = entries.map(({ item }) => item.id);
      const selection = { table: 'Product', columns: '"id", "storeId"', key: 'id', values };
      const owners = new Map(await selectTuples<[string, string]>(db, selection));
      for (const { place, item } of entries) {
        const owner = owners.get(item.id) ?? item.storeId;
        if (owner !== item.storeId)
          mistakes.add(`${place}, column id`, `${item.id} is a product of the store ${owner}`);
      }
    },

    async save(products) {
      await (claimed ??= claimCurrency(basics));
      return upsertProducts(basics, products);
    },
  };
}
