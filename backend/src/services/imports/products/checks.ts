import type { Category } from '@home-delivery/core';
import { selectTuples, type SqlBoolean } from '../../../lib/database/bulk';
import type { Dependencies } from '../../../lib/dependencies';
import {
  MUST_SAY_PRESCRIPTION,
  mustSayPrescription,
  type ProductChange,
  restrictedBy,
} from '../../catalog/product-writes';
import type { Entry } from '../importer';
import { quoted } from '../mistakes';
import type { Source } from '../source';
import { labelOf } from './preview';

/** The mistakes and notes that only show beside the stored products. */
export async function checkAgainstStored(
  { db, settings }: Dependencies,
  entries: Entry<ProductChange>[],
  categories: Map<string, Category>,
  source: Source,
) {
  const values = entries.map(({ item }) => item.id);
  const columns = '"id", "storeId", "ageRestricted"';
  const selection = { table: 'Product', columns, key: 'id', values };
  const tuples = await selectTuples<[string, string, SqlBoolean | null]>(db, selection);
  const stored = new Map(tuples.map((tuple) => [tuple[0], tuple]));
  for (const { place, item } of entries) {
    const [, owner, saidRestricted = null] = stored.get(item.id) ?? [];
    const category = categories.get(item.storeId);
    if (owner && owner !== item.storeId)
      source.mistakes.add(`${place}, column id`, `${item.id} is a product of the store ${owner}`);
    if (mustSayPrescription(item, !owner, category))
      source.mistakes.add(
        `${place}, column prescriptionRequired`,
        `${MUST_SAY_PRESCRIPTION}. Write yes or no in this column`,
      );
    const sign =
      category !== 'alcohol' && restrictedBy(item, saidRestricted, settings.region.country);
    if (!sign) continue;
    const reason = sign === 'name' ? 'name' : `section ${quoted(item.section ?? '')}`;
    source.note(`age-restricted by the ${reason}`, labelOf(item));
  }
}
