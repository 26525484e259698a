import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { hoursFromNow } from './support/hours';
import { button } from './support/locators';

const cards = (page: Page) => page.getByRole('button', { name: /rated/i });

test('Home lists open stores that deliver, or in Takeaway mode those to pick up from', async ({
  page,
  world,
  customer,
}) => {
  const hours = hoursFromNow(-60, 180);
  await world.store({ name: 'Delivers', offersTakeaway: false });
  await world.store({ name: 'Far Counter', km: 2, deliveryRadiusKm: 1, hours });
  await world.store({ name: 'Shut', paused: true });
  await world.store({ name: 'Cork and Barley', category: 'alcohol' });

  await page.goto('/');
  await expect(page.getByText('Add an address to see stores near you.')).toBeVisible();
  await customer.address();
  await page.reload();
  await expect(page.getByRole('heading', { name: /^Good \w+, Maya$/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Grocery' })).toHaveAttribute('aria-selected', 'true');
  await expect(cards(page)).toHaveText([/^Delivers.*0\.6 mi\d+ min\$\d\.\d\d fee$/]);

  await page.getByRole('radio', { name: 'Takeaway' }).click();
  await expect(cards(page)).toHaveText([
    /^Far Counter.*Closes \d+:\d\d.*Ready in 15 minTakeaway only\d+ min walk · 1\.2 mi$/,
  ]);
  await button(page, /^How you get there/).click();
  await page.getByRole('radio', { name: /bike/i }).click();
  await page.reload();
  await expect(cards(page)).toHaveText([/^Far Counter.*(bike|ride|cycle)/]);

  await page.getByRole('tab', { name: 'Food' }).click();
  await expect(page).toHaveURL('/?category=food');
  await page.reload();
  await expect(page.getByText('Nothing is open for takeaway')).toBeVisible();
});

test('the takeaway map clusters crowded pins, and a pin leads to its store', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  await world.store({ name: 'Forno Piccolo', category: 'food', km: 0.7 });
  await world.store({ name: 'Twin One', km: 2 });
  await world.store({ name: 'Twin Two', km: 2.05, category: 'medicine' });

  await page.goto('/');
  await page.getByRole('radio', { name: 'Takeaway' }).click();
  await button(page, 'Map').click();
  await expect(button(page, 'List of 3')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Forno Piccolo' })).toContainText('min walk');
  await expect(button(page, '2 stores')).toBeVisible();

  await button(page, '2 stores').click();
  await button(page, 'Twin Two, Medicine').click();
  await button(page, 'See menu').click();
  await expect(page.getByRole('heading', { name: 'Twin Two' })).toBeVisible();

  await page.goBack();
  await page.getByRole('checkbox', { name: 'Medicine' }).click();
  await button(page, 'List of 1').click();
  await expect(page.getByRole('heading', { name: 'Medicine to pick up' })).toBeVisible();

  await test.step('Back leads from the map to the list', async () => {
    await button(page, 'Map').click();
    await expect(page).toHaveURL('/map?category=medicine');
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Medicine to pick up' })).toBeVisible();
  });

  await page.goto('/map');
  await expect(button(page, 'List of 3')).toBeVisible();
});

test('a store of 5,000 products jumps to a section and searches without loading them all', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const sections = ['Bakery', 'Dairy', 'Frozen', 'Pantry'];
  const filler = Array.from({ length: 4997 }, (_, index) => ({
    name: `Item ${index}`,
    section: sections[Math.floor(index / 1250)],
  }));
  const store = await world.store({
    name: 'Big Market',
    hours: 'Mo-Su 00:00-24:00',
    products: [
      ...filler,
      { name: 'Lager', section: 'Wine and beer', ageRestricted: true, priceMinor: 990 },
      { name: 'Porter', section: 'Wine and beer', inStock: false },
      { name: 'Zucchini', section: 'Pantry' },
    ],
  });
  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));

  await page.goto(`/stores/${store.id}`);
  await expect(page).toHaveTitle(/^Big Market/);
  await expect(page.getByText('Mon–Sun 00:00–24:00')).toBeVisible();
  await expect(page.getByRole('link', { name: /No reviews yet/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Bakery' })).toBeInViewport();

  await page.getByRole('tab', { name: 'Frozen' }).click();
  await expect(page.getByRole('heading', { name: 'Frozen' })).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Big Market' })).not.toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Frozen', selected: true })).toBeInViewport();
  expect(await page.getByRole('button', { name: /^Add / }).count()).toBeLessThan(30);

  await page.getByRole('tab', { name: 'Wine and beer' }).click();
  // Porter is age-restricted by its section alone.
  await expect(page.getByText(/^\d\d\+$/)).toHaveCount(2);
  await expect(page.getByText('Out of stock')).toBeVisible();
  await button(page, 'Add Lager').click();
  await button(page, 'One more Lager').click();
  await expect(button(page, 'View cart · 2 items $19.80')).toBeVisible();
  expect(requests.filter((url) => url.includes('/products?')).length).toBeLessThan(6);

  await button(page, 'Search this store').click();
  await page.keyboard.type('zuchinni');
  await expect(page.getByText('Showing results for zucchini')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Add / })).toHaveCount(1);

  await world.storeSystem.deleteStore({ params: { id: store.id } });
  await page.reload();
  await expect(page.getByText('This store is no longer here')).toBeVisible();
  await page.goto('/stores/%00');
  await expect(page.getByText('This store is no longer here')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('Home and Search carry on without a history that fails to load', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  await world.store();
  await page.route('**/api/order-again?*', (route) => route.fulfill({ status: 404, json: {} }));

  await page.goto('/');
  await expect(cards(page)).toHaveCount(1);
  await page.getByRole('tab', { name: 'Search' }).click();
  await button(page, /^Search a whole list/)
    .last()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
});
