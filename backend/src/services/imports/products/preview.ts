import type { Dependencies } from '../../../lib/dependencies';
import { previewProducts, type ProductChange } from '../../catalog/product-writes';
import { quoted } from '../mistakes';
import type { Source } from '../source';

export const labelOf = ({ sku, id, name }: { sku?: string | null; id?: string; name?: string }) =>
  [sku ? quoted(sku).slice(1, -1) : id, name && quoted(name)].filter(Boolean).join(' ');

/** Tells a dry run's reader what saving these would do. */
export async function noteChanges(deps: Dependencies, items: ProductChange[], source: Source) {
  const { currencyDigits } = deps.settings.region;
  const amount = (minor: number) => (minor / 10 ** currencyDigits).toFixed(currencyDigits);

  for (const { before, after } of await previewProducts(deps, items)) {
    const price = amount(after.priceMinor);
    if (!before) {
      source.note('would be added', () => `${labelOf({ ...after, id: undefined })} at ${price}`);
      continue;
    }
    const changes = (Object.keys(after) as (keyof typeof after)[])
      .filter((field) => before[field] !== after[field])
      .map((field) =>
        field === 'priceMinor' ? `price ${amount(before.priceMinor)} to ${price}` : field,
      );
    if (changes.length === 0) source.note('would stay the same');
    else source.note('would be changed', () => `${labelOf(after)}: ${changes.join(', ')}`);
  }
}
