import fc from 'fast-check';
import { writeCursor } from '../../../src/lib/cursor';
import { isLongRun, seededRandom, sized, times } from './run';

const NUMBERS = [0, -1, 0.5, 90, -180, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308, 5e-324];
const TEXTS = [
  '',
  ' ',
  '..',
  '%',
  '_',
  '\\',
  "'; --",
  '((',
  '__proto__',
  'constructor',
  'NaN',
  '1e999',
];
const UNICODE = [
  'a\0b',
  '\ud800',
  'a\udfff',
  '\ufdfa'.repeat(90),
  '\u0301',
  '\u202e\u200b',
  '🥛'.repeat(15),
  'a\r\nb',
];
const TIMES = [
  '2023-02-30',
  '0000-01-01',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
];
const POSITIONS = [
  null,
  -1,
  2 ** 53 - 1,
  1e308,
  [],
  [0, 0],
  [2 ** 53 - 1, 2 ** 53 - 1],
  [0, 'a\0'],
  [0, 'a'],
  {},
];
const SHAPES = [
  undefined,
  null,
  true,
  [],
  [null],
  ['a', 'b'],
  {},
  { contains: '' },
  { toString: 1 },
];

const ALWAYS = ['a\0b', 2 ** 31, { not: 'a' }];

/** What has broken servers before. */
export const BAD_VALUES = [
  ...ALWAYS,
  ...[NUMBERS, TEXTS, UNICODE, TIMES, SHAPES].flat(),
  'a'.repeat(3000),
];

const { pick } = seededRandom();
const generated = fc.sample(
  fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.double({ noNaN: true, noDefaultInfinity: true }),
  ),
  2000,
);

/** The values to try in a field: a sample, or in the long run all of them and more. */
export function valuesFor(field: string) {
  const values = [
    ...(isLongRun ? BAD_VALUES : [...ALWAYS, pick(BAD_VALUES), pick(BAD_VALUES)]),
    ...times(sized(1, 40), () => pick(generated)),
    ...(/cursor|after/.test(field) ? POSITIONS.map(writeCursor) : []),
  ];
  // The feed really waits for as many seconds as it is told.
  const isLongWait = (value) => parseFloat(JSON.stringify(value)?.replace(/["[]/g, '')) > 1;
  return field === 'query/wait' ? values.filter((value) => !isLongWait(value)) : values;
}
