import { fillCart, ordersOf, payButton } from './support/cart';
import { expect, test } from './support/fixtures';
import { button, shown } from './support/locators';
import { tapTwice } from './support/taps';

const SERVER_FAULT = { type: 'about:blank', title: '', status: 500, code: 'internal', detail: '' };

for (const by of ['touch', 'mouse'] as const) {
  test.describe(`by ${by}`, () => {
    test.use({ hurried: true, hasTouch: by === 'touch' });

    test('a control that appears under a double tap does not take it', async ({
      page,
      world,
      customer,
    }) => {
      await customer.address();
      const products = [{ name: 'Apples' }, { name: 'Bread' }, { name: 'Cheese' }];
      await fillCart(page, customer, await world.store({ products }));
      const checkout = button(page, /^Checkout \$/);
      const sent: string[] = [];
      await page.route(/\/api\/checkout(\/by-key\/.*\/cancel)?$/, (route) => {
        sent.push(new URL(route.request().url()).pathname);
        return route.fulfill({ status: 500, json: SERVER_FAULT });
      });
      await page.route('**/api/checkout/by-key/*', (route) =>
        route.fulfill({ status: 500, json: SERVER_FAULT }),
      );

      await test.step('a bin removes one line', async () => {
        await page.goto('/cart');
        const bin = button(page, 'Remove Apples');
        await tapTwice(bin, shown(page, '2 items · 1 store'), { gapMs: 200, by });
      });

      for (const gapMs of [120, 450]) {
        await test.step(`Checkout does not pay, ${gapMs} ms apart`, async () => {
          await page.goto('/cart');
          await tapTwice(checkout, payButton(page), { gapMs, by });
          await expect(payButton(page)).toHaveText('Pay $22.90');
        });
      }

      await test.step('a sheet stays open', async () => {
        const sheet = page.getByRole('dialog');
        await tapTwice(button(page, /48 Alder Street/), sheet, { gapMs: 200, by });
        await sheet.getByRole('button', { name: 'Close' }).press('Enter');
        await expect(sheet).toBeHidden();
        expect(sent).toEqual([]);
      });

      await test.step('Pay does not cancel the payment', async () => {
        await tapTwice(payButton(page), button(page, 'Cancel payment'), { gapMs: 450, by });
        await page.reload();
        await expect(shown(page, 'Your payment is being confirmed')).toBeVisible();
        expect(sent).toEqual(['/api/checkout']);
      });
    });

    test('quick taps that are meant all count', async ({ page, world, customer }) => {
      await customer.address();
      const store = await world.store();
      const quantity = page.getByRole('group', { name: 'Quantity of Oat milk' });
      const [less, more] = [button(page, 'One less Oat milk'), button(page, 'One more Oat milk')];
      const quickly = { gapMs: 120, by };
      await page.goto(`/stores/${store.id}`);

      await tapTwice(button(page, 'Add Oat milk'), more, quickly);
      await expect(quantity).toHaveText('2');
      await tapTwice(more, more, quickly);
      await expect(quantity).toHaveText('4');
      await tapTwice(less, less, quickly);
      await expect(quantity).toHaveText('2');

      await test.step('after a look at the screen, the same spot pays', async () => {
        await page.goto('/cart');
        await tapTwice(button(page, /^Checkout \$/), payButton(page), { gapMs: 900, by });
        await expect(page).toHaveURL('/orders');
        expect(await ordersOf(customer)).toHaveLength(1);
      });
    });
  });
}
