import { bottleShop, taproom, wineMerchant } from './store-types/alcohol';
import { curry, ramen, sushi, wok } from './store-types/asian';
import { bakery, brunch, desserts, salads } from './store-types/cafes';
import { burgers, mezze, pizza, tacos } from './store-types/grills';
import { cornerShop, deli, greengrocer, supermarket } from './store-types/groceries';
import { drugstore, pharmacy } from './store-types/medicine';
import type { StoreType } from './store-types/store-type';

interface Quirks {
  hours: string;
  deliveryRadiusKm: number;
  offersTakeaway: boolean;
  paused: boolean;
  slotCapacity: number;
  /** Per cent above or below the store type's prices. */
  markup: number;
  art: string;
}

export interface Listing extends Partial<Quirks> {
  name: string;
  type: StoreType;
  /** From the town's centre. */
  km: number;
  /** Null for a store that nobody has rated yet. */
  stars: number | null;
}

const list = (
  name: string,
  type: StoreType,
  km: number,
  stars: number | null,
  ...quirks: Partial<Quirks>[]
) =>
  quirks.reduce<Listing>((listing, quirk) => ({ ...listing, ...quirk }), {
    name,
    type,
    km,
    stars,
  });

// A store without one of these never closes, so that the demo works at any hour.
const mornings = { hours: 'Mo-Su 06:00-14:00' };
const daytime = { hours: 'Mo-Su 08:00-20:00' };
const weekdays = { hours: 'Mo-Fr 08:00-18:00; Sa 09:00-14:00' };
const lunchAndDinner = { hours: 'Tu-Su 11:30-15:00,17:00-22:30' };
const longDays = { hours: 'Mo-Su 06:00-23:00' };
const late = { hours: 'Mo-Su 10:00-02:00' };
const nights = { hours: 'Mo-Su 18:00-06:00' };

const takeawayOnly = { deliveryRadiusKm: 0 };
const deliveryOnly = { offersTakeaway: false };
const local = { deliveryRadiusKm: 3 };

