import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';
import type { Customer } from './support/world';

/** Through the real popup, with a hint that makes the stand-in Google pick this person. */
async function signInAs(page: Page, { hint }: Customer) {
  await page
    .context()
    .route(
      '**/api/auth/google/start?*',
      (route) => route.continue({ url: `${route.request().url()}&loginHint=${hint}` }),
      { times: 1 },
    );
  await button(page, 'Continue with Google').click();
}

async function addToCart(page: Page, storeId: string) {
  await page.goto(`/stores/${storeId}`);
  await button(page, 'Add Oat milk').click();
}

const cartTab = (page: Page) => page.getByRole('tab', { name: /^Cart/ });
const everythingSaved = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test('after one person signs out, the next sees nothing of theirs, in any tab', async ({
  page,
  world,
  customer,
}) => {
  await customer.address({ line: '7 Orchard Lane' });
  await addToCart(page, (await world.store()).id);
  await page.goto('/search');
  await page.getByRole('searchbox').fill('oat mil');
  await page.keyboard.press('Enter');
  await expect.poll(() => everythingSaved(page)).toMatch(/oat mil/);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(cartTab(otherTab)).toHaveAccessibleName('Cart, 1 item');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(otherTab).toHaveURL('/sign-in');
  expect(await everythingSaved(page)).not.toMatch(/oat mil|Orchard|Maya/i);

  await signInAs(page, await world.customer({ name: 'Noor Haddad' }));
  for (const tab of [page, otherTab]) {
    await expect(tab.getByRole('heading', { name: /Noor/ })).toBeVisible();
    await expect(cartTab(tab)).toHaveAccessibleName('Cart');
    await tab.getByRole('tab', { name: 'Search' }).click();
    await expect(tab).toHaveURL('/search');
    await expect(tab.locator('body')).not.toContainText(/oat mil|Orchard|Maya/i);
  }
});

test('an ended session keeps the page and the cart for the same person, and no cart for another', async ({
  page,
  world,
  customer,
}) => {
  async function signOutFromElsewhere() {
    const { api } = await world.customer({ hint: customer.hint });
    for (const { id, current } of (await api.listDevices()).items) {
      if (!current) await api.signOutDevice({ params: { id } });
    }
    await expect(page).toHaveURL('/sign-in');
  }
  await customer.address();
  const store = await world.store();
  await addToCart(page, store.id);

  await signOutFromElsewhere();
  await expect(page.getByText('You were signed out')).toBeVisible();
  await signInAs(page, customer);
  await expect(page).toHaveURL(`/stores/${store.id}`);
  await expect(button(page, /^View cart · 1 item/)).toBeVisible();

  await signOutFromElsewhere();
  await signInAs(page, await world.customer());
  await expect(button(page, 'Add Oat milk')).toBeVisible();
});

test('a server that dies signs nobody out, and the app catches up when it is back', async ({
  page,
  server,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store());
  const banner = page.getByText("You're offline");
  await page.goto('/notifications');
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();

  await server.crash();
  try {
    await expect(banner).toBeVisible();
  } finally {
    await server.startAgain();
  }
  await world.advance(order, 'accepted');
  await expect(button(page, /Order accepted/)).toBeVisible();
  await expect(banner).toBeHidden();

  await world.advance(order, 'preparing');
  await expect(button(page, /Being prepared/), 'the socket is back').toBeVisible();
});

test('damaged data, a full device and a wrong clock cost nothing', async ({
  page,
  world,
  customer,
}) => {
  const store = await world.store();
  await customer.order(store, { until: 'accepted' });
  await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
  await page.goto('/notifications');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await page.goto('/api/health');
  await page.evaluate(() => {
    localStorage.setItem('customer.cart', '{"state":{"groups":7,"stores":[null],"payment":"');
    localStorage.setItem('device.appearance', '{"state":{"choice":"sepia"}}');
    localStorage.setItem('cache.queries', '{"state":{"version":"1.0.0","queries":[{}]}}');
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`cache.${size}`, 'x'.repeat(size));
      } catch {
        // A smaller piece may still fit.
      }
    }
  });
  await addToCart(page, store.id);
  await page.goto('/profile');
  await expect(cartTab(page)).toHaveAccessibleName('Cart, 1 item');
  await expect(button(page, 'Appearance System')).toBeVisible();
});
