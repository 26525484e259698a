import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

async function signInAtProvider(page: Page, provider: string, choice: string) {
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  const popup = await opening;
  await popup.getByRole('button', { name: choice }).click();
  await expect.poll(() => popup.isClosed()).toBe(true);
}

test('Check 1: first sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, /^Continue with/)).toHaveCount(3);
  await expect(page.getByRole('link', { name: /./ })).toBeVisible();
  await signInAtProvider(page, 'Google', 'New customer');

  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).not.toBeEmpty();
  await page.goto('/profile');
  await expect(page, 'there is no way round the setup').toHaveURL('/profile/setup');
  await page.getByLabel('Phone number').fill('202 555 0123');
  await button(page, 'Save').click();

  await expect(page).toHaveURL('/addresses');
  await expect(
    page.getByText('Add an address to see stores near you.').filter({ visible: true }),
  ).toBeVisible();
});

test('a new customer can read the privacy policy and leave, without giving a number', async ({
  page,
}) => {
  await page.route('**/api/config', async (route) => {
    const config = await (await route.fetch()).json();
    const privacyUrl = new URL('/demo', page.url()).href;
    await route.fulfill({ json: { ...config, privacyUrl } });
  });
  await page.goto('/');
  await signInAtProvider(page, 'Google', 'New customer');
  await page.getByLabel('Phone number').fill('202');

  const opening = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  await expect(await opening).toHaveURL('/demo');

  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});

test('cancelling stays on Sign-in quietly, and a failure says so', async ({ page }) => {
  const failure = page.getByText('Sign-in failed, try again');
  const apple = button(page, 'Continue with Apple');
  await page.goto('/');

  await signInAtProvider(page, 'Facebook', 'Fail');
  await expect(failure).toBeVisible();

  await signInAtProvider(page, 'Facebook', 'Cancel');
  await expect(apple).toBeEnabled();
  await expect(failure).toBeHidden();

  const opening = page.waitForEvent('popup');
  await button(page, 'Continue with Google').click();
  await expect(apple).toBeDisabled();
  await (await opening).close();
  await expect(apple).toBeEnabled();
  await expect(failure).toBeHidden();
  await expect(page).toHaveURL('/sign-in');
});

test('with popups blocked, a returning customer signs in within the page and lands where they wanted', async ({
  page,
  world,
}) => {
  await world.customer({ hint: 'returning' });
  await page.addInitScript(() => (window.open = () => null));
  await page.goto('/profile/devices');
  await button(page, 'Continue with Google').click();
  await button(page, 'Returning customer').click();

  await expect(page).toHaveURL('/profile/devices');
  await expect(page.getByText(/^Chrome on /).first()).toBeVisible();
});

test('only the providers that are set up are offered', async ({ page }) => {
  await page.route('**/api/config', async (route) => {
    const config = await (await route.fetch()).json();
    await route.fulfill({ json: { ...config, providers: ['apple'] } });
  });
  await page.goto('/');
  await expect(button(page, /^Continue with/)).toHaveText(['Continue with Apple']);
});
