import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeChoices, idsOf, lineKey, priceCart, priceChoices, sum } from '../src';

const rules = { feeBaseMinor: 190, feePerKmMinor: 100 };

/** A product with any options, and any of its choices in any order. */
const anyLine = fc
  .record({
    priceMinor: fc.nat(100_000),
    qty: fc.integer({ min: 1, max: 20 }),
    groups: fc.array(
      fc.record({
        min: fc.nat(1),
        max: fc.integer({ min: 1, max: 4 }),
        choices: fc.array(
          fc.record({ priceMinor: fc.nat(5000), inStock: fc.nat(9).map(Boolean) }),
          { minLength: 1, maxLength: 4 },
        ),
      }),
      { maxLength: 3 },
    ),
  })
  .chain(({ priceMinor, qty, groups }) => {
    const options = groups.map(({ choices, ...limits }, at) => ({
      ...{ id: `${at}`, name: `Option ${at}`, ...limits },
      choices: choices.map((choice, index) => ({
        ...choice,
        id: `${at}.${index}`,
        name: 'Choice',
      })),
    }));
    return fc
      .shuffledSubarray(options.flatMap((option) => option.choices))
      .map((picked) => ({ product: { priceMinor, options }, qty, picked }));
  });

test('line prices add up with any choices, in whatever order they were made', () => {
  fc.assert(
    fc.property(fc.array(anyLine, { minLength: 1, maxLength: 5 }), (asked) => {
      let expected = 0;
      const lines = asked.map(({ product, qty, picked }) => {
        const unit = priceChoices(product, idsOf(picked));
        expect(unit).toEqual(priceChoices(product, idsOf(picked).reverse()));
        expect(unit.priceMinor - sum(unit.choices.map((each) => each.priceMinor))).toBe(
          product.priceMinor,
        );
        for (const part of [product, ...picked]) expected += qty * part.priceMinor;
        return { qty, priceMinor: unit.priceMinor };
      });
      const basket = { storeId: 's', fulfilment: 'takeaway', distanceKm: 0, lines } as const;
      expect(priceCart([basket], null, rules).totalMinor).toBe(expected);
    }),
  );
});

test('choices pass only within every limit, and in stock', () => {
  fc.assert(
    fc.property(anyLine, ({ product, picked }) => {
      const fits = product.options.every(({ id, min, max }) => {
        const count = picked.filter((choice) => choice.id.startsWith(`${id}.`)).length;
        return min <= count && count <= max;
      });
      const stock = picked.some((choice) => !choice.inStock) ? 'out_of_stock' : null;
      expect(priceChoices(product, idsOf(picked)).problem).toBe(fits ? stock : 'invalid_choices');
      expect(priceChoices(product, [...idsOf(picked), 'other']).problem).toBe('invalid_choices');
    }),
  );
});

test('a line is told from another by its product, its set of choices and its note', () => {
  expect(lineKey('p', ['a', 'b'])).toBe(lineKey('p', ['b', 'a'], ''));
  expect(
    new Set([lineKey('p'), lineKey('q'), lineKey('p', ['a']), lineKey('p', [], 'a')]).size,
  ).toBe(4);
});

test('choices are described under their options', () => {
  const chosen = [
    ['Size', 'Large'],
    ['Leave out', 'Onion'],
    ['Leave out', 'Garlic'],
  ];
  expect(describeChoices(chosen.map(([optionName, name]) => ({ optionName, name })))).toEqual([
    'Size: Large',
    'Leave out: Onion, Garlic',
  ]);
});
