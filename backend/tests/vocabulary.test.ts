import { fold } from '@home-delivery/core';
import { icons } from '@iconify-json/fluent-emoji';
import { describe, expect, test } from 'vitest';
import { builtInKinds, isA, NEUTRAL_PICTURE } from '../src/services/vocabulary/kinds';
import { kindOfProduct, kindsOfStore } from '../src/services/vocabulary/recognise';
import { Vocabulary } from '../src/services/vocabulary/vocabulary';

const english = new Vocabulary('US');

describe('the vocabulary', () => {
  const kinds = builtInKinds();

  test('gives each English name one meaning', () => {
    const names = kinds.flatMap((kind) => kind.names.en.map((name) => ({ name, kind })));
    const misread = names
      .filter(({ name }) => /^[a-z\d]/.test(fold(name)) && !name.endsWith('[uk]'))
      .filter(({ name, kind }) => english.named(name) !== kind);
    expect(misread.map(({ name }) => name)).toEqual([]);
  });

  test('has only pictures that exist', () => {
    const pictures = new Set([NEUTRAL_PICTURE, ...kinds.map(({ picture }) => picture)]);
    expect([...pictures].filter((name) => !icons.icons[name])).toEqual([]);
  });

  test('reads chips by the region', () => {
    expect(english.named('chips')?.name).toBe('crisps');
    expect(new Vocabulary('GB').named('chips')?.name).toBe('fries');
  });

  test("takes an operator's words over its own", () => {
    const local = new Vocabulary('US', [
      { word: 'Sucker', means: 'ice lolly' },
      { word: 'stotties', means: "Gregg's flat bread" },
    ]);
    expect(local.named('suckers')?.name).toBe('ice lolly');
    expect(isA(local.named('stotties'), local.named('bread'))).toBe(true);
  });
});

describe('a product is recognised', () => {
  test.each([
    ['Whole milk, 1 L', 'Everyday', 'whole milk'],
    ['Milk chocolate', 'Everyday', 'milk chocolate'],
    ['Cheddar cheese slices', 'Everyday', 'cheddar'],
    ['Yogurt Strawberry 150 g', 'Everyday', 'yogurt'],
    ['Yogurt covered raisins', 'Everyday', 'raisin'],
    ['Tuna in olive oil', 'Everyday', 'tuna'],
    ['Ham, leek and cheese pie', 'Everyday', 'pie'],
    ['Ginger beer', 'Beer & wine', 'ginger beer'],
    ['Baby spinach', 'Everyday', 'spinach'],
    ['Apple Jacks', 'Everyday', undefined],
    ['Sugar free', 'Everyday', undefined],
    ['Cat food, tuna', 'Everyday', 'cat food'],
    ['Kitten chicken in gravy', 'Everyday', 'cat food'],
    ['Beef stew', 'Dog food', 'dog food'],
    ['Flying Dog IPA', 'Everyday', 'ipa'],
    ['Hot dog', 'Everyday', 'hot dog'],
    ['Pepperoni', 'Pizzas', 'pizza'],
    ['Garlic bread', 'Pizzas', 'garlic bread'],
    ['Ice cream chocolate fudge brownie', 'Ice cream', 'ice cream'],
    ['Orange', 'Drinks', 'drink'],
    ['Butter', 'Baking', 'butter'],
    ['Chopped tomatoes', 'Tins & pasta', 'canned tomatoes'],
    ['Hop House 13', 'Beer & wine', 'alcohol'],
    ['Ibuprofen 200 mg tablets', 'Everyday', 'ibuprofen'],
    ['Liquorice', 'Everyday', 'liquorice'],
  ])('%s under %s as %s', (name, section, kind) => {
    expect(kindOfProduct(english, { name, section })?.name).toBe(kind);
  });

  test.each([
    ['FI', 'Luomukevytmaito', 'semi-skimmed milk'],
    ['FI', 'Maitosuklaa', 'milk chocolate'],
    ['FI', 'Omenat', 'apple'],
    ['FI', 'Lohifilee', 'salmon'],
    ['SE', 'Hushållsost', 'cheese'],
    ['SE', 'Sparris', 'asparagus'],
    ['NL', 'Scharreleieren', 'egg'],
    ['DE', 'Kartoffeln', 'potato'],
    ['DE', 'Reis', 'rice'],
    ['US', 'Weidemilch', 'milk'],
  ])('in %s, %s as %s', (country, name, kind) => {
    expect(kindOfProduct(new Vocabulary(country), { name, section: '-' })?.name).toBe(kind);
  });

  test('by a keyword where its name says nothing', () => {
    const product = { name: 'Walkers Ready Salted', section: 'Snacks', keywords: ['crisps'] };
    expect(kindOfProduct(english, product)?.name).toBe('crisps');
  });
});

test('a store is recognised by its name, tags and category', () => {
  const store = { name: 'Orange Pizzeria', tags: ['thai'], category: 'food' as const };
  const names = kindsOfStore(english, store).map(({ name }) => name);
  expect(names).toEqual(['pizzeria', 'thai', 'pizza', 'restaurant']);
});
