import { fillCart } from '../cart';
import { signIn } from '../fixtures';
import { button, field } from '../locators';
import { standAt, suggestions } from '../places';
import type { Walk } from './tour';

export const findingTheDoor: Walk = async ({ page, world, town, visit, stop, sheet }) => {
  const customer = await world.customer();
  const line = field(page, 'Street and number');
  const { lat, lng, postalCode, city } = town.home;
  const recipient = { name: 'Aino Virtanen', phone: '+12025550188' };
  await customer.address({
    lat,
    lng,
    postalCode,
    city,
    unit: 'Apt 3B',
    recipient,
    pinSource: 'postal_code',
  });
  await signIn(page, customer);
  await fillCart(page, customer, town.wine);

  await page.goto('/addresses/new');
  await line.fill('25 Aldr Street Apt 2');
  await stop('suggested addresses', '25 Alder Street, Apt 2');
  await sheet('Save address', 'corrected address sheet', 'Keep what I typed');
  await suggestions(page).first().click();
  await stop('address at its door', /deliver here/);
  await standAt(page.context(), town.home);
  await button(page, 'Use my location').click();
  await stop('doors near the pin', /^Doors near the pin/);
  await page.getByRole('switch', { name: 'Someone else receives it' }).click();
  await field(page, "Recipient's phone").focus();
  await stop('recipient', "Recipient's phone");
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await visit('/checkout', 'guessed pin sheet', 'Save this pin');
  await button(page, 'Close').click();
  await button(page, 'Confirm').click();
  await stop('checkout with a recipient', 'Hand them to me');
  await button(page, 'Hand them to me').click();
  await stop('handed to the customer', /^The agent hands you/);
};
