import type { Cells } from '../cells';
import type { Columns } from '../columns';

export const PRODUCT_COLUMNS = {
  id: { holds: 'code' },
  storeId: { required: "For one store's own file, name the store with --store ID" },
  name: { required: true },
  section: { required: true },
  price: { required: true, holds: 'money' },
  currency: { required: true },
  description: { multiline: true },
  prescriptionRequired: {
    synonyms: `Rx, Rx only, Rx required, Requires Rx, Is Rx, POM, Prescription, Prescription only,
      Requires prescription, Needs prescription, Prescription needed, On prescription,
      Rezeptpflichtig, Verschreibungspflichtig, Reseptilääke, Receptbelagd, Receptplichtig,
      Con receta, Sur ordonnance`,
    opposites: 'OTC, Over the counter, Non-prescription, No prescription, Rezeptfrei, Receptfri',
    hint: /prescri|rezept|resept|receta|ordonnance|\brx\b/,
  },
  ageRestricted: {
    synonyms: `18+, 21+, Over 18, Over 21, Age limit, Age restriction, Age check, Age verification,
      Minimum age, Min age, Adults only, ID required, Requires ID, K-18, Ab 18, Mindestalter,
      Altersbeschränkung, Ikäraja, Åldersgräns, Leeftijdsgrens, Edad mínima`,
    opposites: 'All ages',
    hint: /\b(age|adults?|18|21)\b/,
  },
  inStock: {
    synonyms: `Available, Availability, Is available, Is in stock, Stock, Stock status, Stock level,
      Stock quantity, Quantity in stock, Qty in stock, On hand, Auf Lager, Verfügbar, Varastossa,
      I lager, Op voorraad, Disponible, En stock`,
    opposites: 'Out of stock, Sold out, Unavailable, Not available, Ausverkauft, Loppu, Agotado',
    hint: /\b(in|out of) stock\b|\bsold out\b/,
  },
  imageUrl: {},
  keywords: {},
  diets: {},
  allergens: {},
  options: { multiline: true },
  sku: { holds: 'code' },
  barcode: { holds: 'code' },
  taxRatePercent: {},
} satisfies Columns<string>;
export type ProductColumn = keyof typeof PRODUCT_COLUMNS;

export const yesOrNoBy = (yes: RegExp, no: RegExp) => (text: string) =>
  yes.test(text) || (no.test(text) ? false : undefined);

const readPrescription = yesOrNoBy(
  /^(rx( only)?|pom|prescription( only)?|required)$/i,
  /^(otc|gsl)$/i,
);

/** A count of what is left will do too, also as a list of `warehouse=count`. */
const readStock = yesOrNoBy(
  /^(in.?stock|available|(on)?backorder|0*[1-9][\d., ]*|0[.,]0*[1-9]\d*|.*\w=[1-9].*)$/i,
  /^(out.?of.?stock|sold.?out|unavailable|not available|-[\d.,]+|(\w+=0,?)+)$/i,
);

/** An age from 15 up. A toy's "3+" doesn't restrict its sale. */
const AGE_LIMIT = /^(?:K-?)?(1[5-9]|2\d)(?:[.,]0+)? ?\+?$/i;
const readAgeLimit = yesOrNoBy(AGE_LIMIT, /^none$/i);

/** The three columns that decide who can buy a product. */
export function readRules(cells: Cells<ProductColumn>, minimumAge: number) {
  if (Number(AGE_LIMIT.exec(cells.text('ageRestricted') ?? '')?.[1]) > minimumAge) {
    cells.refuse(
      'ageRestricted',
      `is above ${minimumAge}, the one age that is checked. Raise MINIMUM_AGE, or write yes to sell from ${minimumAge}`,
    );
  }
  return {
    prescriptionRequired: cells.flag('prescriptionRequired', readPrescription),
    ageRestricted: cells.flag('ageRestricted', readAgeLimit),
    inStock: cells.flag('inStock', readStock),
  };
}

/** A list of our own words, in which "Gluten-free" is gluten_free and "none" is the empty list. */
export function readTerms(cells: Cells<ProductColumn>, name: 'diets' | 'allergens') {
  const terms = cells.list(name)?.map((term) => term.toLowerCase().replace(/[ -]/g, '_'));
  return terms?.join() === 'none' ? [] : terms;
}
