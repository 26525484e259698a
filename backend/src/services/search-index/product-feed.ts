import { selectFirstTuples } from '../../lib/database/bulk';
import type { Selector } from '../../lib/database/database';
import { FLAG } from './flags';

export type ProductTuple = [
  version: number,
  position: number,
  id: string,
  storeId: string,
  name: string,
  section: string,
  description: string | null,
  priceMinor: number,
  flags: number,
  /** JSON lists, or null for an empty one. */
  keywords: string | null,
  diets: string | null,
  allergens: string | null,
];

const COLUMNS = `"version", "position", "id", "storeId", "name", "section", "description", "priceMinor",
  CASE WHEN "inStock" THEN 0 ELSE ${FLAG.outOfStock} END
    + CASE WHEN "prescriptionRequired" THEN ${FLAG.prescription} ELSE 0 END
    + CASE "ageRestricted"
        WHEN true THEN ${FLAG.saidRestricted} WHEN false THEN ${FLAG.saidUnrestricted} ELSE 0 END
    + CASE WHEN replace("options", '"min":0', '') LIKE '%"min":%' THEN ${FLAG.needsChoice} ELSE 0 END
    + CASE WHEN coalesce("sku", "description", "imageUrl", "allergens") IS NULL
        AND "keywords" = '[]' AND "diets" = '[]' AND "options" = '[]'
        THEN 0 ELSE ${FLAG.hasDetails} END,
  nullif("keywords", '[]'), nullif("diets", '[]'), "allergens"`;

/** Few enough that reading them never keeps a request waiting. */
const ROWS_PER_READ = 2000;

/**
 * The products that changed after a version, a batch at a time. One that changes meanwhile moves
 * to the end, so none is missed. The next batch is read while the caller works on this one.
 */
export async function* productsChangedAfter(db: Selector, version: number) {
  const readAfter = (after: [number, number]) =>
    selectFirstTuples<ProductTuple>(db, {
      table: 'Product',
      columns: COLUMNS,
      order: ['version', 'position'],
      after,
      limit: ROWS_PER_READ,
    });
  let batch = await readAfter([version + 1, -1]);
  for (let last = batch[ROWS_PER_READ - 1]; last; last = batch[ROWS_PER_READ - 1]) {
    const next = readAfter([last[0], last[1]]);
    // An error surfaces when the batch is awaited, and not as an unhandled rejection before.
    next.catch(() => undefined);
    yield batch;
    batch = await next;
  }
  yield batch;
}
