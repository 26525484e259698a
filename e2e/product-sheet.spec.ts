import type { Page } from '@playwright/test';
import { fillCart, ordersOf, payButton, payJustAfter } from './support/cart';
import { expect, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { pizzaOptions } from './support/menus';
import type { World } from './support/world';

const DESCRIPTION = `${'Slow-proved dough, crushed tomatoes and torn basil. '.repeat(5)}Contains peanuts.`;

async function pizzeria(world: World) {
  const store = await world.store({
    name: 'Forno Piccolo',
    category: 'food',
    products: [
      {
        name: 'Margherita',
        options: pizzaOptions(),
        allergens: ['gluten', 'milk'],
        diets: ['vegetarian'],
      },
      { name: 'Focaccia', priceMinor: 500, description: DESCRIPTION },
      { name: 'Lemonade', priceMinor: 300, allergens: [] },
    ],
  });
  const change = (fields) =>
    world.storeSystem.putProducts({
      params: { id: store.id },
      body: { items: [{ id: store.products[0].id, ...fields }] },
    });
  return { store, change };
}

const sheetOf = (page: Page) => page.getByRole('dialog');
const pick = (page: Page, name: string) =>
  sheetOf(page).locator('[aria-checked]', { hasText: name });
async function closeWith(page: Page, name: string | RegExp) {
  await sheetOf(page).getByRole('button', { name }).click();
  await expect(sheetOf(page)).toBeHidden();
}

test('a pizza is made up, changed in the cart, paid for, and read by the store', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const { store } = await pizzeria(world);
  const sheet = sheetOf(page);
  await page.goto(`/stores/${store.id}`);

  await test.step('Add opens the sheet, which holds each option to its limits', async () => {
    await expect(button(page, /^Margherita/)).toContainText('From $10.00');
    await button(page, 'Add Margherita').click();
    await expect(sheet).toContainText('Vegetarian');
    await expect(sheet).toContainText('Contains gluten, milk. Choices may add others.');
    await expect(sheet).toContainText('Size: choose 1');
    await expect(button(page, /^Add to cart/)).toBeDisabled();
    await expect(pick(page, 'Burrata')).toBeDisabled();
    for (const name of ['Small', 'Large', 'Olives', 'Basil']) await pick(page, name).click();
    await expect(pick(page, 'Small')).not.toBeChecked();
    await expect(pick(page, 'Ham')).toBeDisabled();
    await field(page, 'Note for this item').fill('a'.repeat(201));
    await expect(sheet).toContainText('Use at most 200 characters');
    await expect(button(page, /^Add to cart/)).toBeDisabled();
    await field(page, 'Note for this item').fill(' No <b>onion</b>\u200B');
  });

  await test.step('closing by accident loses nothing, and the button has the price', async () => {
    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await button(page, /^Margherita/).click();
    await button(page, 'One more Margherita').click();
    await closeWith(page, /^Add 2 to cart.*\$28\.80/);
    await button(page, 'Add Margherita, 2 added').click();
    await expect(field(page, 'Note for this item')).toHaveValue('');
    await pick(page, 'Small').click();
    await closeWith(page, /^Add to cart.*\$10\.00/);
  });

  await test.step('the cart keeps two lines over a reload, and changes one', async () => {
    await button(page, /^View cart/).click();
    await expect(button(page, /^Margherita.*Size: Large/)).toContainText('Toppings: Olives, Basil');
    await page.reload();
    await button(page, /^Margherita.*Size: Small/).click();
    await pick(page, 'Ham').click();
    await closeWith(page, /^Update cart.*\$11\.50/);
    await button(page, 'Add a note for the store').click();
    await field(page, 'Note for this order').fill('Two boxes');
    await closeWith(page, 'Save note');
    await page.getByRole('radio', { name: 'Takeaway' }).click();
    await button(page, /^Checkout.*\$40\.30/).click();
    await payButton(page).click();
  });

  await test.step('the pass and the store show the choices and both notes', async () => {
    await expect(page).toHaveURL(/\/orders/);
    const [order] = await ordersOf(customer);
    expect(order.lines).toMatchObject([
      { qty: 2, priceMinor: 1440, note: 'No <b>onion</b>' },
      { qty: 1, priceMinor: 1150 },
    ]);
    const wishes = ['Size: Large', 'Toppings: Olives, Basil', 'No <b>onion</b>', 'Two boxes'];
    for (const path of [`/orders/${order.id}`, '/demo']) {
      await page.goto(path);
      const within = path === '/demo' ? page.getByRole('article', { name: order.number }) : page;
      for (const wish of wishes) await expect(within.getByText(wish)).toBeVisible();
    }
  });
});

