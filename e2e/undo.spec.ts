import type { Page } from '@playwright/test';
import { fillCart } from './support/cart';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { drag } from './support/places';

const undo = (page: Page, message: string) =>
  page.getByRole('group', { name: message }).getByRole('button', { name: 'Undo' });

/** Makes an Undo last ten times as long, so that a slow machine can't outwait it. */
async function holdToasts(page: Page) {
  await page.addInitScript(() => {
    const schedule = window.setTimeout;
    window.setTimeout = (work, ms, ...args) => schedule(work, ms === 7000 ? 70_000 : ms, ...args);
  });
}

test('two addresses that are deleted quickly can both be brought back', async ({
  page,
  customer,
}) => {
  const home = await customer.address();
  const work = await customer.address({ label: 'Work', line: '210 Foundry Avenue' });
  await holdToasts(page);
  await page.goto('/addresses');

  for (const { line } of [home, work]) {
    await drag(page, shown(page, line), -120);
    await button(page, 'Delete').click();
    await expect(shown(page, line)).toBeHidden();
  }
  await expectAccessible(page);
  await undo(page, '"Work" deleted').click();
  await expect(shown(page, work.line)).toBeVisible();
  await undo(page, '"Home" deleted').click();

  await expect(page.getByRole('radio', { name: 'Home as default' })).toBeChecked();
  expect((await customer.api.listAddresses()).items).toEqual([work, home]);
});

test('whatever is removed from the cart or the recent searches can be put back', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const names = ['Apples', 'Bread', 'Cheese', 'Dates'];
  const products = [...names.map((name) => ({ name })), { name: 'Eggs', inStock: false }];
  await fillCart(page, customer, await world.store({ products }));
  for (const query of ['tea', 'jam']) await customer.api.recordSearch({ body: { query } });
  await holdToasts(page);

  await test.step('a line that stands in the way of paying', async () => {
    await page.goto('/checkout');
    for (const remove of ['Remove from cart', 'Remove it']) {
      await button(page, remove).click();
      await expect(shown(page, 'Eggs is out of stock.')).toBeHidden();
      await undo(page, 'Eggs removed').click();
      await expect(shown(page, 'Eggs is out of stock.')).toBeVisible();
    }
  });

  await test.step('more lines than there is room for toasts', async () => {
    await page.goto('/cart');
    for (const name of names) await button(page, `Remove ${name}`).click();
    await expect(button(page, 'Undo')).toHaveCount(3);
    for (const name of names.toReversed()) await undo(page, `${name} removed`).click();
    for (const name of names) await expect(button(page, `Remove ${name}`)).toBeVisible();
  });

  await test.step('recent searches', async () => {
    const recent = page.getByRole('group', { name: 'Recent searches', exact: true });
    await page.goto('/search');
    await button(page, 'Remove jam').click();
    await button(page, 'Clear all').click();
    await undo(page, 'Recent searches cleared').click();
    await undo(page, '"jam" removed').click();
    await expect(recent).toContainText('jamtea');
  });
});
