import type { Locator, Page } from '@playwright/test';
import { fillCart, ordersOf } from './support/cart';
import { expect, test } from './support/fixtures';
import { button, heading } from './support/locators';

const MOST_TABS = 60;
const SMALL_PHONE = { width: 360, height: 640 };
const ABOVE_KEYBOARD = { width: 360, height: 340 };

const hasFocus = (control: Locator) => control.evaluate((it) => it === document.activeElement);

async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus(control)); tabs++) {
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
}

async function press(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

const announced = (page: Page, text: string | RegExp) =>
  page.getByRole('status').or(page.getByRole('alert')).filter({ hasText: text }).first();

test('an order is placed and collected by keyboard alone', async ({ page, world, customer }) => {
  await customer.address();
  await world.store();
  const { keyboard } = page;
  const sheet = page.getByRole('dialog');
  await page.goto('/');

  await test.step('a page starts at its title, and going back returns to its opener', async () => {
    await press(page.getByRole('radio', { name: 'Takeaway' }), 'Space');
    const card = button(page, /^Corner Market.*Ready in/);
    await press(card);
    await expect(heading(page, 'Corner Market')).toBeFocused();
    await press(button(page, 'Back'));
    await expect(card).toBeFocused();
    await keyboard.press('Enter');
  });

  await press(button(page, 'Add Oat milk'));
  await expect(button(page, 'One more Oat milk')).toBeFocused();
  await press(button(page, /^View cart/));

  await test.step('a sheet holds the focus, and returns it', async () => {
    const opener = button(page, /^Pickup time/);
    await press(opener);
    await expect(page.getByRole('dialog', { name: 'Pickup time' })).toBeVisible();
    await press(sheet.getByRole('tab', { name: 'Tomorrow' }));
    await press(sheet.getByRole('tab', { name: 'Evening' }));
    await keyboard.press('Tab');
    await keyboard.press('ArrowRight');
    await expect(sheet.getByRole('radio').nth(2)).toBeFocused();
    await keyboard.press('Tab');
    await expect(button(page, /^Pick up /), 'a day of slots is one stop').toBeFocused();
    await keyboard.press('Tab');
    await expect(button(page, 'Close')).toBeFocused();
    await keyboard.press('Shift+Tab');
    await expect(button(page, /^Pick up /)).toBeFocused();
    await keyboard.press('Escape');
    await expect(opener).toBeFocused();
  });

  await test.step('a declined card is announced, and another pays', async () => {
    const payWith = async (name: string | RegExp) => {
      await press(button(page, /charged now/i));
      await press(sheet.getByRole('radio', { name }), 'Space');
      await expect(sheet).toHaveCount(0);
      await press(button(page, /^Pay \$10\.00/));
    };
    await press(button(page, /^Checkout/));
    await payWith(/declin/i);
    await expect(announced(page, "Your payment didn't go through")).toBeVisible();
    await payWith('Pay at the counter');
    await expect(announced(page, 'Order placed')).toBeVisible();
  });

  await test.step('each status is announced, and the pass has the code', async () => {
    const [order] = await ordersOf(customer);
    await press(button(page, 'Show pass for Corner Market'));
    await world.advance(order, 'ready');
    await expect(announced(page, 'Corner Market order: Ready')).toBeAttached();
    await press(button(page, "I'm here"));
    await expect(announced(page, "The store knows you're here")).toBeVisible();

    const spoken = await page.getByRole('img', { name: /^Pickup code/ }).getAttribute('aria-label');
    const pickupCode = spoken.replace(/^Pickup code|[, ]/g, '');
    const body = { status: 'collected', pickupCode } as const;
    await world.storeSystem.reportStatus({ params: { id: order.id }, body });
    await expect(announced(page, 'Corner Market order: Collected')).toBeAttached();
    await press(button(page, 'Rate store'));
    await press(button(page, 'Submit'));
    await expect(announced(page, 'Choose 1 to 5 stars')).toBeVisible();
  });
});

test('a toast is announced, and waits while its button has the focus', async ({
  page,
  customer,
}) => {
  const { id } = await customer.address();
  await page.clock.install();
  await page.goto(`/addresses/${id}`);
  await press(button(page, 'Delete address'));
  await expect(announced(page, /deleted/)).toBeVisible();

  await button(page, 'Undo').focus();
  await page.clock.fastForward(8000);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Edit Home')).toBeVisible();
});

test('each field and its button stay in view above an open keyboard', async ({
  page,
  world,
  customer,
}) => {
  const store = await world.store();
  const coming = await customer.order(store, { until: 'picked_up_by_agent' });
  const delivered = await customer.order(store, { until: 'delivered' });
  const ready = await customer.order(store, { fulfilment: 'takeaway', until: 'ready' });
  await fillCart(page, customer, store);

  /** As on a phone, the keyboard opens once the field has the focus. */
  async function expectInView(fieldName: string, buttonName: string | RegExp) {
    const field = page.getByLabel(fieldName, { exact: true });
    await field.focus();
    await page.setViewportSize(ABOVE_KEYBOARD);
    await expect(field, fieldName).toBeInViewport({ ratio: 0.9 });
    await expect(button(page, buttonName), fieldName).toBeInViewport({ ratio: 0.9 });
    await page.setViewportSize(SMALL_PHONE);
  }

  await page.setViewportSize(SMALL_PHONE);
  await page.goto('/profile/details');
  await expectInView('Year', /^Save/);
  await page.goto('/addresses/new');
  await expectInView('Street and number', 'Save address');
  await expectInView('Delivery notes', 'Save address');
  await page.goto('/search');
  await button(page, 'Write a shopping list').click();
  await expectInView('What you need', 'Find stores');
  await page.keyboard.press('Escape');
  await button(page, /Change$/).click();
  await button(page, /^Browse by postal code/).click();
  await expectInView('Postal code', 'Find');
  await page.goto('/checkout');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await expectInView('Tip amount', /^Pay /);
  await page.goto(`/orders/${ready.id}`);
  await button(page, "I'm here").click();
  await button(page, 'Add a note').click();
  await expectInView('Where to find you', 'Send note');
  await page.goto(`/orders/${coming.id}/chat`);
  await expectInView('Message', 'Send');
  await page.goto(`/orders/${delivered.id}`);
  await button(page, 'Rate store').click();
  await expectInView('Your review (optional)', 'Submit');
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /resizes-content/);
});
