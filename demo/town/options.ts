import type { ProductOption } from '@home-delivery/core';
import { slug } from './slug';

/** Each choice's price, or null for one that has sold out. */
type Prices = Record<string, number | null>;

const option = (name: string, min: number, max: number, prices: Prices): ProductOption => ({
  id: slug(name),
  name,
  min,
  max,
  choices: Object.entries(prices).map(([choice, priceMinor]) => ({
    id: slug(`${name} ${choice}`),
    name: choice,
    priceMinor: priceMinor ?? 0,
    inStock: priceMinor !== null,
  })),
});
const oneOf = (name: string, prices: Prices) => option(name, 1, 1, prices);
const upTo = (max: number, name: string, prices: Prices) => option(name, 0, max, prices);

const MILK = oneOf('Milk', { Whole: 0, Skimmed: 0, Oat: 50, Soy: 50 });
const HEAT = oneOf('Heat', { Medium: 0, Mild: 0, Hot: 0 });

/** By the end of a restaurant's item's name. */
const OPTIONS: [RegExp, ProductOption[]][] = [
  [
    /pizza$/,
    [
      oneOf('Size', { 'Regular, 30 cm': 0, 'Large, 40 cm': 450 }),
      upTo(3, 'Toppings', {
        Mushrooms: 120,
        Olives: 120,
        'Red onion': 90,
        Salami: 190,
        Burrata: null,
      }),
    ],
  ],
  [
    /burger$/,
    [
      upTo(1, 'Make it a meal', { 'Fries and a cola': 490, 'Onion rings and a cola': 550 }),
      upTo(3, 'Leave out', { Onion: 0, Lettuce: 0, Sauce: 0 }),
    ],
  ],
  [/ramen$/, [upTo(3, 'Extras', { 'Soft egg': 150, Noodles: 200, Nori: 80, Sweetcorn: 80 })]],
  [/burrito$/, [HEAT, upTo(2, 'Extras', { Guacamole: 150, Jalapeños: 60 })]],
  [/(wrap|shawarma)$/, [option('Sauces', 1, 2, { Tahini: 0, Garlic: 0, Chilli: 0, Amba: 50 })]],
  [/(curry|Pad thai|rogan josh|Chana masala)$/, [HEAT]],
  [/Flat white$/, [MILK, upTo(2, 'Extras', { 'Another shot': 70, 'Vanilla syrup': 50 })]],
  [/bubble tea$/, [oneOf('Sweetness', { Regular: 0, Half: 0, None: 0 })]],
  [/Eggs and bacon$/, [oneOf('Eggs', { Fried: 0, Scrambled: 0, Poached: 0 })]],
  [/bowl$/, [upTo(2, 'Add', { Avocado: 190, Falafel: 220, Halloumi: 250 })]],
];

export const optionsFor = (name: string) => OPTIONS.find(([ending]) => ending.test(name))?.[1];

/** The first choices of each required option. In the town they cost nothing. */
export const usualChoices = ({ options = [] }: { options?: ProductOption[] }) =>
  options.flatMap(({ choices, min }) => choices.slice(0, min).map(({ id }) => id));
