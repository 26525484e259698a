import { fileURLToPath } from 'node:url';
import { startTestGateway, type TestGateway } from '@home-delivery/demo/tests/support/gateway';
import type { Page } from '@playwright/test';
import { chooseMethod, fillCart, ordersOf, payButton } from './support/cart';
import { startDemoServer } from './support/demo-server';
import { test as base, expect, expectAccessible, signIn } from './support/fixtures';
import { button, shown } from './support/locators';
import type { World } from './support/world';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const CONFIRMING = 'Your payment is being confirmed';
/** A call that the gateway left unanswered is repeated only once its lease has lapsed. */
const AFTER_A_LEASE = { timeout: 25_000 };

const test = base.extend<{ store: Awaited<ReturnType<World['store']>> }, { gateway: TestGateway }>({
  gateway: [
    async ({ serverOptions: _ }, use) => {
      const gateway = await startTestGateway();
      await use(gateway);
      await gateway.close();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ gateway }, use) => {
      const server = await startDemoServer(ROOT, { settings: gateway.settings });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  store: [
    async ({ page, world, customer }, use) => {
      const store = await world.store();
      await customer.address();
      await fillCart(page, customer, store);
      await page.goto('/checkout');
      await use(store);
    },
    { auto: true },
  ],
});

test.afterEach(({ gateway }) => gateway.recover());

async function expectNothingToldAfterReload(page: Page, text: string) {
  await page.goto('/checkout');
  await expect(payButton(page)).toBeEnabled();
  await expect(shown(page, text)).toBeHidden();
}

test('a cancelled payment whose reply was lost promises the money back, and says when it is', async ({
  page,
  gateway,
}) => {
  const before = gateway.ledger.balanceMinor();
  gateway.misbehave('drop-reply');
  await payButton(page).click();
  await expect(shown(page, CONFIRMING)).toBeVisible();
  gateway.misbehave('down');
  await button(page, 'Cancel payment').click();

  await expect(shown(page, 'Anything taken of your $12.90 will come back')).toBeVisible();
  await expect(shown(page, 'Nothing was charged')).toBeHidden();
  expect(gateway.ledger.balanceMinor()).toBe(before + 1290);

  await page.goto('/');
  gateway.recover();
  await expect(shown(page, 'of your $12.90 has been returned')).toBeVisible(AFTER_A_LEASE);
  expect(gateway.ledger.balanceMinor()).toBe(before);
  await expectNothingToldAfterReload(page, 'Payment cancelled');
});

test('a lost request that is refused after a relaunch is told on any screen', async ({
  page,
  world,
  customer,
  store,
}) => {
  await page.route('**/api/checkout', (route) => route.abort());
  await payButton(page).click();
  await expect(shown(page, CONFIRMING)).toBeVisible();
  await page.goto('/api/health');
  await page.unrouteAll();
  const items = [{ id: store.products[0].id, priceMinor: 1200 }];
  await world.storeSystem.putProducts({ params: { id: store.id }, body: { items } });

  await page.goto('/');
  const sheet = page.getByRole('dialog', { name: 'Your order was not placed' });
  await expect(sheet).toContainText('The total changed. Nothing was charged.');
  await button(page, 'Back to checkout').click();
  await button(page, 'Pay $14.90').click();
  await expect(page).toHaveURL('/orders');
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a payment left open at sign-out is told before Pay works again', async ({
  page,
  world,
  customer,
  gateway,
  store,
}) => {
  gateway.misbehave('drop-reply');
  await payButton(page).click();
  await expect(shown(page, CONFIRMING)).toBeVisible();
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('A payment is still being confirmed');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/sign-in');

  const again = await world.customer({ hint: customer.hint });
  await signIn(page, again);
  await fillCart(page, again, store);
  await page.goto('/checkout');
  await expect(shown(page, 'Another payment of yours is still being confirmed')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();

  gateway.recover();
  await expect(shown(page, 'You paid $12.90, and that order was placed')).toBeVisible(
    AFTER_A_LEASE,
  );
  await expectAccessible(page);
  await button(page, 'See your orders').click();
  await expect(page).toHaveURL('/orders');
  await expectNothingToldAfterReload(page, 'Your earlier payment');
  expect(await ordersOf(again)).toHaveLength(1);
});

test("Cancel on the gateway's page is told once, and a store paused behind it takes no order", async ({
  page,
  world,
  customer,
  store,
}) => {
  await chooseMethod(page, 'New card');
  await payButton(page).click();
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Payment cancelled')).toBeVisible();
  await expect(shown(page, 'Nothing was charged')).toBeVisible();
  await expectNothingToldAfterReload(page, 'Payment cancelled');

  await payButton(page).click();
  await expect(button(page, 'Confirm payment')).toBeVisible();
  await world.storeSystem.putStore({ params: { id: store.id }, body: { paused: true } });
  await button(page, 'Confirm payment').click();
  await expect(shown(page, 'A store stopped taking orders while you were paying')).toBeVisible();
  await expect(shown(page, 'Your $12.90 has been returned')).toBeVisible(AFTER_A_LEASE);
  expect(await ordersOf(customer)).toEqual([]);
});

test('the chosen card waits, with Retry, while the gateway cannot list it', async ({
  page,
  server,
  gateway,
}) => {
  await expect(button(page, 'Pay $12.90')).toBeEnabled();
  gateway.misbehave('down', { methodsToo: true });
  await server.crash();
  await server.startAgain();
  await page.reload();

  await expect(shown(page, 'Cards are unavailable just now')).toBeVisible();
  await expect(button(page, 'Pay $12.90')).toBeDisabled();
  gateway.recover();
  await button(page, 'Retry').click();
  await expect(button(page, 'Pay $12.90')).toBeEnabled();
  await expect(shown(page, 'Test card that pays')).toBeVisible();
});

test('a fourth order on handover says why it must be paid another way', async ({
  page,
  customer,
  store,
}) => {
  const lines = [{ productId: store.products[0].id, qty: 1, priceMinor: 1000 }];
  for (const key of ['first', 'second', 'third']) {
    await customer.api.checkout({
      headers: { 'idempotency-key': key },
      body: {
        paymentMethodId: 'handover',
        stores: [{ storeId: store.id, fulfilment: 'takeaway', lines }],
      },
    });
  }
  await chooseMethod(page, 'Pay the agent');
  await expect(shown(page, 'You already have 3 orders to pay on handover')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
});
