import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_QTY, packOf, packsFor, readListLine, splitList } from '../src';

test.each([
  ['milk, 2 eggs; Milk', ['Milk', '2 eggs']],
  ['Lager, 6 cans', ['Lager, 6 cans']],
  ['Whole milk, 1 L, cola 1,5 l,bread', ['Whole milk, 1 L', 'cola 1,5 l', 'bread']],
  ['butter, unsalted, 1 onion, finely chopped', ['butter, unsalted', '1 onion, finely chopped']],
  ['12 eggs, separated, baked beans', ['12 eggs, separated', 'baked beans']],
  ['apples (red, not green), rice', ['apples (red, not green)', 'rice']],
  ['Shopping list\n# Fresh\n- [ ] milk\n\nDairy:\n☐ eggs\n1.bananas', ['milk', 'eggs', 'bananas']],
  ['Fruit: apples, pears\nmilk: 2 litres', ['apples', 'pears', 'milk: 2 litres']],
  ['1.5 kg flour\n7up\n🍌, 🥛', ['1.5 kg flour', '7up', '🍌', '🥛']],
])('%j has the items %j', (text, items) => {
  expect(splitList(text)).toEqual(items);
  expect(splitList(items.join(', '))).toEqual(items);
});

test.each([
  ['2 bananas', 'bananas', { count: 2 }],
  ['milk x2', 'milk', { packs: 2 }],
  ['2x milk', 'milk', { packs: 2 }],
  ['eggs x12', 'eggs', { count: 12 }],
  ['lemons (3)', 'lemons', { count: 3 }],
  ['a dozen eggs', 'eggs', { count: 12 }],
  ['half a dozen eggs', 'eggs', { count: 6 }],
  ['500g carrots', 'carrots', { size: 500 }],
  ['1,5 kg perunoita', 'perunoita', { size: 1500 }],
  ['1½ l milk', 'milk', { size: 1500 }],
  ['a loaf of bread', 'bread', { packs: 1 }],
  ['a couple of bags of crisps', 'crisps', { packs: 2 }],
  ['2-3 onions, chopped', 'onions', { count: 3 }],
  ['2 x 400g tins of tomatoes', 'tomatoes', { packs: 2, size: 400, pieces: 1 }],
  ['2 six-packs of beer', 'beer', { packs: 2, pieces: 6 }],
  ['Lager, 6 cans', 'Lager', { pieces: 6 }],
  ['3 tablespoons sugar', 'sugar', { packs: 1 }],
  ['kaksi pakettia voita', 'voita', { packs: 2 }],
  ["don't forget eggs for the cake!", 'eggs', {}],
  ['6 rolls', 'rolls', { count: 6 }],
  ['7up', '7up', {}],
  ['2% milk', '2% milk', {}],
  ['00 flour', '00 flour', {}],
  ['ibuprofen 200 mg', 'ibuprofen 200 mg', {}],
  ['nappies size 4', 'nappies size 4', {}],
  ['can opener', 'can opener', {}],
  ['pound cake', 'pound cake', {}],
  ['food for cats', 'food for cats', {}],
])('%j asks for %j', (line, thing, amount) => {
  const read = readListLine(line);
  expect({ thing: read.thing, amount: read.amount }).toEqual({ thing, amount });
});

test.each([
  ['a dozen eggs', 'Eggs, 6 pack', 55, 2],
  ['a dozen eggs', 'Eggs', 55, 1],
  ['2 bananas', 'Bunch of 5', 120, 1],
  ['2 bananas', 'Banana', 120, 2],
  ['10 apples', 'Apples 1 kg', 120, 2],
  ['1,5 kg potatoes', 'Potatoes 500 g', 120, 3],
  ['1 lb butter', 'Butter 450 g', 0, 1],
  ['500g carrots', 'Carrots', 120, 1],
  ['2 milk', 'Milk, 1 L', 0, 2],
  ['3 l water', 'Water 6 x 500 ml', 0, 1],
  ['12 beers', 'Lager, 6 cans', 0, 2],
  ['2 × Lager, 6 cans', 'Lager, 6 cans', 0, 2],
  ['2 toilet paper', 'Toilet paper, 9 rolls', 0, 2],
  ['99 kg rice', 'Rice 1 kg', 0, MAX_QTY],
])('%j of %j', (line, product, pieceGrams, packs) => {
  const { amount, thing } = readListLine(line);
  expect(packsFor(amount, packOf(product), { pieceGrams, isPlural: thing.endsWith('s') })).toBe(
    packs,
  );
});

test('any line gives a number of packs that a cart can hold', () => {
  const word = fc.constantFrom(
    ...'0 2 1/0 ½ 1,5 . x × kg ct of a dozen pack ( ) , milk'.split(' '),
  );
  const text = fc.array(word, { maxLength: 7 }).map((words) => words.join(' '));
  const property = fc.property(text, text, (line, product) => {
    const packs = packsFor(readListLine(line).amount, packOf(product), {
      pieceGrams: 55,
      isPlural: true,
    });
    return Number.isInteger(packs) && packs >= 1 && packs <= MAX_QTY;
  });
  fc.assert(property, { numRuns: 500 });
});
