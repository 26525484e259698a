import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support/fixtures';
import { button } from './support/locators';

const field = (page: Page) => page.getByRole('searchbox');
const result = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** The names of the result cards, from the top. */
const listed = (page: Page) =>
  page
    .getByRole('group')
    .filter({ has: page.getByRole('img', { name: /rated/i }) })
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((card) => card.getAttribute('aria-label')),
    );
const expectListed = (page: Page, names: string[]) =>
  expect.poll(() => listed(page)).toEqual(names);

test.beforeEach(({ customer }) => customer.address());

test('Check 3: history filter', async ({ page, world, customer }) => {
  const noodles = await world.store({ name: 'Noodle Lantern', category: 'food', km: 2 });
  const basket = await world.store({ name: 'Green Basket', priorRating: { avg: 4.6, count: 9 } });
  await world.store({ name: 'Never Tried', km: 0.5 });
  for (let times = 0; times < 3; times++) await customer.order(noodles);
  await customer.order(basket, { fulfilment: 'takeaway', until: 'collected' });

  await page.goto('/search');
  await button(page, 'Previously ordered').click();
  await expectListed(page, ['Noodle Lantern', 'Green Basket']);
  await expect(result(page, 'Noodle Lantern')).toContainText('Ordered 3 times · last today');

  await test.step('the sheet counts each choice before it is applied', async () => {
    await button(page, 'Filters, 1 on').click();
    for (const choice of [
      'Ordered often, 1',
      'Last 7 days, 2',
      'Picked up before, 1',
      'I rated 4+, 0',
    ]) {
      await expect(page.getByRole('checkbox', { name: choice })).toBeVisible();
    }
    await page.keyboard.press('Escape');
    await expect(button(page, 'Filters, 1 on')).toBeFocused();
    await page.keyboard.press('Enter');
    await page.getByRole('checkbox', { name: 'Rating 4.5+' }).press('Space');
    await page.getByRole('radio', { name: 'Nearest' }).click();
    await button(page, 'Show 1 store').click();
    await expectListed(page, ['Green Basket']);
  });

  await test.step('they stay on the way back from a store, and after a reload', async () => {
    await button(page, 'Remove Rating 4.5+').click();
    await expectListed(page, ['Green Basket', 'Noodle Lantern']);
    await button(page, /^Noodle Lantern/).click();
    await button(page, 'Back').click();
    await expect(page).toHaveURL(/search\?(?=.*previouslyOrdered=true)(?=.*sort=distance)/);
    await page.reload();
    await expectListed(page, ['Green Basket', 'Noodle Lantern']);
  });

  await test.step('no match names the filter to loosen', async () => {
    await field(page).fill('never');
    await expect(page.getByText('No stores match. Clear filters.')).toBeVisible();
    await button(page, 'Remove “Previously ordered” to see 1 store').click();
    await expectListed(page, ['Never Tried']);
  });

  await test.step("Home's See all starts a search of its own", async () => {
    await page.getByRole('tab', { name: 'Home' }).click();
    await button(page, 'See all in Food').click();
    await expect(field(page)).toHaveValue('');
    await expectListed(page, ['Noodle Lantern']);
  });
});

