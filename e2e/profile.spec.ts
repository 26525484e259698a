import { text } from 'node:stream/consumers';
import { expect, expectAccessible, test } from './support/fixtures';
import { button } from './support/locators';

test('details are checked at their fields, and saved in their stored form', async ({
  page,
  customer,
}) => {
  const field = (name: string) => page.getByRole('textbox', { name });
  const save = () => button(page, 'Save').click();
  async function typeBirthDate(day: string, month: string, year: string) {
    await field('Day').fill(day);
    await field('Month').fill(month);
    await field('Year').fill(year);
  }
  await page.goto('/profile');
  await button(page, 'Edit profile').click();

  await field('Name').fill('  ');
  await field('Phone number').fill('12345');
  await typeBirthDate('30', '2', '1990');
  await save();
  await expect(field('Name')).toHaveAccessibleDescription('Enter your name');
  await expect(field('Phone number')).toHaveAccessibleDescription('Enter a valid phone number');
  await expect(field('Day')).toHaveAccessibleDescription('That date does not exist');
  await expectAccessible(page);
  await typeBirthDate('1', '1', '2999');
  await expect(field('Day')).toHaveAccessibleDescription('That date is in the future');
  await typeBirthDate('1', '', '90');
  await expect(field('Day')).toHaveAccessibleDescription(/four-digit year/);

  await field('Phone number').clear();
  await field('Phone number').pressSequentially('202');
  await field('Phone number').press('Backspace');
  await expect(field('Phone number'), 'a bracket can be deleted').toHaveValue('(202');
  await field('Phone number').pressSequentially('5550142');
  await expect(field('Phone number')).toHaveValue('(202) 555-0142');

  await field('Name').fill('山田 ليلى');
  await field('Phone number').fill('0044 20 7946 0958');
  await typeBirthDate('29', '2', '2000');
  await save();
  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('+44 20 7946 0958')).toBeVisible();
  expect(await customer.api.getMe()).toMatchObject({
    name: '山田 ليلى',
    phone: '+442079460958',
    dateOfBirth: '2000-02-29',
  });
});

test('unsaved edits survive a slip and a failed save', async ({ page, customer }) => {
  const name = page.getByRole('textbox', { name: 'Name' });
  await page.goto('/profile');
  await button(page, /^Your details/).click();
  await name.fill('Maya Lind');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('Maya Lind');
  await expect(page).toHaveURL('/profile/details');

  const problem = {
    type: '',
    title: '',
    status: 503,
    code: 'unavailable',
    detail: 'Try again soon.',
  };
  await page.route('**/api/me', (route) => route.fulfill({ status: 503, json: problem }), {
    times: 1,
  });
  await button(page, 'Save').click();
  await expect(page.getByText('Try again soon.')).toBeVisible();
  await expect(name).toHaveValue('Maya Lind');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/profile');
  expect((await customer.api.getMe()).name).toBe('Maya Okafor');
});

test('Profile keeps the appearance, signs out another device and downloads the data', async ({
  page,
  world,
  customer,
}) => {
  const otherDevice = await world.customer({ hint: customer.hint });
  await page.goto('/profile');
  await button(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();
  await expect(button(page, 'Appearance Dark')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  const downloading = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  const data = JSON.parse(await text(await (await downloading).createReadStream()));
  expect(data.profile).toMatchObject({ id: customer.id, phone: '+12025550123' });

  await button(page, 'Signed-in devices 2').click();
  await expect(page.getByText('This device')).toBeVisible();
  await button(page, /^Sign out Unnamed device · \w{4}$/).click();
  await expect(page.getByText(/^Unnamed device · \w{4} is signed out$/)).toBeVisible();
  await expect(otherDevice.api.getMe()).rejects.toMatchObject({ status: 401 });
});

test('deleting the account says what goes, and waits for an open order', async ({
  page,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store());
  await page.goto('/profile');
  await button(page, 'Delete account').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(/What goes.*addresses.*What stays.*Past orders/);

  await sheet.getByRole('button', { name: 'Delete my account' }).click();
  await expect(sheet.getByRole('alert')).toContainText(/order/);

  await world.advance(order, 'delivered');
  await sheet.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(customer.api.getMe()).rejects.toMatchObject({ status: 401 });
});
