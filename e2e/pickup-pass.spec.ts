import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { fillCart } from './support/cart';
import { expect, expectAccessible, test, waitForOfflineShell } from './support/fixtures';
import { hoursFromNow } from './support/hours';
import { button, heading } from './support/locators';

const takeaway = { fulfilment: 'takeaway' } as const;

async function linkOpenedBy(page: Page, name: string) {
  await page.evaluate(() => {
    window.open = (url) => void (document.body.dataset.opened = String(url));
  });
  await button(page, name).click();
  return page.locator('body').getAttribute('data-opened');
}

/** Reads the whole screen, as a scanner at the counter would. */
async function scan(page: Page) {
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const options = { inversionAttempts: 'dontInvert' } as const;
  return jsQR(new Uint8ClampedArray(data), info.width, info.height, options)?.data;
}

test('a reminder that has gone off is not repeated by a launch that learns the place late', async ({
  page,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store({ name: 'Forno', km: 1.5 }), takeaway);
  const body = { status: 'accepted', readyInMinutes: 10 };
  await world.storeSystem.reportStatus({ params: { id: order.id }, body });
  await page.goto(`/orders/${order.id}`);
  const reminder = page.getByText('Time to leave for Forno');
  await expect(reminder.first()).toBeVisible();

  await page.addInitScript(() => localStorage.removeItem('cache.queries'));
  await page.route('**/api/addresses*', async (route) => {
    await heading(page, /^Ready in/).waitFor();
    await route.continue();
  });
  await page.reload();
  await expect(heading(page, 'Leave now')).toBeVisible();
  await button(page, 'How you get there: On foot').click();
  expect(await reminder.count()).toBe(0);
});