test('typing badly finds the product, and says what was searched for', async ({ page, world }) => {
  const ibuprofen = { name: 'Ibuprofen 200 mg', priceMinor: 460 };
  const amoxicillin = { name: 'Amoxicillin 500 mg', prescriptionRequired: true };
  await world.store({
    name: 'Willow Pharmacy',
    category: 'medicine',
    products: [ibuprofen, amoxicillin],
  });
  await world.store({ name: 'Fernhill', km: 0.2, paused: true, products: [ibuprofen] });
  await world.store({ name: 'Quayside', km: 2, deliveryRadiusKm: 1, products: [ibuprofen] });
  await world.store({ name: 'Pépito (50% off & more) #1' });

  await page.goto('/search');
  await field(page).pressSequentially('ibuprofin');
  await expect(page.getByText('Showing results for ibuprofen')).toBeVisible();
  await expectListed(page, ['Willow Pharmacy', 'Quayside', 'Fernhill']);
  await expect(result(page, 'Willow Pharmacy')).toContainText(
    /0\.6 mi · \d+ min · \$\d\.\d\d fee.*\$4\.60/,
  );
  await expect(result(page, 'Quayside')).toContainText('Takeaway only');
  await expect(result(page, 'Fernhill')).toContainText('Closed');
  await result(page, 'Willow Pharmacy').getByRole('button', { name: 'Add Ibuprofen' }).click();
  await expect(page.getByRole('tab', { name: 'Cart, 1 item' })).toBeVisible();
  await expectAccessible(page);

  await test.step('a prescription medicine is offered, never applied', async () => {
    await field(page).fill('amoxicilin');
    await expectListed(page, []);
    await button(page, 'Did you mean amoxicillin?').click();
    await expect(result(page, 'Willow Pharmacy')).toContainText('Prescription');
  });

  await test.step('a slow answer neither blanks the page nor replaces a newer one', async () => {
    let release = () => {};
    const slow = new Promise<void>((resolve) => (release = resolve));
    await page.route(/q=quayside/, (route) => slow.then(() => route.continue()));
    const asked = page.waitForRequest(/api.*q=quayside/);
    await field(page).fill('quayside');
    const request = await asked;
    await expectListed(page, ['Willow Pharmacy']);
    await field(page).fill('fernhill');
    await expectListed(page, ['Fernhill']);
    release();
    await request.response();
    await expectListed(page, ['Fernhill']);
  });

  await test.step('symbols are only text, in the URL too', async () => {
    await field(page).fill('PEPITO (50% & #1');
    await expectListed(page, ['Pépito (50% off & more) #1']);
    await expect(page).toHaveURL(/PEPITO/);
    await page.reload();
    await expect(field(page)).toHaveValue('PEPITO (50% & #1');
  });

  await field(page).fill('a'.repeat(201));
  await expect(page.getByText('A search can have up to 200 characters')).toBeVisible();
});

test('scrolling a long result lists every store once', async ({ page, world }) => {
  const names = Array.from({ length: 45 }, (_, index) => `Market ${index + 1}`);
  await Promise.all(names.map((name, index) => world.store({ name, km: 0.1 * (index + 1) })));
  await page.goto('/search?sort=distance');
  await result(page, 'Market 1').hover();

  const seen = new Set();
  await expect(async () => {
    const shown = await listed(page);
    expect(new Set(shown).size).toBe(shown.length);
    for (const name of shown) seen.add(name);
    await page.mouse.wheel(0, 400);
    expect([...seen]).toEqual(names);
  }).toPass({ intervals: [50], timeout: 30_000 });
});

