import { expect, test } from './support/fixtures';
import { button, field } from './support/locators';
import { standAt } from './support/places';

test.use({ serverOptions: { settings: { REGION_COUNTRY: 'AE', REGION_CURRENCY: 'AED' } } });

const DUBAI = { lat: 25.1972, lng: 55.2744 };

test('a country without postal codes asks for none', async ({ page, context, customer }) => {
  await standAt(context, DUBAI);
  await page.goto('/addresses/new');
  await button(page, 'Use my location').click();
  await field(page, 'Street and number').fill('1 Sheikh Mohammed bin Rashid Boulevard');
  await field(page, 'City').fill('Dubai');
  await expect(field(page, 'Postal code')).toHaveCount(0);
  await button(page, 'Save address').click();
  await expect(page).toHaveURL('/');
  const { items } = await customer.api.listAddresses();
  expect(items).toMatchObject([{ ...DUBAI, city: 'Dubai', postalCode: '' }]);
});
