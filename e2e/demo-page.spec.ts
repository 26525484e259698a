import sharp from 'sharp';
import { expect, expectAccessible, test } from './support/fixtures';

// The page lists every order, so it gets a server that holds no other test's.
test.use({ serverOptions: { settings: {} } });

test('a person plays the store on the demo page', async ({ page, world }) => {
  const customer = await world.customer();
  const store = await world.store({
    name: 'Counter Chemist',
    products: [{ name: 'Amoxicillin', prescriptionRequired: true }],
  });
  await page.goto('/demo');

  const blank = sharp({ create: { width: 40, height: 40, channels: 3, background: 'white' } });
  const file = { bytes: await blank.jpeg().toBuffer(), contentType: 'image/jpeg' };
  const photos = await Promise.all([1, 2].map(() => customer.api.uploadPrescription({ file })));
  const prescriptionIds = photos.map(({ id }) => id);
  const lines = [{ productId: store.products[0].id, qty: 1, priceMinor: 1000, prescriptionIds }];
  const order = await customer.order(store, { fulfilment: 'takeaway', lines });
  const params = { id: order.id };
  const card = page.getByRole('article', { name: `Counter Chemist · ${order.number}` });

  await test.step('a new order appears by itself, and is taken to the counter', async () => {
    for (const name of ['Accept', 'Delay by 15 min', 'Start preparing', 'Mark ready']) {
      await card.getByRole('button', { name }).click();
    }
    await expect(card).toContainText('Waiting for pickup');
    expect(
      (await customer.api.listNotifications()).items.filter(({ delay }) => delay),
    ).toHaveLength(1);
    await expect(card.getByRole('link', { name: 'Prescription photo' })).toHaveCount(2);
  });

  await test.step('an arrival shows as text, and what was being typed stays', async () => {
    await card.getByLabel('Pickup code').fill('WRONG');
    await customer.api.announceArrival({ params, body: { state: 'here', note: '<b>Bay 2</b>' } });
    await expect(card).toContainText('The customer is here: <b>Bay 2</b>');
    await expect(card.getByLabel('Pickup code')).toHaveValue('WRONG');
    await expect(card.getByLabel('Pickup code')).toBeFocused();
    await expectAccessible(page);
  });

  await test.step('only the right code hands the order over', async () => {
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toContainText('code');
    await card.getByLabel('Pickup code').fill(order.pickupCode.toLowerCase());
    await card.getByRole('button', { name: 'Hand over' }).click();
    await expect(page.getByRole('status')).toContainText('The order was collected.');
    expect((await customer.api.getOrder({ params })).status).toBe('collected');
  });

  await test.step('the store closes, and changes a price and its stock', async () => {
    await page.getByRole('link', { name: 'Stores' }).click();
    await page.getByLabel('Store name').fill('counter chemist');
    await page.getByRole('button', { name: 'Find' }).click();
    await page.getByRole('link', { name: 'Counter Chemist' }).first().click();
    await page.getByRole('button', { name: 'Close store' }).click();
    await expect(page.getByRole('button', { name: 'Reopen' })).toBeVisible();
    await page.getByLabel('Price (USD)').fill('12.35');
    await page.getByLabel('In stock').uncheck();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('status')).toHaveText('The product was saved.');
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectAccessible(page);

    expect(
      await customer.api.lookUpProducts({ body: { ids: [store.products[0].id] } }),
    ).toMatchObject({
      stores: [{ isOpen: false }],
      products: [{ priceMinor: 1235, inStock: false }],
    });
  });
});
