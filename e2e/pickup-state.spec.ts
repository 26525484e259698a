import { expect, test } from './support/fixtures';
import { button, heading, shown } from './support/locators';

const takeaway = { fulfilment: 'takeaway' } as const;

test('a delay is notified, and reads the same on the pass, Orders, Home and the run', async ({
  page,
  world,
  customer,
}) => {
  const store = await world.store({ name: 'Forno', category: 'food', hours: '09:00-18:00' });
  const order = await customer.order(store, takeaway);
  const estimate = (readyInMinutes: number) =>
    world.storeSystem.reportStatus({
      params: { id: order.id },
      body: { status: 'accepted', readyInMinutes },
    });
  const clock = ({ readyAt }) =>
    new Date(readyAt)
      .toLocaleTimeString('en-US', { timeZone: store.timeZone, timeStyle: 'short' })
      .replace(/\s/, ' ');
  const from = clock(await estimate(20));
  await page.goto(`/orders/${order.id}`);
  await button(page, "I'm on my way").click();
  await expect(shown(page, "The store knows you're on your way")).toBeVisible();

  const to = clock(await estimate(70));
  await expect(heading(page, 'Delayed')).toBeVisible();
  await expect(shown(page, `From ${from} to ${to}`)).toBeVisible();
  await expect(shown(page, 'Order delayed')).toBeVisible();
  await button(page, 'Take back').click();
  const leaveBy = await heading(page, /^Leave by /).textContent();

  for (const url of ['/orders', '/', '/pickup-run']) {
    await page.goto(url);
    await expect(
      shown(page, new RegExp(`from ${from} to ${to}`.replaceAll(' ', '\\s'), 'i')),
    ).toBeVisible();
    await expect(shown(page, leaveBy)).toBeVisible();
  }

  await test.step('past closing time, it runs to the next opening', async () => {
    await estimate(7 * 60);
    await page.goto(`/orders/${order.id}`);
    await expect(shown(page, `From ${from} to 9:00 AM tomorrow`)).toBeVisible();
    await expect(heading(page, 'Leave by 8:44 AM tomorrow')).toBeVisible();
    await page.goto('/notifications');
    await expect(shown(page, `Now ${to}, instead of ${from}.`)).toBeVisible();
    await expect(shown(page, `Now 9:00 AM tomorrow, instead of ${from}.`)).toBeVisible();
  });
});

test('nobody is sent to a store that is paused or gone', async ({ page, world, customer }) => {
  const store = await world.store({ prepMinutes: 5 });
  const order = await customer.order(store, { ...takeaway, until: 'accepted' });
  const params = { id: store.id };
  await page.clock.install();
  await page.goto(`/orders/${order.id}`);
  await expect(heading(page, 'Leave now')).toBeVisible();

  await world.storeSystem.putStore({ params, body: { paused: true } });
  await page.clock.fastForward(31_000);
  await expect(heading(page, 'Store closed')).toBeVisible();
  await expect(heading(page, /^Leave/)).toHaveCount(0);

  await world.storeSystem.deleteStore({ params });
  await page.reload();
  await expect(shown(page, 'Corner Market has closed unexpectedly')).toBeVisible();
});

test('a run keeps its slots in separate trips, with one stop a store, and goes on with no signal', async ({
  page,
  context,
  world,
  customer,
}) => {
  const accepted = { ...takeaway, until: 'accepted' } as const;
  async function book(name: string, km: number, slot: number) {
    const store = await world.store({ name, km });
    const { items } = await customer.api.listPickupSlots({ params: { id: store.id } });
    return customer.order(store, { ...accepted, pickupAt: items[slot].at });
  }
  const hot = await world.store({ name: 'Hot', category: 'food', km: 0.6, prepMinutes: 20 });
  await customer.order(hot, accepted);
  const lines = [{ productId: hot.products[0].id, qty: 1, priceMinor: 1000 }];
  await customer.api.checkout({
    headers: { 'idempotency-key': 'at the counter' },
    body: { paymentMethodId: 'handover', stores: [{ storeId: hot.id, ...takeaway, lines }] },
  });
  const soon = await book('Soon', 1, 1);
  await book('Later', 0.3, 10);
  await page.goto('/pickup-run');

  const stopsOf = (name: string) => page.getByRole('list', { name }).getByRole('listitem');
  await expect(stopsOf('Stops')).toHaveText([/^1Hot.*Pay \$10\.00 here/, /^2Soon/]);
  await expect(stopsOf('Trip 2')).toHaveText([/^1Later/]);
  await expect(page.getByRole('button', { name: 'Show pass for Hot' })).toHaveCount(2);
  await expect(page.getByRole('img', { name: /^Stop \d/ })).toHaveCount(2);
  await expect(heading(page, /^Leave by /)).toHaveCount(2);

  await context.setOffline(true);
  await button(page, 'Tick off Hot').click();
  await expect(stopsOf('Stops')).toHaveText([new RegExp(`^1Soon7 min walk.*${soon.pickupCode}`)]);
  await button(page, 'Put back Hot').first().click();
  await expect(stopsOf('Stops')).toHaveText([/^1Hot/, /^2Soon/]);
});

test('a shared pass has the town and a link to a map', async ({
  page,
  context,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store(), takeaway);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const place = { ...world.here, postalCode: '97205', city: 'Larkfield', country: 'US' };
  await page.route('**/api/geocode?*', (route) =>
    route.fulfill({ json: { items: [place], nextCursor: null } }),
  );
  await page.goto(`/orders/${order.id}`);
  await expect(async () => {
    await button(page, 'Share pass').click();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
      'Where: 12 Market Street, Larkfield\nMap: https://www.openstreetmap.org/?mlat=',
    );
  }).toPass();
});
