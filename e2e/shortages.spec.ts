import type { Page } from '@playwright/test';
import { backdateOrders } from './support/backdate';
import { fillCart, ordersOf, payButton } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, shown } from './support/locators';

const GROCERIES = [
  { name: 'Eggs', priceMinor: 400 },
  { name: 'Oat milk', priceMinor: 250 },
  { name: 'Soy milk', priceMinor: 300 },
];

/** The amount beside a label of the receipt. */
const amountOf = (page: Page, label: string) =>
  page.getByText(label, { exact: true }).filter({ visible: true }).locator('+ *');

test('a grocery order comes short, and a complaint about the rest is refunded', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const store = await world.store({ products: GROCERIES, phone: '+12025550188' });
  await fillCart(page, customer, { products: store.products.slice(0, 2), qty: 2 });
  const counter = await page.context().newPage();

  await page.goto('/cart');
  await button(page, 'If an item is missing Refund it').click();
  await page.getByRole('radio', { name: /^Replace it/ }).click();
  await button(page, /^Checkout/).click();
  await payButton(page).click();
  await page.getByRole('link', { name: /Corner Market/ }).click();
  const [order] = await ordersOf(customer);
  expect(order.totalMinor).toBe(1590);

  await test.step('the store is an egg box short, and has only a dearer milk', async () => {
    await world.advance(order, 'preparing');
    await counter.goto(`/demo/orders/${order.id}`);
    const [eggs, milk] = ['Eggs', 'Oat milk'].map((name) => counter.getByRole('group', { name }));
    await eggs.getByLabel('Supplied').fill('1');
    await eggs.getByRole('button').click();
    await expect(eggs).toContainText('1 supplied');
    await milk.getByLabel('Supplied').fill('0');
    await milk.getByLabel('Replace with').selectOption('Soy milk');
    await milk.getByLabel('How many of those').fill('2');
    await milk.getByRole('button').click();
    await expect(milk).toContainText('Replaced by 2 × Soy milk');
    await expectAccessible(counter);

    await expect(shown(page, 'Oat milk: Replaced by 2 × Soy milk')).toContainText(
      'Eggs: 1 of 2 supplied',
    );
    await expect(shown(page, 'Your total is now $11.90')).toBeVisible();
    await expect(shown(page, '1 of 2 supplied · $4.00 less')).toBeVisible();
    await expect(amountOf(page, 'Total')).toHaveText('$15.90');
    await expect(amountOf(page, 'Refunded')).toHaveText(/^.\$4\.00$/);
    await expect(amountOf(page, 'Final total')).toHaveText('$11.90');
    await page.goto('/notifications');
    await shown(page, 'Corner Market is short of something').first().click();
  });

  await test.step('a report outlives a reload and a lost reply, and is sent once', async () => {
    await world.advance(order, 'delivered');
    await button(page, 'Get help').click();
    await expect(button(page, 'Call the store')).toBeVisible();
    await page.getByRole('radio', { name: 'Damaged item' }).click();
    await button(page, 'Send report').click();
    await expect(page.getByRole('alert')).toHaveText('Choose at least one item');
    await page.getByRole('checkbox', { name: 'Eggs' }).click();
    await field(page, 'What happened?').fill('<b>Three</b> were cracked');

    await page.reload();
    await button(page, 'Get help Report not sent').click();
    await page.route('**/problems', (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    });
    await button(page, 'Send report').click();
    await expect(shown(page, 'You reported: damaged item')).toBeAttached();
    await button(page, 'Send report').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(shown(page, 'Eggs · “<b>Three</b> were cracked”')).toHaveCount(1);
    await expect(button(page, 'Get help')).toBeVisible();
  });

  await test.step('the store reads it, and its refund shows on the order', async () => {
    await counter.goto('/demo');
    await expect(counter.getByText('Reported as damaged: Eggs')).toContainText('<b>Three</b>');
    await counter.getByRole('link', { name: `Refund order ${order.number}` }).click();
    const refund = async (amount: string) => {
      await counter.getByLabel('Amount (USD)').fill(amount);
      await counter.getByLabel('Reason for the refund').fill('Sorry about the eggs');
      await button(counter, 'Refund').click();
    };
    await refund('12');
    await expect(counter.getByRole('alert')).toContainText('more than is left');
    await refund('2.00');

    await expect(shown(page, '$2.00 refunded')).toBeVisible();
    await expect(shown(page, 'Sorry about the eggs')).toBeVisible();
    await expect(amountOf(page, 'Final total')).toHaveText('$9.90');
  });

  await test.step('the next cart has the same choice', async () => {
    await button(page, /^Reorder/).click();
    await expect(button(page, 'If an item is missing Replace it')).toBeVisible();
  });
});

