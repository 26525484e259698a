import { signInThroughPage } from '@home-delivery/backend/tests/support/sign-in';
import { backdateOrders } from '../backdate';
import { fillCart } from '../cart';
import { signIn } from '../fixtures';
import { button } from '../locators';
import { findingTheDoor } from './addresses';
import { changedPickups, orderingAhead } from './pickups';
import { goingWrong } from './shortages';
import { mishaps, slowServer, unpaid } from './troubles';
import type { Walk } from './tour';

const arriving: Walk = async ({ page, visit, stop }) => {
  await visit('/', 'sign-in', 'Continue with Google');
  await visit('/server', 'server address', 'Server address');
  await signIn(page, await signInThroughPage(new URL(page.url()).origin, 'google'));
  await visit('/', 'profile setup', 'Phone number');
  await page.getByLabel('Phone number').fill('202 555 0123');
  await button(page, 'Save').click();
  await stop('no addresses', 'Add address');
  await button(page, 'Add address').click();
  await stop('new address', 'Street and number');

  await visit('/', 'home without an address', 'Add an address to see stores near you.');
  await page.getByRole('tab', { name: 'Orders' }).click();
  await stop('no orders', /^No .*orders/);
  await page.getByRole('tab', { name: 'Cart' }).click();
  await stop('empty cart', /cart is empty/);
  await visit('/nowhere', 'not found', 'There is nothing at this address');
};

const browsing: Walk = async ({ page, town, visit, stop, sheet }) => {
  await signIn(page, town.maya);
  await town.reportAgent();
  await visit('/', 'home', /fee$/);
  await sheet(/Change$/, 'place sheet', 'Current location');
  await page.getByRole('radio', { name: 'Takeaway' }).click();
  await stop('takeaway list', /min walk/);
  await button(page, /^Map$/).click();
  await stop('takeaway map', 'Made-up streets');
  await sheet(/^How you get there/, 'travel sheet', 'By car');
  await visit(`/stores/${town.noodles.id}`, 'store', town.noodles.products[0].name);
  await button(page, /^Search/).click();
  await page.getByRole('searchbox').fill('gyoza');
  await stop('store search', /gyoza/i);
  await page.reload();
  await page.getByRole('link', { name: /reviews|ratings/i }).click();
  await stop('reviews', /\d+ ratings/);
  await sheet(/^Report the review/, 'report review sheet', 'Spam or advertising');
};

const searching: Walk = async ({ page, town, visit, stop, sheet }) => {
  const field = page.getByLabel('Search stores, products or a list');
  await signIn(page, town.maya);
  await visit('/search', 'search', 'Buy again');
  await sheet('Write a shopping list', 'list sheet', 'Shopping list');
  await field.fill('ramen');
  await stop('search results', /^\d+ stores?$/);
  await sheet(/^Filters/, 'filter sheet', /^Show \d+ store/);
  await field.fill('milk, bread, ibuprofen, lager');
  await stop('shopping list', 'Add all to cart');
  await sheet(/^Swap /, 'swap sheet', /^Swap /);
  await field.fill('2 bananas, a dozen eggs, purple carrots, saffron');
  await stop('shopping list with a guess', 'Is this what you meant?');
  await page.getByRole('button', { name: 'Search for saffron' }).click();
  await field.fill('');
  await stop('kept lists', 'Your lists');
  await field.fill('xylophone');
  await stop('no results', /^(No|Nothing) /);
};

const choosing: Walk = async ({ page, world, visit, stop, sheet }) => {
  const products = [
    { name: 'Chicken satay', section: 'Starters', allergens: ['peanuts' as const] },
    { name: 'Spring rolls', section: 'Starters' },
  ];
  const store = await world.store({ name: 'Basil Boat', category: 'food', products });
  const customer = await world.customer({ diets: ['halal'], avoidAllergens: ['peanuts'] });
  await customer.order(store, { until: 'delivered' });
  await customer.api.addFavouriteStore({ params: { id: store.id } });
  await customer.api.addFavouriteProduct({ params: { id: store.products[0].id } });
  await signIn(page, customer);

  await visit('/', 'home with favourites', 'Favourites');
  await visit('/search?q=cheap+starters', 'filter words and reasons', 'Cheapest first');
  await page.getByRole('searchbox').fill('sat');
  await stop('suggestions', /^satay$/);
  await visit(`/stores/${store.id}`, 'store with past orders', 'You ordered here');
  await sheet(/^Chicken satay/, 'allergen warning', 'which you avoid');
  await page.goto('/profile');
  await sheet(/^Diets and allergens/, 'diets sheet', 'Allergens to avoid');
};

const paying: Walk = async ({ page, town, visit, stop, sheet }) => {
  const { maya, groceries, pizza, medicine, wine } = town;
  await signIn(page, maya);
  await fillCart(page, maya, { ...pizza, fulfilment: 'takeaway' }, groceries, medicine, wine);
  await visit('/cart', 'cart', 'Pickup time');
  await sheet(/^Margherita/, 'product sheet', 'Toppings');
  await sheet('Add a note for the store', 'order note sheet', 'Note for this order');
  await sheet(/^If an item is missing/, 'missing item sheet', 'Replace it');
  await sheet(/^Pickup time/, 'pickup time sheet', 'Tomorrow');
  await button(page, /^Checkout/).click();
  await stop('checkout', /charged now/i);
  await page.context().grantPermissions(['camera']);
  await button(page, /^Attach a photo/).click();
  await stop('photo sheet', 'Use the camera');
  await button(page, 'Use the camera').click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await stop('camera', 'Take photo');
  await button(page, 'Take photo').click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByLabel('Tip amount').fill('900');
  await stop('checkout with a photo and too high a tip', /or less$/);
  await sheet(/charged now/i, 'payment sheet', 'Payment method');
};

