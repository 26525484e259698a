import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, heading } from './support/locators';

const search = (page: Page) => page.getByRole('searchbox');
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const priced = (prices: Record<string, number>) =>
  Object.entries(prices).map(([name, priceMinor]) => ({ name, priceMinor }));

const savedCart = (page: Page) =>
  page.evaluate(() =>
    JSON.parse(localStorage.getItem('customer.cart') ?? '{}').state?.groups.flatMap(
      ({ store, fulfilment, lines }) =>
        lines.map(({ qty, product }) => `${store.name}, ${fulfilment}: ${qty} ${product.name}`),
    ),
  );
const expectCart = (page: Page, lines: string[]) =>
  expect.poll(() => savedCart(page)).toEqual(lines);

test.beforeEach(({ customer }) => customer.address());

test('amounts become packs, a guess is unticked, and ingredients come from the grocer', async ({
  page,
  world,
}) => {
  await world.store({
    name: 'Green Basket',
    products: [
      { name: 'Bananas', description: 'Bunch of 5', priceMinor: 150 },
      ...priced({ 'Whole milk, 1 L': 200, 'Eggs, 6 pack': 300, 'Carrots 250 g': 100 }),
      ...priced({ 'Sliced bread': 250, Cheddar: 500, 'Chicken thighs': 600, Penne: 150 }),
      ...priced({ 'Lager, 6 cans': 900, 'Red wine': 900, 'Toilet paper': 500, 'Dried mango': 400 }),
    ],
  });
  const dishes = priced({ 'Four cheese pizza': 1, 'Cashew chicken': 1, 'Bean burger': 1 });
  await world.store({ name: 'Diner', category: 'food', products: dishes });
  const packs = {
    '2 bananas': 1,
    'milk x2': 2,
    'a dozen eggs': 2,
    '500g carrots': 2,
    'a loaf of bread': 1,
    cheese: 1,
    chicken: 1,
    pasta: 1,
    beer: 1,
  };

  await page.goto('/search');
  await search(page).fill(`- ${Object.keys(packs).join(', ')}, mango, wipes, flour, pepper`);
  await expect(heading(page, '1 store covers 9 of 13')).toBeVisible();
  for (const [line, qty] of Object.entries(packs))
    await expect(group(page, line).getByRole('group', { name: /^Quantity/ })).toHaveText(`${qty}`);
  await expect(page.getByText('Not found in an open store: wipes, flour, pepper')).toBeVisible();
  await expect(page.getByText(/^\$37\.50 items/)).toBeVisible();
  await expectAccessible(page);

  const guess = page.getByRole('checkbox', { name: /^Dried mango For “mango”/ });
  await expect(guess).not.toBeChecked();
  await guess.click();
  await button(page, 'One more Penne').click();
  await button(page, 'Remove Cheddar').click();
  await expect(page.getByText(/^\$38\.00 items/)).toBeVisible();
  await group(page, 'Removed')
    .getByRole('checkbox', { name: /^Cheddar/ })
    .click();
  await expect(heading(page, '1 store covers 10 of 13')).toBeVisible();

  await search(page).fill('Lager, 6 cans');
  await expect(page.getByText('1 store', { exact: true })).toBeVisible();
  await expect(button(page, 'Add all to cart')).toHaveCount(0);
});

test('the cart is the plan, also when it is added again after a swap or for takeaway', async ({
  page,
  world,
}) => {
  await world.store({ name: 'Grocer', products: priced({ 'Whole milk': 200, Bread: 300 }) });
  await world.store({ name: 'Bakery', km: 2, products: priced({ 'Rye bread': 400 }) });
  const add = () => button(page, 'Add all to cart').click();

  await page.goto('/search');
  await search(page).fill('milk, whole milk, bread');
  await add();
  await add();
  await expectCart(page, ['Grocer, standard: 2 Whole milk', 'Grocer, standard: 1 Bread']);

  await button(page, /^Swap bread/).click();
  await page.getByRole('radio', { name: /^Rye bread Bakery · \$3\.90 delivery/ }).click();
  await expect(page.getByText('$8.00 items + $6.80 delivery')).toBeVisible();
  await add();
  await expectCart(page, ['Grocer, standard: 2 Whole milk', 'Bakery, standard: 1 Rye bread']);

  await page.getByRole('radio', { name: 'Takeaway' }).click();
  await expect(page.getByText('$8.00 items, no fees')).toBeVisible();
  await group(page, 'milk').getByRole('button', { name: 'Remove Whole milk' }).click();
  await add();
  await expectCart(page, ['Grocer, takeaway: 1 Whole milk', 'Bakery, takeaway: 1 Rye bread']);

  await search(page).fill('bread x2, saffron');
  await expect(heading(page, '1 store covers 1 of 2')).toBeVisible();
  await add();
  await expect(page.getByRole('tab', { name: 'Cart, 4 items' })).toBeVisible();
});

test('a list survives a look at what was not found, and is kept under its name', async ({
  page,
  world,
}) => {
  await world.store({ products: priced({ 'Whole milk': 200, 'Skimmed milk': 100 }) });
  const long = `2 packs of saffron (${'the good kind '.repeat(12).trim()})`;

  await page.goto('/search');
  await search(page).fill(`milk, 2 tins of quince, ${long}`);
  await button(page, /^Swap milk/).click();
  await page.getByRole('radio', { name: /^Whole milk/ }).click();
  await button(page, 'Search for 2 tins of quince').click();
  await expect(search(page)).toHaveValue('quince');
  await button(page, 'Back to your list').click();
  await expect(group(page, 'milk')).toContainText('Whole milk');

  await button(page, 'Name or edit this list').click();
  await field(page, 'Name (optional)').fill('Weekly shop');
  await button(page, 'Save list').click();
  await expect(button(page, 'Edit “Weekly shop”')).toBeVisible();
  await page.goto('/search');
  await button(page, 'Delete Weekly shop').click();
  await button(page, 'Undo').click();
  await button(page, /^Weekly shop/).click();
  await expect(search(page)).toHaveValue(`milk, 2 tins of quince, ${long}`);
  await expect(group(page, 'milk')).toContainText('Whole milk');
});

test('a past order becomes a list of the same things', async ({ page, world, customer }) => {
  const names = ['Lager, 6 cans', 'Hot cereal, Steel-cut oats, 30 oz', 'Whole milk, 1 L'];
  const store = await world.store({ products: names.map((name) => ({ name })) });
  const order = await customer.order(store, { until: 'delivered' });

  await page.goto(`/orders/${order.id}`);
  await button(page, 'Make a shopping list').click();
  await button(page, 'Add all to cart').click();
  await expectCart(
    page,
    names.map((name) => `Corner Market, standard: 1 ${name}`),
  );
});