test('a shortage lowers what is paid at the counter', async ({ page, world, customer }) => {
  const store = await world.store({ products: GROCERIES });
  const order = await customer.order(store, {
    fulfilment: 'takeaway',
    paymentMethodId: 'handover',
    until: 'preparing',
  });
  await page.goto(`/orders/${order.id}`);
  await expect(shown(page, '$9.50 to pay at the counter')).toBeVisible();

  const lines = [{ lineId: order.lines[0].id, suppliedQty: 0 }];
  await world.storeSystem.reportShortages({ params: order, body: { lines } });

  await expect(shown(page, '$5.50 to pay at the counter')).toBeVisible();
  await expect(amountOf(page, 'Taken off')).toHaveText(/^.\$4\.00$/);
  await expect(amountOf(page, 'Final total')).toHaveText('$5.50');

  await backdateOrders(page, 90);
  await page.reload();
  await expect(shown(page, /^Running late$/)).toBeVisible();
});

test('a failed handover says why, and promises no refund', async ({ page, world, customer }) => {
  const order = await customer.order(await world.store(), { until: 'picked_up_by_agent' });
  await page.goto(`/demo/orders/${order.id}`);
  await page.getByLabel('Why it failed').fill('Nobody answered the door');
  await button(page, 'Close the order').click();
  await expect(page.getByRole('status')).toContainText('closed as not delivered');

  await page.goto(`/orders/${order.id}`);
  await expect(shown(page, "couldn't be handed over: Nobody answered the door")).toBeVisible();
  await expect(shown(page, "It isn't refunded automatically")).toBeVisible();
  await expect(shown(page, /on its way/)).toHaveCount(0);
});

test('past orders are searched, and a reported review stays hidden', async ({
  page,
  world,
  customer,
}) => {
  const bakery = await world.store({ name: 'Café Östra', products: [{ name: 'Rye loaf' }] });
  const bread = await customer.order(bakery, { until: 'delivered' });
  await customer.order(await world.store(), { until: 'delivered' });
  const search = page.getByRole('searchbox', { name: 'Search past orders' });
  const rows = page.getByRole('link', { name: /Order \d+/ });

  await page.goto('/orders?tab=past');
  await expect(rows).toHaveCount(2);
  for (const words of ['cafe', 'RYE', `#${bread.number}`]) {
    await search.fill('saffron');
    await expect(shown(page, 'No orders found')).toBeVisible();
    await search.fill(words);
    await expect(rows).toHaveText([new RegExp(`Café Östra.*Order ${bread.number}`)]);
  }
  await button(page, 'Clear search').click();
  await expect(rows).toHaveCount(2);

  const spammer = await world.customer({ name: 'Rex' });
  const theirs = await spammer.order(bakery, { until: 'delivered' });
  await spammer.api.addReview({ params: theirs, body: { stars: 1, text: 'Buy my pills' } });
  await customer.api.addReview({ params: bread, body: { stars: 5, text: 'A fine crust' } });
  await page.goto(`/stores/${bakery.id}/reviews`);
  await button(page, 'Report the review by Rex').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await button(page, 'Report and hide').click();
  await expect(page.getByRole('article')).toHaveText([/A fine crust/]);
  await page.reload();
  await expect(page.getByRole('article')).toHaveText([/A fine crust/]);
});