/** The stores of every demo town. All are made up. */
export const DIRECTORY: Listing[] = [
  list('Noodle Lantern', ramen, 1.1, 4.8),
  list('Forno Piccolo', pizza, 1.5, 4.7, { slotCapacity: 3 }),
  list('Green Basket', supermarket, 0.8, 4.7, { art: 'broccoli' }),
  list('Willow Pharmacy', pharmacy, 0.6, 4.8),
  list('Cork & Barley', bottleShop, 1.2, 4.6),
  list('Daybreak Market', supermarket, 2.1, 4.3, { art: 'red-apple', markup: -18 }),
  list('Quayside Chemist', pharmacy, 2.8, 4.5, takeawayOnly, { art: 'pill_230', markup: 12 }),
  list('Fernhill Apothecary', pharmacy, 1.9, 4.6, weekdays, { art: 'stethoscope', markup: -6 }),

  list('Patty & Pickle', burgers, 0.9, 4.5),
  list('Tidepool Sushi', sushi, 1.7, 4.7, late, { slotCapacity: 2 }),
  list('Casa Limón', tacos, 1.3, 4.6),
  list('Saffron Steps', curry, 2, 4.6),
  list('Olive & Sumac', mezze, 0.7, 4.4, late),
  list('Early Crumb', bakery, 0.4, 4.9, mornings, local),
  list('Sprout Kitchen', salads, 1, 4.3, longDays),
  list('Basil Boat', wok, 1.8, 4.4),
  list('Sunny Side Diner', brunch, 1.4, 4.2),
  list('Two Scoops', desserts, 0.5, 4.7, takeawayOnly),
  list('Midnight Slice', pizza, 2.3, 3.9, nights, { markup: -20 }),
  list('Broth Brothers', ramen, 2.5, 4.4, takeawayOnly, { art: 'dumpling', markup: -10 }),
  list("Nonna Lucia's", pizza, 2.2, 4.8, lunchAndDinner, { art: 'spaghetti', markup: 15 }),
  list('Griddle Yard', burgers, 2.6, 3.7, deliveryOnly, { art: 'french-fries', markup: -12 }),
  list('Paper Crane', sushi, 2.4, 4.2, { art: 'bento-box', markup: -8 }),
  list('La Cometa Azul', tacos, 2.7, 4.1, nights, { art: 'burrito', markup: 5 }),
  list('Tiffin Room', curry, 1.6, null, longDays, { art: 'pot-of-food', markup: -5 }),
  list('Chickpea Corner', mezze, 1.9, 4.5, takeawayOnly, { art: 'falafel', markup: -10 }),
  list('Millstone Bakehouse', bakery, 1.6, 4.6, takeawayOnly, { art: 'baguette-bread' }),
  list('Steam & Ladle', ramen, 2.9, 4, late, { art: 'pot-of-food', markup: 8 }),
  list('Red Ember Wok', wok, 2.8, 2.8, late, deliveryOnly, { art: 'hot-pepper', markup: -15 }),
  list('Waffle Window', brunch, 1.2, 4.5, { art: 'waffle', paused: true }),
  list('Sugar Moth', desserts, 2.2, 4.4, late, { art: 'doughnut', markup: 10 }),
  list('Field Notes Café', salads, 2.5, 4.1, daytime, local, { art: 'hot-beverage' }),

  list('Corner Pantry', cornerShop, 0.3, 4.1, local, { markup: 15 }),
  list('Orchard Row', greengrocer, 1.3, 4.8, daytime, { art: 'strawberry', markup: 8 }),
  list('Harbour Foods', supermarket, 2.6, 4.2, longDays, { markup: -6 }),
  list('Night Owl Mart', cornerShop, 1.7, 3.8, nights, { art: 'owl', markup: 22 }),
  list('Block & Cleaver', deli, 1.5, 4.7, weekdays, { markup: 12, slotCapacity: 2 }),
  list('Root & Stem', greengrocer, 2, 4.5, takeawayOnly, { markup: -10 }),
  list('Penny Cart', supermarket, 2.9, 3.6, takeawayOnly, { art: 'shopping-bags', markup: -24 }),
  list('The Cheese Cave', deli, 2.3, 4.9, daytime, { art: 'cheese-wedge', markup: 18 }),
  list('Dash Grocer', cornerShop, 1.1, 4.3, deliveryOnly, { art: 'banana', markup: 10 }),
  list('Meadow Wholefoods', supermarket, 1.8, 4.6, longDays, { art: 'avocado', markup: 20 }),
  list('Wicker Basket', cornerShop, 2.4, null, { art: 'basket', markup: 4 }),

  list('Beacon Pharmacy', pharmacy, 1.6, 4.4, { art: 'pill_190', markup: 6 }),
  list('Clover Health', drugstore, 1, 4.2, longDays, { art: 'four-leaf-clover', markup: -12 }),
  list('Nightingale Chemist', pharmacy, 2.4, 4.7, nights, { art: 'thermometer', markup: 15 }),
  list('Everyday Care', drugstore, 2.1, 3.9, { markup: -8 }),
  list('Juniper Dispensary', pharmacy, 2.7, 4.3, daytime, local, { art: 'herb', markup: 3 }),
  list('Patch & Mend', drugstore, 1.4, 4, takeawayOnly, { art: 'adhesive-bandage' }),
  list('Parkside Pharmacy', pharmacy, 0.9, 4.5, { art: 'pill_290', paused: true, markup: 4 }),

  list('Hop Harbour', taproom, 0.9, 4.7, { markup: 6 }),
  list('The Tilted Vine', wineMerchant, 1.7, 4.8, late, { art: 'grapes', markup: 12 }),
  list('Copper Still', bottleShop, 2.2, 4.4, { art: 'tumbler-glass', markup: 8 }),
  list('Bottle Depot', bottleShop, 2.9, 3.8, takeawayOnly, { art: 'beer-mug', markup: -18 }),
  list('Last Orders', bottleShop, 1.4, 4, nights, { art: 'cocktail-glass', markup: 20 }),
  list('Foundry Brewing', taproom, 2.5, 4.6, takeawayOnly, { art: 'clinking-beer-mugs' }),
  list('Cellar Door', wineMerchant, 2, 4.5, daytime, { slotCapacity: 2 }),
  list('Fizz & Co', wineMerchant, 2.6, 4.2, deliveryOnly, { art: 'clinking-glasses', markup: -5 }),
  list('Ferry Inn Off-Sales', taproom, 1.9, 3.4, longDays, local, { markup: -10 }),
  list('Little Tiki', bottleShop, 2.3, null, late, { art: 'tropical-drink', markup: 5 }),
];

export const ART_IN_USE = new Set(
  DIRECTORY.flatMap(({ type, art = type.art }) => [
    art,
    ...Object.values(type.menu).flatMap((items) => items.map(([, , , itemArt]) => itemArt)),
  ]),
);
