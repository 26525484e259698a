import type { Page } from '@playwright/test';
import { feeRow, fillCart, ordersOf, payButton, payJustAfter } from './support/cart';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { saveWithPin } from './support/places';

const CANT_REACH = /can't reach the server/;

/** The next such write is stored, and then the signal drops before its reply. */
const loseReply = (page: Page, url: string) =>
  page.route(url, async (route) => {
    if (route.request().method() === 'GET') return route.continue();
    await route.fetch();
    await page.context().setOffline(true);
    await route.abort();
    await page.unroute(url);
  });

async function expectErrorUntilOnline(page: Page) {
  await expect(shown(page, CANT_REACH)).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, CANT_REACH)).toBeHidden();
}

test('a form leaves alone what another device changed while it was open', async ({
  page,
  customer,
}) => {
  const { id, userId, ...home } = await customer.address();

  await test.step('Your details', async () => {
    await page.goto('/profile/details');
    await field(page, 'Name').fill('Maya Lind');
    const elsewhere = { phone: '+12025550188', dateOfBirth: '1991-06-18' };
    await customer.api.updateMe({ body: elsewhere });
    await button(page, 'Save').click();
    await expect(page).toHaveURL('/profile');
    expect(await customer.api.getMe()).toMatchObject({ name: 'Maya Lind', ...elsewhere });
  });

  await test.step('Edit address', async () => {
    await page.goto(`/addresses/${id}`);
    await field(page, 'Street and number').fill('50 Alder Street');
    const elsewhere = { label: 'Flat', notes: 'Ring twice' };
    await customer.api.updateAddress({ params: { id }, body: { ...home, ...elsewhere } });
    await saveWithPin(page);
    await expect(page).toHaveURL('/addresses');
    const { items } = await customer.api.listAddresses();
    expect(items).toMatchObject([{ line: '50 Alder Street', ...elsewhere }]);
  });
});

test('Home and Checkout follow the default address', async ({ page, world, customer }) => {
  const home = await customer.address();
  const work = await customer.address({ label: 'Work', line: '210 Foundry Avenue' });
  await fillCart(page, customer, await world.store());
  const makeDefault = ({ id }) => customer.api.updateMe({ body: { defaultAddressId: id } });
  const switcher = button(page, /\. Change$/);
  const notice = shown(page, 'Your delivery address has changed');

  await page.goto('/');
  await switcher.click();
  await page.getByRole('radio', { name: /Home/ }).click();
  await makeDefault(work);
  await expect(switcher).toContainText('210 Foundry Avenue');

  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto('/checkout');
  await expect(payButton(page)).toBeEnabled();
  await feeRow(page, 'Total').scrollIntoViewIfNeeded();
  await makeDefault(home);
  await expect(notice).toBeInViewport();
  await expect(shown(page, '48 Alder Street')).toBeVisible();

  await test.step("the customer's own choice of another address stands", async () => {
    await button(page, /48 Alder Street/).click();
    await page.getByRole('radio', { name: /Work/ }).click();
    await expect(notice).toBeHidden();
    await makeDefault(await customer.address({ label: 'Gym', line: '3 Pool Lane' }));
    await payButton(page).click();
    await expect(page).toHaveURL('/orders');
    expect(await ordersOf(customer)).toMatchObject([{ address: { label: 'Work' } }]);
  });
});

test('an address that is edited as Pay is tapped stops the order', async ({
  page,
  world,
  customer,
}) => {
  const home = await customer.address();
  await fillCart(page, customer, await world.store());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto('/checkout');

  const body = { ...home, line: '9 New Road' };
  await payJustAfter(page, () => customer.api.updateAddress({ params: home, body }));
  await expect(shown(page, /That address has just been edited/)).toBeVisible();
  await expect(shown(page, '9 New Road')).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  await payButton(page).click();
  await expect(page).toHaveURL('/orders');
  expect(await ordersOf(customer)).toMatchObject([{ address: { line: '9 New Road' } }]);
});

test('after a lost reply the error goes, and saving again does the right thing', async ({
  page,
  customer,
}) => {
  await test.step('a new address is saved once', async () => {
    await page.goto('/addresses/new?from=list');
    await field(page, 'Postal code').fill('59701');
    await expect(field(page, 'City')).toHaveValue('Butte');
    await field(page, 'Street and number').fill('48 Alder Street');
    await loseReply(page, '**/api/addresses');
    await saveWithPin(page);
    const relisted = page.waitForResponse('**/api/addresses?*');
    await expectErrorUntilOnline(page);
    await relisted;
    await field(page, 'Street and number').fill('48 Alder Street.');
    await expect(shown(page, /already/)).toBeHidden();
    await button(page, 'Save address').click();
    await expect(page).toHaveURL('/');
    const { items } = await customer.api.listAddresses();
    expect(items).toMatchObject([{ line: '48 Alder Street.' }]);
  });

  await test.step('a name that is typed back to what it was is saved too', async () => {
    await page.goto('/profile/details');
    await field(page, 'Name').fill('Maya Lind');
    await loseReply(page, '**/api/me');
    await button(page, 'Save').click();
    await expectErrorUntilOnline(page);
    await field(page, 'Name').fill('Maya Okafor');
    await button(page, 'Save').click();
    await expect(page).toHaveURL('/profile');
    expect(await customer.api.getMe()).toMatchObject({ name: 'Maya Okafor' });
  });
});

test('the pass and the review sheet drop an error once the server is back', async ({
  page,
  world,
  customer,
}) => {
  const store = await world.store();
  const pickup = await customer.order(store, { fulfilment: 'takeaway', until: 'accepted' });
  const delivered = await customer.order(store, { until: 'delivered' });

  await page.goto(`/orders/${pickup.id}`);
  await loseReply(page, '**/api/orders/*/arrival');
  await button(page, "I'm here").click();
  await expectErrorUntilOnline(page);
  await expect(shown(page, "The store knows you're here")).toBeVisible();

  await page.goto(`/orders/${delivered.id}`);
  await button(page, 'Rate store').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await loseReply(page, '**/api/orders/*/review*');
  await button(page, 'Submit').click();
  await expectErrorUntilOnline(page);
});
