import { feeRow, fillCart, groupsOf, ordersOf, payButton, saveCart } from './support/cart';
import { expect, test } from './support/fixtures';
import { hoursFromNow } from './support/hours';
import { button, shown } from './support/locators';
import { standAt } from './support/places';

test('Check 4: multi-store order', async ({ page, world, customer }) => {
  await customer.address();
  const grocer = await world.store({ name: 'Green Basket' });
  const pharmacy = await world.store({
    name: 'Willow Pharmacy',
    category: 'medicine',
    km: 2,
    products: [{ name: 'Plasters', priceMinor: 460 }],
  });

  await page.goto(`/stores/${grocer.id}`);
  await button(page, 'Add Oat milk').click();
  await button(page, 'One more Oat milk').click();
  await page.goto(`/stores/${pharmacy.id}`);
  await button(page, 'Add Plasters').click();
  await button(page, /View cart/).click();

  await expect(shown(page, '3 items · 2 stores')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Green Basket' })).toContainText('$20.00Subtotal');
  await page
    .getByRole('group', { name: 'Willow Pharmacy' })
    .getByRole('radio', { name: 'Express $5.85' })
    .click();
  await button(page, 'Checkout $33.35').click();
  await button(page, 'Pay $33.35').dblclick();

  await expect(page).toHaveURL('/orders');
  await expect(shown(page, '$33.35')).toBeVisible();
  const orders = await ordersOf(customer);
  const group = await customer.api.getCheckout({ params: { id: orders[0].groupId } });
  expect(orders.map((order) => order.totalMinor).sort()).toEqual([1045, 2290]);
  expect(group).toMatchObject({ paymentState: 'paid', totalMinor: 3335, orders: { length: 2 } });
  await expect(page.getByRole('tab', { name: 'Cart', exact: true })).toBeVisible();
});

test('another address changes the fees at once, and a store out of range offers takeaway', async ({
  page,
  context,
  world,
  customer,
}) => {
  await customer.address();
  const work = await customer.address({ label: 'Work', ...world.north(5) });
  const grocer = await world.store({ name: 'Green Basket', offersTakeaway: false });
  const baker = await world.store({ name: 'Early Loaf', deliveryRadiusKm: 2 });
  await fillCart(page, customer, grocer, baker);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: work.lat, longitude: work.lng });

  await page.goto('/checkout');
  await expect(feeRow(page, 'Delivery')).toContainText('$2.90 + $2.90');
  await expect(shown(page, "You're 3.1 mi from Home. Deliver to Work?")).toBeVisible();
  await button(page, 'Deliver to Work').click();
  await expect(feeRow(page, 'Delivery')).toContainText('$5.90');
  await expect(shown(page, "Early Loaf doesn't deliver to Work.")).toBeVisible();
  await expect(payButton(page)).toBeDisabled();

  await page.goto('/cart');
  await expect(page.getByRole('radio', { name: 'Takeaway Not offered' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Express Too far' })).toBeDisabled();
  await button(page, 'Switch to takeaway').click();
  await button(page, 'Checkout $25.90').click();
  await button(page, 'Pay $25.90').click();

  await expect(page).toHaveURL('/orders');
  expect((await ordersOf(customer)).find((order) => order.storeId === grocer.id)).toMatchObject({
    addressId: work.id,
    deliveryFeeMinor: 590,
  });
});

test('Reorder fills the cart, and says what is gone and what has a new price', async ({
  page,
  world,
  customer,
}) => {
  const store = await world.store({
    products: [{ name: 'Oat milk' }, { name: 'Rye bread' }, { name: 'Figs' }],
  });
  const [milk, , figs] = store.products;
  const order = await customer.order(store, { until: 'delivered' });
  await world.storeSystem.deleteProduct({ params: { id: figs.id } });
  await world.storeSystem.putProducts({
    params: { id: store.id },
    body: { items: [{ id: milk.id, priceMinor: 1100 }] },
  });

  await page.goto(`/orders/${order.id}`);
  await button(page, /Reorder/).click();

  await expect(shown(page, '2 items · 1 store')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'No longer available' })).toContainText(
    'Figs',
  );
  await expect(shown(page, 'Oat milk was $10.00 and is now $11.00.')).toBeVisible();
});

