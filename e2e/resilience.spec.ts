import { DAY } from '@home-delivery/core';
import type { Page } from '@playwright/test';
import { fillCart, groupsOf, payButton, saveCart } from './support/cart';
import { expect, test, waitForOfflineShell } from './support/fixtures';
import { button, shown } from './support/locators';

async function expectSettled(page: Page) {
  await expect(page.getByRole('main').first()).not.toBeEmpty();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByText('Something went wrong')).toBeHidden();
}

test.describe('while the server restarts', () => {
  test.use({ serviceWorkers: 'allow' });

  test('every screen opens and says so, and what was missing loads when it is back', async ({
    page,
    server,
    world,
    customer,
  }) => {
    const store = await world.store();
    const delivery = await customer.order(store);
    await customer.order(store, { fulfilment: 'takeaway' });
    await fillCart(page, customer, store);
    await page.goto('/');
    await waitForOfflineShell(page);
    await expect(button(page, /^Corner Market/).first()).toBeVisible();
    await page.waitForFunction(() => localStorage['cache.queries']?.includes('Corner Market'));

    await server.crash();
    try {
      for (const path of [
        '/',
        '/search?q=milk',
        `/stores/${store.id}`,
        `/stores/${store.id}/reviews`,
        '/cart',
        '/checkout',
        '/orders?tab=past',
        `/orders/${delivery.id}`,
        `/orders/${delivery.id}/chat`,
        '/pickup-run',
        '/addresses/new',
        '/notifications',
        '/profile/devices',
      ]) {
        await test.step(path, async () => {
          await page.goto(path);
          await expect(shown(page, "You're offline").first()).toBeVisible();
          await expectSettled(page);
        });
      }
      await expect(shown(page, 'Not saved on this device')).toBeVisible();
    } finally {
      await server.startAgain();
    }

    await expect(shown(page, /^This device/)).toBeVisible();
    await page.goto('/checkout');
    await expect(button(page, 'Pay $12.90')).toBeEnabled();
  });
});

test("after a relaunch, saved stores and prices give way to today's", async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const { id, products } = await world.store();
  await page.goto('/');
  await button(page, /^Corner Market/).click();
  await page.waitForFunction(() => localStorage['cache.queries']?.includes('Oat milk'));
  await page.goto('/api/health');
  await world.store({ name: 'New Grocer' });
  const items = [{ id: products[0].id, priceMinor: 1150 }];
  await world.storeSystem.putProducts({ params: { id }, body: { items } });

  await page.goto('/');
  await expect(button(page, /^New Grocer/)).toBeVisible();
  await button(page, /^Corner Market/).click();
  await expect(shown(page, '$11.50')).toBeVisible();
});

test('a cart saved by an older version, with fewer details, can be paid for', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const [{ store, lines }] = await groupsOf(customer, [await world.store()]);
  const { id, name, category, lat, lng } = store;
  const product = { id: lines[0].product.id, storeId: id, name: 'Oat milk', priceMinor: 1000 };
  await saveCart(page, {
    groups: [{ store: { id, name, category, lat, lng }, lines: [{ product, qty: 2 }] }],
  });

  await page.goto('/checkout');
  await button(page, 'Pay $22.90').click();
  await expect(page).toHaveURL('/orders');
});

test('damaged saved answers are thrown away, and the cart is not', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  await fillCart(page, customer, await world.store());
  await page.goto('/');
  await page.waitForFunction(() => localStorage['cache.queries']?.includes('Corner Market'));
  await page.goto('/api/health');
  await page.evaluate(() => {
    const saved = JSON.parse(localStorage['cache.queries']);
    for (const query of saved.state.queries) query.state.data = { items: 7 };
    localStorage['cache.queries'] = JSON.stringify(saved);
  });

  await page.goto('/');
  await expect(button(page, /^Corner Market/)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Cart, 1 item' })).toBeVisible();
});

test('a store that has vanished blocks Pay only until it is removed', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const gone = await world.store({ name: 'Gone Deli', products: [{ name: 'Figs' }] });
  await fillCart(page, customer, gone, await world.store());
  await world.storeSystem.deleteStore({ params: { id: gone.id } });

  await page.goto(`/stores/${gone.id}/reviews`);
  await expect(shown(page, 'This store is no longer here')).toBeVisible();
  await page.goto('/checkout');
  await expect(shown(page, 'Figs is out of stock.')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
  await button(page, 'Remove from cart').click();
  await expect(button(page, 'Pay $12.90')).toBeEnabled();
});

test('a device whose clock is a year behind pays, and counts down by the right time', async ({
  page,
  world,
  customer,
}) => {
  const store = await world.store({ prepMinutes: 20 });
  await customer.address();
  await fillCart(page, customer, { ...store, fulfilment: 'takeaway' });
  await page.clock.setSystemTime(Date.now() - 365 * DAY);

  await page.goto('/checkout');
  await payButton(page).click();
  await button(page, 'Show pass for Corner Market').click();
  await world.advance((await customer.api.listOrders()).items[0], 'accepted');
  await expect(page.getByRole('heading', { name: /^Ready in (19|20|21) min$/ })).toBeVisible();
});