test("history follows the customer, works offline and is nobody else's", async ({
  page,
  context,
  world,
  customer,
}) => {
  const products = [{ name: 'Sourdough loaf', priceMinor: 420 }, { name: 'Figs' }];
  const basket = await world.store({ name: 'Green Basket', products });
  await world.store({ name: 'Noodle Lantern', category: 'food' });
  await customer.order(basket);
  const [loaf, figs] = basket.products;
  await world.storeSystem.deleteProduct({ params: { id: figs.id } });
  const items = [{ id: loaf.id, priceMinor: 450 }];
  await world.storeSystem.putProducts({ params: { id: basket.id }, body: { items } });
  await customer.api.recordSearch({ body: { query: 'ramen' } });
  const onServer = async () =>
    (await customer.api.listRecentSearches({ query: {} })).items.map(({ query }) => query);

  await page.goto('/search');
  await expect(button(page, 'ramen')).toBeVisible();
  await expect(result(page, 'Buy again')).toContainText(/Sourdough loaf.*\$4\.50/);

  await test.step('a search is recorded when submitted or opened, once', async () => {
    await field(page).pressSequentially('sourdough');
    await result(page, 'Green Basket')
      .getByRole('button', { name: /^Green/ })
      .click();
    await button(page, 'Back').click();
    await field(page).fill('RAMEN');
    await field(page).press('Enter');
    await expect.poll(onServer).toEqual(['RAMEN', 'sourdough']);
  });

  await test.step('offline, saved stores are searched and changes wait', async () => {
    await context.setOffline(true);
    await field(page).fill('lantern noodles');
    await expect(page.getByText('Searching saved stores only')).toBeVisible();
    await expectListed(page, ['Noodle Lantern']);
    await field(page).fill('loaf');
    await expect(result(page, 'Green Basket')).toContainText('Sourdough loaf');
    await button(page, 'Clear search').click();
    await button(page, 'Remove RAMEN').click();
    await expect(result(page, 'Recent searches')).toHaveText(/Clear allsourdough$/);
    await context.setOffline(false);
    await expect.poll(onServer).toEqual(['sourdough']);
    await button(page, 'Clear all').click();
    await expect.poll(onServer).toEqual([]);
  });

  await test.step('Reorder fills the cart, and says what changed', async () => {
    await button(page, 'Reorder from Green Basket').click();
    await expect(page).toHaveURL('/cart');
    await expect(page.getByText(/Figs/)).toBeVisible();
    await expect(page.getByText(/\$4\.20/).last()).toBeVisible();
  });

  await test.step('the next customer on this device sees none of it', async () => {
    await page.goto('/profile');
    await button(page, 'Sign out').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page).toHaveURL(/sign-in/);
    const other = await world.customer();
    await other.address();
    await signIn(page, other);
    await page.goto('/search?q=green');
    await expect(result(page, 'Green Basket')).not.toContainText('Ordered');
    await button(page, 'Clear search').click();
    await expect(page.getByRole('heading', { name: 'Browse' })).toBeVisible();
    await expect(page.getByRole('heading', { name: /again|Recent/ })).toHaveCount(0);
  });
});

test('a whole list becomes a plan that can be swapped and added in one tap', async ({
  page,
  world,
}) => {
  const priced = (prices: Record<string, number>) =>
    Object.entries(prices).map(([name, priceMinor]) => ({ name, priceMinor }));
  await world.store({
    name: 'Everything Store',
    products: [
      ...priced({ Milk: 2000, 'Oat milk': 2500, Bread: 2000 }),
      { name: 'Amoxicillin', prescriptionRequired: true },
    ],
  });
  await world.store({ name: 'Dairy', products: priced({ Milk: 100 }) });
  await world.store({ name: 'Bakery', products: priced({ Bread: 200 }) });

  await page.goto('/search');
  await field(page).evaluate((input) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', '- milk\n- bread\n- amoxicillin');
    input.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });
  await expect(field(page)).toHaveValue('milk, bread, amoxicillin');
  await expect(page.getByRole('heading', { name: '1 store covers 2 of 3' })).toBeVisible();
  await expect(page.getByText('Not found in an open store: amoxicillin')).toBeVisible();
  await expect(page.getByText(/\$40\.00 items \+ \$\d\.\d\d delivery/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Remove amoxicillin').click();
  await page.getByRole('radio', { name: 'Takeaway' }).click();
  await button(page, /^Swap milk/).click();
  await page.getByRole('radio', { name: 'Oat milk' }).click();
  await expect(page.getByText('$45.00 items, no fees')).toBeVisible();

  await button(page, /^Cheaper plan Save \$42\.00/).click();
  await expect(page.getByRole('heading', { name: '2 stores cover all 2' })).toBeVisible();
  await button(page, 'Add all to cart').click();
  await expect(page.getByRole('tab', { name: 'Cart, 2 items' })).toBeVisible();

  await field(page).fill(Array.from({ length: 31 }, (_, index) => `thing ${index}`).join(', '));
  await expect(page.getByText('A list can have up to 30 items')).toBeVisible();
  await field(page).fill(`milk, ${'a'.repeat(201)}`);
  await expect(page.getByText('Item 2 is too long')).toBeVisible();
});
