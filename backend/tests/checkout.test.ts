import { MAX_CART_STORES, MAX_PRICE_MINOR, MAX_STORE_LINES } from '@home-delivery/core';
import { describe, expect, test } from 'vitest';
import { addProducts, kmNorth } from './support/catalog';
import {
  addressAt,
  addShop,
  addShopper,
  at,
  basket,
  outcomeOf,
  shopForFile,
  takeaway,
} from './support/orders';
import { refusalOf } from './support/server';

const { server, gateway } = shopForFile();

const shopSelling = (priceMinor, given = {}) =>
  addShop(server, { products: [{ priceMinor }], ...given });
const chargesOf = ({ id }) => gateway.ledger.charges().filter((charge) => charge.customer === id);
const codesIn = ({ problems }) => problems.map((problem) => problem.code);

describe('paying', () => {
  test('makes one order for each store under one charge for their sum', async () => {
    const [grocer, pharmacy] = [await shopSelling(2000), await shopSelling(750)];
    const maya = await addShopper(server);

    const group = await maya.pay([basket(grocer), takeaway(pharmacy)]);

    expect(group).toMatchObject({ paymentState: 'paid', totalMinor: 3040, actionUrl: null });
    expect(group.orders).toMatchObject([
      {
        storeId: grocer.id,
        status: 'placed',
        deliveryFeeMinor: 290,
        totalMinor: 2290,
        pickupCode: null,
      },
      { storeId: pharmacy.id, deliveryFeeMinor: 0, tipMinor: 0, addressId: null, groupSize: 2 },
    ]);
    expect(new Set(group.orders.map((order) => order.number)).size).toBe(2);
    expect(chargesOf(maya)).toMatchObject([
      { ref: group.paymentRef, amountMinor: 3040, currency: 'USD' },
    ]);
    expect(await maya.rereadGroup(group)).toEqual(group);
  });

  test('uses the chosen address for the fee, the range and the order', async () => {
    const [wide, narrow] = [await addShop(server), await addShop(server, { deliveryRadiusKm: 3 })];
    const maya = await addShopper(server);
    const work = await maya.api.addAddress({ body: { ...addressAt(4), label: 'Work' } });

    const order = await maya.order(basket(wide), { addressId: work.id });

    expect(order).toMatchObject({
      deliveryFeeMinor: 590,
      addressId: work.id,
      address: { label: 'Work' },
    });
    expect(await outcomeOf(maya.pay([basket(narrow)], { addressId: work.id }))).toBe(
      'out_of_range',
    );
  });

  test('keeps its own copy of names, prices and the address', async () => {
    const store = await addShop(server);
    const maya = await addShopper(server);
    const order = await maya.order(basket(store));

    await addProducts(server, store.id, [
      { id: store.products[0]!.id, name: 'Oat', priceMinor: 1 },
    ]);
    await server.storeSystem.deleteStore(at(store));
    await maya.api.deleteAddress(at(maya.address));

    expect(await maya.reread(order)).toEqual(order);
  });

  test('takes an all-takeaway cart without an address, and ignores its tip', async () => {
    const maya = await addShopper(server);
    const given = { addressId: undefined, tip: { amountMinor: 999_999 } };
    const order = await maya.order(takeaway(await shopSelling(2000)), given);
    expect(order).toMatchObject({ totalMinor: 2000, tipMinor: 0, address: null });
  });

  test('takes the largest cart that the limits allow', async () => {
    const products = Array(MAX_STORE_LINES).fill('Milk');
    const stores = await Promise.all(
      Array.from({ length: MAX_CART_STORES }, () => addShop(server, { products })),
    );

    const { orders } = await (await addShopper(server)).pay(stores.map((store) => basket(store)));

    expect(orders.map(({ storeId, lines }) => [storeId, lines.length])).toEqual(
      stores.map(({ id }) => [id, MAX_STORE_LINES]),
    );
  });

  test('needs no charge for a cart that costs nothing', async () => {
    const maya = await addShopper(server);
    const group = await maya.pay([takeaway(await shopSelling(0))]);
    await maya.api.cancelOrder(at(group.orders[0]!));

    expect(group.paymentState).toBe('paid');
    expect((await maya.rereadGroup(group)).paymentState).toBe('refunded');
    expect(chargesOf(maya)).toEqual([]);
  });
});

