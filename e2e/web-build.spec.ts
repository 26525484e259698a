import { gzipSync } from 'node:zlib';
import type { Route } from '@playwright/test';
import { expect, test, waitForOfflineShell } from './support/fixtures';
import { button } from './support/locators';

test('Sign-in shows after at most 700 kB of gzipped script, all from our own server', async ({
  page,
  server,
}) => {
  const scripts: Promise<Buffer>[] = [];
  const origins = new Set<string>();
  page.on('response', (response) => {
    origins.add(new URL(response.url()).origin);
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });
  await page.goto('/');
  await expect(button(page, 'Continue with Google')).toBeVisible();

  const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(700_000);
  expect([...origins]).toEqual([server.origin]);
});

test("while the pages' code is slow the app says so, and after a failure Retry recovers", async ({
  page,
  customer,
}) => {
  const held = new Promise<Route>(
    (resolve) => void page.route('**/js/web/all-pages-*.js', resolve, { times: 1 }),
  );
  await page.goto('/profile', { waitUntil: 'commit' });
  await expect(page.locator('body')).toMatchAriaSnapshot('- text: Loading');
  await (await held).abort();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(page.getByText((await customer.api.getMe()).name)).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app opens offline, at pages never visited too, and leaves the API and the demo alone', async ({
    page,
    context,
    customer,
  }) => {
    await customer.address();
    await page.goto('/');
    await waitForOfflineShell(page);
    await page.waitForFunction(() => localStorage.getItem('cache.queries')?.includes('Alder'));
    for (const path of ['/api/health', '/docs/json', '/demo']) {
      expect((await page.goto(path))?.fromServiceWorker(), path).toBe(false);
    }

    await context.setOffline(true);
    await page.goto('/profile/details');
    await expect(page.getByText("You're offline")).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Maya Okafor');
    await expect(button(page, 'Save')).toBeDisabled();

    await context.setOffline(false);
    await expect(button(page, 'Save')).toBeEnabled();
  });
});
