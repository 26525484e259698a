import { Temporal } from 'temporal-polyfill';
import type { Dependencies } from '../../../lib/dependencies';
import { OperatorError } from '../../../lib/errors';
import { removeListedProducts } from '../../catalog/product-writes';
import type { ColumnChoice } from '../columns';
import type { Entry } from '../importer';
import type { Source } from '../source';
import { readSpreadsheet } from '../spreadsheet';
import { priceRules, type ProductDraft } from './fields';
import { labelOf } from './preview';
import { ShopColumnMap } from './shop-header';
import { readShopRow, type ShopRow } from './shop-row';
import { StoreProducts } from './store-products';
import { productsOfRows } from './variants';

export interface ShopFileOptions {
  column?: ColumnChoice[];
  sheet?: string;
  images?: string;
  replace?: boolean;
  force?: boolean;
  dryRun?: boolean;
}

/** One store's own file. It is read whole, since a variant may stand far from its parent. */
export async function shopFile(deps: Dependencies, storeId: string, options: ShopFileOptions) {
  const store = await deps.db.read.store.findUnique({ where: { id: storeId } });
  if (!store) throw new OperatorError(`There is no store ${storeId}. Import the stores first.`);
  const products = await StoreProducts.load(deps, storeId);
  const now = Temporal.Instant.fromEpochMilliseconds(deps.clock().getTime());
  const today = now.toZonedDateTimeISO(store.timeZone).toPlainDate().toString();
  const shop = { ...priceRules(deps.settings.region), storeId, today };
  const isMenu = store.category === 'food';

  /** A product that is on sale from an earlier import must not stay so. */
  function* withdraw({ place, item }: Entry<ProductDraft>, source: Source) {
    source.note(`left out: ${item.leftOut}`, `${place} ${labelOf(item)}`);
    const [stored, another] = products.matches(item);
    if (!stored || another || options.replace || products.isListed(stored)) return;
    source.note('marked as sold out, being left out; --replace removes them', labelOf(stored));
    yield { place, item: { id: stored.id, storeId, inStock: false } };
  }

  return {
    products,

    async *read(source: Source): AsyncGenerator<Entry<ProductDraft>> {
      const map = new ShopColumnMap(shop, products.all.length > 0, options.column);
      const rows: Entry<ShopRow>[] = [];
      const entries = await readSpreadsheet(
        source,
        map,
        (cells) => readShopRow(cells, shop),
        options.sheet,
      );
      for await (const row of entries) rows.push(row);
      source.mistakes.throwIfAny();

      const leftOut: Entry<ProductDraft>[] = [];
      for (const entry of productsOfRows(rows, isMenu, source)) {
        const { item } = entry;
        if (item.priceMinor === 0 && !item.options) source.note('free of charge', labelOf(item));
        if (item.photo && !item.imageUrl && !options.images)
          source.note('without the photo that the row names; give its folder with --images');
        if (item.leftOut) leftOut.push(entry);
        else yield entry;
      }
      for (const entry of leftOut) yield* withdraw(entry, source);
    },

    checkRemovals(source: Source) {
      if (!options.replace) return;
      const { unlisted, all } = products;
      if (unlisted.length > all.length / 2 && !options.force) {
        const cause = `--replace would remove ${unlisted.length} of the store's ${all.length} products, which is more than half. If that is meant, add --force`;
        if (!options.dryRun) source.mistakes.stop(`${cause}.`);
        source.remark(cause);
      }
      for (const product of unlisted)
        source.note(options.dryRun ? 'would be removed' : 'removed', labelOf(product));
    },

    async removeUnlisted() {
      const ids = options.replace ? products.unlisted.map(({ id }) => id) : [];
      await removeListedProducts(deps, storeId, ids);
    },
  };
}
