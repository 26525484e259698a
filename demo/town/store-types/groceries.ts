import type { Item, StoreType } from './store-type';

const DAIRY: Item[] = [
  ['Whole milk, 1 L', 'Fresh, 3.5% fat', 189, 'glass-of-milk'],
  ['Oat milk, 1 L', 'Unsweetened, froths well', 279, 'beverage-box'],
  ['Free-range eggs', 'Box of 12, large', 429, 'egg'],
  ['Salted butter', '250 g', 349, 'butter'],
  ['Mature cheddar', 'Aged 12 months, 350 g', 549, 'cheese-wedge'],
  ['Greek yoghurt', 'Plain, 500 g', 319, 'bowl-with-spoon'],
];

const BAKERY: Item[] = [
  ['Sourdough bread', '600 g loaf', 420, 'bread'],
  ['Wholemeal bread', 'Sliced, 800 g', 299, 'bread'],
  ['Baguette', 'Baked in store', 199, 'baguette-bread'],
  ['Croissants', 'Pack of 4', 389, 'croissant'],
];

const FRUIT: Item[] = [
  ['Avocados', 'Two, ready to eat', 298, 'avocado'],
  ['Bananas', 'Bunch of 5', 149, 'banana'],
  ['Red apples', 'Bag of 6', 329, 'red-apple'],
  ['Strawberries', '400 g', 399, 'strawberry'],
  ['Lemons', 'Net of 4, unwaxed', 179, 'lemon'],
  ['Seedless grapes', '500 g', 349, 'grapes'],
];

const VEGETABLES: Item[] = [
  ['Vine tomatoes', '500 g', 269, 'tomato'],
  ['Broccoli', 'One head', 169, 'broccoli'],
  ['Carrots', '1 kg', 129, 'carrot'],
  ['Potatoes', 'For roasting or mash, 2 kg', 279, 'potato'],
  ['Red onions', '1 kg', 159, 'onion'],
  ['Baby spinach', 'Washed, 200 g', 229, 'leafy-green'],
];

const MEAT_AND_FISH: Item[] = [
  ['Chicken thighs', 'Free-range, 600 g', 649, 'poultry-leg'],
  ['Sirloin steak', 'Aged 28 days, 250 g', 899, 'cut-of-meat'],
  ['Smoked bacon', '8 rashers', 449, 'bacon'],
  ['Salmon fillets', 'Two, 260 g', 799, 'fish'],
];

const CUPBOARD: Item[] = [
  ['Spaghetti', 'Durum wheat pasta, 500 g', 159, 'spaghetti'],
  ['Basmati rice', '1 kg', 329, 'cooked-rice'],
  ['Chopped tomatoes', '400 g tin', 109, 'canned-food'],
  ['Olive oil', 'Extra virgin, 500 ml', 749, 'olive'],
  ['Ground coffee', 'Medium roast, 250 g', 599, 'hot-beverage'],
  ['Peanut butter', 'Crunchy, 340 g', 329, 'peanuts'],
  ['Wildflower honey', '340 g', 489, 'honey-pot'],
];

const SNACKS: Item[] = [
  ['Dark chocolate', '70% cocoa, 100 g', 249, 'chocolate-bar'],
  ['Salted popcorn', '90 g', 179, 'popcorn'],
  ['Instant ramen', 'Miso flavour, pack of 3', 299, 'steaming-bowl'],
  ['Orange juice', 'Not from concentrate, 1 L', 339, 'tangerine'],
  ['Cola', '1.5 L', 219, 'cup-with-straw'],
  ['Still water', '6 bottles of 1.5 L', 349, 'droplet'],
];

const HOUSEHOLD: Item[] = [
  ['Toilet paper', '9 rolls, recycled', 599, 'roll-of-paper'],
  ['Washing-up liquid', 'Lemon, 500 ml', 219, 'bubbles'],
  ['Kitchen sponges', 'Pack of 6', 169, 'sponge'],
  ['AA batteries', 'Pack of 4', 449, 'battery'],
];

const BABY_AND_PETS: Item[] = [
  ['Nappies, size 4', 'Pack of 44', 899, 'baby'],
  ['Baby wipes', 'Unscented, pack of 64', 189, 'baby-bottle'],
  ['Cat food, tuna', '12 pouches', 549, 'cat-face'],
];

const BEER_AND_WINE: Item[] = [
  ['Lager, 6 cans', '330 ml each, 4.6%', 990, 'beer-mug', 'adults'],
  ['Merlot red wine', '750 ml, 13.5%', 1050, 'wine-glass', 'adults'],
];

export const supermarket: StoreType = {
  category: 'grocery',
  tags: ['Supermarket', 'Fresh produce'],
  art: 'shopping-cart',
  prepMinutes: 10,
  menu: {
    'Dairy and eggs': DAIRY,
    Bakery: BAKERY,
    Fruit: FRUIT,
    Vegetables: VEGETABLES,
    'Meat and fish': MEAT_AND_FISH,
    Cupboard: CUPBOARD,
    'Snacks and drinks': SNACKS,
    Household: HOUSEHOLD,
    'Baby and pets': BABY_AND_PETS,
    'Beer and wine': BEER_AND_WINE,
  },
};

export const cornerShop: StoreType = {
  category: 'grocery',
  tags: ['Corner shop', 'Snacks'],
  art: 'convenience-store',
  prepMinutes: 5,
  menu: {
    'Dairy and eggs': DAIRY,
    Bakery: BAKERY,
    'Snacks and drinks': SNACKS,
    Household: HOUSEHOLD,
  },
};

export const greengrocer: StoreType = {
  category: 'grocery',
  tags: ['Fruit and vegetables', 'Organic'],
  art: 'carrot',
  prepMinutes: 10,
  menu: { Fruit: FRUIT, Vegetables: VEGETABLES, 'Dairy and eggs': DAIRY },
};

export const deli: StoreType = {
  category: 'grocery',
  tags: ['Butcher', 'Deli'],
  art: 'cut-of-meat',
  prepMinutes: 12,
  menu: { 'Meat and fish': MEAT_AND_FISH, 'Dairy and eggs': DAIRY, Cupboard: CUPBOARD },
};