test('the pass takes a takeaway from its countdown to the counter', async ({
  page,
  context,
  world,
  customer,
}) => {
  const hours = hoursFromNow(-60, 180);
  const store = await world.store({ name: 'Forno Piccolo', km: 1.5, hours, phone: '+12025550199' });
  const order = await customer.order(store, takeaway);
  const params = { id: order.id };
  const estimate = (readyInMinutes) =>
    world.storeSystem.reportStatus({ params, body: { status: 'accepted', readyInMinutes } });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/orders');
  await button(page, 'Show pass for Forno Piccolo').click();

  await test.step('it has the code, spelled out, and the store', async () => {
    const spelled = `Pickup code ${[...order.pickupCode].join(', ')}`;
    await expect(page.getByRole('img', { name: spelled })).toHaveText(order.pickupCode);
    await expect(page.getByText(`Order ${order.number} · Works offline`)).toBeVisible();
    await expect(page.getByText('12 Market Street', { exact: true })).toBeVisible();
    await expect(page.getByText(/^23 min walk from Home · Closes /)).toBeVisible();
    await expect(button(page, 'Call +1 202 555 0199')).toBeVisible();
    await expect(page.getByText('1 × $10.00')).toBeVisible();
  });

  await test.step('a cancellation that comes after the store accepts is turned down', async () => {
    await button(page, 'Cancel').click();
    await estimate(40);
    await expect(page.getByText('Forno Piccolo has already accepted it.')).toBeVisible();
    await expect(button(page, 'Cancel order')).toBeDisabled();
    await button(page, 'Keep order').click();
  });

  await test.step("the store's estimate and the way of travelling set when to leave", async () => {
    await expect(heading(page, /^Ready in 4[01] min$/)).toBeVisible();
    await expect(heading(page, /^Leave by /)).toBeInViewport();
    await expect(
      page.getByText(/^In 1[78] min · 0.9 mi · 23 min on foot from Home$/),
    ).toBeVisible();
    await estimate(15);
    await expect(heading(page, 'Leave now')).toBeVisible();
    await expect(page.getByText('Time to leave for Forno Piccolo').first()).toBeVisible();
    await button(page, 'How you get there: On foot').click();
    await page.getByRole('radio', { name: 'By car' }).click();
    await expect(page.getByText(/^In [89] min · 0.9 mi · 7 min by car from Home$/)).toBeVisible();
  });

  await test.step('it is shared as text, and opens in Maps', async () => {
    await button(page, 'Share pass').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toContain(`Forno Piccolo.\nPickup code: ${order.pickupCode}\nOrder ${order.number}`);

    expect(await linkOpenedBy(page, 'Open in Maps')).toContain(String(store.lat));
  });

  await test.step('arrivals and a note reach the store', async () => {
    const arrival = async () => (await world.storeSystem.getPartnerOrder({ params })).arrival;
    await button(page, "I'm on my way").click();
    await expect.poll(arrival).toEqual({ state: 'on_my_way', note: '' });
    await button(page, "I'm here").click();
    await expect(page.getByText("The store knows you're here")).toBeVisible();
    await button(page, 'Add a note').click();
    await page.getByRole('textbox', { name: 'Where to find you' }).fill('Parking spot 4');
    await button(page, 'Send note').click();
    await expect.poll(arrival).toEqual({ state: 'here', note: 'Parking spot 4' });
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  await test.step('its QR code, scanned in either theme, collects the order', async () => {
    await world.advance(order, 'ready');
    await heading(page, 'Ready for pickup').scrollIntoViewIfNeeded();
    const pickupCode = await scan(page);
    expect(pickupCode).toBe(`${order.id}:${order.pickupCode}`);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
    expect(await scan(page)).toBe(pickupCode);

    await world.storeSystem.reportStatus({ params, body: { status: 'collected', pickupCode } });
    await expect(button(page, 'Rate store')).toBeVisible();
    await expect(page.getByRole('img', { name: 'QR code' })).toHaveCount(0);
  });
});

test('a restricted order asks for ID, is not shared, and warns before closing time', async ({
  page,
  world,
  customer,
}) => {
  const hours = hoursFromNow(-60, 20);
  const cork = await world.store({
    name: 'Cork',
    category: 'alcohol',
    km: 2,
    prepMinutes: 5,
    hours,
  });
  const order = await customer.order(cork, { ...takeaway, until: 'ready' });
  await page.goto(`/orders/${order.id}`);

  await expect(page.getByText(/^Cork closes at /).first()).toBeVisible();
  await expect(page.getByText('The store would be closed when you get there')).toBeVisible();
  await expect(page.getByText('Bring your ID')).toBeVisible();
  await expect(button(page, 'Share pass')).toHaveCount(0);

  await test.step('once the store has shut, the trip waits for it to open', async () => {
    const body = { hours: hoursFromNow(300, 600) };
    await world.storeSystem.putStore({ params: { id: cork.id }, body });
    await page.reload();
    await expect(page.getByText(/ · Opens /)).toBeVisible();
    await expect(page.getByText(/^In 4 h (2\d|30) min/)).toBeVisible();
  });
});

test('an order that was never collected is marked so under Past', async ({
  page,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store(), { ...takeaway, until: 'ready' });
  // The server's side of this takes a day, and has tests of its own.
  await page.route('**/api/orders?*', (route) => {
    const items = route.request().url().includes('past') ? [{ ...order, notCollected: true }] : [];
    return route.fulfill({ json: { items, nextCursor: null } });
  });
  await page.goto('/orders?tab=past');
  await expect(page.getByRole('link', { name: 'Corner Market' })).toContainText('Not collected');
});

test('a pickup run orders its stops, warns of a closed store, and replans', async ({
  page,
  world,
  customer,
}) => {
  const ready = async (store) =>
    customer.order(await world.store(store), { ...takeaway, until: 'ready' });
  const near = await ready({ name: 'Near', km: 0.4 });
  await ready({ name: 'Shut', km: 4, prepMinutes: 5, hours: hoursFromNow(-60, 30) });
  const slowStore = await world.store({ name: 'Slow', km: 1, prepMinutes: 140 });
  const slow = await customer.order(slowStore, { ...takeaway, until: 'preparing' });
  await customer.order(await world.store({ name: 'Tonight', prepMinutes: 400 }), takeaway);
  await page.goto('/orders');
  await page.getByRole('link', { name: 'Pickup run' }).click();

  const stops = page.getByRole('list', { name: 'Stops' }).getByRole('listitem');
  await expect(stops).toHaveText([/^1Near/, /^2Shut/, /^3Slow/]);
  await expect(heading(page, /^Leave by /)).toBeVisible();
  await expect(stops.nth(0)).toContainText(near.pickupCode);
  await expect(stops.nth(1)).toContainText('Closed when you arrive');
  await expect(page.getByRole('list', { name: 'Trip 2' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Stop 3: Slow' })).toBeVisible();
  expect(await linkOpenedBy(page, 'Open first stop in Maps')).toContain(String(near.store.lat));
  await expectAccessible(page);

  await world.advance(slow, 'ready');
  await expect(stops).toHaveText([/^1Near/, /^2Slow/, /^3Shut/]);
  await expect(heading(page, 'Leave now')).toBeVisible();

  await world.advance(near, 'collected');
  await expect(stops).toHaveText([/^1Slow/, /^2Shut/]);
  await expect(stops.nth(0), 'the run goes on from Near, 0.6 km away').toContainText('10 min walk');

  await button(page, 'How you get there: On foot').first().click();
  await page.getByRole('radio', { name: 'By car' }).click();
  await expect(stops.nth(1)).toContainText(/Closes in \d+ min/);

  await page.getByRole('button', { name: 'Show pass for Slow' }).click();
  await expect(heading(page, 'Ready for pickup')).toBeVisible();
});

test.describe('with no network', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a pass that was never opened opens after a relaunch', async ({
    page,
    context,
    world,
    customer,
  }) => {
    const store = await world.store();
    await customer.address();
    await fillCart(page, customer, { products: store.products, ...takeaway });
    await page.goto('/checkout');
    await waitForOfflineShell(page);
    await button(page, /^Pay \$/).click();
    await page.waitForURL(/orders/);

    await context.setOffline(true);
    const [order] = (await customer.api.listOrders()).items;
    await page.goto(`/orders/${order.id}`);
    await expect(
      page.getByRole('alert').filter({ hasText: 'Your pass still works.' }),
    ).toBeVisible();
    expect(await scan(page)).toBe(`${order.id}:${order.pickupCode}`);
    await expect(button(page, "I'm here")).toBeDisabled();
  });
});
