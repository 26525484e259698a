import { currencyTest, id, moneyReader, productInputSchema } from '@home-delivery/core';
import { compile } from 'zod';
import { selectTuples, type SqlBoolean } from '../../lib/database/bulk';
import type { Dependencies } from '../../lib/dependencies';
import {
  isRestrictedBySection,
  MUST_SAY_PRESCRIPTION,
  mustSayPrescription,
  type ProductChange,
  upsertProducts,
} from '../catalog/product-writes';
import { checkCurrency, claimCurrency } from '../database/currency';
import type { Cells } from './cells';
import { type ColumnChoice, ColumnMap } from './columns';
import { readCsv } from './csv-rows';
import type { Importer } from './importer';
import { quoted } from './mistakes';
import { PRODUCT_COLUMNS, type ProductColumn, readRules, readTerms } from './product-columns';

const rowSchema = compile(productInputSchema.extend({ storeId: id }));

export async function productImporter(
  deps: Dependencies,
  choices?: ColumnChoice[],
): Promise<Importer<ProductChange>> {
  await checkCurrency(deps);
  const { db } = deps;
  const { region } = deps.settings;
  const locale = new Intl.Locale(`und-${region.country}`).maximize().baseName;
  const readPrice = moneyReader(region, locale);
  const isOurCurrency = currencyTest(region, locale);
  const stores = await db.read.store.findMany({ select: { id: true, category: true } });
  const categories = new Map(stores.map(({ id, category }) => [id, category]));
  let claimed: Promise<void> | undefined;

  function toProduct(cells: Cells<ProductColumn>) {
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
      ...readRules(cells, region.minimumAge),
      imageUrl: cells.text('imageUrl'),
      keywords: cells.list('keywords'),
      diets: readTerms(cells, 'diets'),
      allergens: readTerms(cells, 'allergens'),
    };
    const product = cells.checked(rowSchema, fields, { priceMinor: 'price' });
    if (!categories.has(product.storeId))
      cells.refuse('storeId', 'is no store. Import the stores first');
    return product;
  }

  return {
    noun: 'products',
    read: (source) => readCsv(source, new ColumnMap(PRODUCT_COLUMNS, choices), toProduct),
    idOf: (product) => product.id,

    async check(entries, source) {
      const values = entries.map(({ item }) => item.id);
      const columns = '"id", "storeId", "ageRestricted"';
      const selection = { table: 'Product', columns, key: 'id', values };
      const tuples = await selectTuples<[string, string, SqlBoolean | null]>(db, selection);
      const stored = new Map(tuples.map((tuple) => [tuple[0], tuple]));
      for (const { place, item } of entries) {
        const [, owner, saidRestricted] = stored.get(item.id) ?? [];
        const category = categories.get(item.storeId);
        if (owner && owner !== item.storeId)
          source.mistakes.add(
            `${place}, column id`,
            `${item.id} is a product of the store ${owner}`,
          );
        if (mustSayPrescription(item, !owner, category))
          source.mistakes.add(
            `${place}, column prescriptionRequired`,
            `${MUST_SAY_PRESCRIPTION}. Write yes or no in this column`,
          );
        if (category !== 'alcohol' && isRestrictedBySection(item, saidRestricted)) {
          const reason = `age-restricted by the section ${quoted(item.section ?? '')}`;
          source.note(reason, `${item.id} ${quoted(item.name ?? '')}`);
        }
      }
    },

    async save(products) {
      await (claimed ??= claimCurrency(deps));
      return upsertProducts(deps, products);
    },
  };
}
