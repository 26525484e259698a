import { expect, test } from 'vitest';
import { isOfAge } from '../src';

test.each([
  ['2026-05-16', '2008-05-17', false],
  ['2026-05-17', '2008-05-17', true],
  ['2026-02-28', '2008-02-29', false],
  ['2026-03-01', '2008-02-29', true],
  ['2026-03-01', null, false],
])('on %s, someone born on %s is 18: %s', (today, dateOfBirth, expected) => {
  expect(isOfAge(today, dateOfBirth, 18)).toBe(expected);
});
