import type { Item, StoreType } from './store-type';

const TEAS: Item[] = [
  ['Jasmine tea', 'A pot for one', 290, 'teacup-without-handle'],
  ['Brown sugar bubble tea', 'With tapioca pearls, 500 ml', 520, 'bubble-tea'],
  ['Yuzu lemonade', 'Made here, 400 ml', 390, 'cup-with-straw'],
];

export const ramen: StoreType = {
  category: 'food',
  tags: ['Ramen', 'Dumplings'],
  art: 'steaming-bowl',
  prepMinutes: 15,
  menu: {
    Ramen: [
      ['Tonkotsu ramen', 'Pork broth, chashu, soft egg, spring onion', 1390, 'steaming-bowl'],
      ['Spicy miso ramen', 'Minced pork, sweetcorn, chilli oil', 1420, 'hot-pepper'],
      ['Shoyu ramen', 'Clear chicken broth, bamboo shoots, nori', 1290, 'steaming-bowl'],
      ['Mushroom ramen', 'Shiitake broth, tofu, pak choi. Vegan', 1250, 'brown-mushroom'],
    ],
    'Small plates': [
      ['Pork dumplings', 'Six, pan-fried, with black vinegar', 750, 'dumpling'],
      ['Vegetable gyoza', 'Six, with cabbage and ginger', 690, 'dumpling'],
      ['Chicken karaage', 'Twice fried, with lemon mayonnaise', 790, 'poultry-leg'],
      ['Edamame', 'With sea salt', 420, 'pea-pod'],
      ['Mochi', 'Matcha, strawberry and sesame', 490, 'dango'],
    ],
    Drinks: TEAS,
  },
};

export const sushi: StoreType = {
  category: 'food',
  tags: ['Sushi', 'Bento'],
  art: 'sushi',
  prepMinutes: 20,
  menu: {
    Sushi: [
      ['Salmon nigiri', 'Six pieces', 1050, 'sushi'],
      ['Tuna maki', 'Eight pieces, with wasabi and ginger', 890, 'sushi'],
      ['Avocado roll', 'Eight pieces, with cucumber. Vegan', 740, 'avocado'],
      ["Chef's platter", 'Eighteen pieces, enough for two', 2650, 'bento-box'],
    ],
    'From the kitchen': [
      ['Teriyaki bento', 'Chicken, rice, pickles and salad', 1450, 'bento-box'],
      ['Prawn tempura', 'Five, with dipping sauce', 980, 'fried-shrimp'],
      ['Onigiri', 'Rice ball with pickled plum', 350, 'rice-ball'],
      ['Miso soup', 'Tofu and wakame', 360, 'bowl-with-spoon'],
    ],
    Drinks: TEAS,
  },
};

export const wok: StoreType = {
  category: 'food',
  tags: ['Thai', 'Noodles'],
  art: 'takeout-box',
  prepMinutes: 15,
  menu: {
    'From the wok': [
      ['Pad thai', 'Rice noodles, prawns, peanuts, lime', 1340, 'takeout-box'],
      ['Basil chicken', 'Hot, with rice and a fried egg', 1260, 'hot-pepper'],
      ['Pineapple fried rice', 'Cashews and curry spices. Vegetarian', 1150, 'pineapple'],
    ],
    'Curries and soups': [
      ['Green curry', 'Chicken, coconut, aubergine, rice', 1390, 'curry-rice'],
      ['Tom yum', 'Hot and sour prawn soup', 890, 'pot-of-food'],
    ],
    Sides: [
      ['Chicken satay', 'Four skewers, peanut sauce', 720, 'oden'],
      ['Jasmine rice', 'Steamed', 280, 'cooked-rice'],
      ['Mango sticky rice', 'With coconut cream', 640, 'mango'],
    ],
    Drinks: TEAS,
  },
};

export const curry: StoreType = {
  category: 'food',
  tags: ['Indian', 'Curry'],
  art: 'curry-rice',
  prepMinutes: 20,
  menu: {
    Curries: [
      ['Butter chicken', 'Mild tomato and cream sauce, with rice', 1450, 'curry-rice'],
      ['Lamb rogan josh', 'Slow-cooked, medium hot', 1590, 'pot-of-food'],
      ['Chana masala', 'Chickpeas, ginger and tomato. Vegan', 1120, 'shallow-pan-of-food'],
      ['Palak paneer', 'Spinach and fresh cheese', 1260, 'leafy-green'],
    ],
    Sides: [
      ['Garlic naan', 'From the tandoor', 340, 'flatbread'],
      ['Samosas', 'Three, with potato and peas', 560, 'dumpling'],
      ['Pilau rice', 'Basmati with saffron', 360, 'cooked-rice'],
    ],
    Drinks: [
      ['Mango lassi', '400 ml', 420, 'mango'],
      ['Masala chai', 'Sweet and spiced', 320, 'hot-beverage'],
    ],
  },
};