const waiting: Walk = async ({ page, town, visit, stop, sheet }) => {
  const { onTheWay, placed, delivered, cancelled } = town.orders;
  await signIn(page, town.maya);
  await visit('/orders', 'active orders', 'Forno Piccolo');
  await page.getByRole('tab', { name: 'Past' }).click();
  await stop('past orders', 'Delivered');
  await town.reportAgent();
  await visit(`/orders/${onTheWay.id}`, 'tracking', /^Live/);
  await button(page, /^Message agent/).click();
  await stop('chat', /^I have your order/);
  await visit(`/orders/${placed.id}`, 'placed order', /^Cancel$/);
  await sheet(/^Cancel$/, 'cancel sheet', 'Keep order');
  await visit(`/orders/${delivered.id}`, 'delivered order', 'Rate store');
  await sheet('Rate store', 'review sheet', 'Your review');
  await visit(`/orders/${cancelled.id}`, 'cancelled order', /cancelled/i);
  await backdateOrders(page, 90);
  await visit(`/orders/${placed.id}`, 'late delivery', /you can still cancel it$/);
};

const collecting: Walk = async ({ page, town, visit, stop, sheet }) => {
  const { preparing, ready, collected } = town.orders;
  await signIn(page, town.maya);
  await visit(`/orders/${preparing.id}`, 'pass', /Works offline/);
  await visit(`/orders/${ready.id}`, 'ready pass', 'Bring your ID');
  await button(page, "I'm here").click();
  await sheet('Add a note', 'note sheet', 'Where to find you');
  await visit(`/orders/${collected.id}`, 'collected order', 'Rate store');
  await visit('/pickup-run', 'pickup run', 'Forno Piccolo');
  await page.context().setOffline(true);
  await stop('offline', "You're offline");
};

const account: Walk = async ({ page, town, visit, stop, sheet }) => {
  await signIn(page, town.maya);
  // Signing out asks first only when there is a cart to lose.
  await fillCart(page, town.maya, town.groceries);
  await visit('/profile', 'profile', 'Signed-in devices');
  await sheet(/^Appearance/, 'appearance sheet', 'Dark');
  await sheet('Data credits', 'credits sheet', 'Data credits');
  await sheet('Sign out', 'sign-out sheet', 'Stay signed in');
  await sheet('Delete account', 'delete sheet', 'What stays');
  await button(page, /^Signed-in devices/).click();
  await stop('devices', 'This device');
  await page.goBack();
  await button(page, /^Notifications/).click();
  await stop('notifications', 'Order placed');
  await page.goBack();
  await button(page, /^Your details/).click();
  await stop('details', 'Phone number');
  await page.getByLabel('Name', { exact: true }).fill('Maya L');
  await sheet(/^Back$/, 'discard sheet', /^Discard/);
  await visit('/addresses', 'addresses', /stores deliver here/);
  await visit(`/addresses/${town.home.id}`, 'edit address', /stores deliver here/);
};

const longNames: Walk = async ({ page, world, visit, stop, sheet }) => {
  const name = 'Donaudampfschifffahrtsgesellschaft Delicatessen & Late Night Provisions';
  const product = 'Slow-fermented wholegrain sourdough with pumpkin seeds, sliced, 1.2 kg';
  const store = await world.store({
    name,
    category: 'food',
    products: [{ name: product, priceMinor: 123_456 }],
  });
  const customer = await world.customer({ name: 'Wolfeschlegelsteinhausen Bergerdorff-Okafor' });
  await customer.address({
    label: "Grandmother's cottage",
    line: '12345 Northwest Llanfairpwllgwyngyll Boulevard, Building C, Apartment 1204',
  });
  const order = await customer.order(store, { fulfilment: 'takeaway', until: 'preparing' });
  await signIn(page, customer);
  await fillCart(page, customer, { ...store, qty: 12 });

  await visit('/', 'long home', /fee$|^Free/);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await stop('long orders', order.pickupCode);
  await button(page, /^Show pass/).click();
  await stop('long pass', /Works offline/);
  await visit(`/stores/${store.id}`, 'long store', product);
  await sheet(/^Slow-fermented/, 'long product sheet', /Not declared/);
  await button(page, /^View cart/).click();
  await stop('long cart', 'Standard');
  await button(page, /^Checkout/).click();
  await stop('long checkout', /charged now/i);
};

/** Between them, these stop at every screen and sheet. A new screen gets a line here. */
export const WALKS = {
  arriving,
  browsing,
  searching,
  choosing,
  paying,
  waiting,
  collecting,
  orderingAhead,
  changedPickups,
  goingWrong,
  account,
  findingTheDoor,
  longNames,
  mishaps,
  unpaid,
  slowServer,
};
