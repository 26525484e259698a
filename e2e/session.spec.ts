import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

async function addToCart(page: Page, storeId: string) {
  await page.goto(`/stores/${storeId}`);
  await button(page, 'Add Oat milk').click();
}

const cartTab = (page: Page) => page.getByRole('tab', { name: /^Cart/ });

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
