import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { shown } from './support/locators';

test('a receipt names the seller and the tax, and can be saved', async ({
  page,
  world,
  customer,
}) => {
  const products = [{ priceMinor: 1140 }, { name: 'Soap', priceMinor: 1255, taxRatePercent: 25.5 }];
  const store = await world.store({ taxRatePercent: 14, products });
  const order = await customer.order(store, { until: 'delivered' });
  await page.goto(`/orders/${order.id}`);
  await expect(shown(page, /^Sold by Corner Market/)).toBeVisible();
  await expect(shown(page, 'Includes 25.5% tax')).toBeVisible();

  const saving = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save receipt' }).click();
  const text = await readFile(await (await saving).path(), 'utf8');
  expect(text).toContain(`Receipt for order ${order.number}`);
  expect(text).toMatch(/Sold by Corner Market.*12 Market Street/);
  expect(text).toContain('Total: $26.85\nIncludes 14% tax: $1.40\nIncludes 25.5% tax: $2.55');
});
