import { fold } from '@home-delivery/core';
import { type ColumnChoice, ColumnMap, type Heading, headingKey, howToChoose } from '../columns';
import { isGarbled, NOT_UTF8, quoted } from '../mistakes';
import type { PriceRules } from './fields';
import { KNOWN_EXPORTS, SHOP_COLUMNS, type ShopColumn } from './shop-columns';

const PRICE = /price|preis|prix|precio|prezzo|preco|pris\b|prijs|hinta|^(retail|vk|pvp)\b/;
const COST =
  /cost|purchase|buy|wholesale|suppl(y|ier).*price|trade.*price|einkauf|\bek\b|osto|achat|inko+p|compra/;
const BEFORE_TAX = /\bnet\b|netto|\bex(cl\w*|kl)?\b|before|without|\bht\b|veroton/;
/** Columns about the price that nobody would charge. */
const ABOUT_PRICE =
  /compare|\b(old|was|previous|group|date|change|type|alter|vanha)\b|price.unit|(per|\/) ?(kg|l|lb|oz|100)/;

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

/** The code or sign at the end of a heading such as "Price (USD)". */
function currencyIn(heading: string) {
  const [, code = '', sign] = /[ (_[]([A-Z]{3})[)\]]?$|(\p{Sc})/u.exec(heading) ?? [];
  return CURRENCIES.has(code) ? code : sign;
}

const wordsOf = ({ text }: Heading<ShopColumn>) => fold(text).replaceAll('_', ' ');

/** Reads the header of one store's file, and never guesses which column is the price. */
export class ShopColumnMap extends ColumnMap<ShopColumn> {
  override readonly isFreeForm = true;
  protected override readonly guessed = [
    ...(['name', 'price', 'barcode', 'section', 'description', 'options', 'allergens'] as const),
    ...(['prescriptionRequired', 'ageRestricted', 'inStock', 'published'] as const),
  ];

  constructor(
    private readonly rules: PriceRules,
    private readonly hasProducts: boolean,
    choices?: ColumnChoice[],
  ) {
    super(SHOP_COLUMNS, choices);
  }

  override isAmount(heading: Heading<ShopColumn>) {
    return [PRICE, COST].some((form) => form.test(wordsOf(heading)));
  }

  protected override plain(heading: string) {
    return heading.replace(new RegExp(`[ (_[]${this.rules.currency}[)\\]]?$`, 'i'), '');
  }

  protected override presets(header: string[]) {
    const keys = header.map(headingKey);
    const has = (heading: string) => keys.includes(headingKey(heading));
    const known = Object.values(KNOWN_EXPORTS).find(({ signature }) => signature.every(has));
    const ignored = keys.filter((key) => known?.ignored.test(key));
    const readings = {
      ...Object.fromEntries(ignored.map((key) => [key, 'ignore'])),
      // Beside a plain "Price", which may be the cost, it could be either.
      ...(has('Regular price') && { 'Sale price': 'offerPrice' }),
      ...known?.readings,
    };
    return Object.entries(readings).map(([theirs, ours]) => ({ theirs, ours }));
  }

  #otherCurrency({ text }: Heading<ShopColumn>) {
    const sign = currencyIn(text);
    if (!sign || this.rules.isOurCurrency(sign)) return undefined;
    return `the column ${quoted(text)} is in ${sign}, and REGION_CURRENCY is ${this.rules.currency}. Give prices in ${this.rules.currency}`;
  }

  /** Why a column that looks like a price is not taken for it, and the way on. */
  #whyNotPrice(heading: Heading<ShopColumn>) {
    const { text } = heading;
    const asPrice = howToChoose(text, 'price');
    if (COST.test(wordsOf(heading)))
      return `${quoted(text)} is what the shop pays. Add a column "Price", or if customers pay this, ${asPrice}`;
    if (BEFORE_TAX.test(wordsOf(heading)))
      return `${quoted(text)} is without tax, and customers pay a price with it. Add each row's tax rate to it with ${howToChoose(text, 'beforeTax')}, or take it as it is with ${asPrice}`;
    return this.#otherCurrency(heading) ?? `if ${quoted(text)} is the price, say ${asPrice}`;
  }

  #priceMistakes(headings: Heading<ShopColumn>[], isUpdate: boolean) {
    const prices = headings.filter(({ name }) => name === 'price' || name === 'beforeTax');
    const others = headings.filter((each) => !each.name && !each.isChosen && this.isAmount(each));
    const [price] = prices;
    if (!price) {
      const likely = others.filter((each) => !ABOUT_PRICE.test(wordsOf(each)));
      const causes = (likely.length > 0 ? likely : others).map((each) => this.#whyNotPrice(each));
      if (causes.length > 0) return causes.map((cause) => `the column price is missing: ${cause}`);
      return isUpdate
        ? []
        : `the column price is missing. Add it, or name it with ${howToChoose('THEIRS', 'price')}`;
    }
    const isRival = (each: Heading<ShopColumn>) =>
      ![COST, BEFORE_TAX, ABOUT_PRICE].some((form) => form.test(wordsOf(each))) &&
      !this.#otherCurrency(each);
    const rivals = price.isChosen ? prices : [...prices, ...others.filter(isRival)];
    if (rivals.length === 1) return this.#otherCurrency(price) ?? [];
    const choices = rivals.map(({ text }) => howToChoose(text, 'price'));
    return `more than one column could be the price. Say which, with ${choices.join(' or ')}`;
  }

  protected override ownMistakes(headings: Heading<ShopColumn>[]) {
    const has = (...names: ShopColumn[]) =>
      headings.some(({ name }) => name && names.includes(name));
    if (headings.some(({ text }) => isGarbled(text))) return [NOT_UTF8];
    const isUpdate = this.hasProducts && has('sku', 'barcode', 'id', 'name');
    const likelyName = headings.find(({ name }) => name === 'description')?.text ?? 'THEIRS';
    const noName = `the column name is missing. Add it, or name it with ${howToChoose(likelyName, 'name')}`;
    return [this.#priceMistakes(headings, isUpdate), isUpdate || has('name') ? [] : noName].flat();
  }
}
