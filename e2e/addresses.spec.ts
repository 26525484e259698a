import { MAX_ADDRESSES } from '@home-delivery/core';
import { fillCart, ordersOf, payButton } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { drag, saveWithPin, standAt } from './support/places';

const defaultMark = (page, label: string) =>
  page.getByRole('radio', { name: `${label} as default` });

test('addresses are made the default, edited, deleted and brought back', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  await customer.address({ label: 'Work', line: '210 Foundry Avenue', notes: 'At reception' });
  const order = await customer.order(await world.store());
  await page.goto('/addresses');
  await expect(defaultMark(page, 'Home')).toBeChecked();
  await expect(shown(page, '1 store delivers here').first()).toBeVisible();

  await test.step('a swipe deletes, another is promoted, and Undo puts all of it back', async () => {
    await drag(page, shown(page, '48 Alder Street'), -120);
    await button(page, 'Delete').click();
    await expect(shown(page, '48 Alder Street')).toBeHidden();
    await expect(defaultMark(page, 'Work')).toBeChecked();
    // The first try saves the address, and then fails to make it the default.
    await page.route('**/api/me', (route) =>
      route.request().method() === 'PUT' ? route.fulfill({ status: 500 }) : route.continue(),
    );
    const refused = page.waitForResponse((response) => response.status() === 500);
    await button(page, 'Undo').click();
    await refused;
    await page.unroute('**/api/me');
    await button(page, 'Undo').click();
    await expect(defaultMark(page, 'Home')).toBeChecked();
    await expect(defaultMark(page, 'Home')).toHaveCount(1);
  });

  await test.step('a circle sets the default, and an edit shows in the list', async () => {
    await defaultMark(page, 'Work').click();
    await expect(defaultMark(page, 'Work')).toBeChecked();
    await button(page, 'Edit Work').click();
    await field(page, 'Street and number').fill('212 Foundry Avenue');
    await saveWithPin(page);
    await expect(shown(page, '212 Foundry Avenue')).toBeVisible();
  });

  await test.step('Edit deletes without a swipe, and the order keeps its copy', async () => {
    await button(page, 'Edit Home').click();
    await button(page, 'Delete address').click();
    await expect(shown(page, '"Home" deleted')).toBeVisible();
    await expect(page.getByRole('radio')).toHaveCount(1);
    const { address } = await customer.api.getOrder({ params: { id: order.id } });
    expect(address.line).toBe('48 Alder Street');
  });

  await test.step('a full list says why nothing can be added', async () => {
    await Promise.all(Array.from({ length: MAX_ADDRESSES - 1 }, () => customer.address()));
    await page.reload();
    await expect(shown(page, /^You have 50 addresses/)).toBeVisible();
    await expect(button(page, 'Add address')).toBeDisabled();
  });
});

test('away from the chosen address, Home offers the nearer one, and the order goes there', async ({
  page,
  context,
  world,
  customer,
}) => {
  await customer.address();
  await customer.address({ label: 'Work', line: '210 Foundry Avenue', ...world.north(5) });
  await fillCart(page, customer, await world.store({ km: 1 }));
  await world.store({ name: 'Foundry Deli', km: 6, deliveryRadiusKm: 2 });
  const question = shown(page, "You're 3.1 mi from Home. Deliver to Work?");
  const switcher = button(page, /\. Change$/);

  await test.step('nothing asks for the position until it is allowed', async () => {
    await page.addInitScript(() => {
      const read = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
      navigator.geolocation.getCurrentPosition = (...args) => {
        sessionStorage.setItem('asked', 'yes');
        read(...args);
      };
    });
    await page.goto('/');
    await expect(button(page, /^Corner Market/)).toBeVisible();
    expect(await page.evaluate(() => sessionStorage.getItem('asked'))).toBeNull();
  });

  await test.step('Checkout and Home both ask, until either is answered', async () => {
    await standAt(context, world.north(5));
    await page.goto('/checkout');
    await expect(question).toBeVisible();
    await page.goto('/');
    await button(page, 'Keep Home').click();
    await page.reload();
    await switcher.click();
    await expect(page.getByRole('radio', { name: /Home.*3\.1 mi/ })).toBeChecked();
    await expect(question).toBeHidden();
    await expectAccessible(page);
  });

  await test.step('the current location is for browsing, and saves nothing', async () => {
    await button(page, /^Current location/).click();
    await expect(switcher).toContainText('Current location');
    await expect(button(page, /^Foundry Deli/)).toBeVisible();
    expect((await customer.api.listAddresses()).items).toHaveLength(2);
  });

  await test.step('it keeps up with the phone', async () => {
    await standAt(context, world.here);
    await page.reload();
    await expect(button(page, /^Corner Market.*0\.6 mi/)).toBeVisible();
  });

  await test.step('a postal code is enough to browse from too', async () => {
    await switcher.click();
    await button(page, /^Browse by postal code/).click();
    await field(page, 'Postal code').fill('02134-1001');
    await page.keyboard.press('Enter');
    await expect(switcher).toHaveText(/Near 02134.*Allston/);
  });

  await test.step('the fee and the order use the address that was switched to', async () => {
    await switcher.click();
    await page.getByRole('radio', { name: /Work/ }).click();
    await page.goto('/checkout');
    await payButton(page).click();
    await expect(page).toHaveURL('/orders');
    expect(await ordersOf(customer)).toMatchObject([
      { deliveryFeeMinor: 590, address: { label: 'Work' } },
    ]);
  });
});

test('offline, addresses can be read and switched, and each change says why it must wait', async ({
  page,
  context,
  customer,
}) => {
  await customer.address();
  await customer.address({ label: 'Work', line: '210 Foundry Avenue' });
  const reason = shown(page, 'Addresses can be changed once you are back online.');
  await page.goto('/');
  await button(page, /\. Change$/).click();
  await button(page, 'Manage').click();
  await button(page, 'Edit Work').click();
  await expect(field(page, 'Street and number')).toHaveValue('210 Foundry Avenue');

  await context.setOffline(true);
  await expect(reason).toBeVisible();
  await expect(button(page, 'Save address')).toBeDisabled();
  await expect(button(page, 'Delete address')).toBeDisabled();

  await button(page, 'Back').click();
  await expect(reason).toBeVisible();
  await expect(button(page, 'Add address')).toBeDisabled();
  await expect(defaultMark(page, 'Work')).toBeDisabled();

  await button(page, 'Back').click();
  await button(page, /\. Change$/).click();
  await page.getByRole('radio', { name: /Work/ }).click();
  await expect(button(page, /^Deliver to Work/)).toBeVisible();
});
