import type { Item, StoreType } from './store-type';

const OVER_THE_COUNTER: StoreType['menu'] = {
  'Cold and allergy': [
    ['Cetirizine 10 mg', '30 tablets, for hay fever', 590, 'blossom'],
    ['Cough syrup', 'Honey and lemon, 200 ml', 680, 'honey-pot'],
    ['Throat lozenges', 'Pack of 24', 420, 'candy'],
    ['Saline nasal spray', '20 ml', 540, 'droplet'],
  ],
  'First aid': [
    ['Plasters', '40 in mixed sizes', 350, 'adhesive-bandage'],
    ['Digital thermometer', 'Reads in 10 seconds', 990, 'thermometer'],
    ['Instant cold pack', 'Single use', 280, 'ice'],
  ],
  'Skin and teeth': [
    ['Sunscreen SPF 50', '200 ml', 1150, 'sun'],
    ['Hand cream', 'Unscented, 75 ml', 480, 'lotion-bottle_200'],
    ['Gentle soap', 'Two bars', 320, 'soap'],
    ['Soft toothbrush', 'Pack of 2', 390, 'toothbrush'],
  ],
  'Sexual health': [['Condoms', 'Pack of 12', 890, 'shield']],
  Vitamins: [
    ['Vitamin D3', '90 capsules', 790, 'pill_260'],
    ['Vitamin C', '20 effervescent tablets', 450, 'tangerine'],
  ],
};

const PAIN_RELIEF: Item[] = [
  ['Ibuprofen 200 mg', '24 tablets', 460, 'pill'],
  ['Ibuprofen gel 5%', '50 g tube', 725, 'lotion-bottle'],
  ['Paracetamol 500 mg', '16 tablets', 390, 'pill_230'],
  ['Aspirin 300 mg', '32 tablets', 340, 'pill_290'],
];

const PRESCRIPTION: Item[] = [
  ['Amoxicillin 500 mg', '21 capsules', 1240, 'pill_190', 'prescription'],
  ['Salbutamol inhaler', '200 doses', 1580, 'lungs', 'prescription'],
  ['Atorvastatin 20 mg', '28 tablets', 1120, 'pill_260', 'prescription'],
  ['Insulin pens', 'Five of 3 ml, sent chilled', 3500, 'syringe', 'prescription'],
];

export const pharmacy: StoreType = {
  category: 'medicine',
  tags: ['Pharmacy', 'Prescriptions'],
  art: 'pill',
  prepMinutes: 10,
  menu: { 'Pain relief': PAIN_RELIEF, Prescription: PRESCRIPTION, ...OVER_THE_COUNTER },
};

export const drugstore: StoreType = {
  category: 'medicine',
  tags: ['Health', 'Personal care'],
  art: 'lotion-bottle',
  prepMinutes: 8,
  menu: { 'Pain relief': PAIN_RELIEF, ...OVER_THE_COUNTER },
};
