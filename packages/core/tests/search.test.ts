import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fold, GRADE, gradeProduct, gradeStore, phraseOf, shownRating, termsOf } from '../src';

const wordsOf = (text) => termsOf(text).map((term) => term.text);

describe('words', () => {
  test.each([
    ['Joe’s  CAFÉ-bar!', ['joes', 'cafe', 'bar']],
    ['Ibuprofen 200mg', ['ibuprofen', '200', 'mg']],
    ['0,5 L and 1,000 IU', ['0.5', 'l', 'and', '1000', 'iu']],
    ['Ｏｒｅｏ™ Smørrebrød', ['oreo', 'smorrebrod']],
    ['牛乳1L', ['牛乳', '1', 'l']],
    ['दूध', ['दूध']],
    ['%%', ['%%']],
    ['  ', []],
  ])('of %s are %j', (text, words) => {
    expect(wordsOf(text)).toEqual(words);
  });

  test.each([
    ['egg', 'eggs'],
    ['berry', 'berries'],
    ['cookie', 'cookies'],
    ['pie', 'pies'],
    ['tomato', 'tomatoes'],
    ['peach', 'peaches'],
    ['cheese', 'cheeses'],
    ['glass', 'glasses'],
    ['chili', 'chilies'],
    ['leaf', 'leaves'],
    ['olive', 'olives'],
  ])('%s and %s are one word', (singular, plural) => {
    expect(termsOf(singular)[0].stem).toBe(termsOf(plural)[0].stem);
  });

  test('fold alike however their accents are encoded', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
    });
    fc.assert(property);
  });
});

describe('grades', () => {
  test.each([
    ['Milk, 1 L', 'same'],
    ['2% milk 500 ml', 'same'],
    ['Whole milk', 'kind'],
    ['Oat milk with vanilla', 'kind'],
    ['Milk chocolate', 'mentioned'],
    ['Coffee with milk', 'mentioned'],
    ['Banana milkshake', 'kindBegun'],
    ['Milkshake powder', 'begun'],
    ['Buttermilk', 'none'],
  ])('%s is, for "milk": %s', (name, grade) => {
    expect(gradeProduct(phraseOf(name), termsOf('milk'))).toBe(GRADE[grade]);
  });

  test('any name of a store is an exact match for itself', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(gradeStore([phraseOf(name)], termsOf(name))).toBe(GRADE.storeName);
    });
    fc.assert(property);
  });
});

test('a rating is shown to one decimal, with halves rounded up', () => {
  expect([4.44, 4.45, (4.45 * 3) / 3, 3.95].map(shownRating)).toEqual([4.4, 4.5, 4.5, 4]);
});
