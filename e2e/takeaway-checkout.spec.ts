import { chooseMethod, feeRow, fillCart, ordersOf, payButton, payJustAfter } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';

test('Check 8: takeaway', async ({ page, world, customer }) => {
  await customer.address();
  await fillCart(page, customer, await world.store());

  await page.goto('/cart');
  await page.getByRole('radio', { name: 'Takeaway Free' }).click();
  await expect(shown(page, 'You save $2.90 by picking up')).toBeVisible();
  await button(page, 'Checkout $10.00').click();

  await expect(feeRow(page, 'Delivery')).toContainText('$0.00');
  await expect(feeRow(page, 'Tip')).toContainText('$0.00');
  await expect(shown(page, '12 Market Street')).toBeVisible();
  await expect(shown(page, '48 Alder Street')).toBeHidden();
  await expect(page.getByRole('radiogroup', { name: 'Tip' })).toBeHidden();
  await button(page, 'Pay $10.00').click();

  await expect(page).toHaveURL('/orders');
  const [order] = await ordersOf(customer);
  expect(order).toMatchObject({ deliveryFeeMinor: 0, tipMinor: 0, addressId: null });
  await expect(shown(page, String(order.pickupCode))).toBeVisible();
});

test('a takeaway needs no saved address, from browsing to paying at the counter', async ({
  page,
  context,
  world,
  customer,
}) => {
  await world.store();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: world.here.lat, longitude: world.here.lng });

  await page.goto('/');
  await button(page, 'Find takeaway nearby').click();
  await page.getByRole('dialog').getByText('Current location').click();
  await button(page, /^Corner Market/).click();
  await button(page, 'Add Oat milk').click();
  await button(page, /View cart/).click();
  await expect(page.getByRole('radio', { name: 'Takeaway Free' })).toBeChecked();

  await test.step('a delivery would need one', async () => {
    await page.getByRole('radio', { name: 'Standard' }).click();
    await button(page, /^Checkout/).click();
    await expect(shown(page, 'Delivery needs a saved address.')).toBeVisible();
    await expect(payButton(page)).toBeDisabled();
    await button(page, 'Back').click();
    await page.getByRole('radio', { name: 'Takeaway Free' }).click();
  });

  await button(page, /^Checkout/).click();
  await chooseMethod(page, 'Pay at the counter');
  await button(page, 'Pay $10.00 at the counter').click();

  await expect(page).toHaveURL('/orders');
  expect(await ordersOf(customer)).toMatchObject([{ paymentMethodId: 'handover' }]);

  await button(page, 'Show pass for Corner Market').click();
  await expect(shown(page, '1 item · $10.00 to pay at the counter')).toBeVisible();
  await world.advance((await ordersOf(customer))[0], 'collected');
  await expect(shown(page, '1 item · $10.00 paid')).toBeVisible();
});

test('a pickup time that has passed or filled is asked for again, with the cart intact', async ({
  page,
  world,
  customer,
}) => {
  const store = await world.store({ slotCapacity: 1 });
  const { items } = await customer.api.listPickupSlots({ params: { id: store.id } });
  const [noon, quarterPast] = items.filter((slot) => slot.day === 'tomorrow').slice(-48);
  const passed = new Date(Date.parse(items[0].at) - 2 * 3_600_000).toISOString();
  await fillCart(page, customer, { ...store, fulfilment: 'takeaway', pickupAt: passed });
  const lost = shown(page, 'Your pickup time at Corner Market is no longer available.');

  await page.goto('/checkout');
  await expect(lost).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
  await button(page, 'Choose a time').click();
  await page.getByRole('tab', { name: 'Tomorrow' }).click();
  const times = page.getByRole('radiogroup', { name: 'Morning times' }).getByRole('radio');
  await expect(times, 'a long day is shown a part at a time').toHaveCount(24);
  await page.getByRole('tab', { name: 'Afternoon' }).click();
  await page.getByRole('radio', { name: '12:00 PM' }).click();
  await button(page, 'Pick up tomorrow at 12:00 PM').click();
  await expect(payButton(page)).toBeEnabled();

  const rival = await world.customer();
  await payJustAfter(page, () => rival.order(store, { fulfilment: 'takeaway', pickupAt: noon.at }));
  await expect(lost).toBeVisible();
  await button(page, 'Choose a time').click();
  await expect(page.getByRole('radio', { name: '12:00 PM Full' })).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '12:15 PM' }).click();
  await button(page, 'Pick up tomorrow at 12:15 PM').click();
  await button(page, 'Pay $10.00').click();

  await expect(page).toHaveURL('/orders');
  expect(await ordersOf(customer)).toMatchObject([{ pickupAt: quarterPast.at }]);
  await button(page, 'Show pass for Corner Market').click();
  await expect(shown(page, 'Pick up at 12:15 PM tomorrow')).toBeVisible();
});
