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
