import { allowsHandover, MAX_CART_STORES, MAX_QTY, MAX_STORE_LINES } from '@home-delivery/core';
import { readFileSync } from 'node:fs';
import { readTip } from '@/components/checkout/tip';
import {
  addLine,
  limitReached,
  removeLines,
  restoreLines,
  saveLine,
  setQty,
} from '@/lib/cart/edits';
import { cartSchema, EMPTY_CART, linesOf } from '@/lib/cart/model';
import { applyPrices, planReorder } from '@/lib/cart/refresh';
import { pizzaOptions } from '../../e2e/support/menus';

const HERE = { lat: 45, lng: 7 };
const DELIVERY = { mode: 'delivery', place: HERE } as const;

function line(storeId = 's', id = 'p', storeFields = {}) {
  const store = {
    ...HERE,
    id: storeId,
    name: 'Corner Market',
    category: 'grocery',
    isOpen: true,
    closesAt: null,
    timeZone: 'UTC',
    offersTakeaway: true,
    deliveryRadiusKm: 5,
    prepMinutes: 15,
    address: null,
    imageUrl: null,
    ...storeFields,
  } as const;
  const product = {
    id,
    storeId,
    name: 'Oat milk',
    description: null,
    priceMinor: 1000,
    prescriptionRequired: false,
    ageRestricted: false,
    inStock: true,
    imageUrl: null,
  };
  return { store, product, qty: 1 };
}

const cartOf = (lines, shopper = DELIVERY) =>
  lines.reduce((cart, added) => addLine(cart, added, shopper), EMPTY_CART);

const idOf = (cart, productId) => linesOf(cart).find(({ product }) => product.id === productId).id;

const times = (length, make) => Array.from({ length }, (_, index) => make(String(index)));

test.each([
  ['takeaway mode', 'takeaway', {}, 'takeaway'],
  ['takeaway mode, at a store without it', 'takeaway', { offersTakeaway: false }, 'standard'],
  ['delivery mode', 'delivery', {}, 'standard'],
  ['delivery mode, at a store out of range', 'delivery', { lat: 46 }, 'takeaway'],
])('in %s a new store starts out right', (_, mode, store, fulfilment) => {
  const cart = cartOf([line('s', 'p', store)], { mode, place: HERE });
  expect(cart.groups[0].fulfilment).toBe(fulfilment);
});

test('adding the same order twice adds it once, and never past the largest quantity', () => {
  const three = { ...line(), qty: 3 };
  expect(linesOf(cartOf([three, three]))).toMatchObject([{ qty: 3 }]);
  expect(linesOf(cartOf([{ ...three, qty: 99 }]))).toMatchObject([{ qty: MAX_QTY }]);
});

test('a full cart names the limit, and still takes more of what it holds', () => {
  const manyStores = cartOf(times(MAX_CART_STORES, (id) => line(id, id)));
  const manyLines = cartOf(times(MAX_STORE_LINES, (id) => line('s', id)));
  expect(limitReached(manyStores, line())).toMatch('20 stores');
  expect(limitReached(manyLines, line())).toMatch('100 different items');
  expect(limitReached(manyLines, line('s', '0'))).toBeNull();
});

test('a tip and an age confirmation end with the last line', () => {
  const cart = { ...cartOf([line()]), tip: { percent: 15 }, ageConfirmed: true };
  expect(setQty(cart, idOf(cart, 'p'), 0)).toEqual(EMPTY_CART);
});

test('a price that changes twice is compared with the one that the customer saw', () => {
  const wasAfter = (...prices) =>
    prices.reduce(
      (cart, priceMinor) => applyPrices(cart, [{ productId: 'p', priceMinor }]),
      cartOf([line()]),
    ).groups[0].lines[0].wasMinor;
  expect(wasAfter(1100, 1200)).toBe(1000);
  expect(wasAfter(1100, 1000)).toBeNull();
});

test('where only takeaways may be paid on handover, one delivery rules it out', () => {
  const [collected, delivered] = cartOf([line('far', 'a', { lat: 46 }), line()]).groups;
  expect(allowsHandover('takeaway', [collected])).toBe(true);
  expect(allowsHandover('takeaway', [collected, delivered])).toBe(false);
});

