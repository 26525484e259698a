import { fillCart } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { drag, importFile, pinMap, pinQuestion, saveWithPin, standAt } from './support/places';

const BUTTE = { lat: 45.9979, lng: -112.5988 };
const BOISE = { lat: 43.6322, lng: -116.2052 };
const RENO = { lat: 39.5268, lng: -119.8113 };

const savedBy = async (customer) => (await customer.api.listAddresses()).items;

test('Check 2: postal code entry', async ({ page, world, customer }) => {
  const north = (km: number) => ({ lat: BUTTE.lat + km / 111.195, lng: BUTTE.lng });
  const market = await world.store({ name: 'Near Market', ...north(1) });
  await world.store({ name: 'Shut Market', ...north(1), paused: true });
  await world.store({ name: 'Far Market', ...north(6), deliveryRadiusKm: 3 });
  await fillCart(page, customer, market);

  await page.goto('/addresses');
  await expect(shown(page, 'Add an address to see stores near you.')).toBeVisible();
  await button(page, 'Add address').click();
  await field(page, 'Postal code').fill(' 59701-1234');
  await expect(field(page, 'City')).toHaveValue('Butte');
  await expect(shown(page, '2 stores deliver here · 3 for takeaway')).toBeVisible();
  await expect(page.getByLabel('Grocery: 2 for delivery, 3 for takeaway')).toBeVisible();

  await test.step('a blank line is refused by name', async () => {
    await field(page, 'Street and number').fill('   ');
    await button(page, 'Save address').click();
    await expect(shown(page, 'Enter the street and number')).toBeVisible();
    await expect(field(page, 'Street and number')).toBeFocused();
    await expectAccessible(page);
  });

  await field(page, 'Street and number').fill('48 Alder Street');
  await saveWithPin(page);
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('button', { name: /^\w+ Market/ })).toHaveText([/Near Market/]);

  await test.step('Checkout has it selected, with no restart', async () => {
    await page.getByRole('tab', { name: /^Cart/ }).click();
    await page.getByRole('button', { name: /^Checkout/ }).click();
    await expect(page).toHaveURL('/checkout');
    await expect(shown(page, '48 Alder Street')).toBeVisible();
  });
});

test('the code and city follow the pin, but never over what was typed', async ({
  page,
  context,
  customer,
}) => {
  await customer.address({ ...RENO, line: '7 Orchard Lane', postalCode: '89501' });
  await standAt(context, BOISE, 900);
  await page.goto('/addresses/new');

  await test.step('a coarse fix asks for the pin to be checked, until it is moved', async () => {
    await button(page, 'Use my location').click();
    await expect(field(page, 'Postal code')).toHaveValue('83702');
    await expect(field(page, 'City')).toHaveValue('Boise');
    await expect(page.getByTestId('accuracy-circle')).toBeVisible();
    await expect(shown(page, 'Check the pin')).toBeVisible();
    await drag(page, pinMap(page), 20);
    await expect(shown(page, 'Check the pin')).toBeHidden();
  });

  await test.step('a typed city stays, and an untyped code moves on', async () => {
    await field(page, 'City').fill('The Biggest Little City');
    await standAt(context, RENO);
    await button(page, 'Use my location').click();
    await expect(field(page, 'Postal code')).toHaveValue('89501');
    await expect(field(page, 'City')).toHaveValue('The Biggest Little City');
    await expect(shown(page, 'GPS ±40 ft')).toBeVisible();
  });

  await test.step('an address that is already saved says so', async () => {
    await field(page, 'Street and number').fill('7 orchard lane.');
    await expect(shown(page, 'You have already saved this as Home')).toBeVisible();
  });

  await test.step('so does a label that is taken', async () => {
    await page.getByRole('radio', { name: 'Home' }).click();
    await expect(shown(page, '7 Orchard Lane has this label too.')).toBeVisible();
    await page.getByRole('radio', { name: 'Work' }).click();
  });

  await test.step('a code far from the pin is questioned, and again at saving', async () => {
    await field(page, 'Postal code').fill('83702');
    await expect(shown(page, /^The pin is 339 mi from 83702/)).toBeVisible();
    await button(page, 'Save address').click();
    await expect(pinQuestion(page)).toContainText('It is 339 mi from 83702');
    await button(page, 'Close').click();
    await button(page, "Use the pin's code").click();
    await expect(field(page, 'Postal code')).toHaveValue('89501');
  });

  await test.step('leaving asks first', async () => {
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
  });

  await button(page, 'Save address').click();
  await expect(button(page, /^Deliver to Work/)).toBeVisible();
  expect((await savedBy(customer))[1]).toMatchObject({ ...RENO, label: 'Work', city: 'Reno' });
});

