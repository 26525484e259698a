import type { Currency } from './money';

export type DecimalMark = '.' | ',';

/** Gives minor units, or why the text is no price. `usualMark` is what its writer is likely to use. */
export type MoneyReader = (text: string, usualMark: DecimalMark) => number | string;

const signKey = (sign: string) =>
  sign
    .normalize('NFKC')
    .replace(/[\p{Cf}.\s]/gu, '')
    .toUpperCase();

/** Returns whether a text is this currency, by its code or its sign in English or in the locale. */
export function currencyTest({ currency }: Currency, locale: string) {
  // Phones have no `formatToParts`, so the sign is what is left of an amount without its digits.
  const signIn = (locale: string, currencyDisplay: 'symbol' | 'narrowSymbol') =>
    signKey(
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        currencyDisplay,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      })
        .format(1)
        .replace(/\p{Nd}/u, ''),
    );
  const signs = ['en', locale].flatMap((each) => [
    signIn(each, 'symbol'),
    signIn(each, 'narrowSymbol'),
  ]);
  const known = new Set([currency, `${currency.slice(0, 2)}${signs[1] ?? ''}`, ...signs]);
  return (text: string) => text === currency || known.has(signKey(text));
}

/** A sign, the digits with their marks, the ",-" of a round price, and a sign. */
const PRICE =
  /^([^\d.,+−(-]*(?:(?<=\p{L})\.)?)\s*\+?([.,]?\d(?:[\d.,'’\s]*\d)?)(?:[.,][-–]*)?\s*(\D*)$/u;
/** Thousands in threes, or in India's twos and then a three. */
const GROUPED = /^(\d*|[1-9]\d{0,2}([.,'’\s])(\d{2,3}\2)*\d{3})$/;
/** 1.234 and 1,234 are each a thousand and more in some countries, and about one in others. */
const TWO_READINGS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Spells out 1.24040E+03, but not 1.24E+03, from which a spreadsheet has dropped digits. */
function inPlainDigits(text: string, decimals: number) {
  const [, fraction, exponent] = /^\d[.,](\d+)E([+-]?\d+)$/i.exec(text) ?? [];
  const isExact = fraction && fraction.length - Number(exponent) >= decimals;
  return isExact ? Number(text.replace(',', '.')).toFixed(9) : text.normalize('NFKC');
}

/** Reads money as people and spreadsheets write it: `2`, `2,50 €`, `$1,000.00`. */
export function moneyReader(region: Currency, locale: string): MoneyReader {
  const { currency, currencyDigits } = region;
  const isOurCurrency = currencyTest(region, locale);

  /** Where the fraction starts, or null if that can't be known. */
  function fractionAt(figures: string, usualMark: DecimalMark) {
    const last = Math.max(figures.lastIndexOf('.'), figures.lastIndexOf(','));
    const mark = figures.charAt(last);
    if (last < 0 || figures.indexOf(mark) < last) return figures.length;
    if (!TWO_READINGS.test(figures)) return last;
    if (currencyDigits >= 3 && mark === usualMark) return last;
    return currencyDigits === 0 && mark !== usualMark ? figures.length : null;
  }

  return (text, usualMark) => {
    const [, before = '', figures, after = ''] =
      PRICE.exec(inPlainDigits(text, currencyDigits)) ?? [];
    if (!figures) return 'is not a price';
    if ([before, after].some((sign) => sign.trim() && !isOurCurrency(sign)))
      return `is not a price in ${currency}`;

    const at = fractionAt(figures, usualMark);
    if (at === null) {
      return `could have a decimal mark or a thousands mark. Write it with no thousands mark and ${currencyDigits} decimals`;
    }
    const [whole, fraction] = [figures.slice(0, at), figures.slice(at + 1)];
    const minor = Number(`0${whole.replace(/\D/g, '')}.${fraction}0e${currencyDigits}`);
    if (!GROUPED.test(whole) || Number.isNaN(minor)) return 'is not a price';
    // Spreadsheets write 4.6 as 4.5999999999999996.
    if (Math.abs(minor - Math.round(minor)) > 1e-6)
      return `has more decimals than ${currency}, which has ${currencyDigits}`;
    return Math.round(minor);
  };
}
