import { join } from 'node:path';
import type { Page } from '@playwright/test';
import Database from 'better-sqlite3';
import { fillCart } from './support/cart';
import type { DemoServer } from './support/demo-server';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';
import type { Customer, World } from './support/world';

const SEARCH = '/search?q=nicotine';
const TRACES = /nicotine|Orchard|Maya|Okafor|2025550123/i;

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

const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name });

/** All storage, the address, the title, and the document with its hidden pages and fields. */
const everythingOn = (page: Page) =>
  page.evaluate(async () =>
    JSON.stringify([
      { ...localStorage },
      { ...sessionStorage },
      await indexedDB.databases(),
      [document.cookie, location.href, history.state, document.title, document.body.textContent],
      [...document.querySelectorAll('input')].map((input) => input.value),
    ]),
  );

async function expectNoTraces(page: Page, { id }: Customer) {
  await expect.poll(() => everythingOn(page)).not.toMatch(TRACES);
  expect(await everythingOn(page)).not.toContain(id);
}

/** Leaves an address, a cart and a search on the device, and the search in the history too. */
async function leaveTraces(page: Page, world: World, customer: Customer) {
  await customer.address({ line: '7 Orchard Lane' });
  await fillCart(page, customer, await world.store({ products: [{ name: 'Nicotine gum' }] }));
  await page.goto(SEARCH);
  await page.getByRole('searchbox').press('Enter');
  await page.waitForFunction(() => localStorage['cache.queries']?.includes('Orchard'));
  await tab(page, 'Profile').click();
  await expect(page).toHaveURL('/profile');
  await tab(page, 'Search').click();
  await expect(page).toHaveURL(SEARCH);
}

async function confirmInProfile(page: Page, action: string, confirmation: string) {
  await tab(page, 'Profile').click();
  await button(page, action).click();
  await page.getByRole('dialog').getByRole('button', { name: confirmation }).click();
}
const signOut = (page: Page) => confirmInProfile(page, 'Sign out', 'Sign out');
const deleteAccount = (page: Page) => confirmInProfile(page, 'Delete account', 'Delete my account');

async function runOut(page: Page, server: DemoServer, { id }: Customer) {
  const database = new Database(join(server.data, 'home-delivery.db'));
  database.prepare('UPDATE Session SET expiresAt = createdAt WHERE userId = ?').run(id);
  database.close();
  await expect(async () => {
    await page.reload();
    await expect(shown(page, 'You were signed out')).toBeVisible({ timeout: 5000 });
  }).toPass();
}

const statusOf = ({ api }: Customer) =>
  api.getMe().then(
    () => 200,
    (error) => error.status,
  );

type Way = (scene: { page: Page; world: World; customer: Customer }) => Promise<unknown>;

const WAYS: Record<string, Way> = {
  'their own button': ({ page }) => signOut(page),

  async 'their own button, offline'({ page, customer }) {
    await page.context().setOffline(true);
    await signOut(page);
    await expect(page).toHaveURL('/sign-in');
    await expectNoTraces(page, customer);
    expect(await statusOf(customer)).toBe(200);
    await page.context().setOffline(false);
  },

  async 'another device'({ page, world, customer }) {
    const { api } = await world.customer({ hint: customer.hint });
    const { id } = (await api.listDevices()).items.find((device) => !device.current)!;
    await api.signOutDevice({ params: { id } });
    await expect(shown(page, 'You were signed out')).toBeVisible();
  },

  async 'deleting the account'({ page }) {
    await deleteAccount(page);
    await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  },

  async 'deleting the account, with the reply lost'({ page }) {
    await page.route('**/api/me', async (route) => {
      if (route.request().method() !== 'DELETE') return route.continue();
      await page.route('**/api/**', (later) => later.abort());
      await route.fetch();
      await route.abort();
    });
    await deleteAccount(page);
    await expect(page.getByRole('dialog')).toContainText("We can't reach the server");
    await page.unrouteAll();
    await expect(shown(page, 'Your account has been deleted')).toBeVisible();
  },

  async 'deleting the account on another device'({ world, customer }) {
    await (await world.customer({ hint: customer.hint })).api.deleteMe();
  },
};

for (const [name, leave] of Object.entries(WAYS)) {
  test(`nothing is left of someone signed out by ${name}`, async ({ page, world, customer }) => {
    await leaveTraces(page, world, customer);

    await leave({ page, world, customer });
    await expect(page).toHaveURL('/sign-in');
    await expectNoTraces(page, customer);
    await expect.poll(() => statusOf(customer)).toBe(401);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(Object.values(localStorage))))
      .not.toContain(customer.token);

    await signInAs(page, await world.customer({ name: 'Noor Haddad', phone: '+12025550188' }));
    await expect(page.getByRole('heading', { name: /Noor/ })).toBeVisible();
    await expect(tab(page, /^Cart/)).toHaveAccessibleName('Cart');
    await expectNoTraces(page, customer);
  });
}

test("the browser's history and other tabs show the next person nothing", async ({
  page,
  world,
  customer,
}) => {
  await leaveTraces(page, world, customer);
  const otherTab = await page.context().newPage();
  await otherTab.goto(SEARCH);
  await expect(tab(otherTab, /^Cart/)).toHaveAccessibleName('Cart, 1 item');
  await signOut(page);
  await expect(otherTab).toHaveURL('/sign-in');

  async function goBack() {
    const reloaded = page.waitForEvent('load');
    await page.evaluate(() => history.back());
    await reloaded;
  }
  await goBack();
  await expect(page).toHaveURL('/sign-in');
  await expectNoTraces(page, customer);

  await signInAs(page, await world.customer({ name: 'Noor Haddad', phone: '+12025550188' }));
  await expect(page.getByRole('heading', { name: /Noor/ })).toBeVisible();
  for (let entry = 0; entry < 2; entry++) await goBack();
  for (const each of [page, otherTab]) {
    await expect(each.getByRole('heading', { name: /Noor/ })).toBeVisible();
    await expectNoTraces(each, customer);
  }
});

test('a session that ran out keeps the page and the cart for that person alone', async ({
  page,
  server,
  world,
  customer,
}) => {
  await leaveTraces(page, world, customer);
  await runOut(page, server, customer);
  await expect(page.locator('body')).not.toContainText(TRACES);
  await signInAs(page, customer);
  await expect(page).toHaveURL(SEARCH);
  await expect(tab(page, /^Cart/)).toHaveAccessibleName('Cart, 1 item');

  await runOut(page, server, customer);
  await signInAs(page, await world.customer({ name: 'Noor Haddad', phone: '+12025550188' }));
  await expect(page.getByRole('heading', { name: /Noor/ })).toBeVisible();
  await expectNoTraces(page, customer);
});

test('a toast and its Undo end with the session', async ({ page, customer }) => {
  const address = await customer.address({ label: 'Orchard' });
  await page.goto(`/addresses/${address.id}`);
  await button(page, 'Delete address').click();
  await expect(page).toHaveURL('/addresses');
  // A toast stays for as long as its button has the focus.
  await button(page, 'Undo').focus();

  const { id } = (await customer.api.listDevices()).items[0];
  await customer.api.signOutDevice({ params: { id } });
  await expect(page).toHaveURL('/sign-in');
  await expectNoTraces(page, customer);
});
