import { MAX_CHOICES, productInputSchema } from '@home-delivery/core';
import { groupBy } from '../../../lib/group-by';
import type { Entry } from '../importer';
import type { Source } from '../source';
import type { ProductDraft } from './fields';
import { namedOption } from './options';
import type { ShopRow } from './shop-row';

type Row = Entry<ShopRow>;
type Variant = Entry<ProductDraft> & { label: string };

/** What shop software calls the only variant of a product. */
const NO_LABEL = /^(default( title)?|regular)$/i;

/** The rows of each product, under the row that describes it. */
function familiesOf(rows: Row[]) {
  const heads = new Map<string, Row>();
  for (const row of rows.toReversed()) {
    const { handle, product } = row.item;
    const { sku, shopId } = product;
    for (const key of [handle && `handle ${handle}`, sku, shopId && `id:${shopId}`])
      if (key) heads.set(key, row);
  }
  return groupBy(rows, (row) => {
    const { handle, parent } = row.item;
    const key = handle ? `handle ${handle}` : parent;
    return (key === undefined ? undefined : (heads.get(key) ?? heads.get(`id:${key}`))) ?? row;
  });
}

/** Further rows of a handle may hold no more than another picture. */
function isVariant({ item }: Row, head: Row) {
  if (!item.handle) return item !== head.item;
  const { priceMinor, sku, barcode } = item.product;
  return (priceMinor ?? sku ?? barcode ?? item.attributes[0]?.value) !== undefined;
}

function labelOf({ variant, attributes, handle, parent }: ShopRow) {
  const values = (handle ?? parent) ? attributes.map(({ value }) => value) : [];
  return [variant, ...values].filter((value) => value && !NO_LABEL.test(value)).join(' / ');
}

/** WooCommerce leaves a variant's value blank where the customer may pick any of the parent's. */
function freeOptions(row: ShopRow, head: ShopRow) {
  return head.attributes.flatMap(({ name, value }) => {
    const isFixed = row.attributes.some((own) => own.name === name && own.value);
    if (!row.parent || !name || !value || isFixed) return [];
    return namedOption(
      name,
      value.split(/(?<!\\), */).map((choice) => ({ name: choice.replaceAll('\\,', ',') })),
    );
  });
}

const NEVER_INHERITED = new Set(['id', 'shopId', 'sku', 'barcode', 'priceMinor', 'inStock']);

function toVariant({ place, item }: Row, head: ShopRow): Variant {
  const label = labelOf(item);
  if (item === head && !label) return { place, item: item.product, label };
  const inherited = Object.entries(head.product).filter(([field]) => !NEVER_INHERITED.has(field));
  const own = Object.entries(item.product).filter(([, value]) => value !== undefined);
  const product = Object.fromEntries([...inherited, ...own]) as unknown as ProductDraft;
  if (label && product.name && product.name === head.product.name) product.name += `, ${label}`;
  const free = item === head ? [] : freeOptions(item, head);
  if (free.length > 0) product.options = [...free, ...(product.options ?? [])];
  return { place, item: product, label };
}

/** All that a choice can't have a value of its own for. */
const rulesOf = ({ item }: Variant) =>
  JSON.stringify([
    [item.prescriptionRequired, item.ageRestricted, item.taxRatePercent],
    [item.diets, item.allergens, item.options],
  ]);

/** The codes in a handle's first row are those of its first variant. */
const dishOf = ({ product, handle }: ShopRow): ProductDraft =>
  handle ? { ...product, sku: handle, barcode: undefined } : product;

/** One product at its cheapest variant's price, unless the variants don't fit into an option. */
function withOption(head: ShopRow, variants: Variant[]): ProductDraft | undefined {
  const prices = variants.flatMap(({ item, label }) => (label ? (item.priceMinor ?? []) : []));
  const [first] = variants;
  const isAlike = prices.length === variants.length && new Set(variants.map(rulesOf)).size === 1;
  if (!first || !isAlike || variants.length > MAX_CHOICES) return undefined;

  const priceMinor = Math.min(...prices);
  const choices = variants.map(({ label, item }) => ({
    name: label,
    priceMinor: (item.priceMinor ?? 0) - priceMinor,
    inStock: item.inStock,
  }));
  const others = first.item.options ?? [];
  const names = head.attributes.flatMap(({ name }) =>
    !name || others.some((option) => option.name === name) ? [] : name,
  );
  const options = [namedOption(names.join(' / ') || 'Choice', choices), ...others];
  if (!productInputSchema.shape.options.safeParse(options).success) return undefined;
  const { prescriptionRequired, ageRestricted, taxRatePercent, diets, allergens } = first.item;
  return {
    ...dishOf(head),
    leftOut: undefined,
    ...{ prescriptionRequired, ageRestricted, taxRatePercent, diets, allergens },
    priceMinor,
    options,
    inStock: choices.some(({ inStock }) => inStock !== false),
  };
}

/**
 * Turns rows into products. On a menu, variants are the sizes of one dish, so they become an option.
 * Elsewhere each has its own barcode and stock, and stays a product.
 */
export function* productsOfRows(rows: Row[], isMenu: boolean, source: Source) {
  for (const [head, family] of familiesOf(rows)) {
    const variantRows = family.filter((row) => isVariant(row, head));
    const isSingle = variantRows.length === 0;
    const variants = (isSingle ? [head] : variantRows).map((row) => toVariant(row, head.item));
    const onSale = variants.filter(({ item }) => !item.leftOut);
    const joined = isMenu && !isSingle && withOption(head.item, onSale);
    for (const { item } of family)
      if (item.isOnOffer)
        source.note('at an offer price, until the next import', item.product.name);

    if (joined) yield { place: head.place, item: joined };
    else yield* variants;
    // On a menu, the dish itself may be on sale from an earlier import.
    if (isMenu && !isSingle && onSale.length === 0)
      yield { place: head.place, item: { ...dishOf(head.item), leftOut: 'not published' } };
  }
}
