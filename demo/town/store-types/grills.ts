import type { Item, StoreType } from './store-type';

const SOFT_DRINKS: Item[] = [
  ['Cola', '330 ml', 250, 'cup-with-straw'],
  ['Cloudy lemonade', 'Made here, 400 ml', 350, 'lemon'],
  ['Sparkling water', '500 ml', 220, 'droplet'],
];

export const pizza: StoreType = {
  category: 'food',
  tags: ['Wood-fired pizza', 'Pasta'],
  art: 'pizza',
  prepMinutes: 15,
  menu: {
    Pizza: [
      ['Margherita pizza', 'Tomato, mozzarella and basil', 1250, 'pizza'],
      ['Diavola pizza', 'Spicy salami and hot honey', 1450, 'hot-pepper'],
      ['Funghi pizza', 'Mushrooms, thyme and taleggio', 1390, 'brown-mushroom'],
      ['Four cheese pizza', 'No tomato, plenty of pepper', 1490, 'cheese-wedge'],
    ],
    Pasta: [
      ['Spaghetti carbonara', 'Guanciale, egg yolk and pecorino', 1380, 'spaghetti'],
      ['Aubergine lasagne', 'Baked to order. Vegetarian', 1320, 'eggplant'],
    ],
    'Sides and sweets': [
      ['Rosemary focaccia', 'With olive oil and sea salt', 520, 'flatbread'],
      ['Rocket salad', 'With parmesan and lemon', 590, 'green-salad'],
      ['Tiramisu', 'Made this morning', 650, 'shortcake'],
    ],
    Drinks: [...SOFT_DRINKS, ['House red wine', '375 ml, 13%', 950, 'wine-glass', 'adults']],
  },
};

export const burgers: StoreType = {
  category: 'food',
  tags: ['Burgers', 'Fries'],
  art: 'hamburger',
  prepMinutes: 12,
  menu: {
    Burgers: [
      ['Classic cheeseburger', 'Beef, cheddar, pickles, house sauce', 1090, 'hamburger'],
      ['Double bacon burger', 'Two patties and smoked bacon', 1440, 'bacon'],
      ['Crispy chicken burger', 'With slaw and chilli mayonnaise', 1150, 'hamburger'],
      ['Black bean burger', 'Avocado and salsa. Vegan', 1050, 'beans'],
      ['Hot dog', 'Mustard and crispy onions', 690, 'hot-dog'],
    ],
    Sides: [
      ['Fries', 'Skin on, twice cooked', 390, 'french-fries'],
      ['Onion rings', 'Eight, with smoky dip', 460, 'onion'],
      ['Hot wings', 'Six, with blue cheese dip', 780, 'poultry-leg'],
    ],
    Drinks: [['Vanilla shake', '400 ml', 540, 'soft-ice-cream'], ...SOFT_DRINKS],
  },
};

export const tacos: StoreType = {
  category: 'food',
  tags: ['Tacos', 'Burritos'],
  art: 'taco',
  prepMinutes: 10,
  menu: {
    'Tacos and burritos': [
      ['Tacos al pastor', 'Three, with pork and pineapple', 1050, 'taco'],
      ['Fish tacos', 'Three, with cabbage and lime cream', 1190, 'taco'],
      ['Chicken burrito', 'Rice, beans, cheese and salsa', 1120, 'burrito'],
      ['Sweet potato burrito', 'Black beans and chipotle. Vegan', 990, 'roasted-sweet-potato'],
    ],
    Sides: [
      ['Guacamole and chips', 'Mashed to order', 620, 'avocado'],
      ['Grilled corn', 'Chilli, lime and fresh cheese', 450, 'ear-of-corn'],
      ['Tamales', 'Two, with green salsa', 680, 'tamale'],
    ],
    Drinks: SOFT_DRINKS,
  },
};

export const mezze: StoreType = {
  category: 'food',
  tags: ['Falafel', 'Mezze'],
  art: 'stuffed-flatbread',
  prepMinutes: 10,
  menu: {
    'Wraps and plates': [
      ['Falafel wrap', 'Tahini, pickles and herbs. Vegan', 850, 'stuffed-flatbread'],
      ['Chicken shawarma', 'In flatbread, with garlic sauce', 990, 'burrito'],
      ['Lamb kofta plate', 'With rice and grilled peppers', 1480, 'meat-on-bone'],
    ],
    Mezze: [
      ['Hummus and pitta', 'With warm chickpeas', 590, 'flatbread'],
      ['Falafel', 'Six, with tahini', 560, 'falafel'],
      ['Baba ganoush', 'Smoked aubergine, pomegranate', 620, 'eggplant'],
      ['Marinated olives', 'Lemon and coriander seed', 380, 'olive'],
      ['Baklava', 'Three pieces, pistachio', 480, 'honey-pot'],
    ],
    Drinks: SOFT_DRINKS,
  },
};
