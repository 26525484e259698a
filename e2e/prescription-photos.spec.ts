import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { fillCart } from './support/cart';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';

/** Grain doesn't compress, so the picture's size sets how much is sent. */
async function choosePhoto(page: Page, width: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const create = { width, height: width, channels: 3, background: 'white', noise } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo or file').click();
  await (await chooser).setFiles({ name: 'scan.png', mimeType: 'image/png', buffer });
}

test.beforeEach(async ({ page, world, customer }) => {
  await customer.address();
  const products = [{ name: 'Amoxicillin', prescriptionRequired: true }];
  await fillCart(page, customer, await world.store({ category: 'medicine', products }));
  await page.clock.install();
  await page.goto('/checkout');
  await button(page, 'Add photo').click();
});

test('an upload at 128 kbit/s goes on past the limit of other calls', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 16_000,
  });
  await choosePhoto(page, 740);

  await expect(button(page, /^Sending your photo · [1-9]\d%/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible({ timeout: 45_000 });
  await expect(shown(page, "You're offline")).toBeHidden();
});

test('a grainy photo is made to fit, sent again after a stall, and erased once removed', async ({
  page,
  customer,
}) => {
  await page.route('**/api/prescriptions', () => undefined, { times: 1 });
  const stalled = page.waitForRequest('**/api/prescriptions');
  await choosePhoto(page, 1600);
  const { length } = (await stalled).postDataBuffer()!;
  expect(length, 'what a slow link carries in the time that the server waits').toBeLessThan(
    700_001,
  );
  await page.clock.fastForward('00:31');

  await expect(shown(page, "Your photo wasn't sent")).toBeVisible();
  const uploaded = page.waitForResponse('**/api/prescriptions');
  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();
  const params = { id: (await (await uploaded).json()).id };
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();

  await button(page, 'Remove photo 1').click();
  await button(page, 'Undo').click();
  await button(page, 'Remove photo 1').click();
  await expect(shown(page, 'Amoxicillin needs a prescription photo.')).toBeVisible();
  await page.clock.fastForward('00:11');
  await expect(() =>
    expect(customer.api.getPrescription({ params })).rejects.toMatchObject({ status: 404 }),
  ).toPass();
});