test('a code with several places offers them, and an unknown one leaves the pin to the customer', async ({
  page,
  server,
  world,
  customer,
}) => {
  const place = (name: string, km: number) => {
    const { lat, lng } = world.north(km);
    return ['US', '00017', name, '', '', '', '', '', '', lat, lng, 4].join('\t');
  };
  await importFile(server, 'postal-codes', 'US.txt', `${place('Alder', 0)}\n${place('Birch', 3)}`);
  const store = await world.store({ km: 3, deliveryRadiusKm: 1 });
  await page.goto('/addresses/new');

  await field(page, 'Postal code').fill('00000');
  await button(page, 'Find').click();
  await expect(shown(page, "We don't know that postal code")).toBeVisible();
  await button(page, 'Save address').click();
  await expect(shown(page, 'Place the pin first')).toBeVisible();

  await field(page, 'Postal code').fill('00017');
  await page.keyboard.press('Enter');
  await expect(shown(page, /^No store delivers here/)).toBeVisible();
  await page.getByRole('radio', { name: 'Birch' }).click();
  await expect(shown(page, /^1 store delivers here/)).toBeVisible();
  await expect(field(page, 'City')).toHaveValue('Birch');

  await test.step('a label and notes, which reach the agent', async () => {
    await field(page, 'Street and number').fill('3 Birch Way');
    await page.getByRole('radio', { name: 'Other' }).click();
    await field(page, 'Your label').fill('Gym');
    await field(page, 'Delivery notes').fill('Side door');
    await button(page, 'Ring twice').click();
    await expect(shown(page, '21/200')).toBeVisible();
    await saveWithPin(page);
    await expect(button(page, /^Deliver to Gym/)).toBeVisible();

    const { id } = await customer.order(store);
    const { address } = await world.deliverySystem.getPartnerOrder({ params: { id } });
    expect(address).toMatchObject({ city: 'Birch', notes: 'Side door. Ring twice' });
  });
});

test('each way that locating fails has its own words, and typing always works', async ({
  page,
  customer,
}) => {
  await page.goto('/addresses/new');
  const locate = () => button(page, 'Use my location').click();
  /** Without a code, the GPS never answers. */
  const breakGps = (state: string, code?: number) =>
    page.evaluate(
      ([state, code]) => {
        Object.assign(navigator.permissions, { query: async () => ({ state }) });
        navigator.geolocation.getCurrentPosition = (_, fail) => code && fail({ code } as never);
      },
      [state, code],
    );

  await breakGps('prompt', 1);
  await locate();
  await expect(shown(page, "Location wasn't allowed")).toBeVisible();
  await breakGps('denied');
  await locate();
  await expect(shown(page, 'Location is blocked for this app')).toBeVisible();
  await breakGps('granted', 2);
  await locate();
  await expect(shown(page, 'Location is switched off')).toBeVisible();

  await breakGps('granted');
  await page.clock.install();
  await locate();
  await field(page, 'Street and number').fill('1 Beacon Street');
  await expect(button(page, 'Use my location')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(10_000);
  await expect(shown(page, "We couldn't find you")).toBeVisible({ timeout: 5000 });

  await field(page, 'Postal code').fill('02134');
  await saveWithPin(page);
  await expect(page).toHaveURL('/');
  expect(await savedBy(customer)).toMatchObject([{ postalCode: '02134', city: 'Allston' }]);
});