test('a product with nothing to choose is one tap to add, and opens from search and Buy again', async ({
  page,
  world,
  customer,
}) => {
  const { store } = await pizzeria(world);
  await customer.order(store);
  const sheet = sheetOf(page);

  await page.goto('/search');
  await button(page, /^Lemonade/).click();
  await expect(sheet).toContainText('The store declares none of the 14 major allergens.');
  await closeWith(page, 'Close');

  await page.getByLabel('Search stores, products or a list').fill('focaccia');
  await expect(button(page, /^Lemonade/)).toBeHidden();
  await button(page, 'Add Focaccia').click();
  await expect(page.getByRole('group', { name: 'Quantity of Focaccia' })).toHaveText('1');
  await button(page, /^Focaccia/).click();
  await expect(sheet).toContainText('Allergens: Not declared.');
  const description = sheet.getByText(DESCRIPTION);
  expect(await description.evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(
    2,
  );
  await closeWith(page, 'Remove Focaccia');
  await expect(shown(page, 'Focaccia removed')).toBeVisible();
});

test('a choice that gets dearer or sells out stops the payment, and is mended at Checkout', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const { store, change } = await pizzeria(world);
  await fillCart(page, customer, { products: store.products.slice(0, 1) });
  await page.goto('/checkout');

  await payJustAfter(page, () => change({ options: pizzaOptions({ small: { priceMinor: 100 } }) }));
  await expect(shown(page, 'Margherita was $10.00 and is now $11.00.')).toBeVisible();
  await payJustAfter(page, () => change({ options: pizzaOptions({ small: { inStock: false } }) }));
  await expect(shown(page, 'A choice for Margherita is sold out.')).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  await button(page, 'Choose').click();
  await expect(sheetOf(page)).toContainText(/No longer available\s*Size: Small/);
  await pick(page, 'Large').click();
  await closeWith(page, /^Update cart/);
  await payButton(page).click();
  await expect(page).toHaveURL(/\/orders/);
  expect(await ordersOf(customer)).toMatchObject([{ fulfilment: 'standard', subtotalMinor: 1300 }]);
});

test('Reorder keeps choices and notes, and says which are gone', async ({
  page,
  world,
  customer,
}) => {
  const { store, change } = await pizzeria(world);
  const pizza = { productId: store.products[0].id, qty: 1 };
  const lines = [
    { ...pizza, priceMinor: 1440, choices: ['large', 'olives', 'basil'], note: 'Well done' },
    { ...pizza, priceMinor: 1000, choices: ['small'] },
  ];
  await customer.order(store, { lines, until: 'delivered' });
  await change({
    options: pizzaOptions({ olives: { inStock: false }, small: { id: 'mini', name: 'Mini' } }),
  });

  await page.goto('/search');
  await button(page, 'Reorder from Forno Piccolo').click();
  await expect(shown(page, 'Toppings: Olives (Margherita)')).toContainText(
    'Size: Small (Margherita)',
  );
  await expect(button(page, /^Margherita.*Size: Large/)).toContainText(
    /Toppings: Basil\s*“Well done”\s*\$13\.50/,
  );
  await expect(button(page, /^Margherita.*Choose options/)).toBeVisible();
  await expect(shown(page, 'Prices updated')).toBeHidden();
});
