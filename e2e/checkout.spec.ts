import sharp from 'sharp';
import { feeRow, fillCart, ordersOf, payButton, payJustAfter } from './support/cart';
import { expect, expectAccessible, test, waitForOfflineShell } from './support/fixtures';
import { button, shown } from './support/locators';

const LAGER = { name: 'Lager', ageRestricted: true };
const LEGAL_AGE = 'You must be of legal age to order alcohol';

test('Check 5: prescription required', async ({ page, context, world, customer }) => {
  await customer.address();
  const products = ['Amoxicillin', 'Salbutamol'].map((name) => ({
    name,
    prescriptionRequired: true,
  }));
  await fillCart(page, customer, await world.store({ category: 'medicine', products }));
  await context.grantPermissions(['camera']);
  const request = (name: string) => page.getByRole('group', { name: `Prescription for ${name}` });
  async function chooseFile(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a photo or file').click();
    await (await chooser).setFiles({ name: 'scan.png', mimeType: 'image/png', buffer });
  }

  await page.goto('/checkout');
  await expect(shown(page, 'Amoxicillin needs a prescription photo.')).toBeVisible();
  await expect(request('Amoxicillin')).toContainText('Required');
  await expect(payButton(page)).toBeDisabled();

  await test.step('a photo from the camera serves two lines', async () => {
    await button(page, 'Add photo').click();
    await button(page, 'Use the camera').click();
    await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
    await button(page, 'Take photo').click();
    await expect(request('Amoxicillin').getByRole('img', { name: 'Photo 1' })).toBeVisible();
    await expect(shown(page, 'Salbutamol needs a prescription photo.')).toBeVisible();
    await button(page, 'Add photo').click();
    await button(page, 'Use photo 1').click();
    await expect(request('Salbutamol')).toContainText('1 attached');
  });

  await test.step('a file is shrunk, and one that is no photo is refused', async () => {
    await button(page, 'Attach a photo for Salbutamol').click();
    await chooseFile(Buffer.from('a shopping list'));
    await expect(shown(page, "That file isn't a photo we can read")).toBeVisible();
    const upload = page.waitForRequest('**/api/prescriptions');
    const create = { width: 2400, height: 1800, channels: 3, background: 'ivory' } as const;
    await chooseFile(await sharp({ create }).png().toBuffer());
    expect((await upload).headers()['content-type']).toBe('image/jpeg');
    const photo = request('Salbutamol').getByRole('img', { name: 'Photo 2' });
    await expect(photo).toHaveJSProperty('naturalWidth', 1600);
  });

  await expectAccessible(page);
  await payButton(page).click();
  await expect(page).toHaveURL('/orders');
  expect((await ordersOf(customer))[0].prescriptionPhotoUrls).toHaveLength(2);
});

test('Check 6: alcohol age check', async ({ page, world, customer }) => {
  const seventeenAndAHalfYearsMs = 17.5 * 365.25 * 86_400_000;
  const dateOfBirth = new Date(Date.now() - seventeenAndAHalfYearsMs).toISOString().slice(0, 10);
  await customer.api.updateMe({ body: { dateOfBirth } });
  await customer.address();
  await fillCart(page, customer, await world.store({ category: 'alcohol', products: [LAGER] }));

  await page.goto('/checkout');

  await expect(shown(page, LEGAL_AGE)).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
  await button(page, 'Remove it').click();
  await expect(shown(page, 'Your cart is empty')).toBeVisible();
});

test('a mistyped birth year is shown and put right from Checkout, and whoever checks ID is told', async ({
  page,
  world,
  customer,
}) => {
  await customer.api.updateMe({ body: { dateOfBirth: '2019-05-17' } });
  await customer.address();
  const gum = { name: 'Nicotine gum', ageRestricted: true };
  await fillCart(page, customer, await world.store({ products: [gum] }));

  await page.goto('/checkout');
  await expect(shown(page, 'You must be of legal age to order age-restricted items')).toBeVisible();
  await expect(page.getByText('alcohol')).toHaveCount(0);
  await page.getByRole('button', { name: /Your date of birth.*May 17, 2019/ }).click();
  await page.getByLabel('Year').clear();
  await page.keyboard.insertText('\u200E1991');
  await page.getByLabel('Phone').fill('\u202A+1\u00A0(202)\u202F555\u20110199\u202C');
  await button(page, 'Save').click();

  await expect(shown(page, 'May 17, 1991')).toBeVisible();
  await page.getByRole('checkbox', { name: "I'm 18 or older" }).click();
  await payButton(page).click();
  await expect(page).toHaveURL('/orders');
  expect((await customer.api.getMe()).phone).toBe('+12025550199');
  const [{ id }] = await ordersOf(customer);
  const order = await world.deliverySystem.getPartnerOrder({ params: { id } });
  expect(order.birthDateChanged).toBe(true);
});

