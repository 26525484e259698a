import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** Tab and screen readers follow the document, so its order has to be the screen's. */
async function expectTopToBottom(rows: Locator) {
  await expect(async () => {
    const tops = await rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().top));
    expect(tops.length).toBeGreaterThan(1);
    expect(tops).toEqual([...tops].sort((a, b) => a - b));
  }).toPass({ timeout: 3000 });
}

test('results are in the same order in the document as on the screen, search after search', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const shelves = {
    Alder: ['Figs'],
    Birch: ['Figs', 'Rice'],
    Cedar: ['Rice', 'Soap'],
    Elm: ['Soap', 'Figs'],
  };
  for (const [index, [name, products]] of Object.entries(shelves).entries())
    await world.store({ name, km: 1 + index / 2, products: products.map((name) => ({ name })) });
  const cards = page.getByRole('group', { name: /^(Alder|Birch|Cedar|Elm)$/ });

  await page.goto('/search');
  for (const word of ['Soap', 'Rice', 'Figs', 'Soap']) {
    await page.getByRole('searchbox').fill(word);
    await expect(cards.first()).toContainText(word);
    await expectTopToBottom(cards);
  }
});

test('a long list keeps its order when it is scrolled, and Tab goes through it row by row', async ({
  page,
  world,
  customer,
}) => {
  await customer.address();
  const products = Array.from({ length: 45 }, (_, index) => ({ name: `Item ${index + 10}` }));
  const store = await world.store({ products });
  const adds = page.getByRole('button', { name: /^Add Item/ });

  await page.goto(`/stores/${store.id}`);
  await adds.first().focus();
  for (let number = 11; number < 45; number++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('button', { name: `Item ${number} $10.00` })).toBeFocused();
    await page.keyboard.press('Tab');
    await expect(page.getByRole('button', { name: `Add Item ${number}` })).toBeFocused();
  }
  await expectTopToBottom(adds);

  await page.getByRole('button', { name: 'Add Item 44' }).hover();
  await page.mouse.wheel(0, -1500);
  await expect(page.getByRole('button', { name: 'Add Item 44' })).not.toBeInViewport();
  await expectTopToBottom(adds);
});
