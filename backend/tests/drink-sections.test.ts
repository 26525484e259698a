import { expect, test } from 'vitest';
import { isDrinkSection } from '../src/services/catalog/drink-sections';

const sections = (list: string) => list.trim().split(/\s*\|\s*/);

test('sections of alcoholic drinks are known in many languages', () => {
  const drinks = sections(`
    Beer & wine | BEERS/ALES | Wines | Craft beer | Spirits & mixers | Drinks > Red wine | Liquor |
    Beer, cider and ginger ale | Beer & alcohol-free | Gin & tonic | Alcoholic beverages | Whisky |
    Wine & snacks | Hard seltzer | Low alcohol | Bier & Wein | Rotweine | Spirituosen | Weißbier |
    Bières et cidres | Vins rouges | Cervezas y vinos | Bebidas alcohólicas | Vinhos | Birre |
    Oluet ja siiderit | Punaviinit | Öl | Øl | Rödvin | Wijnen | Piwo | Пиво | Κρασιά |
    ビール | お酒 | 葡萄酒 | 맥주`);
  expect(drinks.filter((section) => !isDrinkSection(section))).toEqual([]);
});

test('their namesakes, and drinks without alcohol, are not', () => {
  const others = sections(`
    Ginger beer & mixers | Alcohol-free | Wine gums | Alcohol-free beer | Non-alcoholic drinks |
    Alcohol-free beer & wine | Beer 0.0% | Root beer | Ginger ale | Wine vinegar | Cider vinegars |
    Wine glasses | Cocktail sausages | Fruit cocktails | Rubbing alcohol | Scotch eggs | Drinks |
    Ginger | Kale | Beer snacks | Alkoholfreies Bier | Schwein | Wildschwein | Essig & Öl | Öle |
    Bières sans alcool | Vinaigre de vin | Cerveza sin alcohol | Alkoholittomat oluet | Viinietikat |
    Vol-au-vent | Weingummi | ノンアルコールビール | Everyday`);
  expect(others.filter(isDrinkSection)).toEqual([]);
});
