import type { Page } from '@playwright/test';
import { expect, signIn } from './support/fixtures';
import { button } from './support/locators';
import { test } from './support/tour/tour';

const field = (page: Page) => page.getByRole('searchbox');

/** Types a query, and returns the first result's card once the list answers it. */
async function search(page: Page, q: string) {
  const answered = page.waitForResponse((reply) => {
    const { pathname, searchParams } = new URL(reply.url());
    return pathname === '/api/stores' && searchParams.get('q') === q;
  });
  await field(page).fill(q);
  const { items } = await (await answered).json();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
  return page.getByRole('group', { name: items[0]?.name ?? 'no store', exact: true });
}

/** A query, what its first result shows, and the chip that it gives. */
const MEANINGS: [string, RegExp, string?][] = [
  ['liquor', /whisky|gin|vodka|rum|Spirits|Cork & Barley/i],
  ['diapers', /Nappies, size 4Counts as/],
  ['coke', /Cola/],
  ['condoms', /Condoms/],
  ['beef', /steak/i],
  ['juusto', /cheddar/],
  ['dairy', /In Dairy and eggs/],
  ['pain relief', /Ibuprofen.*In Pain relief/],
  ['alcohol', /18\+/],
  ['groceries', /Green Basket/],
  ['mozzarella', /Description mentions mozzarella/],
  ['pizza', /Forno Piccolo.*Margherita/],
  ['painkiller', /Ibuprofen|Paracetamol/],
  ['headache', /(Ibuprofen|Paracetamol).*For headache/],
  ['hamburger', /burger/],
  ['pizzeria', /Forno Piccolo/],
  ['drugstore', /Willow Pharmacy/],
  ['sprain', /Instant cold pack/],
  ['greenbasket', /Green Basket/],
  ['sun screen', /Sunscreen/],
  ['cork and barley', /Cork & Barley/],
  ['2 bananas', /Bananas/],
  ['milk x2', /Whole milk/],
  ['a dozen eggs', /Free-range eggs/],
  ['500g carrots', /Carrots/],
  ['a loaf of bread', /bread/],
  ['1.bananas', /Bananas/],
  ['burger near me', /burger/],
  ['cheap pizza', /pizza/, 'Cheapest first'],
  ['sushi takeaway', /Ready in|Closed/, 'Takeaway available'],
  ['vegan', /\$\d/, 'Vegan'],
];

test('everyday searches find what is meant in the demo town', async ({ page, town }) => {
  test.slow();
  await signIn(page, town.maya);
  await page.goto('/search');
  for (const [q, shown, chip] of MEANINGS) {
    await expect.soft(await search(page, q), q).toContainText(shown, { timeout: 2000 });
    await expect.soft(page.getByText('Showing results for'), q).toHaveCount(0);
    if (chip) await expect.soft(button(page, `Remove ${chip}`), q).toBeVisible();
  }

  await test.step('a chip removes its words, and suggestions begin with own searches', async () => {
    await search(page, 'cheap pizza open now');
    await button(page, 'Remove Open now').click();
    await expect(field(page)).toHaveValue('cheap pizza');
    await field(page).fill('s');
    const suggestions = page.getByRole('group', { name: 'Suggestions' }).getByRole('button');
    await expect(suggestions.first()).toHaveText('sourdough');
    await suggestions.first().click();
    await expect(field(page)).toHaveValue('sourdough');
  });

  await test.step("a store's page starts with past orders, and its sections are searched", async () => {
    await page.goto(`/stores/${town.groceries.id}`);
    await expect(page.getByRole('group', { name: 'You ordered here' })).toContainText('Whole milk');
    await button(page, 'Search this store').click();
    await field(page).fill('beer');
    await expect(button(page, 'Add Lager, 6 cans')).toBeVisible();
    await field(page).fill('fruit');
    await expect(button(page, /^Bananas In Fruit/)).toBeVisible();
  });
});

test('words are never turned into others, and compounds are read', async ({ page, world }) => {
  const names = [
    'Unsalted butter',
    'Milk chocolate',
    'Kevytmaito',
    'Vollmilch',
    'Ruisleipä',
    'Cheesecake',
  ];
  const products = [...names, 'Washing-up liquid'].map((name) => ({ name }));
  await world.store({ products });
  const customer = await world.customer();
  await customer.address();
  await signIn(page, customer);
  await page.goto('/search');

  for (const [q, first] of [
    ['maito', /Kevytmaito|Vollmilch/],
    ['milch', /Kevytmaito|Vollmilch/],
    ['leipä', /Ruisleipä/],
    ['kevyt maito', /Kevytmaito/],
    ['cheese cake', /Cheesecake/],
  ] as const) {
    const added = (await search(page, q)).getByRole('button', { name: /^Add / }).first();
    await expect.soft(added, q).toHaveAccessibleName(first);
  }
  for (const q of ['liquor', 'salted butter']) {
    await search(page, q);
    await expect(page.getByText(`Nothing for “${q}” near you`)).toBeVisible();
    await expect(page.getByText('Clear filters')).toHaveCount(0);
  }
  await button(page, 'Did you mean butter?').click();
  await expect(button(page, 'Add Unsalted butter')).toBeVisible();
});
