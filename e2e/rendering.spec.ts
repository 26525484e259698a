import { expect, test } from './support/fixtures';
import { button } from './support/locators';

test('a list under another page draws no more rows, and keeps its place', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const products = Array.from({ length: 100 }, (_, index) => ({ name: `Item ${100 + index}` }));
  const store = await world.store({ products });
  await page.goto(`/stores/${store.id}`);
  await button(page, 'Add Item 110').click();
  const stepper = button(page, 'One more Item 110');
  await expect(stepper).toBeInViewport();

  await button(page, /^View cart/).click();
  await expect(button(page, /^Checkout/)).toBeVisible();
  await expect(page.getByText('Item 150')).toHaveCount(0);
  await page.goBack();
  await expect(stepper).toBeInViewport();
});