describe('money', () => {
  test('tips the delivered part only', async () => {
    const stores = [basket(await shopSelling(2000)), takeaway(await shopSelling(1000))];
    const { orders } = await (await addShopper(server)).pay(stores, { tip: { percent: 10 } });
    expect(orders.map((order) => order.tipMinor)).toEqual([200, 0]);
  });

  test('rounds halves up: 10% of 1005 is 101, and Express on 333 is 500', async () => {
    const store = await shopSelling(1005, kmNorth(-0.43));
    const maya = await addShopper(server);
    const order = await maya.order(basket(store, { fulfilment: 'express' }), {
      tip: { percent: 10 },
    });
    expect(order).toMatchObject({ tipMinor: 101, deliveryFeeMinor: 500, totalMinor: 1606 });
  });

  test('splits a custom tip exactly, and allows at most half of the subtotals', async () => {
    const stores = [basket(await shopSelling(1000)), basket(await shopSelling(1000))];
    const maya = await addShopper(server);

    const { orders } = await maya.pay(stores, { tip: { amountMinor: 101 } });

    expect(orders.map((order) => order.tipMinor)).toEqual([51, 50]);
    expect(codesIn(await maya.quote(stores, { tip: { amountMinor: 1000 } }))).toEqual([]);
    expect(await outcomeOf(maya.pay(stores, { tip: { amountMinor: 1001 } }))).toBe('tip_too_high');
  });

  test('refuses a changed price, and a changed total, with the prices of today', async () => {
    const store = await addShop(server);
    const productId = store.products[0]!.id;
    const maya = await addShopper(server);
    expect(await outcomeOf(maya.pay([basket(store)], { expectedTotalMinor: 1289 }))).toBe(
      'prices_changed',
    );

    await addProducts(server, store.id, [{ id: productId, priceMinor: 1200, inStock: false }]);

    expect(await refusalOf(maya.pay([basket(store)]))).toMatchObject({
      status: 409,
      code: 'prices_changed',
      prices: [{ productId, priceMinor: 1200 }],
    });
    expect((await maya.quote([basket(store)])).totalMinor).toBe(1490);
    expect(chargesOf(maya)).toEqual([]);
  });
});

describe('the idempotency key', () => {
  test('gives one group and one charge for the same checkout sent 50 times at once', async () => {
    const stores = [basket(await addShop(server))];
    const maya = await addShopper(server);

    const groups = await Promise.all(Array.from({ length: 50 }, () => maya.pay(stores, {}, 'key')));

    expect(new Set(groups.map((group) => group.id)).size).toBe(1);
    expect(chargesOf(maya)).toHaveLength(1);
    expect((await maya.api.listOrders()).items).toHaveLength(1);
  });

  test('finds the paid group after a lost reply, even if the store has closed since', async () => {
    const store = await addShop(server);
    const maya = await addShopper(server);
    const group = await maya.pay([basket(store)], {}, 'key');
    await server.storeSystem.putStore({ ...at(store), body: { paused: true } });

    expect(await maya.pay([basket(store)], {}, '"key"')).toEqual(group);
    expect(await maya.api.findCheckout({ params: { key: 'key' } })).toEqual(group);
    expect(chargesOf(maya)).toHaveLength(1);
  });

  test("belongs to one body and one customer, and a refusal doesn't use it up", async () => {
    const stores = [basket(await addShop(server))];
    const [maya, noor] = [await addShopper(server), await addShopper(server)];

    expect(await outcomeOf(maya.pay(stores, { addressId: null }, 'key'))).toBe('address_required');
    expect(await outcomeOf(maya.pay(stores, {}, 'key'))).toBe('ok');
    expect(await outcomeOf(maya.pay(stores, { tip: { percent: 5 } }, 'key'))).toBe(
      'idempotency_key_reused',
    );
    expect(await outcomeOf(noor.api.findCheckout({ params: { key: 'key' } }))).toBe('not_found');
    expect((await noor.pay(stores, {}, 'key')).userId).toBe(noor.id);
  });
});

describe('what stands in the way', () => {
  test('is reported all at once, in a fixed order, by the quote and by checkout', async () => {
    const closed = await addShop(server, { paused: true, deliveryRadiusKm: 0.5 });
    const other = await addShop(server, {
      offersTakeaway: false,
      products: [{ inStock: false }, { ageRestricted: true }, { prescriptionRequired: true }],
    });
    const [gone, wine, pills] = other.products.map(({ id }) => ({
      storeId: other.id,
      productId: id,
    }));
    const maya = await addShopper(server, { phone: '', dateOfBirth: null });
    const stores = [takeaway(other), basket(closed)];
    const given = { tip: { percent: 51 }, paymentMethodId: 'no-such-card' };
    const problems = [
      { code: 'profile_incomplete' },
      { code: 'store_closed', storeId: closed.id },
      { code: 'out_of_stock', ...gone },
      { code: 'out_of_range', storeId: closed.id },
      { code: 'takeaway_not_offered', storeId: other.id },
      { code: 'under_age', ...wine, notAlcohol: true },
      { code: 'age_not_confirmed', ...wine },
      { code: 'prescription_required', ...pills },
      { code: 'tip_too_high' },
      { code: 'method_unavailable' },
    ];

    expect((await maya.quote(stores, given)).problems).toEqual(problems);
    expect(await refusalOf(maya.pay(stores, given))).toMatchObject({
      status: 422,
      code: 'profile_incomplete',
      problems,
    });
  });

  test("counts a removed product, and another store's, as out of stock", async () => {
    const [store, other] = [await addShop(server), await addShop(server)];
    const maya = await addShopper(server);
    await server.storeSystem.deleteProduct(at(store.products[0]!));

    expect(await outcomeOf(maya.pay([basket(store)], { expectedTotalMinor: 1290 }))).toBe(
      'out_of_stock',
    );
    expect(await outcomeOf(maya.pay([basket(other, { storeId: store.id })]))).toBe('out_of_stock');
  });

  test("is a 404 for a store or an address that isn't there or isn't theirs", async () => {
    const store = await addShop(server);
    const [maya, noor] = [await addShopper(server), await addShopper(server)];

    expect(await outcomeOf(maya.pay([basket(store, { storeId: 'nowhere' })]))).toBe('not_found');
    expect(await outcomeOf(maya.quote([basket(store)], { addressId: noor.address.id }))).toBe(
      'not_found',
    );
  });

  test('is a 400 for a repeated store or product, and for a total that is too large', async () => {
    const one = basket(await addShop(server));
    const dear = await addShop(server, { products: [{ priceMinor: MAX_PRICE_MINOR }] });
    const maya = await addShopper(server);
    const pointerOf = async (stores) => (await refusalOf(maya.pay(stores))).errors[0].pointer;

    expect(await pointerOf([one, one])).toBe('#/stores/1/storeId');
    expect(await pointerOf([{ ...one, lines: [...one.lines, ...one.lines] }])).toBe(
      '#/stores/0/lines/1/productId',
    );
    expect(
      await pointerOf([basket(dear, { lines: [{ ...basket(dear).lines[0]!, qty: 20 }] })]),
    ).toBe('#/stores');
  });
});