test('after a move, an old favourite says how far away it now is', async ({
  page,
  world,
  customer,
}) => {
  await customer.order(await world.store(), { until: 'delivered' });
  const { defaultAddressId: id } = await customer.api.getMe();
  await customer.address({ label: 'New home', ...world.north(41) });
  await customer.api.deleteAddress({ params: { id } });

  await page.goto('/');
  await expect(page.getByRole('group', { name: 'Order again' })).toContainText('25 mi away');
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByRole('group', { name: 'Buy again' })).toContainText('25 mi away');
  await button(page, 'Reorder from Corner Market').click();
  await expect(shown(page, 'This store is 25 mi away')).toBeVisible();
  await button(page, /^Checkout/).click();
  await expect(page.getByRole('group', { name: 'Pickup at Corner Market' })).toContainText(
    'This store is 25 mi away',
  );
  await button(page, 'Remove this store').click();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
});

test('at a new house, Home offers other addresses, and tells two Homes apart', async ({
  page,
  context,
  world,
  customer,
}) => {
  await customer.address();
  await standAt(context, world.north(5));
  await page.goto('/');
  await button(page, 'Choose another').click();
  await expect(page.getByRole('dialog').getByText('Add address')).toBeVisible();

  await customer.address({ line: '5 New Street', ...world.north(5) });
  await page.reload();
  await expect(button(page, 'Keep 48 Alder Street')).toBeVisible();
  await expect(button(page, 'Deliver to 5 New Street')).toBeVisible();
});

test('a closed store in the cart says when it opens', async ({ page, world, customer }) => {
  await fillCart(page, customer, await world.store({ hours: hoursFromNow(120, 240) }));
  await page.goto('/cart');
  await expect(page.getByRole('link', { name: /^Corner Market Opens \d/ })).toBeVisible();
});

test("totals leave out what has sold out and follow today's prices, from the store to Checkout", async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const grocer = await world.store({ products: [{ name: 'Oat milk' }, { name: 'Figs' }] });
  const baker = await world.store({ name: 'Early Loaf', products: [{ name: 'Rye bread' }] });
  await fillCart(page, customer, grocer, baker);
  const change = ({ id }, items) =>
    world.storeSystem.putProducts({ params: { id }, body: { items } });
  const [milk, figs] = grocer.products;
  await change(grocer, [
    { id: milk.id, priceMinor: 1200 },
    { id: figs.id, inStock: false },
  ]);
  await change(baker, [{ id: baker.products[0].id, inStock: false }]);

  await page.goto(`/stores/${grocer.id}`);
  await expect(button(page, /^View cart/)).toContainText('$12.00');
  await expect(button(page, 'One more Figs')).toHaveCount(0);
  await button(page, /^View cart/).click();

  await expect(shown(page, 'Oat milk was $10.00 and is now $12.00.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Corner Market' })).toContainText('$12.00Subtotal');
  await expect(shown(page, 'Items $12.00 + delivery $2.90')).toBeVisible();
  await button(page, 'Checkout $14.90').click();

  await expect(feeRow(page, 'Total')).toHaveText('Total$14.90');
  await expect(shown(page, 'Corner Market · 1 item')).toBeVisible();
  await button(page, 'Remove from cart').click();
  await button(page, 'Pay $14.90').click();
  await expect(page).toHaveURL('/orders');
});

test('a damaged saved cart keeps what can be read, and marks a product that has vanished', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const store = await world.store({ products: [{ name: 'Oat milk' }, { name: 'Figs' }] });
  const [group] = await groupsOf(customer, [{ ...store, qty: 19 }]);
  const lines = [...group.lines, { product: 'lost' }, null];
  await saveCart(page, { groups: [7, { ...group, fulfilment: 'drone', lines }], tip: 'large' });
  await world.storeSystem.deleteProduct({ params: { id: store.products[1].id } });

  await page.goto('/cart');
  await expect(shown(page, 'Out of stock')).toBeVisible();
  await button(page, 'Remove Figs').click();
  await button(page, 'One more Oat milk').click();

  await expect(shown(page, 'You can order up to 20 of one item')).toBeVisible();
  await expect(button(page, 'One more Oat milk')).toBeDisabled();
  await expect(button(page, 'Checkout $202.90')).toBeVisible();
});

test('a long cart draws the lines near the screen, and is emptied at one tap, with Undo', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const products = Array.from({ length: 100 }, (_, index) => ({ name: `Item ${index}` }));
  await fillCart(page, customer, await world.store({ products }));

  await page.goto('/cart');
  await button(page, 'One more Item 0').click();
  await expect(shown(page, '101 items · 1 store')).toBeVisible();
  await expect(button(page, 'One more Item 99')).toHaveCount(0);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('radio', { name: 'Takeaway' })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(button(page, 'One more Item 99')).toBeInViewport();

  await button(page, 'Empty cart').click();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, '101 items · 1 store')).toBeVisible();
});
