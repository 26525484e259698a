import type { Item, StoreType } from './store-type';

const BEER: Item[] = [
  ['Lager, 6 cans', '330 ml each, 4.6%', 980, 'beer-mug'],
  ['Pale ale, 4 cans', 'Citrus and pine, 440 ml each, 5.2%', 1190, 'clinking-beer-mugs'],
  ['Oatmeal stout', 'Dark and smooth, 500 ml, 5.8%', 420, 'beer-mug'],
  ['Dry cider, 4 bottles', '330 ml each, 5%', 890, 'green-apple'],
];

const WINE: Item[] = [
  ['Rioja red wine', 'Cherry and oak, 750 ml, 13.5%', 1390, 'wine-glass'],
  ['Pinot noir red wine', 'Light and silky, 750 ml, 13%', 1750, 'grapes'],
  ['Sauvignon blanc white wine', 'Crisp and dry, 750 ml, 12.5%', 1240, 'wine-glass_90'],
  ['Prosecco', 'Extra dry, 750 ml, 11%', 1290, 'clinking-glasses'],
  ['Champagne brut', '750 ml, 12%', 4200, 'bottle-with-popping-cork'],
];

const SPIRITS: Item[] = [
  ['Single malt whisky', 'Aged 12 years, 700 ml, 43%', 4450, 'tumbler-glass'],
  ['London dry gin', '700 ml, 41%', 2590, 'cocktail-glass'],
  ['Spiced rum', '700 ml, 38%', 2290, 'tropical-drink'],
  ['Junmai sake', '720 ml, 15%', 1980, 'sake'],
];

const EXTRAS: Item[] = [
  ['Tonic water', '4 bottles of 200 ml', 390, 'bubbles', 'any age'],
  ['Ice cubes', '2 kg bag', 250, 'ice', 'any age'],
  ['Limes', 'Net of 4', 180, 'lime', 'any age'],
  ['Roasted peanuts', 'Salted, 200 g', 240, 'peanuts', 'any age'],
];

export const bottleShop: StoreType = {
  category: 'alcohol',
  tags: ['Beer', 'Wine', 'Spirits'],
  art: 'wine-glass',
  prepMinutes: 8,
  menu: { 'Beer and cider': BEER, Wine: WINE, Spirits: SPIRITS, 'Mixers and snacks': EXTRAS },
};

export const wineMerchant: StoreType = {
  category: 'alcohol',
  tags: ['Wine', 'Champagne'],
  art: 'bottle-with-popping-cork',
  prepMinutes: 10,
  menu: { Wine: WINE, Spirits: SPIRITS },
};

export const taproom: StoreType = {
  category: 'alcohol',
  tags: ['Craft beer', 'Cider'],
  art: 'beer-mug',
  prepMinutes: 5,
  menu: { 'Beer and cider': BEER, 'Mixers and snacks': EXTRAS },
};
