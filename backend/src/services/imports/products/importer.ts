import type { Dependencies } from '../../../lib/dependencies';
import { OperatorError } from '../../../lib/errors';
import { upsertProducts } from '../../catalog/product-writes';
import { checkCurrency, claimCurrency } from '../../database/currency';
import type { Cells } from '../cells';
import { ColumnMap } from '../columns';
import type { Importer } from '../importer';
import { CellError } from '../mistakes';
import type { Source } from '../source';
import { readSpreadsheet } from '../spreadsheet';
import { checkAgainstStored } from './checks';
import { PRODUCT_COLUMNS, type ProductColumn } from './columns';
import { priceRules, type ProductDraft, readOwnRow } from './fields';
import { PhotoFolder, type ProductItem } from './photo-folder';
import { noteChanges } from './preview';
import type { ShopFileOptions } from './shop-file';
import { codeOf, StoreProducts } from './store-products';

export interface ProductImportOptions extends ShopFileOptions {
  /** The file is this store's own. Without it, the file is in our format and names its stores. */
  store?: string;
}

const hasOnlyId = (draft: ProductDraft): draft is ProductItem => !!draft.id && !codeOf(draft);

export async function productImporter(
  deps: Dependencies,
  options: ProductImportOptions = {},
): Promise<Importer<ProductItem>> {
  await checkCurrency(deps);
  if (options.replace && !options.store)
    throw new OperatorError('--replace works on one store. Name it with --store ID.');
  const rules = priceRules(deps.settings.region);
  const stores = await deps.db.read.store.findMany({ select: { id: true, category: true } });
  const categories = new Map(stores.map(({ id, category }) => [id, category]));
  // Loaded on demand, with its HTML parser.
  const shop = options.store
    ? await (await import('./shop-file')).shopFile(deps, options.store, options)
    : undefined;
  const photos = options.images ? await PhotoFolder.open(deps, options.images) : undefined;
  const productsByStore = new Map<string, StoreProducts>();
  let claimed: Promise<void> | undefined;

  function toOwnDraft(cells: Cells<ProductColumn>) {
    const draft = readOwnRow(cells, rules);
    if (!categories.has(draft.storeId))
      cells.refuse('storeId', 'is no store. Import the stores first');
    return draft;
  }

  function readDrafts(source: Source) {
    const map = new ColumnMap(PRODUCT_COLUMNS, options.column);
    return shop?.read(source) ?? readSpreadsheet(source, map, toOwnDraft, options.sheet);
  }

  async function productsOf(storeId: string) {
    const products =
      shop?.products ?? productsByStore.get(storeId) ?? (await StoreProducts.load(deps, storeId));
    productsByStore.set(storeId, products);
    return products;
  }

  return {
    noun: 'products',

    async *read(source) {
      for await (const { place, item } of await readDrafts(source)) {
        try {
          const isIdentified = !shop && hasOnlyId(item);
          yield {
            place,
            item: isIdentified ? item : (await productsOf(item.storeId)).identify(item, place),
          };
        } catch (error) {
          if (!(error instanceof CellError)) throw error;
          source.mistakes.add(`${place}, column ${error.column}`, error.message);
        }
      }
    },

    idOf: (product) => product.id,

    async check(entries, source) {
      await checkAgainstStored(deps, entries, categories, source);
      if (photos) for (const entry of entries) await photos.attach(entry, source);
    },

    checkWhole(source) {
      photos?.noteUnused(source);
      shop?.checkRemovals(source);
    },

    preview: (items, source) => noteChanges(deps, items, source),

    async save(items) {
      await (claimed ??= claimCurrency(deps));
      const counts = await upsertProducts(deps, items);
      if (photos) for (const item of items) await photos.save(item);
      return counts;
    },

    finish: async () => shop?.removeUnlisted(),
  };
}
