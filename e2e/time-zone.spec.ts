import { fillCart } from './support/cart';
import { expect, test } from './support/fixtures';
import { button } from './support/locators';

// A zone that is never the phone's, which is a whole number of hours from UTC.
const timeZone = 'Asia/Kolkata';
const NOTE = "Times are the store's (GMT+5:30)";

const clockAt = (moment: string) =>
  new Date(moment)
    .toLocaleTimeString('en-US', { timeZone, timeStyle: 'short' })
    .replace(/\s/g, ' ');

test("with the phone in another zone, every screen tells the store's time and names its zone", async ({
  page,
  world,
  customer,
}) => {
  const store = await world.store({ timeZone });
  const order = await customer.order(store, { fulfilment: 'takeaway', until: 'accepted' });
  const accepted = clockAt(order.timeline.at(-1)!.at);
  const onScreen = (text: string | RegExp) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  await page.goto(`/orders/${order.id}`);
  await onScreen(/Ready about .* GMT\+5:30/);
  await onScreen(accepted);
  await onScreen(NOTE);

  await page.goto('/notifications');
  await onScreen(`${accepted} GMT+5:30`);

  await page.goto('/orders');
  await onScreen(/Ready about .* GMT\+5:30/);

  const delivery = await customer.order(store);
  await page.goto(`/orders/${delivery.id}/chat`);
  await button(page, 'Ring twice').click();
  await button(page, /^Send/).click();
  await onScreen(/\d:\d\d.[AP]M GMT\+5:30/);

  await page.goto(`/stores/${store.id}`);
  await onScreen(NOTE);

  await fillCart(page, customer, { ...store, fulfilment: 'takeaway' });
  await page.goto('/cart');
  await button(page, /^Pickup time/).click();
  await onScreen(NOTE);
  await page.getByRole('tab', { name: 'Tomorrow' }).click();
  await page.getByRole('tab', { name: 'Afternoon' }).click();
  await page.getByRole('radio', { name: '12:00 PM' }).click();
  await expect(button(page, 'Pick up tomorrow at 12:00 PM GMT+5:30')).toBeVisible();
});