test('an undone removal puts lines and stores back where they were', () => {
  const before = cartOf([line('a', 'a1'), line('b', 'b1'), line('b', 'b2'), line('b', 'b3')]);
  for (const products of [['a1'], ['b2'], ['a1', 'b1', 'b3'], ['a1', 'b1', 'b2', 'b3']]) {
    const ids = products.map((id) => idOf(before, id));
    expect(restoreLines(removeLines(before, ids), before, ids)).toEqual(before);
  }

  const [b1, b2] = [idOf(before, 'b1'), idOf(before, 'b2')];
  const changed = setQty(removeLines(before, [b1]), b2, 3);
  expect(restoreLines(changed, before, [b2])).toEqual(changed);
  const addedAgain = addLine(changed, line('b', 'b1'), DELIVERY);
  expect(restoreLines(addedAgain, before, [b1])).toEqual(addedAgain);
});

describe('lines with choices', () => {
  const { store, product: plain } = line();
  const product = { ...plain, options: pizzaOptions() };
  const pizza = (choiceIds, fields = {}) => ({ store, product, qty: 1, choiceIds, ...fields });

  test('stay apart while they differ, and join once they are alike', () => {
    const asked = [
      pizza(['small', 'ham']),
      pizza(['ham', 'small']),
      pizza(['large']),
      pizza(['large'], { note: 'Hot' }),
    ];
    const cart = asked.reduce((before, each) => saveLine(before, each, DELIVERY), EMPTY_CART);
    expect(linesOf(cart)).toMatchObject([
      { qty: 2, priceMinor: 1150 },
      { qty: 1, priceMinor: 1300 },
      { note: 'Hot' },
    ]);

    const { id } = linesOf(cart)[2];
    const joined = saveLine(cart, pizza(['large'], { qty: 3 }), DELIVERY, id);
    expect(linesOf(joined)).toMatchObject([{ qty: 2 }, { id, qty: 4, note: '' }]);
  });

  test('each take their own new price', () => {
    const prices = [{ productId: 'p', choices: ['large', 'ham'], priceMinor: 1500 }];
    const cart = applyPrices(cartOf([pizza(['small']), pizza(['ham', 'large'])]), prices);
    expect(linesOf(cart)).toMatchObject([{ wasMinor: null }, { priceMinor: 1500, wasMinor: 1450 }]);
  });

  test('are reordered as one when only a choice that is gone told them apart', () => {
    const past = linesOf(cartOf([pizza(['small']), pizza(['small', 'ham'])])).map((each) => ({
      ...each,
      productId: 'p',
      name: 'Pizza',
    }));
    const today = { ...product, options: pizzaOptions({ ham: { inStock: false } }) };
    expect(planReorder(past, { products: [today], stores: [store] })).toMatchObject({
      lines: [{ qty: 2, choiceIds: ['small'], wasMinor: null }],
      leftOut: ['Toppings: Ham (Pizza)'],
    });
  });
});

test("a cart that 1.0.0 saved gets line ids, and its open payment's body stays the same", () => {
  const storage = JSON.parse(readFileSync(`${__dirname}/fixtures/1.0.0/storage.json`, 'utf8'));
  const saved = JSON.parse(storage['customer.cart']).state;
  const cart = cartSchema.parse(saved);
  expect(new Set(linesOf(cart).map(({ id }) => id)).size).toBe(3);
  expect(linesOf(cart).map(({ priceMinor }) => priceMinor)).toEqual([1100, 1250, 1000]);
  expect(cart.payment.body).toEqual(saved.payment.body);
  expect(cartSchema.parse(cart)).toEqual(cart);
});

test.each([
  ['', { amountMinor: 0 }],
  ['2.5', { amountMinor: 250 }],
  ['$ 2,50', { amountMinor: 250 }],
  ['10%', { percent: 10 }],
  [' 12 % ', { percent: 12 }],
  ['%10', { percent: 10 }],
  ['２０％', { percent: 20 }],
  ['8 percent', { percent: 8 }],
  ['500%', { percent: 100 }],
  ['12.5%', null],
  ['$10%', null],
  ['50c', null],
  ['€5', null],
  ['5.000', null],
  ['-2', null],
  ['$', null],
])('a tip typed as "%s" is %j', (typed, tip) => {
  expect(readTip({ typed }, { country: 'US', currency: 'USD', currencyDigits: 2 })).toEqual(tip);
});
