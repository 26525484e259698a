import { expect, test } from './support/fixtures';
import { button } from './support/locators';

test('news that came while the app was closed is listed as unread, and a push opens its order', async ({
  page,
  world,
  customer,
}) => {
  const order = await customer.order(await world.store(), { until: 'preparing' });
  const unreadRows = button(page, /^Unread/);
  await page.goto('/');
  await button(page, 'Notifications, 3 unread').click();
  await expect(unreadRows).toHaveText([/Being prepared/, /Order accepted/, /Order placed/]);

  await unreadRows.first().click();
  await expect(page).toHaveURL(`/orders/${order.id}`);
  await expect(page.getByRole('heading', { name: 'Corner Market' })).toBeVisible();
  await page.goBack();
  await expect(button(page, /^Being prepared/)).toBeVisible();
  await expect(unreadRows).toHaveCount(0);

  await world.advance(order, 'picked_up_by_agent');
  await expect(unreadRows).toHaveText([/On the way/]);
  await button(page, 'Mark all read').click();
  await expect(unreadRows).toHaveCount(0);

  const body = { text: 'Which door is yours?' };
  await world.deliverySystem.sendAgentMessage({ params: { id: order.id }, body });
  await page
    .getByRole('status')
    .filter({ hasText: /Sam sent a message\s*Which door is yours/ })
    .getByRole('button', { name: 'View' })
    .click();
  await expect(page).toHaveURL(`/orders/${order.id}/chat`);
});
