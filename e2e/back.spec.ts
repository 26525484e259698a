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
