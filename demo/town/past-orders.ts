import type { Fulfilment } from '@home-delivery/core';

export interface PastOrder {
  daysAgo: number;
  store: string;
  /** A product that is named twice is ordered twice. */
  items: string[];
  fulfilment?: Fulfilment;
  cancelled?: boolean;
  review?: { stars: number; text: string };
}

const past = (daysAgo: number, store: string, items: string[], rest: Partial<PastOrder> = {}) => ({
  daysAgo,
  store,
  items,
  ...rest,
});
const rated = (stars: number, text = '') => ({ review: { stars, text } });
const takeaway = { fulfilment: 'takeaway' } as const;
const express = { fulfilment: 'express' } as const;

const MILK = 'Whole milk, 1 L';
const STAPLES = [MILK, MILK, 'Sourdough bread'];
const RAMEN_NIGHT = ['Tonkotsu ramen', 'Pork dumplings'];

/** The returning customer's past orders, oldest first. Each history filter picks other stores. */
export const PAST_ORDERS: PastOrder[] = [
  past(124, 'Griddle Yard', ['Classic cheeseburger', 'Fries'], rated(2, 'The fries were cold.')),
  past(103, 'Copper Still', ['London dry gin', 'Tonic water'], takeaway),
  past(86, 'Green Basket', [...STAPLES, 'Free-range eggs'], rated(5, 'Lovely bread.')),
  past(71, 'Saffron Steps', ['Butter chicken', 'Garlic naan'], rated(4)),
  past(64, 'Noodle Lantern', RAMEN_NIGHT, rated(5, 'The best broth in town.')),
  past(52, 'Willow Pharmacy', ['Ibuprofen 200 mg', 'Plasters'], { ...express, ...rated(5) }),
  past(45, 'Daybreak Market', ['Spaghetti', 'Chopped tomatoes', 'Olive oil'], rated(3)),
  past(38, 'Green Basket', [...STAPLES, 'Avocados']),
  past(27, 'Forno Piccolo', ['Margherita pizza', 'Tiramisu'], { ...takeaway, ...rated(5) }),
  past(23, 'Noodle Lantern', ['Spicy miso ramen', 'Edamame'], takeaway),
  past(19, 'Patty & Pickle', ['Crispy chicken burger'], { cancelled: true }),
  past(16, 'Cork & Barley', ['Rioja red wine', 'Lager, 6 cans'], rated(4, 'Good advice.')),
  past(12, 'Green Basket', [MILK, 'Avocados', 'Bananas']),
  past(9, 'Two Scoops', ['Pistachio gelato'], takeaway),
  past(5, 'Green Basket', [...STAPLES, 'Avocados', 'Strawberries']),
  past(4, 'Willow Pharmacy', ['Ibuprofen 200 mg', 'Paracetamol 500 mg']),
  past(3, 'Noodle Lantern', RAMEN_NIGHT),
];

/** Oldest first. */
export const SEARCHES = [
  'pizza',
  'milk, bread, ibuprofen, lager',
  'sourdough',
  'ramen',
  'ibuprofen',
];
