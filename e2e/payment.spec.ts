import { chooseMethod, fillCart, ordersOf, payButton } from './support/cart';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';

const CONFIRMING = 'Your payment is being confirmed';

test.beforeEach(async ({ page, world, customer }) => {
  await customer.address();
  await fillCart(page, customer, await world.store());
  await page.goto('/checkout');
});

test('a declined card keeps the cart, and another card then pays', async ({ page, customer }) => {
  await chooseMethod(page, 'Test card that is declined');
  await payButton(page).click();
  await expect(shown(page, "Your payment didn't go through")).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  await button(page, 'Try another way to pay').click();
  await page.getByRole('radio', { name: 'Test card that pays' }).click();
  await expect(shown(page, "Your payment didn't go through")).toBeHidden();
  await button(page, 'Pay $12.90').click();
  await expect(page).toHaveURL('/orders');
  expect(await ordersOf(customer)).toHaveLength(1);
});

test("leaving the gateway's page only checks, Cancel keeps the cart, and confirming there pays", async ({
  page,
  customer,
}) => {
  await chooseMethod(page, 'Test card that asks you to confirm');
  await payButton(page).click();
  await expect(button(page, 'Confirm payment')).toBeVisible();
  await page.goBack();
  await expect(shown(page, 'Finish paying on the payment page')).toBeVisible();
  await button(page, 'Cancel payment').click();
  await expect(shown(page, 'Payment cancelled')).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  await button(page, 'Pay $12.90').click();
  await button(page, 'Confirm payment').click();
  await expect(page).toHaveURL('/orders');
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a lost reply is never offered for payment again, and resolves after a relaunch', async ({
  page,
  customer,
}) => {
  await page.route('**/api/checkout/by-key/*', (route) => route.abort());
  await page.route('**/api/checkout', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await payButton(page).click();
  await expect(shown(page, CONFIRMING)).toBeVisible();
  await page.reload();
  await expect(shown(page, CONFIRMING)).toBeVisible();
  await expect(payButton(page)).toBeHidden();

  await page.unrouteAll();
  await expect(page).toHaveURL('/orders');
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a payment that never arrived is dropped if it is old, and sent again if not', async ({
  page,
  customer,
}) => {
  async function payInATunnel() {
    await page.route('**/api/checkout', (route) => route.abort());
    await payButton(page).click();
    await expect(shown(page, CONFIRMING)).toBeVisible();
    await page.goto('/api/health');
    await page.unrouteAll();
  }

  await payInATunnel();
  await page.evaluate(() => {
    const saved = JSON.parse(localStorage['customer.cart']);
    saved.state.payment.sentAt -= 8 * 3_600_000;
    localStorage['customer.cart'] = JSON.stringify(saved);
  });
  await page.goto('/checkout');
  await expect(shown(page, 'Your payment never reached us')).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  await payInATunnel();
  await page.goto('/');
  await expect(shown(page, 'Order placed')).toBeVisible();
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('two tabs share one cart, and pay for it once', async ({ page, context, customer }) => {
  const other = await context.newPage();
  await other.goto('/cart');
  await button(other, 'One more Oat milk').click();
  await button(other, /^Checkout/).click();
  for (const tab of [page, other]) await expect(button(tab, 'Pay $22.90')).toBeEnabled();

  // Both tabs press Pay at one agreed moment, before either can hear of the other.
  const buttons = await Promise.all([page, other].map((tab) => payButton(tab).elementHandle()));
  const moment = Date.now() + 300;
  const pressAt = (pay: HTMLElement, at: number) =>
    void setTimeout(() => pay.click(), at - Date.now());
  await Promise.all(buttons.map((pay) => pay.evaluate(pressAt, moment)));

  for (const tab of [page, other]) await expect(tab).toHaveURL('/orders');
  expect(await ordersOf(customer)).toMatchObject([{ totalMinor: 2290 }]);
});

test('a device with no room left can still change its cart and pay', async ({ page, customer }) => {
  await expect(payButton(page)).toBeEnabled();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });

  await page.getByRole('radio', { name: '10%' }).click();
  await button(page, 'Pay $13.90').click();

  await expect(page).toHaveURL('/orders');
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a charge left open on another device blocks this one until it is cancelled', async ({
  page,
  world,
  customer,
}) => {
  await expect(payButton(page)).toBeEnabled();
  const { id: storeId, products } = await world.store();
  const lines = [{ productId: products[0].id, qty: 1, priceMinor: 1000 }];
  await customer.api.checkout({
    headers: { 'idempotency-key': 'from-another-device' },
    body: { paymentMethodId: 'test-confirm', stores: [{ storeId, fulfilment: 'takeaway', lines }] },
  });

  await payButton(page).click();
  await button(page, 'Cancel that payment').click();
  await expect(shown(page, 'Another payment of yours')).toBeHidden();
  await payButton(page).click();

  await expect(page).toHaveURL('/orders');
  expect(await ordersOf(customer)).toMatchObject([{ totalMinor: 1290 }]);
});
