import { expect, test } from './support/fixtures';
import { shown } from './support/locators';

test('an order that ends, watched or not, is under Past with no network', async ({
  page,
  world,
  customer,
}) => {
  const unwatched = await customer.order(await world.store({ name: 'Night Grocer' }));
  const watched = await customer.order(await world.store());
  const isSavedAsPast = (id: string) =>
    page.waitForFunction((id) => {
      const { queries } = JSON.parse(localStorage['cache.queries'] ?? '{"state":{}}').state;
      const past = queries?.find(({ queryKey }: { queryKey: string[] }) => queryKey[1] === 'past');
      return JSON.stringify(past ?? '').includes(id);
    }, id);
  await page.goto('/profile');
  await page.waitForFunction(() => localStorage['session.active-orders']?.includes('Night Grocer'));
  await page.goto('/api/health');
  await world.advance(unwatched, 'delivered');

  await page.goto('/profile');
  await isSavedAsPast(unwatched.id);
  await world.advance(watched, 'delivered');
  await isSavedAsPast(watched.id);

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/orders?tab=past');
  await expect(shown(page, "You're offline").first()).toBeVisible();
  await expect(page.getByRole('link', { name: /^Corner Market Delivered/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Night Grocer Delivered/ })).toBeVisible();
});