describe('age', () => {
  test("is counted on the store's date, and 29 February comes of age on 1 March", async () => {
    const stores = [basket(await addShop(server, { category: 'alcohol' }))];
    server.setTime('2026-02-28T23:59-05:00');
    const maya = await addShopper(server, { dateOfBirth: '2008-02-29' });

    expect(await refusalOf(maya.pay(stores, { ageConfirmed: true }))).toMatchObject({
      code: 'under_age',
      detail: 'You must be of legal age to order alcohol',
    });
    server.passMinutes(1);
    expect(await outcomeOf(maya.pay(stores))).toBe('age_not_confirmed');
    const order = await maya.order(stores[0]!, { ageConfirmed: true });
    expect((await server.deliverySystem.getPartnerOrder(at(order))).checkId).toBe(true);
  });

  test.each([
    ['medicine', { name: 'Nicotine gum' }, 'age-restricted items'],
    ['alcohol', { name: 'Marlboro', section: 'Tobacco' }, 'age-restricted items'],
    ['grocery', { name: 'Heineken', section: 'Beer & wine' }, 'alcohol'],
    ['grocery', { name: 'Lager, 6 cans', section: 'Drinks' }, 'alcohol'],
  ] as const)('in a %s store, %j is refused as %s', async (category, product, what) => {
    const products = [{ ...product, ageRestricted: true, prescriptionRequired: false }];
    const stores = [basket(await addShop(server, { category, products }))];
    const maya = await addShopper(server, { dateOfBirth: '2020-01-01' });
    expect((await refusalOf(maya.pay(stores))).detail).toBe(
      `You must be of legal age to order ${what}`,
    );
  });

  test('whoever checks ID is told of a recently changed date, and not the date', async () => {
    const [wine, milk] = [await addShop(server, { category: 'alcohol' }), await addShop(server)];
    const seenWith = async (shopper, store = wine) => {
      const order = await shopper.order(basket(store), { ageConfirmed: true });
      return server.deliverySystem.getPartnerOrder(at(order));
    };
    const born = (shopper, dateOfBirth) => shopper.api.updateMe({ body: { dateOfBirth } });

    const first = await addShopper(server, { dateOfBirth: null });
    await born(first, '1990-05-17');
    await born(first, '1990-05-17');
    expect((await seenWith(first)).birthDateChanged).toBe(false);

    const teen = await addShopper(server, { dateOfBirth: '2015-05-17' });
    await born(teen, '1995-05-17');
    const seen = await seenWith(teen);
    expect(seen).toMatchObject({ checkId: true, birthDateChanged: true });
    expect(JSON.stringify(seen)).not.toContain('-05-17');
    expect((await seenWith(teen, milk)).birthDateChanged).toBe(false);
    server.passMinutes(31 * 24 * 60);
    expect((await seenWith(teen)).birthDateChanged).toBe(false);

    // Clearing the date first, and waiting, is no way round it.
    await born(teen, null);
    server.passMinutes(31 * 24 * 60);
    await born(teen, '1994-05-17');
    expect((await seenWith(teen)).birthDateChanged).toBe(true);
  });

  test('is not asked for what an alcohol store marks as unrestricted', async () => {
    const store = await addShop(server, {
      category: 'alcohol',
      products: [{ ageRestricted: false }],
    });
    const maya = await addShopper(server, { dateOfBirth: null });
    expect(await outcomeOf(maya.pay([basket(store)]))).toBe('ok');
  });
});