test('a missing birth date is asked for, and then the age is confirmed', async ({
  page,
  world,
  customer,
}) => {
  await customer.api.updateMe({ body: { dateOfBirth: null } });
  const store = await world.store({ products: [LAGER] });
  await fillCart(page, customer, { ...store, fulfilment: 'takeaway' });

  await page.goto('/checkout');
  await expect(shown(page, 'Bring your ID to the counter')).toBeVisible();
  await button(page, 'Add birth date').click();
  await page.getByLabel('Day', { exact: true }).fill('17');
  await page.getByLabel('Month').fill('5');
  await page.getByLabel('Year').fill('1990');
  await button(page, 'Save').click();

  await expect(shown(page, 'Confirm that you are 18 or older.')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
  await page.getByRole('checkbox', { name: "I'm 18 or older" }).click();
  await payButton(page).click();
  await expect(page).toHaveURL('/orders');
});

test('Check 7: tip', async ({ page, world, customer }) => {
  await customer.address();
  await fillCart(page, customer, { ...(await world.store()), qty: 2 });

  await page.goto('/cart');
  await button(page, /^Checkout/).click();
  await expect(page.getByRole('radio', { name: 'None' })).toBeChecked();
  await expect(feeRow(page, 'Total')).toContainText('$22.90');
  await page.getByRole('radio', { name: '10%' }).click();
  await expect(feeRow(page, 'Tip')).toContainText('$2.00');
  await expect(feeRow(page, 'Total')).toContainText('$24.90');

  await test.step('switching to takeaway drops the tip with the fee', async () => {
    await button(page, 'Back').click();
    await page.getByRole('radio', { name: 'Takeaway' }).click();
    await button(page, 'Checkout $20.00').click();
    await expect(button(page, 'Pay $20.00')).toBeEnabled();
  });
});

test('a mixed cart tips its delivered part only, by percentage or as typed', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const [delivered, collected] = [await world.store(), await world.store({ name: 'Forno' })];
  await fillCart(
    page,
    customer,
    { ...delivered, qty: 2 },
    { ...collected, fulfilment: 'takeaway' },
  );
  const amount = page.getByLabel('Tip amount');

  await page.goto('/checkout');
  await page.getByRole('radio', { name: '10%' }).click();
  await expect(feeRow(page, 'Tip')).toContainText('$2.00');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await amount.fill('lots');
  await expect(shown(page, 'The tip is not an amount.')).toBeVisible();
  await amount.fill('10%');
  await expect(feeRow(page, 'Tip')).toContainText('$2.00');
  await amount.fill('10.01');
  await expect(shown(page, 'The tip can be at most $10.00.')).toBeVisible();
  await expect(payButton(page)).toBeDisabled();
  await amount.fill('$ 3,5');
  await button(page, 'Pay $36.40').click();

  await expect(page).toHaveURL('/orders');
  const tips = (await ordersOf(customer)).map((order) => [order.fulfilment, order.tipMinor]);
  expect(Object.fromEntries(tips)).toEqual({ standard: 350, takeaway: 0 });
});

test('a new price, a closed store and a sold-out item each stop the payment', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const grocer = await world.store({ products: [{ name: 'Oat milk' }, { name: 'Figs' }] });
  const baker = await world.store({ name: 'Early Loaf', products: [{ name: 'Rye bread' }] });
  const [milk, figs] = grocer.products;
  const restock = (item: { id: string; priceMinor?: number; inStock?: boolean }) =>
    world.storeSystem.putProducts({ params: { id: grocer.id }, body: { items: [item] } });
  await fillCart(page, customer, grocer, baker);
  await page.goto('/checkout');
  await expect(button(page, 'Pay $35.80')).toBeEnabled();

  await payJustAfter(page, () => restock({ id: milk.id, priceMinor: 1200 }));
  await expect(shown(page, 'Prices updated')).toBeVisible();
  await expect(button(page, 'Pay $37.80')).toBeEnabled();

  await payJustAfter(page, async () => {
    await restock({ id: figs.id, inStock: false });
    await world.storeSystem.putStore({ params: { id: baker.id }, body: { paused: true } });
  });
  const marked = page.getByRole('alert').getByRole('listitem');
  await expect(marked).toHaveText(['FigsOut of stock', 'Rye breadStore closed']);
  await expect(payButton(page)).toBeDisabled();
  await expectAccessible(page);
  expect(await ordersOf(customer)).toEqual([]);

  await button(page, 'Remove from cart').click();
  await button(page, 'Pay $14.90').click();
  await expect(page).toHaveURL('/orders');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('Check 12: offline', async ({ page, context, world, customer }) => {
    await customer.address();
    await fillCart(page, customer, await world.store());
    await page.goto('/cart');
    await button(page, 'One more Oat milk').click();
    await waitForOfflineShell(page);
    await page.waitForFunction(() => Object.values(localStorage).join().includes('Alder Street'));

    await context.setOffline(true);
    await page.reload();
    await expect(shown(page, '2 items · 1 store')).toBeVisible();
    await button(page, 'Checkout $22.90').click();

    await expect(shown(page, "You're offline")).toBeVisible();
    await expect(shown(page, "You can pay once you're back online.")).toBeVisible();
    await expect(button(page, 'Pay $22.90')).toBeDisabled();

    await context.setOffline(false);
    await expect(button(page, 'Pay $22.90')).toBeEnabled();
  });
});
