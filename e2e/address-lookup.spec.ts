import { distanceKm } from '@home-delivery/core';
import { fillCart, ordersOf, payButton } from './support/cart';
import { importDoors } from './support/doors';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { drag, pinMap, pinQuestion, standAt, suggestions } from './support/places';

const BUTTE = { lat: 45.9979, lng: -112.5988, postalCode: '59701', city: 'Butte' };

const line = (page) => field(page, 'Street and number');
const lastSaved = async (customer) => (await customer.api.listAddresses()).items.at(-1);

async function save(page, name = 'Save address') {
  await button(page, name).click();
  await expect(page).not.toHaveURL(/\/addresses\/./);
}

test('a typed address ends at its door, whether or not a suggestion is chosen', async ({
  page,
  server,
  world,
  customer,
}) => {
  const door = await importDoors(server, world, 'Heron Walk');
  async function start(text: string) {
    await page.goto('/addresses/new');
    await line(page).fill(text);
    if ((await customer.api.listAddresses()).items.length > 1)
      await field(page, 'Your label').fill('Other');
  }

  await test.step('a slow answer for an earlier text changes nothing', async () => {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route('**/api/geocode/addresses?q=10*', (route) =>
      released.then(() => route.continue()),
    );
    const asked = page.waitForRequest('**/api/geocode/addresses?q=10*');
    await start('10 Heron');
    await asked;
    await line(page).fill('12 heron walk Apt 3B');
    await expect(suggestions(page).first()).toContainText('12 Heron Walk, Apt 3B');
    release();
    await (await asked).response();
    await expectAccessible(page);
    await expect(line(page)).toHaveValue('12 heron walk Apt 3B');
  });

  await test.step('choosing fills every field, and the map shows house numbers', async () => {
    await suggestions(page).first().click();
    await expect(line(page)).toHaveValue('12 Heron Walk');
    await expect(field(page, 'Flat, floor or stair')).toHaveValue('Apt 3B');
    await expect(pinMap(page).getByText('14', { exact: true })).toBeVisible();
    await save(page);
    expect(await lastSaved(customer)).toMatchObject({
      ...door(12),
      unit: 'Apt 3B',
      pinSource: 'door',
    });
    await expect(button(page, /12 Heron Walk, Apt 3B\. Change$/)).toBeVisible();
  });

  await test.step('a pasted address needs only Save', async () => {
    await start('14 Heron Walk, Alderton 00021');
    await save(page);
    expect(await lastSaved(customer)).toMatchObject(door(14));
  });

  await test.step('a misspelt one is corrected only after asking', async () => {
    await start('18 Herron Walk');
    await button(page, 'Save address').click();
    await expect(page.getByRole('dialog')).toContainText('18 Heron Walk');
    await save(page, 'Save this address');
    expect(await lastSaved(customer)).toMatchObject(door(18));
  });

  await test.step('an unknown number is placed between its neighbours, and asked about', async () => {
    await start('16 Heron Walk');
    await expect(suggestions(page).first()).toContainText('Number not on our map');
    await line(page).press('Enter');
    await expect(shown(page, 'Check the pin')).toBeVisible();
    await button(page, 'Save address').click();
    await drag(page, pinQuestion(page).getByTestId('map'), 40);
    await expect(async () => {
      const { x } = await pinQuestion(page).getByText('18', { exact: true }).boundingBox();
      expect(x).toBeGreaterThan(page.viewportSize().width / 2);
    }).toPass();
    await save(page, 'Save this pin');
    const saved = await lastSaved(customer);
    expect(saved).toMatchObject({ line: '16 Heron Walk', pinSource: 'hand' });
    expect(saved.lng).toBeLessThan(door(16).lng);
    expect(distanceKm(saved, door(16))).toBeLessThan(0.06);
  });
});

test('after a move, the pin follows the text and the text follows the phone', async ({
  page,
  context,
  server,
  world,
  customer,
}) => {
  const door = await importDoors(server, world, 'Plover Lane', { km: 4, postalCode: '00022' });
  const home = await customer.address({ unit: 'Apt 1' });
  async function editHome() {
    await customer.api.updateAddress({ params: { id: home.id }, body: home });
    await page.goto(`/addresses/${home.id}`);
  }

  await test.step('a new street and code, and a nudge of the map', async () => {
    await editHome();
    await line(page).fill('12 Plover Lane');
    await field(page, 'Postal code').fill('00022');
    await drag(page, pinMap(page), 30);
    await expect(field(page, 'Flat, floor or stair')).toHaveValue('Apt 1');
    await save(page);
    expect(await lastSaved(customer)).toMatchObject({ ...door(12), unit: '' });
  });

  await test.step('with no door known, the pin goes to the new code, and is asked about', async () => {
    await editHome();
    await line(page).fill('9 Copper Street');
    await field(page, 'Postal code').fill(BUTTE.postalCode);
    await button(page, 'Save address').click();
    await expect(pinQuestion(page)).toContainText('We only know the middle of 59701');
    await save(page, 'Save this pin');
    expect(await lastSaved(customer)).toMatchObject(BUTTE);
  });

  await test.step('Use my location, in another postal code', async () => {
    await standAt(context, door(14));
    await editHome();
    await button(page, 'Use my location').click();
    await expect(line(page)).toHaveValue('14 Plover Lane');
    await save(page);
    expect(await lastSaved(customer)).toMatchObject({ ...door(14), unit: '' });
  });

  await test.step('typed text gives way only to a press on a door', async () => {
    await page.goto('/addresses/new');
    await line(page).fill('The blue house');
    await button(page, 'Use my location').click();
    await expect(page.getByRole('radio', { name: '12 Plover Lane' })).toBeVisible();
    await expect(line(page)).toHaveValue('The blue house');
    await page.getByRole('radio', { name: '12 Plover Lane' }).click();
    await save(page);
    expect(await lastSaved(customer)).toMatchObject(door(12));
  });

  await test.step('the place switcher names the street', async () => {
    await button(page, /Change$/).click();
    await button(page, /^Current location/).click();
    await expect(button(page, /^Current location, Near 14 Plover Lane/)).toBeVisible();
  });
});

