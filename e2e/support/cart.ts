import { randomUUID } from 'node:crypto';
import { type Fulfilment, priceChoices, type Product } from '@home-delivery/core';
import { usualChoices } from '@home-delivery/demo/town/options';
import type { Page, Route } from '@playwright/test';
import { button } from './locators';
import type { Customer } from './world';

interface Basket {
  products: Product[];
  fulfilment?: Fulfilment;
  pickupAt?: string;
  qty?: number;
}

/** The next page that loads finds this on the device. Only the next, so that reloads are real. */
export async function saveCart(page: Page, state: object) {
  await page.addInitScript(
    ([once, saved]) => {
      if (!location.protocol.startsWith('http') || localStorage.getItem(once)) return;
      localStorage.setItem(once, 'yes');
      localStorage.setItem('customer.cart', saved);
    },
    [randomUUID(), JSON.stringify({ state })],
  );
}

export async function groupsOf({ api }: Customer, baskets: Basket[]) {
  return Promise.all(
    baskets.map(async ({ products, fulfilment = 'standard', pickupAt = null, qty = 1 }) => {
      const today = await api.lookUpProducts({ body: { ids: products.map(({ id }) => id) } });
      const lines = products.map(({ id }) => {
        const product = today.products.find((each) => each.id === id);
        return { product, qty, choices: priceChoices(product, usualChoices(product)).choices };
      });
      return { store: today.stores[0], fulfilment, pickupAt, lines };
    }),
  );
}

/** Starts with every product of each store in the cart, as an earlier visit would have left it. */
export async function fillCart(page: Page, customer: Customer, ...baskets: Basket[]) {
  await saveCart(page, { groups: await groupsOf(customer, baskets), paymentKey: randomUUID() });
}

export const payButton = (page: Page) => button(page, /^Pay \$/);

export const feeRow = (page: Page, label: 'Delivery' | 'Tip' | 'Total') =>
  page
    .getByRole('list', { name: 'Fees' })
    .getByRole('listitem')
    .filter({ hasText: new RegExp(`^${label}`) });

export async function chooseMethod(page: Page, name: string) {
  await button(page, /charged now/i).click();
  await page.getByRole('radio', { name }).click();
}

export const ordersOf = async ({ api }: Customer) => (await api.listOrders()).items;

/** Taps Pay, and lets something change in the store while the request is on its way. */
export async function payJustAfter(page: Page, change: () => Promise<unknown>) {
  const delay = (route: Route) => change().then(() => route.continue());
  await page.route('**/api/checkout', delay, { times: 1 });
  await payButton(page).click();
}
