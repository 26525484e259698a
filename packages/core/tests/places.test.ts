import { describe, expect, test } from 'vitest';
import {
  findSameAddress,
  isAwayFrom,
  isSamePostalCode,
  nearerAddress,
  strayDistanceKm,
} from '../src';

const north = (km: number) => ({ lat: 40 + km / 111.195, lng: -100 });
const fixAt = (km: number, accuracyM = 10) => ({ ...north(km), accuracyM });
const address = (label: string, km: number) => ({
  ...north(km),
  id: label,
  userId: 'maya',
  label,
  line: "7 Rue de l'Église, Apt 2",
  postalCode: '97205',
  city: 'Larkfield',
  notes: '',
  unit: '',
});
const [home, work] = [address('Home', 0), address('Work', 6)];

test('a phone is away from an address only if its accuracy leaves no doubt', () => {
  expect(isAwayFrom(fixAt(0.9), home)).toBe(false);
  expect(isAwayFrom(fixAt(3), home)).toBe(true);
  expect(isAwayFrom(fixAt(3, 2500), home)).toBe(false);
});

test('another address is offered only when it is much nearer', () => {
  expect(nearerAddress(fixAt(5.5), home, [home, work])).toBe(work);
  expect(nearerAddress(fixAt(3.2), home, [home, work])).toBeUndefined();
  expect(nearerAddress(fixAt(500), home, [home, work])).toBeUndefined();
});

test('a pin strays when it is far from every place of its code', () => {
  expect(strayDistanceKm(north(20), [north(0), north(8)])).toBeCloseTo(12);
  expect(strayDistanceKm(north(20), [north(0), north(18)])).toBeNull();
  expect(strayDistanceKm(north(20), [])).toBeNull();
});

test.each([
  ['NL', '3852 gc', '3852', true],
  ['NL', '3852 GC', '3852 GD', false],
  ['US', '02134', '02134-1001', true],
  ['US', '02134', '2134', false],
  ['GB', 'W1 1AA', 'W11', false],
  ['US', '', '', false],
])('in %s, whether %j and %j can be one code is %s', (country, a, b, same) => {
  expect(isSamePostalCode(a, b, country)).toBe(same);
});

describe('an address is already saved', () => {
  const find = (line: string, postalCode: string, pin = null) =>
    findSameAddress([home], { line, unit: '', postalCode }, pin, 'US');

  test('whatever its case, accents and punctuation', () => {
    expect(find('7 rue de l’eglise apt. 2', '97205-1001')).toBe(home);
  });

  test('under another code, if the pin is at the same door', () => {
    expect(find(home.line, '97209', north(0.02))).toBe(home);
    expect(find(home.line, '97209', north(2))).toBeUndefined();
  });

  test('but not the flat next door', () => {
    expect(find("7 Rue de l'Église, Apt 3", '97205', north(0))).toBeUndefined();
  });
});
