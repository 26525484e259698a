import type { Route } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';

/** Runs in the page. Through the hook of React's own tools, notes each product that renders. */
function watchRenders() {
  const DID_RENDER = 1;
  const rendered = new Set<string>();
  function visit({ flags, memoizedProps: props, child, alternate }) {
    if (flags & DID_RENDER && props?.product) rendered.add(props.product.name);
    if (child === alternate?.child) return;
    for (let next = child; next; next = next.sibling) visit(next);
  }
  const hook = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
  Object.assign(window, { rendered, __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
}

test('one tap on a stepper renders one row', async ({ page, world, customer }) => {
  await customer.address();
  const names = ['Apples', 'Bread', 'Cheese'];
  const store = await world.store({ products: names.map((name) => ({ name })) });
  await page.addInitScript(watchRenders);
  await page.goto(`/stores/${store.id}`, { waitUntil: 'networkidle' });
  await button(page, 'Add Apples').click();
  await button(page, 'Add Bread').click();
  await expect(shown(page, 'View cart · 2 items')).toBeVisible();
  expect(await page.evaluate('[...rendered].sort()')).toEqual(names);

  await page.evaluate('rendered.clear()');
  await button(page, 'One more Bread').click();
  await expect(shown(page, 'View cart · 3 items')).toBeVisible();
  expect(await page.evaluate('[...rendered]')).toEqual(['Bread']);
});

test("a page's code is there before it is opened", async ({ page, customer }) => {
  await customer.address();
  const checkout = page.waitForRequest('**/js/web/checkout-*.js');
  await page.goto('/');
  expect((await (await checkout).response()).ok()).toBe(true);
});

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

test('a page whose code is slow to come shows that it is loading', async ({ page, customer }) => {
  await customer.address();
  const held = new Promise<Route>((resolve) => void page.route('**/js/web/profile-*.js', resolve));
  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.locator('body')).toMatchAriaSnapshot('- text: Loading');
  await (await held).continue();
  await expect(button(page, /^Edit profile/)).toBeVisible();
});
