import type { Item, StoreType } from './store-type';

const COFFEE: Item[] = [
  ['Flat white', 'A double shot, 180 ml', 390, 'hot-beverage'],
  ['Filter coffee', "Today's roast, 300 ml", 320, 'hot-beverage'],
  ['Earl Grey tea', 'Loose leaf', 290, 'teapot'],
  ['Orange juice', 'Squeezed to order, 300 ml', 450, 'tangerine'],
];

export const bakery: StoreType = {
  category: 'food',
  tags: ['Bakery', 'Coffee'],
  art: 'croissant',
  prepMinutes: 5,
  menu: {
    Bread: [
      ['Country sourdough bread', 'Two days in the making, 800 g', 620, 'bread'],
      ['Baguette', 'Baked every two hours', 290, 'baguette-bread'],
      ['Sesame bagel', 'Boiled, then baked', 210, 'bagel'],
      ['Salted pretzel', 'Best while warm', 260, 'pretzel'],
    ],
    Pastries: [
      ['Butter croissant', 'Twenty-seven layers', 310, 'croissant'],
      ['Apple pie', 'A thick slice', 480, 'pie'],
      ['Chocolate chip cookie', 'Soft in the middle', 250, 'cookie'],
    ],
    Drinks: COFFEE,
  },
};

export const brunch: StoreType = {
  category: 'food',
  tags: ['Breakfast', 'Sandwiches'],
  art: 'pancakes',
  prepMinutes: 12,
  menu: {
    'All-day breakfast': [
      ['Pancake stack', 'Maple syrup and blueberries', 990, 'pancakes'],
      ['Eggs and bacon', 'Two fried eggs, hash browns, toast', 1120, 'cooking'],
      ['Avocado toast', 'Chilli, lime and seeds. Vegan', 940, 'avocado'],
      ['Belgian waffle', 'Strawberries and cream', 860, 'waffle'],
    ],
    Sandwiches: [
      ['Club sandwich', 'Chicken, bacon, tomato, lettuce', 1090, 'sandwich'],
      ['Smoked salmon bagel', 'Cream cheese and capers', 980, 'bagel'],
    ],
    Drinks: COFFEE,
  },
};

export const salads: StoreType = {
  category: 'food',
  tags: ['Salads', 'Vegetarian'],
  art: 'green-salad',
  prepMinutes: 8,
  menu: {
    Bowls: [
      ['Harvest bowl', 'Roast sweet potato, kale, quinoa', 1190, 'green-salad'],
      ['Greek salad', 'Feta, olives, tomato and cucumber', 1040, 'olive'],
      ['Sesame tofu bowl', 'Brown rice, broccoli, edamame. Vegan', 1150, 'broccoli'],
      ['Tomato soup', 'With basil and a roll', 690, 'tomato'],
    ],
    Smoothies: [
      ['Berry smoothie', 'Blueberry, banana and oats, 400 ml', 590, 'blueberries'],
      ['Green smoothie', 'Kiwi, spinach and apple, 400 ml', 590, 'kiwi-fruit'],
      ['Ginger shot', '60 ml', 290, 'ginger-root'],
    ],
  },
};

export const desserts: StoreType = {
  category: 'food',
  tags: ['Ice cream', 'Cakes'],
  art: 'ice-cream',
  prepMinutes: 5,
  menu: {
    'Ice cream': [
      ['Pistachio gelato', '500 ml tub', 890, 'ice-cream'],
      ['Vanilla soft serve', 'With a chocolate flake', 390, 'soft-ice-cream'],
      ['Raspberry sorbet', '500 ml tub. Vegan', 790, 'shaved-ice'],
    ],
    Cakes: [
      ['Strawberry shortcake', 'One slice', 560, 'shortcake'],
      ['Glazed doughnuts', 'Box of four', 780, 'doughnut'],
      ['Red velvet cupcake', 'Cream cheese icing', 380, 'cupcake'],
      ['Birthday cake', 'Serves eight, candles included', 2900, 'birthday-cake'],
    ],
    Drinks: COFFEE,
  },
};
