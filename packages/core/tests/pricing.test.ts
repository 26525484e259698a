import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  deliveryFeeMinor,
  estimatedMinutes,
  FULFILMENTS,
  moneyFormatter,
  priceCart,
  splitInProportion,
  sum,
} from '../src';

const rules = { feeBaseMinor: 190, feePerKmMinor: 100 };
const basket = (fulfilment, priceMinor, distanceKm = 1) => ({
  storeId: `${fulfilment}-${priceMinor}`,
  fulfilment,
  distanceKm,
  lines: [{ qty: 1, priceMinor }],
});
const tips = (price) => price.orders.map((order) => order.tipMinor);

describe('fees', () => {
  test('halves round up, and Express is one and a half times the rounded Standard fee', () => {
    expect(deliveryFeeMinor('standard', 0.125, rules)).toBe(203);
    expect(deliveryFeeMinor('standard', 1.426, rules)).toBe(333);
    expect(deliveryFeeMinor('express', 1.426, rules)).toBe(500);
    expect(deliveryFeeMinor('takeaway', 1.426, rules)).toBe(0);
  });

  test('estimates add 4 minutes a kilometre, and 10 more for a shared agent', () => {
    expect(FULFILMENTS.map((each) => estimatedMinutes(each, 15, 1.1))).toEqual([30, 20, 15]);
  });
});

describe('tips', () => {
  test('a percentage is rounded per order', () => {
    const price = priceCart(
      [basket('standard', 2000), basket('express', 1005)],
      { percent: 10 },
      rules,
    );
    expect(tips(price)).toEqual([200, 101]);
  });

  test('only delivered orders are tipped', () => {
    const mixed = [basket('takeaway', 1000), basket('standard', 2000)];
    expect(tips(priceCart(mixed, { percent: 10 }, rules))).toEqual([0, 200]);
    expect(priceCart([basket('takeaway', 2000)], { amountMinor: 9999 }, rules)).toMatchObject({
      totalMinor: 2000,
      tipTooHigh: false,
    });
  });

  test('a custom tip may reach half of the delivered subtotals', () => {
    const cart = [basket('standard', 1001), basket('takeaway', 5000)];
    expect(priceCart(cart, { amountMinor: 500 }, rules).tipTooHigh).toBe(false);
    expect(priceCart(cart, { amountMinor: 501 }, rules).tipTooHigh).toBe(true);
  });

  test('left-over units go to the largest remainders, and ties to the earlier store', () => {
    expect(splitInProportion(100, [1, 1, 1])).toEqual([34, 33, 33]);
    expect(splitInProportion(10, [14, 27, 59])).toEqual([1, 3, 6]);
  });
});

test('a split adds up exactly, with each part within one unit of its share', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(fc.nat(2e9), weights, (amount, shares) => {
      const parts = splitInProportion(amount, shares);
      expect(sum(parts)).toBe(amount);
      parts.forEach((part, i) =>
        expect(Math.abs(part - amount * (shares[i] / sum(shares)))).toBeLessThanOrEqual(1),
      );
    }),
  );
});

test("any cart's parts are whole and add up to its total", () => {
  const line = fc.record({ qty: fc.integer({ min: 1, max: 20 }), priceMinor: fc.nat(100_000) });
  const baskets = fc.array(
    fc.record({
      storeId: fc.uuid(),
      fulfilment: fc.constantFrom(...FULFILMENTS),
      distanceKm: fc.double({ min: 0, max: 50, noNaN: true }),
      lines: fc.array(line, { minLength: 1, maxLength: 5 }),
    }),
    { minLength: 1, maxLength: 6 },
  );
  const tip = fc.oneof(
    fc.record({ percent: fc.nat(50) }),
    fc.record({ amountMinor: fc.nat(50_000) }),
  );
  fc.assert(
    fc.property(baskets, tip, (cart, chosen) => {
      const price = priceCart(cart, chosen, rules);
      const parts = price.orders.flatMap((order) => [
        order.subtotalMinor,
        order.deliveryFeeMinor,
        order.tipMinor,
      ]);
      expect(parts.every(Number.isInteger)).toBe(true);
      expect(sum(parts)).toBe(price.totalMinor);
      if ('amountMinor' in chosen && cart.some((each) => each.fulfilment !== 'takeaway')) {
        expect(sum(tips(price))).toBe(chosen.amountMinor);
      }
    }),
  );
});

test.each([
  ['USD', 2, '$12.34'],
  ['JPY', 0, '¥1,234'],
  ['KWD', 3, 'KWD\u00a01.234'],
  ['HUF', 2, 'HUF\u00a012.34'],
])('1234 minor units of %s follow ISO 4217', (currency, currencyDigits, shown) => {
  expect(moneyFormatter({ currency, currencyDigits }, 'en-US')(1234)).toBe(shown);
});
