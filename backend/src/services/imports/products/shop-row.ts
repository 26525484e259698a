import { calendarDay, id, productInputSchema } from '@home-delivery/core';
import { compile } from 'zod';
import type { Cells } from '../cells';
import { yesOrNoBy } from './columns';
import { type PriceRules, type ProductDraft, readCode, readCommonFields } from './fields';
import type { ShopColumn } from './shop-columns';
import { htmlToText, pathsOf, sectionOf, shortened, sizeOf } from './shop-text';

type ShopCells = Cells<ShopColumn>;

export interface ShopRow {
  product: ProductDraft;
  /** Rows with one handle are one product's variants, and the first describes it. */
  handle?: string;
  /** The SKU or the id of the row that this one is a variant of. */
  parent?: string;
  /** What its variants differ in, such as Colour, and this row's values. */
  attributes: { name?: string; value?: string }[];
  variant?: string;
  isOnOffer?: boolean;
}

export interface Shop extends PriceRules {
  storeId: string;
  /** In the store's own zone. */
  today: string;
}

const LONGEST_DESCRIPTION = 2000;
const [MOST_KEYWORDS, LONGEST_KEYWORD] = [30, 60];

const readPublished = yesOrNoBy(
  /^(active|publish(ed)?|visible|catalog|search|enabled|live|aktiv)$/i,
  /^(-1|draft|archived|private|pending|hidden|unlisted|unpublished|disabled|discontinued|inacti?ve?|inaktiv)$/i,
);
const NOT_GOODS = /^(grouped|external|bundle|booking)$/i;
/** Several pictures are a list with commas, which a file's name or an address may hold too. */
const PHOTO_LIST = /(?<=\.\w{3,4}) *[,;|] *|[,;|] *(?=https?:)/;
const SUM_ROW = /^((grand |sub)?total|sum|summe|gesamt|yhteensä|totaal):?$/i;

function whyLeftOut(cells: ShopCells) {
  const flags = ['published', 'status', 'visibility'] as const;
  if (flags.some((name) => cells.flag(name, readPublished) === false)) return 'not published';
  const type = cells.text('rowType') ?? '';
  if (NOT_GOODS.test(type)) return `of the type "${type}", which can't be put in a cart`;
  const isSum = SUM_ROW.test(cells.text('name') ?? '') && !cells.text('sku');
  return isSum && !cells.text('barcode') ? 'a sum of other rows' : undefined;
}

function readDay(cells: ShopCells, name: ShopColumn) {
  const day = cells.text(name)?.slice(0, 10);
  if (day && !calendarDay.safeParse(day).success)
    cells.refuse(name, 'is not a day like 2027-01-31');
  return day;
}

/** What a customer pays today, with tax and any deposit. */
function readPrice(cells: ShopCells, shop: Shop, taxRatePercent?: number) {
  const amount = (name: ShopColumn) =>
    cells.text(name) === undefined ? undefined : cells.price(name, shop.readPrice);
  const net = amount('beforeTax');
  const regular = net ?? amount('price');
  let offer = amount('offerPrice') || undefined;
  if (offer && offer > (regular ?? offer))
    cells.refuse('offerPrice', 'is an offer that is above the usual price');
  const [from, until] = offer ? [readDay(cells, 'offerFrom'), readDay(cells, 'offerUntil')] : [];
  if (shop.today < (from ?? shop.today) || shop.today > (until ?? shop.today)) offer = undefined;

  const price = offer ?? regular;
  if (price === undefined) return {};
  const rate = net === undefined ? 0 : (taxRatePercent ?? cells.refuse('taxRatePercent', ''));
  const priceMinor = Math.round((price * (100 + rate)) / 100) + (amount('addToPrice') ?? 0);
  return { priceMinor, isOnOffer: offer !== undefined };
}

const readBackorders = yesOrNoBy(/^continue$/i, /^deny$/i);

/** Shopify names the app that counts the stock, and leaves the cell blank if none does. */
const sellsWithoutStock = (cells: ShopCells) =>
  cells.flag('backorders', readBackorders) === true ||
  !(cells.flag('stockTracked', () => true) ?? !cells.hasColumn('stockTracked'));

function readDescription(cells: ShopCells, size?: string) {
  const text = htmlToText(cells.text('description') ?? cells.text('shortDescription') ?? '');
  const lines = size && !text.startsWith(size) ? [size, text] : [text];
  return shortened(lines.join('\n').trim(), LONGEST_DESCRIPTION) || undefined;
}

const ATTRIBUTE_COLUMNS = ([1, 2, 3] as const).map(
  (number) => [`option${number}Name`, `option${number}Value`] as const,
);

const rowSchema = compile(productInputSchema.partial().extend({ storeId: id }));

/** A row of one store's own file. A blank cell says nothing, and a new product is checked later. */
export function readShopRow(cells: ShopCells, shop: Shop): ShopRow {
  const { storeId } = shop;
  const ownStore = cells.text('storeId');
  if (ownStore && ownStore !== storeId) cells.refuse('storeId', `is not ${storeId}, as in --store`);
  const name = cells.text('name') && htmlToText(cells.text('name') ?? '');
  // Only a file that names the store is in our own format, with our ids.
  const identity = ownStore ? { id: cells.text('id') } : { shopId: readCode(cells, 'id') };
  const row = {
    handle: cells.text('handle'),
    parent: cells.text('parent'),
    variant: cells.text('variant'),
    attributes: ATTRIBUTE_COLUMNS.map(([name, value]) => ({
      name: cells.text(name),
      value: cells.text(value),
    })),
  };

  const leftOut = whyLeftOut(cells);
  if (leftOut) {
    const codes = { sku: readCode(cells, 'sku'), barcode: readCode(cells, 'barcode') };
    return { ...row, product: { storeId, name, ...identity, ...codes, leftOut } };
  }

  const common = readCommonFields(cells, shop);
  const { priceMinor, isOnOffer } = readPrice(cells, shop, common.taxRatePercent);
  const size = sizeOf(cells.text('size'), cells.text('unit'));
  const [photo] = (cells.text('variantImage') ?? cells.text('imageUrl'))?.split(PHOTO_LIST) ?? [];
  const paths = [cells.text('section') ?? [], cells.text('department') ?? []].flat();
  // Spreading these objects would take most of a long import's time.
  const fields = Object.assign(common, {
    id: identity.id,
    storeId,
    name,
    priceMinor,
    inStock: common.inStock === false ? sellsWithoutStock(cells) : common.inStock,
    section: sectionOf([...paths, ...pathsOf(cells.text('categories'))]),
    description: readDescription(cells, size),
    imageUrl: /^(https?:\/)?\//i.test(photo ?? '') ? photo?.replaceAll(' ', '%20') : undefined,
    keywords: cells
      .list('keywords')
      ?.filter((word) => word.length <= LONGEST_KEYWORD)
      .slice(0, MOST_KEYWORDS),
  });
  const product = cells.checked(rowSchema, fields, { priceMinor: 'price' });
  Object.assign(product, { shopId: identity.shopId, size, photo });
  return Object.assign(row, { isOnOffer, product });
}
