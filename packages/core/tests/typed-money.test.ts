import { expect, test } from 'vitest';
import { moneyReader } from '../src';

const DIGITS = { JPY: 0, KWD: 3 };

const read = (text, currency = 'USD', mark = '.', locale = 'en-US') =>
  moneyReader({ currency, currencyDigits: DIGITS[currency] ?? 2 }, locale)(text, mark);

test.each([
  ['4.60', 460],
  ['4,60', 460],
  ['4.6', 460],
  ['4', 400],
  ['.99', 99],
  ['0', 0],
  ['3.', 300],
  ['$ .75', 75],
  ['1.24040E+03', 124040],
  ['1.24E+03', 'is not a price'],
  ['４．６０', 460],
  ['$4.60', 460],
  ['US$ 4.60', 460],
  ['4.60 usd', 460],
  ['4,-', 400],
  ['4.6000', 460],
  ['4.5999999999999996', 460],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ['1\u202f234,50', 123450],
  ["1'234.50", 123450],
  ['1,23,456.00', 12345600],
  ['-4.60', 'is not a price'],
  ['(4.60)', 'is not a price'],
  ['4.6.0', 'is not a price'],
  ['4 60', 'is not a price'],
  ['1e3', 'is not a price'],
  ['10%', 'is not a price in USD'],
  ['free', 'is not a price'],
  ['€4.60', 'is not a price in USD'],
  ['60¢', 'is not a price in USD'],
  ['0.125', 'has more decimals than USD, which has 2'],
])('%j in dollars is %j', (text, expected) => {
  expect(read(text)).toBe(expected);
});

test('a number with two readings is refused, unless the currency and the file settle it', () => {
  expect(read('1,234')).toMatch(/decimal mark or a thousands mark/);
  expect(read('1.250')).toMatch(/decimal mark or a thousands mark/);
  expect(read('1.250', 'KWD')).toBe(1250);
  expect(read('1,250', 'KWD', ',')).toBe(1250);
  expect(read('1,250', 'KWD')).toMatch(/decimal mark or a thousands mark/);
  expect(read('¥1,200', 'JPY')).toBe(1200);
});

test("the region's own sign for its currency is known", () => {
  expect(read('4,60 €', 'EUR', ',', 'fi-FI')).toBe(460);
  expect(read('kr. 12,50', 'DKK', ',', 'da-DK')).toBe(1250);
  expect(read('1.250 د.ك', 'KWD', '.', 'ar-KW')).toBe(1250);
});
