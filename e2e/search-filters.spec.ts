import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, heading, shown } from './support/locators';

const field = (page: Page) => page.getByRole('searchbox');
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name });
const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name });

test.beforeEach(({ customer }) => customer.address());

test('cards, the sort, Reorder and the cart agree on Takeaway', async ({
  page,
  world,
  customer,
}) => {
  const van = await world.store({ name: 'Van', km: 0.1, prepMinutes: 5, offersTakeaway: false });
  await world.store({ name: 'Near Slow', km: 0.2, prepMinutes: 20, products: [{ name: 'Figs' }] });
  const quick = await world.store({ name: 'Far Quick', km: 4, prepMinutes: 12 });
  await customer.order(van);
  await customer.order(quick);

  await page.goto('/search?q=figs+takeaway');
  await expect(group(page, 'Near Slow')).toContainText('Ready in 20 min');
  await button(page, 'Add Figs').click();
  await expect(shown(page, 'Switched to Takeaway')).toBeVisible();

  await page.goto('/search?sort=eta');
  const [first, second, third] = await Promise.all(
    ['Far Quick', 'Near Slow', 'Van'].map(
      async (name) => (await group(page, name).boundingBox()).y,
    ),
  );
  expect([first < second, second < third]).toEqual([true, true]);
  await expect(group(page, 'Far Quick')).toContainText('Ready in 12 min');
  await expect(group(page, 'Van')).toContainText(/Delivery only.*\$\d\.\d\d fee/);

  await button(page, 'Remove Fastest first').click();
  await expect(button(page, /^Van.*Delivery only/)).toBeVisible();
  await button(page, 'Reorder from Far Quick').click();
  await expect(page).toHaveURL('/cart');
  await expect(page.getByRole('radio', { name: /^Takeaway/, checked: true })).toHaveCount(2);
});

test('filters never lead nowhere, and a slow search is visibly stale', async ({
  page,
  world,
  customer,
}) => {
  await customer.order(await world.store({ name: 'Green Basket' }));
  await world.store({ name: 'Never Tried', products: [{ name: 'Figs', diets: ['vegan'] }] });

  await page.goto('/search');
  await button(page, 'Previously ordered').click();
  await button(page, 'New to me').click();
  await expect(group(page, 'Never Tried')).toBeVisible();
  await expect(button(page, 'Remove Previously ordered')).toHaveCount(0);

  await button(page, /^Filters/).click();
  await checkbox(page, 'Ordered often').click();
  await expect(checkbox(page, 'New to me')).not.toBeChecked();
  await button(page, 'Reset').click();
  await expect(checkbox(page, 'Vegan, 1 store')).toBeVisible();
  await button(page, 'Show 2 stores').click();
  await expect(group(page, 'Green Basket')).toBeVisible();
  await button(page, 'Remove All stores').click();
  await expect(heading(page, 'Browse')).toBeVisible();

  await field(page).fill('vegan oat milk');
  await button(page, 'Remove “Vegan” to see 1 store').click();
  await expect(field(page)).toHaveValue('oat milk');
  await expect(group(page, 'Green Basket')).toBeVisible();

  let release = () => {};
  const slow = new Promise<void>((resolve) => (release = resolve));
  await page.route(/stores.*q=figs/, (route) => slow.then(() => route.continue()));
  await field(page).fill('figs');
  await expect(shown(page, 'Searching…')).toBeVisible();
  release();
  await expect(group(page, 'Never Tried')).toBeVisible();
  await expect(shown(page, 'Searching…')).toHaveCount(0);
});

test('favourites reach Home and the filter, offline too', async ({ page, context, world }) => {
  await world.store({ name: 'Green Basket' });
  await world.store({ name: 'Daybreak', products: [{ name: 'Figs' }] });

  await page.goto('/search?q=figs');
  await button(page, /^Figs/).click();
  await checkbox(page, 'Favourite: Figs').click();
  await button(page, 'Close').click();
  await field(page).fill('green');
  await checkbox(page, 'Favourite: Green Basket').click();
  await tab(page, 'Home').click();
  await expect(group(page, 'Favourites')).toContainText(/Green Basket.*Figs/);
  await expectAccessible(page);

  await page.reload();
  await button(page, 'See all favourite stores').click();
  await expect(group(page, 'Green Basket')).toBeVisible();
  await expect(group(page, 'Daybreak')).toHaveCount(0);

  await context.setOffline(true);
  await field(page).fill('basket');
  await expect(shown(page, 'Searching saved stores only')).toBeVisible();
  await checkbox(page, 'Favourite: Green Basket').click();
  await expect(shown(page, /^We can't reach the server/)).toBeVisible();
  await expect(checkbox(page, 'Favourite: Green Basket')).toBeChecked();

  await context.setOffline(false);
  await expect(shown(page, 'Searching saved stores only')).toHaveCount(0);
  await checkbox(page, 'Favourite: Green Basket').click();
  await expect(shown(page, 'No stores match')).toBeVisible();
});

test('an allergen to avoid is warned of, and silence is not safety', async ({
  page,
  world,
  customer,
}) => {
  await world.store({
    products: [
      { name: 'Satay sauce', allergens: ['peanuts', 'soy'] },
      { name: 'Chilli sauce', allergens: [] },
      { name: 'House sauce' },
    ],
  });

  await page.goto('/profile');
  await button(page, /^Diets and allergens/).click();
  for (const name of ['Halal', 'Peanuts', 'Sesame']) await checkbox(page, name).click();
  await expect
    .poll(() => customer.api.getMe())
    .toMatchObject({ diets: ['halal'], avoidAllergens: ['peanuts', 'sesame'] });
  await button(page, 'Close').click();

  await tab(page, 'Search').click();
  await expect(button(page, 'Halal')).toBeVisible();
  await field(page).fill('sauce');
  await expect(button(page, /^Satay sauce/)).toContainText('Contains peanuts');
  await expect(button(page, /^House sauce/)).toContainText('Allergens not declared');
  await expect(button(page, /^Chilli sauce/)).not.toContainText(/Contains|declared/);
  await expectAccessible(page);

  await button(page, 'Add Satay sauce').click();
  await expect(shown(page, 'Satay sauce contains peanuts, which you avoid')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(tab(page, /^Cart$/)).toBeVisible();
  await button(page, /^Satay sauce/).click();
  await expect(page.getByRole('alert')).toHaveText('Contains peanuts, which you avoid');
});