test("an unknown code does not take an earlier code's city and pin", async ({ page, customer }) => {
  await page.goto('/addresses/new');
  await line(page).fill('9 Copper Street');
  await field(page, 'Postal code').fill(BUTTE.postalCode);
  await expect(field(page, 'City')).toHaveValue('Butte');
  await field(page, 'Postal code').fill('00000');
  await button(page, 'Save address').click();
  await expect(shown(page, 'Enter the city')).toBeVisible();
  await field(page, 'City').fill('Newtown');
  await button(page, 'Save address').click();
  await expect(pinQuestion(page)).toContainText('has changed since the pin was placed');
  expect(await lastSaved(customer)).toBeUndefined();
});

test("a pin on its code's middle is asked about once, at checkout", async ({
  page,
  world,
  customer,
}) => {
  await customer.address({ ...BUTTE, line: '9 Copper Street' });
  await customer.address({ ...BUTTE, line: '11 Copper Street', label: 'Work' });
  await fillCart(page, customer, await world.store({ lat: BUTTE.lat, lng: BUTTE.lng }));
  await page.goto('/checkout');
  await expect(pinQuestion(page)).toContainText('9 Copper Street');
  await expectAccessible(page);
  await button(page, 'Save this pin').click();
  await expect(pinQuestion(page)).toBeHidden();

  await button(page, /^Home/).click();
  await page.getByRole('radio', { name: /^Work/ }).click();
  await pinQuestion(page).getByRole('button', { name: 'Close' }).click();
  await page.reload();
  await payButton(page).click();
  await expect(page).toHaveURL(/\/orders/);
  const { items } = await customer.api.listAddresses();
  expect(items.map(({ pinSource }) => pinSource)).toEqual(['hand', 'postal_code']);
});

test('a flat and a recipient reach the agent, and wine goes to the customer', async ({
  page,
  world,
  customer,
}) => {
  const { id } = await customer.address();
  const wine = await world.store({ name: 'Cork Cellar', category: 'alcohol' });
  await fillCart(page, customer, await world.store(), wine);
  await page.goto(`/addresses/${id}`);
  await field(page, 'Flat, floor or stair').fill('Floor 4');
  await page.getByRole('switch', { name: 'Someone else receives it' }).click();
  await field(page, "Recipient's name").fill('Aino Virtanen');
  await field(page, "Recipient's phone").fill('12');
  await button(page, 'Save address').click();
  await expect(shown(page, 'Enter a valid phone number')).toBeVisible();
  await field(page, "Recipient's phone").fill('202 555 0188');
  await save(page);
  await expect(shown(page, 'For Aino Virtanen')).toBeVisible();

  await page.goto('/checkout');
  await expect(shown(page, '48 Alder Street, Floor 4 · For Aino Virtanen')).toBeVisible();
  await button(page, 'Confirm').click();
  await button(page, 'Hand them to me').click();
  await expect(shown(page, 'The agent hands you what comes from Cork Cellar')).toBeVisible();
  await payButton(page).click();
  await expect(page).toHaveURL('/orders');

  const orders = await ordersOf(customer);
  const [ofWine, ofGroceries] = [true, false].map((isWine) =>
    orders.find(({ storeId }) => (storeId === wine.id) === isWine),
  );
  const forAgent = ({ id }) => world.deliverySystem.getPartnerOrder({ params: { id } });
  expect(await forAgent(ofWine)).toMatchObject({ customerPhone: '+12025550123' });
  expect(await forAgent(ofGroceries)).toMatchObject({
    customerPhone: '+12025550188',
    address: { unit: 'Floor 4' },
  });
  await page.goto(`/orders/${ofGroceries.id}`);
  await expect(shown(page, /Floor 4, Larkfield · For Aino Virtanen/)).toBeVisible();
  await page.goto('/demo');
  await expect(shown(page, '48 Alder Street, Floor 4, Larkfield')).toHaveCount(2);
  await expect(shown(page, 'For Aino Virtanen')).toHaveCount(1);
});

test('two devices with one name can be told apart', async ({ page, world, customer }) => {
  await world.customer({ hint: customer.hint });
  await world.customer({ hint: customer.hint });
  await page.goto('/profile/devices');
  const others = button(page, /^Sign out ./);
  await expect(others).toHaveCount(2);
  const [one, other] = await others.evaluateAll((all) => all.map((each) => each.ariaLabel));
  expect(one).not.toBe(other);
});
