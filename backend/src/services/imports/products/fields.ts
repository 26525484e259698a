import {
  currencyTest,
  id,
  moneyReader,
  type ProductInput,
  productInputSchema,
} from '@home-delivery/core';
import { compile } from 'zod';
import type { Settings } from '../../../lib/settings';
import type { Cells } from '../cells';
import { type ProductColumn, readRules, readTerms } from './columns';
import { readOptions } from './options';

/** What a file says of a product, before it is known which of the store's it is. */
export interface ProductDraft extends Partial<ProductInput> {
  storeId: string;
  /** Its id in the shop's own system, which means nothing outside that store. */
  shopId?: string;
  /** The start of its description, which tells it from others of the same name. */
  size?: string;
  /** The photo that the row names, and later its path in the folder of `--images`. */
  photo?: string;
  /** Why it is not for sale. */
  leftOut?: string;
}

export function priceRules(region: Settings['region']) {
  const locale = new Intl.Locale(`und-${region.country}`).maximize().baseName;
  const [readPrice, isOurCurrency] = [moneyReader(region, locale), currencyTest(region, locale)];
  return { ...region, readPrice, isOurCurrency };
}
export type PriceRules = ReturnType<typeof priceRules>;

const DATE_FROM_CODE = /^\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(-\d+)?$/;
/** As it is printed under the bars, or as a number with thousands marks. */
const GROUPED_BARCODE = /^(\d( ?\d){7,13}|\d{1,3}([,.]\d{3}){2,4})$/;
/** What is left of 6.41041E+12 once it has been saved as a number again. */
const ROUNDED_BARCODE = /^\d{6,8}0{6}$/;

function hasCheckDigit(barcode: string) {
  const digits = Array.from(barcode, Number).reverse();
  return digits.reduce((sum, digit, at) => sum + digit * (at % 2 ? 3 : 1), 0) % 10 === 0;
}

export function readCode(cells: Cells<ProductColumn>, name: 'sku' | 'barcode' | 'id') {
  // Exports write '007 or ="007" to keep the zeros, and some write a number as 123456.0.
  const code = cells.text(name)?.replace(/^'|^="(.*)"$|(?<=^\d{6,})[.,]00?$/, '$1');
  if (!code) return undefined;
  if (DATE_FROM_CODE.test(code) || (ROUNDED_BARCODE.test(code) && !hasCheckDigit(code))) {
    cells.refuse(
      name,
      'is a code that a spreadsheet has changed. Format the column as text, and enter the code again',
    );
  }
  return name === 'barcode' && GROUPED_BARCODE.test(code) ? code.replace(/\D/g, '') : code;
}

/** The fields that every kind of product file writes alike. */
export function readCommonFields(cells: Cells<ProductColumn>, rules: PriceRules) {
  if (!rules.isOurCurrency(cells.text('currency') ?? rules.currency))
    cells.refuse('currency', `is not the region's currency. REGION_CURRENCY is ${rules.currency}`);
  return {
    sku: readCode(cells, 'sku'),
    barcode: readCode(cells, 'barcode'),
    name: cells.text('name'),
    currency: rules.currency,
    taxRatePercent: cells.percent('taxRatePercent'),
    ...readRules(cells, rules.minimumAge),
    diets: readTerms(cells, 'diets'),
    allergens: readTerms(cells, 'allergens'),
    options: readOptions(cells, rules.readPrice),
  };
}

const ownRowSchema = compile(productInputSchema.extend({ id: id.optional(), storeId: id }));

/** A row in our own format, which names its store and has all that a new product needs. */
export function readOwnRow(cells: Cells<ProductColumn>, rules: PriceRules): ProductDraft {
  if (!cells.text('currency')) cells.refuse('currency', '');
  const fields = Object.assign(readCommonFields(cells, rules), {
    id: cells.text('id'),
    storeId: cells.text('storeId'),
    section: cells.text('section'),
    priceMinor: cells.price('price', rules.readPrice),
    description: cells.text('description'),
    imageUrl: cells.text('imageUrl'),
    keywords: cells.list('keywords'),
  });
  if (!(fields.id ?? fields.sku ?? fields.barcode)) cells.refuse('id', '');
  return cells.checked(ownRowSchema, fields, { priceMinor: 'price' });
}
