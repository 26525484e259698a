import { readFile } from 'node:fs/promises';
import { fillCart, ordersOf, payButton } from './support/cart';
import { expect, test } from './support/fixtures';
import { hoursFromNow } from './support/hours';
import { button, heading, shown } from './support/locators';

test('a closed store is found, ordered from for tomorrow, and keeps the booked time', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  await world.store({ name: 'Open Now', category: 'food', km: 0.5 });
  await world.store({
    name: 'Dinner, Inc',
    category: 'food',
    hours: '16:00-22:00',
    prepMinutes: 60,
  });
  await world.store({ name: 'Walk-ins', category: 'food', hours: '16:00-22:00', preorders: false });

  await test.step('the map shows it on request, and its list has the same stores', async () => {
    await world.store({ name: 'Grocer', km: 2 });
    await page.goto('/map');
    await expect(button(page, 'List of 2')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Open later' }).click();
    await button(page, 'List of 3').click();
    await expect(heading(page, 'Everything to pick up')).toBeVisible();
    await expect(page.getByRole('button', { name: /rated/i })).toHaveCount(3);
    await button(page, /^Dinner, Inc.*Opens 4:00 PM/).click();
  });

  await test.step('its slots begin once the kitchen could be ready', async () => {
    await button(page, 'Add Oat milk').click();
    await button(page, /View cart/).click();
    await button(page, 'Choose a time').click();
    await expect(page.getByRole('radio', { name: 'As soon as possible' })).toBeDisabled();
    await page.getByRole('tab', { name: 'Tomorrow' }).click();
    const times = page.getByRole('radiogroup', { name: 'Times tomorrow' }).getByRole('radio');
    await expect(times.first()).toHaveText('5:00 PM');
    await page.getByRole('radio', { name: '6:30 PM' }).click();
    await button(page, 'Pick up tomorrow at 6:30 PM').click();
    await button(page, /^Checkout/).click();
    await payButton(page).click();
    await button(page, 'Show pass for Dinner, Inc').click();
    await expect(heading(page, 'Waiting for the store')).toBeVisible();
    await expect(heading(page, /^Leave/)).toHaveCount(0);
  });

  const [{ id, pickupAt }] = await ordersOf(customer);
  const params = { id };

  await test.step('a quick estimate does not bring it forward', async () => {
    const body = { status: 'accepted', readyInMinutes: 10 } as const;
    await world.storeSystem.reportStatus({ params, body });
    await expect(heading(page, 'Leave by 6:14 PM tomorrow')).toBeVisible();
    await expect(shown(page, 'Pick up at 6:30 PM tomorrow')).toBeVisible();
  });

  await test.step('it goes into a calendar', async () => {
    const download = page.waitForEvent('download');
    await button(page, 'Add to calendar').click();
    const lines = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
    expect(lines).toContain(`DTSTART:${pickupAt.replace(/[-:]|\.000/g, '')}`);
    expect(lines).toContain('SUMMARY:Pick up from Dinner\\, Inc');
    expect(lines).toContain('TRIGGER:-PT16M');
    expect(lines.filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
  });

  await test.step('an arrival a day early asks first, and can be taken back', async () => {
    const arrival = async () => (await world.storeSystem.getPartnerOrder({ params })).arrival;
    await button(page, "I'm here").click();
    await expect(shown(page, "Your order isn't due until 6:30 PM tomorrow.")).toBeVisible();
    expect(await arrival()).toBeNull();
    await button(page, 'Tell the store').click();
    await expect.poll(arrival).toMatchObject({ state: 'here' });
    await button(page, 'Take back').click();
    await expect(heading(page, 'Leave by 6:14 PM tomorrow')).toBeVisible();
    expect(await arrival()).toBeNull();
  });
});

test('checkout warns of a store that closes first, and times the way as the pass does', async ({
  page,
  context,
  world,
  customer,
}) => {
  await customer.address();
  const store = await world.store({ km: 3.5, prepMinutes: 5, hours: hoursFromNow(-60, 15) });
  const { lat: latitude, lng: longitude } = world.north(1.4);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude, longitude });
  await fillCart(page, customer, { ...store, fulfilment: 'takeaway' });
  await page.goto('/checkout');

  const warning = shown(page, /^It closes in 1[45] min, and is a 32 min walk from where you are/);
  await expect(warning).toBeVisible();
  await button(page, /^How you get there/).click();
  await page.getByRole('radio', { name: 'By car' }).click();
  await expect(shown(page, '12 Market Street · 10 min drive from where you are')).toBeVisible();
  await expect(page.getByText('The store would be closed')).toHaveCount(0);

  await payButton(page).click();
  await button(page, 'Show pass for Corner Market').click();
  await expect(shown(page, /^10 min drive from where you are · Closes/)).toBeVisible();
});

test('just before midnight, the times open on the next slot', async ({ page, world, customer }) => {
  // A zone where it is past 23:00. In these names, + is west.
  const west = ((new Date().getUTCHours() + 15) % 24) - 14;
  const timeZone = `Etc/GMT${west < 0 ? '' : '+'}${west}`;
  const store = await world.store({ timeZone, hours: '17:00-02:00', prepMinutes: 60 });
  await fillCart(page, customer, { ...store, fulfilment: 'takeaway' });
  await page.goto('/cart');
  await button(page, /^Pickup time/).click();
  await expect(page.getByRole('radiogroup', { name: 'Night times' })).toContainText('1:45 AM');
});

test('the chosen store has a pin of its own among close neighbours, which leads to them', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  for (const [name, km] of [
    ['Nearest', 2],
    ['Second', 2.001],
    ['Third', 2.002],
  ] as const) {
    await world.store({ name, km });
  }
  await page.goto('/map');
  await button(page, 'Nearest, Grocery, and 2 more close by').click();
  await expect(page.getByRole('group', { name: /^(Second|Third)$/ })).toBeVisible();
});
