import { chooseMethod, fillCart } from '../cart';
import { expect, signIn } from '../fixtures';
import { button, field } from '../locators';
import type { Walk } from './tour';

/** A refusal that the app shows at once. It would try a 500 twice more first. */
const REFUSAL = {
  type: 'about:blank',
  title: 'Too Many Requests',
  status: 429,
  code: 'too_fast',
  detail: 'Too many requests. Try again in a minute.',
};

export const mishaps: Walk = async ({ page, town, visit, stop, sheet }) => {
  await page.addInitScript(() => (window.open = () => null));
  await page.goto('/');
  await button(page, 'Continue with Google').click();
  await button(page, 'Fail').click();
  await stop('failed sign-in', 'Sign-in failed, try again');

  await signIn(page, town.maya);
  await page.goto('/addresses/new');
  await button(page, 'Save address').click();
  await stop('address with errors', 'Place the pin first');
  await page.goto(`/addresses/${town.home.id}`);
  await field(page, 'Postal code').fill('02134');
  await stop('pin far from its code', /^The pin is/);
  await sheet('Save address', 'wrong pin sheet', 'Save this pin');

  await visit('/stores/gone', 'missing store', 'This store is no longer here');
  await page.route('**/api/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, minimumAppVersion: '99.0.0' } });
  });
  await visit('/orders', 'update wanted', /^Please update the app/);
  await page.route('**/js/web/all-pages-*', (route) => route.abort(), { times: 1 });
  await visit('/notifications', 'crash', 'Something went wrong');

  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Unreadable');
    };
  });
  await visit('/', 'unreadable device', "Your saved data can't be read just now");
};

export const unpaid: Walk = async ({ page, world, stop }) => {
  const customer = await world.customer();
  const pay = () => button(page, /^Pay /).click();
  const home = await customer.address();
  await signIn(page, customer);
  const store = await world.store();
  await fillCart(page, customer, store);

  await page.goto('/checkout');
  await chooseMethod(page, 'Test card that is declined');
  await customer.api.changeAddress({ params: home, body: { line: '9 New Road' } });
  await stop('address changed', 'Your delivery address has changed');
  await button(page, 'Dismiss').click();
  await pay();
  await stop('declined', "Your payment didn't go through");
  await chooseMethod(page, 'Test card that asks you to confirm');
  await pay();
  await stop("the gateway's page", 'Confirm payment');
  await button(page, 'Cancel').click();
  await stop('back from the gateway', 'Payment cancelled');

  await page.route('**/api/checkout{,/by-key/*}', (route) => route.abort());
  await page.context().setOffline(true);
  await stop('checkout offline', "You're offline");
  await page.context().setOffline(false);
  await pay();
  await stop('unconfirmed payment', 'Your payment is being confirmed');

  await page.goto('/');
  await world.storeSystem.putStore({ params: { id: store.id }, body: { paused: true } });
  await page.unrouteAll();
  await stop('outcome of a payment', 'Your order was not placed');
};

/** Each screen while it waits for its data, once that is refused, and then with no network. */
export const slowServer: Walk = async ({ page, world, stop, stopAtSkeleton }) => {
  const customer = await world.customer();
  const store = await world.store();
  const order = await customer.order(store, { until: 'picked_up_by_agent' });
  const screens = [
    ['home', '/', 'stores?*'],
    ['search', '/search?q=milk', 'stores?*'],
    ['store', `/stores/${store.id}`, 'stores/**'],
    ['reviews', `/stores/${store.id}/reviews`, 'stores/*/reviews*'],
    ['orders', '/orders', 'orders**'],
    ['order', `/orders/${order.id}`, 'orders**'],
    ['chat', `/orders/${order.id}/chat`, 'orders/*/messages*'],
    ['notifications', '/notifications', 'notifications*'],
    ['pickup run', '/pickup-run', 'orders**'],
    ['devices', '/profile/devices', 'me/devices*'],
    ['addresses', '/addresses', 'addresses*'],
  ];
  await signIn(page, customer);
  // What one screen has saved would fill the next.
  await page.addInitScript(() => {
    for (const key in localStorage)
      if (/^(cache|session)\./.test(key)) localStorage.removeItem(key);
  });

  for (const [name, url, call] of screens) {
    let refuse: () => void;
    const refused = new Promise<void>((resolve) => (refuse = resolve));
    await page.route(`**/api/${call}`, async (route) => {
      await refused;
      await route.fulfill({ status: REFUSAL.status, json: REFUSAL });
    });
    await Promise.all([page.waitForRequest(`**/api/${call}`), page.goto(url)]);
    // The app shows a skeleton of its own first, while it starts.
    await expect(page).toHaveTitle(/ · Home Delivery$/);
    await stopAtSkeleton(`${name} loading`);
    refuse();
    await stop(`${name} failed`, "That didn't load");
    await page.context().setOffline(true);
    await stop(`${name} offline`, "You're offline");
    await page.context().setOffline(false);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }
};
