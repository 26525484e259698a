import { readFileSync } from 'node:fs';
import { hasRealData, realData } from '@home-delivery/backend/tests/support/real-data';
import { distanceKm, readAllPages } from '@home-delivery/core';
import { ordersOf } from './support/cart';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { importFile, saveWithPin, suggestions } from './support/places';

test.skip(!hasRealData, 'The public data sets are not here');
test.use({
  serverOptions: { settings: { REGION_COUNTRY: 'FI', REGION_CURRENCY: 'EUR' } },
  locale: 'en-FI',
});

const CENTRE = { lat: 60.17, lng: 24.944 };
const NAMES = {
  food: ['dishes', 0],
  grocery: ['grocery-en', 1],
  medicine: ['medicines-fda', 0],
  alcohol: ['beers', 0],
};

const allStores = ({ api }) =>
  readAllPages((page) => api.listStores({ query: { ...CENTRE, ...page } }));

/** A store is in no list until it has products, so each is looked up by its id in the map. */
async function importedStores({ api }) {
  const { features } = JSON.parse(readFileSync(realData('helsinki/places.geojson'), 'utf8'));
  const stores = [];
  for (const { id } of features) {
    await api.getStore({ params: { id } }).then(
      (store) => stores.push(store),
      (error) => expect(error.status).toBe(404),
    );
  }
  return stores;
}

/** Ten real names for each store, saved as a Finnish spreadsheet would. */
function productFile(stores) {
  const namesOf = Object.fromEntries(
    Object.entries(NAMES).map(([category, [file, column]]) => {
      const rows = readFileSync(realData(`product-names/${file}.tsv`), 'utf8')
        .trim()
        .split('\n');
      return [category, rows.slice(1, 1000).map((row) => row.split('\t')[column])];
    }),
  );
  const rows = stores.flatMap(({ id, category }, at) =>
    Array.from({ length: 10 }, (_, n) => {
      const name = namesOf[category][(at * 10 + n) % 999].replaceAll('"', '""');
      return `${id}-${n};${id};"${name}";Valikoima;${n + 2},50 €;EUR;no`;
    }),
  );
  return ['id;storeId;name;section;price;currency;prescriptionRequired', ...rows].join('\r\n');
}

/** For the simplest hours, whether the door is open in Helsinki now, worked out apart from the server. */
function isOpenByTheClock(hours) {
  const [, days, from, to] = /^(Mo-Fr|Mo-Su) (\d\d:\d\d)-(\d\d:\d\d)$/.exec(hours) ?? [];
  const options = {
    timeZone: 'Europe/Helsinki',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  } as const;
  const [day, time] = new Date().toLocaleString('en-GB', options).split(/,? /);
  if (!days || to <= from) return undefined;
  return (days === 'Mo-Su' || !day.startsWith('S')) && from <= time && time < to;
}

test('in central Helsinki, one payment buys a delivery and a takeaway from real stores', async ({
  page,
  server,
  world,
  customer,
}) => {
  await server.cli('import', 'stores', realData('helsinki/places.geojson'));
  await server.cli('import', 'map', realData('helsinki/streets.geojson'));
  await server.cli('import', 'postal-codes', realData('postal-codes/FI.txt'));
  const stores = await importedStores(customer);
  expect(await allStores(customer)).toEqual([]);
  await importFile(server, 'products', 'products.csv', productFile(stores));

  await test.step('stores are open by their real hours', async () => {
    expect(stores.length).toBeGreaterThan(350);
    expect(stores.filter((store) => store.hours === '' && store.isOpen)).toEqual([]);
    const disagreeing = async () =>
      (await allStores(customer)).filter(
        (store) => isOpenByTheClock(store.hours) === !store.isOpen,
      );
    expect(
      stores.filter((store) => isOpenByTheClock(store.hours) !== undefined).length,
    ).toBeGreaterThan(5);
    await expect.poll(disagreeing).toEqual([]);
  });

  await page.goto('/addresses/new');
  await field(page, 'Postal code').fill('00100');
  await expect(field(page, 'City')).toHaveValue('Helsinki');
  await expect(shown(page, '© OpenStreetMap contributors')).toBeVisible();
  await field(page, 'Street and number').fill('Mikonkatu 18');
  await saveWithPin(page);
  await expect(page).toHaveURL('/');

  // The test runs at any hour, so it shops where the door never shuts.
  const neverShut = stores.filter(
    (store) => store.isOpen && !store.closesAt && store.offersTakeaway,
  );
  const delivering = neverShut.find((store) => store.category === 'grocery');
  const collecting = neverShut.find((store) => store.category !== 'grocery');
  await page.getByRole('tab', { name: 'Grocery' }).click();
  await page.getByRole('button', { name: delivering.name }).first().click();
  await button(page, /^Add /).first().click();
  await page.goto(`/stores/${collecting.id}`);
  await button(page, /^Add /).first().click();
  await button(page, /View cart/).click();
  await page
    .getByRole('group', { name: collecting.name })
    .getByRole('radio', { name: /Takeaway/ })
    .click();
  await button(page, /^Checkout/).click();
  await button(page, /^Pay .*€/).click();
  await expect(page).toHaveURL('/orders');

  const orders = await ordersOf(customer);
  expect(orders.map((order) => order.fulfilment).sort()).toEqual(['standard', 'takeaway']);
  expect(orders[0].groupId).toBe(orders[1].groupId);
  for (const order of orders)
    await world.advance(order, order.pickupCode ? 'collected' : 'delivered');
  await page
    .getByRole('tab', { name: 'Past' })
    .or(page.getByRole('radio', { name: 'Past' }))
    .click();
  await expect(page.getByRole('link', { name: delivering.name })).toContainText('Delivered');
  await expect(page.getByRole('link', { name: collecting.name })).toContainText('Collected');
});

test('in Helsinki, "Mikonkatu 18 A 5" is saved at its door in two taps', async ({
  page,
  server,
  customer,
}) => {
  await server.cli('import', 'town', realData('helsinki/town.osm.pbf'));
  await page.goto('/addresses/new');
  await field(page, 'Street and number').pressSequentially('Mikonkatu 18 A 5');
  await suggestions(page).first().filter({ hasText: 'Mikonkatu 18, A 5' }).click();
  await button(page, 'Save address').click();
  await expect(page).toHaveURL('/');

  const [saved] = (await customer.api.listAddresses()).items;
  expect(saved).toMatchObject({ line: 'Mikonkatu 18', unit: 'A 5', postalCode: '00100' });
  expect(distanceKm(saved, { lat: 60.1721106, lng: 24.9449953 })).toBeLessThan(0.03);
});
