import { payButton } from './support/cart';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

test("after paying, the browser's Back leads Home, not to Checkout or out of the app", async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  await world.store();
  await page.goto('/');
  await button(page, /^Corner Market/).click();
  await button(page, 'Add Oat milk').click();
  await button(page, /View cart/).click();
  await button(page, /^Checkout/).click();
  await payButton(page).click();
  await expect(page).toHaveURL('/orders');
  await expect(page.getByRole('link', { name: 'Corner Market' })).toBeVisible();

  await page.goBack();
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test("the browser's Back closes a sheet or a store's search first, and retraces every tab", async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  await world.store();
  await page.goto('/');
  for (const name of ['Search', 'Home']) await page.getByRole('tab', { name }).click();
  await button(page, /^Corner Market/).click();

  await button(page, 'Search this store').click();
  await button(page, 'Add Oat milk').click();
  await button(page, /View cart/).click();
  await page.getByRole('radio', { name: 'Takeaway' }).click();
  await button(page, /^Pickup time/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/cart');

  await button(page, 'Back').click();
  await expect(page).toHaveURL(/stores/);
  await expect(button(page, 'Close search')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Search this store')).toBeVisible();

  for (const url of ['/', '/search']) {
    await page.goBack();
    await expect(page).toHaveURL(url);
  }
});
