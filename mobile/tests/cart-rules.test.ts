import { allowsHandover, MAX_CART_STORES, MAX_QTY, MAX_STORE_LINES } from '@home-delivery/core';
import { readTip } from '@/components/checkout/tip';
import { addLine, limitReached, lineOf, removeLines, restoreLines, setQty } from '@/lib/cart/edits';
import { EMPTY_CART } from '@/lib/cart/model';
import { applyPrices } from '@/lib/cart/refresh';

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
  expect(lineOf(cartOf([three, three]), three.product).qty).toBe(3);
  expect(lineOf(cartOf([{ ...three, qty: 99 }]), three.product).qty).toBe(MAX_QTY);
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
  expect(setQty(cart, 'p', 0)).toEqual(EMPTY_CART);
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
  for (const ids of [['a1'], ['b2'], ['a1', 'b1', 'b3'], ['a1', 'b1', 'b2', 'b3']]) {
    expect(restoreLines(removeLines(before, ids), before, ids)).toEqual(before);
  }

  const changed = setQty(removeLines(before, ['b1']), 'b2', 3);
  expect(restoreLines(changed, before, ['b2'])).toEqual(changed);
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
